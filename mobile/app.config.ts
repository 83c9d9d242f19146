// Expo transpiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import { THEME_COLORS } from '@engawa/core/theme/colors';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withAppLinks } from './plugins/withAppLinks';
import { withCurrentIntent } from './plugins/withCurrentIntent';
import { withMicrophoneService } from './plugins/withMicrophoneService';
import { withPermissionPrompts } from './plugins/withPermissionPrompts';
import { apiUrl } from './src/services/apiUrl';

const APPLICATION_ID = 'app.engawa';
const { light, dark } = THEME_COLORS;

// expo-notifications adds these to the app, where react-native-incall-manager finds them by name.
const CALL_SOUNDS = [
  './assets/sounds/incallmanager_ringback.mp3',
  './assets/sounds/incallmanager_ringtone.mp3',
];

// Sentry's plugin uploads source maps, which fails a release build that has no Sentry project.
const sentryPlugins = process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native'] : [];

const config: ExpoConfig = {
  name: 'Engawa',
  slug: 'engawa',
  scheme: 'engawa',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light.primaryFill,
    },
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@config-plugins/react-native-webrtc',
    '@react-native-community/datetimepicker',
    'expo-camera',
    'expo-font',
    'expo-image',
    'expo-image-picker',
    'expo-localization',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: light.primaryFill, sounds: CALL_SOUNDS },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: light.backgroundBase,
        dark: { backgroundColor: dark.backgroundBase },
      },
    ],
    'expo-status-bar',
    // `supportsBackgroundPlayback: false` would remove the `audio` background mode of calls.
    'expo-video',
    'expo-web-browser',
    ...sentryPlugins,
  ],
};

export default withAppLinks(
  withCurrentIntent(withMicrophoneService(withPermissionPrompts(config))),
  {
    host: new URL(apiUrl).hostname,
  },
);
