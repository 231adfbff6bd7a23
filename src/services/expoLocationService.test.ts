import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { defineLocationTask, expoLocationService } from './expoLocationService';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 19.41, longitude: -99.17, heading: -1 },
    timestamp: Date.now(),
  })),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  stopLocationUpdatesAsync: jest.fn(),
}));

const APPROXIMATE = {
  status: 'granted',
  ...Platform.select({
    android: { android: { accuracy: 'coarse' } },
    ios: { ios: { accuracy: 'reduced' } },
  }),
};

function mockPermissions({
  isEnabled = true,
  foreground = { status: 'granted' },
  background = 'granted',
}) {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: background });
}

afterEach(async () => {
  await expoLocationService.stopTracking();
  jest.useRealTimers();
});

test.each([
  ['granted', {}],
  ['services_off', { isEnabled: false }],
  ['denied', { foreground: { status: 'denied' } }],
  ['approximate', { foreground: APPROXIMATE }],
  ['foreground_only', { background: 'denied' }],
  ['undetermined', { background: 'undetermined' }],
])('reports the tracking permission %s', async (expectedPermission, permissions) => {
  mockPermissions(permissions);

  expect(await expoLocationService.getTrackingPermission()).toBe(expectedPermission);
});

test('skips the always-on prompt after the foreground one is refused', async () => {
  mockPermissions({ foreground: { status: 'denied' } });

  await expoLocationService.requestTrackingPermission();

  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports an always-on request that got no answer as foreground_only', async () => {
  mockPermissions({ background: 'undetermined' });

  expect(await expoLocationService.requestTrackingPermission()).toBe('foreground_only');
});

test('starts updates that continue in a parked car', async () => {
  await expoLocationService.startTracking();

  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    timeInterval: 4000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'You are online' },
  });
});

test('requests a fix after each 4 s of silence, on iOS only', async () => {
  jest.useFakeTimers();
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);
  await expoLocationService.startTracking();

  await jest.advanceTimersByTimeAsync(9000);

  expect(handleFixes).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 2 : 0);
});

test('requests no fix after tracking stops', async () => {
  jest.useFakeTimers();
  await expoLocationService.startTracking();

  await expoLocationService.stopTracking();
  await jest.advanceTimersByTimeAsync(9000);

  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});
