import { sql } from 'kysely';

import { calculateGoalStatus } from './goal-progress';
import type { GoalValues } from './goal-values';
import type { Connection } from '../../db/database';
import type { Tables } from '../../db/tables';
import { MAX_THOUSANDTHS } from '../../lib/amount';
import type { ArchiveChange, ItemFilter } from '../projects/project-repository';
import type { WriteContext } from '../time/write-context';
import type { WithOptionalId } from '../validation/field-schemas';

export type Goal = Tables['goal'];
export type GoalProgress = Tables['goalProgress'];

/** Sorts by due date; goals without one come last. */
export function listGoals(
  connection: Connection,
  filter: ItemFilter & Partial<Pick<Goal, 'status'>> = {},
): Promise<Goal[]> {
  return connection
    .selectFrom('goal')
    .selectAll()
    .where(({ and }) => and(filter))
    .orderBy('dueDate', (order) => order.asc().nullsLast())
    .orderBy('createdAt')
    .execute();
}

export async function findGoal(connection: Connection, id: string): Promise<Goal | null> {
  return (await listGoals(connection, { id }))[0] ?? null;
}

/** Returns the newest entries first. */
export function listGoalProgress(
  connection: Connection,
  goalId: string,
  limit: number,
): Promise<GoalProgress[]> {
  return connection
    .selectFrom('goalProgress')
    .selectAll()
    .where('goalId', '=', goalId)
    .orderBy('at', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit)
    .execute();
}

/** Recalculates the status, and records a change of the current amount in the history. */
export async function saveGoal(
  connection: Connection,
  goal: WithOptionalId<GoalValues>,
  { createId, now }: WriteContext,
): Promise<string> {
  const { id = createId() } = goal;
  const storedGoal = await findGoal(connection, id);
  const row = {
    ...goal,
    id,
    status: calculateGoalStatus(goal, storedGoal?.status === 'archived'),
    createdAt: storedGoal?.createdAt ?? now,
  };
  await connection
    .insertInto('goal')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();

  const deltaThousandths = storedGoal ? goal.currentThousandths - storedGoal.currentThousandths : 0;
  if (deltaThousandths !== 0) {
    await connection
      .insertInto('goalProgress')
      .values({ id: createId(), goalId: id, deltaThousandths, at: now })
      .execute();
  }
  return id;
}

/** The current amount stops at zero. */
export async function addGoalProgress(
  connection: Connection,
  { id, deltaThousandths }: { id: string; deltaThousandths: number },
  context: WriteContext,
): Promise<void> {
  const goal = await getGoal(connection, id);
  const currentThousandths = Math.min(
    MAX_THOUSANDTHS,
    Math.max(0, goal.currentThousandths + deltaThousandths),
  );
  await saveGoal(connection, { ...goal, currentThousandths }, context);
}

export async function setGoalArchived(
  connection: Connection,
  { id, isArchived }: ArchiveChange,
): Promise<void> {
  const status = calculateGoalStatus(await getGoal(connection, id), isArchived);
  await connection.updateTable('goal').set({ status }).where('id', '=', id).execute();
}

export async function deleteGoal(connection: Connection, id: string): Promise<void> {
  await connection.deleteFrom('goal').where('id', '=', id).execute();
}

async function getGoal(connection: Connection, id: string): Promise<Goal> {
  const goal = await findGoal(connection, id);
  if (!goal) throw new Error(`No goal has id "${id}"`);
  return goal;
}
