import type { FileStore } from '@/src/infrastructure/device/storage';
import { ProblemError } from '@/src/shared/problem';

/** A filling disk can cut a write short without an error, so the size is checked. */
export async function writeWhole(files: FileStore, uri: string, bytes: Uint8Array): Promise<void> {
  await files.write(uri, bytes);
  if ((await files.info(uri))?.size !== bytes.length) throw new ProblemError('problems.storageFull');
}
