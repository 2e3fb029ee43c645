import type { Connection } from '../../db/database';
import type { Recurrence } from '../../db/schema/planner-schema';
import { addDays, getStartOfMonth, getStartOfWeek, type LocalDate, type Weekday } from '../../lib/local-date';
import { getSettings, updateSettings } from '../settings/settings-repository';
import type { CurrentTime } from '../time/current-time';

/** Time zones span 26 hours, so travel moves the local date back by at most this many days. */
const MAX_TRAVEL_DAY_COUNT = 2;

/** Returns the first day of the period after the one that contains `date`. */
export function calculateNextResetDate(
  recurrence: Recurrence,
  date: LocalDate,
  weekStart: Weekday,
): LocalDate | null {
  switch (recurrence) {
    case 'none':
      return null;
    case 'daily':
      return addDays(date, 1);
    case 'weekly':
      return addDays(getStartOfWeek(date, weekStart), 7);
    case 'monthly':
      return getStartOfMonth(date, 1);
  }
}

/** Clears each checklist whose period has ended, and repairs a reset date that a wrong clock left too far ahead. */
export async function resetDueChecklists(connection: Connection, { now, today }: CurrentTime): Promise<void> {
  const { weekStart } = await getSettings(connection);
  const checklists = await connection
    .selectFrom('checklist')
    .selectAll()
    .where('recurrence', '<>', 'none')
    .execute();

  for (const { id, recurrence, nextResetDate, lastResetAt } of checklists) {
    const latestPlausibleDate = calculateNextResetDate(
      recurrence,
      addDays(today, MAX_TRAVEL_DAY_COUNT),
      weekStart,
    );
    if (nextResetDate === null || latestPlausibleDate === null) continue;
    const isDue = nextResetDate <= today;
    if (!isDue && nextResetDate <= latestPlausibleDate) continue;

    if (isDue)
      await connection.updateTable('checklistItem').set({ done: 0 }).where('checklistId', '=', id).execute();
    await connection
      .updateTable('checklist')
      .set({
        nextResetDate: calculateNextResetDate(recurrence, today, weekStart),
        lastResetAt: isDue ? now : Math.min(lastResetAt, now),
      })
      .where('id', '=', id)
      .execute();
  }
}

/** Moves the next reset of every weekly checklist to the new week start. Checks of the current week stay. */
export async function changeWeekStart(
  connection: Connection,
  weekStart: Weekday,
  currentTime: CurrentTime,
): Promise<void> {
  if ((await getSettings(connection)).weekStart === weekStart) return;
  await resetDueChecklists(connection, currentTime);
  await updateSettings(connection, { weekStart });
  await connection
    .updateTable('checklist')
    .set({ nextResetDate: calculateNextResetDate('weekly', currentTime.today, weekStart) })
    .where('recurrence', '=', 'weekly')
    .execute();
}
