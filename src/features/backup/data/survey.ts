import type { SqlConnection, SqlValue } from '@/src/infrastructure/device/storage';
import { ProblemError } from '@/src/shared/problem';

import { BACKUP_LIMITS } from '../domain/Backup';

const BATCH_ROWS = 200;

export interface TableShape {
  name: string;
  columns: string[];
}

interface Table extends TableShape {
  rows: number;
  bytes: number;
  largestRowBytes: number;
}

/** A database to read from, with the tables that it was found to hold. */
export interface Surveyed extends Pick<SqlConnection, 'query'> {
  tables: Table[];
}

export const quoted = (name: string) => `\`${name.replaceAll('`', '``')}\``;

/** Views, virtual tables and generated columns are left out: reading one would run SQL that a file brought along. */
const STORED_COLUMNS = `
  SELECT entry.name AS table_name, json_group_array(info.name) AS column_names
  FROM sqlite_master AS entry CROSS JOIN pragma_table_info(entry.name) AS info
  WHERE entry.sql LIKE 'CREATE TABLE%' AND entry.name NOT GLOB 'sqlite_*'
  GROUP BY entry.name`;

function sizeQuery({ name, columns }: TableShape): string {
  const rowBytes = columns.map((column) => `ifnull(octet_length(${quoted(column)}), 0)`).join(' + ');
  return `SELECT count(*), total(${rowBytes}), max(${rowBytes}) FROM ${quoted(name)}`;
}

/** Tables are found, not listed, so that one added later cannot be forgotten. */
export async function survey({ query }: Pick<SqlConnection, 'query'>): Promise<Surveyed> {
  const shapes = (await query(STORED_COLUMNS)).map(([name, columns]): TableShape => ({
    name: String(name),
    columns: JSON.parse(String(columns)),
  }));
  const sizes = shapes.length > 0 ? await query(shapes.map(sizeQuery).join(' UNION ALL ')) : [];
  const tables = shapes.map((shape, index) => {
    const [rows = 0, bytes = 0, largestRowBytes = 0] = sizes[index]?.map(Number) ?? [];
    return { ...shape, rows, bytes, largestRowBytes };
  });
  return { query, tables };
}

export function requireTable({ tables }: Surveyed, { name, columns }: TableShape): Table {
  const table = tables.find((found) => found.name === name);
  if (!table || !columns.every((column) => table.columns.includes(column))) {
    throw new ProblemError('backup.problems.invalid');
  }
  return table;
}

/** Hands over every row in stored order, a few megabytes at most at a time. */
export async function forEachBatch(
  source: Surveyed,
  shape: TableShape,
  visit: (rows: SqlValue[][]) => unknown,
): Promise<void> {
  const { rows: total, largestRowBytes } = requireTable(source, shape);
  const size = Math.min(BATCH_ROWS, Math.ceil(BACKUP_LIMITS.recordBytes / largestRowBytes));
  const nextBatch = `SELECT rowid AS position_in_table, ${shape.columns.map(quoted).join()} FROM ${quoted(shape.name)}
    WHERE rowid > ? ORDER BY rowid LIMIT ${size}`;
  let last: SqlValue = Number.MIN_SAFE_INTEGER;
  for (let seen = 0; seen < total; seen += size) {
    const rows = await source.query(nextBatch, [last]);
    if (rows.length !== Math.min(size, total - seen)) throw new ProblemError('backup.problems.invalid');
    last = rows.at(-1)?.[0] ?? null;
    await visit(rows.map((row) => row.slice(1)));
  }
}

/** Whether each table of one database has as many rows in the other. */
export const rowCountsAgree = (one: Surveyed, other: Surveyed) =>
  one.tables.every((table) => table.rows === requireTable(other, table).rows);
