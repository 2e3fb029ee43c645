import { MS_PER_DAY } from '../../lib/local-date';
import type { Instant } from '../../lib/time-zone';
import type { Services } from '../../services/services';

export const SNAPSHOT_RETENTION_DAYS = 7;

/** A backup file of the data that one import replaced. */
export interface PreImportSnapshot {
  fileName: string;
  createdAt: Instant;
}

type SnapshotServices = Pick<Services, 'files' | 'clock'>;

/** `id` keeps a snapshot from overwriting another, whatever the clock says. */
export function createSnapshotFileName(createdAt: Instant, id: string): string {
  return `${createdAt}-${id}.zip`;
}

/** Returns the snapshots that have not expired, newest first. */
export async function listSnapshots({ files, clock }: SnapshotServices): Promise<PreImportSnapshot[]> {
  const fileNames = await files.snapshotDirectory.listFileNames();
  return fileNames
    .map(toSnapshot)
    .filter((snapshot) => !isExpired(snapshot, clock.getNow()))
    .sort((first, second) => second.createdAt - first.createdAt);
}

export async function deleteExpiredSnapshots({ files, clock }: SnapshotServices): Promise<void> {
  for (const fileName of await files.snapshotDirectory.listFileNames()) {
    if (isExpired(toSnapshot(fileName), clock.getNow())) await files.snapshotDirectory.deleteFile(fileName);
  }
}

export async function deleteAllSnapshots({ files }: SnapshotServices): Promise<void> {
  for (const fileName of await files.snapshotDirectory.listFileNames()) {
    await files.snapshotDirectory.deleteFile(fileName);
  }
}

function toSnapshot(fileName: string): PreImportSnapshot {
  return { fileName, createdAt: Number.parseInt(fileName, 10) };
}

function isExpired({ createdAt }: PreImportSnapshot, now: Instant): boolean {
  return now - createdAt > SNAPSHOT_RETENTION_DAYS * MS_PER_DAY;
}
