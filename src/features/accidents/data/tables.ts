import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const reports = sqliteTable('reports', {
  id: text().primaryKey(),
  status: text({ enum: ['draft', 'ready', 'shared'] }).notNull(),
  currentStep: integer().notNull().default(1),
  updatedAt: text().notNull(),
  sharedAt: text(),
});
