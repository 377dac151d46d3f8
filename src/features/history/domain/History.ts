import type { StoredImage } from '@/src/features/images/domain/StoredImage';
import type { Service } from '@/src/features/maintenance/domain/LogEntry';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';

export const HISTORY_PARTS = ['receipts', 'costs', 'notes'] as const;

export type HistoryParts = Record<(typeof HISTORY_PARTS)[number], boolean>;

/** The buyer is a stranger: what the driver paid and noted stays out unless chosen. */
export const DEFAULT_PARTS: HistoryParts = { receipts: true, costs: false, notes: false };

/** Forty years of two services a month. Past either limit, the newest are printed. */
export const MOST_SERVICES = 1_000;
export const MOST_NOTE_CHARACTERS = 200_000;

/** At least 55 photographed receipts, in a file that any mail service takes. */
export const MOST_RECEIPT_BYTES = 12_000_000;

export type Receipt = StoredImage & { serviceId: string | null };

export interface History {
  vehicle: Vehicle;
  mileage: number | null;
  /** Newest first. */
  services: Service[];
  /** With those that are not printed. */
  serviceCount: number;
}

export interface PrintedReceipt extends Receipt {
  number: number;
  /** A data URI, or null when it is damaged. */
  source: string | null;
}

/** The services to print, stripped of what was not chosen, so that nothing further on can print it. */
export function printableServices(services: Service[], parts: HistoryParts): Service[] {
  let characters = 0;
  return services
    .map((service) => ({
      ...service,
      costMinor: parts.costs ? service.costMinor : null,
      notes: parts.notes ? service.notes : '',
    }))
    .filter(({ notes }) => (characters += notes.length) <= MOST_NOTE_CHARACTERS);
}
