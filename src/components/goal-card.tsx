import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ItemCaption } from './item-caption';
import { calculateGoalPercent } from '../core/goals/goal-progress';
import type { Goal } from '../core/goals/goal-repository';
import { getItemPath } from '../core/links/routes';
import { useToday } from '../hooks/use-current-time';
import { useFormatter } from '../hooks/use-formatter';
import type { Formatter } from '../lib/formatter';
import { ProgressCard } from '../ui/progress-card';

/** Returns, for example, "26 of 39 verses". */
export function formatGoalAmounts(
  { currentThousandths, targetThousandths, unit }: Goal,
  { formatAmount }: Formatter,
): string {
  return `${formatAmount(currentThousandths)} of ${formatAmount(targetThousandths)} ${unit}`.trim();
}

export const GoalCard = memo(function GoalCard({
  goal,
  showsCaption,
}: {
  goal: Goal;
  showsCaption?: boolean;
}): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const percent = calculateGoalPercent(goal);
  return (
    <ProgressCard
      title={goal.title}
      percent={percent}
      detail={formatGoalAmounts(goal, formatter)}
      onPress={() => router.push(getItemPath('goals', goal.id))}
    >
      {showsCaption && (
        <ItemCaption
          parts={[`${percent}%`, goal.dueDate && `Due ${formatter.formatMonthDay(goal.dueDate, today)}`]}
          projectId={goal.projectId}
        />
      )}
    </ProgressCard>
  );
});
