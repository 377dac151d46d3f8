import { getCalendars, getLocales } from 'expo-localization';

import type { PhoneLocale } from '../system';

export function locale(): PhoneLocale {
  const locales = getLocales();
  // A language chosen for this app alone comes first on Android, and names no region.
  const regional = locales.find(({ regionCode }) => regionCode);
  return {
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    region: regional?.regionCode ?? null,
    currency: regional?.currencyCode ?? null,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}
