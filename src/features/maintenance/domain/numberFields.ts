import { z } from 'zod/v3';

import type { StringKey } from '@/src/infrastructure/localization/keys';
import { currencyNamed } from '@/src/shared/currencies';
import { message } from '@/src/shared/fieldRules';
import { currencyDigits } from '@/src/shared/money';
import { type DecimalSign, readDecimal, readFractional, readThousands, toScaled } from '@/src/shared/typedNumbers';

import type { LogEntry } from './LogEntry';

/** Puts an error on the field being read, or on a named part of it. */
export type Refuse = (key: StringKey, part?: string) => never;

/** A field, or a group of fields, whose text becomes a value. */
export const readWith = <Input, Value>(
  texts: z.ZodType<Input, z.ZodTypeDef, Input>,
  read: (input: Input, refuse: Refuse) => Value,
) =>
  texts.transform((input, context) =>
    read(input, (key, part) => {
      context.addIssue({ code: 'custom', message: message(key), path: part ? [part] : [], fatal: true });
      return z.NEVER;
    }),
  );

interface WholeNumberRule {
  min: number;
  max: number;
  /** May follow the digits. */
  unit?: string;
  /** Without it, the field may stay empty. */
  whenEmpty?: StringKey;
}

export const wholeNumber = ({ min, max, unit = '', whenEmpty }: WholeNumberRule) =>
  readWith(z.string(), (text, refuse) => {
    const number = readThousands(text);
    if (number === 'empty') return whenEmpty ? refuse(whenEmpty) : null;
    if (typeof number === 'string' || number.negative) return refuse('maintenance.errors.wholeNumber');
    const mark = number.mark.toLowerCase().replace(/^miles?$/, 'mi');
    if (mark && mark !== unit) return refuse('maintenance.errors.wholeNumber');
    // "52000.4" is an odometer with its tenths. "52,00" may have lost a zero.
    const hasTenths = number.whole.length > 3 && number.fraction.length === 1;
    if (number.fraction && !hasTenths) return refuse('maintenance.errors.unclearWholeNumber');
    const value = Number(number.whole);
    if (value < min) return refuse('maintenance.errors.aboveZero');
    return value > max ? refuse('maintenance.errors.tooLarge') : value;
  });

/** Ten digits hold a new engine in any currency, and their sums stay exact. */
export const MAX_AMOUNT_DIGITS = 10;

export const PRICE_TEXTS = { amount: z.string(), currency: z.string() };

/** A currency typed with the amount, as in "89,90 €", wins over the currency field. */
export function readPrice(
  texts: { amount: string; currency: string },
  local: { decimalSign: DecimalSign; currency: string; isRefund: boolean },
  refuse: Refuse,
): Pick<LogEntry, 'costMinor' | 'currency'> {
  const chosen = currencyNamed(texts.currency, local.currency);
  const amount = readDecimal(texts.amount, local.decimalSign);
  if (amount === 'empty') return { costMinor: null, currency: chosen ?? '' };
  if (typeof amount === 'string' || (amount.negative && !local.isRefund))
    return refuse('maintenance.errors.amount', 'amount');
  if (!chosen) return refuse('maintenance.errors.currency', 'currency');
  const currency = amount.mark ? currencyNamed(amount.mark, chosen) : chosen;
  if (!currency) return refuse('maintenance.errors.amount', 'amount');
  const digits = currencyDigits(currency);
  if (amount.fraction.length > digits && amount.fraction !== '00')
    return refuse('maintenance.errors.unclearAmount', 'amount');
  if (amount.whole.length > MAX_AMOUNT_DIGITS) return refuse('maintenance.errors.tooLarge', 'amount');
  return { costMinor: toScaled(amount, digits), currency };
}

export const MAX_QUANTITY = 2_000;

/** To the thousandth, as pumps show it. */
export function readQuantity(text: string, refuse: Refuse): number | null {
  const number = readFractional(text);
  if (number === 'empty') return null;
  const quantity = typeof number === 'string' ? 0 : toScaled(number, 3) / 1000;
  if (quantity <= 0) return refuse('maintenance.errors.quantity', 'quantity');
  return quantity > MAX_QUANTITY ? refuse('maintenance.errors.tooLarge', 'quantity') : quantity;
}
