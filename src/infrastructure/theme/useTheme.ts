import { createContext, use } from 'react';

import { type Theme, themes } from './tokens';

export const ThemeContext = createContext(themes.light);

export const useTheme = (): Theme => use(ThemeContext);
