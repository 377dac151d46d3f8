export const DISTANCE_UNITS = ['mi', 'km'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** Seven digits, in either unit. */
export const MAX_ODOMETER = 9_999_999;

const KILOMETERS: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** Not rounded. */
export const convertDistance = (distance: number, from: DistanceUnit, to: DistanceUnit): number =>
  from === to ? distance : (distance * KILOMETERS[from]) / KILOMETERS[to];
