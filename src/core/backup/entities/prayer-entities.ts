import { z } from 'zod';

import type { BackupEntity } from './backup-entity';
import { fromWeekdayMask } from '../../../lib/weekday-mask';
import {
  dateField,
  idField,
  instantField,
  requiredTextField,
  textField,
  toIsoInstant,
  weekdaysField,
} from '../backup-fields';

export const journalEntryEntity: BackupEntity<'journalEntry'> = {
  name: 'JournalEntry',
  recordSchema: z.strictObject({
    id: idField,
    date: dateField,
    title: textField.nullable(),
    body: textField,
    createdAt: instantField,
    updatedAt: instantField,
  }),
  toRecord: (row) => ({
    ...row,
    createdAt: toIsoInstant(row.createdAt),
    updatedAt: toIsoInstant(row.updatedAt),
  }),
  uniqueKeys: [['id'], ['date']],
};

export const prayerRequestEntity: BackupEntity<'prayerRequest'> = {
  name: 'PrayerRequest',
  recordSchema: z
    .strictObject({
      id: idField,
      projectId: idField.nullable(),
      title: requiredTextField,
      details: textField,
      weekdays: weekdaysField,
      createdOn: dateField,
      answeredOn: dateField.nullable(),
      answerNote: textField,
    })
    .transform(({ weekdays, ...fields }) => ({ ...fields, weekdayMask: weekdays })),
  toRecord: ({ weekdayMask, ...row }) => ({ ...row, weekdays: fromWeekdayMask(weekdayMask) }),
  uniqueKeys: [['id']],
  references: [{ column: 'projectId', table: 'project' }],
};

export const prayerCheckEntity: BackupEntity<'prayerCheck'> = {
  name: 'PrayerCheck',
  recordSchema: z.strictObject({ requestId: idField, date: dateField }),
  toRecord: (row) => row,
  uniqueKeys: [['requestId', 'date']],
  references: [{ column: 'requestId', table: 'prayerRequest' }],
  orderBy: ['requestId', 'date'],
};

export const devotionalCompletionEntity: BackupEntity<'devotionalCompletion'> = {
  name: 'DevotionalCompletion',
  recordSchema: z.strictObject({ date: dateField }),
  toRecord: (row) => row,
  uniqueKeys: [['date']],
  orderBy: ['date'],
};
