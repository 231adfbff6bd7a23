import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { Coordinates, Schemas } from '../api/types';

export type NavigationApp = Schemas['NavigationApp'];

export const NAVIGATION_APPS: NavigationApp[] = ['google_maps', 'waze'];

/** An `https` link would fall back to the browser, and so could not reveal a missing app. */
function getNavigationUrl(app: NavigationApp, { lat, lng }: Coordinates): string {
  if (app === 'waze') return `waze://?ll=${lat},${lng}&navigate=yes`;
  return Platform.OS === 'android'
    ? `google.navigation:q=${lat},${lng}&mode=d`
    : `comgooglemaps://?daddr=${lat},${lng}&directionsmode=driving`;
}

/** Each scheme has to be declared in app.config.ts. */
export function canNavigateWith(app: NavigationApp, target: Coordinates): Promise<boolean> {
  return Linking.canOpenURL(getNavigationUrl(app, target)).catch(() => false);
}

/** Starts turn-by-turn directions to `target`. Resolves to false when `app` is not installed. */
export function openNavigation(app: NavigationApp, target: Coordinates): Promise<boolean> {
  return Linking.openURL(getNavigationUrl(app, target)).then(
    () => true,
    () => false,
  );
}
