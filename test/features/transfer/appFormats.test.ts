import Papa from 'papaparse';

import { readGrid } from '@/src/features/transfer/domain/formats/grid';

import * as files from './files';
import { column, read, reasons } from './read';

test('Fuelio: each tank has its unit, categories are looked up, and templates and income are no costs', async () => {
  const history = await read(files.FUELIO);
  expect(history.source).toBe('fuelio');
  expect(history.rows).toMatchObject([
    {
      kind: 'fillUp',
      date: '2025-08-21',
      odometer: 70900,
      unit: 'km',
      quantity: 12.125,
      fuelUnit: 'kg',
      costMinor: 1540,
      fullTank: true,
      missedFillUp: true,
    },
    {
      kind: 'fillUp',
      quantity: 38.5,
      fuelUnit: 'l',
      costMinor: 6430,
      fullTank: false,
      notes: 'Ring Road\nBefore the trip',
    },
    { kind: 'service', work: 'Bremsen', costMinor: 31280, notes: 'Wartung\nPads\nand discs' },
    { kind: 'expense', work: 'Péage', odometer: null, costMinor: 900 },
  ]);
  expect(reasons(history)).toEqual([
    [16, 'template'],
    [17, 'income'],
  ]);
  expect(history.questions).toEqual({ currencyMarks: new Set(['']) });
});

test('Drivvo on the phone: the broken heading is read, a second fuel counts, and one visit is one service', async () => {
  const history = await read(files.DRIVVO_PHONE);
  expect(history.rows).toMatchObject([
    {
      kind: 'fillUp',
      odometer: 31250,
      unit: 'mi',
      quantity: 12,
      fuelUnit: null,
      costMinor: 3840,
      fullTank: false,
      notes: 'Harbor Fuel\nLight came on',
    },
    { kind: 'fillUp', quantity: 10, fuelUnit: 'kWh', costMinor: 300, fullTank: true },
    { kind: 'expense', work: 'Bridge', odometer: null, notes: '' },
    {
      kind: 'service',
      work: 'Oil Change, Air Filter',
      costMinor: 7650,
      shop: 'Dock Street Auto',
      notes: 'Was clogged',
    },
    { kind: 'service', work: 'Wipers', costMinor: 1500 },
  ]);
  expect(history.questions.fuelUnit).toBe('gallon');
});

test.each([
  ['2019', 'Poznámka', 'Vzadu'],
  ['2025', 'Řidič,Platba,Poznámka,Název,Sleva', 'Eva,Karta,Vzadu,,0'],
])('Drivvo in a language we lack finds the notes of %s by their place', async (_year, headings, cells) => {
  const { rows } = await read(
    `##Service\nTachometr (km),Den,Celkem,Druh,Místo,${headings}\n5000,2025-01-20 10:00:00,900,Brzdy,Dílna,${cells}`,
  );
  expect(rows).toMatchObject([
    { date: '2025-01-20', odometer: 5000, unit: 'km', costMinor: 90000, work: 'Brzdy', shop: 'Dílna', notes: 'Vzadu' },
  ]);
});

test('Drivvo on the web: rows name their vehicle, 40.000 is forty, and the fuel unit is asked', async () => {
  const history = await read(files.DRIVVO_WEB);
  expect(history.rows).toMatchObject([
    { vehicleKey: 'azul/0001aaa', date: '2026-02-17', quantity: 40, costMinor: 6000, fullTank: true },
    { vehicleKey: 'moto/0002bbb', date: '2026-02-03', quantity: 6, fullTank: false },
    { vehicleKey: 'azul/0001aaa', date: '2026-02-05', work: 'Frenos', shop: 'Taller Sur', notes: 'Traseros' },
  ]);
  expect(history.vehicles.get('moto/0002bbb')).toMatchObject({ make: 'Honda', model: 'PCX', year: '2020' });
  expect(history.skipped).toEqual([{ row: 22, reason: 'otherSection', value: 'Ingreso' }]);
  expect(history.questions.fuelUnit).toBe('any');
});

