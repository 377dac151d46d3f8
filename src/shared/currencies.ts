/** ISO 4217, with the recently replaced codes that an old receipt can still carry. */
const CODES = new Set(
  `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP
  CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HRK HTG HUF
  IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK
  MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR
  SBD SCR SDG SEK SGD SHP SLE SLL SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS
  VED VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG ZWL`.split(/\s+/),
);

/** The currencies that each sign stands for, the likeliest first. */
const SIGNS = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD MXN ARS CLP COP UYU DOP CUP BRL SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD TTD XCD',
    US$: 'USD',
    R$: 'BRL',
    '€': 'EUR',
    EURO: 'EUR',
    '£': 'GBP EGP GIP',
    '₺': 'TRY',
    TL: 'TRY',
    '¥': 'JPY CNY',
    '₹': 'INR',
    RS: 'INR PKR LKR NPR MUR',
    '₩': 'KRW',
    '₱': 'PHP',
    FR: 'CHF',
    ZŁ: 'PLN',
    KČ: 'CZK',
  }),
);

/** The code for a code or a sign, in any case. A sign that several currencies share is the `expected` one if it can be. */
export function currencyNamed(text: string, expected?: string): string | undefined {
  const name = text.trim().toUpperCase();
  if (CODES.has(name) || name === expected) return name;
  const sharing = SIGNS.get(name)?.split(' ');
  return sharing?.find((code) => code === expected) ?? sharing?.[0];
}
