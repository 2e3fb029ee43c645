import { listPlanDays, listReadingPlans, type PlanDay } from './reading-plan-repository';
import type { Connection } from '../../db/database';
import type { LocalDate } from '../../lib/local-date';
import { toLocalDate } from '../../lib/time-zone';
import type { ChapterId } from '../bible/books';
import { applyAutoChecks } from '../habits/habit-check-repository';
import type { CurrentTime } from '../time/current-time';

/** Returns the chapters last read on or after `startDate`, or all that were ever read. */
export async function listReadChapterIds(
  connection: Connection,
  startDate: LocalDate = '',
): Promise<ChapterId[]> {
  const { chapterIds } = await connection
    .selectFrom('chapterRead')
    .select(({ fn }) => fn.agg<string>('json_group_array', ['chapterId']).as('chapterIds'))
    .where('readOn', '>=', startDate)
    .executeTakeFirstOrThrow();
  return JSON.parse(chapterIds);
}

/** Returns each plan's next day that has `chapterId`, with its chapters not read since that plan began. */
async function listPendingDays(
  connection: Connection,
  chapterId: ChapterId,
  timeZone: string,
): Promise<{ planDay: PlanDay; unreadIds: ChapterId[] }[]> {
  const pendingDays = [];
  for (const { nextDay, createdAt } of await listReadingPlans(connection)) {
    if (!nextDay?.chapterIds.includes(chapterId)) continue;
    const readIds = new Set(await listReadChapterIds(connection, toLocalDate(createdAt, timeZone)));
    pendingDays.push({ planDay: nextDay, unreadIds: nextDay.chapterIds.filter((id) => !readIds.has(id)) });
  }
  return pendingDays;
}

/** A chapter in a plan's `nextDay` counts as unread, even if it was read in an earlier year. */
export async function isChapterRead(
  connection: Connection,
  chapterId: ChapterId,
  timeZone: string,
): Promise<boolean> {
  const pendingDays = await listPendingDays(connection, chapterId, timeZone);
  if (pendingDays.some(({ unreadIds }) => unreadIds.length === 0 || unreadIds.includes(chapterId)))
    return false;
  return (await listReadChapterIds(connection)).includes(chapterId);
}

/** Reading the last unread chapter of a plan's next day finishes that day. Unmarking it reverses that. */
export async function setChapterRead(
  connection: Connection,
  { chapterId, isRead }: { chapterId: ChapterId; isRead: boolean },
  currentTime: CurrentTime,
): Promise<void> {
  const { today, timeZone } = currentTime;
  if (!isRead) {
    await connection.deleteFrom('chapterRead').where('chapterId', '=', chapterId).execute();
    for (const planDay of await listPlanDays(connection, { readOn: today })) {
      if (planDay.chapterIds.includes(chapterId)) await writeReadDate(connection, planDay, null);
    }
    return;
  }

  await markChaptersRead(connection, [chapterId], today);
  const pendingDays = await listPendingDays(connection, chapterId, timeZone);
  const finishedDays = pendingDays.filter(({ unreadIds }) => unreadIds.length === 0);
  for (const { planDay } of finishedDays) await writeReadDate(connection, planDay, today);
  if (pendingDays.length === 0 || finishedDays.length > 0)
    await applyAutoChecks(connection, 'reading', currentTime);
}

/** Unmarking a day leaves its chapters marked, because they may have been read before. */
export async function setPlanDayRead(
  connection: Connection,
  { planDay, isRead }: { planDay: PlanDay; isRead: boolean },
  currentTime: CurrentTime,
): Promise<void> {
  await writeReadDate(connection, planDay, isRead ? currentTime.today : null);
  if (!isRead) return;
  await markChaptersRead(connection, planDay.chapterIds, currentTime.today);
  await applyAutoChecks(connection, 'reading', currentTime);
}

async function writeReadDate(
  connection: Connection,
  { planId, day }: PlanDay,
  readOn: LocalDate | null,
): Promise<void> {
  await connection
    .updateTable('readingPlanDay')
    .set({ readOn })
    .where('planId', '=', planId)
    .where('day', '=', day)
    .execute();
}

async function markChaptersRead(
  connection: Connection,
  chapterIds: ChapterId[],
  readOn: LocalDate,
): Promise<void> {
  await connection
    .replaceInto('chapterRead')
    .values(chapterIds.map((chapterId) => ({ chapterId, readOn })))
    .execute();
}
