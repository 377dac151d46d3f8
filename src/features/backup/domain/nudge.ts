import { type Day, dayOf, daysBetween } from '@/src/shared/day';

const QUIET_DAYS = 180;

export interface BackupStatus {
  lastBackupAt: string | null;
  backupNudgeDismissedAt: string | null;
  hasSomethingToLose: boolean;
}

/** A backup, or dismissing the nudge, keeps it away for half a year. */
export function isNudgeDue(status: BackupStatus, today: Day): boolean {
  const isRecent = (instant: string | null) => !!instant && daysBetween(dayOf(new Date(instant)), today) < QUIET_DAYS;
  return status.hasSomethingToLose && !isRecent(status.lastBackupAt) && !isRecent(status.backupNudgeDismissedAt);
}
