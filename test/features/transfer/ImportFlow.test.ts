import { services } from '@/src/features/maintenance/data/tables';
import { fileNames } from '@/test/faults/leaks';
import { openTestVault } from '@/test/support/testVault';

import { storeVehicle } from '../vehicles/garageSteps';
import * as files from './files';
import { column, reasons } from './read';
import { importFile, startImport, storedGarage } from './steps';

const sheet = (...rows) => ['Date,Odometer (mi),Work,Cost,Notes', ...rows].join('\n');
const TOLL = '2025-03-14,,Toll,4.50,';
const manyRows = (count) => sheet(...Array.from({ length: count }, (_, at) => `2025-03-14,${at + 1},Oil,10,`));

async function withWagon() {
  const app = await openTestVault();
  await storeVehicle(app, 'wagon', { nickname: 'Wagon', plate: 'KT-482' });
  return app;
}

const storedRows = async (app) => (await storedGarage(app)).flatMap(({ rows }) => rows);

test('with no vehicle in the vault, the file’s own is added with its history', async () => {
  const app = await openTestVault();
  await importFile(app, files.FUELIO, { currencies: { '': 'eur' } });
  const [van] = await storedGarage(app);
  expect(van).toMatchObject({ nickname: 'Red van', plate: 'B-RV 77', model: 'Doblò', year: 2016, unit: 'km' });
  expect(column(van, 'currency')).toEqual(['EUR', 'EUR', 'EUR', 'EUR']);
});

test('a new vehicle without a plate waits for one', async () => {
  const app = await openTestVault();
  const flow = await startImport(app, files.FUELLY_FUEL);
  expect(await flow.save()).toBe(false);
  expect(flow.state.get().problem.key).toBe('transfer.open.plate');
  flow.typePlate('hatch/', 'h 42');
  expect(await flow.save()).toBe(true);
  expect(await storedGarage(app)).toMatchObject([{ nickname: 'hatch', plate: 'H 42', rows: { length: 2 } }]);
});

test('a known plate finds its vehicle and its unit, and an unknown vehicle is asked about', async () => {
  const app = await withWagon();
  await storeVehicle(app, 'seat', { plate: '0001 AAA' });
  const flow = await startImport(app, files.DRIVVO_WEB, { openedFrom: 'wagon' });
  expect(flow.state.get().preview.open).toBe('vehicle');
  await flow.answer({ destinations: { 'moto/0002bbb': { to: 'nowhere' } } });
  await flow.save();
  const [wagon, seat] = await storedGarage(app);
  expect(wagon.rows).toEqual([]);
  expect(seat.rows).toMatchObject([
    { odometer: 55861, unit: 'mi' },
    { odometer: 55986, fuelUnit: 'l' },
  ]);
});

test('nothing is stored while a question is open', async () => {
  const app = await withWagon();
  const flow = await startImport(app, 'Date;Work;Cost;Invoice\n01/02/2024;Clutch;1.250;A-7');
  const answers = {
    columns: { roles: { 3: 'none' } },
    dateOrder: { dateOrder: 'dmy' },
    decimalSign: { decimalSign: ',', currencies: { '': 'E' } },
    currency: { currencies: { '': 'EUR' } },
  };
  for (const [question, answer] of Object.entries(answers)) {
    expect(await flow.save()).toBe(false);
    expect(flow.state.get().problem.key).toBe(`transfer.open.${question}`);
    await flow.answer(answer);
  }
  await flow.save();
  expect(await storedRows(app)).toMatchObject([{ date: '2024-02-01', costMinor: 125000, currency: 'EUR' }]);
});

test.each(['FUELIO', 'DRIVVO_WEB'])('repeating %s adds no entry and no vehicle', async (name) => {
  const app = await openTestVault();
  await importFile(app, files[name], { currencies: { '': 'EUR' } });
  const before = await storedGarage(app);
  await importFile(app, files[name]);
  expect(await storedGarage(app)).toEqual(before);
});

test('equal rows in one file all count, and a later file adds only what is new', async () => {
  const app = await withWagon();
  await importFile(app, sheet(TOLL, TOLL));
  const plan = await importFile(app, sheet(`${TOLL}Way back`, TOLL, TOLL));
  expect(reasons(plan)).toEqual([
    [3, 'duplicate'],
    [4, 'duplicate'],
  ]);
  expect((await storedRows(app)).map(({ notes }) => notes).sort()).toEqual(['', '', 'Way back']);
});

