import { cached } from '@/src/shared/cached';
import type { Day } from '@/src/shared/day';

const PATTERNS = {
  short: { month: 'short', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  narrowMonth: { month: 'narrow' },
  longMonth: { year: 'numeric', month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// A formatter keeps the time zone it was made in. These work in UTC, so that they stay right after travel.
const noonUtc = (day: Day) => new Date(`${day}T12:00:00Z`);
const wallClockAsUtc = (instant: Date) => new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000);

export function dateFormats(locale: string, uses24HourClock: boolean | null) {
  const clock: Intl.DateTimeFormatOptions =
    uses24HourClock === null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };
  const formatter = cached(
    (name: keyof typeof PATTERNS) => new Intl.DateTimeFormat(locale, { ...PATTERNS[name], ...clock, timeZone: 'UTC' }),
  );
  return {
    /** "Jan 27", "Jan 27, 2027" or "January 27, 2027". */
    day: (day: Day, length: 'short' | 'medium' | 'long' = 'medium') => formatter(length).format(noonUtc(day)),
    /** "J" or "January 2027". */
    month: (day: Day, length: 'narrow' | 'long' = 'long') => formatter(`${length}Month`).format(noonUtc(day)),
    time: (instant: Date) => formatter('time').format(wallClockAsUtc(instant)),
    dateTime: (instant: Date) => formatter('dateTime').format(wallClockAsUtc(instant)),
  };
}
