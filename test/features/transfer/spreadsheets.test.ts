import fc from 'fast-check';

import { ProblemError } from '@/src/shared/problem';

import * as files from './files';
import { column, read, reasons } from './read';

const dated = (...dates) => ['Date;Work', ...dates.map((date) => `${date};Oil`)].join('\n');
const priced = (...costs) => ['Date;Work;Cost', ...costs.map((cost) => `2025-03-14;Oil;${cost}`)].join('\n');

describe('headings', () => {
  test.each([
    'SERVICE DATE;Odometer [km];Work done;Total (EUR);Garage;Comments',
    'Datum;KM-Stand;Durchgeführte Arbeiten;Preis in €;WERKSTATT;Bemerkung',
    'fecha;Kilometraje;Descripcion;Importe €;Taller;Observaciones',
    'TARİH;Kilometre;YAPILAN İŞLEM;Tutar (Euro);Servis;Notlar',
  ])('%s', async (headings) => {
    const history = await read(`${headings}\n2025-03-14;52.000;Oil;89,90;Lee;Synthetic`);
    expect(history.rows).toMatchObject([
      { odometer: 52000, unit: 'km', work: 'Oil', costMinor: 8990, currency: 'EUR', shop: 'Lee', notes: 'Synthetic' },
    ]);
    expect(history.questions).toEqual({ currencyMarks: new Set() });
  });

  test.each([
    ['in another language', 'Päivä;Lukema;Työ;Hinta\n'],
    ['that are missing', ''],
  ])('%s are asked about', async (_what, headings) => {
    const text = `${headings}14.3.2025;52000;Öljyt;89,90`;
    const open = await read(text);
    expect(open.columns.map(({ role }) => role)).toEqual(['date', null, null, null]);
    expect(open.rows).toEqual([]);
    const answered = await read(text, { roles: { 1: 'odometer', 2: 'work', 3: 'cost' } });
    expect(answered.rows).toMatchObject([{ date: '2025-03-14', odometer: 52000, work: 'Öljyt', costMinor: 8990 }]);
  });

  test('a price beside liters is asked about, unless a total says that it is per liter', async () => {
    expect((await read('Date,Liters,Price\n2025-03-14,40,1.5')).columns[2].role).toBeNull();
    expect(
      column(await read('Date,Liters,Price,Total\n2025-03-14,40,1.5,59\n2025-03-20,10,1.5,'), 'costMinor'),
    ).toEqual([5900, 1500]);
  });

  test('parts and labor add up, and another column goes into the notes with its name', async () => {
    const { rows } = await read('Date,Work,Parts,Labor,Invoice\n2025-03-14,Brakes,120.10,80.20,A-7', {
      roles: { 2: 'cost', 3: 'cost', 4: 'notes' },
    });
    expect(rows).toMatchObject([{ costMinor: 20030, notes: 'Invoice: A-7' }]);
  });

  test('trip lengths are not taken for the odometer, nor a total of miles for a cost', async () => {
    const { columns } = await read(
      'Date,Miles,Total miles\n2025-03-01,310,310\n2025-03-08,280,590\n2025-03-14,330,920',
    );
    expect(columns.map(({ role }) => role)).toEqual(['date', null, null]);
  });

  test('in a fuel log, a cost without a quantity is still a fill-up', async () => {
    expect(column(await read('Date,Liters,Cost\n2025-03-01,40,60\n2025-03-14,,55'), 'kind')).toEqual([
      'fillUp',
      'fillUp',
    ]);
  });

  test('one sheet can mix every kind of entry', async () => {
    const history = await read(`Date,Odometer,What,Liters,Cost
      2025-03-14,100,Fuel,40,60
      2025-03-15,200,Oil change,4.5,70
      2025-03-16,,Airport parking,,30
      2025-03-17,300,,,`);
    expect(column(history, 'kind')).toEqual(['fillUp', 'service', 'expense', 'reading']);
  });
});

describe('dates', () => {
  test.each([
    '2025-03-14',
    '2025/3/14',
    '20250314',
    '14.03.2025',
    '14. 3. 25',
    '3/14/25',
    '14/03/2025 23:59',
    '3/14/2025 11:05:00 PM',
    '2025-03-14T23:30:00-08:00',
    '14-Mar-25',
    '14MAR2025',
    'Friday, March 14th, 2025',
    '14. März 2025',
    'Fr, 14.03.2025',
    '14 de marzo de 2025',
    '14 MART 2025 Cuma',
    '45730',
    '45730,99',
  ])('%s', async (date) => {
    expect(column(await read(dated(date)), 'date')).toEqual(['2025-03-14']);
  });

  test('one telling date settles the order of the whole file', async () => {
    expect(column(await read(dated('01/02/2024', '13/02/2024')), 'date')).toEqual(['2024-02-01', '2024-02-13']);
    expect(column(await read(dated('01/02/2024', '02/13/2024')), 'date')).toEqual(['2024-01-02', '2024-02-13']);
  });

  test('an open order is asked with a date that shows the difference, never guessed', async () => {
    const text = dated('05/05/2024', '01/02/2024');
    const open = await read(text);
    expect(column(open, 'date')).toEqual(['2024-05-05', null]);
    expect(open.questions.dateOrder).toEqual({
      example: '01/02/2024',
      options: [
        { order: 'dmy', day: '2024-02-01' },
        { order: 'mdy', day: '2024-01-02' },
      ],
    });
    expect(column(await read(text, { dateOrder: 'mdy' }), 'date')).toEqual(['2024-05-05', '2024-01-02']);
  });

  test('a file that uses both orders is asked about its unclear dates', async () => {
    expect(column(await read(dated('13/02/2024', '02/14/2024', '01/02/2024')), 'date')).toEqual([
      '2024-02-13',
      '2024-02-14',
      null,
    ]);
  });
});

