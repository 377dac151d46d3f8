import { I18n } from 'i18n-js';

import type { PhoneLocale } from '@/src/infrastructure/device/system';

import { dateFormats } from './dateFormats';
import type { Translate } from './keys';
import { isLanguage, type Language, loadStrings } from './languages';
import { numberFormats } from './numberFormats';
import { type Region, regionOf } from './region';

export type Format = ReturnType<typeof dateFormats> & ReturnType<typeof numberFormats>;

export interface Localizer {
  language: Language;
  /** The language with the phone's region, such as "de-AT". */
  locale: string;
  t: Translate;
  format: Format;
  region: Region;
}

function createTranslate(language: Language, format: Format): Translate {
  const i18n = new I18n({}, { locale: language });
  // The constructor would deep-copy every string during launch.
  i18n.translations = { [language]: loadStrings[language]() };
  // One pass: the library's own would fill in a placeholder that a driver typed into an earlier value.
  i18n.interpolate = (_, text, values) =>
    text.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
      const value: string | number = values[name] ?? placeholder;
      return name === 'count' && Number.isInteger(value) ? format.number(Number(value)) : String(value);
    });
  return (key, values) => i18n.t(key, values);
}

export function createLocalizer(phone: PhoneLocale, chosen: Language | 'system'): Localizer {
  const language = chosen === 'system' ? (phone.languages.find(isLanguage) ?? 'en') : chosen;
  const region = regionOf(phone);
  const locale = `${language}-${region.code}`;
  // Dates hold words, so they take the app's language. Numbers stay as the rest of the phone writes them.
  const numberLocale = `${phone.languages[0] ?? language}-${region.code}-u-nu-latn`;
  const format = { ...dateFormats(locale, phone.uses24HourClock), ...numberFormats(numberLocale) };
  return { language, locale, t: createTranslate(language, format), format, region };
}
