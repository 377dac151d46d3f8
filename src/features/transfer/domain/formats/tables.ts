import { type Heading, readHeading } from '../cells/headings';
import { looksLikeDate } from '../cells/spelledDays';
import type { GridRow } from './grid';

export interface Table {
  /** One for each column, blank where the file has none. */
  headings: Heading[];
  rows: GridRow[];
}

export interface Section extends Table {
  /** As written, such as "## Log". */
  marker: string;
}

/** Titles and details of the vehicle can stand above the headings. */
const TOP_ROWS = 40;

const filled = ({ cells }: GridRow) => cells.filter(Boolean).length;
const hasDate = ({ cells }: GridRow) => cells.some(looksLikeDate);
const isWordsOnly = (row: GridRow) => !hasDate(row) && !row.cells.some((cell) => /^[\d.,]+$/.test(cell));

function knownHeadings(row: GridRow): number {
  const meanings = new Set(row.cells.map((cell) => readHeading(cell).meaning).filter(Boolean));
  return meanings.has('date') ? meanings.size : 0;
}

/** The row that names the most columns we know, else the fullest row of words above the first entry. */
function headingRow(top: GridRow[]): GridRow | undefined {
  const best = (rows: GridRow[], score: (row: GridRow) => number) =>
    rows.filter((row) => score(row) > 1).sort((a, b) => score(b) - score(a))[0];
  const fullest = Math.max(...top.map(filled));
  const firstEntry = top.find((row) => hasDate(row) && filled(row) > fullest / 2)?.row ?? Infinity;
  const worded = top.filter(isWordsOnly);
  const above = worded.filter(({ row }) => row < firstEntry);
  return best(worded, knownHeadings) ?? best(above, filled);
}

export function tableOf(grid: GridRow[]): Table {
  const top = grid.slice(0, TOP_ROWS);
  const head = headingRow(top) ?? { row: 0, cells: [], width: Math.max(0, ...top.map(({ width }) => width)) };
  const repeatsHead = ({ cells }: GridRow) => cells.every((cell, at) => cell === head.cells[at]);
  const rows = grid.filter((row) => row.row > head.row && !repeatsHead(row));
  const used = rows.reduce((most, { cells }) => Math.max(most, cells.length), head.cells.length);
  const length = Math.min(head.width, used);
  return { headings: Array.from({ length }, (_, at) => readHeading(head.cells[at] ?? '')), rows };
}

/** The tables of a file in which a line such as "## Log" starts each. */
export function sectionsOf(grid: GridRow[]): Section[] {
  const sections: { marker: string; rows: GridRow[] }[] = [];
  for (const row of grid) {
    const last = row.cells.at(-1) ?? '';
    if (/^#[^:!]+$/.test(last) && filled(row) === 1) sections.push({ marker: last, rows: [] });
    else sections.at(-1)?.rows.push(row);
  }
  return sections.map(({ marker, rows }) => ({ marker, ...tableOf(rows) }));
}

/** Reads a row's cells by the keys of their headings. */
export function cellsByKey({ headings }: Table) {
  const columns = new Map(headings.map(({ key }, at) => [key, at] as const).reverse());
  return (row: GridRow | undefined, key: string): string => row?.cells[columns.get(key) ?? -1] ?? '';
}
