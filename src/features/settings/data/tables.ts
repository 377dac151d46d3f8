import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag, words } from '@/src/infrastructure/database/columns';

/** At most one row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  defaultLeadDays: integer().notNull(),
  unit: text({ enum: ['km', 'mi'] }),
  lastUnlockAt: text(),
  pinningTipSeen: flag(false),
  lastBackupAt: text(),
  backupNudgeDismissedAt: text(),
  myName: words(),
  myPhone: words(),
  myEmail: words(),
  myAddress: words(),
});
