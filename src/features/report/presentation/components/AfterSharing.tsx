import { Banner } from '@/components/ui/Banner';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useSetInsurerReminderMutation, useUndoSharedMutation } from '@/src/features/accidents/application/reportsApi';
import type { Report } from '@/src/features/accidents/domain/Report';
import { alertTime } from '@/src/features/reminders/domain/alertDays';
import { NotificationBanner } from '@/src/features/reminders/presentation/components/NotificationBanner';
import { useNotificationPermission } from '@/src/features/reminders/presentation/hooks/useNotificationPermission';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { plusDays } from '@/src/shared/day';

export function AfterSharing({ report: { id: reportId, insurerReminderOn } }: { report: Report }) {
  const { t, format } = useLocalizer();
  const { clock } = useDevice();
  const { ask } = useNotificationPermission();
  const today = useToday();
  const [undoShared] = useUndoSharedMutation();
  const [setReminder, { error }] = useSetInsurerReminderMutation();
  const pendingDay = insurerReminderOn && alertTime(insurerReminderOn) > clock.now() ? insurerReminderOn : null;
  const day = pendingDay ?? plusDays(today, 1);

  function toggleReminder(wanted: boolean) {
    void setReminder({ reportId, day: wanted ? day : null });
    if (wanted) void ask();
  }

  return (
    <>
      <Banner
        variant="success"
        message={t('report.markedShared')}
        action={{ label: t('common.undo'), onPress: () => undoShared(reportId).unwrap() }}
      />
      <RowGroup>
        <ToggleRow
          title={t('report.remindMe')}
          subtitle={format.dateTime(alertTime(day))}
          value={!!pendingDay}
          onChange={toggleReminder}
        />
      </RowGroup>
      {!!pendingDay && <NotificationBanner />}
      <ProblemBanner error={error} />
    </>
  );
}
