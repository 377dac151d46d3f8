import type { FileVariant } from '@/src/infrastructure/vault/SealedFiles';
import type { Vault } from '@/src/infrastructure/vault/Vault';

import type { StoredImage } from '../domain/StoredImage';

type Source = Pick<StoredImage, 'id' | 'mimeType'>;

/** Holds every card of a traffic stop, or a few hundred thumbnails. */
const CACHE_CHARACTERS = 12_000_000;

// Keyed by the open vault, so that locking lets go of every decrypted image.
const caches = new WeakMap<Vault, Map<string, string>>();

export async function readDataUri(vault: Vault, image: Source, variant: FileVariant): Promise<string> {
  return `data:${image.mimeType};base64,${await vault.files.readAsBase64(image.id, variant)}`;
}

export const peekDataUri = (vault: Vault, image: Source, variant: FileVariant) =>
  caches.get(vault)?.get(`${image.id}.${variant}`);

export async function cachedDataUri(vault: Vault, image: Source, variant: FileVariant): Promise<string> {
  const uri = peekDataUri(vault, image, variant) ?? (await readDataUri(vault, image, variant));
  const cache = caches.get(vault) ?? new Map<string, string>();
  caches.set(vault, cache);
  // A map keeps insertion order, so the least recently used come first.
  cache.delete(`${image.id}.${variant}`);
  cache.set(`${image.id}.${variant}`, uri);
  let size = [...cache.values()].reduce((sum, entry) => sum + entry.length, 0);
  for (const [name, entry] of cache) {
    if (size <= CACHE_CHARACTERS) break;
    cache.delete(name);
    size -= entry.length;
  }
  return uri;
}
