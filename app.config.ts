import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Parejo',
  slug: 'parejo',
  scheme: 'parejo',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: 'mx.parejo.app' },
  android: { package: 'mx.parejo.app', allowBackup: false },
  plugins: ['@rnmapbox/maps', 'expo-location', 'expo-image-picker'],
  extra: { apiUrl: process.env.API_URL, mapboxToken: process.env.MAPBOX_TOKEN },
};

export default config;
