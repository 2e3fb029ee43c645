import { BACKUP_ENTITIES } from './backup-entities';
import { BACKUP_SCHEMA_VERSION } from './backup-manifest';
import { readRowBatch, ROW_BATCH_SIZE, type RowCounts } from './backup-repository';
import type { ExportContext } from './entities/backup-entity';
import { getLatestWeekdayMasks } from './entities/habit-entities';
import type { Connection } from '../../db/database';
import type { ExportedTable } from '../../db/table-classification';
import { concatenateBytes } from '../../lib/bytes';
import { yieldToEventLoop } from '../../lib/event-loop';
import { createProgressCounter, type ProgressListener } from '../../lib/progress';

/** Returns `data.json` as UTF-8, with one record on each line. */
export async function serializeData(
  connection: Connection,
  rowCounts: RowCounts,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const schedules = await connection.selectFrom('habitSchedule').selectAll().execute();
  const context = { weekdayMasksByHabitId: getLatestWeekdayMasks(schedules) };
  const addProgress = createProgressCounter(onProgress, rowCounts.values());
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  const appendText = (text: string): void => void chunks.push(encoder.encode(text));

  appendText(`{\n"schemaVersion": ${BACKUP_SCHEMA_VERSION}`);
  for (const [table, rowCount] of rowCounts) {
    const { name, isSingleton } = BACKUP_ENTITIES[table];
    appendText(`,\n"${name}":`);
    if (!isSingleton) appendText(' [');
    for (let offset = 0; offset < rowCount; offset += ROW_BATCH_SIZE) {
      const lines = await serializeRowBatch(connection, table, offset, context);
      appendText(`${offset === 0 ? '' : ','}\n${lines.join(',\n')}`);
      addProgress(lines.length);
      await yieldToEventLoop();
    }
    if (!isSingleton) appendText('\n]');
  }
  appendText('\n}\n');
  return concatenateBytes(chunks);
}

async function serializeRowBatch<Table extends ExportedTable>(
  connection: Connection,
  table: Table,
  offset: number,
  context: ExportContext,
): Promise<string[]> {
  const { orderBy, toRecord } = BACKUP_ENTITIES[table];
  const rows = await readRowBatch(connection, table, offset, orderBy);
  return rows.map((row) => JSON.stringify(toRecord(row, context)));
}
