import fc from 'fast-check';

import { listDueServices } from '@/src/features/maintenance/data/scheduleRepository';
import { deleteService, saveService } from '@/src/features/maintenance/data/serviceRepository';
import { dueAfter, mostPressingFirst, needsAttention, standingOf } from '@/src/features/maintenance/domain/due';
import { jobsOf, kindMentionedIn, SERVICE_KINDS } from '@/src/features/maintenance/domain/serviceKinds';
import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { setArchived } from '@/src/features/vehicles/data/vehicleRepository';
import { LANGUAGES, loadStrings } from '@/src/infrastructure/localization/languages';
import { plusDays } from '@/src/shared/day';

import { openLog, reading, schedule, service } from './log';

const OIL_CHANGE = service('2026-01-10', 29_711);

async function firstDue(records) {
  const { call } = await openLog({ schedules: [schedule()], ...records });
  return (await call(listDueServices))[0];
}

test('a service at 29,711 mi is next due at 34,711 mi or in six months, also when the default is km', async () => {
  const { call } = await openLog({ services: [OIL_CHANGE], schedules: [schedule()] });
  await call(changeSettings, { unit: 'km' });
  const [{ due, vehicle, schedule: planned }] = await call(listDueServices);
  expect(due).toEqual({
    odometer: 34_711,
    distanceLeft: 5000,
    date: '2026-07-10',
    day: '2026-07-10',
    estimated: false,
  });
  expect([vehicle.id, vehicle.unit, planned.serviceType]).toEqual(['wagon', 'mi', 'Oil change']);
});

test('the day is estimated from the driving, if that comes before the months run out', async () => {
  const after30Days = async (miles) =>
    (await firstDue({ services: [OIL_CHANGE], readings: [reading('2026-02-09', 29_711 + miles)] })).due;
  expect(await after30Days(3000)).toMatchObject({ day: '2026-03-01', estimated: true, distanceLeft: 2000 });
  expect(await after30Days(300)).toMatchObject({ day: '2026-07-10', estimated: false });
  expect(await after30Days(5001)).toMatchObject({ day: '2026-02-09', distanceLeft: -1 });
});

test('the pace is that of recent months, and one weekend is too little to tell', async () => {
  const schedules = [schedule({ everyMonths: null })];
  const recent = [reading('2016-01-10', 0), reading('2025-07-04', 29_711 - 19_000)];
  expect((await firstDue({ schedules, services: [OIL_CHANGE], readings: recent })).due.day).toBe('2026-03-01');
  const weekend = [reading('2026-01-12', 30_711)];
  expect((await firstDue({ schedules, services: [OIL_CHANGE], readings: weekend })).due.day).toBeNull();
});

test('logging the service resets it, in any case or language, and deleting that takes it back', async () => {
  const { call } = await openLog({ services: [OIL_CHANGE], schedules: [schedule()] });
  const dueAt = async () => (await call(listDueServices))[0].due.odometer;
  const logged = { ...service('2026-05-01', 34_000), receipts: [] };
  for (const [serviceType, odometer] of [
    [' OIL  CHANGE ', 39_000],
    ['Oil pan gasket', 34_711],
    ['Ölwechsel', 39_000],
    ['Transmission oil', 34_711],
    ['Tire rotation and oil change', 39_000],
    ['%', 34_711],
    ['YAĞ DEĞİŞİMİ', 39_000],
  ]) {
    await call(saveService, { ...logged, serviceType });
    expect([serviceType, await dueAt()]).toEqual([serviceType, odometer]);
  }
  await call(deleteService, logged.id);
  await call(saveService, { ...logged, vehicleId: 'truck' });
  expect(await dueAt()).toBe(34_711);
});

test.each(LANGUAGES)('each suggestion in %s names its own kind, in capitals too', (language) => {
  for (const kind of SERVICE_KINDS) {
    const label = loadStrings[language]().maintenance.kinds[kind];
    expect([jobsOf(label), jobsOf(label.toLocaleUpperCase(language)), kindMentionedIn(label)]).toEqual([
      [kind],
      [kind],
      kind,
    ]);
  }
});

test('a type of the driver’s own matches in another case, and only itself', () => {
  expect(jobsOf('STOSSDÄMPFER')).toEqual(jobsOf('Stoßdämpfer'));
  expect(jobsOf('Front brakes')).not.toEqual(jobsOf('Rear brakes'));
  expect(kindMentionedIn('Front brakes')).toBe('brakes');
});

