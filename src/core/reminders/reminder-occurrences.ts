import type { DeadlineWithReminder, HabitWithReminder } from './reminder-sources';
import { groupBy } from '../../lib/group-by';
import { fromDayNumber, MS_PER_MINUTE, toDayNumber } from '../../lib/local-date';
import { type Instant, toInstant } from '../../lib/time-zone';
import { isScheduledOn } from '../habits/habit-schedule';
import type { CurrentTime } from '../time/current-time';

/** The time and the subjects of one notification. */
export interface ReminderOccurrence {
  id: string;
  fireAt: Instant;
  habits: HabitWithReminder[];
  deadlines: DeadlineWithReminder[];
}

export function toDeadlineOccurrence(deadline: DeadlineWithReminder): ReminderOccurrence {
  const fireAt = deadline.dueAt - deadline.reminderMinutes * MS_PER_MINUTE;
  return { id: `deadline:${deadline.id}:${fireAt}`, fireAt, habits: [], deadlines: [deadline] };
}

/**
 * Returns the occurrences of whole days from yesterday on, until at least `minUpcomingCount` are after
 * `now`. Habits that have the same `reminderTime` share an occurrence.
 */
export function listHabitOccurrences(
  habits: readonly HabitWithReminder[],
  minUpcomingCount: number,
  { now, today, timeZone }: CurrentTime,
): ReminderOccurrence[] {
  const candidates = habits
    .filter(({ weekdays }) => weekdays.length > 0)
    .map((habit) => ({ ...habit, excludedDays: new Set([...habit.checkDays, ...habit.skipDays]) }));
  if (candidates.length === 0) return [];

  const occurrences: ReminderOccurrence[] = [];
  let upcomingCount = 0;
  for (let day = toDayNumber(today) - 1; upcomingCount < minUpcomingCount; day++) {
    const date = fromDayNumber(day);
    const dueHabits = candidates.filter(
      ({ excludedDays, schedules }) => !excludedDays.has(day) && isScheduledOn(schedules, date),
    );
    for (const [time, group] of groupBy(dueHabits, ({ reminderTime }) => reminderTime)) {
      const fireAt = toInstant({ date, time }, timeZone);
      // A daylight saving gap can map two times to one instant, so the id holds both.
      occurrences.push({ id: `habits:${time}:${fireAt}`, fireAt, habits: group, deadlines: [] });
      if (fireAt > now) upcomingCount++;
    }
  }
  return occurrences;
}
