import { fireEvent, screen } from '@testing-library/react-native';
import { createNetworkError, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildPassenger, buildTrip } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderWithProviders';
import { buildReport } from '../../../test/reports';

const ROUTE = 'POST /trips/trip-1/reports';

async function openForm() {
  await renderApp({ account: buildPassenger(), trip: buildTrip() });
  await pressControl('Report');
}

async function fillForm() {
  await openForm();
  await pressControl('Route', 'radio');
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'Took a detour');
}

test('sends the category and text from the live trip', async () => {
  const submit = stubRoute(ROUTE, buildReport());
  await fillForm();

  await pressControl('Send report');

  expect(await screen.findByText('We received your report')).toBeOnTheScreen();
  expect(submit.mock.calls[0][0]).toMatchObject({ category: 'route', text: 'Took a detour' });
});

test('names the missing category and text', async () => {
  await openForm();

  await pressControl('Send report');

  expect(screen.getByText('Choose a topic.')).toBeOnTheScreen();
  expect(screen.getByText(/Write what happened/)).toBeOnTheScreen();
});

test('keeps the text after a failed send', async () => {
  stubFailure(ROUTE, createNetworkError('ETIMEDOUT'));
  await fillForm();

  await pressControl('Send report');

  expect(await screen.findByText(/Your text is still here/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Took a detour');
});

test('retries with the same requestKey', async () => {
  const submit = stubFailure(ROUTE, createNetworkError('ETIMEDOUT'));
  await fillForm();

  await pressControl('Send report');
  await pressControl('Send report');

  expect(submit.mock.calls[1][0].requestKey).toBe(submit.mock.calls[0][0].requestKey);
});

test('takes a new requestKey when the text changes after a failed send', async () => {
  const submit = stubFailure(ROUTE, createNetworkError('ETIMEDOUT'));
  await fillForm();
  await pressControl('Send report');

  fireEvent.changeText(screen.getByLabelText('What happened?'), 'Took a detour and sped');
  await pressControl('Send report');

  expect(submit.mock.calls[1][0].requestKey).not.toBe(submit.mock.calls[0][0].requestKey);
});

test('restores the text after leaving the form', async () => {
  await fillForm();

  await pressControl('Back');
  await pressControl('Report');

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('Took a detour');
});

test('starts empty after a sent report', async () => {
  stubRoute(ROUTE, buildReport());
  await fillForm();
  await pressControl('Send report');
  await pressControl('Done');

  await pressControl('Report');

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('');
});
