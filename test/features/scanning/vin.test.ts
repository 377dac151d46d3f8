import fc from 'fast-check';

import { cleanVin, readVin, readVinBarcode } from '@/src/features/scanning/domain/vin';

const LETTER_VALUES = ['', 'AJ', 'BKS', 'CLT', 'DMU', 'ENV', 'FW', 'GPX', 'HY', 'RZ'];

/** Made-up VINs: puts the check digit in place of the underscore. */
function checked(vin) {
  const valueOf = (sign) =>
    Number(sign) ||
    Math.max(
      0,
      LETTER_VALUES.findIndex((letters) => letters.includes(sign)),
    );
  const sum = [...vin].reduce((total, sign, at) => total + valueOf(sign) * parseInt('8765432a098765432'[at], 11), 0);
  return vin.replace('_', sum % 11 === 10 ? 'X' : String(sum % 11));
}

const OUTBACK = checked('4S4BSANC_K3204811');

test.each([
  ['built in North America', OUTBACK, 'Subaru', 2019, true],
  ['from the first round of year codes', checked('1FTYR10D_4PA63104'), 'Ford', 2004, true],
  ['imported to North America', checked('JTDKARFU_L3100200'), 'Toyota', 2020, true],
  ['of a maker that is not listed', checked('1XKWDB9X_YJ100200'), null, 2000, true],
  ['with a typo', OUTBACK.replace('811', '812'), 'Subaru', 2019, false],
  ['from Europe', 'WVWZZZ1KZ8W100200', 'Volkswagen', null, false],
  ['from Europe that passes by chance', checked('VF3LBYHZ_KS100200'), 'Peugeot', null, true],
])('a VIN %s', (_, vin, make, year, checkDigitValid) => {
  expect(readVin(vin, 2027)).toEqual({ vin, make, year, checkDigitValid });
});

test('no year beyond next year is suggested', () => {
  expect(readVin(checked('4S4BSANC_W3204811'), 2027).year).toBe(2028);
  expect(readVin(checked('4S4BSANC_X3204811'), 2027).year).toBe(1999);
});

test.each([
  `I${OUTBACK}`,
  ` ${OUTBACK.toLowerCase()} `,
  OUTBACK.replace(/(...)(.{6})/, '$1-$2 '),
  OUTBACK.replace('04811', 'O48II'),
])('%j is the same VIN', (typed) => expect(cleanVin(typed)).toBe(OUTBACK));

test('an older, shorter number is kept as typed and suggests nothing', () => {
  expect(cleanVin('oi-5f08c 1234')).toBe('OI-5F08C 1234');
  expect(readVin('OI-5F08C 1234', 2027)).toBeNull();
});

test('a label’s code gives its VIN among other fields', () => {
  expect(readVinBarcode(`12345678901234567,I${OUTBACK},2019,K1X`, 2027).vin).toBe(OUTBACK);
  expect(readVinBarcode('P225/60R18 100H', 2027)).toBeNull();
});

test('any one wrong digit in the serial number fails the check', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-HJ-NPR-Z\d]{8}_[A-HJ-NPR-Z]{2}\d{6}$/),
      fc.nat(5),
      fc.nat(8),
      (blank, at, by) => {
        const signs = [...checked(blank)];
        expect(readVin(signs.join(''), 2027).checkDigitValid).toBe(true);
        signs[11 + at] = String((Number(signs[11 + at]) + by + 1) % 10);
        expect(readVin(signs.join(''), 2027).checkDigitValid).toBe(false);
      },
    ),
    { seed: 17, numRuns: 300 },
  );
});
