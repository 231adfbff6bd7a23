import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0C573F';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';

/** The texts of iOS's permission prompts. Android words its own. */
const PROMPTS = {
  es: {
    NSLocationWhenInUseUsageDescription:
      'Parejo usa tu ubicación para encontrar tu punto de partida y mostrar tu viaje en el mapa.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Si conduces, Parejo usa tu ubicación mientras estás en línea, aun con la app cerrada, para ofrecerte viajes cercanos y seguirlos.',
    NSMicrophoneUsageDescription:
      'Parejo usa el micrófono para las llamadas del viaje, sin mostrar tu número.',
    NSCameraUsageDescription: 'Parejo usa la cámara para tu foto de perfil y tus documentos.',
    NSPhotoLibraryUsageDescription:
      'Parejo usa las fotos que elijas para tu perfil y tus documentos.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'Parejo uses your location to find your pickup and show your trip on the map.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'If you drive, Parejo uses your location while you are online, even with the app closed, to offer you nearby trips and track them.',
    NSMicrophoneUsageDescription:
      'Parejo uses the microphone for calls during a trip, without showing your number.',
    NSCameraUsageDescription: 'Parejo uses the camera for your profile photo and your documents.',
    NSPhotoLibraryUsageDescription:
      'Parejo uses the photos you choose for your profile and your documents.',
  },
};

const config: ExpoConfig = {
  name: 'Parejo',
  slug: 'parejo',
  scheme: 'parejo',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  locales: { es: { ios: PROMPTS.es }, en: { ios: PROMPTS.en } },
  ios: {
    bundleIdentifier: 'mx.parejo.app',
    infoPlist: {
      ...PROMPTS.es,
      CFBundleDevelopmentRegion: 'es',
      CFBundleAllowMixedLocalizations: true,
      // Keeps a call going when its screen is left. expo-location adds `location`.
      UIBackgroundModes: ['audio'],
    },
    // Lets an offer through the Driving focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'mx.parejo.app',
    // A backup would copy the session token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, and crashes on the first fix without it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // Added by the template and by libraries, for features that the app does not use.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    // Mods run last to first, so this one sees what every other plugin added.
    './plugins/withoutBackgroundFetch',
    './plugins/withNavigationAppQueries',
    '@rnmapbox/maps',
    '@config-plugins/react-native-webrtc',
    'expo-image-picker',
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { apiUrl: process.env.API_URL, mapboxToken: process.env.MAPBOX_TOKEN },
};

export default config;
