import { useRecoveredReportPhotos } from '@/src/features/accidents/presentation/hooks/useRecoveredReportPhotos';
import { useHousekeeping } from '@/src/features/lock/presentation/hooks/useHousekeeping';
import { useScheduledReminders } from '@/src/features/reminders/presentation/hooks/useScheduledReminders';
import { useTappedReminder } from '@/src/features/reminders/presentation/hooks/useTappedReminder';

/** Work without a screen, mounted inside the navigation container for as long as the vault is open. */
export function AfterUnlock() {
  useHousekeeping();
  useRecoveredReportPhotos();
  useScheduledReminders();
  useTappedReminder();
  return null;
}
