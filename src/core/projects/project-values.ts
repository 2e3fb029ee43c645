import { z } from 'zod';

import { createRequiredTextSchema } from '../validation/field-schemas';

export const MAX_PROJECT_NAME_LENGTH = 60;

export const PROJECT_COLOURS = [
  { name: 'Green', value: '#4F8A6E' },
  { name: 'Terracotta', value: '#C9774D' },
  { name: 'Violet', value: '#7A6BB5' },
  { name: 'Blue', value: '#4C83B3' },
  { name: 'Rose', value: '#BC6480' },
  { name: 'Gold', value: '#B08A34' },
  { name: 'Teal', value: '#3F9199' },
  { name: 'Stone', value: '#85807A' },
] as const;

export const projectValuesSchema = z.object({
  name: createRequiredTextSchema('Enter a name.', MAX_PROJECT_NAME_LENGTH),
  colour: z.string().regex(/^#[0-9A-F]{6}$/i),
});

export type ProjectValues = z.infer<typeof projectValuesSchema>;
