import type { Translate } from '@/src/infrastructure/localization/keys';

import type { Skip } from '../domain/HistoryRow';

const LONGEST_EXCERPT = 40;

/** Enough of a cell to find it in the file. */
export function excerpt(cell: string): string {
  const line = cell.replace(/\s+/g, ' ');
  return line.length > LONGEST_EXCERPT ? `${line.slice(0, LONGEST_EXCERPT)}…` : line;
}

export const skipText = (t: Translate, { reason, value = '' }: Skip): string =>
  t(`transfer.skips.${reason}`, { value: excerpt(value) });
