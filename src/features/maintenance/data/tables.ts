import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { vehicles } from '@/src/features/vehicles/data/tables';
import { flag, words } from '@/src/infrastructure/database/columns';

const ownedByVehicle = () => ({
  id: text().primaryKey(),
  vehicleId: text()
    .notNull()
    .references(() => vehicles.id, { onDelete: 'cascade' }),
  createdAt: text().notNull(),
});

const logged = () => ({
  ...ownedByVehicle(),
  date: text().notNull(),
  /** In the vehicle's unit. Null only where an imported row had none. */
  odometer: integer(),
  /** In the currency's smallest unit. */
  costMinor: integer(),
  currency: words(),
});

export const readings = sqliteTable(
  'readings',
  {
    ...logged(),
    note: words(),
    fuelQuantity: real(),
    fuelUnit: text({ enum: ['l', 'usGal', 'ukGal', 'kg', 'kWh'] }),
    fullTank: flag(false),
    /** An earlier fill-up was never logged, so no economy is worked out up to this one. */
    missedFillUp: flag(false),
  },
  (table) => [
    index('readings_by_date').on(table.vehicleId, table.date),
    index('readings_by_odometer').on(table.vehicleId, table.odometer),
  ],
);

export const services = sqliteTable(
  'services',
  { ...logged(), serviceType: text().notNull(), shop: words(), notes: words() },
  (table) => [
    index('services_by_date').on(table.vehicleId, table.date),
    index('services_by_odometer').on(table.vehicleId, table.odometer),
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
  },
  (table) => [index('schedules_by_vehicle').on(table.vehicleId)],
);
