/** Ignores case and accents, since the keyboard may not be in the app's language. */
export const isTyped = (word: string, typed: string): boolean =>
  typed.trim().toUpperCase().localeCompare(word, 'en', { sensitivity: 'base' }) === 0;
