import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { ProblemError } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import { MAX_PDF_MEGABYTES } from '../domain/sizing';
import type { StoredImage } from '../domain/StoredImage';

/** Readers accept the header anywhere in the first kilobyte. */
const hasPdfHeader = (bytes: Uint8Array) => new TextDecoder().decode(bytes.subarray(0, 1024)).includes('%PDF-');

/** Stores a picked PDF encrypted, and removes the plaintext whatever happens. */
export async function sealPdf({ device, vault }: VaultContext, uri: string): Promise<StoredImage> {
  const id = device.cipher.randomId();
  try {
    const megabytes = ((await device.files.info(uri))?.size ?? 0) / 1e6;
    if (megabytes > MAX_PDF_MEGABYTES) throw new ProblemError('images.pdf.tooLarge', { megabytes: MAX_PDF_MEGABYTES });
    const bytes = await device.files.read(uri);
    if (!hasPdfHeader(bytes)) throw new ProblemError('images.pdf.notAPdf');
    await vault.files.write(id, 'full', bytes);
    return {
      id,
      mimeType: 'application/pdf',
      width: 0,
      height: 0,
      byteSize: bytes.length,
      hasPrintCopy: false,
      createdAt: device.clock.now().toISOString(),
    };
  } catch (error) {
    await vault.files.remove([id]).catch(ignore);
    throw error;
  } finally {
    await device.files.remove(uri).catch(ignore);
  }
}
