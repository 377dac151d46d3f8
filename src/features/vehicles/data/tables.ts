import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { words } from '@/src/infrastructure/database/columns';

export const vehicles = sqliteTable('vehicles', {
  id: text().primaryKey(),
  nickname: words(),
  make: words(),
  model: words(),
  year: integer(),
  plate: text().notNull(),
  vin: words(),
  unit: text({ enum: ['km', 'mi'] }).notNull(),
  tint: integer().notNull().default(0),
  archivedAt: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});
