import { z } from 'zod';

import { localDateSchema, localTimeSchema, projectIdSchema, titleSchema } from '../validation/field-schemas';

export const deadlineValuesSchema = z.object({
  title: titleSchema,
  due: z.object({ date: localDateSchema, time: localTimeSchema }),
  notes: z.string().trim(),
  reminderMinutes: z.int().min(0).nullable(),
  projectId: projectIdSchema,
});

export type DeadlineValues = z.infer<typeof deadlineValuesSchema>;

export const REMINDER_OFFSETS_IN_MINUTES = [0, 15, 60, 1440, 10_080];

const OFFSET_UNITS = [
  { name: 'week', minutes: 10_080 },
  { name: 'day', minutes: 1440 },
  { name: 'hour', minutes: 60 },
];

/** Returns, for example, "1 day before". */
export function formatReminderOffset(reminderMinutes: number): string {
  if (reminderMinutes === 0) return 'At the time';
  const { name = 'minute', minutes = 1 } =
    OFFSET_UNITS.find((unit) => reminderMinutes % unit.minutes === 0) ?? {};
  const count = reminderMinutes / minutes;
  return `${count} ${name}${count === 1 ? '' : 's'} before`;
}
