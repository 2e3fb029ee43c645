import { type RawBuilder, sql } from 'kysely';

import type { Habit } from './habit-repository';
import { isScheduledOn } from './habit-schedule';
import type { HabitHistory } from './habit-streak';
import type { Connection } from '../../db/database';
import { type LocalDate, toDayNumber } from '../../lib/local-date';

export type HabitWithHistory = Habit & HabitHistory;

/** An `open` day is scheduled and has neither a check nor a skip. */
export type HabitDayStatus = 'checked' | 'open' | 'skipped' | 'unscheduled';

/** Adds the checks and skips from `startDate` on, or all of them. */
export async function loadHabitHistories(
  connection: Connection,
  habits: readonly Habit[],
  startDate: LocalDate = '',
): Promise<HabitWithHistory[]> {
  // One JSON array a habit is far cheaper to transfer than one row a day.
  const selectDayNumbers = (table: string): RawBuilder<string> => sql`(
    SELECT json_group_array(unixepoch(date) / 86400)
    FROM (SELECT date FROM ${sql.table(table)} WHERE habit_id = habit.id AND date >= ${startDate} ORDER BY date)
  )`;
  const rows = await connection
    .selectFrom('habit')
    .select([
      'id',
      selectDayNumbers('habit_check').as('checkDays'),
      selectDayNumbers('habit_skip').as('skipDays'),
    ])
    .where(
      'id',
      'in',
      habits.map(({ id }) => id),
    )
    .execute();

  return habits.map((habit) => {
    const { checkDays = '[]', skipDays = '[]' } = rows.find(({ id }) => id === habit.id) ?? {};
    return { ...habit, checkDays: JSON.parse(checkDays), skipDays: JSON.parse(skipDays) };
  });
}

export function getHabitDayStatus(
  { schedules, checkDays, skipDays }: HabitHistory,
  date: LocalDate,
): HabitDayStatus {
  const day = toDayNumber(date);
  // Callers ask about recent days, which are at the end of the ascending lists.
  const includesDay = (days: readonly number[]): boolean =>
    days.findLast((otherDay) => otherDay <= day) === day;

  if (includesDay(checkDays)) return 'checked';
  if (!isScheduledOn(schedules, date)) return 'unscheduled';
  return includesDay(skipDays) ? 'skipped' : 'open';
}
