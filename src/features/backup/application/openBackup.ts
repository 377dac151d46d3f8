import { createDatabase, type Database } from '@/src/infrastructure/database/Database';
import { applyKey, type DatabaseKey } from '@/src/infrastructure/database/keying';
import type { Device } from '@/src/infrastructure/device/Device';
import type { SqlConnection } from '@/src/infrastructure/device/storage';
import { fileNameOf } from '@/src/infrastructure/vault/caches';
import { failAs, ProblemError } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import { countDamagedImages, FILES, readInfo } from '../data/backupFormat';
import { survey, type Surveyed } from '../data/survey';
import { BACKUP_LIMITS, type Contents } from '../domain/Backup';

export interface BackupFile {
  uri: string;
  passphrase: string;
}

export interface OpenBackup extends Surveyed {
  version: number;
  contents: Contents;
}

export async function withKeyedFile<Result>(
  device: Device,
  uri: string,
  key: DatabaseKey,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const name = fileNameOf(uri);
  const connection = await device.sql.open(uri.slice(0, -name.length - 1), decodeURIComponent(name));
  const database = createDatabase(connection);
  try {
    const keying = await applyKey(connection, key).catch(failAs('backup.problems.damaged'));
    if (keying === 'noCipher') throw new ProblemError('lock.trouble.noCipher.message');
    if (keying === 'wrongKey') throw new ProblemError('backup.problems.wrongPassphrase');
    return await work(database);
  } finally {
    await database.close().catch(ignore);
  }
}

export const tooLarge = () =>
  new ProblemError('backup.problems.tooLarge', {
    gigabytes: BACKUP_LIMITS.bytes / 1e9,
    count: BACKUP_LIMITS.rows,
    megabytes: BACKUP_LIMITS.imageBytes / 1e6,
  });

function requireWithinLimits({ tables }: Surveyed): void {
  const limitOf = (name: string) => (name === FILES.name ? BACKUP_LIMITS.imageBytes : BACKUP_LIMITS.recordBytes);
  if (tables.some(({ name, largestRowBytes }) => largestRowBytes > limitOf(name))) throw tooLarge();
  if (tables.reduce((sum, { rows }) => sum + rows, 0) > BACKUP_LIMITS.rows) throw tooLarge();
}

async function inspect(connection: SqlConnection, newestVersion: number): Promise<OpenBackup> {
  const query: SqlConnection['query'] = (...args) => connection.query(...args).catch(failAs('backup.problems.damaged'));
  await connection.exec('PRAGMA query_only = ON; PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON');
  // Authenticates every page, also those that no query would touch.
  if ((await query('PRAGMA cipher_integrity_check')).length > 0) throw new ProblemError('backup.problems.damaged');

  const backup = await survey({ query });
  const { version, madeAt } = await readInfo(backup, newestVersion);
  requireWithinLimits(backup);
  const rows = Object.fromEntries(backup.tables.map((table) => [table.name, table.rows]));
  return { ...backup, version, contents: { madeAt, rows, damagedImages: await countDamagedImages(backup) } };
}

/** Opens a backup for reading, once it has proved whole, within the limits and of a format that the app knows. */
export const withBackup = <Result>(
  device: Device,
  { uri, passphrase }: BackupFile,
  newestVersion: number,
  work: (backup: OpenBackup) => Result | Promise<Result>,
): Promise<Result> =>
  withKeyedFile(device, uri, { passphrase }, (database) =>
    database.read(async (_, connection) => work(await inspect(connection, newestVersion))),
  );
