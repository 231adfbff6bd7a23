import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { TrackingPermission } from './LocationService';

/** Opens the settings page for `problem`. On Android the app's own page has no location switch. */
export function openLocationSettings(problem: TrackingPermission): Promise<void> {
  return problem === 'services_off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
