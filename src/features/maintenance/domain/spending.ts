import { type Day, plusMonths } from '@/src/shared/day';
import type { Money } from '@/src/shared/money';

/** What one month cost in one currency. */
export interface MonthlySpending extends Money {
  /** Its first day. */
  month: Day;
}

export interface TypeSpending extends Money {
  serviceType: string;
}

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

export const yearOf = (day: Day): string => day.slice(0, 4);

/** The first day of this month and of the eleven before it, oldest first. */
export const lastTwelveMonths = (today: Day): Day[] =>
  Array.from({ length: 12 }, (_, index) => plusMonths(firstOfMonth(today), index - 11));

export const startOfTwelveMonths = (today: Day): Day => plusMonths(firstOfMonth(today), -11);

/** Every year from the first spending to this one, or to the last spending if that is later. */
export function yearsOf(spending: MonthlySpending[], today: Day): string[] {
  const years = [today, ...spending.map(({ month }) => month)].map((day) => Number(yearOf(day)));
  const first = Math.min(...years);
  return Array.from({ length: Math.max(...years) - first + 1 }, (_, index) => String(first + index));
}

export const sumIn = (currency: string, amounts: Money[]): Money => ({
  currency,
  minor: amounts.reduce((sum, amount) => (amount.currency === currency ? sum + amount.minor : sum), 0),
});

/** `period` is a year, or a month's first day. */
export const spentIn = (period: string, currency: string, spending: MonthlySpending[]): Money =>
  sumIn(
    currency,
    spending.filter(({ month }) => month.startsWith(period)),
  );

/** One total for each currency, the most used first, or in a tie the local one. They are never added to each other. */
export function totalsOf(amounts: Money[], local?: string): Money[] {
  const uses = (currency: string) => amounts.filter((amount) => amount.currency === currency).length;
  return [...new Set(amounts.map(({ currency }) => currency))]
    .sort((a, b) => uses(b) - uses(a) || Number(b === local) - Number(a === local))
    .map((currency) => sumIn(currency, amounts));
}

const NAMED_TYPES = 5;

/** The dearest types, and the sum of the rest unless that is only one. */
export function dearestTypes(currency: string, spending: TypeSpending[]): { named: TypeSpending[]; rest: Money } {
  const types = spending.filter((type) => type.currency === currency).sort((a, b) => b.minor - a.minor);
  const count = types.length === NAMED_TYPES + 1 ? types.length : NAMED_TYPES;
  return { named: types.slice(0, count), rest: sumIn(currency, types.slice(count)) };
}

/** For one mile or kilometer, or for a hundred where one would round to nothing. */
export function costPerDistance({ minor, currency }: Money, driven: number): { cost: Money; distance: number } | null {
  if (driven <= 0 || minor <= 0) return null;
  const distance = minor < driven ? 100 : 1;
  return { distance, cost: { currency, minor: Math.round((minor * distance) / driven) } };
}
