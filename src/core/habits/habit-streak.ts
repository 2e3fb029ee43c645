import type { HabitSchedule } from './habit-schedule';
import { getWeekdayOfDayNumber, toDayNumber } from '../../lib/local-date';
import { toWeekdayMask } from '../../lib/weekday-mask';

/** Days are day numbers in ascending order. */
export interface HabitHistory {
  schedules: readonly HabitSchedule[];
  checkDays: readonly number[];
  skipDays: readonly number[];
}

export interface Streaks {
  current: number;
  best: number;
  /** False when no day since `startDay` was missed, so the current streak may reach further back. */
  hasMissedDay: boolean;
}

/** Unscheduled days and skipped days neither extend nor break a streak, and neither does an unchecked today. */
export function calculateStreaks(
  { schedules, checkDays, skipDays }: HabitHistory,
  today: number,
  startDay = checkDays[0] ?? today,
): Streaks {
  const skippedDays = new Set(skipDays);
  let current = 0;
  let best = 0;
  let hasMissedDay = false;
  let day = startDay;
  let checkIndex = 0;

  for (const [index, { weekdays }] of schedules.entries()) {
    const nextSchedule = schedules[index + 1];
    const lastDay = nextSchedule ? Math.min(today, toDayNumber(nextSchedule.effectiveFrom) - 1) : today;
    const weekdayMask = toWeekdayMask(weekdays);

    for (; day <= lastDay; day++) {
      const isChecked = checkDays[checkIndex] === day;
      if (isChecked) checkIndex++;
      if ((weekdayMask & (1 << getWeekdayOfDayNumber(day))) === 0) continue;

      if (isChecked) {
        current++;
        if (current > best) best = current;
      } else if (day < today && !skippedDays.has(day)) {
        current = 0;
        hasMissedDay = true;
      }
    }
  }
  return { current, best, hasMissedDay };
}
