import type { Insertable } from 'kysely';

import type { Connection } from './database';
import type { Tables } from './tables';

const BATCH_SIZE = 500;

/** Inserts any number of rows in statements that stay within SQLite's variable limit. */
export async function insertRows<Table extends keyof Tables>(
  connection: Connection,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    await connection
      .insertInto(table)
      .values(rows.slice(offset, offset + BATCH_SIZE))
      .execute();
  }
}
