import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';

const phone = (language, region, rest = {}) => ({
  languages: [language],
  region,
  currency: null,
  uses24HourClock: null,
  ...rest,
});
const american = createLocalizer(phone('en', 'US'), 'system');
const german = createLocalizer(phone('de', 'DE'), 'system');
const plainSpaces = (text) => text.replace(/\s/g, ' ');

describe('language', () => {
  test('is the first of the phone’s that the app speaks, else English', () => {
    expect(createLocalizer(phone('fr', 'CH', { languages: ['fr', 'de', 'en'] }), 'system').locale).toBe('de-CH');
    expect(createLocalizer(phone('ja', 'JP'), 'system').language).toBe('en');
  });

  test('when chosen, changes the words but not the region’s numbers', () => {
    const { t, format, region } = createLocalizer(phone('en', 'US'), 'tr');
    expect([t('common.save'), format.day('2027-01-27', 'long')]).toEqual(['Kaydet', '27 Ocak 2027']);
    expect(format.distance(52_000, region.unit)).toBe('52,000 mi');
  });
});

describe('placeholders', () => {
  test.each(['$&', "$' $` $$ $1", '%{total}', '{{total}}', '_#$#_', '<b>&"'])('keep %s literal', (typed) => {
    expect(american.t('common.step', { number: typed, total: 5 })).toBe(`Step ${typed} of 5`);
  });

  test('group the digits of a count, but not of a number such as a year', () => {
    expect(german.t('common.field.tooLong', { count: 10_000 })).toContain('10.000');
    expect(american.t('common.step', { number: 2027, total: 0 })).toBe('Step 2027 of 0');
  });
});

test.each([
  [phone('en', 'US', { currency: 'USD' }), { code: 'US', unit: 'mi', currency: 'USD', paper: 'letter' }],
  [phone('en', 'GB', { currency: 'GBP' }), { code: 'GB', unit: 'mi', currency: 'GBP', paper: 'a4' }],
  [phone('es', 'MX', { currency: 'MXN' }), { code: 'MX', unit: 'km', currency: 'MXN', paper: 'letter' }],
  [phone('tr', null), { code: 'TR', unit: 'km', currency: 'TRY', paper: 'a4' }],
])('the region of %j', (locale, region) => {
  expect(createLocalizer(locale, 'en').region).toEqual(region);
});

describe('format', () => {
  test('days and months', () => {
    const { day, month } = american.format;
    expect(['short', 'medium', 'long'].map((length) => day('2027-03-01', length))).toEqual([
      'Mar 1',
      'Mar 1, 2027',
      'March 1, 2027',
    ]);
    expect([month('2027-03-01', 'narrow'), month('2027-03-31', 'long')]).toEqual(['M', 'March 2027']);
    expect(createLocalizer(phone('en', 'GB'), 'system').format.day('2027-03-01')).toBe('1 Mar 2027');
  });

  test.each([
    [null, '12:05 AM'],
    [false, '12:05 AM'],
    [true, '00:05'],
  ])('local time with the 24-hour setting at %s', (uses24HourClock, time) => {
    const { format } = createLocalizer(phone('en', 'US', { uses24HourClock }), 'system');
    const instant = new Date(2027, 0, 7, 0, 5);
    expect(plainSpaces(format.time(instant))).toBe(time);
    expect(plainSpaces(format.dateTime(instant))).toBe(`Jan 7, 2027, ${time}`);
  });

  test('numbers', () => {
    expect(german.format.number(1234.5, 2)).toBe('1.234,50');
    expect(german.format.distance(52_000, 'km')).toBe('52.000 km');
    expect(createLocalizer(phone('ar', 'EG'), 'system').format.number(52)).toBe('52');
  });

  test('money, with as many decimals as its currency has', () => {
    expect(american.format.money({ minor: 112_640, currency: 'USD' })).toBe('$1,126.40');
    expect(american.format.money({ minor: 1500, currency: 'JPY' })).toBe('¥1,500');
    expect(plainSpaces(american.format.money({ minor: 1500, currency: 'KWD' }))).toBe('KWD 1.500');
    expect(plainSpaces(german.format.money({ minor: 999, currency: 'EUR' }))).toBe('9,99 €');
  });

  test('file sizes', () => {
    expect([0, 12, 999_000, 999_999, 12_340_000, 2e9].map(american.format.fileSize)).toEqual([
      '0 KB',
      '1 KB',
      '999 KB',
      '1.0 MB',
      '12.3 MB',
      '2.0 GB',
    ]);
  });
});
