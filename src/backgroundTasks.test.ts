import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import './backgroundTasks';
import { getServerNow } from './store/connection';
import { applyServerEvent } from './store/liveState';
import { startSession, useSessionStore } from './store/session';
import { applyTrip, useTripStore } from './store/trip';
import { buildDriverTrip, stubLiveState, stubUploads } from '../test/driving';
import { createNetworkError, stubFailure, stubRoute } from '../test/fakeApi';
import {
  buildDriver,
  buildOffer,
  DROPOFF_LOCATION,
  getTimestamp,
  PICKUP_LOCATION,
} from '../test/fixtures';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => undefined),
}));

const [[TASK_NAME, executeTask]] = TaskManager.defineTask.mock.calls;
const START_TIME = Date.now() - 600_000;
const trip = buildDriverTrip();

function buildLocation(second, { location = PICKUP_LOCATION, heading = 90, ...overrides } = {}) {
  const coords = { latitude: location.lat, longitude: location.lng, heading };
  return { coords, timestamp: START_TIME + second * 1000, ...overrides };
}

async function deliver(...locations) {
  await executeTask({ data: { locations } });
  await new Promise(setImmediate);
}

async function deliverEachSecond(lastSecond) {
  for (let second = 0; second <= lastSecond; second++) await deliver(buildLocation(second));
}

function getSentPings(postPings) {
  return postPings.mock.calls.flatMap(([body]) => body.pings ?? body.ping);
}

function getSentSeconds(postPings) {
  return getSentPings(postPings).map((ping) => (Date.parse(ping.recordedAt) - START_TIME) / 1000);
}

function getNotifications() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

function stubIdlePing(overrides = {}) {
  return stubRoute('POST /driver/location', {
    serverTime: getTimestamp(),
    online: true,
    offer: null,
    ...overrides,
  });
}

beforeEach(() => startSession({ token: 'test-token', account: buildDriver({ online: true }) }));

describe('without a trip', () => {
  test('pings every 15 s', async () => {
    const postPing = stubIdlePing();

    await deliverEachSecond(31);

    expect(getSentSeconds(postPing)).toEqual([0, 15, 30]);
  });

  test('sends nothing and stops the task while the switch is off', async () => {
    const postPing = stubIdlePing();
    useSessionStore.setState({ account: buildDriver({ online: false }) });

    await deliver(buildLocation(0));

    expect(postPing).not.toHaveBeenCalled();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME);
  });

  test('stops the task when the server has set the driver offline', async () => {
    stubIdlePing({ online: false });
    stubRoute('GET /me', buildDriver({ online: false, offlineReason: 'missed_offers' }));

    await deliver(buildLocation(0));

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME);
  });

  test('raises one notification for an offer that arrives by ping response and by socket', async () => {
    const offer = buildOffer();
    stubIdlePing({ offer });

    await deliver(buildLocation(0));
    applyServerEvent({ type: 'offer.created', offer });
    await deliver(buildLocation(15));

    expect(getNotifications()).toMatchObject([
      {
        identifier: offer.id,
        content: { title: 'New trip: $79', body: 'Roma Norte · 900 m', sound: true },
        trigger: Platform.OS === 'android' ? { channelId: 'trips' } : null,
      },
    ]);
  });

  test('removes the notification of an offer that has closed', async () => {
    applyServerEvent({ type: 'offer.created', offer: buildOffer() });
    stubIdlePing({ offer: null });

    await deliver(buildLocation(0));

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('offer-1');
  });

  test('finds an offer between two pings while the socket is down', async () => {
    stubIdlePing();
    await deliver(buildLocation(0));
    stubLiveState({ offer: buildOffer() });

    await deliver(buildLocation(4));

    expect(getNotifications()).toHaveLength(1);
  });

  test("sets the server's clock from the ping response", async () => {
    stubIdlePing({ serverTime: getTimestamp(3600) });

    await deliver(buildLocation(0));

    expect((getServerNow() - Date.now()) / 60_000).toBeCloseTo(60, 0);
  });
});

describe('on a trip', () => {
  beforeEach(() => applyTrip(trip));

  test('pings every 4 s', async () => {
    const { postPings } = stubUploads(trip);

    await deliverEachSecond(13);

    expect(getSentSeconds(postPings)).toEqual([0, 4, 8, 12]);
  });

  test('counts a fix that arrives slightly early', async () => {
    const { postPings } = stubUploads(trip);

    await deliver(buildLocation(0), buildLocation(3.9));

    expect(getSentSeconds(postPings)).toEqual([0, 3.9]);
  });

  test('sorts and deduplicates overlapping deliveries', async () => {
    const { postPings } = stubUploads(trip);

    await Promise.all([
      deliver(buildLocation(4), buildLocation(0)),
      deliver(buildLocation(4), buildLocation(8)),
    ]);

    expect(getSentSeconds(postPings)).toEqual([0, 4, 8]);
  });

  test('uploads the pings of an outage in one request', async () => {
    stubFailure('POST /trips/trip-1/pings', createNetworkError());
    await deliverEachSecond(8);
    const { postPings } = stubUploads(trip);

    await deliver(buildLocation(12));

    expect(postPings.mock.calls.map(([body]) => body.pings.length)).toEqual([4]);
  });

  test.each([
    ['at 0,0', { location: { lat: 0, lng: 0 } }],
    ['dated 2035', { timestamp: Date.now() + 8 * 365 * 86_400_000 }],
    ['flagged as mocked', { mocked: true }],
  ])('skips a fix %s and sends the next one', async (_, overrides) => {
    const { postPings } = stubUploads(trip);

    await deliver(buildLocation(0, overrides));
    await deliver(buildLocation(1));

    expect(getSentSeconds(postPings)).toEqual([1]);
  });

  test('sends heading -1 as null', async () => {
    const { postPings } = stubUploads(trip);

    await deliver(buildLocation(0, { heading: -1 }));

    expect(getSentPings(postPings)).toMatchObject([{ heading: null }]);
  });

  test('keeps tracking when the server has set the driver offline', async () => {
    stubUploads(trip);
    useSessionStore.setState({ account: buildDriver({ online: false }) });

    await deliver(buildLocation(0));

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('notifies a cancellation that it learns of from a ping response', async () => {
    const cancelledTrip = { ...trip, version: 2, status: 'cancelled_passenger' };
    stubUploads(cancelledTrip);
    stubLiveState({ trip: cancelledTrip });

    await deliver(buildLocation(0));

    expect(getNotifications()).toMatchObject([{ content: { title: 'Trip cancelled' } }]);
  });

  test('prompts once to end the trip after a minute at the destination', async () => {
    applyTrip({ ...trip, version: 2, status: 'in_progress' });
    stubUploads(trip);

    for (const second of [0, 59, 60, 64]) {
      await deliver(buildLocation(second, { location: DROPOFF_LOCATION }));
    }

    expect(getNotifications()).toMatchObject([{ content: { title: 'Have you arrived?' } }]);
  });

  test('reads the session and trip from storage on a headless start', async () => {
    const { postPings } = stubUploads(trip);
    const storedPairs = await AsyncStorage.multiGet(['parejo.session', 'parejo.trip']);
    useSessionStore.setState({ token: null, account: null });
    useTripStore.setState({ trip: null });
    await AsyncStorage.multiSet(storedPairs);
    void useSessionStore.persist.rehydrate();
    void useTripStore.persist.rehydrate();

    await deliver(buildLocation(0));

    expect(getSentSeconds(postPings)).toEqual([0]);
  });
});
