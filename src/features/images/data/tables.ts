import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { reports } from '@/src/features/accidents/data/tables';
import { documents } from '@/src/features/documents/data/tables';
import { services } from '@/src/features/maintenance/data/tables';
import { flag, words } from '@/src/infrastructure/database/columns';

/** Each row has exactly one owner, and goes with it. */
export const images = sqliteTable(
  'images',
  {
    id: text().primaryKey(),
    documentId: text().references(() => documents.id, { onDelete: 'cascade' }),
    serviceId: text().references(() => services.id, { onDelete: 'cascade' }),
    reportId: text().references(() => reports.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    side: text({ enum: ['front', 'back'] }),
    caption: words(),
    category: text({ enum: ['scene', 'damage'] }),
    /** The item of a report's shot list that this photo answers. */
    shot: text({ enum: ['wholeScene', 'myDamage', 'theirDamage', 'theirPlate', 'theirInsurance'] }),
    mimeType: text({ enum: ['image/jpeg', 'image/png', 'application/pdf'] }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    byteSize: integer().notNull(),
    hasPrintCopy: flag(false),
    createdAt: text().notNull(),
  },
  (table) => [
    index('images_by_document').on(table.documentId),
    index('images_by_service').on(table.serviceId),
    index('images_by_report').on(table.reportId),
  ],
);
