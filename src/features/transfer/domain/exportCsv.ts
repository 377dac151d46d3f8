import Papa from 'papaparse';

import type { FuelUnit } from '@/src/features/maintenance/domain/LogEntry';
import { type Vehicle, vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import type { Translate } from '@/src/infrastructure/localization/keys';
import { cached } from '@/src/shared/cached';
import { currencyDigits } from '@/src/shared/money';
import { type DecimalSign, fromScaled } from '@/src/shared/typedNumbers';

import { oldestFirst } from './backwards';
import { FORMULA } from './formats/grid';
import type { HistoryRow } from './HistoryRow';

const COLUMNS = [
  'vehicle',
  'plate',
  'kind',
  'date',
  'odometer',
  'unit',
  'work',
  'cost',
  'currency',
  'shop',
  'quantity',
  'fuelUnit',
  'full',
  'missed',
  'notes',
] as const;

const FUEL_SYMBOLS: Record<FuelUnit, string> = { l: 'L', usGal: 'US gal', ukGal: 'UK gal', kWh: 'kWh', kg: 'kg' };

/** Excel reads UTF-8 only behind this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

function amountText({ costMinor, currency }: HistoryRow, sign: DecimalSign) {
  if (costMinor === null) return '';
  const digits = currencyDigits(currency);
  // With a fourth decimal, 1.250 dinars cannot be taken for a thousand and more.
  return fromScaled(costMinor, digits, sign) + (digits === 3 ? '0' : '');
}

/** In the driver's language, and with the separators that their spreadsheet expects. */
export function exportCsv(logs: { vehicle: Vehicle; rows: HistoryRow[] }[], translate: Translate, sign: DecimalSign) {
  const t = cached(translate);
  const lines = logs.flatMap(({ vehicle, rows }) =>
    [...rows].sort(oldestFirst).map((row) => {
      const answer = (yes: boolean) => (row.kind === 'fillUp' ? t(yes ? 'common.yes' : 'common.no') : '');
      const cells = {
        ...row,
        vehicle: vehicleTitle(vehicle),
        plate: vehicle.plate,
        kind: t(`transfer.kinds.${row.kind}`),
        cost: amountText(row, sign),
        quantity: String(row.quantity ?? '').replace('.', sign),
        fuelUnit: row.fuelUnit && FUEL_SYMBOLS[row.fuelUnit],
        full: answer(row.fullTank),
        missed: answer(row.missedFillUp),
      };
      return COLUMNS.map((column) => cells[column]);
    }),
  );
  const table = Papa.unparse([COLUMNS.map((column) => t(`transfer.roles.${column}`)), ...lines], {
    delimiter: sign === ',' ? ';' : ',',
    escapeFormulae: FORMULA,
    // Some spreadsheets split at every kind of separator, and would find a formula behind one.
    quotes: (cell: unknown) => typeof cell === 'string' && /[,;\t]\D/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
