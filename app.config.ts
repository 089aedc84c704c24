import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'com.claimfolio.app';
const NAVY = '#12162a';
const MAX_SHARED_FILES = 50;

const config: ExpoConfig = {
  name: 'Claimfolio',
  slug: 'claimfolio',
  scheme: 'claimfolio',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // The share sheet's "Save Image" runs with the app's permissions.
      NSPhotoLibraryAddUsageDescription:
        'Claimfolio saves an image to your photos only when you choose Save Image.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: NAVY,
    },
    allowBackup: false,
    // Without it, Android may show a reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these. The system's pickers need none of them, and nothing is pushed.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  // A plugin's changes are applied after those of the plugins below it.
  plugins: [
    './plugins/withoutPushEntitlement',
    './plugins/withoutICloudBackup',
    './plugins/withoutAndroidTransfer',
    './plugins/withOfflineAndroidRelease',
    './plugins/withShareExtensionName',
    './plugins/withoutRepeatedShares',
    // An app built with the iOS 27 SDK stops at launch unless it adopts scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The app is in English, so an Arabic or Hebrew phone must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    ['expo-router', { root: 'app' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#f5f7fb',
        dark: { image: './assets/splash-dark.png', backgroundColor: NAVY },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Claimfolio uses the camera to photograph receipts and other proof for your cases.',
        photosPermission: 'Claimfolio adds only the photos that you choose to your cases.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Claimfolio uses Face ID to unlock your cases.' },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0b7557' }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          extensionBundleIdentifier: `${APP_ID}.share`,
          activationRule: {
            supportsImageWithMaxCount: MAX_SHARED_FILES,
            supportsFileWithMaxCount: MAX_SHARED_FILES,
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['image/*', 'application/pdf', 'text/plain'],
          multipleShareMimeTypes: ['image/*', 'application/pdf'],
        },
      },
    ],
  ],
};

export default config;
