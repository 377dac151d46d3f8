export type Scheme = 'light' | 'dark';

/** The same in both schemes: the mark, the splash and the lock screen. */
export const brand = { navy: '#1C2A4E', sky: '#4DABF7', white: '#FFFFFF' } as const;

const fixedColors = {
  accent: brand.sky,
  onAccent: brand.navy,
  brand: brand.navy,
  onBrand: brand.white,
  onBrandSecondary: '#C9D3E8',
  brandBorder: '#5A6B96',
  /** Behind scans and drawings, whose transparent parts must stay white. */
  paper: brand.white,
  /** Behind a full-screen photo or the camera. */
  viewer: '#000000',
  onViewer: brand.white,
  scrim: '#00000080',
};

const lightColors = {
  ...fixedColors,
  primary: brand.navy,
  onPrimary: brand.white,
  page: '#F8F9FA',
  header: '#FFFFFF',
  card: '#FFFFFF',
  /** A row that lies on a card or sheet. */
  inset: '#F8F9FA',
  input: '#F0F0F0',
  border: '#E0E0E0',
  /** A control's edge or track that must be seen by itself. */
  outline: '#8A8A8A',
  text: '#333333',
  secondary: '#666666',
  success: '#1B6E37',
  successTint: '#E6F8EB',
  warning: '#8A4B00',
  warningTint: '#FFF2E0',
  error: '#B3261E',
  errorTint: '#FFE7E5',
  onError: brand.white,
  info: '#14599C',
  infoTint: '#E2EFFA',
  toast: brand.navy,
  onToast: brand.white,
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...fixedColors,
  primary: brand.sky,
  onPrimary: brand.navy,
  page: '#121212',
  header: '#121212',
  card: '#1E1E1E',
  inset: '#272729',
  input: '#2C2C2E',
  border: '#333333',
  outline: '#7A7A7E',
  text: '#F0F0F0',
  secondary: '#AAAAAA',
  success: '#32D74B',
  successTint: '#203524',
  warning: '#FF9F0A',
  warningTint: '#3A2E1C',
  error: '#FF8A80',
  errorTint: '#3A2322',
  onError: '#3A0A06',
  info: brand.sky,
  infoTint: '#1A2732',
  toast: '#F0F0F0',
  onToast: brand.navy,
};

const lightTones = {
  primary: brand.navy,
  blue: '#1C7ED6',
  green: '#099268',
  purple: '#845EF7',
  orange: '#DD5209',
  amber: lightColors.warning,
  red: lightColors.error,
  gray: lightColors.secondary,
};

/** The colour of an icon tile. */
export type Tone = keyof typeof lightTones;

const darkTones: Record<Tone, string> = {
  primary: brand.sky,
  blue: brand.sky,
  green: '#20C997',
  purple: '#A98EFB',
  orange: '#FF8A4C',
  amber: darkColors.warning,
  red: darkColors.error,
  gray: darkColors.secondary,
};

/** A six-digit colour at 12%, as behind a tile's icon. */
export const tint = (color: string): string => `${color}1F`;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 } as const;

export const radii = { badge: 6, control: 12, card: 16, sheet: 20, pill: 999 } as const;

/** `column` is the widest that content grows on a tablet. */
export const sizes = { target: 48, control: 52, column: 640 } as const;

/** Each weight is a family of its own: with `fontWeight`, Android would fall back to the system font. */
export const fontFamilies = {
  regular: 'Outfit_400Regular',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const font = (weight: FontWeight, fontSize: number, lineHeight: number) => ({
  fontFamily: fontFamilies[weight],
  fontSize,
  lineHeight,
});

export const typography = {
  title: font('bold', 32, 40),
  subtitle: font('semibold', 20, 28),
  heading: font('semibold', 18, 24),
  body: font('regular', 16, 24),
  bodyStrong: font('semibold', 16, 22),
  label: font('semibold', 14, 20),
  note: font('regular', 14, 20),
  meta: font('regular', 13, 18),
  caption: font('regular', 12, 16),
};

export type TextVariant = keyof typeof typography;

const shadows = { card: '0 2px 6px #0000000D', raised: '0 4px 12px #00000038' };

const measures = { spacing, radii, sizes, type: typography, shadows };

export type Theme = typeof measures & { scheme: Scheme; colors: Colors; tones: Record<Tone, string> };

export const themes: Record<Scheme, Theme> = {
  light: { ...measures, scheme: 'light', colors: lightColors, tones: lightTones },
  dark: { ...measures, scheme: 'dark', colors: darkColors, tones: darkTones },
};
