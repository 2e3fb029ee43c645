import type { z } from 'zod';

import type { ExportedTable } from '../../../db/table-classification';
import type { Tables } from '../../../db/tables';

export type Column<Table extends ExportedTable> = keyof Tables[Table] & string;

/** What a record needs from other tables. */
export interface ExportContext {
  weekdayMasksByHabitId: Map<string, number>;
}

/** Maps the rows of one table to the records of one entity of `data.json`, and back. */
export interface BackupEntity<Table extends ExportedTable> {
  /** The key in `data.json`. */
  name: string;
  /** The value in `data.json` is one record instead of an array. */
  isSingleton?: boolean;
  /** Validates a record and converts it to a row. */
  recordSchema: z.ZodType<Tables[Table]>;
  toRecord: (row: Tables[Table], context: ExportContext) => object;
  uniqueKeys: Column<Table>[][];
  /** Each column holds null or the `id` of a row of `table`. */
  references?: { column: Column<Table>; table: ExportedTable }[];
  /** The export order of a table without a rowid. Others keep rowid order, by which some lists break ties. */
  orderBy?: Column<Table>[];
}
