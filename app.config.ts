import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PRIVACY_URL } from './src/domain/appLinks';
import { native } from './src/i18n/en/native';
import { START_WIDGET_NAME } from './src/services/shortcuts/StartShortcut';
import { PALETTES } from './src/theme/palettes';

const APP_IDENTIFIER = 'app.stillpoint.diary';
const BRAND_COLOR = PALETTES.light.primaryFill;

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'health.READ_STEPS',
  'health.READ_SLEEP',
  'health.READ_HEART_RATE',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_BLOOD_PRESSURE',
  'health.READ_NUTRITION',
  'health.READ_HEALTH_DATA_HISTORY',
];

/** Added by Expo's template or a library's manifest, and unused. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_NOTIFICATION_POLICY',
  'ACTIVITY_RECOGNITION',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const qualifyPermission = (name: string) => `android.permission.${name}`;

/** Apple's required-reason APIs that React Native, MMKV and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Stillpoint',
  slug: 'stillpoint',
  scheme: 'stillpoint',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // The launch is dark in both appearances, since the app is often opened during an attack.
  backgroundColor: PALETTES.dark.background,
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: PALETTES.dark.background,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: native.locationUsage,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: native.motionUsage,
      },
    ],
    ['expo-sensors', { motionPermission: native.motionUsage }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: native.healthReadUsage,
        // App Store validation requires this string whenever the binary links the write API.
        NSHealthUpdateUsageDescription: native.healthWriteUsage,
        background: false,
      },
    ],
    'react-native-health-connect',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_IDENTIFIER}.widgets`,
        groupIdentifier: `group.${APP_IDENTIFIER}`,
        widgets: [
          {
            name: START_WIDGET_NAME,
            displayName: native.widgetName,
            description: native.widgetDescription,
            supportedFamilies: ['systemSmall', 'accessoryCircular', 'accessoryRectangular'],
          },
        ],
      },
    ],
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_start: {
            foregroundImage: './assets/shortcut-start.png',
            backgroundColor: BRAND_COLOR,
          },
        },
      },
    ],
    'expo-font',
    'expo-localization',
    './plugins/withCloudBackupExclusion.ts',
    './plugins/withLaunchIntentReset.ts',
    ['./plugins/withHealthRationaleLink.ts', { url: PRIVACY_URL }],
  ],
};

export default config;
