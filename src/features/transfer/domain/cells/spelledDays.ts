import { type Day, isDay, plusDays } from '@/src/shared/day';

import { wordsOf } from './words';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a text means in each order that can read it. Empty when it is no date. */
export type DayReadings = Partial<Record<DateOrder, Day>>;

const MONTHS = [
  'january januar janner enero ocak janeiro',
  'february februar febrero subat fevereiro',
  'march marz maerz mrz marzo mart marco',
  'april abril nisan',
  'may mai mayo mayis maio',
  'june juni junio haziran junho',
  'july juli julio temmuz julho',
  'august agosto agustos',
  'september septiembre setiembre eylul setembro',
  'october oktober octubre ekim outubro',
  'november noviembre kasim novembro',
  'december dezember diciembre aralik dezembro',
].map((names) => ` ${names}`);

const LONGEST = 60;
const TIME =
  /(?:^|T|[\s,]+)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]\.? ?m\.?|uhr|h)?\s*(?:z|utc|gmt)?(?:[+-]\d\d:?\d\d)?/i;
const IN_NUMBERS = /^(?:[^\d\s;,|]+,? )?(\d{1,4}) ?([-–./ ]) ?(\d\d?) ?[-–./ ] ?['’]?(\d{1,4})\.?(?: [^\d\s;,|]+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';

function dayFrom(year = '', month = '', day = ''): Day | undefined {
  const century = year.length === 2 ? (year < '60' ? '20' : '19') : '';
  const text = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^(19|20)/.test(text) && isDay(text) ? text : undefined;
}

const inAnyOrder = (day: Day | undefined): DayReadings => (day ? { dmy: day, mdy: day, ymd: day } : {});

function withMonthName(text: string): Day | undefined {
  const [first, second, ...more] = text.match(/\d+/g) ?? [];
  if (!first || !second || more.length > 0 || /[;|\t]/.test(text)) return undefined;
  // The last one, since a Spanish Tuesday is "mar" too.
  const month = wordsOf(text.replace(/\d+/g, ' '))
    .filter((word) => word.length >= 3)
    .map((word) => MONTHS.findIndex((names) => names.includes(` ${word}`)) + 1)
    .findLast(Boolean);
  if (!month) return undefined;
  return first.length === 4 ? dayFrom(first, String(month), second) : dayFrom(second, String(month), first);
}

/** The day as written: a time and its zone are dropped, never converted. */
export function readSpelledDay(cell: string): DayReadings {
  if (cell.length > LONGEST) return {};
  const text = cell.normalize('NFKC').replace(TIME, '').trim();
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return inAnyOrder(plusDays(SPREADSHEET_EPOCH, parseInt(text, 10)));
  if (/^\d{8}$/.test(text)) return inAnyOrder(dayFrom(text.slice(0, 4), text.slice(4, 6), text.slice(6)));

  const [, first, separator, second, third = ''] = IN_NUMBERS.exec(text) ?? [];
  if (!first) return inAnyOrder(withMonthName(text));
  if (first.length === 4) return inAnyOrder(dayFrom(first, second, third));
  return {
    dmy: dayFrom(third, second, first),
    mdy: dayFrom(third, first, second),
    // A short year leads only in a shortened ISO date.
    ymd: separator === '-' ? dayFrom(first, second, third) : undefined,
  };
}

export const possibleDays = (readings: DayReadings): Day[] => [...new Set(Object.values(readings).filter(Boolean))];

/** A bare number is a date only beneath a heading that says so. */
export const looksLikeDate = (cell: string): boolean =>
  !/^\d+([.,]\d+)?$/.test(cell) && possibleDays(readSpelledDay(cell)).length > 0;
