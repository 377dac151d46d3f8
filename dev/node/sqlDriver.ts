import { mkdirSync } from 'node:fs';

import { Database, type SqliteValue } from '@signalapp/sqlcipher';

import type { SqlConnection, SqlDriver, SqlValue } from '@/src/infrastructure/device/storage';

import { type Disk, pathOf } from './disk';

const QUOTED_OR_COMMENT = /'[^']*'|"[^"]*"|`[^`]*`|\[[^\]]*]|--.*|\/\*[^]*?\*\//g;

/** The binding gives rows as objects. Through a subquery, SQLite renames repeated columns, so that none is lost. */
const withDistinctColumns = (sql: string) =>
  /^\s*select\b/i.test(sql) ? `SELECT * FROM (${sql.replace(/;\s*$/, '')}\n)` : sql;

const namesAnotherFile = (sql: string) =>
  /\battach\b|\bvacuum\b[^;]*\binto\b/i.test(sql.replace(QUOTED_OR_COMMENT, ' '));

function rowsOf(database: Database, sql: string, params: SqlValue[]): SqlValue[][] {
  const statement = database.prepare(withDistinctColumns(sql));
  try {
    return statement
      .all(params as SqliteValue<object>[])
      .map((row) => Object.values(row).map((value) => (Buffer.isBuffer(value) ? new Uint8Array(value) : value)));
  } finally {
    statement.close();
  }
}

function connect(database: Database, disk: Disk, close: () => void): SqlConnection {
  /** A full disk has no room for the journal, so every write fails. SQLite itself tells which statements write. */
  function run<Result>(sql: string, action: () => Result): Result {
    if (namesAnotherFile(sql)) throw new Error('SQL may not name a file, which could lie outside the phone');
    const refusesWrites = disk.isFull() && !/^\s*begin[\s\w]*;?\s*$/i.test(sql);
    if (refusesWrites) database.exec('PRAGMA query_only = ON');
    try {
      return action();
    } catch (error) {
      const { message } = error as Error;
      throw new Error(refusesWrites && message.includes('readonly database') ? 'database or disk is full' : message);
    } finally {
      if (refusesWrites) database.exec('PRAGMA query_only = OFF');
    }
  }

  return {
    exec: async (sql) => run(sql, () => database.exec(sql)),
    query: async (sql, params = []) => run(sql, () => rowsOf(database, sql, params)),
    // The binding does not expose sqlite3_get_autocommit, but only inside a transaction does BEGIN fail.
    async isInTransaction() {
      try {
        database.exec('BEGIN; ROLLBACK');
        return false;
      } catch (error) {
        if ((error as Error).message.includes('within a transaction')) return true;
        throw error;
      }
    },
    close: async () => close(),
  };
}

/** Real SQLCipher. The file name `:memory:` opens a database without a file. */
export function createSqlDriver(disk: Disk) {
  const databases = new Set<Database>();
  const close = (database: Database) => {
    if (databases.delete(database)) database.close();
  };

  const sql: SqlDriver = {
    async open(folderUri, fileName) {
      mkdirSync(pathOf(disk, folderUri), { recursive: true });
      const database = new Database(fileName === ':memory:' ? fileName : pathOf(disk, `${folderUri}/${fileName}`));
      databases.add(database);
      database.exec('PRAGMA cipher_log_level = NONE; PRAGMA foreign_keys = OFF');
      return connect(database, disk, () => close(database));
    },
  };
  return { sql, closeConnections: () => databases.forEach(close) };
}
