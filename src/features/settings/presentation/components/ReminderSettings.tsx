import { RowGroup } from '@/components/ui/RowGroup';
import { LEAD_DAYS } from '@/src/features/reminders/domain/alertDays';
import { NotificationRow } from '@/src/features/reminders/presentation/components/NotificationRow';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useChangeSettingsMutation } from '../../application/settingsApi';
import type { Settings } from '../../domain/Settings';
import { ChoiceRow } from './ChoiceRow';

export function ReminderSettings({ settings }: { settings: Settings }) {
  const { t } = useLocalizer();
  const [changeSettings] = useChangeSettingsMutation();
  return (
    <RowGroup title={t('reminders.channel')}>
      <NotificationRow />
      <ChoiceRow
        icon="calendar-clock"
        tone="purple"
        title={t('settings.lead.title')}
        explanation={t('settings.lead.explanation')}
        options={LEAD_DAYS.map((count) => ({ value: count, label: t('settings.lead.option', { count }) }))}
        value={settings.defaultLeadDays}
        onChange={(defaultLeadDays) => changeSettings({ defaultLeadDays }).unwrap()}
      />
    </RowGroup>
  );
}
