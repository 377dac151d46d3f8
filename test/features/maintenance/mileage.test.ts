import fc from 'fast-check';

import { convertHistory, currentMileage, hasHistory } from '@/src/features/maintenance/data/mileageRepository';
import { findNeighbours } from '@/src/features/maintenance/data/odometerRepository';
import { deleteReading, listReadings, saveReading } from '@/src/features/maintenance/data/readingRepository';
import { listSchedules } from '@/src/features/maintenance/data/scheduleRepository';
import { deleteService, listServices } from '@/src/features/maintenance/data/serviceRepository';
import { odometerWarning } from '@/src/features/maintenance/domain/odometerWarning';
import { plusDays } from '@/src/shared/day';

import { openLog, reading, schedule, service } from './log';

const warningFor = async ({ call }, entry) => odometerWarning(entry, await call(findNeighbours, entry), 'mi')?.kind;

test('a reading is held against the last one up to its date and the first one after', async () => {
  const log = await openLog({ readings: [reading('2026-01-01', 50_000), reading('2026-06-01', 52_000)] });
  expect(await warningFor(log, reading('2026-03-01', 51_000))).toBeUndefined();
  expect(await warningFor(log, reading('2026-07-01', 51_000))).toBe('lower');
  expect(await warningFor(log, reading('2026-06-01', 51_999))).toBe('lower');
  expect(await warningFor(log, reading('2026-03-01', 53_000))).toBe('higher');
  expect(await warningFor(log, reading('2026-07-01', 52_000))).toBeUndefined();
  expect(await warningFor(log, reading('2026-07-01', 10, { vehicleId: 'truck' }))).toBeUndefined();
});

test('a service counts as a reading, but one with a low or no odometer hides none', async () => {
  const log = await openLog({
    readings: [reading('2026-06-01', 52_000)],
    services: [service('2026-02-01', 50_500), service('2026-06-10', 40_000), service('2026-06-20', null)],
  });
  expect(await warningFor(log, reading('2026-03-01', 50_400))).toBe('lower');
  expect(await warningFor(log, reading('2026-07-01', 51_000))).toBe('lower');
});

test('after a replaced odometer is confirmed once, readings go on from there', async () => {
  const log = await openLog({ services: [service('2026-01-01', 150_000)], readings: [reading('2026-02-01', 10)] });
  expect(await warningFor(log, reading('2026-03-01', 900))).toBeUndefined();
});

test('an extra digit warns, and correcting it puts everything right', async () => {
  const log = await openLog({ readings: [reading('2026-05-01', 198_600)] });
  const typo = reading('2026-05-20', 1_999_105);
  expect(await warningFor(log, typo)).toBe('jump');
  expect(await warningFor(log, { ...typo, date: '2046-05-20' })).toBe('jump');
  await log.call(saveReading, typo);
  expect(await log.call(currentMileage, 'wagon')).toBe(1_999_105);

  const corrected = { ...typo, odometer: 199_105 };
  expect(await warningFor(log, corrected)).toBeUndefined();
  await log.call(saveReading, corrected);
  expect(await log.call(currentMileage, 'wagon')).toBe(199_105);
  expect(await warningFor(log, reading('2026-06-01', 199_400))).toBeUndefined();
});

test('up to 100 miles a day for eight years never warns', () => {
  fc.assert(
    fc.property(fc.nat(300_000), fc.nat(8 * 365), fc.nat(100), (odometer, days, daily) => {
      const entry = { date: plusDays('2020-01-01', days), odometer: odometer + (days + 1) * daily };
      expect(odometerWarning(entry, { previous: { date: '2020-01-01', odometer }, next: null }, 'mi')).toBeNull();
    }),
    { seed: 482 },
  );
});

test('current mileage is the maximum of readings and services, and follows deletions', async () => {
  const [read, serviced] = [reading('2026-06-01', 52_000), service('2026-01-01', 53_000)];
  const { call } = await openLog({ readings: [read], services: [serviced] });
  expect(await call(currentMileage, 'wagon')).toBe(53_000);
  await call(deleteService, serviced.id);
  expect([await call(currentMileage, 'wagon'), await call(hasHistory, 'wagon')]).toEqual([52_000, true]);
  await call(deleteReading, read.id);
  expect([await call(currentMileage, 'wagon'), await call(hasHistory, 'wagon')]).toEqual([null, false]);
});

test('converting a vehicle converts its odometers and schedules, and no other vehicle', async () => {
  const { call } = await openLog({
    readings: [reading('2026-06-01', 52_000), reading('2026-06-01', 100, { vehicleId: 'truck' })],
    services: [service('2026-02-01', 29_711), service('2026-01-01', null)],
    schedules: [schedule({ startOdometer: 1000 })],
  });
  await call(convertHistory, 'wagon', 'mi', 'km');
  expect(await call(listReadings, 'wagon')).toMatchObject([{ odometer: 83_686 }]);
  expect(await call(listServices, 'wagon')).toMatchObject([{ odometer: 47_815 }, { odometer: null }]);
  expect(await call(listSchedules, 'wagon')).toMatchObject([
    { everyDistance: 8047, everyMonths: 6, startOdometer: 1609 },
  ]);
  expect(await call(currentMileage, 'truck')).toBe(100);
});
