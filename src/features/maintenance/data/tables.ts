import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { vehicles } from '@/src/features/vehicles/data/tables';
import { flag, words } from '@/src/infrastructure/database/columns';

import { FUEL_UNITS } from '../domain/LogEntry';

const ownedByVehicle = () => ({
  id: text().primaryKey(),
  vehicleId: text()
    .notNull()
    .references(() => vehicles.id, { onDelete: 'cascade' }),
});

const logged = () => ({
  ...ownedByVehicle(),
  date: text().notNull(),
  odometer: integer(),
  costMinor: integer(),
  currency: words(),
});

export const readings = sqliteTable(
  'readings',
  {
    ...logged(),
    note: words(),
    fuelQuantity: real(),
    fuelUnit: text({ enum: FUEL_UNITS }),
    fullTank: flag(false),
    missedFillUp: flag(false),
  },
  (table) => [
    index('readings_by_date').on(table.vehicleId, table.date, table.odometer),
    index('readings_by_odometer').on(table.vehicleId, table.odometer),
  ],
);

export const services = sqliteTable(
  'services',
  {
    ...logged(),
    serviceType: text().notNull(),
    /** The type's `jobsOf` between bars, as in "|oil|wax|", by which a schedule finds its last service. */
    jobs: text().notNull(),
    shop: words(),
    notes: words(),
    otherExpense: flag(false),
  },
  (table) => [
    index('services_by_date').on(table.vehicleId, table.date, table.odometer),
    index('services_by_odometer').on(table.vehicleId, table.odometer),
    index('services_by_day').on(table.date),
  ],
);

export const schedules = sqliteTable(
  'schedules',
  {
    ...ownedByVehicle(),
    serviceType: text().notNull(),
    everyDistance: integer(),
    everyMonths: integer(),
    remindEnabled: flag(true),
    startedOn: text().notNull(),
    startOdometer: integer(),
  },
  (table) => [index('schedules_by_vehicle').on(table.vehicleId)],
);
