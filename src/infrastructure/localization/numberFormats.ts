import { cached } from '@/src/shared/cached';
import { currencyDigits, type Money } from '@/src/shared/money';

import type { Region } from './region';

const exactly = (digits: number) => ({ minimumFractionDigits: digits, maximumFractionDigits: digits });

export function numberFormats(locale: string) {
  const decimal = cached((digits: number) => new Intl.NumberFormat(locale, exactly(digits)));
  const amount = cached(
    (currency: string) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency, ...exactly(currencyDigits(currency)) }),
  );
  const number = (value: number, fractionDigits = 0) => decimal(fractionDigits).format(value);
  return {
    number,
    distance: (value: number, unit: Region['unit']) => `${number(value)} ${unit}`,
    money: ({ minor, currency }: Money) => amount(currency).format(minor / 10 ** currencyDigits(currency)),
    /** In powers of 1000, as phones count their storage. */
    fileSize(bytes: number) {
      if (bytes <= 999e3) return `${number(Math.ceil(bytes / 1e3))} KB`;
      return bytes <= 999e6 ? `${number(bytes / 1e6, 1)} MB` : `${number(bytes / 1e9, 1)} GB`;
    },
  };
}
