import fc from 'fast-check';

import { readingSchema, readingTexts, serviceSchema, serviceTexts } from '@/src/features/maintenance/domain/entryForms';
import { NO_FUEL } from '@/src/features/maintenance/domain/LogEntry';
import { scheduleSchema, scheduleTexts } from '@/src/features/maintenance/domain/scheduleForm';
import { suggestTypes } from '@/src/features/maintenance/domain/suggestions';

import { fillUp, service } from './log';

const US = { today: '2026-07-01', unit: 'mi', currency: 'USD', decimalSign: '.' };
const GERMANY = { ...US, unit: 'km', currency: 'EUR', decimalSign: ',' };

/** The values, or else each field's error. */
function submit(schema, texts) {
  const { data, error } = schema.safeParse(texts);
  return (
    data ??
    Object.fromEntries(
      error.issues.map(({ path, message }) => [path.join('.'), message.replace('maintenance.errors.', '')]),
    )
  );
}

const submitService = (typed, setting = US) =>
  submit(serviceSchema(setting, null), { ...serviceTexts(setting, null, 'Oil change'), odometer: '1', ...typed });

const submitCost = (amount, setting = US, currency = setting.currency) =>
  submitService({ price: { amount, currency } }, setting);

describe.each([
  ['American', US],
  ['German', GERMANY],
])('on an %s phone', (_, setting) => {
  test.each([
    ['9,99', 999],
    ['1.234,56', 123456],
    ['$1,234.56', 123456],
    ['19.9', 1990],
    ['0', 0],
    ['', null],
  ])('the cost "%s" is %s cents', (text, cents) => expect(submitCost(text, setting).price.costMinor).toBe(cents));

  test.each(['52,000', '52.000', '52 000', ' 52000.7', `52,000 ${setting.unit}`])(
    'the odometer "%s" is 52000',
    (odometer) => {
      expect(submitService({ odometer }, setting).odometer).toBe(52000);
    },
  );

  test('opening a fill-up and saving it changes nothing', () => {
    const currencies = fc.constantFrom('USD', 'JPY', 'KWD', 'DEM');
    fc.assert(
      fc.property(
        fc.nat(9_999_999),
        fc.integer({ min: 1, max: 200_000 }),
        fc.nat(999_999),
        currencies,
        (odometer, thousandths, costMinor, currency) => {
          const saved = fillUp('2026-02-03', odometer, thousandths / 1000, { costMinor, currency });
          const { fuel, ...values } = submit(
            readingSchema(setting, saved),
            readingTexts(setting, saved, { fuelUnit: 'l' }),
          );
          expect({ id: saved.id, vehicleId: 'wagon', ...values, ...fuel }).toEqual(saved);
        },
      ),
      { seed: 482 },
    );
  });
});

test('three digits behind the local thousands sign are thousands; behind the other sign they get a message', () => {
  expect(submitCost('1,234').price.costMinor).toBe(123400);
  expect(submitCost('1.234', GERMANY).price.costMinor).toBe(123400);
  expect(submitCost('1.234')).toEqual({ 'price.amount': 'unclearAmount' });
  expect(submitCost('1,000', GERMANY)).toEqual({ 'price.amount': 'unclearAmount' });
});

test('the currency comes from the locale, the field or the amount, and sets the decimals', () => {
  expect(submitCost('5', GERMANY).price).toEqual({ costMinor: 500, currency: 'EUR' });
  expect(submitCost('5,000', US, 'jpy').price).toEqual({ costMinor: 5000, currency: 'JPY' });
  expect(submitCost('89,90 €').price).toEqual({ costMinor: 8990, currency: 'EUR' });
  expect(submitCost('$20', US, 'CAD').price).toEqual({ costMinor: 2000, currency: 'CAD' });
  expect(submitCost('5', US, 'USF')).toEqual({ 'price.currency': 'currency' });
});

test.each([
  ['-5', 'amount'],
  ['free', 'amount'],
  ['50 each', 'amount'],
  ['12345678901', 'tooLarge'],
])('the cost "%s" is refused', (text, error) => expect(submitCost(text)).toEqual({ 'price.amount': error }));

test.each([
  ['', 'odometer'],
  ['52,00', 'unclearWholeNumber'],
  ['52k', 'wholeNumber'],
  ['-1', 'wholeNumber'],
  ['52000 km', 'wholeNumber'],
  ['10,000,000', 'tooLarge'],
])('the odometer "%s" is refused', (odometer, error) =>
  expect(submitService({ odometer })).toEqual({ odometer: error }),
);

test('every wrong field is named at once', () => {
  const typed = { date: '2026-07-02', odometer: '', serviceType: ' ', price: { amount: '?', currency: 'USD' } };
  expect(submitService(typed)).toEqual({
    date: 'futureDay',
    odometer: 'odometer',
    serviceType: 'serviceType',
    'price.amount': 'amount',
  });
});

test('an imported refund without an odometer, or an entry from a time zone ahead, can still be edited', () => {
  const saved = { ...service('2026-07-02', null), costMinor: -1500, receipts: [] };
  expect(submit(serviceSchema(US, saved), serviceTexts(US, saved))).toMatchObject({
    price: { costMinor: -1500 },
    date: '2026-07-02',
    odometer: null,
  });
});

test('a reading that is no fill-up ignores what its hidden fields hold', () => {
  const texts = readingTexts(US, null, { fuelUnit: 'usGal', filledUp: false });
  const withFuel = (fuel) =>
    submit(readingSchema(US, null), { ...texts, odometer: '10', fuel: { ...texts.fuel, ...fuel } });
  expect(withFuel({ quantity: '0' }).fuel).toEqual(NO_FUEL);
  expect(withFuel({ quantity: '0', filledUp: true })).toEqual({ 'fuel.quantity': 'quantity' });
});

test('a schedule needs a distance or months, and a service has only one', () => {
  const plan = (typed) =>
    submit(scheduleSchema(US, null, ['Oil change']), {
      ...scheduleTexts(US, null, 52000),
      serviceType: 'Wax',
      ...typed,
    });
  expect(plan({ everyDistance: '5,000' })).toMatchObject({
    everyDistance: 5000,
    everyMonths: null,
    startOdometer: 52000,
  });
  expect(plan({})).toEqual({ everyDistance: 'interval' });
  expect(plan({ everyMonths: '0' })).toEqual({ everyMonths: 'aboveZero' });
  expect(plan({ everyMonths: '6', serviceType: 'ölwechsel' })).toEqual({ serviceType: 'scheduled' });
});

test('suggestions complete what is typed, also after a comma, and stop once one is taken', () => {
  const complete = (typed) =>
    suggestTypes(typed, ['Ölwechsel', 'Bremsen', 'Bremsflüssigkeit']).map(({ completed }) => completed);
  expect(complete('')).toHaveLength(3);
  expect(complete('OL')).toEqual(['Ölwechsel']);
  expect(complete('Ölwechsel')).toEqual([]);
  expect(complete('Ölwechsel, ')).toEqual(['Ölwechsel, Bremsen', 'Ölwechsel, Bremsflüssigkeit']);
});
