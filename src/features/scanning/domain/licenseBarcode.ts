import { type Day, isDay } from '@/src/shared/day';

/** All that is taken from a license's barcode. What the card leaves blank is null. */
export interface ScannedLicense {
  number: string | null;
  /** The state or province, as its two letters. */
  issuer: string | null;
  issuedOn: Day | null;
  expiresOn: Day | null;
  /** First, middle and last. */
  name: string | null;
}

type Elements = Partial<Record<string, string>>;

const SEPARATORS = /[\n\r\x1c-\x1e]+/;
const HEADER = /(?:ANSI|AAMVA)\s*\d{6}/;
const ELEMENT = /^(D[A-D][A-Z])(.*)/;
/** The offsets in real headers are often wrong, so the element that is glued to one is found by its code. */
const GLUED_ELEMENT = /(?:DL|ID|EN)?(D[A-D][A-Z])(.*)/;
const BLANK = /^(NONE|UNAVL|UNAVAIL)?$/i;

function elementsOf(payload: string): Elements {
  const elements: Elements = {};
  for (const line of payload.split(SEPARATORS)) {
    const [, code, value = ''] = (HEADER.test(line) ? GLUED_ELEMENT : ELEMENT).exec(line.trim()) ?? [];
    if (code && !BLANK.test(value.trim())) elements[code] ??= value.trim();
  }
  return elements;
}

/** Cards of either country come in either order. One that never expires carries a year such as 9999. */
function dayFrom(text = ''): Day | null {
  const digits = text.replace(/[-/. ]/g, '');
  const yearFirst = Number(digits.slice(0, 2)) > 12 ? digits : digits.slice(4) + digits.slice(0, 4);
  const day = `${yearFirst.slice(0, 4)}-${yearFirst.slice(4, 6)}-${yearFirst.slice(6)}`;
  return isDay(day) && day >= '1900' && day < '2200' ? day : null;
}

const nameParts = (text = '') => text.split(/[,$@]/).map((part) => part.trim());

function nameFrom({ DAA, DAB, DAC, DAD, DCS, DCT }: Elements): string | null {
  const [last, first, middle] = nameParts(DAA);
  const given = DAC ? [DAC, DAD] : DCT ? [DCT] : [first, middle];
  const parts = [...given, DCS ?? DAB ?? last].flatMap((part) => nameParts(part)).filter((part) => !BLANK.test(part));
  return parts.join(' ').replace(/\s+/g, ' ') || null;
}

/** Reads the AAMVA PDF417 on a US or Canadian license. Null for any other barcode. */
export function readLicenseBarcode(payload: string): ScannedLicense | null {
  const elements = elementsOf(payload);
  const license = {
    number: elements.DAQ ?? null,
    issuer: elements.DAJ ?? null,
    issuedOn: dayFrom(elements.DBD),
    expiresOn: dayFrom(elements.DBA),
    name: nameFrom(elements),
  };
  const isLicense = HEADER.test(payload) ? (license.number ?? license.name) : license.number && license.expiresOn;
  return isLicense ? license : null;
}
