import { Kysely, sql } from 'kysely';

import { createDriverDialect } from './driver-dialect';
import { FlatCamelCasePlugin } from './flat-camel-case-plugin';
import { applyMigrations, readSchemaVersion } from './migrations';
import type { SqlDriver } from './sql-driver';
import type { Tables } from './tables';
import { createEventEmitter, type Unsubscribe } from '../lib/event-emitter';

/** What repositories receive. Table and column names are camelCase here and snake_case in SQL. */
export type Connection = Kysely<Tables>;

type Runner = <Result>(operation: (connection: Connection) => Promise<Result>) => Promise<Result>;

/** Each operation holds the only connection until it settles, so a nested call deadlocks. */
export interface Database {
  runRead: Runner;
  /** Runs the operation in one transaction. */
  runWrite: Runner;
  /** Runs the operation without a transaction and without notifying listeners: VACUUM, staging tables. */
  runMaintenance: Runner;
  /** Calls `listener` after each `runWrite` that changed rows. */
  addCommitListener: (listener: () => void) => Unsubscribe;
}

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
`;

/** Configures and migrates the database. Throws `NewerSchemaError` before any write to a newer one. */
export async function createDatabase(driver: SqlDriver): Promise<Database> {
  const storedVersion = await readSchemaVersion(driver);
  await driver.executeScript(CONNECTION_PRAGMAS);

  const kysely = new Kysely<Tables>({
    dialect: createDriverDialect(driver),
    plugins: [new FlatCamelCasePlugin()],
  });
  await kysely.transaction().execute(() => applyMigrations(driver, storedVersion));

  const commitEmitter = createEventEmitter();
  const runExclusively: Runner = (operation) => kysely.connection().execute(operation);

  return {
    runRead: runExclusively,
    runMaintenance: runExclusively,
    async runWrite(operation) {
      const { result, hasChanges } = await kysely.transaction().execute(async (transaction) => {
        const initialChangeCount = await countTotalChanges(transaction);
        const result = await operation(transaction);
        return { result, hasChanges: (await countTotalChanges(transaction)) !== initialChangeCount };
      });
      if (hasChanges) commitEmitter.emit();
      return result;
    },
    addCommitListener: commitEmitter.addListener,
  };
}

async function countTotalChanges(connection: Connection): Promise<number> {
  const row = await connection
    .selectNoFrom(sql<number>`total_changes()`.as('count'))
    .executeTakeFirstOrThrow();
  return row.count;
}
