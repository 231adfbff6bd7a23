import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { createNetworkError, stubFailure, stubRoute } from '../../../test/fakeApi';
import { FARE, getTimestamp } from '../../../test/fixtures';
import { pressControl } from '../../../test/renderWithProviders';
import {
  buildPerson,
  buildSupportReport,
  buildSupportTrip,
  renderConsole,
  stubPage,
} from '../../../test/supportFixtures';

jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));

async function openReport(trip = buildSupportTrip()) {
  stubPage('/support/reports', [buildSupportReport()]);
  stubRoute('GET /support/reports/report-1', buildSupportReport());
  stubRoute('GET /support/trips/trip-1', trip);
  await renderConsole();
  await pressControl('View live trip');
}

async function typeNote(note) {
  await pressControl('Resolve report');
  fireEvent.changeText(screen.getByLabelText('Resolution note'), note);
}

test('describes a report without text by its source', async () => {
  stubPage('/support/reports', [buildSupportReport({ source: 'unpaid_fare', text: '' })]);

  await renderConsole();

  expect(await screen.findByText('Marked the trip as not paid.')).toBeOnTheScreen();
});

test("dials the driver's number", async () => {
  await openReport();

  await pressControl('Call Mariana Torres');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+525587654321');
});

test('shows a deleted party without a call button', async () => {
  await openReport(
    buildSupportTrip({ passenger: buildPerson({ status: 'deleted', name: null, phone: null }) }),
  );

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Call/ })).toHaveLength(1);
});

test('keeps the note when resolving fails', async () => {
  stubFailure('POST /support/reports/report-1/resolve', createNetworkError('ETIMEDOUT'));
  await openReport();
  await typeNote('Hablamos con ambos');

  await pressControl('Mark as resolved');

  expect(await screen.findByText('The connection is slow. Try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hablamos con ambos')).toBeOnTheScreen();
});

test('does not send a blank note', async () => {
  const resolve = stubRoute('POST /support/reports/report-1/resolve', {});
  await openReport();
  await typeNote('  ');

  await pressControl('Mark as resolved');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(resolve).not.toHaveBeenCalled();
});

test('asks before discarding a typed note', async () => {
  await openReport();
  await typeNote('Hablamos con ambos');

  await pressControl('Close');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('closes a stuck trip and voids its fare in one request', async () => {
  const close = stubRoute('POST /support/trips/trip-1/close', {});
  await openReport(buildSupportTrip({ silentSince: getTimestamp(-1200) }));
  await pressControl('Close trip');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Sin batería');
  await pressControl('Void fare', 'switch');

  await pressControl('Close trip');

  expect(close).toHaveBeenCalledWith({ reason: 'Sin batería', voidFare: true });
});

test('shows a high fare with its estimate and how its distance was measured', async () => {
  await openReport(
    buildSupportTrip({
      status: 'completed',
      fare: FARE,
      fareEstimateMxn: 50,
      hasHighFare: true,
      distanceMethod: 'routed',
    }),
  );

  expect(await screen.findByText('High fare: the estimate was $50')).toBeOnTheScreen();
  expect(screen.getByText('Routed, because GPS was missing')).toBeOnTheScreen();
});
