import type { SqlConnection } from '@/src/infrastructure/device/storage';

import type { Database } from './Database';
import bundled from './migrations/bundled.json';

/** Script N takes a database from format version N to N + 1. */
export const MIGRATIONS: readonly string[] = bundled;

export async function formatVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.query('PRAGMA user_version');
  return Number(row?.[0]);
}

/** Runs the missing scripts in one transaction and leaves foreign keys on. A newer database is not touched. */
export async function migrate(database: Database, migrations = MIGRATIONS): Promise<'current' | 'tooNew'> {
  const version = await database.read((_, connection) => formatVersion(connection));
  if (version > migrations.length) return 'tooNew';
  const setForeignKeys = (state: 'ON' | 'OFF') =>
    database.read((_, connection) => connection.exec(`PRAGMA foreign_keys = ${state}`));

  if (version < migrations.length) {
    // Rebuilding a table would cascade to its children, and the pragma is ignored inside a transaction.
    await setForeignKeys('OFF');
    await database.write(async (_, connection) => {
      for (const script of migrations.slice(version)) await connection.exec(script);
      if ((await connection.query('PRAGMA foreign_key_check')).length > 0) {
        throw new Error('A migration left rows without their parent');
      }
      await connection.exec(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await setForeignKeys('ON');
  return 'current';
}
