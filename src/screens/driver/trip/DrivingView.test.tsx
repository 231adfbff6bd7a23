import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { useFakeLocationStore } from '../../../../dev/FakeLocationService';
import { replayQueue } from '../../../store/driving';
import { recordFixes } from '../../../store/tracking';
import { applyTrip } from '../../../store/trip';
import { buildDriverTrip, stubLiveState, stubUploads } from '../../../../test/driving';
import { createNetworkError, createRefusal, stubFailure } from '../../../../test/fakeApi';
import {
  buildDriver,
  DROPOFF_LOCATION,
  getTimestamp,
  PICKUP_LOCATION,
} from '../../../../test/fixtures';
import { pressControl, renderApp } from '../../../../test/renderWithProviders';
import { offsetCoordinates } from '../../../utils/geometry';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));

async function renderTrip(overrides = {}, driverOverrides = {}) {
  const trip = buildDriverTrip(overrides);
  const uploads = stubUploads(trip);
  await renderApp({ account: buildDriver(driverOverrides), trip });
  return { trip, ...uploads };
}

async function renderTripOffline(overrides = {}) {
  for (const resource of ['pings', 'transitions']) {
    stubFailure(`POST /trips/trip-1/${resource}`, createNetworkError());
  }
  await renderApp({ account: buildDriver(), trip: buildDriverTrip(overrides) });
  await screen.findByText('No connection. We will keep trying.');
}

test('shows the pickup note and the ETA', async () => {
  const { trip } = await renderTrip({ pickupNote: 'Portón verde' });
  const driverPosition = {
    location: PICKUP_LOCATION,
    heading: 0,
    recordedAt: getTimestamp(),
    etaSeconds: 180,
  };

  act(() => applyTrip({ ...trip, driverPosition }));

  expect(screen.getByText('Portón verde')).toBeOnTheScreen();
  expect(screen.getByText('Pick up · 3 min')).toBeOnTheScreen();
});

describe('steps', () => {
  test('Arrived sends the location at the tap', async () => {
    const { postTransition } = await renderTrip();

    await pressControl('Arrived');

    expect(postTransition.mock.calls).toMatchObject([
      [{ status: 'arrived', location: PICKUP_LOCATION }],
    ]);
  });

  test('acceptance 7: Arrived 400 m from the pickup is refused with the distance, even offline', async () => {
    useFakeLocationStore.setState({ location: offsetCoordinates(PICKUP_LOCATION, 400, 0) });
    await renderTripOffline();

    await pressControl('Arrived');

    expect(
      await screen.findByText('You are 400 m away. Move closer to the pickup.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Start trip')).toBeNull();
  });

  test('Arrived without a fix asks to check the GPS', async () => {
    useFakeLocationStore.setState({ location: null });
    await renderTrip();

    await pressControl('Arrived');

    expect(await screen.findByText(/cannot find your location/)).toBeOnTheScreen();
  });

  test('a double tap passes one step only', async () => {
    await renderTrip();

    await pressControl('Arrived');

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  });

  test('ending far from the destination asks first', async () => {
    const { postTransition } = await renderTrip({ status: 'in_progress' });

    await pressControl('End trip');
    expect(postTransition).not.toHaveBeenCalled();
    await pressControl('End here');

    expect(await screen.findByText('Collect in cash')).toBeOnTheScreen();
  });

  test('a confirmed early end sends the location at the confirmation', async () => {
    const { postTransition } = await renderTrip({ status: 'in_progress' });
    await pressControl('End trip');
    const location = offsetCoordinates(PICKUP_LOCATION, 300, 0);
    useFakeLocationStore.setState({ location });

    await pressControl('End here');

    expect(postTransition.mock.calls).toMatchObject([[{ status: 'completed', location }]]);
  });

  test('the driver arrives, starts and ends offline', async () => {
    await renderTripOffline();

    await pressControl('Arrived');
    await pressControl('Start trip');
    useFakeLocationStore.setState({ location: DROPOFF_LOCATION });
    await pressControl('End trip');

    expect(await screen.findByText('Provisional')).toBeOnTheScreen();
  });

  test('the driver is told of a cancellation that preceded an offline start', async () => {
    await renderTripOffline({ status: 'arrived' });
    await pressControl('Start trip');
    const trip = buildDriverTrip({ version: 2, status: 'cancelled_passenger' });
    stubUploads(trip).postTransition.mockRejectedValue(
      createRefusal(409, 'illegal_transition', { currentStatus: trip.status }),
    );
    stubLiveState({ trip });

    await act(replayQueue);

    expect(screen.getByText('Lucía cancelled the trip')).toBeOnTheScreen();
    expect(screen.getByText(/support will review it/)).toBeOnTheScreen();
  });
});

