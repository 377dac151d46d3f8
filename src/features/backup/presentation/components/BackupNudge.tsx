import { Banner } from '@/components/ui/Banner';
import { useChangeSettingsMutation } from '@/src/features/settings/application/settingsApi';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';

import { useBackupStatusQuery } from '../../application/backupApi';
import { isNudgeDue } from '../../domain/nudge';
import { useBegin } from '../hooks/useBegin';

export function BackupNudge() {
  const { t } = useLocalizer();
  const { clock } = useDevice();
  const today = useToday();
  const begin = useBegin();
  const { data: status } = useBackupStatusQuery();
  const [changeSettings] = useChangeSettingsMutation();
  if (!status || !isNudgeDue(status, today)) return null;
  const wording = status.lastBackupAt ? 'again' : 'first';
  return (
    <Banner
      icon="shield-lock"
      title={t(`backup.nudge.${wording}.title`)}
      message={t(`backup.nudge.${wording}.message`)}
      action={{ label: t('backup.start'), onPress: begin.backup }}
      onDismiss={() => changeSettings({ backupNudgeDismissedAt: clock.now().toISOString() }).unwrap()}
    />
  );
}
