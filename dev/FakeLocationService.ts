import { create } from 'zustand';
import type { Coordinates } from '../src/api/types';
import type {
  LocationFix,
  LocationPermission,
  LocationService,
  TrackingPermission,
} from '../src/services/LocationService';

const FIX_INTERVAL_MS = 1000;

interface FakeLocationState {
  /** Null simulates a phone that gets no fix. */
  location: Coordinates | null;
  heading: number | null;
  permission: LocationPermission;
  /** The always-on permission. A request grants it when it is undetermined. */
  backgroundPermission: 'granted' | 'denied' | 'undetermined';
  /** Whether the background task would be running. Fixes come from `watchFixes` alone. */
  isTracking: boolean;
}

export const useFakeLocationStore = create<FakeLocationState>(() => ({
  location: { lat: 19.4117, lng: -99.1693 },
  heading: null,
  permission: 'granted',
  backgroundPermission: 'granted',
  isTracking: false,
}));

function getFakeFix(): LocationFix | null {
  const { location, heading } = useFakeLocationStore.getState();
  return location && { location, heading, mocked: false, timestamp: Date.now() };
}

async function getTrackingPermission(): Promise<TrackingPermission> {
  const { permission, backgroundPermission } = useFakeLocationStore.getState();
  if (permission !== 'granted') return permission;
  return backgroundPermission === 'denied' ? 'foreground_only' : backgroundPermission;
}

export const FakeLocationService: LocationService = {
  requestForegroundPermission: async () => useFakeLocationStore.getState().permission,
  getForegroundPermission: async () => useFakeLocationStore.getState().permission,
  async getCurrentFix() {
    const fix = getFakeFix();
    if (!fix) throw new Error('The simulated location is null');
    return fix;
  },
  watchFixes(listener) {
    function reportFix(): void {
      const fix = getFakeFix();
      const { permission } = useFakeLocationStore.getState();
      if (fix && (permission === 'granted' || permission === 'approximate')) listener(fix);
    }
    reportFix();
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  },
  getTrackingPermission,
  requestTrackingPermission() {
    const { permission, backgroundPermission } = useFakeLocationStore.getState();
    if (permission === 'undetermined') useFakeLocationStore.setState({ permission: 'granted' });
    if (backgroundPermission === 'undetermined') {
      useFakeLocationStore.setState({ backgroundPermission: 'granted' });
    }
    return getTrackingPermission();
  },
  startTracking: async () => useFakeLocationStore.setState({ isTracking: true }),
  stopTracking: async () => useFakeLocationStore.setState({ isTracking: false }),
};
