import { z } from 'zod';

import type { LocalDate } from '../../lib/local-date';
import { localDateSchema, projectIdSchema, titleSchema, weekdaysSchema } from '../validation/field-schemas';

export const prayerValuesSchema = z.object({
  title: titleSchema,
  details: z.string().trim(),
  weekdays: weekdaysSchema,
  projectId: projectIdSchema,
});

export type PrayerValues = z.infer<typeof prayerValuesSchema>;

export interface AnswerValues {
  answeredOn: LocalDate;
  answerNote: string;
}

export function createAnswerSchema(today: LocalDate): z.ZodType<AnswerValues, AnswerValues> {
  return z.object({
    answeredOn: localDateSchema.refine((date) => date <= today, 'Choose today or an earlier day.'),
    answerNote: z.string().trim(),
  });
}
