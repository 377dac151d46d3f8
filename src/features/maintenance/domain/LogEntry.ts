import type { StoredImage } from '@/src/features/images/domain/StoredImage';
import type { Day } from '@/src/shared/day';
import type { Money } from '@/src/shared/money';

/** What readings and services share. */
export interface LogEntry {
  id: string;
  vehicleId: string;
  date: Day;
  /** In the vehicle's unit. Null where an imported row had none. */
  odometer: number | null;
  /** In the currency's smallest unit. */
  costMinor: number | null;
  currency: string;
}

export const FUEL_UNITS = ['l', 'usGal', 'ukGal', 'kWh', 'kg'] as const;

export type FuelUnit = (typeof FUEL_UNITS)[number];

/** A mileage reading. With a `fuelUnit` it is a fill-up, and its cost is the total paid. */
export interface Reading extends LogEntry {
  note: string;
  fuelQuantity: number | null;
  fuelUnit: FuelUnit | null;
  fullTank: boolean;
  /** An earlier fill-up was never logged, so no economy is worked out up to this one. */
  missedFillUp: boolean;
}

export interface Service extends LogEntry {
  /** As the driver wrote it. */
  serviceType: string;
  shop: string;
  notes: string;
  /** Parking, a fine or a premium: it counts as spending, and stays out of the record for a buyer. */
  otherExpense?: boolean;
}

export type ListedService = Service & { hasReceipt: boolean };

export type ServiceWithReceipts = Service & { receipts: StoredImage[] };

export interface OdometerPoint {
  date: Day;
  odometer: number;
}

export const NO_FUEL = {
  costMinor: null,
  currency: '',
  fuelQuantity: null,
  fuelUnit: null,
  fullTank: false,
  missedFillUp: false,
} satisfies Partial<Reading>;

export const costOf = ({ costMinor, currency }: Pick<LogEntry, 'costMinor' | 'currency'>): Money | null =>
  costMinor === null ? null : { minor: costMinor, currency };
