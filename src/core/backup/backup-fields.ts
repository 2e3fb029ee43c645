import { z } from 'zod';

import { toSqlBoolean } from '../../db/sql-boolean';
import { MAX_THOUSANDTHS, THOUSANDTHS_PER_UNIT } from '../../lib/amount';
import type { Instant } from '../../lib/time-zone';
import { toWeekdayMask } from '../../lib/weekday-mask';
import { isExistingChapter, toChapterId } from '../bible/books';
import { isExistingVerse, toVerseId } from '../bible/verse-ref';
import { weekdaysSchema } from '../validation/field-schemas';

// Each schema validates a JSON value and converts it to a column value. None may be stricter than what
// the app can store, or an export could not be imported.

/** SQLite on a phone cannot store NUL or an unpaired surrogate unchanged. */
export const textField = z
  .string()
  .refine((text) => !/[\0\uD800-\uDFFF]/u.test(text), 'Expected text without NUL or unpaired surrogates');

export const requiredTextField = textField.min(1);

/** Ids appear in routes, so they are limited to URL-safe characters. */
export const idField = z.string().regex(/^[\w-]{1,64}$/);

export const booleanField = z.boolean().transform(toSqlBoolean);

export const dateField = z.iso.date();

export const instantField = z
  .string()
  // RFC 3339 allows a space between the date and the time.
  .overwrite((text) => text.replace(' ', 'T'))
  // West of Greenwich, the evening of the last `LocalDate` is in the UTC year 10000.
  .pipe(z.iso.datetime({ offset: true }).or(z.string().startsWith('+010000-01-01T')))
  .transform((text) => Date.parse(text))
  .pipe(z.int());

export const amountField = z
  .number()
  .refine((amount) => toAmount(toThousandths(amount)) === amount, 'Expected at most three decimals')
  .transform(toThousandths)
  .pipe(z.int().min(-MAX_THOUSANDTHS).max(MAX_THOUSANDTHS));

export const weekdaysField = weekdaysSchema.transform(toWeekdayMask);

export const verseRefField = z
  .strictObject({ book: z.int(), chapter: z.int(), verse: z.int() })
  .refine(isExistingVerse, 'Expected an existing verse')
  .transform(toVerseId);

export const chapterRefField = z
  .strictObject({ book: z.int(), chapter: z.int() })
  .refine(isExistingChapter, 'Expected an existing chapter')
  .transform(toChapterId);

export function toIsoInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function toAmount(thousandths: number): number {
  return thousandths / THOUSANDTHS_PER_UNIT;
}

function toThousandths(amount: number): number {
  return Math.round(amount * THOUSANDTHS_PER_UNIT);
}
