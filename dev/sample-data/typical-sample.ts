import { type SampleContext, shiftContext } from './sample-context';
import { insertReadingPlan } from './sample-reading-plans';
import { insertVerseAnnotations } from './typical-bible';
import { insertJournalEntries } from './typical-journal';
import { insertChecklists, insertDeadlines, insertGoals, insertHabits } from './typical-planner';
import { insertPrayerRequests } from './typical-prayers';
import { saveProject } from '../../src/core/projects/project-repository';
import { PROJECT_COLOURS } from '../../src/core/projects/project-values';
import type { WriteContext } from '../../src/core/time/write-context';
import type { Connection } from '../../src/db/database';

/** Writes three months of one person's use, ending today. */
export async function insertTypicalSample(
  connection: Connection,
  context: WriteContext,
): Promise<SampleContext> {
  const insertProject = (name: string, index: 0 | 1 | 2 | 3): Promise<string> =>
    saveProject(
      connection,
      { name, colour: PROJECT_COLOURS[index].value },
      shiftContext(context, index - 100),
    );
  const projectIds = {
    faith: await insertProject('Faith', 0),
    family: await insertProject('Family', 1),
    church: await insertProject('Church', 2),
    work: await insertProject('Work', 3),
  };

  const sample = { connection, context, projectIds };
  for (const insert of [
    insertJournalEntries,
    insertVerseAnnotations,
    insertHabits,
    insertGoals,
    insertChecklists,
    insertDeadlines,
    insertPrayerRequests,
  ]) {
    await insert(sample);
  }
  await insertReadingPlan(sample, 'gospels', 31);
  return sample;
}
