import type { NotNull } from 'kysely';

import type { Connection } from '../../db/database';
import { addDays, MS_PER_DAY } from '../../lib/local-date';
import type { Instant, LocalTime } from '../../lib/time-zone';
import { type HabitWithHistory, loadHabitHistories } from '../habits/habit-history';
import { listActiveHabits } from '../habits/habit-repository';
import { getSettings } from '../settings/settings-repository';
import type { CurrentTime } from '../time/current-time';

export type HabitWithReminder = HabitWithHistory & { reminderTime: LocalTime };

export interface DeadlineWithReminder {
  id: string;
  title: string;
  dueAt: Instant;
  reminderMinutes: number;
}

export interface ReminderSources {
  habits: HabitWithReminder[];
  deadlines: DeadlineWithReminder[];
}

/** Returns the items that have reminders from yesterday on, or none while notifications are turned off. */
export async function readReminderSources(
  connection: Connection,
  { now, today }: CurrentTime,
): Promise<ReminderSources> {
  if (!(await getSettings(connection)).notificationsOn) return { habits: [], deadlines: [] };

  const habits = await loadHabitHistories(connection, await listActiveHabits(connection), addDays(today, -1));
  const deadlines = await connection
    .selectFrom('deadline')
    .select(['id', 'title', 'dueAt', 'reminderMinutes'])
    .where('doneAt', 'is', null)
    .where('dueAt', '>', now - MS_PER_DAY)
    .where('reminderMinutes', 'is not', null)
    .$narrowType<{ reminderMinutes: NotNull }>()
    .execute();
  return {
    habits: habits.filter((habit): habit is HabitWithReminder => habit.reminderTime !== null),
    deadlines,
  };
}
