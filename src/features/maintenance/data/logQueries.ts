import { desc } from 'drizzle-orm/sql/expressions';
import { sql as raw } from 'drizzle-orm/sql/sql';

import type { Day } from '@/src/shared/day';

import { readings, services } from './tables';

export const LOG_TABLES = [readings, services] as const;

export type LogTable = (typeof LOG_TABLES)[number];

export interface Page {
  offset: number;
  limit: number;
}

export const EVERY_ROW: Page = { offset: 0, limit: 2 ** 31 - 1 };

/** With both its days. */
export interface Period {
  from: Day;
  to: Day;
}

export const ALL_TIME: Period = { from: '0001-01-01', to: '9999-12-31' };

export const monthOf = (table: LogTable) => raw<Day>`substr(${table.date}, 1, 8) || '01'`;

/** The order of the date index, so that a page is read without sorting the log. */
export const newestFirst = (table: LogTable) => [desc(table.date), desc(table.odometer), desc(raw`${table}.rowid`)];

/** Well within SQLite's 32,766 values a statement. */
const BATCH = 200;

export const inBatches = <Row>(rows: Row[]): Row[][] =>
  Array.from({ length: Math.ceil(rows.length / BATCH) }, (_, index) => rows.slice(index * BATCH, (index + 1) * BATCH));
