import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { migrate } from '@/src/infrastructure/database/migrate';
import type { Device } from '@/src/infrastructure/device/Device';
import { makeScratchFolder } from '@/src/infrastructure/vault/caches';
import type { Services } from '@/src/infrastructure/vault/Services';
import type { Vault } from '@/src/infrastructure/vault/Vault';
import { failAs, ProblemError } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import { forEachImage, readFile } from '../data/backupFormat';
import { copyRows } from '../data/copyRows';
import { requireValidRows } from '../data/rowRules';
import { rowCountsAgree, survey, type Surveyed } from '../data/survey';
import { type BackupFile, type OpenBackup, withBackup, withKeyedFile } from './openBackup';
import { createTally, type Report } from './progress';

interface Restoring {
  device: Device;
  backup: OpenBackup;
  migrations: readonly string[];
  report: Report;
}

/** A row that SQLite refuses, as for a repeated id, is the file's fault. */
const refuseRows = failAs('backup.problems.invalid');

/** An older file's rows go into tables that the app's own scripts build for that version, and migrate from there. */
async function withCurrentRecords(
  { device, backup, migrations, report }: Restoring,
  work: (records: Surveyed) => Promise<void>,
): Promise<void> {
  if (backup.version === migrations.length) return work(backup);
  const folder = await makeScratchFolder(device);
  try {
    await withKeyedFile(device, `${folder}/records.db`, { hex: await device.cipher.generateKey() }, async (staging) => {
      await migrate(staging, migrations.slice(0, backup.version));
      await staging
        .write(async (_, connection) => {
          await connection.exec('PRAGMA defer_foreign_keys = ON');
          await copyRows(backup, connection, (await survey(connection)).tables, () =>
            report({ stage: 'restoring', percent: 0 }),
          );
        })
        .then(() => migrate(staging, migrations))
        .catch(refuseRows);
      await staging.read(async (_, connection) => work(await survey(connection)));
    });
  } finally {
    await device.files.remove(folder).catch(ignore);
  }
}

async function fill(vault: Vault, records: Surveyed, { backup, report }: Restoring): Promise<void> {
  const tally = createTally(records, 'restoring', report);
  await vault
    .write(async (sql, connection) => {
      // References are then checked at the commit, whatever the order of the tables.
      await connection.exec('PRAGMA defer_foreign_keys = ON');
      await copyRows(records, connection, (await survey(connection)).tables, (table, rows) => {
        requireValidRows(table, rows);
        tally.addRows(rows.length);
      });
      if (!rowCountsAgree(await survey(connection), records)) throw new ProblemError('problems.storageFailed');
      await changeSettings(sql, { lastBackupAt: backup.contents.madeAt });
    })
    .catch(refuseRows);

  await forEachImage(records, async (id, variants) => {
    for (const variant of variants) {
      const content = await readFile(backup, id, variant);
      if (!content) continue;
      await vault.files.write(id, variant, content);
      // Decrypting authenticates every byte that reached the disk.
      await vault.files.read(id, variant).catch(failAs('problems.storageFailed'));
    }
    tally.addImage();
  });
}

/** Builds a vault from the backup beside the present one, and switches to it once all of it is verified. */
export const restoreBackup = (
  { device, session }: Services,
  file: BackupFile,
  migrations: readonly string[],
  report: Report,
): Promise<void> =>
  withBackup(device, file, migrations.length, (backup) => {
    const restoring = { device, backup, migrations, report };
    report({ stage: 'restoring', percent: 0 });
    return withCurrentRecords(restoring, (records) => session.replace((vault) => fill(vault, records, restoring)));
  });
