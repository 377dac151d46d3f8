import type { Strings } from './keys';

export const LANGUAGES = ['en', 'de', 'es', 'tr'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', es: 'Español', tr: 'Türkçe' };

export const isLanguage = (code: string): code is Language => LANGUAGES.some((language) => language === code);

export const loadStrings: Record<Language, () => Strings> = {
  en: () => require('./locales/en').en,
  de: () => require('./locales/de').de,
  es: () => require('./locales/es').es,
  tr: () => require('./locales/tr').tr,
};
