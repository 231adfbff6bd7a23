import Constants from 'expo-constants';

const extra: { apiUrl?: string; mapboxToken?: string } = Constants.expoConfig?.extra ?? {};

export const API_URL = extra.apiUrl ?? '';
export const MAPBOX_TOKEN = extra.mapboxToken ?? '';

/** Where maps open when the phone's location is unknown. */
export const DEFAULT_MAP_CENTER = { lat: 19.4188, lng: -99.1606 };
