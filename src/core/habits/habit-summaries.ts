import { getHabitDayStatus, type HabitDayStatus, loadHabitHistories } from './habit-history';
import { type Habit, listActiveHabits, listHabits } from './habit-repository';
import { isScheduledOn } from './habit-schedule';
import { calculateStreaks } from './habit-streak';
import type { Connection } from '../../db/database';
import { addDays, fromDayNumber, listDates, type LocalDate, toDayNumber } from '../../lib/local-date';
import type { ItemFilter } from '../projects/project-repository';

const INITIAL_WINDOW_DAY_COUNT = 64;

export interface TodayHabit {
  id: string;
  title: string;
  status: HabitDayStatus;
  currentStreak: number;
}

export interface HabitDay {
  date: LocalDate;
  status: HabitDayStatus;
}

export interface HabitSummary extends Habit {
  currentStreak: number;
  bestStreak: number;
  /** Consecutive days that end today. */
  recentDays: HabitDay[];
}

/** Returns the habits scheduled today. It reads only as far back as each current streak reaches. */
export async function listTodayHabits(connection: Connection, today: LocalDate): Promise<TodayHabit[]> {
  const habits = (await listActiveHabits(connection)).filter(({ schedules }) =>
    isScheduledOn(schedules, today),
  );
  const resultsById = new Map<string, TodayHabit>();

  for (let dayCount = INITIAL_WINDOW_DAY_COUNT; resultsById.size < habits.length; dayCount *= 4) {
    const startDay = toDayNumber(today) - dayCount;
    const remainingHabits = habits.filter(({ id }) => !resultsById.has(id));
    for (const habit of await loadHabitHistories(connection, remainingHabits, fromDayNumber(startDay))) {
      const { current, hasMissedDay } = calculateStreaks(habit, toDayNumber(today), startDay);
      if (!hasMissedDay) continue;
      resultsById.set(habit.id, {
        id: habit.id,
        title: habit.title,
        status: getHabitDayStatus(habit, today),
        currentStreak: current,
      });
    }
  }
  return habits.flatMap(({ id }) => resultsById.get(id) ?? []);
}

export async function listHabitSummaries(
  connection: Connection,
  today: LocalDate,
  recentDayCount: number,
  filter?: ItemFilter,
): Promise<HabitSummary[]> {
  const dates = listDates(addDays(today, 1 - recentDayCount), recentDayCount);
  const histories = await loadHabitHistories(connection, await listHabits(connection, filter));

  return histories.map((history) => {
    const { checkDays, skipDays, ...habit } = history;
    const { current, best } = calculateStreaks(history, toDayNumber(today));
    return {
      ...habit,
      currentStreak: current,
      bestStreak: best,
      recentDays: dates.map((date) => ({ date, status: getHabitDayStatus(history, date) })),
    };
  });
}

/** Returns the share of scheduled `days` that were checked, or null when none was due yet. */
export function calculateCompletionPercent(
  { createdAt, schedules }: Habit,
  days: readonly HabitDay[],
  today: LocalDate,
): number | null {
  const checkedCount = days.filter(
    ({ date, status }) => status === 'checked' && isScheduledOn(schedules, date),
  ).length;
  const missedCount = days.filter(
    ({ date, status }) => status === 'open' && date >= createdAt && date < today,
  ).length;
  return checkedCount + missedCount === 0
    ? null
    : Math.floor((checkedCount * 100) / (checkedCount + missedCount));
}
