import { ProblemError } from '@/src/shared/problem';

import { looksLikeDate } from './cells/spelledDays';
import { readDrivvo } from './formats/drivvo';
import { readFuelio } from './formats/fuelio';
import { readFuelly } from './formats/fuelly';
import { readGrid } from './formats/grid';
import type { LogFile } from './formats/LogFile';
import { readSpreadsheet } from './formats/spreadsheet';
import { sectionsOf, tableOf } from './formats/tables';

const MAX_MEGABYTES = 20;

/** Call it before reading the file. */
export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1e6) throw new ProblemError('transfer.problems.tooLarge', { limit: MAX_MEGABYTES });
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ProblemError('transfer.problems.notUtf8');
  }
}

export function openLogFile(bytes: Uint8Array): LogFile {
  const grid = readGrid(decode(bytes));
  const sections = sectionsOf(grid);
  const sectioned = readFuelio(sections) ?? readDrivvo(sections);
  if (sectioned?.entries([]).length) return sectioned;

  const table = tableOf(grid);
  if (sectioned || table.rows.length === 0) throw new ProblemError('transfer.problems.empty');
  const hasDates =
    table.headings.some(({ meaning }) => meaning === 'date') ||
    table.rows.slice(0, 100).some(({ cells }) => cells.some(looksLikeDate));
  const file = readFuelly(table) ?? (hasDates && readSpreadsheet(table));
  if (!file) throw new ProblemError('transfer.problems.noHistory');
  return file;
}
