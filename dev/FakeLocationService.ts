import { create } from 'zustand';
import type { Coordinates } from '../src/api/types';
import type {
  LocationFix,
  LocationPermission,
  LocationService,
} from '../src/services/LocationService';

const FIX_INTERVAL_MS = 1000;

interface FakeLocationState {
  /** Null simulates a phone that gets no fix. */
  location: Coordinates | null;
  heading: number | null;
  permission: LocationPermission;
}

export const useFakeLocationStore = create<FakeLocationState>(() => ({
  location: { lat: 19.4117, lng: -99.1693 },
  heading: null,
  permission: 'granted',
}));

function getFakeFix(): LocationFix | null {
  const { location, heading } = useFakeLocationStore.getState();
  return location && { location, heading, mocked: false, timestamp: Date.now() };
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
      if (fix) listener(fix);
    }
    reportFix();
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
