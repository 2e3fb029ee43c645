import { z } from 'zod';

import { BackupError } from './backup-error';
import { instantField, toIsoInstant } from './backup-fields';
import { parseValue } from './parse-value';
import type { Instant } from '../../lib/time-zone';

export const APP_ID = 'christian-life-planner';

/** The version of the format in docs/backup-format.md. It is independent of the database's version. */
export const BACKUP_SCHEMA_VERSION = 1;

export interface Manifest {
  exportedAt: Instant;
  /** By entity name. */
  counts: Record<string, number>;
}

const appSchema = z.object({ app: z.literal(APP_ID) });
const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const manifestSchema = z.object({ exportedAt: instantField, counts: z.record(z.string(), z.int()) });

export function serializeManifest({ exportedAt, counts }: Manifest): string {
  const json = {
    app: APP_ID,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt: toIsoInstant(exportedAt),
    counts,
  };
  return JSON.stringify(json, null, 2);
}

/** Checks the app and the version first, because a later version can change every other field. */
export function parseManifest(json: unknown): Manifest {
  if (!appSchema.safeParse(json).success)
    throw new BackupError('notBackup', `manifest.app is not "${APP_ID}"`);
  const { schemaVersion } = parseValue(versionSchema, json, 'manifest');
  if (schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError(
      'newerSchema',
      `Backup has schemaVersion ${schemaVersion}; expected at most ${BACKUP_SCHEMA_VERSION}`,
    );
  }
  return parseValue(manifestSchema, json, 'manifest');
}
