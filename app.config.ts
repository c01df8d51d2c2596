import type { ExpoConfig } from 'expo/config';
import permissionTexts from './assets/permissionTexts.json';
import { version } from './package.json';

// docs/release.md describes these environment variables.
const applicationId = process.env.APPLICATION_ID || 'app.mensio';
const buildNumber = process.env.BUILD_NUMBER || '1';
const sentryDsn = process.env.SENTRY_DSN ?? '';
const syncServerUrl = process.env.SYNC_SERVER_URL ?? '';

/** The union of the reasons that React Native and the Expo modules declare. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const COLLECTED_CRASH_DATA = {
  NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
};

const config: ExpoConfig = {
  name: 'Mensio',
  slug: 'mensio',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: permissionTexts,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    // HTTPS and the AES-GCM of sync are the operating system's implementations.
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: sentryDsn ? [COLLECTED_CRASH_DATA] : [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    allowBackup: true,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
    },
  },
  plugins: [
    // Mods run in reverse order, so this entry must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withAndroidBackupRules',
    './plugins/withBundledTextRecognitionModel',
    './plugins/withoutUnusedAndroidPermissions',
    // iOS 27 terminates an app built with its SDK unless the app uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.ios.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#EA7600' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F4F2F0',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#141210' },
      },
    ],
    // Uploads the source maps during a release build.
    ...(sentryDsn ? ['@sentry/react-native/expo'] : []),
    '@bacons/apple-targets',
  ],
  extra: { syncServerUrl, sentryDsn },
};

export default config;
