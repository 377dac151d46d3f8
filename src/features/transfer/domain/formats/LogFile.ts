import type { Meaning } from '../cells/headings';
import type { EntryKind, FileVehicle, Skip } from '../HistoryRow';

export type Source = 'fuelio' | 'drivvo' | 'fuelly' | 'lubeLogger' | 'glovekeep' | 'spreadsheet';

export type ColumnRole = Exclude<Meaning, 'price'>;

/** What every format turns its rows into: the cells of one entry, still as text. */
export interface EntryCells {
  row: number;
  skip?: Skip;
  /** Left out when the other cells must tell. */
  kind?: EntryKind;
  vehicle?: FileVehicle;
  date?: string;
  odometer?: string;
  unit?: string;
  /** Added up. */
  costs?: string[];
  currency?: string;
  work?: string;
  shop?: string;
  notes?: string;
  quantity?: string;
  fuelUnit?: string;
  unitPrice?: string;
  /** Full, unless the file says otherwise. */
  fullTank?: boolean;
  missedFillUp?: boolean;
}

export interface Column {
  index: number;
  heading: string;
  example: string;
  /** Null until the driver says what an unknown column holds. */
  role: ColumnRole | null;
}

export interface LogFile {
  source: Source;
  /** The columns with values, where the driver may say what each holds. An app's own layout has none. */
  columns: Column[];
  entries(columns: Column[]): EntryCells[];
}

/** Each once, without the blank ones. */
export const joined = (texts: (string | undefined)[], separator = '\n'): string =>
  [...new Set(texts.filter(Boolean))].join(separator);

const TOTAL =
  /^(grand |sub-?|genel |ara |zwischen)?(totals?|totales|sum|summe|suma|gesamt\w*|insgesamt|toplam|average|durchschnitt|promedio|ortalama)\b/i;

/** A row that sums up others. One with a date is an entry, even from a Total filling station. */
export function totalsSkip(cells: string[], date = ''): Skip | undefined {
  const sumsUp = /\d{5}|\d\D+\d/.test(date) ? TOTAL.test(date) : cells.some((cell) => TOTAL.test(cell));
  return sumsUp ? { reason: 'total' } : undefined;
}
