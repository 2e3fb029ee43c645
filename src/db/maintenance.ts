import { sql } from 'kysely';

import type { Connection } from './database';

/** Removes deleted content from the database file and the WAL. It cannot run in a transaction. */
export async function compactDatabase(connection: Connection): Promise<void> {
  await sql`VACUUM`.execute(connection);
  await truncateWal(connection);
}

export async function truncateWal(connection: Connection): Promise<void> {
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(connection);
}
