import fc from 'fast-check';

import { currencyNamed } from '@/src/shared/currencies';
import { convertDistance } from '@/src/shared/distance';
import {
  fromScaled,
  inferDecimalSign,
  readDecimal,
  readFractional,
  readThousands,
  toNumber,
  toScaled,
} from '@/src/shared/typedNumbers';

const SEED = { seed: 482 };

test.each([
  ['9,99', 9.99],
  ['1.234,56', 1234.56],
  ['$1,234.56', 1234.56],
  ['1 234,5 €', 1234.5],
  ['1\u202f234,56\u00a0€', 1234.56],
  ['CHF 1’234.50', 1234.5],
  ['1,23,456.70', 123456.7],
  ['1.234.567', 1234567],
  ['0,125', 0.125],
  ['1234.567', 1234.567],
  ['.5', 0.5],
  ['12.', 12],
  ['120,-', 120],
  ['Rs.500', 500],
  ['-$4.20', -4.2],
  ['($4.20)', -4.2],
  ['  007 ', 7],
  ['450 Kč', 450],
])('%s is %d under either decimal sign', (text, value) => {
  for (const sign of [undefined, '.', ',']) expect(toNumber(readDecimal(text, sign))).toBe(value);
});

test.each([
  'abc',
  '1.2.3',
  '1,23,4',
  '12 34',
  '1e5',
  '52k',
  '$1.2K',
  '10-20',
  '1,234.567,8',
  '1.234 567,8',
  '9'.repeat(41),
])('%s is not a number', (text) => expect(readDecimal(text, '.')).toBe('notANumber'));

test('a lone separator before three digits is ambiguous until something settles it', () => {
  expect(['1,234', '1.234', ' '].map((text) => readDecimal(text))).toEqual(['ambiguous', 'ambiguous', 'empty']);
  expect(['.', ','].map((sign) => toNumber(readDecimal('30.000', sign)))).toEqual([30, 30000]);
  expect(['52,000', '52.000', '52 000'].map((text) => toNumber(readThousands(text)))).toEqual([52000, 52000, 52000]);
  expect(['12,345', '12.345'].map((text) => toNumber(readFractional(text)))).toEqual([12.345, 12.345]);
});

test('a column shows its decimal sign, unless it leaves it open or disagrees', () => {
  expect(inferDecimalSign(['52.000', '', '89,90 €', '14.03.2025'])).toBe(',');
  expect(inferDecimalSign(['1,234', '1,234,567'])).toBe('.');
  expect(inferDecimalSign(['1,234', '12'])).toBeUndefined();
  expect(inferDecimalSign(['9,99', '9.99'])).toBeUndefined();
});

test('scaling rounds the digits, not a float', () => {
  expect(['1.0050', '8.1650', '-0.0050', '0.0049'].map((text) => toScaled(readDecimal(text), 2))).toEqual([
    101, 817, -1, 0,
  ]);
});

test('any amount reads back exactly, as any locale or a form field writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'tr-TR', 'en-IN', 'pt-BR');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e12 }), locales, (cents, locale) => {
      const written = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(cents / 100);
      for (const text of [written, fromScaled(cents, 2, ','), fromScaled(cents, 2, '.')]) {
        expect(toScaled(readDecimal(text), 2)).toBe(cents);
      }
    }),
    SEED,
  );
});

test('any text gives a finite number or a reason', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'019.,- $k'), maxLength: 9 }), (text) => {
      const read = readDecimal(text);
      expect(typeof read === 'string' || Number.isFinite(toNumber(read))).toBe(true);
    }),
    { ...SEED, numRuns: 2000 },
  );
});

test('a currency is known by its code or its sign, and a shared sign by what is expected', () => {
  expect([' eur', '€', 'tl', 'oil', 'constructor'].map((text) => currencyNamed(text))).toEqual([
    'EUR',
    'EUR',
    'TRY',
    undefined,
    undefined,
  ]);
  expect(['MXN', 'EUR'].map((expected) => currencyNamed('$', expected))).toEqual(['MXN', 'USD']);
});

test('miles survive a trip through whole kilometers', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), (miles) => {
      expect(Math.round(convertDistance(Math.round(convertDistance(miles, 'mi', 'km')), 'km', 'mi'))).toBe(miles);
    }),
    SEED,
  );
});
