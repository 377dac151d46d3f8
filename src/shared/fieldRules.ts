import { z } from 'zod/v3';

import type { StringKey } from '@/src/infrastructure/localization/keys';

import { isDay } from './day';
import type { Problem } from './problem';

/** In characters. Longer text is refused, never cut. */
export const TEXT_LIMITS = { nickname: 40, line: 200, notes: 10_000 } as const;

export type TextLimit = keyof typeof TEXT_LIMITS;

/** A zod message that a field translates. Zod carries only text, so any values follow the key as JSON. */
export const message = (key: StringKey, values?: Problem['values']): string =>
  values ? `${key}${JSON.stringify(values)}` : key;

/** The reverse of `message`. Zod's own English messages become a general one. */
export function readMessage(text = ''): Problem {
  const [, key, values] = /^(\w+(?:\.\w+)+)(\{.*\})?$/s.exec(text) ?? [];
  if (!key) return { key: 'common.field.invalid' };
  return { key: key as StringKey, values: values ? JSON.parse(values) : undefined };
}

/** Trimmed text, which may be empty. */
export function optionalText(limit: TextLimit = 'line') {
  const count = TEXT_LIMITS[limit];
  return z.string().trim().max(count, message('common.field.tooLong', { count }));
}

export const requiredText = (limit: TextLimit = 'line', whenEmpty: StringKey = 'common.field.required') =>
  optionalText(limit).min(1, message(whenEmpty));

const day = (otherwise: StringKey) => z.string({ message: message(otherwise) }).refine(isDay, message(otherwise));

export const optionalDay = () => z.nullable(day('common.field.dayRequired'));

/** Takes a form's `Day | null` and gives a `Day`. */
export const requiredDay = (whenEmpty: StringKey = 'common.field.dayRequired') =>
  z.nullable(z.string()).pipe(day(whenEmpty));
