/** A longer query is no search, and SQLite limits a pattern's length. */
export const MAX_QUERY_LENGTH = 100;

/** Spaces and punctuation, which include every character that GLOB gives a meaning. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/;

/** Their accent is part of the letter, so Unicode does not take it off. */
const STRUCK_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd' };

const withoutAccents = (text: string) =>
  text
    .toUpperCase()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[øłđ]/g, (letter) => STRUCK_LETTERS[letter] ?? letter);

const charactersFrom = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCharCode(first + index));

let spellingsByLetter: Map<string, string> | undefined;

function listSpellings() {
  const spellings = new Map<string, string>();
  // Latin, Greek and Cyrillic, then the Latin letters of Vietnamese.
  const characters = [...charactersFrom(0x41, 0x4ff), ...charactersFrom(0x1ea0, 0x1ef9)];
  for (const [index, letter] of withoutAccents(characters.join(' ')).split(' ').entries()) {
    spellings.set(letter, (spellings.get(letter) ?? '') + characters[index]);
  }
  return spellings;
}

/** Matches a letter in either case and with any accent. */
function anySpelling(letter: string) {
  spellingsByLetter ??= listSpellings();
  return `[${spellingsByLetter.get(withoutAccents(letter)) ?? letter + letter.toUpperCase()}]`;
}

/**
 * One GLOB pattern for each word. SQLite cannot ignore accents, but it can be given every spelling,
 * so the records need no second copy and never leave the database unless they match.
 */
export function searchPatterns(query: string): string[] {
  const words = new Set(withoutAccents(query).split(SEPARATORS).filter(Boolean));
  return [...words].map((word) => `*${[...word].map(anySpelling).join('')}*`);
}
