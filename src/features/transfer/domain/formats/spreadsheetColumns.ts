import type { Heading } from '../cells/headings';
import { readOdometerCell } from '../cells/numbers';
import { looksLikeDate } from '../cells/spelledDays';
import type { Column, ColumnRole } from './LogFile';
import type { Table } from './tables';

/** Several columns can share these: notes are joined, and costs such as parts and labor are added up. */
export const SHARED_ROLES: (ColumnRole | null)[] = ['notes', 'cost', 'none'];

export const EXTRA_FIELD = /^extrafield[_ ]?/i;

const BARE_DISTANCE = /^(miles|meilen|millas|kms?|kilomet(er|re|ro)s?)$/;
const SAMPLE_ROWS = 50;

type Filled = Heading & { index: number; example: string; sample: string[] };

/** Under a bare "Miles" stands either the odometer, which moves one way, or the length of each trip. */
function goesUpAndDown(cells: string[]): boolean {
  const values = cells
    .map(readOdometerCell)
    .flatMap((distance) => (typeof distance === 'string' ? [] : distance.value));
  const steps = values.slice(1).map((value, at) => Math.sign(value - (values[at] ?? 0)));
  return [1, -1].every((direction) => steps.filter((step) => step === direction).length > steps.length / 4);
}

function roleOf(column: Filled, all: Filled[]): ColumnRole | null {
  const { meaning, text, example } = column;
  const named = (wanted: Heading['meaning']) => all.filter((other) => other.meaning === wanted);
  const has = (wanted: Heading['meaning']) => named(wanted).length > 0;

  if (EXTRA_FIELD.test(text)) return 'notes';
  if (!meaning) {
    const isOnlyDate = () => all.filter((other) => looksLikeDate(other.example)).length === 1;
    return !has('date') && looksLikeDate(example) && isOnlyDate() ? 'date' : null;
  }
  if (meaning === 'notes' || meaning === 'none') return meaning;
  if (BARE_DISTANCE.test(column.key) && goesUpAndDown(column.sample)) return null;
  const [surest] = named(meaning).sort((a, b) => a.rank - b.rank);
  // Beside "Cost", a "Total" may include the tax or be a running sum.
  if (meaning === 'cost' && named('cost').length > 1) return null;
  if (column !== surest) return meaning === 'work' || meaning === 'shop' ? 'notes' : null;
  if (meaning !== 'price') return meaning;
  if (has('cost')) return has('quantity') && !has('unitPrice') ? 'unitPrice' : null;
  return has('quantity') && !has('unitPrice') ? null : 'cost';
}

export function columnsOf({ headings, rows }: Table): Column[] {
  const filled = headings
    .map((heading, index) => ({
      ...heading,
      index,
      sample: rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[index] ?? ''),
      example: rows.find(({ cells }) => cells[index])?.cells[index] ?? '',
    }))
    .filter(({ example }) => example);
  return filled.map((column) => ({
    index: column.index,
    heading: column.text,
    example: column.example,
    role: roleOf(column, filled),
  }));
}

/** An entry needs a day, and something that happened on it. */
export function missingRole(columns: Column[]): 'date' | 'content' | undefined {
  const has = (...roles: (ColumnRole | null)[]) => columns.some(({ role }) => roles.includes(role));
  if (columns.length === 0) return undefined;
  if (!has('date')) return 'date';
  return has('odometer', 'work', 'cost', 'quantity') ? undefined : 'content';
}
