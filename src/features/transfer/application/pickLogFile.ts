import type { Device } from '@/src/infrastructure/device/Device';
import { failAs } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import type { LogFile } from '../domain/formats/LogFile';
import { openLogFile, refuseIfTooLarge } from '../domain/openLogFile';

export type PickedLog = LogFile & { name: string };

/** Null on cancel. The picker's plaintext copy is gone before anything is parsed. */
export async function pickLogFile({ filePicker, files }: Device, onPicked: () => void): Promise<PickedLog | null> {
  // Phones and cloud drives disagree on a CSV file's type, and gray it out under the wrong one.
  const picked = await filePicker.pickFile(['*/*']).catch(failAs('transfer.problems.unreadable'));
  if (!picked) return null;

  async function read(uri: string) {
    onPicked();
    refuseIfTooLarge((await files.info(uri))?.size ?? 0);
    return files.read(uri);
  }
  const bytes = await read(picked.uri)
    .catch(failAs('transfer.problems.unreadable'))
    .finally(() => files.remove(picked.uri).catch(ignore));
  return { ...openLogFile(bytes), name: picked.name };
}
