import fc from 'fast-check';

import { economyOf, joinStretches, stretchesOf } from '@/src/features/maintenance/domain/economy';

import { fillUp, reading } from './log';

const fill = (odometer, quantity, changes?) => fillUp('2026-01-01', odometer, quantity, changes);
const stretches = (...oldestFirst) => [...stretchesOf(oldestFirst.reverse()).values()];
const mpg = (...oldestFirst) =>
  stretches(...oldestFirst).map((stretch) => Number(economyOf(stretch, 'mi').value.toFixed(2)));

test('economy runs from one full tank to the next, with the partial fills between them', () => {
  const partial = { fullTank: false };
  expect(mpg(fill(1000, 12))).toEqual([]);
  expect(mpg(fill(900, 3, partial), fill(1000, 12), reading('2026-01-01', 1100), fill(1300, 10))).toEqual([30]);
  expect(mpg(fill(1000, 12), fill(1200, 5, partial), fill(null, 5), fill(1500, 10), fill(1600, 2, partial))).toEqual([
    25,
  ]);
});

test.each([
  ['a missed fill-up', fill(1600, 10, { missedFillUp: true })],
  ['a fill-up without a quantity', fill(1600, null)],
])('%s gives no figure, and counting starts afresh', (_, gap) => {
  expect(mpg(fill(1000, 12), gap, fill(1880, 10))).toEqual([28]);
});

test('an odometer that stands still or runs backwards gives no figure', () => {
  expect(mpg(fill(1000, 12), fill(1000, 1), fill(900, 10))).toEqual([]);
});

test('liters and gallons fill one tank, and a battery is another', () => {
  const [litres, charge] = [{ fuelUnit: 'l' }, { fuelUnit: 'kWh' }];
  const joined = joinStretches(
    stretches(fill(0, 1), fill(0, 1, charge), fill(40, 10, charge), fill(300, 37.854, litres), fill(600, 10)),
  );
  expect(joined.map((stretch) => economyOf(stretch, 'mi'))).toEqual([
    { measure: 'miPerKwh', value: 4 },
    { measure: 'mpg', value: expect.closeTo(30) },
  ]);
});

test.each([
  ['km', 'l', 'lPer100', 8],
  ['km', 'kWh', 'kwhPer100', 8],
  ['mi', 'l', 'ukMpg', 56.83],
  ['mi', 'ukGal', 'ukMpg', 12.5],
])('500 %s on 40 %s is shown as %s', (unit, fuelUnit, measure, value) => {
  expect(economyOf({ distance: 500, quantity: 40, fuelUnit }, unit)).toEqual({ measure, value: expect.closeTo(value) });
});

test('a car that always does 25 mpg shows 25 mpg, however it is filled', () => {
  const stops = fc.array(fc.record({ miles: fc.integer({ min: 1, max: 400 }), fullTank: fc.boolean() }));
  fc.assert(
    fc.property(stops, (trip) => {
      let [odometer, missing] = [0, 0];
      const fills = trip.map(({ miles, fullTank }) => {
        odometer += miles;
        missing += miles / 25;
        const quantity = fullTank ? missing : missing / 2;
        missing -= quantity;
        return fill(odometer, quantity, { fullTank });
      });
      expect(mpg(fill(0, 9), ...fills)).toEqual(trip.filter(({ fullTank }) => fullTank).map(() => 25));
    }),
    { seed: 482 },
  );
});
