import type { GoalStatus } from '../../db/schema/planner-schema';

interface GoalAmounts {
  currentThousandths: number;
  targetThousandths: number;
}

/** Returns 0 to 100, rounded down so that only a goal that has reached its target shows 100. */
export function calculateGoalPercent({ currentThousandths, targetThousandths }: GoalAmounts): number {
  return Math.min(100, Math.floor((currentThousandths * 100) / targetThousandths));
}

export function calculateGoalStatus(
  { currentThousandths, targetThousandths }: GoalAmounts,
  isArchived: boolean,
): GoalStatus {
  if (isArchived) return 'archived';
  return currentThousandths >= targetThousandths ? 'completed' : 'active';
}
