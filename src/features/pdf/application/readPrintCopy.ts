import { readDataUri } from '@/src/features/images/application/imageCache';
import type { StoredImage } from '@/src/features/images/domain/StoredImage';
import type { Vault } from '@/src/infrastructure/vault/Vault';

/** A picture as a data URI: its small copy if that is whole, else its full file. Null when it is damaged. */
export function readPrintCopy(vault: Vault, image: StoredImage): Promise<string | null> {
  const readFull = () => readDataUri(vault, image, 'full').catch(() => null);
  return image.hasPrintCopy ? readDataUri(vault, image, 'print').catch(readFull) : readFull();
}
