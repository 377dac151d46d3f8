import type { OdometerPoint } from '@/src/features/maintenance/domain/LogEntry';
import type { DistanceUnit } from '@/src/shared/distance';

import type { HistoryRow } from './HistoryRow';

/** A place where the odometer falls although time goes on. */
export interface BackwardsStep {
  row: number;
  earlier: OdometerPoint;
  later: OdometerPoint;
  unit: DistanceUnit;
}

const pointsOf = (rows: HistoryRow[], isNew: boolean) =>
  rows.flatMap(({ row, date, odometer, unit }) =>
    date && unit && odometer !== null ? [{ row, date, odometer, unit, isNew }] : [],
  );

export const oldestFirst = (a: Pick<HistoryRow, 'date' | 'odometer'>, b: typeof a): number =>
  a.date === b.date ? (a.odometer ?? 0) - (b.odometer ?? 0) : (a.date ?? '') < (b.date ?? '') ? -1 : 1;

/** Those that the new rows bring into one vehicle's history, one for each row. */
export function backwardsSteps(added: HistoryRow[], stored: HistoryRow[]): BackwardsStep[] {
  const points = [...pointsOf(stored, false), ...pointsOf(added, true)].sort(oldestFirst);
  const steps = points.flatMap((later, index) => {
    const earlier = points[index - 1];
    if (!earlier || later.odometer >= earlier.odometer || !(later.isNew || earlier.isNew)) return [];
    return [{ row: later.isNew ? later.row : earlier.row, earlier, later, unit: later.unit }];
  });
  return steps.filter(({ row }, index) => row !== steps[index - 1]?.row);
}
