import type { DeadlineValues } from './deadline-values';
import type { Connection } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { LocalDate } from '../../lib/local-date';
import { getStartOfDay, type Instant, toInstant } from '../../lib/time-zone';
import type { ItemFilter } from '../projects/project-repository';
import type { WriteContext } from '../time/write-context';
import type { WithOptionalId } from '../validation/field-schemas';

export type Deadline = Tables['deadline'];

export function isOverdue({ dueAt, doneAt }: Deadline, now: Instant): boolean {
  return doneAt === null && dueAt < now;
}

/** Returns the open deadlines by due time, which puts the overdue first, then the most recently done. */
export async function listDeadlines(
  connection: Connection,
  limit: number,
  filter: ItemFilter = {},
): Promise<Deadline[]> {
  const query = connection
    .selectFrom('deadline')
    .selectAll()
    .where(({ and }) => and(filter));
  const open = await query.where('doneAt', 'is', null).orderBy('dueAt').limit(limit).execute();
  const done = await query
    .where('doneAt', 'is not', null)
    .orderBy('doneAt', 'desc')
    .limit(limit - open.length)
    .execute();
  return [...open, ...done];
}

export async function findDeadline(connection: Connection, id: string): Promise<Deadline | null> {
  return (await listDeadlines(connection, 1, { id }))[0] ?? null;
}

/** Returns the open deadlines that are due before `endDate` begins, overdue ones included. */
export function listOpenDeadlinesBefore(
  connection: Connection,
  endDate: LocalDate,
  timeZone: string,
): Promise<Deadline[]> {
  return connection
    .selectFrom('deadline')
    .selectAll()
    .where('doneAt', 'is', null)
    .where('dueAt', '<', getStartOfDay(endDate, timeZone))
    .orderBy('dueAt')
    .execute();
}

/** `endDate` is exclusive. */
export function listDeadlinesBetween(
  connection: Connection,
  startDate: LocalDate,
  endDate: LocalDate,
  timeZone: string,
): Promise<Deadline[]> {
  return connection
    .selectFrom('deadline')
    .selectAll()
    .where('dueAt', '>=', getStartOfDay(startDate, timeZone))
    .where('dueAt', '<', getStartOfDay(endDate, timeZone))
    .orderBy('dueAt')
    .execute();
}

export async function saveDeadline(
  connection: Connection,
  deadline: WithOptionalId<DeadlineValues>,
  { createId, timeZone }: WriteContext,
): Promise<string> {
  const { id = createId(), due, ...values } = deadline;
  const columns = { ...values, dueAt: toInstant(due, timeZone) };
  await connection
    .insertInto('deadline')
    .values({ ...columns, id })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  return id;
}

export async function setDeadlineDone(
  connection: Connection,
  { id, isDone }: { id: string; isDone: boolean },
  { now }: WriteContext,
): Promise<void> {
  await connection
    .updateTable('deadline')
    .set({ doneAt: isDone ? now : null })
    .where('id', '=', id)
    .execute();
}

export async function deleteDeadline(connection: Connection, id: string): Promise<void> {
  await connection.deleteFrom('deadline').where('id', '=', id).execute();
}
