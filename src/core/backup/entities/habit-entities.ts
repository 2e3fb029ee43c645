import { z } from 'zod';

import type { BackupEntity } from './backup-entity';
import type { Tables } from '../../../db/tables';
import { countDaysBetween } from '../../../lib/local-date';
import { fromWeekdayMask } from '../../../lib/weekday-mask';
import { habitValuesSchema } from '../../habits/habit-values';
import { localTimeSchema } from '../../validation/field-schemas';
import { booleanField, dateField, idField, requiredTextField, weekdaysField } from '../backup-fields';

export const habitEntity: BackupEntity<'habit'> = {
  name: 'Habit',
  recordSchema: z
    .strictObject({
      id: idField,
      projectId: idField.nullable(),
      title: requiredTextField,
      // Repeats the latest HabitSchedule, so it has no column.
      weekdays: weekdaysField,
      reminderTime: localTimeSchema.nullable(),
      autoCheckTrigger: habitValuesSchema.shape.autoCheckTrigger,
      order: z.int(),
      createdAt: dateField,
      archived: booleanField,
    })
    .transform(({ weekdays, order, ...fields }) => ({ ...fields, sortOrder: order })),
  toRecord: ({ sortOrder, ...row }, { weekdayMasksByHabitId }) => ({
    ...row,
    weekdays: fromWeekdayMask(weekdayMasksByHabitId.get(row.id) ?? 0),
    order: sortOrder,
    archived: row.archived === 1,
  }),
  uniqueKeys: [['id']],
  references: [{ column: 'projectId', table: 'project' }],
};

export const habitScheduleEntity: BackupEntity<'habitSchedule'> = {
  name: 'HabitSchedule',
  recordSchema: z
    .strictObject({ habitId: idField, effectiveFrom: dateField, weekdays: weekdaysField })
    .transform(({ weekdays, ...fields }) => ({ ...fields, weekdayMask: weekdays })),
  toRecord: ({ weekdayMask, ...row }) => ({ ...row, weekdays: fromWeekdayMask(weekdayMask) }),
  uniqueKeys: [['habitId', 'effectiveFrom']],
  references: [{ column: 'habitId', table: 'habit' }],
  orderBy: ['habitId', 'effectiveFrom'],
};

export const habitCheckEntity: BackupEntity<'habitCheck'> = {
  name: 'HabitCheck',
  recordSchema: z.strictObject({ habitId: idField, date: dateField }),
  toRecord: (row) => row,
  uniqueKeys: [['habitId', 'date']],
  references: [{ column: 'habitId', table: 'habit' }],
  orderBy: ['habitId', 'date'],
};

export const habitSkipEntity: BackupEntity<'habitSkip'> = { ...habitCheckEntity, name: 'HabitSkip' };

export const habitCheckRemovalEntity: BackupEntity<'habitCheckRemoval'> = {
  ...habitCheckEntity,
  name: 'HabitCheckRemoval',
};

/** Returns the weekday mask of each habit's latest schedule, by habit id. */
export function getLatestWeekdayMasks(schedules: Tables['habitSchedule'][]): Map<string, number> {
  const ascendingSchedules = [...schedules].sort((first, second) =>
    countDaysBetween(second.effectiveFrom, first.effectiveFrom),
  );
  return new Map(ascendingSchedules.map(({ habitId, weekdayMask }) => [habitId, weekdayMask]));
}
