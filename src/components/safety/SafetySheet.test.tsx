import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { useFakeLocationStore } from '../../../dev/FakeLocationService';
import { usePositionStore } from '../../store/trip';
import { createNetworkError, stubFailure, stubRoute } from '../../../test/fakeApi';
import {
  buildPassenger,
  buildTrip,
  DROPOFF_LOCATION,
  getTimestamp,
  PICKUP_LOCATION,
} from '../../../test/fixtures';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';
import { buildReport } from '../../../test/reports';
import { SafetyButton } from './SafetyButton';

jest.mock('expo-linking');

async function openSheet() {
  await renderWithProviders(<SafetyButton trip={buildTrip()} variant="pill" />, {
    account: buildPassenger(),
  });
  await pressControl('Safety');
}

async function openSheetOffline() {
  for (const path of ['/places/reverse', '/trips/trip-1/reports', '/trips/trip-1/share-link']) {
    stubFailure(`GET ${path}`, createNetworkError());
  }
  await openSheet();
  await screen.findByText(/911 works without data/);
}

test("shows the address of the phone's location", async () => {
  stubRoute('GET /places/reverse', { place: { name: 'Av. México 12', area: 'Condesa' } });

  await openSheet();

  expect(await screen.findByText('Av. México 12, Condesa')).toBeOnTheScreen();
});

test('drops an address that the car has left behind while its next lookup is pending', async () => {
  const moveCar = (location) =>
    usePositionStore.setState({ position: { location, recordedAt: getTimestamp() } });
  useFakeLocationStore.setState({ location: null });
  moveCar(PICKUP_LOCATION);
  stubRoute('GET /places/reverse', { place: { name: 'Av. México 12', area: null } });
  await openSheet();
  await screen.findByText('Av. México 12');
  stubRoute('GET /places/reverse', () => new Promise(() => undefined));

  act(() => moveCar(DROPOFF_LOCATION));

  expect(screen.queryByText('Av. México 12')).toBeNull();
});

test('shows the plate, car and coordinates offline', async () => {
  await openSheetOffline();

  expect(screen.getByText('A12-BCD')).toBeOnTheScreen();
  expect(screen.getByText('Nissan Versa gris')).toBeOnTheScreen();
  expect(await screen.findByText('19.41170, -99.16930')).toBeOnTheScreen();
});

test('dials 911 offline', async () => {
  await openSheetOffline();

  await pressControl('Call 911');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});

test('says to dial by hand when the dialer does not open', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await openSheet();

  await pressControl('Call 911');

  expect(await screen.findByText(/Dial 911 from your phone/)).toBeOnTheScreen();
});

test("falls back to the car's position when the phone has no fix", async () => {
  useFakeLocationStore.setState({ location: null });
  usePositionStore.setState({
    position: { location: DROPOFF_LOCATION, recordedAt: getTimestamp() },
  });

  await openSheet();

  expect(screen.getByText(/^Location of the car at/)).toBeOnTheScreen();
  expect(screen.getByText('19.43520, -99.14120')).toBeOnTheScreen();
});

test('confirms that support received the alert', async () => {
  stubRoute('POST /trips/trip-1/safety-alert', buildReport({ source: 'safety_alert' }));
  await openSheet();

  await pressControl(/^Alert support/);

  expect(await screen.findByText('Support received your alert')).toBeOnTheScreen();
});
