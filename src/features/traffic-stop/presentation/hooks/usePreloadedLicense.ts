import { useEffect } from 'react';

import { cachedDataUri } from '@/src/features/images/application/imageCache';
import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';
import { ignore } from '@/src/shared/queue';

import { selectStopPapers, stopCards } from '../../domain/stopCards';

/** Decrypts the image that Traffic Stop Mode shows first into the in-memory image cache. */
export function usePreloadedLicense() {
  const { session } = useServices();
  const { data: garage } = useGarageQuery();
  const today = useToday();
  const image = garage && stopCards(selectStopPapers(garage, null), today)[0]?.images[0];

  useEffect(() => {
    if (!image) return;
    // VaultImage reports a decryption error when the card is rendered.
    session
      .vault()
      .then((vault) => cachedDataUri(vault, image, 'full'))
      .catch(ignore);
  }, [session, image]);
}
