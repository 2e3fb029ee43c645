import { createArchive, openArchive, readJsonEntry } from './backup-archive';
import { BACKUP_ENTITIES } from './backup-entities';
import { parseManifest, serializeManifest } from './backup-manifest';
import { countExportedRows, type RowsByTable } from './backup-repository';
import { parseData } from './data-parser';
import { serializeData } from './data-serializer';
import type { Connection } from '../../db/database';
import { type ProgressListener, scaleProgress } from '../../lib/progress';
import type { Instant } from '../../lib/time-zone';
import type { ReadableFile } from '../../services/file-service';

/** The content of a file that has passed every validation. */
export interface Backup {
  exportedAt: Instant;
  rowsByTable: RowsByTable;
}

/** Returns the zip file of all user data. Holding `connection` throughout makes it one consistent snapshot. */
export async function createBackupFile(
  connection: Connection,
  exportedAt: Instant,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const rowCounts = await countExportedRows(connection);
  const counts = Object.fromEntries(
    [...rowCounts].map(([table, rowCount]) => [BACKUP_ENTITIES[table].name, rowCount]),
  );
  const data = await serializeData(connection, rowCounts, scaleProgress(onProgress, 0, 0.9));
  const bytes = await createArchive(serializeManifest({ exportedAt, counts }), data);
  onProgress?.(1);
  return bytes;
}

/** Throws a `BackupError` for a file that cannot be imported. It does not touch the database. */
export async function readBackupFile(file: ReadableFile, onProgress?: ProgressListener): Promise<Backup> {
  const { manifestEntry, dataEntry } = await openArchive(file, scaleProgress(onProgress, 0, 0.25));
  const manifest = parseManifest(await readJsonEntry(manifestEntry));
  const data = await readJsonEntry(dataEntry, scaleProgress(onProgress, 0.25, 0.5));
  const rowsByTable = await parseData(data, manifest, scaleProgress(onProgress, 0.5, 1));
  return { exportedAt: manifest.exportedAt, rowsByTable };
}
