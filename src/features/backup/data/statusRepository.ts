import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { reports } from '@/src/features/accidents/data/tables';
import { documents } from '@/src/features/documents/data/tables';
import { readings, services } from '@/src/features/maintenance/data/tables';
import { readSettings } from '@/src/features/settings/data/settingsRepository';
import { vehicles } from '@/src/features/vehicles/data/tables';
import type { Sql } from '@/src/infrastructure/database/Database';

import type { BackupStatus } from '../domain/nudge';

/** A vehicle alone is typed again in a moment. */
const HARD_TO_REPLACE = [documents, services, readings, reports];

async function anyRowIn(sql: Sql, tables: SQLiteTable[]): Promise<boolean> {
  for (const table of tables) if (await sql.select().from(table).limit(1).get()) return true;
  return false;
}

export async function holdsRecords(sql: Sql): Promise<boolean> {
  const { myName, myPhone, myEmail, myAddress } = await readSettings(sql);
  return [myName, myPhone, myEmail, myAddress].some(Boolean) || anyRowIn(sql, [vehicles, ...HARD_TO_REPLACE]);
}

export async function readBackupStatus(sql: Sql): Promise<BackupStatus> {
  const { lastBackupAt, backupNudgeDismissedAt } = await readSettings(sql);
  return { lastBackupAt, backupNudgeDismissedAt, hasSomethingToLose: await anyRowIn(sql, HARD_TO_REPLACE) };
}
