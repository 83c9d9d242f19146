import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { BUNDLED_TABLES } from '@engawa/core/i18n/bundledTables';
import { LANGUAGES } from '@engawa/core/i18n/languages';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: 'https://chat.example.org/',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      encoding: 'utf8',
    },
  ),
);
const { infoPlist, entitlements } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

test('iOS declares a usage description only for the camera, microphone and photos', () => {
  const { camera, microphone, photos } = BUNDLED_TABLES.en.permissions;
  const descriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: camera.systemPrompt,
    NSMicrophoneUsageDescription: microphone.systemPrompt,
    NSPhotoLibraryAddUsageDescription: BUNDLED_TABLES.en.media.savePrompt,
    NSPhotoLibraryUsageDescription: photos.systemPrompt,
    // expo-dev-client adds this key and removes it from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test.each(LANGUAGES)('iOS has the permission prompts in %s', (language) => {
  const { camera, microphone, photos } = BUNDLED_TABLES[language].permissions;

  expect(config.locales[language].ios).toEqual({
    NSCameraUsageDescription: camera.systemPrompt,
    NSMicrophoneUsageDescription: microphone.systemPrompt,
    NSPhotoLibraryAddUsageDescription: BUNDLED_TABLES[language].media.savePrompt,
    NSPhotoLibraryUsageDescription: photos.systemPrompt,
  });
});

test('no permission prompt has a straight quote, which prebuild does not escape', () => {
  const prompts = LANGUAGES.flatMap((language) => Object.values(config.locales[language].ios));

  expect(prompts.join('')).not.toContain('"');
});

test('iOS keeps call audio running in the background', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test.each(['ringback', 'ringtone'])('the app bundles the %s sound of calls', (soundName) => {
  const soundPath = `./assets/sounds/incallmanager_${soundName}.mp3`;

  expect(existsSync(path.join(__dirname, '../..', soundPath))).toBe(true);
  expect(config.plugins).toContainEqual([
    'expo-notifications',
    expect.objectContaining({ sounds: expect.arrayContaining([soundPath]) }),
  ]);
});

test('the Android manifest requests only permissions that the app uses', () => {
  const permissionNames = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the Android foreground service has the microphone type', () => {
  expect(application.service.map((service) => service.$)).toContainEqual({
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:foregroundServiceType': 'microphone',
  });
});

test('iOS associates the app with the host of the server', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:chat.example.org',
  ]);
});

test('Android verifies the invite and transfer links of the server', () => {
  const verifiedFilter = application.activity[0]['intent-filter'].find(
    (filter) => filter.$?.['android:autoVerify'],
  );

  expect(verifiedFilter.data.map((data) => data.$)).toEqual([
    { 'android:scheme': 'https', 'android:host': 'chat.example.org', 'android:pathPrefix': '/i/' },
    { 'android:scheme': 'https', 'android:host': 'chat.example.org', 'android:pathPrefix': '/t/' },
  ]);
});
