import type { PhoneLocale } from '@/src/infrastructure/device/system';

export interface Region {
  code: string;
  unit: 'mi' | 'km';
  currency: string;
  paper: 'letter' | 'a4';
}

const ROADS_IN_MILES = 'US GB LR MM PR GU VI AS MP'.split(' ');
const LETTER_PAPER = 'US CA MX BZ CL CO CR GT NI PA PH PR SV VE GU VI AS MP'.split(' ');

/** For a phone that names a language but no region. */
const UNITED_STATES = { code: 'US', currency: 'USD' };
const HOME_OF_LANGUAGE: Record<string, typeof UNITED_STATES> = {
  de: { code: 'DE', currency: 'EUR' },
  es: { code: 'ES', currency: 'EUR' },
  tr: { code: 'TR', currency: 'TRY' },
};

export function regionOf(phone: PhoneLocale): Region {
  const home = HOME_OF_LANGUAGE[phone.languages[0] ?? ''] ?? UNITED_STATES;
  const code = phone.region ?? home.code;
  return {
    code,
    unit: ROADS_IN_MILES.includes(code) ? 'mi' : 'km',
    currency: phone.currency ?? home.currency,
    paper: LETTER_PAPER.includes(code) ? 'letter' : 'a4',
  };
}
