import { currencyDigits } from '@/src/shared/money';
import { type Decimal, toNumber, toScaled } from '@/src/shared/typedNumbers';

import { readAmountCell } from './cells/numbers';
import { currencyMarked } from './cells/words';
import type { EntryCells } from './formats/LogFile';
import type { HistoryRow, Skip } from './HistoryRow';
import type { Reader } from './readEntry';

function readAmounts(cells: string[], { conventions, answers, questions }: Reader): Decimal[] | Skip {
  const amounts: Decimal[] = [];
  for (const value of cells) {
    let amount = readAmountCell(value, conventions.decimalSign);
    if (amount === 'ambiguous') {
      questions.decimalSign ??= { example: value };
      // Only for counting the rows: nothing is added up or stored before the answer.
      amount = readAmountCell(value, answers.decimalSign ?? '.');
    }
    if (amount === 'empty') continue;
    if (typeof amount === 'string') return { reason: 'badCost', value };
    if (toNumber(amount) < 0) return { reason: 'income' };
    amounts.push(amount);
  }
  return amounts;
}

/** The sum of an entry's costs or, when it has none, its price per unit times its quantity. */
export function readCost(
  { costs = [], unitPrice = '', currency: named = '' }: EntryCells,
  quantity: number | null,
  reader: Reader,
): Pick<HistoryRow, 'costMinor' | 'currency'> | Skip {
  const totals = readAmounts(costs, reader);
  if ('reason' in totals) return totals;
  const perUnit = totals.length === 0 && quantity !== null && /[1-9]/.test(unitPrice);
  const amounts = perUnit ? readAmounts([unitPrice], reader) : totals;
  if ('reason' in amounts) return amounts;
  if (amounts.length === 0) return { costMinor: null, currency: currencyMarked(named) ?? '' };

  const marks = [...new Set(amounts.map(({ mark }) => mark).filter(Boolean))];
  if (marks.length > 1) return { reason: 'badCurrency', value: marks.join(', ') };
  const mark = marks[0] ?? named;
  const evident = currencyMarked(mark);
  if (!evident) reader.questions.currencyMarks.add(mark);
  const currency = evident ?? reader.currencyFor(mark);

  const digits = currencyDigits(currency);
  // Rounded twice, so that 10.5 × 3.39 is the 35.595 it should be, and not a hair less.
  const minorOf = (amount: Decimal) =>
    perUnit ? Math.round(Number((toNumber(amount) * quantity * 10 ** digits).toFixed(4))) : toScaled(amount, digits);
  return { costMinor: amounts.reduce((sum, amount) => sum + minorOf(amount), 0), currency };
}
