import type { Theme as NavigationTheme } from '@react-navigation/native';

import { fontFamilies, type FontWeight, type Theme } from './tokens';

const font = (weight: FontWeight) => ({ fontFamily: fontFamilies[weight], fontWeight: 'normal' as const });

export const navigationTheme = ({ scheme, colors }: Theme): NavigationTheme => ({
  dark: scheme === 'dark',
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
  fonts: { regular: font('regular'), medium: font('semibold'), bold: font('semibold'), heavy: font('bold') },
});
