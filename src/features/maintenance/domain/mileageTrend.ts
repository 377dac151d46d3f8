import { type Day, daysBetween } from '@/src/shared/day';

import type { OdometerPoint } from './LogEntry';

export interface MileageTrend {
  /** The period's first odometer and each month's highest, oldest first. */
  points: OdometerPoint[];
  driven: number;
}

/** Of the distance between the last odometer before the period and the first in it, the period gets its days' share. */
export function drivenSince(since: Day, before: OdometerPoint | null, points: OdometerPoint[]): number {
  const [first] = points;
  if (!first) return 0;
  const within = Math.max(...points.map(({ odometer }) => odometer)) - first.odometer;
  if (!before || before.odometer > first.odometer) return within;
  const share = daysBetween(since, first.date) / daysBetween(before.date, first.date);
  return within + Math.round(share * (first.odometer - before.odometer));
}
