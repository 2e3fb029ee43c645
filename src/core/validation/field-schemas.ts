import { z } from 'zod';

import { isLocalDate } from '../../lib/local-date';
import { countCharacters } from '../../lib/text';

export const MAX_TITLE_LENGTH = 120;

/** A required, trimmed line of text. The messages are shown to the user. */
export function createRequiredTextSchema(emptyMessage: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => /[^\s\0\u200B]/.test(text), emptyMessage)
    .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters.`);
}

export const titleSchema = createRequiredTextSchema('Enter a title.', MAX_TITLE_LENGTH);
export const localDateSchema = z.string().refine(isLocalDate, 'Choose a valid date.');
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a valid time.');
export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.');
export const projectIdSchema = z.string().nullable();

/** The values of a form. With an `id` they update that record; without one they create a record. */
export type WithOptionalId<Values> = Values & { id?: string };
