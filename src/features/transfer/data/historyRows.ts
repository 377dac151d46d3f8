import { addReadings, listReadings } from '@/src/features/maintenance/data/readingRepository';
import { addServices, listServices } from '@/src/features/maintenance/data/serviceRepository';
import type { LogEntry, Reading, Service } from '@/src/features/maintenance/domain/LogEntry';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import type { Sql } from '@/src/infrastructure/database/Database';
import { ProblemError } from '@/src/shared/problem';

import { type HistoryRow, isServiceKind } from '../domain/HistoryRow';

const BLANK = { row: 0, work: '', shop: '', quantity: null, fuelUnit: null, fullTank: false, missedFillUp: false };

/** A vehicle's services and readings, as the rows that files are read into. */
export async function listHistoryRows(sql: Sql, { id, unit }: Vehicle): Promise<HistoryRow[]> {
  const shared = ({ date, odometer, costMinor, currency }: LogEntry) => ({
    ...BLANK,
    vehicleKey: id,
    unit,
    date,
    odometer,
    costMinor,
    currency,
  });
  const services = (await listServices(sql, id)).map((service): HistoryRow => ({
    ...shared(service),
    kind: service.otherExpense ? 'expense' : 'service',
    work: service.serviceType,
    shop: service.shop,
    notes: service.notes,
  }));
  const readings = (await listReadings(sql, id)).map((reading): HistoryRow => ({
    ...shared(reading),
    kind: reading.fuelUnit ? 'fillUp' : 'reading',
    notes: reading.note,
    quantity: reading.fuelQuantity,
    fuelUnit: reading.fuelUnit,
    fullTank: reading.fullTank,
    missedFillUp: reading.missedFillUp,
  }));
  return [...readings, ...services].reverse();
}

export async function addHistoryRows(sql: Sql, vehicleId: string, rows: HistoryRow[], newId: () => string) {
  const services: Service[] = [];
  const readings: Reading[] = [];
  for (const { kind, date, odometer, costMinor, currency, work, shop, notes, ...fuel } of rows) {
    if (!date) throw new ProblemError('transfer.open.dateOrder');
    const entry = { id: newId(), vehicleId, date, odometer, costMinor, currency };
    const { quantity: fuelQuantity, fuelUnit, fullTank, missedFillUp } = fuel;
    if (isServiceKind(kind))
      services.push({ ...entry, serviceType: work, shop, notes, otherExpense: kind === 'expense' });
    else readings.push({ ...entry, note: notes, fuelQuantity, fuelUnit, fullTank, missedFillUp });
  }
  await addServices(sql, services);
  await addReadings(sql, readings);
}
