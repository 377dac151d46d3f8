import { readFile, stat } from 'node:fs/promises';

import { missingRole } from '@/src/features/transfer/domain/formats/spreadsheetColumns';
import { type HistoryRow, isServiceKind } from '@/src/features/transfer/domain/HistoryRow';
import { openLogFile, refuseIfTooLarge } from '@/src/features/transfer/domain/openLogFile';
import { readHistory } from '@/src/features/transfer/domain/readHistory';
import { type KindSummary, summarize } from '@/src/features/transfer/domain/summary';
import { skipText } from '@/src/features/transfer/presentation/wording';
import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';
import { convertDistance } from '@/src/shared/distance';
import { currencyDigits, type Money } from '@/src/shared/money';

const { t } = createLocalizer({ languages: ['en'], region: 'US', currency: null, uses24HourClock: null }, 'en');

const amountOf = ({ minor, currency }: Money) => minor / 10 ** currencyDigits(currency);

const kilometers = ({ odometer, unit }: HistoryRow) => convertDistance(odometer ?? 0, unit ?? 'km', 'km');

/** What the app reads in a history file, with null wherever it would ask the driver. */
export async function inspectHistory(path: string) {
  refuseIfTooLarge((await stat(path)).size);
  const file = openLogFile(await readFile(path));
  const { rows, skipped, vehicles, columns, questions } = await readHistory(file);
  const withExpensesAsServices = rows.map((row): HistoryRow =>
    isServiceKind(row.kind) ? { ...row, kind: 'service' } : row,
  );
  const { fillUp, service, reading, period } = summarize(withExpensesAsServices);

  const unknownColumns = columns.filter(({ role }) => !role).map(({ heading, index }) => heading || index + 1);
  const tellsKinds = columns.some(({ role }) => role === 'work' || role === 'quantity');
  const kindsAreOpen = !!missingRole(columns) || (unknownColumns.length > 0 && !tellsKinds);
  const costColumnIsOpen = unknownColumns.length > 0 && rows.every(({ costMinor }) => costMinor === null);
  const count = (kind: KindSummary) => (kindsAreOpen ? null : kind.count);
  function cost({ totals: [total, ...otherCurrencies], count: entries }: KindSummary) {
    if (kindsAreOpen || otherCurrencies.length > 0) return null;
    if (entries > 0 && (costColumnIsOpen || questions.decimalSign)) return null;
    return total ? amountOf(total) : 0;
  }
  const measured = rows.filter(({ odometer }) => odometer !== null);
  const [highest] = measured.sort((a, b) => kilometers(b) - kilometers(a));

  return {
    source: file.source,
    fillUps: count(fillUp),
    fuelCost: cost(fillUp),
    entries: count(service),
    entryCost: cost(service),
    readings: count(reading),
    highestOdometer: highest?.odometer ?? null,
    firstDate: period?.first ?? null,
    lastDate: period?.last ?? null,
    unit: questions.unit ? null : (highest?.unit ?? null),
    questions: { ...questions, currencyMarks: [...questions.currencyMarks], unknownColumns },
    skipped: skipped.map((skip) => ({ row: skip.row, reason: skipText(t, skip) })),
    rows: rows.map(({ row: _row, vehicleKey, costMinor, currency, ...entry }) => ({
      vehicle: vehicles.get(vehicleKey)?.name || vehicles.get(vehicleKey)?.plate || null,
      ...entry,
      cost: costMinor === null || questions.decimalSign ? null : amountOf({ minor: costMinor, currency }),
      currency: currency || null,
    })),
  };
}
