// Design tokens: every colour, spacing, radius and text style of the app.
import type { TextStyle } from 'react-native';

const lightColors = {
  primary: '#0761E0',
  onPrimary: '#FFFFFF',
  primarySurface: '#EAF2FE',
  background: '#FCFCFC',
  secondaryBackground: '#F2F2F7',
  neutralSurface: '#F2F2F7',
  card: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  text: '#1C1C1C',
  secondaryText: '#6A6A6A',
  border: '#E5E5E5',
  strongBorder: '#C7C7CC',
  success: '#137A27',
  successSurface: '#E8F6EB',
  warning: '#A85400',
  warningSurface: '#FFF4E3',
  error: '#C9251C',
  errorSurface: '#FDEEEC',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  walk: '#6A6A6A',
  tram: '#C2255C',
  bus: '#6741D9',
  rail: '#0B5CAD',
  bike: '#0B7A66',
  car: '#475467',
  ride: '#B8480A',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  primary: '#5AA9FF',
  onPrimary: '#06182E',
  primarySurface: '#1D3049',
  background: '#1C1C1E',
  secondaryBackground: '#2C2C2E',
  neutralSurface: '#3A3A3C',
  card: '#2C2C2E',
  selectedSegment: '#545458',
  text: '#FFFFFF',
  secondaryText: '#AEAEB2',
  border: '#3A3A3C',
  strongBorder: '#636366',
  success: '#30D158',
  successSurface: '#1B3523',
  warning: '#FFB340',
  warningSurface: '#3D2F17',
  error: '#FF6961',
  errorSurface: '#3D2121',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  walk: '#AEAEB2',
  tram: '#F783AC',
  bus: '#B197FC',
  rail: '#74C0FC',
  bike: '#38D9A9',
  car: '#B4BFCF',
  ride: '#FFA066',
};

/** Text on an operator's line colour, in both colour schemes. */
export const lineTextColors = { white: '#FFFFFF', black: '#000000' } as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 22, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** Reserved for elements that float over the map. The light ring outlines them on the dark map. */
export const floatingShadow = {
  boxShadow:
    '0 0 0 1px rgba(255, 255, 255, 0.12), 0 2px 12px rgba(0, 0, 0, 0.16)',
} as const;

export const typography = {
  display: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  title: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  headline: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  listItem: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '400',
    letterSpacing: -0.2,
  },
  body: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '400',
    letterSpacing: -0.1,
  },
  bodyStrong: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.1,
  },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  section: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** The limits of the system's text size: for running text, and for headings and fixed bars. */
export const MAX_FONT_SCALE = 2;
export const MAX_HEADING_FONT_SCALE = 1.4;

export type TextVariant = keyof typeof typography;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** Foreground and surface colour of each tone, for badges and banners. */
export const toneColors: Record<
  Tone,
  { foreground: ColorName; surface: ColorName }
> = {
  neutral: { foreground: 'secondaryText', surface: 'neutralSurface' },
  primary: { foreground: 'primary', surface: 'primarySurface' },
  success: { foreground: 'success', surface: 'successSurface' },
  warning: { foreground: 'warning', surface: 'warningSurface' },
  error: { foreground: 'error', surface: 'errorSurface' },
};
