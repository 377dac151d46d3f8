import { readings, schedules, services } from '@/src/features/maintenance/data/tables';
import type { Sql } from '@/src/infrastructure/database/Database';
import type { Device } from '@/src/infrastructure/device/Device';
import { dayOf, instantOn, plusDays } from '@/src/shared/day';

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
  function entry(daysAgo: number) {
    const date = plusDays(dayOf(device.clock.now()), -daysAgo);
    return { id: device.cipher.randomId(), vehicleId, date, createdAt: instantOn(date).toISOString() };
  }

  const daysCovered = Math.max(...vehicle.services.map(([daysAgo]) => daysAgo));
  const readingDays = Array.from(
    { length: Math.floor((daysCovered - LAST_READING_DAYS_AGO) / vehicle.daysBetweenReadings) },
    (_, index) => LAST_READING_DAYS_AGO + index * vehicle.daysBetweenReadings,
  );

  await sql.insert(readings).values(
    readingDays.map((daysAgo) => ({
      ...entry(daysAgo),
      ...fillUpOn(daysAgo, vehicle),
      odometer: odometerOn(daysAgo, vehicle),
    })),
  );
  await sql.insert(services).values(
    vehicle.services.map(([daysAgo, odometer, serviceType, dollars, shop, notes]) => ({
      ...entry(daysAgo),
      odometer,
      serviceType,
      shop,
      notes,
      costMinor: Math.round(dollars * 100),
      currency: 'USD',
    })),
  );
  for (const item of vehicle.schedule) await sql.insert(schedules).values({ ...entry(daysCovered), ...item });
}
