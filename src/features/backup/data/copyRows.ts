import type { SqlConnection, SqlValue } from '@/src/infrastructure/device/storage';

import { forEachBatch, quoted, type Surveyed, type TableShape } from './survey';

/** Copies the rows of these tables as bound values. `inspect` sees each batch first, and throws to stop the copy. */
export async function copyRows(
  source: Surveyed,
  target: SqlConnection,
  tables: TableShape[],
  inspect: (table: TableShape, rows: SqlValue[][]) => void,
): Promise<void> {
  for (const table of tables) {
    const insert = `INSERT INTO ${quoted(table.name)} (${table.columns.map(quoted).join()}) VALUES `;
    const slots = `(${table.columns.map(() => '?').join()})`;
    await forEachBatch(source, table, (rows) => {
      inspect(table, rows);
      return target.query(insert + rows.map(() => slots).join(), rows.flat());
    });
  }
}
