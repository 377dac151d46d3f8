import { and, eq, isNotNull, ne } from 'drizzle-orm/sql/expressions';

import type { Sql } from '@/src/infrastructure/database/Database';
import type { Day } from '@/src/shared/day';

import { reports } from './tables';

// Nothing here counts as an edit.

export interface InsurerReminder {
  reportId: string;
  /** Null takes the reminder back. */
  day: Day | null;
}

/** After a successful preview. A shared report stays shared. */
export async function markReady(sql: Sql, id: string): Promise<void> {
  await sql
    .update(reports)
    .set({ status: 'ready' })
    .where(and(eq(reports.id, id), eq(reports.status, 'draft')));
}

export async function markShared(sql: Sql, id: string, now: Date): Promise<void> {
  await sql
    .update(reports)
    .set({ earlierSharedAt: reports.sharedAt })
    .where(and(eq(reports.id, id), ne(reports.status, 'shared')));
  await sql.update(reports).set({ status: 'shared', sharedAt: now.toISOString() }).where(eq(reports.id, id));
}

/** The share sheet returns the same way on cancel, so the driver has the last word. */
export async function undoShared(sql: Sql, id: string): Promise<void> {
  await sql
    .update(reports)
    .set({ status: 'ready', sharedAt: reports.earlierSharedAt })
    .where(and(eq(reports.id, id), eq(reports.status, 'shared')));
}

export async function setInsurerReminder(sql: Sql, { reportId, day }: InsurerReminder): Promise<void> {
  await sql.update(reports).set({ insurerReminderOn: day }).where(eq(reports.id, reportId));
}

export async function listInsurerReminders(sql: Sql): Promise<{ reportId: string; day: Day }[]> {
  const rows = await sql
    .select({ reportId: reports.id, day: reports.insurerReminderOn })
    .from(reports)
    .where(isNotNull(reports.insurerReminderOn));
  return rows.flatMap(({ reportId, day }) => (day ? [{ reportId, day }] : []));
}
