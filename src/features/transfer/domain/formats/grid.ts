import Papa from 'papaparse';

import { ProblemError } from '@/src/shared/problem';

import { readHeading } from '../cells/headings';
import { looksLikeDate } from '../cells/spelledDays';

/** A row that is not empty. */
export interface GridRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed, and without the empty ones at the end. */
  cells: string[];
  /** With them. */
  width: number;
}

/** Text that a spreadsheet would take for a formula. An export puts one more apostrophe before it. */
export const FORMULA = /^'*[=+\-@]/;

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 30_000;
const MAX_COLUMNS = 200;

/**
 * Drivvo writes `,  "Price"` and `"Full" 2,`, and neither is CSV. Each quoted cell is matched whole,
 * so that nothing inside one is touched.
 */
function parse(text: string, delimiter: string, preview = 0) {
  const quoted = new RegExp(
    `(^|[${delimiter}\\n]) *"([^"]*(?:""[^"]*)*)"([^"${delimiter}\\n]*)(?![^${delimiter}\\n])`,
    'g',
  );
  return Papa.parse<string[]>(text.replace(quoted, '$1"$2$3"'), { delimiter, newline: '\n', preview });
}

/** The one that lays the most headings and dates bare. Counting cells fails on titles, sections and decimal commas. */
function separatorOf(text: string): string {
  const isTelling = (cell: string) => looksLikeDate(cell.trim()) || readHeading(cell).meaning;
  const scores = SEPARATORS.map(
    (separator) =>
      parse(text.slice(0, SAMPLE_LENGTH), separator, 30)
        .data.flatMap((cells) => (cells.length > 1 ? cells.slice(0, 12) : []))
        .filter(isTelling).length,
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function tidy(cell: string): string {
  // Fixed-width exports pad with NULs.
  const text = (cell.endsWith('\0') ? cell.slice(0, cell.indexOf('\0')) : cell).trim();
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

export function readGrid(file: string): GridRow[] {
  const text = file.replace(/\r\r?\n|\r/g, '\n').replace(/^"?sep=.*\n/i, '');
  const separator = separatorOf(text.trimStart());
  const { data, errors } = parse(text, separator);

  // A stray quotation mark is harmless, unless it swallowed the rows beneath.
  const holdsRows = (cell: string) => cell.includes('\n') && cell.includes(separator);
  const broken = [...new Set(errors.map(({ row = 0 }) => row))].find((row) => data[row]?.some(holdsRows));
  if (broken !== undefined) throw new ProblemError('transfer.problems.openQuote', { row: broken + 1 });

  return data.flatMap((all, index) => {
    const cells = all.slice(0, all.findLastIndex((cell) => cell.trim() !== '') + 1).map(tidy);
    if (cells.length > MAX_COLUMNS) throw new ProblemError('transfer.problems.tooWide', { limit: MAX_COLUMNS });
    return cells.length === 0 ? [] : [{ row: index + 1, cells, width: all.length }];
  });
}
