import { MIGRATIONS } from '@/src/infrastructure/database/migrate';
import type { Services } from '@/src/infrastructure/vault/Services';
import { ProblemError, toProblem } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import { holdsRecords } from '../data/statusRepository';
import { BACKUP_EXTENSION, BACKUP_LIMITS, type Contents } from '../domain/Backup';
import { spellingsOf } from '../domain/passphrase';
import { createFlow } from './Flow';
import { type BackupFile, tooLarge, withBackup } from './openBackup';
import { restoreBackup } from './restoreBackup';
import { clearUnfinished, markUnfinished } from './unfinishedMark';

const PAGE_BYTES = 4096;

interface RestoreFacts {
  file: { uri: string; name: string; size: number } | null;
  /** Set once the passphrase has opened the file. */
  contents: Contents | null;
  /** False only for a vault that is known to be empty. */
  replacesRecords: boolean;
  restored: boolean;
}

/** A backup is a whole number of pages, which tells most other files apart before any passphrase is typed. */
function requireBackupSize(name: string, size: number): void {
  if (size > BACKUP_LIMITS.bytes) throw tooLarge();
  if (size > 0 && size % PAGE_BYTES === 0) return;
  const isNamedLikeOne = name.toLowerCase().endsWith(BACKUP_EXTENSION);
  throw new ProblemError(isNamedLikeOne ? 'backup.problems.damaged' : 'backup.problems.notABackup');
}

export function createRestoreFlow(services: Services, migrations = MIGRATIONS) {
  const { device, session } = services;
  const flow = createFlow<RestoreFacts>(services, {
    file: null,
    contents: null,
    replacesRecords: true,
    restored: false,
  });
  let opened: BackupFile | undefined;

  async function discard() {
    const { file } = flow.state.get();
    opened = undefined;
    if (file) await device.files.remove(file.uri).catch(ignore);
  }

  // The picker's copy is swept only at launch, so it is still there if the app locked behind the picker.
  async function pick() {
    // No system knows the extension, so any filter would hide the file.
    const picked = await device.filePicker.pickFile(['*/*']);
    if (!picked) return;
    await discard();
    flow.update({ file: null, contents: null });
    try {
      const size = (await device.files.info(picked.uri))?.size ?? 0;
      requireBackupSize(picked.name, size);
      flow.update({ file: { ...picked, size } });
    } catch (error) {
      await device.files.remove(picked.uri).catch(ignore);
      throw error;
    }
  }

  async function readContents(uri: string, typed: string): Promise<Contents> {
    for (const passphrase of spellingsOf(typed)) {
      try {
        const contents = await withBackup(device, { uri, passphrase }, migrations.length, (found) => found.contents);
        opened = { uri, passphrase };
        return contents;
      } catch (error) {
        if (toProblem(error).key !== 'backup.problems.wrongPassphrase') throw error;
      }
    }
    throw new ProblemError('backup.problems.wrongPassphrase');
  }

  async function wouldReplaceRecords() {
    const present = session.state.get();
    return present.status !== 'open' || present.vault.read(holdsRecords).catch(() => true);
  }

  async function open(typed: string) {
    const { file } = flow.state.get();
    if (!file) return;
    flow.update({ progress: { stage: 'opening' } });
    const contents = await readContents(file.uri, typed);
    flow.update({ contents, replacesRecords: await wouldReplaceRecords() });
  }

  async function restore(mayReplace: () => Promise<boolean>) {
    const file = opened;
    // Looked at afresh, since the vault may have been filled while a lock had put this flow away.
    if (!file || ((await wouldReplaceRecords()) && !(await mayReplace()))) return;
    await flow
      .whileUnlocked(async (report) => {
        report({ stage: 'restoring', percent: 0 });
        await markUnfinished(device, 'restore');
        await restoreBackup(services, file, migrations, report);
      })
      .finally(() => clearUnfinished(device));
    flow.update({ restored: true });
    await discard();
  }

  return {
    kind: 'restore' as const,
    state: flow.state,
    pick: () => flow.run(pick),
    open: (passphrase: string) => flow.run(() => open(passphrase)),
    /** `mayReplace` is asked unless the present vault is empty. */
    restore: (mayReplace: () => Promise<boolean>) => flow.run(() => restore(mayReplace)),
    end: () => flow.stop().then(discard),
  };
}

export type RestoreFlow = ReturnType<typeof createRestoreFlow>;
