import type { FuelUnit } from '@/src/features/maintenance/domain/LogEntry';
import type { Day } from '@/src/shared/day';
import type { DistanceUnit } from '@/src/shared/distance';

export const ENTRY_KINDS = ['service', 'expense', 'fillUp', 'reading'] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

/** An expense is stored as a service that is no work on the vehicle, such as parking. */
export const isServiceKind = (kind: EntryKind) => kind === 'service' || kind === 'expense';

/** What a file says of a vehicle. Any of it may be blank. */
export interface FileVehicle {
  name: string;
  plate: string;
  make?: string;
  model?: string;
  year?: string;
  vin?: string;
  /** The first that one of its rows names. */
  unit?: DistanceUnit | null;
}

/** One entry of any format. A null date or unit is one that the file leaves open. */
export interface HistoryRow {
  /** As a spreadsheet numbers it. */
  row: number;
  kind: EntryKind;
  vehicleKey: string;
  date: Day | null;
  odometer: number | null;
  unit: DistanceUnit | null;
  costMinor: number | null;
  currency: string;
  work: string;
  shop: string;
  notes: string;
  quantity: number | null;
  fuelUnit: FuelUnit | null;
  fullTank: boolean;
  missedFillUp: boolean;
}

export type SkipReason =
  | 'noDate'
  | 'badDate'
  | 'future'
  | 'badOdometer'
  | 'badCost'
  | 'badCurrency'
  | 'badQuantity'
  | 'tooLong'
  | 'extraCells'
  | 'onlyDate'
  | 'total'
  | 'income'
  | 'template'
  | 'vehiclePrice'
  | 'otherSection'
  | 'leftOut'
  | 'duplicate';

export interface Skip {
  reason: SkipReason;
  /** The cell that the reason quotes. */
  value?: string;
}

export type SkippedRow = Skip & { row: number };
