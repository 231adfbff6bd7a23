import type { Coordinates } from '../api/types';

export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

/** Whether a driver can be tracked precisely with the app closed, and if not, why. */
export type TrackingPermission = LocationPermission | 'foreground_only' | 'services_off';

export interface LocationFix {
  location: Coordinates;
  /** Degrees clockwise from north, or null when unknown. */
  heading: number | null;
  mocked: boolean;
  /** Milliseconds since the epoch, on the phone's clock or, on Android, in GPS time. */
  timestamp: number;
}

export interface LocationService {
  /** Shows the system prompt when the person has not answered it yet. */
  requestForegroundPermission(): Promise<LocationPermission>;
  getForegroundPermission(): Promise<LocationPermission>;
  getCurrentFix(): Promise<LocationFix>;
  /** Reports fixes while the app is open. Returns a function that stops them. */
  watchFixes(listener: (fix: LocationFix) => void): () => void;
  getTrackingPermission(): Promise<TrackingPermission>;
  /** Shows the foreground prompt, then the always-on one. The app's disclosure must come first. */
  requestTrackingPermission(): Promise<TrackingPermission>;
  /** Starts the background task, or renews it. On Android it rejects unless the app is open. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
}
