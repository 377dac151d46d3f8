import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { fileNameOf, makeStagingFolder, shareCopy } from '@/src/infrastructure/vault/caches';
import { type Services, vaultContext } from '@/src/infrastructure/vault/Services';
import { ProblemError } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import type { Contents } from '../domain/Backup';
import { createFlow } from './Flow';
import { type MadeBackup, makeBackup } from './makeBackup';
import { saveBackup } from './saveBackup';
import { clearUnfinished, markUnfinished } from './unfinishedMark';

interface BackupFacts {
  /** Set once the file is written and verified. */
  file: { name: string; size: number; contents: Contents } | null;
  /** The share sheet returns the same way on cancel, so this is no backup made. */
  shared: boolean;
  saved: boolean;
}

export function createBackupFlow(services: Services) {
  const { device, session } = services;
  const flow = createFlow<BackupFacts>(services, { file: null, shared: false, saved: false });
  let folder: string | undefined;
  let backup: MadeBackup | undefined;

  async function discard() {
    backup = undefined;
    if (folder) await device.files.remove(folder).catch(ignore);
    await clearUnfinished(device);
  }

  async function make(passphrase: string) {
    try {
      backup = await flow.whileUnlocked(async (report) => {
        report({ stage: 'writing', percent: 0 });
        const context = await vaultContext(services);
        await markUnfinished(device, 'backup');
        folder = await makeStagingFolder(device);
        return makeBackup(context, { folder, passphrase: passphrase.normalize('NFC') }, report);
      });
    } catch (error) {
      await discard();
      throw error;
    }
    flow.update({ file: { name: fileNameOf(backup.uri), size: backup.size, contents: backup.contents } });
  }

  // The file is sealed, so saving goes on if the app locked behind the folder picker. Only the date waits for the vault.
  async function save() {
    const picked = backup && (await device.filePicker.pickFolder());
    if (!backup || !picked) return;
    const lastBackupAt = backup.contents.madeAt;
    flow.update({ progress: { stage: 'saving' } });
    await markUnfinished(device, 'backup');
    await saveBackup(device, backup, picked);
    await clearUnfinished(device);
    flow.update({ saved: true });
    const vault = await session.vault();
    await vault
      .write((sql) => changeSettings(sql, { lastBackupAt }))
      .catch(() => {
        throw new ProblemError('backup.problems.dateNotNoted');
      });
  }

  async function share(title: string) {
    if (!backup) return;
    // Android may end the app while the driver is in the one that takes the file.
    await clearUnfinished(device);
    await shareCopy(device, backup.uri, { mimeType: 'application/octet-stream', title });
    flow.update({ shared: true });
  }

  return {
    kind: 'backup' as const,
    state: flow.state,
    make: (passphrase: string) => flow.run(() => make(passphrase)),
    save: () => flow.run(save),
    share: (title: string) => flow.run(() => share(title)),
    end: () => flow.stop().then(discard),
  };
}

export type BackupFlow = ReturnType<typeof createBackupFlow>;
