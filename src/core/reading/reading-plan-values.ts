import { z } from 'zod';

import type { NewReadingPlan } from './reading-plan-repository';
import { divideIntoDays, listChapterIds } from './reading-schedule';
import { parseAmount, THOUSANDTHS_PER_UNIT } from '../../lib/amount';
import type { Formatter } from '../../lib/formatter';
import { getBook } from '../bible/books';
import { MAX_TITLE_LENGTH } from '../validation/field-schemas';

export interface CustomPlanFormValues {
  title: string;
  books: number[];
  dayCount: string;
}

/** Converts typed text to an integer from 1 to `maxValue`. */
function createCountSchema(
  { languageTag }: Formatter,
  maxValue: number,
  message: string,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => {
      const amount = parseAmount(text, languageTag);
      return 'error' in amount ? 0 : amount.thousandths / THOUSANDTHS_PER_UNIT;
    })
    .refine((count) => Number.isInteger(count) && count >= 1 && count <= maxValue, message);
}

export function createPlanDaySchema(
  formatter: Formatter,
  dayCount: number,
): z.ZodType<{ day: number }, { day: string }> {
  return z.object({ day: createCountSchema(formatter, dayCount, `Enter a day from 1 to ${dayCount}.`) });
}

export function createCustomPlanSchema(
  formatter: Formatter,
): z.ZodType<NewReadingPlan, CustomPlanFormValues> {
  return z
    .object({
      title: z.string().trim().max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
      books: z.array(z.number()).min(1, 'Choose at least one book.'),
      dayCount: createCountSchema(formatter, Infinity, 'Enter a whole number of days, such as 30.'),
    })
    .transform(({ title, books, dayCount }, context) => {
      const chapterIds = listChapterIds(books);
      if (dayCount <= chapterIds.length)
        return {
          templateId: null,
          title: title || formatBookNames(books),
          days: divideIntoDays(chapterIds, dayCount),
          startDay: 1,
        };

      const chapterCount = formatter.formatCount(chapterIds.length, 'chapter');
      const maxDayCount = formatter.formatCount(chapterIds.length, 'day');
      context.addIssue({
        code: 'custom',
        path: ['dayCount'],
        message: `Your choice has only ${chapterCount}. Choose at most ${maxDayCount}, or add more books.`,
      });
      return z.NEVER;
    });
}

function formatBookNames(books: number[]): string {
  const names = books.map((book) => getBook(book).name);
  return names.length <= 2 ? names.join(' and ') : `${names[0]} and ${names.length - 1} more books`;
}
