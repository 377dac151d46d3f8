/** An exact amount: a whole number of the currency's smallest unit, with its ISO 4217 code. */
export interface Money {
  minor: number;
  currency: string;
}

const WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** From ISO 4217, not `Intl`: its answer differs between phones, which would change what a stored amount means. */
export function currencyDigits(currency: string): number {
  if (WITHOUT_DECIMALS.includes(currency)) return 0;
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}
