import { z } from 'zod';

import { projectIdSchema, titleSchema } from '../validation/field-schemas';

export const checklistValuesSchema = z.object({
  title: titleSchema,
  recurrence: z.enum(['none', 'daily', 'weekly', 'monthly']),
  items: z
    .array(z.object({ id: z.string(), text: z.string().trim() }))
    .overwrite((items) => items.filter(({ text }) => text !== '')),
  projectId: projectIdSchema,
});

export type ChecklistValues = z.infer<typeof checklistValuesSchema>;

export interface ChecklistTemplate extends Pick<ChecklistValues, 'title' | 'recurrence'> {
  itemTexts: string[];
}

export const CHECKLIST_TEMPLATES: ChecklistTemplate[] = [
  {
    title: 'Evening routine',
    recurrence: 'daily',
    itemTexts: ['Give thanks for three things', 'Confess and forgive', 'Pray for tomorrow'],
  },
  {
    title: 'Ready for Sunday',
    recurrence: 'weekly',
    itemTexts: ['Read the sermon passage', 'Set aside the offering', 'Invite someone to lunch'],
  },
  {
    title: 'Monthly review',
    recurrence: 'monthly',
    itemTexts: ['Look back on answered prayers', 'Review giving', 'Write to someone far away'],
  },
];
