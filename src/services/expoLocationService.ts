import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { RULES } from '../api/generated/rules';
import tokens from '../themes/tokens.json';
import { resolveWithin } from '../utils/resolveWithin';
import type {
  LocationFix,
  LocationPermission,
  LocationService,
  TrackingPermission,
} from './LocationService';

const TASK_NAME = 'driver-location';
const FIX_INTERVAL_MS = RULES.tripPingIntervalSeconds * 1000;
const HEARTBEAT_TIMEOUT_MS = 15_000;

type FixHandler = (fixes: LocationFix[]) => Promise<void>;

let handleFixes: FixHandler | null = null;
let heartbeatTimer: ReturnType<typeof setTimeout> | null = null;

function toPermission({
  status,
  android,
  ios,
}: Location.LocationPermissionResponse): LocationPermission {
  if (status !== Location.PermissionStatus.GRANTED) return status;
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

function toFix({ coords, mocked = false, timestamp }: Location.LocationObject): LocationFix {
  const heading = coords.heading !== null && coords.heading >= 0 ? coords.heading : null;
  return { location: { lat: coords.latitude, lng: coords.longitude }, heading, mocked, timestamp };
}

async function getCurrentFix(): Promise<LocationFix> {
  // Home asks every 30 s, so Android's dialog would return after each refusal.
  return toFix(
    await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }),
  );
}

async function getTrackingPermission(): Promise<TrackingPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const foregroundPermission = toPermission(await Location.getForegroundPermissionsAsync());
  if (foregroundPermission !== 'granted') return foregroundPermission;
  const { status } = await Location.getBackgroundPermissionsAsync();
  return status === Location.PermissionStatus.DENIED ? 'foreground_only' : status;
}

function stopHeartbeat(): void {
  if (heartbeatTimer) clearTimeout(heartbeatTimer);
  heartbeatTimer = null;
}

/** iOS ignores `timeInterval` and goes quiet in a parked car, so silence triggers a single fix. */
function restartHeartbeat(): void {
  stopHeartbeat();
  const timer = setTimeout(async () => {
    const fix = await resolveWithin(getCurrentFix(), HEARTBEAT_TIMEOUT_MS);
    if (heartbeatTimer !== timer) return;
    restartHeartbeat();
    if (fix) await handleFixes?.([fix]);
  }, FIX_INTERVAL_MS);
  heartbeatTimer = timer;
}

/** Must run while the entry module loads: the system unregisters a task that is not defined. */
export function defineLocationTask(handler: FixHandler): void {
  handleFixes = handler;
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK_NAME,
    async ({ data }) => {
      if (heartbeatTimer && data?.locations) restartHeartbeat();
      await handler(data?.locations?.map(toFix) ?? []);
    },
  );
}

export const expoLocationService: LocationService = {
  requestForegroundPermission: async () =>
    toPermission(await Location.requestForegroundPermissionsAsync()),
  getForegroundPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  getCurrentFix,
  watchFixes(listener) {
    const subscription = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 0 },
      (location) => listener(toFix(location)),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
  getTrackingPermission,
  async requestTrackingPermission() {
    if (toPermission(await Location.requestForegroundPermissionsAsync()) === 'granted') {
      await Location.requestBackgroundPermissionsAsync();
    }
    const permission = await getTrackingPermission();
    // After "Allow Once", iOS refuses the always-on request without recording an answer.
    return permission === 'undetermined' ? 'foreground_only' : permission;
  },
  async startTracking() {
    // One rate serves idle and trip alike, since Android cannot change it in the background.
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18next.t('driver.online'),
        notificationBody: i18next.t('driver.alerts.tracking'),
        notificationColor: tokens.colors.light.brand,
      },
    });
    if (Platform.OS === 'ios') restartHeartbeat();
  },
  async stopTracking() {
    stopHeartbeat();
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
