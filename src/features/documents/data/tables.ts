import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { vehicles } from '@/src/features/vehicles/data/tables';
import { flag, words } from '@/src/infrastructure/database/columns';

export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    /** Null for the license, which serves every vehicle. */
    vehicleId: text().references(() => vehicles.id, { onDelete: 'cascade' }),
    /** Shared by a document and its renewals. */
    seriesId: text().notNull(),
    type: text({ enum: ['license', 'registration', 'insurance', 'inspection', 'roadside', 'other'] }).notNull(),
    title: words(),
    number: words(),
    issuer: words(),
    claimsPhone: words(),
    issuedOn: text(),
    /** The day on which a renewal takes over. */
    startsOn: text(),
    expiresOn: text(),
    showAtStop: flag(false),
    remindEnabled: flag(false),
    remindLeadDays: integer().notNull().default(30),
    /** The day on which the expiry, toggle or lead last changed. */
    remindSetOn: text(),
    notificationId: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('documents_by_vehicle').on(table.vehicleId)],
);
