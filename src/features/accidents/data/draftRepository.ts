import { eq } from 'drizzle-orm/sql/expressions';

import { images } from '@/src/features/images/data/tables';
import type { Sql } from '@/src/infrastructure/database/Database';
import { found } from '@/src/shared/problem';

import type { DraftChanges, DraftRow } from '../domain/draftRows';
import type { ReportDetails } from '../domain/Report';
import { parties, reports, sketches } from './tables';

/** Any edit makes the report a draft again. When it was shared is kept. */
export async function noteEdit(sql: Sql, id: string, now: Date, details?: Partial<ReportDetails>): Promise<void> {
  const [edited] = await sql
    .update(reports)
    .set({ ...details, status: 'draft', updatedAt: now.toISOString() })
    .where(eq(reports.id, id))
    .returning({ id: reports.id });
  found(edited);
}

async function writeRow(sql: Sql, reportId: string, row: DraftRow): Promise<void> {
  if (row.table === 'photo') await sql.update(images).set(row.fields).where(eq(images.id, row.id));
  if (row.table === 'sketch') {
    await sql
      .insert(sketches)
      .values({ ...row.fields, reportId })
      .onConflictDoUpdate({ target: sketches.reportId, set: row.fields });
  }
  if (row.table === 'party') {
    await sql
      .insert(parties)
      .values({ position: 0, ...row.fields, id: row.id, kind: row.kind, reportId })
      .onConflictDoUpdate({ target: parties.id, set: row.fields });
  }
}

export async function saveChanges(
  sql: Sql,
  reportId: string,
  { changed, removed }: Omit<DraftChanges, 'refused'>,
  now: Date,
): Promise<void> {
  await noteEdit(sql, reportId, now, changed.find((row) => row.table === 'details')?.fields);
  for (const row of changed) await writeRow(sql, reportId, row);
  for (const { table, id } of removed) {
    const rows = table === 'photo' ? images : parties;
    await sql.delete(rows).where(eq(rows.id, id));
  }
}

/** Moving between steps is no edit. */
export async function setCurrentStep(sql: Sql, id: string, currentStep: number): Promise<void> {
  await sql.update(reports).set({ currentStep }).where(eq(reports.id, id));
}
