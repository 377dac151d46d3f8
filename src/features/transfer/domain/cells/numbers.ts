import { MAX_AMOUNT_DIGITS, MAX_QUANTITY } from '@/src/features/maintenance/domain/numberFields';
import { MAX_ODOMETER } from '@/src/shared/distance';
import {
  type Decimal,
  type DecimalSign,
  type NumberTrouble,
  readDecimal,
  readFractional,
  readThousands,
  toScaled,
} from '@/src/shared/typedNumbers';

import { currencyMarked, distanceUnitNamed, fuelUnitNamed } from './words';

const NO_VALUE = /^([$€£₺ ]*[-–—?]+[$€£₺ ]*|n\/?a|null|none|unknown|k\. ?a\.)$/i;
const NO_CHARGE = /^(free|warranty|gratis|kostenlos|garantie|kulanz|garant[ií]a?|ücretsiz)$/i;
const ROUGHLY = /^(~|(about|approx|aprox|ca|circa|etwa)[. ])\s*/i;
const EXPONENT = /^\d([.,]\d+)?e[+-]?\d\d?$/i;
/** Longer than "R$", "kr" or "руб", it is a remark and no currency. */
const LONGEST_SIGN = 3;

/** Undoes what spreadsheets and people put around a number, so that the forms' own reader takes it. */
export function bareNumber(cell = ''): string {
  if (/^[\d.,]*$/.test(cell)) return cell;
  const text = cell.normalize('NFKC');
  if (NO_VALUE.test(text)) return '';
  if (EXPONENT.test(text)) {
    const digits = Number(text.replace(',', '.')).toFixed(6);
    return text.includes(',') ? digits.replace('.', ',') : digits;
  }
  return text.replace(ROUGHLY, '');
}

/** A value with the unit that was typed beside it. */
export type Measure = { value: number; mark: string } | NumberTrouble;

function measure(number: Decimal | NumberTrouble, places: number, max: number, isUnit: (mark: string) => unknown) {
  if (typeof number === 'string') return number;
  const value = toScaled(number, places) / 10 ** places;
  const fits = value >= 0 && value <= max && (!number.mark || isUnit(number.mark));
  return fits ? { value, mark: number.mark } : 'notANumber';
}

export function readOdometerCell(cell?: string): Measure {
  const text = bareNumber(cell);
  // What a spreadsheet with decimal points leaves of 61.350.
  if (/^[1-9]\d{0,2}[.,]\d[1-9](0{2,})?$/.test(text)) return 'notANumber';
  return measure(readThousands(text), 0, MAX_ODOMETER, distanceUnitNamed);
}

export const readQuantityCell = (cell?: string): Measure =>
  measure(readFractional(bareNumber(cell)), 3, MAX_QUANTITY, fuelUnitNamed);

export function readAmountCell(cell: string, sign?: DecimalSign): Decimal | NumberTrouble {
  // "1,659 €/l" is an amount too.
  const amount = readDecimal(NO_CHARGE.test(cell) ? '0' : bareNumber(cell).replace(/\/ ?[a-z]+$/i, ''), sign);
  if (typeof amount === 'string') return amount;
  const isMoney = amount.mark.length <= LONGEST_SIGN || currencyMarked(amount.mark);
  return isMoney && amount.whole.length <= MAX_AMOUNT_DIGITS ? amount : 'notANumber';
}
