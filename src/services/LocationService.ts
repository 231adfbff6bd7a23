import type { Coordinates } from '../api/types';

export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

export interface LocationFix {
  location: Coordinates;
  /** Degrees clockwise from north, or null when unknown. */
  heading: number | null;
  mocked: boolean;
  /** Milliseconds since the epoch, on the phone's clock. */
  timestamp: number;
}

export interface LocationService {
  /** Shows the system prompt when the person has not answered it yet. */
  requestForegroundPermission(): Promise<LocationPermission>;
  getForegroundPermission(): Promise<LocationPermission>;
  getCurrentFix(): Promise<LocationFix>;
  /** Reports fixes while the app is open. Returns a function that stops them. */
  watchFixes(listener: (fix: LocationFix) => void): () => void;
}
