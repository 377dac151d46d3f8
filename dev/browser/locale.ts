import type { PhoneLocale } from '@/src/infrastructure/device/system';

/** A phone knows its region's currency; a browser does not. */
const REGIONS_BY_CURRENCY = {
  USD: 'US',
  CAD: 'CA',
  MXN: 'MX',
  GBP: 'GB',
  CHF: 'CH',
  TRY: 'TR',
  INR: 'IN',
  JPY: 'JP',
  AUD: 'AU',
  NZD: 'NZ',
  EUR: 'AT BE DE ES FI FR IE IT NL PT',
};

export function locale(): PhoneLocale {
  const region = /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null;
  const currency = Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) => region && regions.includes(region));
  return {
    languages: navigator.languages.map((tag) => tag.replace(/-.*/, '')),
    region,
    currency: currency?.[0] ?? null,
    uses24HourClock: null,
  };
}
