import { useColorScheme } from 'react-native';

import type { ChargeStatus } from '../ledger/charges/charge-status';

const LIGHT_COLORS = {
  background: '#F6F5F1',
  card: '#FFFFFF',
  line: '#E4E2DB',
  text: '#1B1F1D',
  muted: '#5E6661',
  accent: '#14614A',
  onAccent: '#FFFFFF',
  success: '#14614A',
  successBackground: '#DFF1E8',
  warning: '#7A4B00',
  warningBackground: '#FCEFD2',
  danger: '#B0261C',
  dangerBackground: '#FCE6E3',
  info: '#3F4F66',
  infoBackground: '#E8ECF2',
  backdrop: '#11141366',
  switchThumb: '#FFFFFF',
  selectedTab: '#FFFFFF',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#111413',
  card: '#1B201E',
  line: '#2D3431',
  text: '#EEF1EF',
  muted: '#A1ABA5',
  accent: '#6FD3AE',
  onAccent: '#0B241B',
  success: '#6FD3AE',
  successBackground: '#17352B',
  warning: '#F2C266',
  warningBackground: '#3A2E12',
  danger: '#FF9A8F',
  dangerBackground: '#43201C',
  info: '#B5C4DA',
  infoBackground: '#252D38',
  backdrop: '#000000A6',
  switchThumb: '#EEF1EF',
  selectedTab: '#4A5450',
};

export type ColorName = keyof typeof LIGHT_COLORS;
/** A text color that has a matching background color. */
export type StatusTone = 'success' | 'warning' | 'danger' | 'info';
export type Tone = StatusTone | 'text' | 'muted' | 'accent' | 'onAccent';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const STATUS_TONES: Record<ChargeStatus, StatusTone> = {
  paid: 'success',
  'part-paid': 'warning',
  overdue: 'danger',
  due: 'info',
};

export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { xs: 3, sm: 12, md: 14, lg: 16, xl: 24, full: 999 } as const;

export const TYPOGRAPHY = {
  hero: { fontSize: 46, lineHeight: 56, fontWeight: '700' },
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  chip: { fontSize: 12, lineHeight: 18, fontWeight: '600' },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const MAX_CONTENT_WIDTH = 640;
export const FLOATING_SHADOW = '0 4px 14px #00000026';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
