import { act, screen } from '@testing-library/react-native';
import { useFakeLocationStore } from '../../../../dev/FakeLocationService';
import { replayQueue } from '../../../store/driving';
import { buildDriverTrip, stubUploads } from '../../../../test/driving';
import { createNetworkError, stubFailure } from '../../../../test/fakeApi';
import { buildDriver, DROPOFF_LOCATION, FARE } from '../../../../test/fixtures';
import { pressControl, renderApp } from '../../../../test/renderWithProviders';

async function renderCompletedTrip(overrides = {}) {
  const trip = buildDriverTrip({
    status: 'completed',
    fare: FARE,
    paymentStatus: 'pending',
    ...overrides,
  });
  const uploads = stubUploads(trip);
  await renderApp({ account: buildDriver(), trip });
  return uploads;
}

/** The estimate is $79 and the final fare $81. Returns a function that restores the connection. */
async function endTripOffline() {
  const trip = buildDriverTrip({ status: 'in_progress' });
  useFakeLocationStore.setState({ location: DROPOFF_LOCATION });
  for (const resource of ['pings', 'transitions']) {
    stubFailure(`POST /trips/trip-1/${resource}`, createNetworkError());
  }
  await renderApp({ account: buildDriver(), trip });
  await pressControl('End trip');
  return async () => {
    const uploads = stubUploads(trip);
    await act(replayQueue);
    return uploads;
  };
}

test('records the final fare as collected', async () => {
  const { postPayment } = await renderCompletedTrip();

  await pressControl('Cash collected');

  expect(postPayment).toHaveBeenCalledWith({ status: 'collected', cashCollectedMxn: 81 });
});

test("shows the change for the passenger's banknote", async () => {
  await renderCompletedTrip({ banknoteMxn: 200 });

  expect(screen.getByText('$119')).toBeOnTheScreen();
});

test('shows the shortfall when the banknote does not cover the fare', async () => {
  await renderCompletedTrip({ banknoteMxn: 50 });

  expect(screen.getByText('Short by')).toBeOnTheScreen();
  expect(screen.getByText('$31')).toBeOnTheScreen();
});

test('records an unpaid fare after confirmation', async () => {
  const { postPayment } = await renderCompletedTrip();
  await pressControl('Did not pay');

  await pressControl('Report as unpaid');

  expect(postPayment).toHaveBeenCalledWith({ status: 'unpaid' });
});

test('shows the estimate as provisional after an offline end', async () => {
  await endTripOffline();

  expect(screen.getByText('$79')).toBeOnTheScreen();
  expect(screen.getByText('Provisional')).toBeOnTheScreen();
});

test('uploads the provisional amount that was collected offline', async () => {
  const reconnect = await endTripOffline();
  await pressControl('Cash collected');

  const { postPayment } = await reconnect();

  expect(postPayment).toHaveBeenCalledWith({ status: 'collected', cashCollectedMxn: 79 });
});

test('still accepts the provisional amount when the final fare arrives first', async () => {
  const reconnect = await endTripOffline();
  const { postPayment } = await reconnect();

  await pressControl('I collected the provisional $79');

  expect(postPayment).toHaveBeenCalledWith({ status: 'collected', cashCollectedMxn: 79 });
});
