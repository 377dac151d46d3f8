import * as z from 'zod/mini';

import { message, TEXT_LIMITS } from '@/src/shared/fieldRules';

export const SHORTEST_PASSPHRASE = 10;

/** On every keyboard of the app's languages, and hard to confuse in handwriting. Turkish has two kinds of "i". */
const ALPHABET = 'acdefhjkmnprtuwxy34679';

/** About 88 bits. */
export const SUGGESTION_LENGTH = 20;

const SUGGESTED = new RegExp(`^[${ALPHABET}]{${SUGGESTION_LENGTH}}$`);

/** SQLCipher ends a passphrase at NUL and takes x'…' for an unstretched key. Half an emoji has no UTF-8. */
const NO_KEY = /[\p{Cc}\p{Cs}]|^[xX]'[\da-fA-F]+'$/u;

const inGroups = (letters: string) => letters.replace(/.{4}(?!$)/g, '$&-');

export const suggestPassphrase = (random: Uint8Array): string =>
  inGroups(Array.from(random, (byte) => ALPHABET[byte % ALPHABET.length]).join(''));

const typed = () => z.string().check(z.normalize('NFC'));

export const newPassphraseSchema = z
  .object({
    passphrase: typed().check(
      z.refine(
        (text) => [...text].length >= SHORTEST_PASSPHRASE,
        message('backup.passphrase.tooShort', { count: SHORTEST_PASSPHRASE }),
      ),
      z.maxLength(TEXT_LIMITS.line, message('common.field.tooLong', { count: TEXT_LIMITS.line })),
      z.refine((text) => text === text.trim(), message('backup.passphrase.outerSpace')),
      z.refine((text) => !NO_KEY.test(text), message('backup.passphrase.unusable')),
    ),
    repeated: typed(),
  })
  .check(
    z.refine(({ passphrase, repeated }) => passphrase === repeated, {
      path: ['repeated'],
      message: message('backup.passphrase.different'),
    }),
  );

export const knownPassphraseSchema = z.object({
  passphrase: z.string().check(z.minLength(1, message('backup.passphrase.missing'))),
});

/** What may have been meant, likeliest first: keyboards add spaces and curl quotes, and people regroup a code. */
export function spellingsOf(text: string): string[] {
  const asTyped = text.normalize('NFC').trim();
  const straight = asTyped.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"');
  const curled = straight
    .replace(/(^|\s)'/g, '$1‘')
    .replace(/(^|\s)"/g, '$1“')
    .replaceAll("'", '’')
    .replaceAll('"', '”');
  const code = asTyped.toLowerCase().replace(/[\s–—-]/g, '');
  const spellings = [asTyped, straight, curled, ...(SUGGESTED.test(code) ? [inGroups(code)] : [])];
  return [...new Set(spellings)].filter((spelling) => spelling !== '' && !NO_KEY.test(spelling));
}
