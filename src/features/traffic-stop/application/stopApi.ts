import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';

import { selectStop } from '../domain/stopCards';

/** Derives the stop from the cached garage, so that opening it needs no database query. */
export function useStopQuery(vehicleId?: string) {
  const { data: garage, error, refetch } = useGarageQuery();
  return { data: garage && selectStop(garage, vehicleId), error, refetch };
}
