import { z } from 'zod';

import type { BackupEntity } from './backup-entity';
import { booleanField, idField, requiredTextField } from '../backup-fields';
import { BACKUP_SCHEMA_VERSION } from '../backup-manifest';

export const settingsEntity: BackupEntity<'settings'> = {
  name: 'Settings',
  isSingleton: true,
  recordSchema: z
    .strictObject({
      translationId: requiredTextField,
      weekStart: z.int().min(0).max(6),
      notificationsOn: booleanField,
      widgetNoteId: idField.nullable(),
      schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
    })
    .transform(({ schemaVersion, ...fields }) => ({ ...fields, id: 1 as const })),
  toRecord: ({ id, ...row }) => ({
    ...row,
    notificationsOn: row.notificationsOn === 1,
    schemaVersion: BACKUP_SCHEMA_VERSION,
  }),
  uniqueKeys: [],
  references: [{ column: 'widgetNoteId', table: 'verseNote' }],
};
