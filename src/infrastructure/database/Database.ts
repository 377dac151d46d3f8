import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/src/infrastructure/device/storage';
import { ProblemError } from '@/src/shared/problem';
import { createQueue, ignore } from '@/src/shared/queue';

/** What a repository function takes: a turn on the database, inside a transaction if it writes. */
export type Sql = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export type Work<Result> = (sql: Sql, connection: SqlConnection) => Promise<Result>;

/** One connection behind one queue of whole transactions. Never call `read` or `write` from inside either. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Work already queued still runs; later work is refused. */
  close(): Promise<void>;
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createQueue();
  let closing: Promise<void> | undefined;
  let transactionMayBeOpen = false;

  const sql = drizzle(
    async (statement, params, method) => {
      const rows = await connection.query(statement, params);
      // For `get`, Drizzle expects the row itself, or nothing.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );

  async function rollBackIfOpen() {
    // A full disk can end the transaction by itself.
    if (transactionMayBeOpen && (await connection.isInTransaction())) await connection.exec('ROLLBACK');
    transactionMayBeOpen = false;
  }

  function takeTurn<Result>(work: Work<Result>): Promise<Result> {
    if (closing) return Promise.reject(new ProblemError('problems.locked'));
    return enqueue(async () => {
      await rollBackIfOpen();
      try {
        return await work(sql, connection);
      } catch (error) {
        await rollBackIfOpen().catch(ignore);
        // Drizzle's wrapper quotes the bound values, license numbers included.
        throw error instanceof DrizzleQueryError ? error.cause : error;
      }
    });
  }

  return {
    read: takeTurn,
    write: (work) =>
      takeTurn(async () => {
        transactionMayBeOpen = true;
        await connection.exec('BEGIN IMMEDIATE');
        const result = await work(sql, connection);
        await connection.exec('COMMIT');
        transactionMayBeOpen = false;
        return result;
      }),
    close: () => (closing ??= enqueue(() => connection.close())),
  };
}
