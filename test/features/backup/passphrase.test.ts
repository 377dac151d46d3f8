import fc from 'fast-check';

import {
  newPassphraseSchema,
  spellingsOf,
  SUGGESTION_LENGTH,
  suggestPassphrase,
} from '@/src/features/backup/domain/passphrase';
import { readMessage } from '@/src/shared/fieldRules';

function complaint(passphrase, repeated = passphrase) {
  const [issue] = newPassphraseSchema.safeParse({ passphrase, repeated }).error?.issues ?? [];
  return issue && `${issue.path}: ${readMessage(issue.message).key}`;
}

test.each([
  ['ten characters', '1234567890', undefined],
  ['nine characters', '123456789', 'passphrase: backup.passphrase.tooShort'],
  ['five emoji', '🚗🚗🚗🚗🚗', 'passphrase: backup.passphrase.tooShort'],
  ['nine letters with separate accents', 'é'.repeat(9).normalize('NFD'), 'passphrase: backup.passphrase.tooShort'],
  ['quotes and emoji', `it's "my" 👨‍👩‍👧 car`, undefined],
  ['a space at the end', 'correct horse ', 'passphrase: backup.passphrase.outerSpace'],
  ['NUL', 'a\0 long enough tail', 'passphrase: backup.passphrase.unusable'],
  ['half an emoji', 'long enough \ud83d', 'passphrase: backup.passphrase.unusable'],
  ['a raw key', `X'${'aB'.repeat(32)}'`, 'passphrase: backup.passphrase.unusable'],
  ['201 characters', 'a'.repeat(201), 'passphrase: common.field.tooLong'],
])('a new passphrase of %s', (_, passphrase, expected) => {
  expect(complaint(passphrase)).toBe(expected);
});

test('it is typed twice, in any Unicode form', () => {
  expect(complaint('Grüße aus Köln', 'Grüße aus Köln'.normalize('NFD'))).toBeUndefined();
  expect(complaint('Grüße aus Köln', 'grüße aus Köln')).toBe('repeated: backup.passphrase.different');
});

test('whatever can be chosen is the first spelling that a restore tries', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 10, maxLength: 30 }), (typed) => {
      fc.pre(!complaint(typed));
      expect(spellingsOf(typed.normalize('NFD'))[0]).toBe(typed.normalize('NFC'));
    }),
    { seed: 7 },
  );
});

test('a suggestion is accepted, has the same letters in Turkish, and may be copied loosely', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: SUGGESTION_LENGTH, maxLength: SUGGESTION_LENGTH }), (random) => {
      const suggestion = suggestPassphrase(random);
      expect(suggestion).toMatch(/^([a-z\d]{4}-){4}[a-z\d]{4}$/);
      expect(complaint(suggestion)).toBeUndefined();
      expect(spellingsOf(suggestion.toLocaleUpperCase('tr').replaceAll('-', ' '))).toContain(suggestion);
    }),
    { seed: 7 },
  );
});

test('a suggestion has at least 88 bits', () => {
  const letters = Array.from({ length: 256 }, (_, byte) => suggestPassphrase(Uint8Array.of(byte)));
  const likeliest = Math.max(...letters.map((letter) => letters.filter((other) => other === letter).length));
  expect(SUGGESTION_LENGTH * Math.log2(256 / likeliest)).toBeGreaterThanOrEqual(88);
});

test('a keyboard that curls quotes or adds a space changes nothing', () => {
  expect(spellingsOf('it’s “my” car ')).toContain(`it's "my" car`);
  expect(spellingsOf(`it's "my" car`)).toContain('it’s “my” car');
  expect(spellingsOf('plain words here')).toEqual(['plain words here']);
});
