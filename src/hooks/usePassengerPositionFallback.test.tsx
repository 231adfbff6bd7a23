import { act } from '@testing-library/react-native';
import { useFakeLocationStore } from '../../dev/FakeLocationService';
import { usePositionStore } from '../store/trip';
import { stubRoute } from '../../test/fakeApi';
import {
  buildPassenger,
  buildTrip,
  DROPOFF_LOCATION,
  getTimestamp,
  PICKUP_LOCATION,
} from '../../test/fixtures';
import { renderWithProviders } from '../../test/renderWithProviders';
import { usePassengerPositionFallback } from './usePassengerPositionFallback';

const trip = buildTrip({ status: 'in_progress' });

function LiveScreen() {
  usePassengerPositionFallback(trip);
  return null;
}

function setDriverPositionAge(ageSeconds) {
  const position = {
    location: PICKUP_LOCATION,
    heading: null,
    etaSeconds: null,
    remainingMeters: null,
  };
  usePositionStore.setState({ position: { ...position, recordedAt: getTimestamp(-ageSeconds) } });
}

function advancePingInterval() {
  return act(() => jest.advanceTimersByTimeAsync(4000));
}

/** Returns the mock of the position route, one ping interval after the screen opens. */
async function openLiveScreen({ ageSeconds = 60, isShared = true, permission = 'granted' } = {}) {
  stubRoute('GET /trips/trip-1/share-link', {
    link: isShared ? { url: 'https://parejo.example' } : null,
  });
  const putPosition = stubRoute('PUT /trips/trip-1/passenger-position', {});
  useFakeLocationStore.setState({ location: DROPOFF_LOCATION, permission });
  await renderWithProviders(<LiveScreen />, { account: buildPassenger(), trip });
  setDriverPositionAge(ageSeconds);
  await act(() => jest.advanceTimersByTimeAsync(0));
  await advancePingInterval();
  return putPosition;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

test("sends the phone's position while the driver's location is delayed", async () => {
  expect(await openLiveScreen()).toHaveBeenCalledWith({ location: DROPOFF_LOCATION });
});

test("sends nothing while the driver's location is current", async () => {
  expect(await openLiveScreen({ ageSeconds: 10 })).not.toHaveBeenCalled();
});

test('sends nothing when the trip is not shared', async () => {
  expect(await openLiveScreen({ isShared: false })).not.toHaveBeenCalled();
});

test('sends nothing without location permission', async () => {
  expect(await openLiveScreen({ permission: 'denied' })).not.toHaveBeenCalled();
});

test("stops when the driver's location returns", async () => {
  const putPosition = await openLiveScreen();

  setDriverPositionAge(0);
  await advancePingInterval();

  expect(putPosition).toHaveBeenCalledTimes(1);
});