describe('amounts', () => {
  test.each([
    ['1.234,56 €', 123456, 'EUR'],
    ['£1,234.56', 123456, 'GBP'],
    ['1\u00a0234,5 TL', 123450, 'TRY'],
    ['JPY 12000', 12000, 'JPY'],
    ['ca. 80,-', 8000, ''],
    ['1.2345E+03', 123450, ''],
    ['Warranty', 0, ''],
    ['$ -', null, ''],
  ])('%s', async (cost, costMinor, currency) => {
    expect((await read(priced(cost))).rows).toMatchObject([{ costMinor, currency }]);
  });

  test('other numbers of the file say what 1.250 is', async () => {
    expect(column(await read(priced('1.250', '9,90')), 'costMinor')).toEqual([125000, 990]);
    expect(column(await read(priced('1.250', '9.90')), 'costMinor')).toEqual([125, 990]);
    expect(column(await read('Date;km;Cost\n2025-03-14;52.000;1.250'), 'costMinor')).toEqual([125000]);
  });

  test('when nothing says so, the driver is asked', async () => {
    expect((await read(priced('80', '1.250'))).questions.decimalSign).toEqual({ example: '1.250' });
    expect(column(await read(priced('80', '1.250'), { decimalSign: ',' }), 'costMinor')).toEqual([8000, 125000]);
  });

  test('each unclear sign is a question of its own', async () => {
    expect((await read(priced('5 €', '$6', '70 kr', '8'))).questions.currencyMarks).toEqual(new Set(['$', 'kr', '']));
  });
});

test('each row that cannot be read is skipped with its reason, and the rest is kept', async () => {
  const history = await read(`Date,Odometer,Work,Cost,Shop
2025-03-14,100,Oil,50,Total
,200,Brakes,60,
2025-02-30,200,Brakes,60,
2025-03-15,52k,Brakes,60,
2025-03-15,200,Brakes,#REF!,
2025-03-15,200,Refund,-60,
2025-03-15,52,000,Brakes,60,Lee
2025-03-15,,,,
Date,Odometer,Work,Cost,Shop
,,Subtotal,170,
2025-03-16,61.35,Brakes,60,`);
  expect(column(history, 'shop')).toEqual(['Total']);
  expect(reasons(history)).toEqual([
    [3, 'noDate'],
    [4, 'badDate'],
    [5, 'badOdometer'],
    [6, 'badCost'],
    [7, 'income'],
    [8, 'extraCells'],
    [9, 'onlyDate'],
    [11, 'total'],
    [12, 'badOdometer'],
  ]);
});

test('a description too long for a service type is kept whole in the notes', async () => {
  const long = 'Replaced a part. '.repeat(20).trim();
  const [{ work, notes }] = (await read(`Date,Work\n2025-03-14,${long}`)).rows;
  expect(work).toHaveLength(200);
  expect(notes).toBe(long);
});

test.each([
  ['Windows-1252', Buffer.from('Datum;Arbeit\n14.03.2025;Ölwechsel', 'latin1'), 'notUtf8'],
  ['UTF-16', Buffer.from('\uFEFFDate,Work\n2025-03-14,Oil', 'utf16le'), 'notUtf8'],
  ['an empty file', '', 'empty'],
  ['headings alone', 'Date,Work\n', 'empty'],
  ['an address book', 'Name,Phone\nLee,555 0100', 'noHistory'],
  ['a quote that swallows rows', 'Date,Work\n2025-03-14,"Oil\n2025-03-15,Brakes\n', 'openQuote'],
])('%s is refused with its cause', async (_what, content, problem) => {
  await expect(read(content)).rejects.toMatchObject({ key: `transfer.problems.${problem}` });
});

test('a damaged file gives rows that the vault can hold, or a message', async () => {
  const damage = fc.tuple(fc.nat(), fc.nat(30), fc.constantFrom('', '"', ',', ';', '\n', '-', '9999999999', '#', '.'));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(files)),
      fc.array(damage, { maxLength: 4 }),
      async (clean, cuts) => {
        const text = cuts.reduce(
          (so, [at, length, put]) => so.slice(0, at % so.length) + put + so.slice((at % so.length) + length),
          clean,
        );
        const { rows } = await read(text).catch((error) =>
          error instanceof ProblemError ? { rows: [] } : Promise.reject(error),
        );
        const numbers = rows.flatMap(({ odometer, costMinor }) => [odometer ?? 0, costMinor ?? 0]);
        expect(numbers.filter((number) => !Number.isSafeInteger(number) || number < 0)).toEqual([]);
      },
    ),
    { seed: 9, numRuns: 200 },
  );
});
