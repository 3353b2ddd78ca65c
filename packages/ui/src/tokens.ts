const lightColors = {
  background: '#FBF6F2',
  surface: '#FFFFFF',
  border: '#EEE5DE',
  text: '#16222F',
  textMuted: '#5F6877',
  primary: '#C2372F',
  primaryTint: '#FDEEEA',
  onPrimary: '#FFFFFF',
  success: '#0B7350',
  successTint: '#E1F4EB',
  warning: '#8F5300',
  warningTint: '#FDF0D5',
  info: '#1F5BA8',
  infoTint: '#E6F0FC',
  danger: '#A61B3C',
  dangerTint: '#FCE8EC',
  neutral: '#454E5C',
  neutralTint: '#F2ECE7',
  chart1: '#2B4162',
  chart2: '#2F8FD0',
  chart3: '#E0A030',
  chart4: '#E2705F',
  summary: '#1B2C42',
  savings: '#0B5F44',
  onSummary: '#FFFFFF',
  onSummaryMuted: '#D3DCE6',
  summaryTrack: '#FFFFFF2E',
  summaryAccent: '#5FD6A4',
  scrim: '#0C151F99',
  viewer: '#000000',
  qrInk: '#16222F',
  qrPaper: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0C151F',
  surface: '#16222F',
  border: '#243344',
  text: '#F3F5F8',
  textMuted: '#A3AEBC',
  primary: '#FF8A7A',
  primaryTint: '#3D201E',
  onPrimary: '#16222F',
  success: '#5FD6A4',
  successTint: '#123529',
  warning: '#F5C15C',
  warningTint: '#3A2C0E',
  info: '#8DBDF7',
  infoTint: '#152C49',
  danger: '#FF9DB1',
  dangerTint: '#421823',
  neutral: '#CBD3DD',
  neutralTint: '#223142',
  chart1: '#93A9D1',
  chart2: '#55B4F2',
  chart3: '#F5C15C',
  chart4: '#FF8A7A',
  scrim: '#000000B3',
};

export const palettes = { light: lightColors, dark: darkColors };

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'info' | 'danger' | 'neutral';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export type Spacing = keyof typeof spacing;

export const radius = { card: 24, floating: 20, button: 18, input: 16, tile: 14, pill: 999 };

export const sizes = { touchTarget: 44, button: 52, screenMargin: 20, content: 640, wide: 960 };

export const fonts = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const typography = {
  amount: { fontSize: 32, lineHeight: 40, fontFamily: fonts.extraBold, letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 32, fontFamily: fonts.extraBold, letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fonts.bold },
  subheading: { fontSize: 16, lineHeight: 22, fontFamily: fonts.bold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fonts.medium },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fonts.bold },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fonts.medium },
  captionBold: { fontSize: 12, lineHeight: 17, fontFamily: fonts.bold },
};
export type TextVariant = keyof typeof typography;

export const maxFontScale = { content: 2, display: 1.5, control: 1.35 };
