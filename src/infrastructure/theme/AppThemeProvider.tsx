import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { paperTheme } from './paperTheme';
import { type Scheme, themes } from './tokens';
import { ThemeContext } from './useTheme';

/** May be nested, to force a scheme on one screen. */
export function AppThemeProvider({ scheme, children }: { scheme: Scheme | 'system'; children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const shown = scheme === 'system' ? systemScheme : scheme;
  return (
    <ThemeContext value={themes[shown]}>
      <ThemeProvider theme={paperTheme(shown)}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
