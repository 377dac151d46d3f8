import type { Day } from '@/src/shared/day';
import type { Money } from '@/src/shared/money';

import type { EntryKind, HistoryRow } from './HistoryRow';

export interface KindSummary {
  count: number;
  /** One for each currency. */
  totals: Money[];
}

export type Summary = Record<EntryKind, KindSummary> & {
  count: number;
  /** Null while any date is open. */
  period: { first: Day; last: Day } | null;
};

function summarizeKind(rows: HistoryRow[], wanted: EntryKind): KindSummary {
  const ofKind = rows.filter(({ kind }) => kind === wanted);
  const sums = new Map<string, number>();
  for (const { costMinor, currency } of ofKind) {
    if (costMinor !== null) sums.set(currency, (sums.get(currency) ?? 0) + costMinor);
  }
  return { count: ofKind.length, totals: [...sums].map(([currency, minor]) => ({ minor, currency })) };
}

function periodOf(rows: HistoryRow[]): Summary['period'] {
  const days = rows.flatMap(({ date }) => date ?? []);
  if (days.length === 0 || days.length < rows.length) return null;
  return { first: days.reduce((a, b) => (a < b ? a : b)), last: days.reduce((a, b) => (a > b ? a : b)) };
}

export const summarize = (rows: HistoryRow[]): Summary => ({
  count: rows.length,
  service: summarizeKind(rows, 'service'),
  expense: summarizeKind(rows, 'expense'),
  fillUp: summarizeKind(rows, 'fillUp'),
  reading: summarizeKind(rows, 'reading'),
  period: periodOf(rows),
});