test('fuelly.com fuel-ups: the price is per unit, and the trip is no odometer', async () => {
  expect((await read(files.FUELLY_FUEL)).rows).toMatchObject([
    { date: '2019-04-20', odometer: 15480, unit: 'km', fuelUnit: 'l', costMinor: 3560, fullTank: false },
    { date: '2019-04-02', odometer: null, costMinor: 4377, fullTank: true, missedFillUp: true, notes: 'holiday' },
  ]);
});

test('fuelly.com services: the price is the total, and buying the car is no service', async () => {
  const history = await read(files.FUELLY_SERVICES);
  expect(history.rows).toMatchObject([
    { date: '2019-06-11', work: 'Engine oil, Spark plugs', costMinor: 8800, unit: null },
    { work: 'Note', notes: 'Rattle at idle', costMinor: null },
  ]);
  expect(reasons(history)).toEqual([[4, 'vehiclePrice']]);
});

test('LubeLogger: each kind of file is read with no question about its columns', async () => {
  const fuel = await read(files.LUBELOGGER_FUEL);
  const odometer = await read('Date,InitialOdometer,Odometer,Notes,Tags\n21.03.2023,500,750,,');
  const service = await read(
    'Date,Description,Cost,Notes,Odometer,Tags\n21.03.2023,Batterie,"129,00 €",AGM,750,winter',
  );
  expect([fuel, odometer, service].flatMap(({ rows }) => rows)).toMatchObject([
    {
      kind: 'fillUp',
      date: '2023-03-04',
      quantity: 9.125,
      costMinor: 3120,
      fullTank: false,
      missedFillUp: true,
      notes: 'commute\nOctane: 91',
    },
    { kind: 'fillUp', date: '2023-03-19', fullTank: true },
    { kind: 'reading', odometer: 750 },
    { kind: 'service', work: 'Batterie', costMinor: 12900, currency: 'EUR', notes: 'AGM\nwinter' },
  ]);
  expect([fuel, odometer, service].flatMap(({ columns }) => columns).filter(({ role }) => !role)).toEqual([]);
  expect(fuel.questions).toEqual({ unit: true, fuelUnit: 'any', currencyMarks: new Set(['$']) });
});

function resaved(text, { delimiter = ',', cell = (value) => value, quotes = false }) {
  const rows = readGrid(text).map(({ cells }) => cells.map(cell));
  const width = Math.max(...rows.map(({ length }) => length)) + 2;
  const padded = [...rows, [], []].map((cells) => Array.from({ length: width }, (_, at) => cells[at] ?? ''));
  return Papa.unparse(padded, { delimiter, quotes });
}

const swapSigns = (cell) =>
  /^\$?[\d.,]+$/.test(cell) ? cell.replace(/[.,]/g, (sign) => (sign === '.' ? ',' : '.')) : cell;

const RESAVINGS = {
  'padded rows': (text) => resaved(text, {}),
  'tabs and quotes': (text) => resaved(text, { delimiter: '\t', quotes: true }),
  'semicolons and decimal commas': (text) => resaved(text, { delimiter: ';', cell: swapSigns }),
  'padded cells': (text) => resaved(text, { cell: (value) => ` ${value} ` }),
  'a BOM and a sep line': (text) => `\uFEFFsep=;\r\n${resaved(text, { delimiter: ';' })}`,
  'old Mac line ends': (text) => text.replaceAll('\n', '\r'),
  'a title': (text) => `Our car, all years\nSaved,2026-12-31\n\n${text}`,
};

describe.each(Object.entries(files))('%s', (_name, text) => {
  test.each(Object.entries(RESAVINGS))('reads the same with %s', async (_how, resave) => {
    const [clean, again] = [await read(text), await read(resave(text))];
    expect(column(clean, 'kind')).not.toEqual([]);
    expect(again.rows).toEqual(clean.rows.map((row) => ({ ...row, row: expect.any(Number) })));
    expect(again.skipped).toEqual(clean.skipped.map((skip) => ({ ...skip, row: expect.any(Number) })));
    expect(again.questions).toEqual(clean.questions);
  });
});

test('Fuelio: a renamed odometer heading gives the same odometer values', async () => {
  const expected = column(await read(files.FUELIO), 'odometer');
  expect(column(await read(files.FUELIO.replace('Odo (km)', 'Counter')), 'odometer')).toEqual(expected);
});
