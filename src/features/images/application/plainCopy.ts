import { makeScratchFolder } from '@/src/infrastructure/vault/caches';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { writeWhole } from '@/src/infrastructure/vault/writeWhole';
import { failAs } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import { isPdf, type StoredImage } from '../domain/StoredImage';

export interface PlainCopy {
  uri: string;
  /** Never rejects: locking and launching remove the copy too. */
  remove(): Promise<void>;
}

/** Decrypts a stored file to disk, for the native code that reads nothing else. */
export async function makePlainCopy(
  { device, vault }: VaultContext,
  image: Pick<StoredImage, 'id' | 'mimeType'>,
): Promise<PlainCopy> {
  const bytes = await vault.files
    .read(image.id, 'full')
    .catch(failAs(isPdf(image) ? 'images.pdf.damaged' : 'images.damaged'));
  const folder = await makeScratchFolder(device);
  const uri = `${folder}/copy.${image.mimeType.split('/')[1]}`;
  const remove = () => device.files.remove(folder).catch(ignore);
  try {
    await writeWhole(device.files, uri, bytes);
    return { uri, remove };
  } catch (error) {
    await remove();
    throw error;
  }
}
