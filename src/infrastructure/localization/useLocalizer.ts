import { createContext, use } from 'react';

import type { Localizer } from './createLocalizer';

export const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('No LocalizationProvider is above this component');
  return localizer;
}
