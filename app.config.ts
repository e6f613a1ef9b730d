import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';

const APP_ID = 'app.deemah.mobile';
const BRAND_COLOR = '#2f4479';

/** The widget gallery's labels, which are also the keys of `Localizable.strings` in assets/locales. */
const WIDGET_LABELS = {
  displayName: 'Next prayer',
  description: 'The time left until the next prayer',
};

const FIREBASE_VARIABLES = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
};

/** Returns undefined when none of `FIREBASE_VARIABLES` is set, and throws when only some are. */
function readFirebaseOptions(): Record<string, string | undefined> | undefined {
  const variableNames = Object.values(FIREBASE_VARIABLES);
  const missingNames = variableNames.filter((name) => !process.env[name]);
  if (missingNames.length === variableNames.length) return undefined;
  if (missingNames.length > 0) {
    throw new Error(`The Firebase configuration is incomplete: set ${missingNames.join(', ')}.`);
  }
  return Object.fromEntries(
    Object.entries(FIREBASE_VARIABLES).map(([option, name]) => [option, process.env[name]]),
  );
}

const firebase = readFirebaseOptions();

const config: ExpoConfig = {
  name: 'Deemah',
  slug: 'deemah',
  version: '1.0.0',
  scheme: 'deemah',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { ar: './assets/locales/ar.json', en: './assets/locales/en.json' },
  updates: { enabled: false },
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: firebase ? { firebase } : {},
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // CA92.1: the app's own defaults. 1C8F.1: the App Group that holds the widget timeline.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Without this file Android issues no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'],
    blockedPermissions: [
      'android.permission.USE_LOCATION_BUTTON',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    './plugins/with-android-telemetry-removal.ts',
    './plugins/with-legacy-fine-location.ts',
    './plugins/with-async-storage-size.ts',
    './plugins/with-data-extraction-rules.ts',
    // Manifest mods run in reverse order, so this one precedes expo-localization to override it.
    './plugins/with-android-rtl-views.ts',
    // React Native ignores the system's direction; the root layout sets the app's own.
    ['expo-localization', { supportsRTL: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishLocale.ios.NSLocationWhenInUseUsageDescription,
        isIosReducedAccuracyByDefault: true,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: englishLocale.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: BRAND_COLOR,
        sounds: ['./assets/sounds/silence.wav'],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#f7f3ea',
        dark: { image: './assets/images/splash-icon.png', backgroundColor: '#131824' },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: 'HomeScreenWidget',
            ...WIDGET_LABELS,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
          {
            name: 'LockScreenWidget',
            ...WIDGET_LABELS,
            ios: { supportedFamilies: ['accessoryInline', 'accessoryCircular', 'accessoryRectangular'] },
          },
        ],
      },
    ],
  ],
};

export default config;
