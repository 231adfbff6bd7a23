import * as Location from 'expo-location';
import type { LocationFix, LocationPermission, LocationService } from './LocationService';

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

export const expoLocationService: LocationService = {
  requestForegroundPermission: async () =>
    toPermission(await Location.requestForegroundPermissionsAsync()),
  getForegroundPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  getCurrentFix: async () =>
    toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  watchFixes(listener) {
    const subscription = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, timeInterval: 2000, distanceInterval: 0 },
      (location) => listener(toFix(location)),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
