import type { ReadingPlanTemplate } from './reading-plan-templates';
import { divideIntoDays } from './reading-schedule';
import type { Connection } from '../../db/database';
import { insertRows } from '../../db/insert-rows';
import type { Tables } from '../../db/tables';
import { addDays, type LocalDate } from '../../lib/local-date';
import type { ChapterId } from '../bible/books';
import type { WriteContext } from '../time/write-context';

export interface PlanDay {
  planId: string;
  day: number;
  chapterIds: ChapterId[];
  readOn: LocalDate | null;
}

export type ReadingPlan = Tables['readingPlan'] & {
  dayCount: number;
  readDayCount: number;
  lastReadOn: LocalDate | null;
  /** Today's reading: the first unread day, whatever the date. Null when the plan is finished. */
  nextDay: PlanDay | null;
};

export interface NewReadingPlan {
  templateId: string | null;
  title: string;
  days: ChapterId[][];
  startDay: number;
}

export async function listReadingPlans(
  connection: Connection,
  filter: { id?: string } = {},
): Promise<ReadingPlan[]> {
  const rows = await connection
    .selectFrom('readingPlan')
    .innerJoin('readingPlanDay', 'planId', 'id')
    .selectAll('readingPlan')
    .select(({ fn }) => [
      fn.countAll<number>().as('dayCount'),
      fn.count<number>('readOn').as('readDayCount'),
      fn.max('readOn').as('lastReadOn'),
      fn.min<number | null>('day').filterWhere('readOn', 'is', null).as('firstUnreadDay'),
    ])
    .where(({ and }) => and(filter))
    .groupBy('id')
    .orderBy('createdAt')
    .execute();

  const plans: ReadingPlan[] = [];
  for (const { firstUnreadDay, ...plan } of rows) {
    plans.push({
      ...plan,
      nextDay: firstUnreadDay === null ? null : await findPlanDay(connection, plan.id, firstUnreadDay),
    });
  }
  return plans;
}

export async function findReadingPlan(connection: Connection, id: string): Promise<ReadingPlan | null> {
  return (await listReadingPlans(connection, { id }))[0] ?? null;
}

export async function listPlanDays(
  connection: Connection,
  filter: { planId?: string; day?: number; readOn?: LocalDate },
): Promise<PlanDay[]> {
  const rows = await connection
    .selectFrom('readingPlanDay')
    .selectAll()
    .where(({ and }) => and(filter))
    .orderBy('day')
    .execute();
  return rows.map((row) => ({ ...row, chapterIds: JSON.parse(row.chapterIds) }));
}

async function findPlanDay(connection: Connection, planId: string, day: number): Promise<PlanDay | null> {
  return (await listPlanDays(connection, { planId, day }))[0] ?? null;
}

export function toNewPlan(
  { id, title, dayCount, listChapterIds }: ReadingPlanTemplate,
  startDay: number,
): NewReadingPlan {
  return { templateId: id, title, days: divideIntoDays(listChapterIds(), dayCount), startDay };
}

/** Stores every day, so that a later change to the templates cannot shift a running plan. */
export async function startReadingPlan(
  connection: Connection,
  { days, startDay, ...plan }: NewReadingPlan,
  context: WriteContext,
): Promise<string> {
  const planId = context.createId();
  await connection
    .insertInto('readingPlan')
    .values({ ...plan, id: planId, createdAt: context.now })
    .execute();
  await insertRows(
    connection,
    'readingPlanDay',
    days.map((chapterIds, index) => ({ planId, day: index + 1, chapterIds: JSON.stringify(chapterIds) })),
  );
  await setPlanPosition(connection, { planId, day: startDay }, context);
  return planId;
}

/** Makes `day` the next reading. The days before it count as read yesterday, so today's is still to come. */
export async function setPlanPosition(
  connection: Connection,
  { planId, day }: Pick<PlanDay, 'planId' | 'day'>,
  { today }: WriteContext,
): Promise<void> {
  const update = connection.updateTable('readingPlanDay').where('planId', '=', planId);
  await update
    .set({ readOn: addDays(today, -1) })
    .where('day', '<', day)
    .where('readOn', 'is', null)
    .execute();
  await update.set({ readOn: null }).where('day', '>=', day).execute();
}

export async function restartReadingPlan(
  connection: Connection,
  planId: string,
  context: WriteContext,
): Promise<void> {
  await connection
    .updateTable('readingPlan')
    .set({ createdAt: context.now })
    .where('id', '=', planId)
    .execute();
  await setPlanPosition(connection, { planId, day: 1 }, context);
}

export async function deleteReadingPlan(connection: Connection, id: string): Promise<void> {
  await connection.deleteFrom('readingPlan').where('id', '=', id).execute();
}
