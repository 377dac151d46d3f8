import { cached } from '@/src/shared/cached';
import { currencyDigits } from '@/src/shared/money';

import { keyOf, kindNamed } from './cells/words';
import { type HistoryRow, isServiceKind } from './HistoryRow';

type Identify = (row: HistoryRow) => string;

/** Pairs rows off one to one, and gives those of both sides that found no partner. */
function pairOff(incoming: HistoryRow[], stored: HistoryRow[], identify: Identify): [HistoryRow[], HistoryRow[]] {
  if (incoming.length === 0 || stored.length === 0) return [incoming, stored];
  const waiting = new Map<string, HistoryRow[]>();
  for (const row of stored) {
    const identity = identify(row);
    const alike = waiting.get(identity) ?? [];
    waiting.set(identity, alike);
    alike.push(row);
  }
  const unpaired = incoming.filter((row) => !waiting.get(identify(row))?.pop());
  return [unpaired, [...waiting.values()].flat()];
}

/**
 * The incoming rows that one vehicle's history lacks. Each stored entry accounts for one row, so two equal tolls
 * on a day are both new once. An entry whose shop, notes or currency was edited since is still the same entry.
 */
export function notYetStored(incoming: HistoryRow[], stored: HistoryRow[]): HistoryRow[] {
  // An unnamed expense is called "Service" in the language of the day.
  const job = cached((work: string) => kindNamed(work) ?? keyOf(work));
  const event: Identify = ({ kind, date, odometer, costMinor, currency, quantity, work }) =>
    [
      isServiceKind(kind) || kind,
      date,
      odometer,
      (costMinor ?? 0) / 10 ** currencyDigits(currency),
      quantity,
      job(work),
    ].join('|');
  const whole: Identify = (row) =>
    JSON.stringify([event(row), row.kind, row.currency, row.shop, row.notes, row.fullTank, row.missedFillUp]);
  return pairOff(...pairOff(incoming, stored, whole), event)[0];
}
