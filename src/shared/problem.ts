import type { StringKey } from '@/src/infrastructure/localization/keys';

/** A failure in words the driver can act on. It never carries a native message, which can quote stored values. */
export interface Problem {
  key: StringKey;
  values?: Record<string, string | number>;
}

export class ProblemError extends Error implements Problem {
  constructor(
    readonly key: StringKey,
    readonly values?: Problem['values'],
    options?: ErrorOptions,
  ) {
    super(key, options);
  }
}

const STORAGE_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|Code=640/i;

const isProblem = (error: unknown): error is Problem => typeof error === 'object' && error !== null && 'key' in error;

/** Drizzle's wrapper quotes the bound values, so only the innermost error is looked at. */
export function rootMessage(error: unknown): string {
  if (typeof error !== 'object' || error === null) return String(error);
  if ('cause' in error && error.cause) return rootMessage(error.cause);
  return 'message' in error ? String(error.message) : '';
}

export function toProblem(error: unknown, otherwise: StringKey = 'problems.unexpected'): Problem {
  if (isProblem(error)) return { key: error.key, values: error.values };
  const message = rootMessage(error);
  if (STORAGE_FULL.test(message)) return { key: 'problems.storageFull' };
  if (message.includes('disk I/O error')) return { key: 'problems.storageFailed' };
  return { key: otherwise };
}

/** For `catch`: names what failed, unless the error already says more. */
export const failAs =
  (otherwise: StringKey) =>
  (error: unknown): never => {
    const { key, values } = toProblem(error, otherwise);
    throw new ProblemError(key, values, { cause: error });
  };

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new ProblemError('problems.notFound');
  return row;
}
