import type {TextStyle} from 'react-native';

export const lightColors = {
  background: '#F6F8FC',
  surface: '#FFFFFF',
  surfaceRaised: '#E8EDF5',
  border: '#DFE5F0',
  text: '#0F172A',
  textMuted: '#56657C',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryText: '#4338CA',
  primaryTint: '#EBECFE',
  successText: '#04724F',
  successTint: '#DDF6EB',
  warningText: '#8A4B06',
  warningTint: '#FEF1D3',
  warning: '#F59E0B',
  onWarning: '#2B1A00',
  dangerText: '#BE123C',
  dangerTint: '#FFE6EA',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#2B394F',
  border: '#334155',
  text: '#F1F5F9',
  textMuted: '#A3B1C6',
  primary: '#5B5BEF',
  onPrimary: '#FFFFFF',
  primaryText: '#B4BCFF',
  primaryTint: '#2A3162',
  successText: '#4ADEA5',
  successTint: '#153F3F',
  warningText: '#FCC65A',
  warningTint: '#43371F',
  warning: '#F59E0B',
  onWarning: '#2B1A00',
  dangerText: '#FF94A6',
  dangerTint: '#47253A',
  scrim: 'rgba(2, 6, 23, 0.72)',
};

/** Each tone pairs a text color with the tint that it is legible on. */
export const tones = {
  neutral: {text: 'textMuted', tint: 'surfaceRaised'},
  primary: {text: 'primaryText', tint: 'primaryTint'},
  success: {text: 'successText', tint: 'successTint'},
  warning: {text: 'warningText', tint: 'warningTint'},
  danger: {text: 'dangerText', tint: 'dangerTint'},
} as const satisfies Record<string, {text: ColorName; tint: ColorName}>;
export type Tone = keyof typeof tones;

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};
export type SpacingName = keyof typeof spacing;

export const radii = {
  badge: 8,
  control: 14,
  button: 16,
  card: 20,
  sheet: 28,
  pill: 999,
};

export const typography = {
  display: {fontSize: 48, fontWeight: '800', letterSpacing: -1.2},
  statValue: {fontSize: 28, fontWeight: '800', letterSpacing: -0.6},
  title: {fontSize: 22, fontWeight: '800', letterSpacing: -0.3},
  heading: {fontSize: 17, fontWeight: '700'},
  bodyStrong: {fontSize: 15, fontWeight: '700'},
  body: {fontSize: 15, fontWeight: '500'},
  caption: {fontSize: 13, fontWeight: '500'},
  badge: {fontSize: 12, fontWeight: '700'},
  label: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const sizes = {
  minTouchTarget: 48,
  primaryButtonHeight: 60,
  railWidth: 88,
  cartWidth: 380,
  tabletMinWidth: 900,
};

export const MOTION_DURATION_MS = 160;

export const FLOATING_SHADOW = '0 8px 24px rgba(2, 6, 23, 0.25)';
