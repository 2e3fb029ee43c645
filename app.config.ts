import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';

const APPLICATION_ID = 'app.christianlifeplanner';
const APP_GROUP = `group.${APPLICATION_ID}`;

const FONT_FAMILIES = [
  {
    fontFamily: 'Inter',
    fontDefinitions: [
      { path: getFontPath('Inter', '400Regular'), weight: 400 },
      { path: getFontPath('Inter', '500Medium'), weight: 500 },
      { path: getFontPath('Inter', '600SemiBold'), weight: 600 },
    ],
  },
  {
    fontFamily: 'Literata',
    fontDefinitions: [
      { path: getFontPath('Literata', '400Regular'), weight: 400 },
      { path: getFontPath('Literata', '400Regular_Italic'), weight: 400, style: 'italic' },
      { path: getFontPath('Literata', '600SemiBold'), weight: 600 },
    ],
  },
];

function getFontPath(family: string, face: string): `./${string}` {
  return `./node_modules/@expo-google-fonts/${family.toLowerCase()}/${face}/${family}_${face}.ttf`;
}

const WIDGETS = [
  {
    name: 'DailyVerse',
    label: 'Daily verse',
    description: 'A verse for each day.',
    lockScreenFamilies: ['accessoryRectangular'],
  },
  { name: 'PinnedNote', label: 'Pinned note', description: 'Your latest verse note, or one you choose.' },
  { name: 'TodayHabits', label: 'Today’s habits', description: 'See today’s habits and check them off.' },
];

const IOS_WIDGET_OPTIONS = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: APP_GROUP,
  widgets: WIDGETS.map(({ name, label, description, lockScreenFamilies = [] }) => ({
    name,
    displayName: label,
    description,
    ios: {
      supportedFamilies: ['systemSmall', 'systemMedium', ...lockScreenFamilies],
      contentMarginsDisabled: true,
    },
  })),
};

const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    getFontPath('Inter', '500Medium'),
    getFontPath('Inter', '600SemiBold'),
    getFontPath('Literata', '400Regular'),
    getFontPath('Literata', '600SemiBold'),
  ],
  widgets: WIDGETS.map(({ name, label, description }) => ({
    name,
    label,
    description,
    previewImage: `./assets/widgets/android/${name}.png`,
    minWidth: '130dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    // The shortest period that Android allows. It bounds the delay of the change of day.
    updatePeriodMillis: 30 * 60 * 1000,
  })),
};

/** Apple's reason codes for the APIs that the app and its libraries call. */
const REQUIRED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Christian Life Planner',
  slug: 'christian-life-planner',
  version,
  scheme: 'christianlifeplanner',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#F8F5EF',
    },
  },
  plugins: [
    // A plugin that is listed earlier runs later. These edit the output of the libraries' plugins.
    ['./plugins/with-ios-privacy.ts', { appGroup: APP_GROUP }],
    './plugins/with-ios-widget-resources.ts',
    './plugins/with-android-privacy.ts',
    ['expo-widgets', IOS_WIDGET_OPTIONS],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#2C5A48' }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your prayer journal.' }],
    ['expo-router', { sitemap: false }],
    [
      'expo-font',
      {
        android: { fonts: FONT_FAMILIES },
        ios: { fonts: FONT_FAMILIES.flatMap((family) => family.fontDefinitions.map(({ path }) => path)) },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#F8F5EF',
        dark: { image: './assets/images/splash-icon.png', backgroundColor: '#111513' },
      },
    ],
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
