import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F8F5EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEAE0',
  surfaceSelected: '#FFFFFF',
  border: '#E6E0D4',
  outline: '#84887F',
  text: '#1E2420',
  textSecondary: '#5E655F',
  primary: '#2C5A48',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E2EDE6',
  accent: '#8A5F12',
  accentContainer: '#F6EBD2',
  danger: '#B23A2E',
  dangerContainer: '#FAE7E3',
  wordsOfJesus: '#9A3427',
  yellowHighlight: '#F8E7AE',
  greenHighlight: '#D5EBD3',
  blueHighlight: '#D4E6F5',
  roseHighlight: '#F8DADC',
  onIllustration: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#111513',
  surface: '#1B211E',
  surfaceMuted: '#252C28',
  surfaceSelected: '#3A443E',
  border: '#2C3430',
  outline: '#737D76',
  text: '#ECE9E1',
  textSecondary: '#A2AAA3',
  primary: '#92C7AD',
  onPrimary: '#0F2018',
  primaryContainer: '#21332A',
  accent: '#E0B865',
  accentContainer: '#352D19',
  danger: '#F2938A',
  dangerContainer: '#3B211E',
  wordsOfJesus: '#EDA094',
  yellowHighlight: '#4A3F1B',
  greenHighlight: '#24402B',
  blueHighlight: '#213A4F',
  roseHighlight: '#4C2A31',
  onIllustration: '#FFFFFF',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The buttons that choose a highlight. They are the same in both colour schemes. */
export const highlightSwatches = {
  yellow: '#F3D678',
  green: '#B4DAB8',
  blue: '#ADCEEA',
  rose: '#F0B9BF',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { input: 14, card: 20, verseCard: 24, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, screenMargin: 20, readerMargin: 26, maxContentWidth: 640 } as const;

export const fontWeights = { regular: '400', medium: '500', semibold: '600' } as const;

/** Literata ships in regular, regular italic and semibold; Inter in regular, medium and semibold. */
export const typography = {
  display: { fontFamily: 'Literata', fontWeight: '600', fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: 'Literata', fontWeight: '600', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Literata', fontWeight: '600', fontSize: 18, lineHeight: 24 },
  scripture: { fontFamily: 'Literata', fontWeight: '400', fontSize: 19, lineHeight: 32 },
  prose: { fontFamily: 'Literata', fontWeight: '400', fontSize: 18, lineHeight: 30 },
  excerpt: { fontFamily: 'Literata', fontWeight: '400', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'Inter', fontWeight: '400', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter', fontWeight: '500', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter', fontWeight: '400', fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: 'Inter',
    fontWeight: '600',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The `maxFontSizeMultiplier` of text whose container cannot grow: tab bar, top bar, seven-day grids. */
export const COMPACT_FONT_SCALE = 1.3;
