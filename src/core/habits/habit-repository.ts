import { applyScheduleChange, type HabitSchedule } from './habit-schedule';
import type { HabitValues } from './habit-values';
import type { Connection } from '../../db/database';
import { toSqlBoolean } from '../../db/sql-boolean';
import { groupBy } from '../../lib/group-by';
import type { LocalDate, Weekday } from '../../lib/local-date';
import { fromWeekdayMask, toWeekdayMask } from '../../lib/weekday-mask';
import type { ArchiveChange, ItemFilter } from '../projects/project-repository';
import type { WriteContext } from '../time/write-context';
import type { WithOptionalId } from '../validation/field-schemas';

/** `weekdays` are those of the latest schedule. */
export interface Habit extends HabitValues {
  id: string;
  createdAt: LocalDate;
  isArchived: boolean;
  schedules: HabitSchedule[];
}

export async function listHabits(connection: Connection, filter: ItemFilter = {}): Promise<Habit[]> {
  const rows = await connection
    .selectFrom('habit')
    .selectAll()
    .where(({ and }) => and(filter))
    .orderBy('sortOrder')
    .execute();
  const scheduleRows = await connection
    .selectFrom('habitSchedule')
    .selectAll()
    .orderBy('effectiveFrom')
    .execute();
  const scheduleRowsByHabit = groupBy(scheduleRows, ({ habitId }) => habitId);

  return rows.map(({ archived, sortOrder, ...habit }) => {
    const schedules = (scheduleRowsByHabit.get(habit.id) ?? []).map(({ effectiveFrom, weekdayMask }) => ({
      effectiveFrom,
      weekdays: fromWeekdayMask(weekdayMask),
    }));
    return { ...habit, isArchived: archived === 1, schedules, weekdays: schedules.at(-1)?.weekdays ?? [] };
  });
}

export async function listActiveHabits(connection: Connection): Promise<Habit[]> {
  return (await listHabits(connection)).filter(({ isArchived }) => !isArchived);
}

export async function findHabit(connection: Connection, id: string): Promise<Habit | null> {
  return (await listHabits(connection, { id }))[0] ?? null;
}

export async function saveHabit(
  connection: Connection,
  habit: WithOptionalId<HabitValues>,
  { createId, today }: WriteContext,
): Promise<string> {
  const { id = createId(), weekdays, ...columns } = habit;
  const lastHabit = await connection
    .selectFrom('habit')
    .select('sortOrder')
    .orderBy('sortOrder', 'desc')
    .limit(1)
    .executeTakeFirst();
  await connection
    .insertInto('habit')
    .values({ ...columns, id, sortOrder: (lastHabit?.sortOrder ?? -1) + 1, createdAt: today, archived: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  await saveSchedule(connection, id, weekdays, today);
  return id;
}

async function saveSchedule(
  connection: Connection,
  habitId: string,
  weekdays: Weekday[],
  today: LocalDate,
): Promise<void> {
  const checkQuery = connection
    .selectFrom('habitCheck')
    .select('date')
    .where('habitId', '=', habitId)
    .limit(1);
  const schedules = applyScheduleChange((await findHabit(connection, habitId))?.schedules ?? [], weekdays, {
    today,
    hasChecks: (await checkQuery.execute()).length > 0,
    isCheckedToday: (await checkQuery.where('date', '=', today).execute()).length > 0,
  });

  await connection.deleteFrom('habitSchedule').where('habitId', '=', habitId).execute();
  await connection
    .insertInto('habitSchedule')
    .values(
      schedules.map((schedule) => ({
        habitId,
        effectiveFrom: schedule.effectiveFrom,
        weekdayMask: toWeekdayMask(schedule.weekdays),
      })),
    )
    .execute();
}

export async function setHabitArchived(
  connection: Connection,
  { id, isArchived }: ArchiveChange,
): Promise<void> {
  await connection
    .updateTable('habit')
    .set({ archived: toSqlBoolean(isArchived) })
    .where('id', '=', id)
    .execute();
}

export async function deleteHabit(connection: Connection, id: string): Promise<void> {
  await connection.deleteFrom('habit').where('id', '=', id).execute();
}
