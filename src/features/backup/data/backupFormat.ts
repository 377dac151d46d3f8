import { z } from 'zod/v3';

import { type StoredImage, variantsOf } from '@/src/features/images/domain/StoredImage';
import { formatVersion } from '@/src/infrastructure/database/migrate';
import type { SqlConnection } from '@/src/infrastructure/device/storage';
import type { FileVariant } from '@/src/infrastructure/vault/SealedFiles';
import { ProblemError } from '@/src/shared/problem';

import { forEachBatch, requireTable, type Surveyed } from './survey';

// A backup has the vault's tables and these two. docs/backup.md describes them.
const INFO = 'backup_info';
export const FILES = { name: 'backup_files', columns: ['image_id', 'variant', 'content'] };

const CREATE_BACKUP_TABLES = `
  CREATE TABLE backup_info (format_version integer NOT NULL, made_at text NOT NULL);
  CREATE TABLE backup_files (image_id text NOT NULL, variant text NOT NULL, content blob, PRIMARY KEY (image_id, variant));`;

const infoSchema = z.object({ version: z.number().int().positive(), madeAt: z.string().datetime() });

export async function createBackupTables(vault: SqlConnection, backup: SqlConnection, madeAt: Date): Promise<void> {
  const version = await formatVersion(vault);
  const tables = await vault.query("SELECT sql FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'");
  await backup.exec(`${tables.join(';')}; ${CREATE_BACKUP_TABLES}`);
  // Not in `user_version`, which SQLCipher's own export drops.
  await backup.query('INSERT INTO backup_info VALUES (?, ?)', [version, madeAt.toISOString()]);
}

/** The version is looked at first, since all else may differ in a newer format. */
export async function readInfo(backup: Surveyed, newestVersion: number): Promise<z.infer<typeof infoSchema>> {
  if (!backup.tables.some(({ name }) => name === INFO)) throw new ProblemError('backup.problems.notABackup');
  async function read(column: string) {
    requireTable(backup, { name: INFO, columns: [column] });
    const [row] = await backup.query(`SELECT substr(${column}, 1, 40) FROM ${INFO} LIMIT 1`);
    return row?.[0];
  }
  const version = Number(await read('format_version'));
  if (version > newestVersion) throw new ProblemError('backup.problems.tooNew');
  const { data } = infoSchema.safeParse({ version, madeAt: await read('made_at') });
  if (!data) throw new ProblemError('backup.problems.invalid');
  return data;
}

export async function countDamagedImages(backup: Surveyed): Promise<number> {
  requireTable(backup, FILES);
  const [row] = await backup.query('SELECT count(DISTINCT image_id) FROM backup_files WHERE content IS NULL');
  return Number(row?.[0]);
}

/** Null stands for a file that was damaged in the vault. */
export async function storeFile(backup: SqlConnection, id: string, variant: FileVariant, content: Uint8Array | null) {
  await backup.query('INSERT INTO backup_files VALUES (?, ?, ?)', [id, variant, content]);
}

export async function readFile(backup: Surveyed, id: string, variant: FileVariant): Promise<Uint8Array | null> {
  const [row] = await backup.query('SELECT content FROM backup_files WHERE image_id = ? AND variant = ? LIMIT 1', [
    id,
    variant,
  ]);
  const content = row?.[0];
  if (typeof content !== 'object') throw new ProblemError('backup.problems.invalid');
  return content;
}

export function forEachImage(records: Surveyed, visit: (id: string, variants: FileVariant[]) => Promise<void>) {
  return forEachBatch(records, { name: 'images', columns: ['id', 'mime_type', 'has_print_copy'] }, async (rows) => {
    for (const [id, mimeType, hasPrintCopy] of rows) {
      const image = { mimeType: mimeType as StoredImage['mimeType'], hasPrintCopy: !!hasPrintCopy };
      await visit(String(id), variantsOf(image));
    }
  });
}
