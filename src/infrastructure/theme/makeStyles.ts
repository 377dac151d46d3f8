import { StyleSheet } from 'react-native';

import { cached } from '@/src/shared/cached';

import { type Scheme, type Theme, themes } from './tokens';
import { useTheme } from './useTheme';

/** Gives a `useStyles` hook. The sheet is built on first use, once per scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheetFor = cached((scheme: Scheme): Styles => StyleSheet.create(build(themes[scheme])));
  return function useStyles(): Styles {
    return sheetFor(useTheme().scheme);
  };
}
