import { RowGroup } from '@/components/ui/RowGroup';
import { LANGUAGE_NAMES, LANGUAGES } from '@/src/infrastructure/localization/languages';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { SCHEME_CHOICES } from '@/src/infrastructure/preferences/preferences';
import { usePreferences } from '@/src/infrastructure/preferences/PreferencesProvider';
import { DISTANCE_UNITS } from '@/src/shared/distance';

import { useChangeSettingsMutation } from '../../application/settingsApi';
import type { Settings } from '../../domain/Settings';
import { ChoiceRow } from './ChoiceRow';

const SCHEME_ICONS = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' } as const;

export function GeneralSettings({ settings }: { settings: Settings }) {
  const { t, region } = useLocalizer();
  const [changeSettings] = useChangeSettingsMutation();
  const { preferences, changePreferences } = usePreferences();
  return (
    <RowGroup title={t('settings.groups.general')}>
      <ChoiceRow
        icon="speedometer"
        tone="green"
        title={t('settings.unit.title')}
        explanation={t('settings.unit.explanation')}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`vehicles.form.${value}`) }))}
        value={settings.unit ?? region.unit}
        onChange={(unit) => changeSettings({ unit }).unwrap()}
      />
      <ChoiceRow
        icon="theme-light-dark"
        tone="primary"
        title={t('settings.theme.title')}
        options={SCHEME_CHOICES.map((value) => ({
          value,
          label: t(`settings.theme.${value}`),
          icon: SCHEME_ICONS[value],
        }))}
        value={preferences.scheme}
        onChange={(scheme) => changePreferences({ scheme })}
      />
      <ChoiceRow
        icon="web"
        tone="blue"
        title={t('settings.language.title')}
        options={[
          { value: 'system' as const, label: t('settings.language.system') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={preferences.language}
        onChange={(language) => changePreferences({ language })}
      />
    </RowGroup>
  );
}
