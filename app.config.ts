import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.christianlifeplanner';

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

function getFontPath(family: string, face: string): string {
  return `./node_modules/@expo-google-fonts/${family.toLowerCase()}/${face}/${family}_${face}.ttf`;
}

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
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#F8F5EF',
    },
  },
  plugins: [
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
