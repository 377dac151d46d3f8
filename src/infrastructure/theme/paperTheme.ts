// Paper's Babel plugin has no path for its MD3 themes, so importing one would bundle the whole library.
import { DefaultTheme as base, type MD3Theme } from 'react-native-paper';

import { cached } from '@/src/shared/cached';

import { fontFamilies, type Scheme, themes } from './tokens';

export const paperTheme = cached((scheme: Scheme): MD3Theme => {
  const { colors } = themes[scheme];
  return {
    ...base,
    dark: scheme === 'dark',
    fonts: { ...base.fonts, default: { ...base.fonts.default, fontFamily: fontFamilies.regular } },
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.input,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors.onError,
    },
  };
});
