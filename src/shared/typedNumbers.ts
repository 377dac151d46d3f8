export type DecimalSign = '.' | ',';

/** A number as its digits, so that nothing is lost to floating point. */
export interface Decimal {
  negative: boolean;
  whole: string;
  fraction: string;
  /** What stood before or after the digits, such as "$", "EUR" or "km". */
  mark: string;
}

export type NumberTrouble = 'empty' | 'notANumber' | 'ambiguous';

/** What stands before, as "-$" or "Fr.", the digits, and what follows a closing ",-". */
const PARTS = /^([^\d.,]*[a-z]\. ?|[^\d.,]*)([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–]?)?([^\d.,]\D*)?$/i;
/** "52k" is not 52. */
const THOUSANDS_LETTER = /^ ?k(?![a-zč])/i;
const MINUS = /[-−(]/;
/** Groups of three, or of two before the last as in India, all behind the same separator. */
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
/** "1,234" and "1.234": a thousand and more, or one and a bit. */
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LONGEST = 40;

/** The sign that these digits use for decimals, if they leave no doubt. */
function evidentSign(digits: string): DecimalSign | undefined {
  const last = /([.,])[^.,]*$/.exec(digits)?.[1] as DecimalSign | undefined;
  if (!last || EITHER_WAY.test(digits)) return undefined;
  if (digits.indexOf(last) === digits.lastIndexOf(last)) return last;
  return last === '.' ? ',' : '.';
}

function split(text: string) {
  const tidy = text.replace(/\s+/g, ' ').trim();
  const [, before = '', digits, after = ''] = (tidy.length <= LONGEST && PARTS.exec(tidy)) || [];
  return { before, digits, after };
}

/** Reads a number as people write it anywhere. `signIfUnclear` settles "1,234" and "1.234", and nothing else. */
export function readDecimal(text: string, signIfUnclear?: DecimalSign): Decimal | NumberTrouble {
  if (text.trim() === '') return 'empty';
  const { before, digits, after } = split(text);
  if (!digits) return 'notANumber';
  const sign = EITHER_WAY.test(digits) ? signIfUnclear : (evidentSign(digits) ?? '.');
  if (!sign) return 'ambiguous';

  const [whole = '', fraction = '', ...more] = digits.split(sign);
  const mark = `${before}${after}`.replace(/[-−+(). ]/g, '');
  const wellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction) && more.length === 0;
  if (!wellFormed || THOUSANDS_LETTER.test(after)) return 'notANumber';
  return { negative: MINUS.test(before), whole: whole.replace(/\D/g, '') || '0', fraction, mark };
}

/** For a count or an odometer, where "52,000" and "52.000" are both thousands. */
export const readThousands = (text: string) => readDecimal(text, /\d\.\d/.test(text) ? ',' : '.');

/** For a small measure, where "12.345" and "12,345" are both twelve and a bit. */
export const readFractional = (text: string) => readDecimal(text, /\d\.\d/.test(text) ? '.' : ',');

/** The decimal sign that a column or a file uses, unless its numbers leave it open or disagree. */
export function inferDecimalSign(texts: Iterable<string>): DecimalSign | undefined {
  const signs = new Set<DecimalSign | undefined>();
  for (const text of texts) {
    if (typeof readDecimal(text) === 'object') signs.add(evidentSign(split(text).digits ?? ''));
  }
  signs.delete(undefined);
  return signs.size === 1 ? [...signs][0] : undefined;
}

export const toNumber = ({ negative, whole, fraction }: Decimal): number =>
  Number(`${negative ? '-' : ''}${whole}.${fraction}`);

/** The number times 10 to the `places`, rounded half away from zero: cents with 2 places, whole miles with 0. */
export function toScaled({ negative, whole, fraction }: Decimal, places: number): number {
  const kept = Number(whole + fraction.slice(0, places).padEnd(places, '0'));
  const size = fraction.charAt(places) >= '5' ? kept + 1 : kept;
  return negative ? 0 - size : size;
}

/** The reverse of `toScaled` for a field's text: no grouping, so that it reads back the same anywhere. */
export function fromScaled(scaled: number, places: number, sign: DecimalSign): string {
  const digits = String(Math.abs(scaled)).padStart(places + 1, '0');
  const size = places === 0 ? digits : `${digits.slice(0, -places)}${sign}${digits.slice(-places)}`;
  return scaled < 0 ? `-${size}` : size;
}
