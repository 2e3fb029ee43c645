import { createBackupFile } from './backup-file';
import { APP_ID } from './backup-manifest';
import type { ProgressListener } from '../../lib/progress';
import type { Instant } from '../../lib/time-zone';
import type { AppServices } from '../startup/start-app';
import { getCurrentTime } from '../time/current-time';

export interface ExportedBackup {
  fileName: string;
  bytes: Uint8Array;
  exportedAt: Instant;
}

export async function exportBackup(
  { database, clock }: Pick<AppServices, 'database' | 'clock'>,
  onProgress?: ProgressListener,
): Promise<ExportedBackup> {
  const { now, today } = getCurrentTime(clock);
  const bytes = await database.runRead((connection) => createBackupFile(connection, now, onProgress));
  return { fileName: `${APP_ID}-${today}.zip`, bytes, exportedAt: now };
}
