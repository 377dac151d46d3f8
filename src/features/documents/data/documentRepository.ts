import { eq, isNull, or } from 'drizzle-orm/sql/expressions';

import { reminderSetOn } from '@/src/features/reminders/domain/alertDays';
import type { Sql } from '@/src/infrastructure/database/Database';
import { found } from '@/src/shared/problem';

import { isCoreType, type DocumentDetails, type VaultDocument } from '../domain/VaultDocument';
import { documents } from './tables';

export interface DocumentDraft extends Partial<DocumentDetails>, Pick<VaultDocument, 'id' | 'vehicleId'> {
  type: DocumentDetails['type'];
  /** Of the document that this one renews. A license, registration or insurance finds its own. */
  seriesId?: string;
}

/** Every document, past and upcoming ones too; with a vehicle's id, only its own and the license. */
export function listDocuments(sql: Sql, vehicleId?: string): Promise<VaultDocument[]> {
  return sql
    .select()
    .from(documents)
    .where(vehicleId === undefined ? undefined : or(eq(documents.vehicleId, vehicleId), isNull(documents.vehicleId)));
}

export const listSeries = (sql: Sql, seriesId: string): Promise<VaultDocument[]> =>
  sql.select().from(documents).where(eq(documents.seriesId, seriesId));

const findDocument = (sql: Sql, id: string) => sql.select().from(documents).where(eq(documents.id, id)).get();

export const getDocument = async (sql: Sql, id: string): Promise<VaultDocument> => found(await findDocument(sql, id));

export async function saveDocument(sql: Sql, { id, vehicleId, seriesId, ...details }: DocumentDraft, now: Date) {
  const stored = await findDocument(sql, id);
  const updatedAt = now.toISOString();
  const remindSetOn = reminderSetOn(details, stored, now);
  if (stored) {
    await sql
      .update(documents)
      .set({ ...details, remindSetOn, updatedAt })
      .where(eq(documents.id, id));
    return;
  }
  const owner = details.type === 'license' ? null : vehicleId;
  await sql.insert(documents).values({
    ...details,
    id,
    vehicleId: owner,
    // One fixed series for each needed paper, so that a second one can only ever follow the first.
    seriesId: seriesId ?? (isCoreType(details.type) ? `${details.type}-${owner ?? 'driver'}` : id),
    remindSetOn,
    createdAt: updatedAt,
    updatedAt,
  });
}

/** Its images go with it by cascade. */
export async function deleteDocument(sql: Sql, id: string) {
  await sql.delete(documents).where(eq(documents.id, id));
}
