import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSettingsQuery } from '@/src/features/settings/application/settingsApi';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { dayOf } from '@/src/shared/day';

import { useBegin } from '../hooks/useBegin';

export function BackupGroup() {
  const { t, format } = useLocalizer();
  const { data: settings } = useSettingsQuery();
  const begin = useBegin();
  const last = settings?.lastBackupAt
    ? t('backup.last', { date: format.day(dayOf(new Date(settings.lastBackupAt))) })
    : t('backup.never');
  return (
    <RowGroup title={t('backup.group')}>
      <Row
        icon="shield-lock"
        tone="green"
        title={t('backup.start')}
        subtitle={settings && last}
        onPress={begin.backup}
      />
      <Row
        icon="backup-restore"
        tone="blue"
        title={t('backup.restore.title')}
        subtitle={t('backup.restore.subtitle')}
        onPress={begin.restore}
      />
    </RowGroup>
  );
}
