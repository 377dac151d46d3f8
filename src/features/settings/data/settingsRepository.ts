import type { Sql } from '@/src/infrastructure/database/Database';

import { INITIAL_SETTINGS, type Settings } from '../domain/Settings';
import { settings } from './tables';

export async function readSettings(sql: Sql): Promise<Settings> {
  return (await sql.select().from(settings).get()) ?? INITIAL_SETTINGS;
}

export async function changeSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  await sql
    .insert(settings)
    .values({ ...INITIAL_SETTINGS, ...changes, id: 1 })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}
