import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { LocalizationProvider } from '@/src/infrastructure/localization/LocalizationProvider';
import { AppThemeProvider } from '@/src/infrastructure/theme/AppThemeProvider';

import { readPreferences, writePreferences, type Preferences } from './preferences';

interface PreferencesAccess {
  preferences: Preferences;
  changePreferences(changes: Partial<Preferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesAccess | null>(null);

export function usePreferences(): PreferencesAccess {
  const access = use(PreferencesContext);
  if (!access) throw new Error('The preferences are not loaded');
  return access;
}

/** Applies the chosen theme and language, and draws nothing until they are known. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [preferences, setPreferences] = useState<Preferences>();

  useEffect(() => {
    void readPreferences(device).then(setPreferences);
  }, [device]);

  if (!preferences) return null;

  const changePreferences = async (changes: Partial<Preferences>) => {
    const changed = { ...preferences, ...changes };
    await writePreferences(device, changed);
    setPreferences(changed);
  };

  return (
    <PreferencesContext value={{ preferences, changePreferences }}>
      <LocalizationProvider language={preferences.language}>
        <AppThemeProvider scheme={preferences.scheme}>{children}</AppThemeProvider>
      </LocalizationProvider>
    </PreferencesContext>
  );
}
