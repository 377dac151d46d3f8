import type { Device } from '@/src/infrastructure/device/Device';
import { ProblemError, toProblem } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import type { MadeBackup } from './makeBackup';
import { withBackup } from './openBackup';

/** SQLite cannot open a file in a picked folder, so the copy is fetched back. Its pages then prove their own bytes. */
async function verifyCopy(device: Device, { uri, passphrase, size, contents }: MadeBackup, copyUri: string) {
  const fetched = `${uri}.copy`;
  try {
    await device.files.copy(copyUri, fetched);
    const isSame =
      (await device.files.info(fetched))?.size === size &&
      (await withBackup(device, { uri: fetched, passphrase }, Infinity, (copy) => copy.contents.madeAt)) ===
        contents.madeAt;
    if (!isSame) throw new Error('The copy differs from the backup');
  } finally {
    await device.files.remove(fetched).catch(ignore);
  }
}

function failSaving(error: unknown): never {
  const isFull = toProblem(error).key === 'problems.storageFull';
  throw new ProblemError(isFull ? 'backup.problems.noRoom' : 'backup.problems.notSaved', undefined, { cause: error });
}

/** Puts a verified copy into a picked folder. One that fails is removed, so that nobody relies on it. */
export async function saveBackup(device: Device, backup: MadeBackup, folder: string): Promise<void> {
  const copyUri = await device.filePicker.copyIntoFolder(backup.uri, folder).catch(failSaving);
  try {
    await verifyCopy(device, backup, copyUri);
  } catch (error) {
    await device.files.remove(copyUri).catch(() => {
      throw new ProblemError('backup.problems.badCopyLeft');
    });
    failSaving(error);
  }
}
