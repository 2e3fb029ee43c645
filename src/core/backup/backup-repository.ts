import { sql } from 'kysely';

import type { Connection } from '../../db/database';
import { type ExportedTable, type SearchIndex, TABLE_CLASSIFICATION } from '../../db/table-classification';
import type { Tables } from '../../db/tables';
import { processInBatches } from '../../lib/batches';
import { createProgressCounter, type ProgressListener } from '../../lib/progress';
import { rebuildCitations } from '../journal/journal-citations';

/** The number of rows that are processed between two renders. */
export const ROW_BATCH_SIZE = 500;

export type RowCounts = Map<ExportedTable, number>;
export type RowsByTable = { [Table in ExportedTable]?: Tables[Table][] };

export async function countExportedRows(connection: Connection): Promise<RowCounts> {
  const rowCounts: RowCounts = new Map();
  for (const table of TABLE_CLASSIFICATION.exported) {
    const { rowCount } = await connection
      .selectFrom(table)
      .select(sql<number>`count(*)`.as('rowCount'))
      .executeTakeFirstOrThrow();
    rowCounts.set(table, rowCount);
  }
  return rowCounts;
}

/** Returns false when the database holds nothing but settings. */
export async function hasUserRecords(connection: Connection): Promise<boolean> {
  for (const table of TABLE_CLASSIFICATION.exported) {
    if (table === 'settings') continue;
    if (await connection.selectFrom(table).selectAll().limit(1).executeTakeFirst()) return true;
  }
  return false;
}

export async function readRowBatch<Table extends ExportedTable>(
  connection: Connection,
  table: Table,
  offset: number,
  orderBy: string[] = ['rowid'],
): Promise<Tables[Table][]> {
  const { rows } = await sql<Tables[Table]>`
    SELECT * FROM ${sql.table(table)}
    ORDER BY ${sql.join(orderBy.map(sql.ref))} LIMIT ${ROW_BATCH_SIZE} OFFSET ${offset}
  `.execute(connection);
  return rows;
}

/** Replaces the user's data and what derives from it. The Bible text stays. */
export async function replaceExportedRows(
  connection: Connection,
  rowsByTable: RowsByTable,
  onProgress: ProgressListener,
): Promise<void> {
  await deleteExportedRows(connection);
  await clearSearchIndexes(connection, ['noteSearch', 'journalSearch']);

  const addProgress = createProgressCounter(
    onProgress,
    Object.values(rowsByTable).map((rows) => rows.length),
  );
  for (const table of TABLE_CLASSIFICATION.exported) {
    await processInBatches<object>(rowsByTable[table] ?? [], ROW_BATCH_SIZE, async (rows) => {
      await insertRowBatch(connection, table, rows);
      addProgress(rows.length);
    });
  }
  await rebuildCitations(connection);
}

export async function deleteAllRows(connection: Connection): Promise<void> {
  await deleteExportedRows(connection);
  for (const table of TABLE_CLASSIFICATION.derived) await connection.deleteFrom(table).execute();
  await clearSearchIndexes(connection, TABLE_CLASSIFICATION.derivedIndexes);
}

async function deleteExportedRows(connection: Connection): Promise<void> {
  for (const table of [...TABLE_CLASSIFICATION.exported].reverse())
    await connection.deleteFrom(table).execute();
}

/** The delete triggers only add tombstones, which leave the words readable in the file. */
async function clearSearchIndexes(connection: Connection, indexes: readonly SearchIndex[]): Promise<void> {
  for (const index of indexes) {
    await sql`INSERT INTO ${sql.table(index)} (${sql.ref(index)}) VALUES ('delete-all')`.execute(connection);
  }
}

/** Passes `rows` as one JSON parameter: compiling a parameter for each value is slow without a JIT. */
async function insertRowBatch(connection: Connection, table: ExportedTable, rows: object[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  await sql`
    INSERT INTO ${sql.table(table)} (${sql.join(columns.map(sql.ref))})
    SELECT ${sql.join(columns.map((column) => sql`value ->> ${column}`))}
    FROM json_each(${JSON.stringify(rows)}) ORDER BY key
  `.execute(connection);
}
