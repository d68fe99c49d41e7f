import type { TextStyle } from 'react-native';

/** Colours on the dark top band and on photos, which are the same in both schemes. */
const fixedColors = {
  accent: '#D9B45B',
  accentStrong: '#B38A28',
  onAccent: '#0F0F0F',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#A7AEBB',
  onHeaderSuccess: '#86E3A8',
  onHeaderDanger: '#FDA4B4',
  headerControl: '#2B2D33',
  photoControl: '#FFFFFF',
  onPhotoControl: '#0F0F0F',
  scrim: 'rgba(0, 0, 0, 0.55)',
  destructive: '#BE123C',
  onDestructive: '#FFFFFF',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#F3F5F9',
  text: '#0F172A',
  textSecondary: '#475569',
  divider: '#E2E6EE',
  inputBorder: '#8A94A6',
  primary: '#0F0F0F',
  onPrimary: '#FFFFFF',
  header: '#0F0F0F',
  info: '#1E40AF',
  infoSurface: '#DBEAFE',
  success: '#166534',
  successSurface: '#DCFCE7',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  danger: '#BE123C',
  dangerSurface: '#FFE4E6',
  neutral: '#334155',
  neutralSurface: '#E8ECF3',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A text colour with a matching `${tone}Surface` background. */
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

const darkColors: Colors = {
  ...fixedColors,
  background: '#0F0F0F',
  surface: '#1C1D21',
  text: '#F5F6F8',
  textSecondary: '#A7AEBB',
  divider: '#2B2D33',
  inputBorder: '#6B7280',
  primary: '#F5F6F8',
  onPrimary: '#0F0F0F',
  header: '#1C1D21',
  info: '#9CC2FF',
  infoSurface: '#172B4D',
  success: '#86E3A8',
  successSurface: '#12301F',
  warning: '#F7CE72',
  warningSurface: '#38290C',
  danger: '#FDA4B4',
  dangerSurface: '#3D1520',
  neutral: '#CBD2DE',
  neutralSurface: '#2B2D33',
};

export const colorsByScheme = { light: lightColors, dark: darkColors };

/** PostScript names. Android falls back to the system font when `fontWeight` is also set. */
const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  serif: 'SourceSerif4-Bold',
};

export const typography = {
  hero: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 39 },
  brand: { fontFamily: fonts.serif, fontSize: 23, lineHeight: 30 },
  mainAmount: { fontFamily: fonts.extraBold, fontSize: 42, lineHeight: 50, letterSpacing: -1.2 },
  pageTitle: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 37, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.medium, fontSize: 16 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radius = { input: 12, button: 14, card: 18, image: 22, sheet: 24, pill: 999 };

/** Heights are minimums, so that text can grow. */
export const sizes = {
  touchTarget: 44,
  button: 52,
  input: 50,
  chip: 36,
  iconTile: 38,
  thumbnailSmall: 44,
  thumbnail: 52,
  thumbnailLarge: 60,
  stateIcon: 84,
  dialogWidth: 340,
  border: 1,
};

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 36 };

export const opacity = { pressed: 0.6, disabled: 0.45, loading: 0.5 };
