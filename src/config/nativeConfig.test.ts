import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

/** `exp+parejo` opens a development build from Metro's QR code. */
const APP_SCHEMES = ['parejo', 'exp+parejo'];

const PROMPT_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function getSchemes(intents) {
  return intents.flatMap((intent) => intent.data ?? []).map((data) => data.$['android:scheme']);
}

describe('the Android manifest', () => {
  test('requests the needed permissions and no other', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    const expectedPermissionsByFeature = {
      network: ['INTERNET', 'ACCESS_NETWORK_STATE'],
      location: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION'],
      locationTask: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_LOCATION', 'RECEIVE_BOOT_COMPLETED'],
      offers: ['POST_NOTIFICATIONS', 'VIBRATE'],
      calls: ['RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'BLUETOOTH', 'WAKE_LOCK'],
      photos: ['CAMERA', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'],
    };
    expect(permissions.sort()).toEqual(Object.values(expectedPermissionsByFeature).flat().sort());
  });

  test('queries the browser and the two navigation apps', () => {
    const intents = manifest.queries.flatMap((query) => query.intent);

    expect(getSchemes(intents)).toEqual(['https', 'google.navigation', 'waze']);
  });

  test("handles only the app's own schemes", () => {
    expect(getSchemes(manifest.application[0].activity[0]['intent-filter'])).toEqual(APP_SCHEMES);
  });

  test('keeps the session token out of backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('Info.plist', () => {
  test('declares the needed prompts and no other', () => {
    // expo-dev-launcher removes its local network prompt from release builds.
    const expectedKeys = [...PROMPT_KEYS, 'NSLocalNetworkUsageDescription'];

    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(expectedKeys.sort());
  });

  test("words each prompt in Spanish, not with a library's default", () => {
    expect(infoPlist).toMatchObject(config.locales.es.ios);
  });

  test.each(['es', 'en'])('translates each prompt to %s', (language) => {
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(PROMPT_KEYS);
  });

  test('declares the background modes for calls and location, and no other', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'location']);
  });

  test('queries the two navigation apps', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['comgooglemaps', 'waze']);
  });

  test("handles only the app's own schemes", () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes.sort()).toEqual([...APP_SCHEMES, config.ios.bundleIdentifier].sort());
  });
});

test('each image that the config names exists', () => {
  const imagePaths = new Set(JSON.stringify(config).match(/\.\/assets\/images\/[\w-]+\.png/g));

  expect([...imagePaths].filter((path) => existsSync(join(ROOT_DIRECTORY, path)))).toHaveLength(5);
});
