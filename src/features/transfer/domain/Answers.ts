import type { FuelUnit } from '@/src/features/maintenance/domain/LogEntry';
import type { Day } from '@/src/shared/day';
import type { DistanceUnit } from '@/src/shared/distance';
import type { DecimalSign } from '@/src/shared/typedNumbers';

import type { DateOrder } from './cells/spelledDays';
import type { Column, ColumnRole } from './formats/LogFile';
import { SHARED_ROLES } from './formats/spreadsheetColumns';

/** What a file leaves open. A question stays here once answered, so that the answer can be changed. */
export interface Questions {
  dateOrder?: { example: string; options: { order: DateOrder; day: Day }[] };
  decimalSign?: { example: string };
  unit?: true;
  fuelUnit?: 'any' | 'gallon';
  /** The signs that name no single currency, with the empty one for bare amounts. */
  currencyMarks: Set<string>;
}

export type Destination = { to: 'vehicle'; id: string } | { to: 'new' } | { to: 'nowhere' };

export interface Answers {
  dateOrder?: DateOrder;
  decimalSign?: DecimalSign;
  unit?: DistanceUnit;
  fuelUnit?: FuelUnit;
  /** As typed, by the sign in the file. */
  currencies?: Record<string, string>;
  /** By the column's index. */
  roles?: Record<number, ColumnRole | null>;
  /** By the key of the file's vehicle. */
  destinations?: Record<string, Destination>;
}

export const withRoles = (columns: Column[], { roles = {} }: Answers): Column[] =>
  columns.map((column) => (column.index in roles ? { ...column, role: roles[column.index] ?? null } : column));

/** The roles after giving one to a column. Another column that held it is open again. */
export const assignRole = (columns: Column[], index: number, role: ColumnRole): Answers['roles'] =>
  Object.fromEntries(
    columns.map((column) => {
      const displaced = column.role === role && !SHARED_ROLES.includes(role);
      return [column.index, column.index === index ? role : displaced ? null : column.role];
    }),
  );
