// Lets this file import the TypeScript plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withLargerStorage } from './plugins/withLargerStorage';
import { withoutBackup } from './plugins/withoutBackup';
import { withR8Optimization } from './plugins/withR8Optimization';

const APP_ID = 'com.nextbugle.app';

// The speech library writes what it hears to Android's debug log.
const STRIP_DEBUG_LOG = `-assumenosideeffects class android.util.Log {
  public static int v(...);
  public static int d(...);
}`;

const config: ExpoConfig = {
  name: 'Next Bugle',
  slug: 'next-bugle',
  description: 'Spoken practice and rubric grading for fire officer oral boards',
  version: '1.1.0',
  scheme: 'nextbugle',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#1F69E2',
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ],
    // Expo's template and libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F5F7FA',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#151718' },
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Next Bugle listens while you answer a question aloud. It keeps no audio.',
        speechRecognitionPermission:
          'Next Bugle turns your spoken answer into text, to measure your pace and let you have it graded.',
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          enableMinifyInReleaseBuilds: true,
          extraProguardRules: STRIP_DEBUG_LOG,
        },
      },
    ],
  ],
};

export default withR8Optimization(withLargerStorage(withoutBackup(config)));
