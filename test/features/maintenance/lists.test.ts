import { logApi, PAGE_SIZE } from '@/src/features/maintenance/application/logApi';
import { currentMileage } from '@/src/features/maintenance/data/mileageRepository';
import { findNeighbours } from '@/src/features/maintenance/data/odometerRepository';
import { listReadings } from '@/src/features/maintenance/data/readingRepository';
import { listDueServices } from '@/src/features/maintenance/data/scheduleRepository';
import {
  deleteService,
  findService,
  listServices,
  saveService,
} from '@/src/features/maintenance/data/serviceRepository';
import { deleteVehicle } from '@/src/features/vehicles/data/vehicleRepository';
import { plusDays } from '@/src/shared/day';
import { fileNames } from '@/test/faults/leaks';

import { fillUp, openLog, reading, schedule, sealReceipt, service } from './log';

test('services are listed newest first: by date, then odometer, then as they were added', async () => {
  const services = [
    service('2026-03-01', 200, 'third'),
    service('2026-05-01', 300, 'first'),
    service('2026-03-01', 100, 'fourth'),
    service('2026-03-01', 200, 'second'),
    service('2026-09-01', 900, 'other', { vehicleId: 'truck' }),
  ];
  const { call } = await openLog({ services });
  expect((await call(listServices, 'wagon')).map(({ serviceType }) => serviceType)).toEqual([
    'first',
    'second',
    'third',
    'fourth',
  ]);
});

test('pages hold every reading once, with the economy right across their edges', async () => {
  const readings = Array.from({ length: 2 * PAGE_SIZE + 7 }, (_, index) =>
    fillUp(plusDays('2020-01-01', index), index * 300, 10),
  );
  const { store } = await openLog({ readings });
  const load = (options?) =>
    store.dispatch(logApi.endpoints.maintenanceLog.initiate({ vehicleId: 'wagon', section: 'mileage' }, options));
  let log = await load();
  while (log.hasNextPage) log = await load({ direction: 'forward' });
  store.dispatch(logApi.util.resetApiState());

  expect(log.data.pages.map((page) => page.length)).toEqual([PAGE_SIZE, PAGE_SIZE, 7]);
  const rows = log.data.pages.flat().reverse();
  expect(rows.map(({ id }) => id)).toEqual(readings.map(({ id }) => id));
  expect(rows.filter(({ stretch }) => stretch?.distance !== 300)).toEqual([rows[0]]);
});

test('a page, the mileage, the odometer check and what is due never scan or sort the log', async () => {
  const { vault } = await openLog({ readings: [reading('2026-01-01', 1)], schedules: [schedule()] });
  const steps = await vault.read(async (sql, connection) => {
    const query = jest.spyOn(connection, 'query');
    await listServices(sql, 'wagon', { offset: 0, limit: PAGE_SIZE });
    await listReadings(sql, 'wagon', { offset: 0, limit: PAGE_SIZE });
    await currentMileage(sql, 'wagon');
    await findNeighbours(sql, reading('2026-02-01', 2));
    await listDueServices(sql);
    const plans = query.mock.calls
      .splice(0)
      .map(([text, values]) => connection.query(`EXPLAIN QUERY PLAN ${text}`, values));
    return (await Promise.all(plans)).flat().map((row) => row.at(-1));
  });
  expect(steps).toContainEqual(expect.stringContaining('services_by_date'));
  expect(steps.filter((step) => /SCAN (readings|services|images)|TEMP B-TREE FOR ORDER BY/.test(step))).toEqual([]);
});

test('a receipt’s files go when it is replaced, or its service or vehicle is deleted', async () => {
  const log = await openLog();
  const [first, second, third] = [
    await sealReceipt(log, 'a'),
    await sealReceipt(log, 'b'),
    await sealReceipt(log, 'c'),
  ];
  const kept = () =>
    [first, second, third].filter(({ id }) => fileNames(log.phone.folder).some((name) => name.includes(id)));
  const [oil, brakes] = [service('2026-02-01', 200), service('2026-01-01', 100, 'Brakes')];
  await log.call(saveService, { ...oil, receipts: [first] });
  await log.call(saveService, { ...brakes, receipts: [] });
  expect(await log.call(listServices, 'wagon')).toMatchObject([{ hasReceipt: true }, { hasReceipt: false }]);

  await log.call(saveService, { ...oil, receipts: [second] });
  await log.call(saveService, { ...brakes, receipts: [third] });
  await log.call(saveService, await log.call(findService, oil.id));
  expect(kept()).toEqual([second, third]);
  await log.call(deleteService, oil.id);
  expect(kept()).toEqual([third]);
  await expect(log.call(findService, oil.id)).rejects.toMatchObject({ key: 'problems.notFound' });
  await log.call(deleteVehicle, 'wagon');
  expect(kept()).toEqual([]);
});
