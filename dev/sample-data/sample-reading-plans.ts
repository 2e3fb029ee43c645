import { type SampleContext, shiftContext } from './sample-context';
import { startReadingPlan, toNewPlan } from '../../src/core/reading/reading-plan-repository';
import { READING_PLAN_TEMPLATES } from '../../src/core/reading/reading-plan-templates';

/** Inserts a plan of which `readDayCount` days were read by `dayOffset` days from today. */
export async function insertReadingPlan(
  { connection, context }: SampleContext,
  templateId: string,
  readDayCount: number,
  dayOffset = 0,
): Promise<void> {
  const template = READING_PLAN_TEMPLATES.find(({ id }) => id === templateId);
  if (!template) throw new Error(`No reading plan template has id "${templateId}"`);

  const plan = toNewPlan(template, readDayCount + 1);
  await startReadingPlan(connection, plan, shiftContext(context, dayOffset));
  const readOn = shiftContext(context, dayOffset - 1).today;
  await connection
    .replaceInto('chapterRead')
    .values(
      plan.days
        .slice(0, readDayCount)
        .flat()
        .map((chapterId) => ({ chapterId, readOn })),
    )
    .execute();
}
