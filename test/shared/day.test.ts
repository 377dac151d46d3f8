/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import { documentStatus } from '@/src/features/documents/domain/status';
import { dateFormats } from '@/src/infrastructure/localization/dateFormats';
import { dayOf, daysBetween, instantOn, isDay, plusDays, plusMonths } from '@/src/shared/day';
import { awkwardDay, awkwardTime, inEachTimeZone, shifted, travelTo } from '@/test/support/timeZones';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 314, numRuns: 300 });

inEachTimeZone(({ wallClock }) => {
  test('an instant falls on the day that the clock on the wall shows', () =>
    holds(awkwardDay, fc.integer({ min: 0, max: 1439 }), (day, minutes) => {
      const instant = new Date(Date.parse(day) + minutes * 60_000);
      expect(dayOf(instant)).toBe(wallClock(instant).slice(0, 10));
    }));

  test('midnight and 09:00 are local, also on a day of 23 or 25 hours', () =>
    holds(awkwardDay, (day) => {
      expect([0, 9].map((hour) => wallClock(instantOn(day, hour)))).toEqual([`${day} 00:00`, `${day} 09:00`]);
    }));

  test('days are added and counted by the calendar', () =>
    holds(awkwardDay, fc.integer({ min: -400, max: 400 }), (day, count) => {
      expect(plusDays(day, count)).toBe(shifted(day, count));
      expect(daysBetween(day, shifted(day, count))).toBe(count);
    }));

  test('adding months keeps the day of the month, or ends on the last day', () =>
    holds(awkwardDay, fc.integer({ min: 1, max: 36 }), (day, count) => {
      const monthNumber = (text) => Number(text.slice(0, 4)) * 12 + Number(text.slice(5, 7));
      const later = plusMonths(day, count);
      const sameDay = later.slice(0, 8) + day.slice(8);
      expect(monthNumber(later) - monthNumber(day)).toBe(count);
      if (isDay(sameDay)) expect(later).toBe(sameDay);
      else expect(shifted(later, 1)).toMatch(/-01$/);
    }));

  test('a document is expiring from day 30 through its last day, at any hour', () =>
    holds(awkwardDay, awkwardTime, (day, time) => {
      const today = dayOf(new Date(`${day}T${time}`));
      const statuses = [-1, 0, 30, 31].map((days) => documentStatus({ expiresOn: shifted(day, days) }, today));
      expect(statuses).toEqual(['expired', 'expiring', 'expiring', 'valid']);
    }));
});

test('1 March picked in Los Angeles is 1 March in Auckland', () => {
  const format = dateFormats('en-US', false);
  travelTo('America/Los_Angeles');
  const picked = dayOf(new Date('2027-03-01T23:30'));
  expect(format.day(picked)).toBe('Mar 1, 2027');

  travelTo('Pacific/Auckland');
  expect(format.day(picked)).toBe('Mar 1, 2027');
  expect(instantOn(picked, 9).toISOString()).toBe('2027-02-28T20:00:00.000Z');
});
