import { addDays, getWeekday, type LocalDate, type Weekday } from '../../lib/local-date';
import { toWeekdayMask } from '../../lib/weekday-mask';

/** A habit's schedules are in date order. The first also applies to all earlier dates. */
export interface HabitSchedule {
  effectiveFrom: LocalDate;
  weekdays: Weekday[];
}

export function isScheduledOn(schedules: readonly HabitSchedule[], date: LocalDate): boolean {
  const schedule = schedules.findLast(({ effectiveFrom }) => effectiveFrom <= date) ?? schedules[0];
  return schedule?.weekdays.includes(getWeekday(date)) ?? false;
}

interface CheckState {
  today: LocalDate;
  isCheckedToday: boolean;
  hasChecks: boolean;
}

/** Returns the schedules after a change to `weekdays`. No check that counted before stops counting. */
export function applyScheduleChange(
  schedules: readonly HabitSchedule[],
  weekdays: Weekday[],
  { today, isCheckedToday, hasChecks }: CheckState,
): readonly HabitSchedule[] {
  const [firstSchedule] = schedules;
  if (!firstSchedule || !hasChecks) return [{ effectiveFrom: today, weekdays }];
  if (toWeekdayMask(schedules.at(-1)?.weekdays ?? []) === toWeekdayMask(weekdays)) return schedules;

  const effectiveFrom = isCheckedToday && !weekdays.includes(getWeekday(today)) ? addDays(today, 1) : today;
  const earlierSchedules = schedules.filter((schedule) => schedule.effectiveFrom < effectiveFrom);
  if (earlierSchedules.length === 0)
    earlierSchedules.push({ ...firstSchedule, effectiveFrom: addDays(effectiveFrom, -1) });
  return [...earlierSchedules, { effectiveFrom, weekdays }];
}
