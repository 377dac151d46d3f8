import { z } from 'zod/v3';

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

const normalizedText = z.string().transform((text) => text.normalize('NFC'));

export const newPassphraseSchema = z
  .object({
    passphrase: normalizedText
      .refine(
        (text) => [...text].length >= SHORTEST_PASSPHRASE,
        message('backup.passphrase.tooShort', { count: SHORTEST_PASSPHRASE }),
      )
      .refine((text) => text.length <= TEXT_LIMITS.line, message('common.field.tooLong', { count: TEXT_LIMITS.line }))
      .refine((text) => text === text.trim(), message('backup.passphrase.outerSpace'))
      .refine((text) => !NO_KEY.test(text), message('backup.passphrase.unusable')),
    repeated: normalizedText,
  })
  .refine(({ passphrase, repeated }) => passphrase === repeated, {
    path: ['repeated'],
    message: message('backup.passphrase.different'),
  });

export const knownPassphraseSchema = z.object({
  passphrase: z.string().min(1, message('backup.passphrase.missing')),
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
