import { Banner } from '@/components/ui/Banner';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useSetInsurerReminderMutation, useUndoSharedMutation } from '@/src/features/accidents/application/reportsApi';
import type { Report } from '@/src/features/accidents/domain/Report';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { instantOn, plusDays } from '@/src/shared/day';

export function AfterSharing({ report: { id: reportId, insurerReminderOn } }: { report: Report }) {
  const { t, format } = useLocalizer();
  const today = useToday();
  const [undoShared] = useUndoSharedMutation();
  const [setReminder, { error }] = useSetInsurerReminderMutation();
  const pendingDay = insurerReminderOn && insurerReminderOn >= today ? insurerReminderOn : null;
  const day = pendingDay ?? plusDays(today, 1);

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
          subtitle={format.dateTime(instantOn(day, 9))}
          value={!!pendingDay}
          onChange={(wanted) => setReminder({ reportId, day: wanted ? day : null })}
        />
      </RowGroup>
      <ProblemBanner error={error} />
    </>
  );
}
