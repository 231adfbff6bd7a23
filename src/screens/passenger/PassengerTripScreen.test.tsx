import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FakeNotificationService } from '../../../dev/FakeNotificationService';
import * as personRowModule from '../../components/trip/PersonRow';
import { applyPosition, applyTrip } from '../../store/trip';
import { stubRoute } from '../../../test/fakeApi';
import {
  buildPassenger,
  buildTrip,
  FARE,
  getTimestamp,
  PICKUP_LOCATION,
} from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderWithProviders';

function openTrip(overrides = {}) {
  return renderApp({ account: buildPassenger(), trip: buildTrip(overrides) });
}

function receivePosition(overrides = {}) {
  const position = {
    location: PICKUP_LOCATION,
    heading: 0,
    recordedAt: getTimestamp(),
    etaSeconds: 180,
    remainingMeters: 900,
    ...overrides,
  };
  act(() => applyPosition('trip-1', position));
}

test('moves from Searching to the live trip on acceptance', async () => {
  await openTrip({ status: 'requested', counterpart: null, vehicle: null });

  await act(async () => applyTrip(buildTrip({ version: 2 })));

  expect(screen.getByText('Mariana is on the way')).toBeOnTheScreen();
});

test.each([
  ['background', [['Mariana has arrived', 'Nissan Versa gris · A12-BCD']]],
  ['active', []],
])(
  'notifies of the arrival only in the background: app state %s',
  async (appState, expectedTexts) => {
    const showNotification = jest.spyOn(FakeNotificationService, 'show').mockResolvedValue();
    await openTrip();
    const initialAppState = AppState.currentState;
    AppState.currentState = appState;

    await act(async () => applyTrip(buildTrip({ status: 'arrived', version: 2 })));
    AppState.currentState = initialAppState;

    expect(showNotification.mock.calls.map(([{ title, body }]) => [title, body])).toEqual(
      expectedTexts,
    );
  },
);

test('returns to Home when the request is cancelled', async () => {
  stubRoute('POST /trips/trip-1/cancel', buildTrip({ status: 'cancelled_passenger', version: 2 }));
  await openTrip({ status: 'requested' });

  await pressControl('Cancel request');

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});

test('searches again on Retry after No driver available', async () => {
  stubRoute(
    'POST /trips/trip-1/rebook',
    buildTrip({ id: 'trip-2', status: 'requested', womenOnly: true }),
  );
  await openTrip({ status: 'no_driver', womenOnly: true });
  await screen.findByText('No driver available');

  await pressControl('Retry');

  expect(await screen.findByText('Finding a woman driver')).toBeOnTheScreen();
});

test("shows the driver's rating, car and plate", async () => {
  await openTrip();

  expect(screen.getByText('4.93 · Nissan Versa gris')).toBeOnTheScreen();
  expect(screen.getByText('A12-BCD')).toBeOnTheScreen();
});

test('shows the ETA of the latest position', async () => {
  await openTrip();

  receivePosition({ etaSeconds: 420 });

  expect(screen.getByLabelText('Arrives in 7 min')).toBeOnTheScreen();
});

test('does not re-render the sheet on a position', async () => {
  const personRow = jest.spyOn(personRowModule, 'PersonRow');
  await openTrip();
  const renderCount = personRow.mock.calls.length;

  receivePosition();

  expect(renderCount).toBeGreaterThan(0);
  expect(personRow).toHaveBeenCalledTimes(renderCount);
});

test('shows "Driver location delayed" for a position older than 60 s', async () => {
  await openTrip();

  receivePosition({ recordedAt: getTimestamp(-90) });

  expect(screen.getByText('Driver location delayed')).toBeOnTheScreen();
});

test('clears "Driver location delayed" on a new position', async () => {
  await openTrip();
  receivePosition({ recordedAt: getTimestamp(-90) });

  receivePosition();

  expect(screen.queryByText('Driver location delayed')).toBeNull();
});

test('asks before cancelling once the driver has arrived', async () => {
  const cancellations = stubRoute('POST /trips/trip-1/cancel', {});
  await openTrip({ status: 'arrived' });

  await pressControl('Cancel trip');

  expect(screen.getByText('Cancel the trip?')).toBeOnTheScreen();
  expect(cancellations).not.toHaveBeenCalled();
});

test('offers no cancellation once the trip has started', async () => {
  await openTrip({ status: 'in_progress' });

  expect(screen.queryByRole('button', { name: 'Cancel trip' })).toBeNull();
});

test('removes the start PIN when the passenger waives it', async () => {
  stubRoute('DELETE /trips/trip-1/start-pin', buildTrip({ version: 2 }));
  await openTrip({ startPin: '4827', requiresStartPin: true });
  await pressControl('Your start PIN: 4 8 2 7');

  await pressControl('Start without PIN');

  expect(screen.queryByText('4827')).toBeNull();
});

test('shows the rounding line in the final fare', async () => {
  await openTrip({ status: 'completed', fare: FARE });

  expect(await screen.findByText('-$0.25')).toBeOnTheScreen();
});

test('does not blame the driver for a trip that support closed', async () => {
  await openTrip({ status: 'cancelled_driver', cancelReason: 'closed_by_support' });

  expect(screen.getByText('Support closed the trip')).toBeOnTheScreen();
});
