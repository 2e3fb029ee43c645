import type { AnswerValues, PrayerValues } from './prayer-values';
import type { Connection } from '../../db/database';
import { getWeekday, type LocalDate } from '../../lib/local-date';
import { fromWeekdayMask, toWeekdayMask } from '../../lib/weekday-mask';
import { applyAutoChecks } from '../habits/habit-check-repository';
import type { ItemFilter } from '../projects/project-repository';
import type { WriteContext } from '../time/write-context';
import type { WithOptionalId } from '../validation/field-schemas';

export interface PrayerRequest extends PrayerValues {
  id: string;
  createdOn: LocalDate;
  answeredOn: LocalDate | null;
  answerNote: string;
  /** The latest date, up to today, on which it was checked. */
  lastPrayedOn: LocalDate | null;
}

/** Returns the open requests oldest first, then the most recently answered. */
export async function listPrayerRequests(
  connection: Connection,
  today: LocalDate,
  { isAnswered, ...filter }: ItemFilter & { isAnswered?: boolean },
): Promise<PrayerRequest[]> {
  const rows = await connection
    .selectFrom('prayerRequest')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('prayerCheck')
        .select('date')
        .whereRef('requestId', '=', 'prayerRequest.id')
        .where('date', '<=', today)
        .orderBy('date', 'desc')
        .limit(1)
        .as('lastPrayedOn'),
    )
    .where(({ and }) => and(filter))
    .$if(isAnswered !== undefined, (query) => query.where('answeredOn', isAnswered ? 'is not' : 'is', null))
    .orderBy('answeredOn', (order) => order.desc().nullsFirst())
    .orderBy('createdOn')
    .execute();
  return rows.map(({ weekdayMask, ...request }) => ({ ...request, weekdays: fromWeekdayMask(weekdayMask) }));
}

export function isRequestDue({ answeredOn, weekdays }: PrayerRequest, today: LocalDate): boolean {
  return answeredOn === null && weekdays.includes(getWeekday(today));
}

export async function listTodayRequests(connection: Connection, today: LocalDate): Promise<PrayerRequest[]> {
  return (await listPrayerRequests(connection, today, { isAnswered: false })).filter((request) =>
    isRequestDue(request, today),
  );
}

export async function findPrayerRequest(
  connection: Connection,
  id: string,
  today: LocalDate,
): Promise<PrayerRequest | null> {
  return (await listPrayerRequests(connection, today, { id }))[0] ?? null;
}

export async function countPrayedDays(connection: Connection, requestId: string): Promise<number> {
  const row = await connection
    .selectFrom('prayerCheck')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('requestId', '=', requestId)
    .executeTakeFirstOrThrow();
  return row.count;
}

export async function savePrayerRequest(
  connection: Connection,
  request: WithOptionalId<PrayerValues>,
  { createId, today }: WriteContext,
): Promise<string> {
  const { id = createId(), weekdays, ...values } = request;
  const columns = { ...values, weekdayMask: toWeekdayMask(weekdays) };
  await connection
    .insertInto('prayerRequest')
    .values({ ...columns, id, createdOn: today, answerNote: '' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  return id;
}

/** Checks or unchecks requests for today. Checking the last due one counts as praying through the list. */
export async function setRequestsPrayed(
  connection: Connection,
  { requestIds, isPrayed }: { requestIds: string[]; isPrayed: boolean },
  context: WriteContext,
): Promise<void> {
  const date = context.today;
  await connection
    .deleteFrom('prayerCheck')
    .where('requestId', 'in', requestIds)
    .where('date', '=', date)
    .execute();
  if (!isPrayed) return;

  await connection
    .insertInto('prayerCheck')
    .values(requestIds.map((requestId) => ({ requestId, date })))
    .execute();
  const dueRequests = await listTodayRequests(connection, date);
  if (dueRequests.every(({ lastPrayedOn }) => lastPrayedOn === date))
    await applyAutoChecks(connection, 'prayer', context);
}

export async function answerPrayerRequest(
  connection: Connection,
  { id, ...answer }: AnswerValues & { id: string },
): Promise<void> {
  await connection.updateTable('prayerRequest').set(answer).where('id', '=', id).execute();
}

/** Keeps the answer's note, which the form offers again. */
export async function reopenPrayerRequest(connection: Connection, id: string): Promise<void> {
  await connection.updateTable('prayerRequest').set({ answeredOn: null }).where('id', '=', id).execute();
}

export async function deletePrayerRequest(connection: Connection, id: string): Promise<void> {
  await connection.deleteFrom('prayerRequest').where('id', '=', id).execute();
}
