import { z } from 'zod';

import type { BackupEntity } from './backup-entity';
import { countCharacters } from '../../../lib/text';
import { checklistValuesSchema } from '../../checklists/checklist-values';
import { MAX_PROJECT_NAME_LENGTH, projectValuesSchema } from '../../projects/project-values';
import { MAX_TITLE_LENGTH } from '../../validation/field-schemas';
import {
  amountField,
  booleanField,
  dateField,
  idField,
  instantField,
  requiredTextField,
  textField,
  toAmount,
  toIsoInstant,
} from '../backup-fields';

export const projectEntity: BackupEntity<'project'> = {
  name: 'Project',
  recordSchema: z.strictObject({
    id: idField,
    name: requiredTextField.refine((name) => countCharacters(name) <= MAX_PROJECT_NAME_LENGTH),
    colour: projectValuesSchema.shape.colour,
    createdAt: instantField,
    archived: booleanField,
  }),
  toRecord: (row) => ({ ...row, createdAt: toIsoInstant(row.createdAt), archived: row.archived === 1 }),
  uniqueKeys: [['id']],
};

export const goalEntity: BackupEntity<'goal'> = {
  name: 'Goal',
  recordSchema: z
    .strictObject({
      id: idField,
      projectId: idField.nullable(),
      title: requiredTextField.refine((title) => countCharacters(title) <= MAX_TITLE_LENGTH),
      description: textField,
      target: amountField.pipe(z.int().positive()),
      unit: textField,
      current: amountField.pipe(z.int().nonnegative()),
      dueDate: dateField.nullable(),
      status: z.enum(['active', 'completed', 'archived']),
      createdAt: instantField,
    })
    .transform(({ target, current, ...fields }) => ({
      ...fields,
      targetThousandths: target,
      currentThousandths: current,
    })),
  toRecord: ({ targetThousandths, currentThousandths, ...row }) => ({
    ...row,
    target: toAmount(targetThousandths),
    current: toAmount(currentThousandths),
    createdAt: toIsoInstant(row.createdAt),
  }),
  uniqueKeys: [['id']],
  references: [{ column: 'projectId', table: 'project' }],
};

export const goalProgressEntity: BackupEntity<'goalProgress'> = {
  name: 'GoalProgress',
  recordSchema: z
    .strictObject({
      id: idField,
      goalId: idField,
      delta: amountField.refine((delta) => delta !== 0, 'Expected a non-zero amount'),
      at: instantField,
    })
    .transform(({ delta, ...fields }) => ({ ...fields, deltaThousandths: delta })),
  toRecord: ({ id, goalId, deltaThousandths, at }) => ({
    id,
    goalId,
    delta: toAmount(deltaThousandths),
    at: toIsoInstant(at),
  }),
  uniqueKeys: [['id']],
  references: [{ column: 'goalId', table: 'goal' }],
};

export const checklistEntity: BackupEntity<'checklist'> = {
  name: 'Checklist',
  recordSchema: z
    .strictObject({
      id: idField,
      projectId: idField.nullable(),
      title: requiredTextField,
      recurrence: checklistValuesSchema.shape.recurrence,
      lastResetAt: instantField,
      nextResetDate: dateField.nullable(),
      createdAt: instantField,
    })
    .refine(({ recurrence, nextResetDate }) => (recurrence === 'none') === (nextResetDate === null), {
      path: ['nextResetDate'],
      error: 'Expected null exactly when recurrence is "none"',
    }),
  toRecord: (row) => ({
    ...row,
    lastResetAt: toIsoInstant(row.lastResetAt),
    createdAt: toIsoInstant(row.createdAt),
  }),
  uniqueKeys: [['id']],
  references: [{ column: 'projectId', table: 'project' }],
};

export const checklistItemEntity: BackupEntity<'checklistItem'> = {
  name: 'ChecklistItem',
  recordSchema: z
    .strictObject({
      id: idField,
      checklistId: idField,
      text: requiredTextField,
      order: z.int(),
      done: booleanField,
    })
    .transform(({ order, ...fields }) => ({ ...fields, sortOrder: order })),
  toRecord: ({ sortOrder, ...row }) => ({ ...row, order: sortOrder, done: row.done === 1 }),
  uniqueKeys: [['id']],
  references: [{ column: 'checklistId', table: 'checklist' }],
};

export const deadlineEntity: BackupEntity<'deadline'> = {
  name: 'Deadline',
  recordSchema: z
    .strictObject({
      id: idField,
      projectId: idField.nullable(),
      title: requiredTextField,
      dueAt: instantField,
      notes: textField,
      reminderMinutes: z.int().nonnegative().nullable(),
      done: z.boolean(),
      doneAt: instantField.nullable(),
    })
    .refine(({ done, doneAt }) => done === (doneAt !== null), {
      path: ['doneAt'],
      error: 'Expected null exactly when done is false',
    })
    .transform(({ done, ...fields }) => fields),
  toRecord: ({ doneAt, ...row }) => ({
    ...row,
    dueAt: toIsoInstant(row.dueAt),
    done: doneAt !== null,
    doneAt: doneAt === null ? null : toIsoInstant(doneAt),
  }),
  uniqueKeys: [['id']],
  references: [{ column: 'projectId', table: 'project' }],
};
