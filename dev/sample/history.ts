import { addReadings } from '@/src/features/maintenance/data/readingRepository';
import { addServices } from '@/src/features/maintenance/data/serviceRepository';
import { schedules } from '@/src/features/maintenance/data/tables';
import { NO_FUEL } from '@/src/features/maintenance/domain/LogEntry';
import type { Sql } from '@/src/infrastructure/database/Database';
import type { Device } from '@/src/infrastructure/device/Device';
import { dayOf, plusDays } from '@/src/shared/day';

import type { SampleVehicle } from './garage';

const LAST_READING_DAYS_AGO = 2;

/** Lies between the services on either side, so that the odometer never runs backwards. */
function odometerOn(daysAgo: number, vehicle: SampleVehicle): number {
  let [laterDaysAgo, laterOdometer] = [LAST_READING_DAYS_AGO, vehicle.odometer];
  for (const [serviceDaysAgo, odometer] of vehicle.services) {
    const share = (daysAgo - laterDaysAgo) / (serviceDaysAgo - laterDaysAgo);
    if (share <= 1) return Math.round(laterOdometer - share * (laterOdometer - odometer));
    [laterDaysAgo, laterOdometer] = [serviceDaysAgo, odometer];
  }
  return laterOdometer;
}

function fillUpOn(daysAgo: number, vehicle: SampleVehicle) {
  if (!vehicle.milesPerGallon) return {};
  const miles = odometerOn(daysAgo, vehicle) - odometerOn(daysAgo + vehicle.daysBetweenReadings, vehicle);
  const fuelQuantity = Number((miles / (vehicle.milesPerGallon + 1.5 * Math.sin(daysAgo))).toFixed(2));
  const centsPerGallon = 445 + 30 * Math.sin(daysAgo / 58);
  const costMinor = Math.round(fuelQuantity * centsPerGallon);
  return { fuelQuantity, fuelUnit: 'usGal', fullTank: true, costMinor, currency: 'USD' } as const;
}

export async function insertHistory(sql: Sql, device: Device, vehicleId: string, vehicle: SampleVehicle) {
  const newRow = () => ({ id: device.cipher.randomId(), vehicleId });
  const dayBefore = (daysAgo: number) => plusDays(dayOf(device.clock.now()), -daysAgo);

  const daysCovered = Math.max(...vehicle.services.map(([daysAgo]) => daysAgo));
  const readingDays = Array.from(
    { length: Math.floor((daysCovered - LAST_READING_DAYS_AGO) / vehicle.daysBetweenReadings) },
    (_, index) => LAST_READING_DAYS_AGO + index * vehicle.daysBetweenReadings,
  );

  await addReadings(
    sql,
    readingDays.map((daysAgo) => ({
      ...newRow(),
      date: dayBefore(daysAgo),
      ...NO_FUEL,
      ...fillUpOn(daysAgo, vehicle),
      note: '',
      odometer: odometerOn(daysAgo, vehicle),
    })),
  );
  await addServices(
    sql,
    vehicle.services.map(([daysAgo, odometer, serviceType, dollars, shop, notes = '']) => ({
      ...newRow(),
      date: dayBefore(daysAgo),
      odometer,
      serviceType,
      shop,
      notes,
      costMinor: Math.round(dollars * 100),
      currency: 'USD',
    })),
  );
  const start = { startedOn: dayBefore(daysCovered), startOdometer: odometerOn(daysCovered, vehicle) };
  for (const item of vehicle.schedule) await sql.insert(schedules).values({ ...newRow(), ...start, ...item });
}
