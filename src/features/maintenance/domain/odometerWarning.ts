import { daysBetween } from '@/src/shared/day';
import { convertDistance, type DistanceUnit } from '@/src/shared/distance';

import type { OdometerPoint } from './LogEntry';

/** The last odometer on or before a day, and the first after it. */
export interface Neighbours {
  previous: OdometerPoint | null;
  next: OdometerPoint | null;
}

export interface OdometerWarning {
  kind: 'lower' | 'higher' | 'jump';
  against: OdometerPoint;
}

/** A road trip for a few days, a taxi's pace over months, and a car's whole life at most. */
const plausibleKilometers = (days: number) => Math.min(2_000 * (days + 1), 10_000 + 200 * days, 500_000);

export function odometerWarning(
  entry: OdometerPoint,
  { previous, next }: Neighbours,
  unit: DistanceUnit,
): OdometerWarning | null {
  if (previous && entry.odometer < previous.odometer) return { kind: 'lower', against: previous };
  if (next && entry.odometer > next.odometer) return { kind: 'higher', against: next };
  if (!previous) return null;
  const driven = convertDistance(entry.odometer - previous.odometer, unit, 'km');
  return driven > plausibleKilometers(daysBetween(previous.date, entry.date))
    ? { kind: 'jump', against: previous }
    : null;
}
