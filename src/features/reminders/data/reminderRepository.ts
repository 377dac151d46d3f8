import { eq } from 'drizzle-orm/sql/expressions';

import { reports } from '@/src/features/accidents/data/tables';
import { listDocuments } from '@/src/features/documents/data/documentRepository';
import { documents } from '@/src/features/documents/data/tables';
import { vehicles } from '@/src/features/vehicles/data/tables';
import { listVehicles } from '@/src/features/vehicles/data/vehicleRepository';
import type { Sql } from '@/src/infrastructure/database/Database';

import type { AlertTarget } from '../domain/AlertTarget';
import type { ReminderRecords } from '../domain/deriveAlerts';

export type Papers = Pick<ReminderRecords, 'vehicles' | 'documents'>;

export const readPapers = async (sql: Sql): Promise<Papers> => ({
  vehicles: await listVehicles(sql),
  documents: await listDocuments(sql),
});

export const listNotificationIds = (sql: Sql) =>
  sql.select({ id: documents.id, notificationId: documents.notificationId }).from(documents);

export async function targetExists(sql: Sql, { kind, id }: AlertTarget): Promise<boolean> {
  const table = { document: documents, vehicleSchedule: vehicles, report: reports }[kind];
  return (await sql.$count(table, eq(table.id, id))) > 0;
}
