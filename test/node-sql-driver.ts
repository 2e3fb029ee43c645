import BetterSqlite from 'better-sqlite3';

import type { SqlDriver, SqlResult, SqlValue } from '../src/db/sql-driver';

/** Real SQLite for tests and benchmarks, with the defaults of expo-sqlite. */
export function createNodeSqlDriver(filePath = ':memory:'): SqlDriver & { close: () => void } {
  const database = new BetterSqlite(filePath);
  database.pragma('foreign_keys = OFF');

  return {
    async executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<SqlResult<Row>> {
      const statement = database.prepare<SqlValue[], Row>(sql);
      return statement.reader
        ? { rows: statement.all(...parameters), changeCount: 0 }
        : { rows: [], changeCount: statement.run(...parameters).changes };
    },
    async executeScript(sql) {
      database.exec(sql);
    },
    close: () => database.close(),
  };
}
