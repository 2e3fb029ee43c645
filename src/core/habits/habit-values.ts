import { z } from 'zod';

import { ALL_WEEKDAYS } from '../../lib/local-date';
import { localTimeSchema, projectIdSchema, titleSchema, weekdaysSchema } from '../validation/field-schemas';

export const habitValuesSchema = z.object({
  title: titleSchema,
  weekdays: weekdaysSchema,
  reminderTime: localTimeSchema.nullable(),
  autoCheckTrigger: z.enum(['reading', 'journal', 'prayer']).nullable(),
  projectId: projectIdSchema,
});

export type HabitValues = z.infer<typeof habitValuesSchema>;

export const DEFAULT_HABIT_VALUES: HabitValues = {
  title: '',
  weekdays: ALL_WEEKDAYS,
  reminderTime: null,
  autoCheckTrigger: null,
  projectId: null,
};

export const HABIT_TEMPLATES: HabitValues[] = [
  { ...DEFAULT_HABIT_VALUES, title: 'Morning prayer', autoCheckTrigger: 'prayer' },
  { ...DEFAULT_HABIT_VALUES, title: 'Read Scripture', autoCheckTrigger: 'reading' },
  { ...DEFAULT_HABIT_VALUES, title: 'Write a prayer', autoCheckTrigger: 'journal' },
];
