import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '../storage';

async function query(database: SQLiteDatabase, source: string, params: SqlValue[]): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    return await result.getAllAsync();
  } finally {
    // Finalizing rejects only after a failed step, and would replace that step's error.
    await statement.finalizeAsync().catch(() => {});
  }
}

export const sql: SqlDriver = {
  async open(folderUri, fileName) {
    // Both platforms parse the folder as a URI and decode it themselves.
    const database = await openDatabaseAsync(encodeURIComponent(fileName), { useNewConnection: true }, folderUri);
    return {
      exec: (source) => database.execAsync(source),
      query: (source, params = []) => query(database, source, params),
      isInTransaction: () => database.isInTransactionAsync(),
      close: () => database.closeAsync(),
    };
  },
};
