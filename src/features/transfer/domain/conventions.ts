import { type DecimalSign, inferDecimalSign } from '@/src/shared/typedNumbers';

import { bareNumber } from './cells/numbers';
import { DATE_ORDERS, type DateOrder, type DayReadings, readSpelledDay } from './cells/spelledDays';
import type { EntryCells } from './formats/LogFile';
import { inSlices, type Pace } from './pace';

/** How a file writes dates and numbers, as far as its cells prove it. */
export interface Conventions {
  days: Map<string, DayReadings>;
  /** The orders that can read every date. All of them when none can. */
  orders: readonly DateOrder[];
  decimalSign?: DecimalSign;
}

/** No tank takes 8,331 liters and no odometer shows 52.000 to the meter, so both give the decimal sign away. */
const measuresOf = ({ quantity, odometer }: EntryCells) => [
  bareNumber(quantity).replace(/[.,]\d{3}\b/, '$&0'),
  bareNumber(odometer).replace(/^(\d{1,3})([.,]\d{3})(?![\d.,])/, '$1$2$2'),
];

export async function inferConventions(entries: EntryCells[], pace: Pace): Promise<Conventions> {
  const days = new Map<string, DayReadings>();
  let orders: readonly DateOrder[] = DATE_ORDERS;
  const inAmounts = new Set<DecimalSign>();
  const inMeasures = new Set<DecimalSign>();

  function noteSigns(signs: Set<DecimalSign>, texts: string[]) {
    for (const text of texts) {
      const sign = /[.,]/.test(text) && inferDecimalSign([text]);
      if (sign) signs.add(sign);
    }
  }

  function note(entry: EntryCells) {
    const { date = '', costs = [], unitPrice } = entry;
    const readings = days.get(date) ?? readSpelledDay(date);
    days.set(date, readings);
    if (DATE_ORDERS.some((order) => readings[order])) orders = orders.filter((order) => readings[order]);
    noteSigns(inAmounts, [...costs, unitPrice].map(bareNumber));
    noteSigns(inMeasures, measuresOf(entry));
  }

  await inSlices(entries, pace, (slice) => slice.forEach(note));
  const signs = [...(inAmounts.size > 0 ? inAmounts : inMeasures)];
  return {
    days,
    orders: orders.length > 0 ? orders : DATE_ORDERS,
    decimalSign: signs.length === 1 ? signs[0] : undefined,
  };
}
