import { makeOf } from './vinMakes';

export interface VinReading {
  vin: string;
  make: string | null;
  year: number | null;
  /** Only a hint: genuine European VINs have no check digit. */
  checkDigitValid: boolean;
}

export const VIN_LENGTH = 17;

const VIN = /^[A-HJ-NPR-Z\d]{17}$/;
/** A character's value is its place here, modulo 10. */
const VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** From 1980, and again from 2010. */
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const BUILT_IN_NORTH_AMERICA = /^([1-5]|7[F-Z\d])/;
/** China's own check digit, makers that don't sell in North America, and Europe's filler. */
const MADE_FOR_ELSEWHERE = /^(L|TM|UU|V[FRS]|W0|...ZZZ)/;

/** Undoes spacing, case, a label's leading I, and O or I typed for a digit. An older vehicle's shorter number stays. */
export function cleanVin(text: string): string {
  const typed = text.trim().toUpperCase();
  const bare = typed.replace(/[\s*.-]/g, '').replace(/^I(?=.{17}$)/, '');
  const vin = bare.replaceAll('O', '0').replaceAll('I', '1');
  return VIN.test(vin) ? vin : typed;
}

function hasValidCheckDigit(vin: string): boolean {
  const sum = WEIGHTS.reduce((total, weight, at) => total + weight * (VALUES.indexOf(vin.charAt(at)) % 10), 0);
  return vin[8] === '0123456789X'[sum % 11];
}

function modelYear(vin: string, thisYear: number): number | null {
  const code = YEAR_CODES.indexOf(vin.charAt(9));
  if (code < 0) return null;
  // A letter in seventh place marks the second round of codes.
  const isRecent = /[A-Z]/.test(vin.charAt(6)) && 2010 + code <= thisYear + 1;
  return (isRecent ? 2010 : 1980) + code;
}

/** Null unless the text is a whole VIN. */
export function readVin(text: string, thisYear: number): VinReading | null {
  const vin = cleanVin(text);
  if (!VIN.test(vin)) return null;
  const checkDigitValid = hasValidCheckDigit(vin);
  const hasNorthAmericanRules = BUILT_IN_NORTH_AMERICA.test(vin) || (checkDigitValid && !MADE_FOR_ELSEWHERE.test(vin));
  return { vin, make: makeOf(vin), year: hasNorthAmericanRules ? modelYear(vin, thisYear) : null, checkDigitValid };
}

/** A label's square code can hold further fields beside the VIN. */
export function readVinBarcode(payload: string, thisYear: number): VinReading | null {
  const readings = payload.split(/[^A-Za-z\d]+/).flatMap((field) => readVin(field, thisYear) ?? []);
  return readings.find(({ checkDigitValid }) => checkDigitValid) ?? readings[0] ?? null;
}
