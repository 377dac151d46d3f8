import type { CipherKey, FileStore } from '@/src/infrastructure/device/storage';

import { writeWhole } from './writeWhole';

export const FILE_VARIANTS = ['full', 'thumb', 'print'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

/** The vault's encrypted files, each named `<id>.<variant>` after a row of the `images` table. */
export interface SealedFiles {
  write(id: string, variant: FileVariant, plain: Uint8Array): Promise<void>;
  /** Rejects for a file that is missing, altered, or moved from another name. */
  read(id: string, variant: FileVariant): Promise<Uint8Array>;
  readAsBase64(id: string, variant: FileVariant): Promise<string>;
  remove(ids: Iterable<string>): Promise<void>;
  /** Ids on disk that this run of the app has not written, and so no open form can be holding. */
  settledIds(): Promise<string[]>;
}

export function createSealedFiles(
  files: FileStore,
  folder: string,
  key: CipherKey,
  writtenIds: Set<string>,
): SealedFiles {
  const uriOf = (id: string, variant: FileVariant) => `${folder}/${id}.${variant}`;
  const boundName = (id: string, variant: FileVariant) => new TextEncoder().encode(`${id}.${variant}`);

  return {
    async write(id, variant, plain) {
      writtenIds.add(id);
      await writeWhole(files, uriOf(id, variant), await key.seal(plain, boundName(id, variant)));
    },
    read: async (id, variant) => key.open(await files.read(uriOf(id, variant)), boundName(id, variant)),
    readAsBase64: async (id, variant) => key.openAsBase64(await files.read(uriOf(id, variant)), boundName(id, variant)),
    async remove(ids) {
      for (const id of ids) {
        writtenIds.delete(id);
        await Promise.all(FILE_VARIANTS.map((variant) => files.remove(uriOf(id, variant))));
      }
    },
    async settledIds() {
      const ids = (await files.list(folder)).map((entry) => entry.name.replace(/\.\w+$/, ''));
      return [...new Set(ids)].filter((id) => !writtenIds.has(id));
    },
  };
}
