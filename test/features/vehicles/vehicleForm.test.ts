import { vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { vehicleInput, vehicleSchema } from '@/src/features/vehicles/domain/vehicleForm';
import { readMessage } from '@/src/shared/fieldRules';

const parse = (typed) =>
  vehicleSchema('2027-12-31').safeParse({ ...vehicleInput({ unit: 'km' }), plate: 'KT-482', ...typed });

const problems = (typed) =>
  parse(typed).error?.issues.map((issue) => [issue.path[0], readMessage(issue.message)]) ?? [];

test('only the plate is required', () => {
  expect(parse({}).data).toEqual({
    plate: 'KT-482',
    nickname: '',
    make: '',
    model: '',
    year: null,
    vin: '',
    unit: 'km',
  });
  expect(problems({ plate: '  ' })).toEqual([['plate', { key: 'vehicles.form.plateRequired' }]]);
});

test.each(['1900', ' 2019 ', '2028'])('%p is a year', (year) => {
  expect(parse({ year }).data.year).toBe(Number(year));
});

test.each(['1899', '2029', '19', '2e3', '2019.5', 'next'])('%p is refused with the range', (year) => {
  expect(problems({ year })).toEqual([
    ['year', { key: 'vehicles.form.yearRange', values: { first: '1900', last: '2028' } }],
  ]);
});

test('a nickname has at most 40 characters', () => {
  expect(problems({ nickname: 'x'.repeat(40) })).toEqual([]);
  expect(problems({ nickname: 'x'.repeat(41) })).toEqual([
    ['nickname', { key: 'common.field.tooLong', values: { count: 40 } }],
  ]);
});

test('a plate and a VIN read the same however they are typed', () => {
  expect(parse({ plate: ' kt-482 ', vin: '4s4 bsanc2-k3204811' }).data).toMatchObject({
    plate: 'KT-482',
    vin: '4S4BSANC2K3204811',
  });
});

test('a vehicle is titled by nickname, else make and model, else plate', () => {
  const vehicle = { nickname: 'Wagon', make: 'Subaru', model: 'Outback', plate: 'KT-482' };
  expect(vehicleTitle(vehicle)).toBe('Wagon');
  expect(vehicleTitle({ ...vehicle, nickname: '' })).toBe('Subaru Outback');
  expect(vehicleTitle({ ...vehicle, nickname: '', make: '' })).toBe('Outback');
  expect(vehicleTitle({ ...vehicle, nickname: '', make: '', model: '' })).toBe('KT-482');
});
