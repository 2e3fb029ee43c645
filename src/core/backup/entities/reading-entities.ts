import { z } from 'zod';

import type { BackupEntity } from './backup-entity';
import { toChapterRef } from '../../bible/books';
import {
  chapterRefField,
  dateField,
  idField,
  instantField,
  requiredTextField,
  toIsoInstant,
} from '../backup-fields';

export const readingPlanEntity: BackupEntity<'readingPlan'> = {
  name: 'ReadingPlan',
  recordSchema: z.strictObject({
    id: idField,
    templateId: requiredTextField.nullable(),
    title: requiredTextField,
    createdAt: instantField,
  }),
  toRecord: (row) => ({ ...row, createdAt: toIsoInstant(row.createdAt) }),
  uniqueKeys: [['id']],
};

export const readingPlanDayEntity: BackupEntity<'readingPlanDay'> = {
  name: 'ReadingPlanDay',
  recordSchema: z
    .strictObject({
      planId: idField,
      day: z.int().min(1),
      chapters: z.array(chapterRefField).min(1),
      readOn: dateField.nullable(),
    })
    .transform(({ chapters, ...fields }) => ({ ...fields, chapterIds: JSON.stringify(chapters) })),
  toRecord: ({ chapterIds, ...row }) => ({ ...row, chapters: JSON.parse(chapterIds).map(toChapterRef) }),
  uniqueKeys: [['planId', 'day']],
  references: [{ column: 'planId', table: 'readingPlan' }],
  orderBy: ['planId', 'day'],
};

export const chapterReadEntity: BackupEntity<'chapterRead'> = {
  name: 'ChapterRead',
  recordSchema: z
    .strictObject({ ref: chapterRefField, readOn: dateField })
    .transform(({ ref, readOn }) => ({ chapterId: ref, readOn })),
  toRecord: ({ chapterId, readOn }) => ({ ref: toChapterRef(chapterId), readOn }),
  uniqueKeys: [['chapterId']],
};
