import type { TextStyle } from 'react-native';

export const colors = {
  backgroundBase: '#000000',
  backgroundCard: '#1C1C1E',
  backgroundRaised: '#2C2C2E',
  outlineSubtle: '#3A3A3C',
  outlineControl: '#7C7C82',
  contentPrimary: '#FFFFFF',
  contentSecondary: '#B4B4BA',
  contentTertiary: '#98989F',
  accent: '#FF6978',
  accentGradientEnd: '#FF3B9A',
  accentMuted: '#B0525E',
  accentContainer: '#3A2429',
  onAccent: '#1A0508',
  statusSuccess: '#4CD964',
  successContainer: '#1F3524',
  statusWarning: '#FFB340',
  warningContainer: '#3A2E1B',
  statusError: '#FF6B5E',
  errorContainer: '#3B2220',
  statusInfo: '#64B5FF',
  infoContainer: '#1D2E40',
  ratingStar: '#FFD60A',
  stemVocals: '#FF6978',
  stemDrums: '#FFB340',
  stemBass: '#4FD8C8',
  stemOther: '#B79CFF',
  scrim: 'rgba(0, 0, 0, 0.7)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and container pairs with a contrast ratio of at least 4.5. */
export const tones = {
  accent: { foreground: 'accent', container: 'accentContainer' },
  success: { foreground: 'statusSuccess', container: 'successContainer' },
  warning: { foreground: 'statusWarning', container: 'warningContainer' },
  error: { foreground: 'statusError', container: 'errorContainer' },
  info: { foreground: 'statusInfo', container: 'infoContainer' },
  neutral: { foreground: 'contentSecondary', container: 'backgroundRaised' },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = {
  tiny: 4,
  small: 8,
  compact: 12,
  medium: 16,
  large: 20,
  extraLarge: 24,
  huge: 32,
} as const;

export const radii = {
  tag: 8,
  field: 10,
  button: 12,
  card: 16,
  bubble: 18,
  sheet: 24,
  full: 999,
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  price: { fontSize: 17, lineHeight: 22, fontWeight: '800' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  labelStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MIN_TOUCH_SIZE = 44;
/** Above this font scale, rows stack. Tab labels, badges, the wordmark and diagrams stop at it. */
export const LARGE_FONT_SCALE = 1.3;
/** Other text stops growing here. iOS goes up to 3.6, where a word is wider than the screen. */
export const MAX_FONT_SCALE = 2;
