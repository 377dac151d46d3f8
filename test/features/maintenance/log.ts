import { sealImage } from '@/src/features/images/application/sealImage';
import { addReadings } from '@/src/features/maintenance/data/readingRepository';
import { saveSchedule } from '@/src/features/maintenance/data/scheduleRepository';
import { addServices } from '@/src/features/maintenance/data/serviceRepository';
import { NO_FUEL } from '@/src/features/maintenance/domain/LogEntry';
import { vehicles } from '@/src/features/vehicles/data/tables';
import { makeTestImage } from '@/test/support/testImage';
import { openTestVault } from '@/test/support/testVault';
import { vehicleRow } from '@/test/support/vaultRows';

let count = 0;
const owned = () => ({ id: `entry-${++count}`, vehicleId: 'wagon' });

export const reading = (date, odometer, changes = {}) => ({
  ...owned(),
  ...NO_FUEL,
  note: '',
  date,
  odometer,
  ...changes,
});

export const fillUp = (date, odometer, fuelQuantity, changes = {}) =>
  reading(date, odometer, { fuelQuantity, fuelUnit: 'usGal', fullTank: true, ...changes });

export const service = (date, odometer, serviceType = 'Oil change', changes = {}) => ({
  ...owned(),
  date,
  odometer,
  serviceType,
  costMinor: null,
  currency: 'USD',
  shop: '',
  notes: '',
  ...changes,
});

export const schedule = (changes = {}) => ({
  ...owned(),
  serviceType: 'Oil change',
  everyDistance: 5000,
  everyMonths: 6,
  remindEnabled: true,
  startedOn: '2026-01-01',
  startOdometer: null,
  ...changes,
});

export const sealReceipt = async (app, payload) =>
  sealImage(app, await app.controls.pickedImage(makeTestImage({ payload })), { printCopy: true });

/** Adds two vehicles that count in miles, "wagon" and "truck", and these records. */
export function storeLog({ vault }, { readings = [], services = [], schedules = [], wagon = {} } = {}) {
  return vault.write(async (sql) => {
    await sql.insert(vehicles).values([vehicleRow('wagon', wagon), vehicleRow('truck')]);
    await addReadings(sql, readings);
    await addServices(sql, services);
    for (const row of schedules) await saveSchedule(sql, row);
  });
}

/** `call` runs a repository function in a transaction. */
export async function openLog(records?) {
  const app = await openTestVault();
  await storeLog(app, records);
  return { ...app, call: (repository, ...rest) => app.vault.write((sql) => repository(sql, ...rest)) };
}
