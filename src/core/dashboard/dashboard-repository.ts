import type { Connection } from '../../db/database';
import { addDays } from '../../lib/local-date';
import { type Checklist, listTodayChecklists } from '../checklists/checklist-repository';
import { type Deadline, listOpenDeadlinesBefore } from '../deadlines/deadline-repository';
import { type DevotionalFlow, getDevotionalFlow } from '../devotional-flow/devotional-flow';
import { type Goal, listGoals } from '../goals/goal-repository';
import { listTodayHabits, type TodayHabit } from '../habits/habit-summaries';
import type { CurrentTime } from '../time/current-time';
import { listPinnedVerses, type PinnedVerse } from '../verses/pin-repository';

const UPCOMING_DAY_COUNT = 7;

export interface Dashboard {
  devotionalFlow: DevotionalFlow;
  habits: TodayHabit[];
  deadlines: Deadline[];
  checklists: Checklist[];
  goals: Goal[];
  pins: PinnedVerse[];
  hasJournalEntry: boolean;
  /** False until the user has created a goal, habit, checklist or deadline. */
  hasPlanItems: boolean;
}

export async function getDashboard(
  connection: Connection,
  { today, timeZone }: Pick<CurrentTime, 'today' | 'timeZone'>,
): Promise<Dashboard> {
  const flags = await connection
    .selectNoFrom(({ exists, or, selectFrom }) => [
      exists(selectFrom('journalEntry').select('id').where('date', '=', today)).as('hasJournalEntry'),
      or(
        (['goal', 'habit', 'checklist', 'deadline'] as const).map((table) =>
          exists(selectFrom(table).select('id')),
        ),
      ).as('hasPlanItems'),
    ])
    .executeTakeFirstOrThrow();

  return {
    devotionalFlow: await getDevotionalFlow(connection, today),
    habits: await listTodayHabits(connection, today),
    deadlines: await listOpenDeadlinesBefore(connection, addDays(today, UPCOMING_DAY_COUNT + 1), timeZone),
    checklists: await listTodayChecklists(connection),
    goals: await listGoals(connection, { status: 'active' }),
    pins: await listPinnedVerses(connection),
    hasJournalEntry: Boolean(flags.hasJournalEntry),
    hasPlanItems: Boolean(flags.hasPlanItems),
  };
}
