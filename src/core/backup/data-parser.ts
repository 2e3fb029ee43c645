import { z } from 'zod';

import { BACKUP_ENTITIES } from './backup-entities';
import { BackupError } from './backup-error';
import { idField, weekdaysField } from './backup-fields';
import { BACKUP_SCHEMA_VERSION, type Manifest } from './backup-manifest';
import { ROW_BATCH_SIZE, type RowsByTable } from './backup-repository';
import { getLatestWeekdayMasks } from './entities/habit-entities';
import { parseValue } from './parse-value';
import { type ExportedTable, TABLE_CLASSIFICATION } from '../../db/table-classification';
import type { Tables } from '../../db/tables';
import { processInBatches } from '../../lib/batches';
import { createProgressCounter, type ProgressListener } from '../../lib/progress';

const versionSchema = z.looseObject({ schemaVersion: z.literal(BACKUP_SCHEMA_VERSION) });

/** Yields the unvalidated records of each entity, by entity name. */
const entitiesSchema = z.strictObject(
  Object.fromEntries(
    Object.values(BACKUP_ENTITIES).map(({ name, isSingleton }) => [
      name,
      isSingleton
        ? z.looseObject({}).transform((record) => [record])
        : z.custom<unknown[]>(Array.isArray, 'Expected an array'),
    ]),
  ),
);

const habitWeekdaysSchema = z.array(z.object({ id: idField, weekdays: weekdaysField }));

/** Validates the counts, values, keys and references of `data.json`, and converts its records to rows. */
export async function parseData(
  json: unknown,
  { counts }: Manifest,
  onProgress: ProgressListener,
): Promise<RowsByTable> {
  const { schemaVersion, ...entities } = parseValue(versionSchema, json, 'data');
  const recordsByEntity = parseValue(entitiesSchema, entities, 'data');
  const addProgress = createProgressCounter(onProgress, Object.values(counts));
  const rowsByTable: RowsByTable = {};

  for (const table of TABLE_CLASSIFICATION.exported) {
    const { name } = BACKUP_ENTITIES[table];
    const records = recordsByEntity[name] ?? [];
    if (counts[name] !== records.length) {
      throw new BackupError('invalidData', `Count is ${counts[name]}; expected ${records.length}`, {
        location: `manifest.counts.${name}`,
      });
    }
    Object.assign(rowsByTable, { [table]: await parseRecords(table, records, rowsByTable, addProgress) });
  }
  validateHabitWeekdays(recordsByEntity.Habit, rowsByTable);
  return rowsByTable;
}

/** `parsedRows` must hold the tables that `table` references. */
async function parseRecords<Table extends ExportedTable>(
  table: Table,
  records: unknown[],
  parsedRows: RowsByTable,
  addProgress: (recordCount: number) => void,
): Promise<Tables[Table][]> {
  const { name, recordSchema } = BACKUP_ENTITIES[table];
  const validators = [...createKeyValidators(table), ...createReferenceValidators(table, parsedRows)];
  const rows: Tables[Table][] = [];

  await processInBatches(records, ROW_BATCH_SIZE, (batch) => {
    for (const record of batch) {
      const location = `${name}[${rows.length}]`;
      const row = parseValue(recordSchema, record, location);
      for (const validateRow of validators) validateRow(row, location);
      rows.push(row);
    }
    addProgress(batch.length);
  });
  return rows;
}

type RowValidator<Table extends ExportedTable> = (row: Tables[Table], location: string) => void;

function createKeyValidators<Table extends ExportedTable>(table: Table): RowValidator<Table>[] {
  return BACKUP_ENTITIES[table].uniqueKeys.map((columns) => {
    const keys = new Set<string>();
    return (row, location) => {
      const key = columns.map((column) => row[column]).join();
      if (keys.has(key))
        throw new BackupError('invalidData', `Duplicate ${columns.join()} "${key}"`, { location });
      keys.add(key);
    };
  });
}

function createReferenceValidators<Table extends ExportedTable>(
  table: Table,
  parsedRows: RowsByTable,
): RowValidator<Table>[] {
  const { references = [] } = BACKUP_ENTITIES[table];
  return references.map(({ column, table: parentTable }) => {
    const parentIds = new Set<unknown>(parsedRows[parentTable]?.map((parent) => 'id' in parent && parent.id));
    return (row, location) => {
      if (row[column] === null || parentIds.has(row[column])) return;
      throw new BackupError('invalidData', `No ${parentTable} has id "${row[column]}"`, {
        location: `${location}.${column}`,
      });
    };
  });
}

/** Every habit needs a schedule, and its `weekdays` must be those of its latest one. */
function validateHabitWeekdays(habitRecords: unknown, { habitSchedule = [] }: RowsByTable): void {
  const weekdayMasks = getLatestWeekdayMasks(habitSchedule);
  const index = habitWeekdaysSchema
    .parse(habitRecords)
    .findIndex(({ id, weekdays }) => weekdays !== weekdayMasks.get(id));
  if (index !== -1) {
    throw new BackupError('invalidData', 'Expected the weekdays of the latest HabitSchedule', {
      location: `Habit[${index}].weekdays`,
    });
  }
}
