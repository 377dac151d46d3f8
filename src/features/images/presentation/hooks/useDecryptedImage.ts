import { useEffect, useState } from 'react';

import type { FileVariant } from '@/src/infrastructure/vault/SealedFiles';
import { useSessionState } from '@/src/infrastructure/vault/ServicesContext';

import { cachedDataUri, peekDataUri } from '../../application/imageCache';
import type { StoredImage } from '../../domain/StoredImage';

/** A data URI; undefined while decrypting, and null if the file is damaged. */
export function useDecryptedImage(
  { id, mimeType }: Pick<StoredImage, 'id' | 'mimeType'>,
  variant: FileVariant,
): string | null | undefined {
  const session = useSessionState();
  const vault = session.status === 'open' ? session.vault : undefined;
  const [loaded, setLoaded] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    if (!vault) return;
    let wanted = true;
    void cachedDataUri(vault, { id, mimeType }, variant)
      .catch(() => null)
      .then((uri) => wanted && setLoaded({ id, uri }));
    return () => {
      wanted = false;
    };
  }, [vault, id, mimeType, variant]);

  return loaded?.id === id ? loaded.uri : vault && peekDataUri(vault, { id, mimeType }, variant);
}
