import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import i18next from 'i18next';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { FakeLocationService, useFakeLocationStore } from '../../../dev/FakeLocationService';
import { FakeNotificationService } from '../../../dev/FakeNotificationService';
import { useCallStore } from '../../store/call/callState';
import { setConnected } from '../../store/connection';
import { useTrackingStore } from '../../store/tracking';
import { buildDriverTrip, stubUploads } from '../../../test/driving';
import { createRefusal, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildDriver, getTimestamp, PICKUP_LOCATION } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderWithProviders';

jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

const DISCLOSURE = /collects your location .* even when the app is closed/;

let setOnline;
let postIdlePing;

async function resumeApp() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

beforeEach(() => {
  stubRoute('GET /driver/eligibility', {});
  setOnline = stubRoute('PUT /driver/online', ({ online }) => buildDriver({ online }));
  postIdlePing = stubRoute('POST /driver/location', {
    serverTime: getTimestamp(),
    online: true,
    offer: null,
  });
});

test('locates the car of an offline driver without sending a ping', async () => {
  await renderApp({ account: buildDriver() });

  await waitFor(() => expect(useTrackingStore.getState().fix?.location).toEqual(PICKUP_LOCATION));
  expect(postIdlePing).not.toHaveBeenCalled();
});

test('starts tracking when the driver goes online', async () => {
  await renderApp({ account: buildDriver() });

  await pressControl('Online', 'switch');

  await waitFor(() => expect(postIdlePing).toHaveBeenCalled());
  expect(useFakeLocationStore.getState().isTracking).toBe(true);
});

test('stops tracking when the driver goes offline', async () => {
  await renderApp({ account: buildDriver({ online: true }) });

  await pressControl('Online', 'switch');

  expect(useFakeLocationStore.getState().isTracking).toBe(false);
});

test('keeps tracking when the screens unmount', async () => {
  await renderApp({ account: buildDriver({ online: true }) });

  screen.unmount();

  expect(useFakeLocationStore.getState().isTracking).toBe(true);
});

test.each([true, false])(
  'keeps the screen awake only while online (online: %s)',
  async (online) => {
    await renderApp({ account: buildDriver({ online }) });

    expect(useKeepAwake.mock.calls.length > 0).toBe(online);
  },
);

test('activates keep-awake again after a call', async () => {
  const activateKeepAwake = jest.fn();
  useKeepAwake.mockImplementation(() => useEffect(activateKeepAwake, []));
  await renderApp({ account: buildDriver({ online: true }) });
  act(() => useCallStore.setState({ call: { phase: 'connected' } }));
  activateKeepAwake.mockClear();

  act(() => useCallStore.setState({ call: null }));

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('disables the switch without a connection', async () => {
  await renderApp({ account: buildDriver() });

  act(() => setConnected(false));

  expect(screen.getByRole('switch', { name: 'Online' })).toBeDisabled();
});

test('warns an online driver whose notifications are blocked', async () => {
  const notifications = { ...FakeNotificationService, isBlocked: async () => true };

  await renderApp({ account: buildDriver({ online: true }), services: { notifications } });

  expect(await screen.findByText(/Without notifications/)).toBeOnTheScreen();
});

describe('before the always-on permission is asked for', () => {
  beforeEach(() => useFakeLocationStore.setState({ backgroundPermission: 'undetermined' }));

  test('an inactive subscription opens Subscription with the reason, and no disclosure', async () => {
    stubFailure('GET /driver/eligibility', createRefusal(403, 'subscription_inactive'));
    await renderApp({ account: buildDriver() });

    await pressControl('Online', 'switch');

    expect(screen.getByRole('heading', { name: 'Subscription' })).toBeOnTheScreen();
    expect(screen.getByText(i18next.t('errors.subscription_inactive'))).toBeOnTheScreen();
    expect(screen.queryByText(DISCLOSURE)).toBeNull();
  });

  test('the switch shows the disclosure and no system prompt', async () => {
    await renderApp({ account: buildDriver() });

    await pressControl('Online', 'switch');

    expect(await screen.findByText(DISCLOSURE)).toBeOnTheScreen();
    expect(useFakeLocationStore.getState().backgroundPermission).toBe('undetermined');
  });

  test('agreeing requests the permission and goes online', async () => {
    await renderApp({ account: buildDriver() });
    await pressControl('Online', 'switch');

    await pressControl('Agree and continue');

    expect(await screen.findByText('You are online')).toBeOnTheScreen();
  });

  test('declining leaves the driver offline', async () => {
    await renderApp({ account: buildDriver() });
    await pressControl('Online', 'switch');

    await pressControl('Not now');

    expect(setOnline).not.toHaveBeenCalled();
  });
});

test.each([
  [{ permission: 'denied' }, /cannot use your location/],
  [{ permission: 'approximate' }, /location is approximate/],
  [{ backgroundPermission: 'denied' }, /only while it is open/],
])('explains the permission %j and links to Settings', async (permissions, expectedText) => {
  useFakeLocationStore.setState(permissions);
  await renderApp({ account: buildDriver() });
  await pressControl('Online', 'switch');

  await pressControl('Open Settings');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('offers to go online after the permission is granted in Settings', async () => {
  useFakeLocationStore.setState({ backgroundPermission: 'denied' });
  await renderApp({ account: buildDriver() });
  await pressControl('Online', 'switch');
  useFakeLocationStore.setState({ backgroundPermission: 'granted' });
  await resumeApp();

  await pressControl('Go online');

  expect(await screen.findByText('You are online')).toBeOnTheScreen();
});

test('goes offline and explains why when the permission is revoked', async () => {
  await renderApp({ account: buildDriver({ online: true }) });
  useFakeLocationStore.setState({ backgroundPermission: 'denied' });

  await resumeApp();

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText(/only while it is open/)).toBeOnTheScreen();
});

describe("with the phone's location off", () => {
  const getTrackingPermission = jest.fn();
  const services = { location: { ...FakeLocationService, getTrackingPermission } };

  beforeEach(() => getTrackingPermission.mockResolvedValue('services_off'));

  test("Open Settings leads to Android's location page, or to the app's page on iOS", async () => {
    await renderApp({ account: buildDriver(), services });

    await pressControl('Open Settings');

    expect([Linking.sendIntent.mock.calls, Linking.openSettings.mock.calls]).toEqual(
      Platform.OS === 'android'
        ? [[['android.settings.LOCATION_SOURCE_SETTINGS']], []]
        : [[], [[]]],
    );
  });

  test("a trip's tracking restarts when it is turned on without leaving the app", async () => {
    const trip = buildDriverTrip();
    stubUploads(trip);
    await renderApp({ account: buildDriver({ online: true }), trip, services });
    await screen.findByText(/location is off/);
    useFakeLocationStore.setState({ isTracking: false });

    getTrackingPermission.mockResolvedValue('granted');

    await waitFor(() => expect(useFakeLocationStore.getState().isTracking).toBe(true));
  });
});
