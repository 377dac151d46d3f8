/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import { correctSceneTime, sceneClock, sceneDay, sceneTimeOf } from '@/src/features/accidents/domain/sceneTime';
import { sceneTimeText } from '@/src/features/accidents/presentation/wording';
import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';
import { awkwardDay, awkwardTime, inEachTimeZone, travelTo } from '@/test/support/timeZones';

inEachTimeZone(({ wallClock }) => {
  test('a scene time is the local clock, and names the same instant', () => {
    fc.assert(
      fc.property(awkwardDay, fc.nat(24 * 60), (day, minutes) => {
        const instant = new Date(Date.parse(day) + minutes * 60_000);
        const time = sceneTimeOf(instant);
        expect(`${sceneDay(time)} ${sceneClock(time)}`).toBe(wallClock(instant));
        expect(new Date(time)).toEqual(instant);
      }),
      { seed: 6 },
    );
  });

  test('a corrected time reads as it was picked, with the offset of that day', () => {
    fc.assert(
      fc.property(awkwardDay, awkwardDay, awkwardTime, (started, day, clock) => {
        const time = correctSceneTime(sceneTimeOf(new Date(started)), day, clock);
        expect([sceneDay(time), sceneClock(time)]).toEqual([day, clock]);
        const skippedByClockChange = wallClock(new Date(`${day}T${clock}`)) !== `${day} ${clock}`;
        if (!skippedByClockChange) expect(wallClock(new Date(time))).toBe(`${day} ${clock}`);
      }),
      { seed: 6 },
    );
  });
});

test('after travel, the time is shown and corrected as it was at the scene', () => {
  travelTo('America/Los_Angeles');
  const time = sceneTimeOf(new Date('2027-01-07T23:42:59'));
  expect(time).toBe('2027-01-07T23:42:00-08:00');

  travelTo('Pacific/Auckland');
  const localizer = createLocalizer({ languages: ['en'], region: 'US', currency: null, uses24HourClock: true }, 'en');
  expect(sceneTimeText(localizer, time)).toBe('Jan 7, 2027, 23:42');
  expect(correctSceneTime(time, '2027-01-07', '23:30')).toBe('2027-01-07T23:30:00-08:00');
});

test('an offset of zero is written out', () => {
  travelTo('Europe/London');
  expect(sceneTimeOf(new Date('2027-01-07T08:42'))).toBe('2027-01-07T08:42:00+00:00');
});
