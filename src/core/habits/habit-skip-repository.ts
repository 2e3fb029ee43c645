import { z } from 'zod';

import { listActiveHabits } from './habit-repository';
import type { Connection } from '../../db/database';
import { addDays, countDaysBetween, listDates, type LocalDate } from '../../lib/local-date';
import { localDateSchema } from '../validation/field-schemas';

const MAX_SKIP_DAY_COUNT = 366;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const skipValuesSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema, appliesToAllHabits: z.boolean() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'The last day can’t be before the first.',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_SKIP_DAY_COUNT, {
    path: ['endDate'],
    error: 'Choose a year or less. For a longer pause, archive the habit.',
  });

export type SkipValues = z.infer<typeof skipValuesSchema>;

export async function addHabitSkips(
  connection: Connection,
  { habitId, startDate, endDate, appliesToAllHabits }: SkipValues & { habitId: string },
): Promise<void> {
  const habitIds = appliesToAllHabits ? (await listActiveHabits(connection)).map(({ id }) => id) : [habitId];
  const dates = listDates(startDate, countDaysBetween(startDate, endDate) + 1);
  for (const id of habitIds) {
    await connection
      .insertInto('habitSkip')
      .values(dates.map((date) => ({ habitId: id, date })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function removeHabitSkips(
  connection: Connection,
  { habitId, startDate, endDate }: DateRange & { habitId: string },
): Promise<void> {
  await connection
    .deleteFrom('habitSkip')
    .where('habitId', '=', habitId)
    .where('date', '>=', startDate)
    .where('date', '<=', endDate)
    .execute();
}

/** Returns the runs of consecutive skipped days that end on or after `minEndDate`, newest first. */
export async function listSkipRanges(
  connection: Connection,
  habitId: string,
  minEndDate: LocalDate,
): Promise<DateRange[]> {
  const rows = await connection
    .selectFrom('habitSkip')
    .select('date')
    .where('habitId', '=', habitId)
    .orderBy('date', 'desc')
    .execute();
  const ranges: DateRange[] = [];
  for (const { date } of rows) {
    const laterRange = ranges.at(-1);
    if (laterRange?.startDate === addDays(date, 1)) laterRange.startDate = date;
    else if (date >= minEndDate) ranges.push({ startDate: date, endDate: date });
    else break;
  }
  return ranges;
}
