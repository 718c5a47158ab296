import { APPLICATION_ID } from '@pocketcue/contract/products.js';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const RELAY_URL = 'https://relay.example.com';

const introspectConfig = async (relayUrl) => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        POCKETCUE_RELAY_URL: relayUrl,
      },
    },
  );
  return JSON.parse(stdout);
};

let config;
let ios;
let manifest;

beforeAll(async () => {
  config = await introspectConfig(RELAY_URL);
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

const listAndroidPermissions = () =>
  manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      maxApiLevel: $['android:maxSdkVersion'],
    }));

test('Android requests only the permissions that the app uses', () => {
  expect(
    listAndroidPermissions()
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the storage permission ends with Android 9, whose camera needs it', () => {
  expect(listAndroidPermissions()).toContainEqual({
    name: 'WRITE_EXTERNAL_STORAGE',
    maxApiLevel: '28',
  });
});

test("the library stays out of Android's cloud backup", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS explains exactly the camera, microphone and photo permissions', () => {
  const explanation = expect.stringMatching(/^Pocketcue /);
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('Description'));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: explanation,
    NSMicrophoneUsageDescription: explanation,
    NSPhotoLibraryUsageDescription: explanation,
  });
});

test("audio is iOS's only background mode", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('iOS has no entitlements', () => {
  expect(ios.entitlements).toEqual({});
});

test('both platforms use the application ID that the relay verifies receipts against', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    APPLICATION_ID,
    APPLICATION_ID,
  ]);
});

test('POCKETCUE_RELAY_URL is embedded in the build', () => {
  expect(config.extra.relayUrl).toBe(RELAY_URL);
});

test('a relay URL without TLS fails the build', async () => {
  await expect(introspectConfig('http://relay.example.com')).rejects.toThrow('https://');
});
