import { listActiveHabits } from './habit-repository';
import { isScheduledOn } from './habit-schedule';
import type { Connection } from '../../db/database';
import type { AutoCheckTrigger } from '../../db/schema/habit-schema';
import { countDaysBetween, type LocalDate } from '../../lib/local-date';
import type { CurrentTime } from '../time/current-time';

export const EDITABLE_PAST_DAY_COUNT = 7;

export interface HabitCheckChange {
  habitId: string;
  date: LocalDate;
  isChecked: boolean;
}

export function isCheckEditable(date: LocalDate, today: LocalDate): boolean {
  return date <= today && countDaysBetween(date, today) <= EDITABLE_PAST_DAY_COUNT;
}

export async function setHabitCheck(
  connection: Connection,
  change: HabitCheckChange,
  { today }: Pick<CurrentTime, 'today'>,
): Promise<void> {
  if (!isCheckEditable(change.date, today)) {
    throw new RangeError(
      `date is ${change.date}; expected ${today} or one of the ${EDITABLE_PAST_DAY_COUNT} days before it`,
    );
  }
  await writeHabitCheck(connection, change);
}

/** Idempotent, and accepts any date. */
export async function writeHabitCheck(
  connection: Connection,
  { habitId, date, isChecked }: HabitCheckChange,
): Promise<void> {
  await connection
    .deleteFrom(isChecked ? 'habitCheckRemoval' : 'habitCheck')
    .where('habitId', '=', habitId)
    .where('date', '=', date)
    .execute();
  await connection
    .insertInto(isChecked ? 'habitCheck' : 'habitCheckRemoval')
    .values({ habitId, date })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Checks today's habits that have `trigger`, except those whose check the user removed today. */
export async function applyAutoChecks(
  connection: Connection,
  trigger: AutoCheckTrigger,
  { today }: Pick<CurrentTime, 'today'>,
): Promise<void> {
  for (const { id, autoCheckTrigger, schedules } of await listActiveHabits(connection)) {
    if (autoCheckTrigger !== trigger || !isScheduledOn(schedules, today)) continue;
    const removal = await connection
      .selectFrom('habitCheckRemoval')
      .select('date')
      .where('habitId', '=', id)
      .where('date', '=', today)
      .executeTakeFirst();
    if (!removal) await writeHabitCheck(connection, { habitId: id, date: today, isChecked: true });
  }
}
