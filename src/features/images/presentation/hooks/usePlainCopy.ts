import { useEffect, useState } from 'react';

import { vaultContext } from '@/src/infrastructure/vault/Services';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';
import { type Problem, toProblem } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import { makePlainCopy } from '../../application/plainCopy';
import type { StoredImage } from '../../domain/StoredImage';

/** A decrypted file that lasts as long as the component. */
export function usePlainCopy({ id, mimeType }: StoredImage) {
  const services = useServices();
  const [copy, setCopy] = useState<{ uri?: string; problem?: Problem }>({});

  useEffect(() => {
    const making = vaultContext(services).then((context) => makePlainCopy(context, { id, mimeType }));
    making.then(
      ({ uri }) => setCopy({ uri }),
      (error) => setCopy({ problem: toProblem(error) }),
    );
    return () => void making.then(({ remove }) => remove(), ignore);
  }, [services, id, mimeType]);

  return copy;
}