describe('Navigate', () => {
  beforeEach(() => {
    Linking.openURL.mockResolvedValue(true);
    Linking.canOpenURL.mockResolvedValue(true);
  });

  test('opens Google Maps at the pickup', async () => {
    await renderTrip();

    await pressControl('Navigate');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        android: 'google.navigation:q=19.4117,-99.1693&mode=d',
        ios: 'comgooglemaps://?daddr=19.4117,-99.1693&directionsmode=driving',
      }),
    );
  });

  test('opens Waze at the destination once the trip has started', async () => {
    await renderTrip({ status: 'in_progress' }, { navApp: 'waze' });

    await pressControl('Navigate');

    expect(Linking.openURL).toHaveBeenCalledWith('waze://?ll=19.4352,-99.1412&navigate=yes');
  });

  test('offers the other app when the chosen one is missing', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
    await renderTrip();
    await pressControl('Navigate');

    await pressControl('Open Waze');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^waze:/));
  });

  test('offers only the built-in map when both apps are missing', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));
    Linking.canOpenURL.mockResolvedValue(false);
    await renderTrip();

    await pressControl('Navigate');

    expect(screen.getByRole('button', { name: "Use Parejo's map" })).toBeOnTheScreen();
    expect(screen.queryByText('Open Waze')).toBeNull();
  });
});

describe('start PIN', () => {
  const ARRIVED_WITH_PIN = { status: 'arrived', requiresStartPin: true };

  async function submitPin(text) {
    await pressControl('Start trip');
    fireEvent.changeText(screen.getByLabelText('Start PIN'), text);
    await pressControl('Start trip');
  }

  test('sends the typed digits', async () => {
    const { postTransition } = await renderTrip(ARRIVED_WITH_PIN);

    await submitPin('48 21');

    expect(postTransition.mock.calls).toMatchObject([
      [{ status: 'in_progress', startPin: '4821' }],
    ]);
  });

  test('shows the remaining attempts after an incorrect one', async () => {
    const { postTransition } = await renderTrip(ARRIVED_WITH_PIN);
    postTransition.mockRejectedValue(
      createRefusal(422, 'start_pin_incorrect', { remainingAttemptCount: 4 }),
    );

    await submitPin('0000');

    expect(await screen.findByText('That is not the PIN. Attempts left: 4.')).toBeOnTheScreen();
  });

  test('says offline that it needs a connection', async () => {
    await renderTripOffline(ARRIVED_WITH_PIN);

    expect(screen.getByText(/checking it needs a connection/)).toBeOnTheScreen();
  });
});

describe('cancellation', () => {
  test('sends the chosen reason', async () => {
    const { postTransition } = await renderTrip();
    await pressControl('Cancel trip');
    await pressControl('Not the person on the profile', 'radio');

    await pressControl('Cancel trip');

    expect(postTransition.mock.calls).toMatchObject([
      [{ status: 'cancelled_driver', reason: 'wrong_person' }],
    ]);
  });

  test.each([
    [240, true],
    [300, false],
  ])('after waiting %d s, no-show has disabled set to %s', async (waitedSeconds, disabled) => {
    await renderTrip({ status: 'arrived', arrivedAt: getTimestamp(-waitedSeconds) });

    await pressControl('Cancel trip');

    expect(screen.getByRole('radio', { name: /^No-show/, disabled })).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await renderTripOffline();
    await screen.findByRole('button', { name: 'Arrived', disabled: false });

    expect(screen.getByRole('button', { name: 'Cancel trip' })).toBeDisabled();
  });
});

test('tells the driver of a changed destination', async () => {
  const { trip } = await renderTrip({ status: 'in_progress' });

  act(() =>
    applyTrip({ ...trip, version: 2, fareEstimateMxn: 120, destinationChangedAt: getTimestamp() }),
  );

  expect(screen.getByText('The destination changed. New estimate: $120.')).toBeOnTheScreen();
});

test('prompts to end the trip after a minute at the destination', async () => {
  useFakeLocationStore.setState({ location: null });
  await renderTrip({ status: 'in_progress' });
  const fixes = [60_000, 0].map((ageMs) => ({
    location: DROPOFF_LOCATION,
    heading: null,
    mocked: false,
    timestamp: Date.now() - ageMs,
  }));

  await act(() => recordFixes(fixes));

  expect(screen.getByText(/You are at the destination/)).toBeOnTheScreen();
});
