// Expo compiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { USAGE_STRINGS } from './plugins/usageStrings';
import { withAndroidAccent } from './plugins/withAndroidAccent';
import { withOfflineRelease } from './plugins/withOfflineRelease';
import { withoutSystemBackup } from './plugins/withoutSystemBackup';
import { withStorageOnlyForOldCameras } from './plugins/withStorageOnlyForOldCameras';
import { brand } from './src/infrastructure/theme/tokens';

const APP_ID = 'app.glovekeep';
const BUILD_NUMBER = 1;

/** Libraries declare these for features that Glovekeep does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Glovekeep',
  slug: 'glovekeep',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: brand.navy,
  backgroundColor: brand.navy,
  locales: Object.fromEntries(Object.entries(USAGE_STRINGS).map(([language, ios]) => [language, { ios }])),
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    infoPlist: { ...USAGE_STRINGS.en, UIPrefersShowingLanguageSettings: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    // Traffic Stop Mode and unsaved forms have to intercept Back.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: brand.navy,
    },
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(USAGE_STRINGS), supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brand.navy }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: brand.navy }],
  ],
};

const themed = withAndroidAccent(config, { light: brand.navy, dark: brand.sky });

export default withOfflineRelease(withoutSystemBackup(withStorageOnlyForOldCameras(themed)));
