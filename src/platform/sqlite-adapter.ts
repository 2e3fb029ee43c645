import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlResult, SqlValue } from '../db/sql-driver';

export async function openSqliteDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('christian-life-planner.db', {
    // Android closes a shared handle when either of its wrappers is garbage-collected.
    useNewConnection: true,
    // Finalising the statements that FTS5 owns crashes on close.
    finalizeUnusedStatementsBeforeClosing: false,
  });

  return {
    async executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<SqlResult<Row>> {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>(parameters);
        return { rows: await result.getAllAsync(), changeCount: result.changes };
      } finally {
        await statement.finalizeAsync();
      }
    },
    executeScript: (sql) => database.execAsync(sql),
  };
}