test('an entry whose notes were edited is not imported again', async () => {
  const app = await withWagon();
  await importFile(app, sheet(TOLL));
  await app.vault.write((sql) => sql.update(services).set({ notes: 'Bay Bridge' }));
  expect(reasons(await importFile(app, sheet(TOLL)))).toEqual([[2, 'duplicate']]);
});

test('neither a double tap nor a second preview stores a row twice', async () => {
  const app = await withWagon();
  const [first, second] = [await startImport(app, sheet(TOLL)), await startImport(app, sheet(TOLL))];
  await Promise.all([first.save(), first.save(), second.save()]);
  expect(await storedRows(app)).toHaveLength(1);
});

test('rows that run backwards are imported and pointed out, and a planned one is not', async () => {
  const app = await withWagon();
  await importFile(app, sheet('2025-01-10,500,Oil,,'));
  const plan = await importFile(
    app,
    sheet('2025-04-01,800,Oil,,', '2025-03-01,900,Oil,,', '2025-01-01,600,Oil,,', '2028-01-01,5000,Oil,,'),
  );
  expect(plan.backwards).toMatchObject([
    { row: 4, earlier: { odometer: 600 }, later: { odometer: 500 } },
    { row: 2, earlier: { odometer: 900 }, later: { odometer: 800 } },
  ]);
  expect(reasons(plan)).toEqual([[5, 'future']]);
  expect(await storedRows(app)).toHaveLength(4);
});

test('10,000 rows import with progress', async () => {
  const app = await withWagon();
  const flow = await startImport(app, manyRows(10_000));
  const seen = [];
  flow.progress.subscribe(() => seen.push(flow.progress.get()));
  await flow.save();
  expect(seen.length).toBeGreaterThan(20);
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect(seen.at(-1)).toBe(1);
  expect(await storedRows(app)).toHaveLength(10_000);
}, 60_000);

test('of two quick answers, the later one is previewed', async () => {
  const flow = await startImport(await withWagon(), manyRows(900));
  await Promise.all([flow.answer({ currencies: { '': 'GBP' } }), flow.answer({ currencies: { '': 'JPY' } })]);
  expect(flow.state.get().preview.summary.service.totals).toEqual([{ minor: 9000, currency: 'JPY' }]);
});

test('a file picked while the app locked is previewed after unlocking, and a lock does not stop the saving', async () => {
  const app = await withWagon();
  await app.session.close();
  const starting = startImport(app, manyRows(900));
  await app.session.open();
  const flow = await starting;

  let locking;
  flow.progress.subscribe(() => (locking ??= flow.progress.get() > 0 ? app.session.close() : undefined));
  expect(await flow.save()).toBe(true);
  await locking;
  expect(app.session.state.get().status).toBe('closed');
  await app.session.open();
  expect(await storedRows(app)).toHaveLength(900);
});

test('on a full phone nothing is added, and the same preview imports once there is room', async () => {
  const app = await withWagon();
  const flow = await startImport(app, manyRows(900));
  app.controls.setStorageFull(true);
  await flow.save();
  expect(flow.state.get().problem.key).toBe('problems.storageFull');
  expect(await storedRows(app)).toEqual([]);
  app.controls.setStorageFull(false);
  await flow.save();
  expect(await storedRows(app)).toHaveLength(900);
});

test.each([
  ['a history', sheet(TOLL), undefined],
  ['a picture', Buffer.from([0xff, 0xd8, 0xff]), 'transfer.problems.notUtf8'],
  ['a file past 20 MB', Buffer.alloc(20_000_001, 'a'), 'transfer.problems.tooLarge'],
])('the picked copy of %s is removed', async (_what, content, problem) => {
  const app = await withWagon();
  const reading = jest.spyOn(app.device.files, 'read');
  const flow = await startImport(app, content);
  expect(flow.state.get().problem?.key).toBe(problem);
  expect(reading).toHaveBeenCalledTimes(content.length > 20e6 ? 0 : 1);
  expect(fileNames(app.phone.folder).filter((name) => name.startsWith('cache/'))).toEqual([]);
});
