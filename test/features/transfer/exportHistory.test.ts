import fc from 'fast-check';
import Papa from 'papaparse';

import { addReadings } from '@/src/features/maintenance/data/readingRepository';
import { addServices } from '@/src/features/maintenance/data/serviceRepository';
import { FUEL_UNITS, NO_FUEL } from '@/src/features/maintenance/domain/LogEntry';
import { exportHistory } from '@/src/features/transfer/application/exportHistory';
import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';
import { plusDays } from '@/src/shared/day';
import { MAX_ODOMETER } from '@/src/shared/distance';
import { openTestVault } from '@/test/support/testVault';

import { service, storeVehicle } from '../vehicles/garageSteps';
import { importFile, startImport } from './steps';

const localizer = (language, region) =>
  createLocalizer({ languages: [language], region, currency: null, uses24HourClock: null }, language);

async function exported(app, language = 'en', region = 'US', vehicleId = undefined) {
  await exportHistory(app, localizer(language, region), vehicleId);
  return Buffer.from(app.controls.shared().at(-1).bytes);
}

/** Every column of both logs, with the plate in place of the ids. */
const logsOf = ({ vault }) =>
  vault.read(async (_, connection) => {
    const query = (table) =>
      connection.query(`SELECT log.*, plate, unit FROM ${table} log JOIN vehicles ON vehicles.id = vehicle_id`);
    return [...(await query('readings')), ...(await query('services'))]
      .map((row) => JSON.stringify(row.slice(2)))
      .sort();
  });

const AWKWARD = [
  '=1+1',
  "'=1+1",
  "''",
  '+49 30',
  '-5',
  '@home',
  '"',
  ', "a" b',
  ';',
  '\t',
  '|',
  'Total',
  'Date',
  'Fuel',
  'Parking',
  '## Log',
  'sep=;',
  '01/02/2024',
  'Ölwechsel 🔧',
  ' ',
];
const text = (...more) =>
  fc
    .array(fc.oneof(fc.constantFrom(...AWKWARD, ...more), fc.string()), { maxLength: 4 })
    .map((parts) => parts.join('').trim());

const logged = {
  vehicleId: fc.constantFrom('wagon', 'van'),
  date: fc.nat(12_000).map((days) => plusDays('2027-01-07', -days)),
};
const priced = {
  ...logged,
  odometer: fc.option(fc.nat(MAX_ODOMETER)),
  costMinor: fc.option(fc.nat(999_999_999)),
  currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
};
const services = fc.record({
  ...priced,
  serviceType: text().filter(Boolean),
  shop: text(),
  notes: text('\n'),
  otherExpense: fc.boolean(),
});
const readings = fc.oneof(
  fc
    .record({ ...logged, odometer: fc.oneof(fc.constant(0), fc.nat(MAX_ODOMETER)), note: text('\n') })
    .map((reading) => ({ ...reading, ...NO_FUEL })),
  fc.record({
    ...priced,
    note: text('\n'),
    fuelQuantity: fc.option(fc.integer({ min: 1, max: 2_000_000 }).map((thousandths) => thousandths / 1000)),
    fuelUnit: fc.constantFrom(...FUEL_UNITS),
    fullTank: fc.boolean(),
    missedFillUp: fc.boolean(),
  }),
);

const withIds = (rows) => rows.map((row, id) => ({ ...row, id: String(id) }));

test.each([
  ['en', 'US'],
  ['de', 'DE'],
  ['es', 'MX'],
  ['tr', 'TR'],
])(
  'an export in %s-%s imports back unchanged with no question, and adds nothing where it came from',
  async (language, region) => {
    const app = await openTestVault();
    const empty = () => app.vault.write((_, connection) => connection.exec('DELETE FROM vehicles'));
    await fc.assert(
      fc.asyncProperty(fc.array(services, { minLength: 1 }), fc.array(readings), async (someServices, someReadings) => {
        await empty();
        await storeVehicle(app, 'wagon', { nickname: '=Wagon', plate: 'KT-482' });
        await storeVehicle(app, 'van', { plate: 'B RV 77', unit: 'km' });
        await app.vault.write(async (sql) => {
          await addServices(sql, withIds([...someServices, someServices[0]]));
          await addReadings(sql, withIds(someReadings));
        });
        const original = await logsOf(app);
        const file = await exported(app, language, region);

        const { history, summary, open } = (await startImport(app, file)).state.get().preview;
        expect({ open, added: summary.count, ...history.questions }).toEqual({
          open: null,
          added: 0,
          currencyMarks: new Set(),
        });
        await empty();
        await importFile(app, file);
        expect(await logsOf(app)).toEqual(original);
      }),
      { seed: 9, numRuns: 15 },
    );
  },
  60_000,
);

test('no cell of an export starts a formula', async () => {
  const app = await openTestVault();
  await storeVehicle(app, 'wagon', { nickname: '@wagon', plate: '+1' });
  const oil = service('oil', { serviceType: '-2+3', shop: 'a;=B2', notes: '=1+1\nsecond line', costMinor: 8450 });
  await app.vault.write((sql) => addServices(sql, [oil]));
  const csv = String(await exported(app));
  expect(csv).toMatch(/^\uFEFFVehicle,.*"a;=B2"/s);
  expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
    Vehicle: "'@wagon",
    Plate: "'+1",
    'Service type': "'-2+3",
    Notes: "'=1+1\nsecond line",
    Cost: '84.50',
  });
  expect(String(await exported(app, 'de', 'DE'))).toContain(';84,50;USD;');
});

test('a vehicle without history exports nothing, not even that of the others', async () => {
  const app = await openTestVault();
  await storeVehicle(app, 'wagon');
  await storeVehicle(app, 'van');
  await app.vault.write((sql) => addServices(sql, [service('oil')]));
  await expect(exported(app, 'en', 'US', 'van')).rejects.toMatchObject({ key: 'transfer.problems.nothingToExport' });
});
