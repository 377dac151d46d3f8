import { z } from 'zod/v3';

import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';
import { optionalDay, optionalText, readMessage, requiredDay, requiredText } from '@/src/shared/fieldRules';

const { t } = createLocalizer({ languages: ['en'], region: 'US', currency: 'USD', uses24HourClock: false }, 'en');

function refusal(schema, input) {
  const { key, values } = readMessage(schema.safeParse(input).error.issues[0].message);
  return t(key, values);
}

test.each([
  ['nickname', 40, 'Use at most 40 characters.'],
  ['line', 200, 'Use at most 200 characters.'],
  ['notes', 10_000, 'Use at most 10,000 characters.'],
])('%s is kept whole up to its limit, and refused past it', (limit, length, words) => {
  expect(optionalText(limit).parse(` ${'x'.repeat(length)} `)).toHaveLength(length);
  expect(refusal(optionalText(limit), 'x'.repeat(length + 1))).toBe(words);
});

test('spaces alone do not fill a required field', () => {
  expect(refusal(requiredText(), '   ')).toBe('Fill in this field.');
  expect(optionalText().parse('   ')).toBe('');
});

test('a day must exist, and may be missing only where it is optional', () => {
  expect(optionalDay().parse(null)).toBeNull();
  expect(requiredDay().parse('2028-02-29')).toBe('2028-02-29');
  expect(refusal(requiredDay(), null)).toBe('Choose a date.');
  expect(refusal(optionalDay(), '2027-02-29')).toBe('Choose a date.');
});

test('a rule without a message of ours still speaks the driver’s language', () => {
  expect(refusal(z.number(), 'x')).toBe('Check this entry.');
});
