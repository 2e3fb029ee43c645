import type { Connection } from '../../db/database';
import type { LocalDate } from '../../lib/local-date';
import { getDailyVerseId } from '../bible/daily-verse';
import { getVerse, type Verse } from '../bible/verse-repository';
import { listTodayRequests } from '../prayers/prayer-repository';
import { listReadingPlans, type PlanDay } from '../reading/reading-plan-repository';

export type DevotionalStep = 'verse' | 'reading' | 'prayer' | 'journal';

export interface DevotionalFlow {
  date: LocalDate;
  /** Only the steps that have content. */
  steps: DevotionalStep[];
  verse: Verse;
  /** The next day of each plan that has not been read on `date`. */
  planDays: PlanDay[];
  requestCount: number;
  isCompleted: boolean;
}

export async function getDevotionalFlow(connection: Connection, date: LocalDate): Promise<DevotionalFlow> {
  const verse = await getVerse(connection, getDailyVerseId(date));
  const hasTranslation = verse.text !== null;
  const plans = hasTranslation ? await listReadingPlans(connection) : [];
  const planDays = plans.flatMap(({ nextDay, lastReadOn }) =>
    nextDay && lastReadOn !== date ? [nextDay] : [],
  );
  const requestCount = (await listTodayRequests(connection, date)).length;
  const completion = await connection
    .selectFrom('devotionalCompletion')
    .select('date')
    .where('date', '=', date)
    .executeTakeFirst();

  const steps: DevotionalStep[] = [];
  if (hasTranslation) steps.push('verse');
  if (planDays.length > 0) steps.push('reading');
  if (requestCount > 0) steps.push('prayer');
  steps.push('journal');
  return { date, steps, verse, planDays, requestCount, isCompleted: completion !== undefined };
}

export async function completeDevotionalFlow(connection: Connection, date: LocalDate): Promise<void> {
  await connection
    .insertInto('devotionalCompletion')
    .values({ date })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
