import type { SqlConnection } from '@/src/infrastructure/device/storage';
import type { FileVariant, SealedFiles } from '@/src/infrastructure/vault/SealedFiles';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { ProblemError, toProblem } from '@/src/shared/problem';

import { createBackupTables, FILES, forEachImage, storeFile } from '../data/backupFormat';
import { copyRows } from '../data/copyRows';
import { requireValidRows } from '../data/rowRules';
import { forEachBatch, requireTable, rowCountsAgree, survey, type Surveyed } from '../data/survey';
import { BACKUP_LIMITS, backupFileName, type Contents } from '../domain/Backup';
import { type BackupFile, type OpenBackup, tooLarge, withBackup, withKeyedFile } from './openBackup';
import { createTally, type Report } from './progress';

export interface MadeBackup extends BackupFile {
  size: number;
  contents: Contents;
}

interface Written {
  records: Surveyed;
  /** Of the table of files, names included. */
  fileBytes: number;
}

/** One damaged image must not cost the driver the whole backup. A second try tells damage from a passing fault. */
const readUnlessDamaged = (files: SealedFiles, id: string, variant: FileVariant) =>
  files
    .read(id, variant)
    .catch(() => files.read(id, variant))
    .catch(() => null);

async function fill(backup: SqlConnection, vault: SqlConnection, files: SealedFiles, report: Report): Promise<Written> {
  const records = await survey(vault);
  const tally = createTally(records, 'writing', report);
  let fileBytes = 0;
  await copyRows(records, backup, records.tables, (_, rows) => tally.addRows(rows.length));
  await forEachImage(records, async (id, variants) => {
    for (const variant of variants) {
      const content = await readUnlessDamaged(files, id, variant);
      await storeFile(backup, id, variant, content);
      fileBytes += id.length + variant.length + (content?.length ?? 0);
    }
    tally.addImage();
  });
  return { records, fileBytes };
}

/** Applies the rules of a restore too, so that no file is offered that the app would later refuse. */
async function verify(backup: OpenBackup, { records, fileBytes }: Written, report: Report): Promise<Contents> {
  for (const table of records.tables) {
    await forEachBatch(backup, table, (rows) => {
      report({ stage: 'checking' });
      requireValidRows(table, rows);
    });
  }
  if (!rowCountsAgree(records, backup) || requireTable(backup, FILES).bytes !== fileBytes) {
    throw new ProblemError('backup.problems.damaged');
  }
  return backup.contents;
}

/** What is said of a file that the driver picked would mislead about one that the app has just made. */
function failVerification(error: unknown): never {
  const { key } = toProblem(error);
  const isAboutTheFile = key.startsWith('backup.') && key !== 'backup.problems.tooLarge';
  throw isAboutTheFile ? new ProblemError('backup.problems.notVerified', undefined, { cause: error }) : error;
}

/** Writes the whole vault into a new file in `folder`, then opens that file again and verifies it. */
export async function makeBackup(
  { device, vault }: VaultContext,
  { folder, passphrase }: { folder: string; passphrase: string },
  report: Report,
): Promise<MadeBackup> {
  const madeAt = device.clock.now();
  const file = { uri: `${folder}/${backupFileName(madeAt)}`, passphrase };
  const written = await withKeyedFile(device, file.uri, { passphrase }, (database) =>
    database.write((_, backup) =>
      // One turn on the vault, so that no save or deletion falls between the records and their images.
      vault.read(async (__, connection) => {
        await createBackupTables(connection, backup, madeAt);
        return fill(backup, connection, vault.files, report);
      }),
    ),
  );

  report({ stage: 'checking' });
  const size = (await device.files.info(file.uri))?.size ?? 0;
  if (size > BACKUP_LIMITS.bytes) throw tooLarge();
  const contents = await withBackup(device, file, Infinity, (backup) => verify(backup, written, report)).catch(
    failVerification,
  );
  return { ...file, size, contents };
}
