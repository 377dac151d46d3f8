import { eq } from 'drizzle-orm/sql/expressions';
import { sql as raw } from 'drizzle-orm/sql/sql';

import { reports } from '@/src/features/accidents/data/tables';
import { documents } from '@/src/features/documents/data/tables';
import { vehicles } from '@/src/features/vehicles/data/tables';
import type { Sql } from '@/src/infrastructure/database/Database';

import type { AlertTarget } from '../domain/AlertTarget';

export const listNotificationIds = (sql: Sql) =>
  sql.select({ id: documents.id, notificationId: documents.notificationId }).from(documents);

export async function updateNotificationIds(sql: Sql, changes: { id: string; notificationId: string | null }[]) {
  await sql
    .update(documents)
    .set({ notificationId: raw`change.value ->> 'notificationId'` })
    .from(raw`json_each(${JSON.stringify(changes)}) as change`)
    .where(eq(documents.id, raw`change.value ->> 'id'`));
}

export async function targetExists(sql: Sql, { kind, id }: AlertTarget): Promise<boolean> {
  const table = { document: documents, vehicleSchedule: vehicles, report: reports }[kind];
  return (await sql.$count(table, eq(table.id, id))) > 0;
}