test('without such a service it counts from its start, and borrows a missing odometer from the log', async () => {
  expect((await firstDue({ schedules: [schedule({ startOdometer: 1000 })] })).due).toMatchObject({
    odometer: 6000,
    date: '2026-07-01',
  });
  const borrowed = await firstDue({
    services: [service('2026-03-01', null)],
    readings: [reading('2026-02-27', 2000), reading('2026-04-01', 3000)],
  });
  expect(borrowed.due).toMatchObject({ odometer: 7000, date: '2026-09-01' });
  expect(standingOf(await firstDue({ schedules: [schedule({ everyMonths: null })] }), '2026-03-01')).toBeNull();
});

test('an archived vehicle has nothing due, but keeps its schedule', async () => {
  const { call } = await openLog({ schedules: [schedule()] });
  await call(setArchived, { id: 'wagon', archived: true }, new Date());
  const dueServices = mostPressingFirst(await call(listDueServices), '2030-01-01');
  expect(dueServices).toHaveLength(1);
  expect(dueServices.filter(needsAttention)).toEqual([]);
});

test('each schedule counts from the matching service of its own vehicle', async () => {
  const { call } = await openLog({
    schedules: [
      schedule({ id: 'wagon-oil' }),
      schedule({ id: 'truck-oil', vehicleId: 'truck' }),
      schedule({ id: 'wagon-brakes', serviceType: 'Brakes' }),
    ],
    services: [
      service('2026-02-01', 1000),
      service('2026-03-01', 2000, 'Brakes'),
      service('2026-04-01', 70_000, 'Oil change', { vehicleId: 'truck' }),
    ],
  });
  const dueServices = await call(listDueServices);
  expect(Object.fromEntries(dueServices.map((service) => [service.schedule.id, service.due]))).toMatchObject({
    'wagon-oil': { odometer: 6000, distanceLeft: 4000 },
    'wagon-brakes': { odometer: 7000, distanceLeft: 5000 },
    'truck-oil': { odometer: 75_000, distanceLeft: 5000 },
  });
});

test('the query count does not depend on the number of schedules', async () => {
  async function countQueries(scheduleCount) {
    const { vault } = await openLog({ schedules: Array.from({ length: scheduleCount }, () => schedule()) });
    return vault.read(async (sql, connection) => {
      const querySpy = jest.spyOn(connection, 'query');
      await listDueServices(sql);
      return querySpy.mock.calls.length;
    });
  }
  expect(await countQueries(20)).toBe(await countQueries(1));
});

function dueService(driven, changes = {}) {
  const latest = { date: OIL_CHANGE.date, odometer: OIL_CHANGE.odometer + driven };
  const planned = schedule(changes);
  return {
    schedule: planned,
    vehicle: { unit: 'mi' },
    due: dueAfter(OIL_CHANGE, planned, { earlier: latest, latest }),
  };
}

test.each([
  [4499, '2026-02-01', { status: 'onTrack', by: 'distance', left: 501 }],
  [4520, '2026-02-01', { status: 'soon', by: 'distance', left: 480 }],
  [5001, '2026-07-10', { status: 'overdue', by: 'distance', left: -1 }],
  [0, '2026-06-09', { status: 'onTrack', by: 'days', left: 31 }],
  [0, '2026-06-10', { status: 'soon', by: 'days', left: 30 }],
  [0, '2026-07-10', { status: 'soon', by: 'days', left: 0 }],
  [4999, '2026-07-11', { status: 'overdue', by: 'days', left: -1 }],
])('whichever comes first: %d mi driven by %s is %j', (driven, today, standing) => {
  expect(standingOf(dueService(driven), today)).toMatchObject(standing);
});

test('what is overdue is listed first', () => {
  const ranked = mostPressingFirst(
    [100, 5200, 4900, 2000].map((driven) => dueService(driven)),
    '2026-01-11',
  );
  expect(ranked.map(({ standing }) => standing.left)).toEqual([-200, 100, 3000, 4900]);
});

test('no interval is due soon on the day of its service, and no reminder falls after the due date', () => {
  const intervals = fc.record({
    everyDistance: fc.integer({ min: 1, max: 200_000 }),
    everyMonths: fc.integer({ min: 1, max: 240 }),
  });
  fc.assert(
    fc.property(intervals, fc.nat(400), fc.nat(50_000), (interval, days, driven) => {
      expect(standingOf(dueService(0, interval), OIL_CHANGE.date).status).toBe('onTrack');
      const latest = { date: plusDays(OIL_CHANGE.date, days), odometer: OIL_CHANGE.odometer + driven };
      const { day, date } = dueAfter(OIL_CHANGE, interval, { earlier: OIL_CHANGE, latest });
      expect(day <= date && day >= OIL_CHANGE.date).toBe(true);
    }),
    { seed: 482 },
  );
});
