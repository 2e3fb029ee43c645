import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { SqlDriver, SqlValue } from './sql-driver';

/** Adapts `driver` to Kysely, which queues all access to the single connection. */
export function createDriverDialect(driver: SqlDriver): Dialect {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, changeCount } = await driver.executeStatement<Row>(sql, parameters.map(toSqlValue));
      return { rows, numAffectedRows: BigInt(changeCount) };
    },
    streamQuery() {
      throw new Error('SqlDriver does not support streaming queries');
    },
  };

  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    createDriver: () => ({
      init: async () => {},
      acquireConnection: async () => connection,
      releaseConnection: async () => {},
      beginTransaction: () => driver.executeScript('BEGIN IMMEDIATE'),
      commitTransaction: () => driver.executeScript('COMMIT'),
      // SQLite rolls back by itself on a full disk. A bare ROLLBACK would then fail and replace the
      // original error; SAVEPOINT opens a transaction if none is active.
      rollbackTransaction: () => driver.executeScript('SAVEPOINT before_rollback; ROLLBACK'),
      destroy: async () => {},
    }),
  };
}

function toSqlValue(parameter: unknown): SqlValue {
  // expo-sqlite on iOS truncates text at the first NUL character.
  if (typeof parameter === 'string') return parameter.replaceAll('\0', '');
  if (parameter === null || typeof parameter === 'number' || parameter instanceof Uint8Array)
    return parameter;
  throw new TypeError(
    `SQL parameter has type ${typeof parameter}; expected string, number, Uint8Array or null`,
  );
}
