import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { isActive } from '@/src/features/vehicles/domain/Vehicle';

import type { OwnPapers } from '../../domain/ownCopy';

/** If the garage query fails, returns empty lists, so that the vehicle can still be entered by hand. */
export function useOwnPapers(): OwnPapers {
  const { data: garage } = useGarageQuery();
  return { vehicles: garage?.vehicles.filter(isActive) ?? [], documents: garage?.documents ?? [] };
}
