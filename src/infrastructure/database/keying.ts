import type { SqlConnection } from '@/src/infrastructure/device/storage';
import { rootMessage } from '@/src/shared/problem';

export type KeyingResult = 'keyed' | 'noCipher' | 'wrongKey';

export type DatabaseKey = { hex: string } | { passphrase: string };

/** SQLCipher accepts any key, malformed ones too, and plain SQLite ignores it; so each step is checked. */
export async function applyKey(connection: SqlConnection, key: DatabaseKey): Promise<KeyingResult> {
  if ('hex' in key && !/^[0-9a-f]{64}$/i.test(key.hex)) return 'wrongKey';
  // PRAGMA takes no bound parameters.
  const literal = 'hex' in key ? `"x'${key.hex}'"` : `'${key.passphrase.replaceAll("'", "''")}'`;
  await connection.exec(`PRAGMA key = ${literal}`);
  if ((await connection.query('PRAGMA cipher_version')).length === 0) return 'noCipher';
  try {
    await connection.query('SELECT count(*) FROM sqlite_master');
    return 'keyed';
  } catch (error) {
    if (rootMessage(error).includes('file is not a database')) return 'wrongKey';
    throw error;
  }
}
