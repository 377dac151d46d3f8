import type { FileVariant } from '@/src/infrastructure/vault/SealedFiles';

/** A picture or PDF whose encrypted files are in the vault. It holds no bytes, so forms and the store can carry it. */
export interface StoredImage {
  id: string;
  mimeType: 'image/jpeg' | 'image/png' | 'application/pdf';
  /** Zero for a PDF. */
  width: number;
  height: number;
  byteSize: number;
  hasPrintCopy: boolean;
  createdAt: string;
}

export const isPdf = (image: Pick<StoredImage, 'mimeType'>) => image.mimeType === 'application/pdf';

export function variantsOf(image: Pick<StoredImage, 'mimeType' | 'hasPrintCopy'>): FileVariant[] {
  if (isPdf(image)) return ['full'];
  return image.hasPrintCopy ? ['full', 'thumb', 'print'] : ['full', 'thumb'];
}
