import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BUNDLE_IDENTIFIER = 'app.sizerun.mobile';
const PRIMARY_COLOR = '#0369A1';

/** A debug build needs the INTERNET permission to reach Metro. */
const isDebugBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Sizerun',
  slug: 'sizerun',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_IDENTIFIER, supportsTablet: true },
  android: {
    package: BUNDLE_IDENTIFIER,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: PRIMARY_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      ...(isDebugBuild ? [] : ['android.permission.INTERNET']),
    ],
  },
  plugins: [
    'expo-sqlite',
    'expo-font',
    'expo-asset',
    'expo-status-bar',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: PRIMARY_COLOR },
    ],
  ],
};

export default config;
