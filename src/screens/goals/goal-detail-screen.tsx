import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { GoalProgressCard } from './goal-progress-card';
import { ArchivedBanner } from '../../components/archived-banner';
import { BackBar } from '../../components/back-bar';
import { ScreenTitle } from '../../components/detail-screen';
import { ItemActions } from '../../components/item-actions';
import { ItemCaption } from '../../components/item-caption';
import { ItemRoute } from '../../components/item-route';
import { useArchiveAction, useDeleteAction } from '../../components/use-menu-actions';
import {
  deleteGoal,
  findGoal,
  type Goal,
  type GoalProgress,
  listGoalProgress,
  setGoalArchived,
} from '../../core/goals/goal-repository';
import { getFormPath } from '../../core/links/routes';
import { useCurrentTime, useToday } from '../../hooks/use-current-time';
import { useFormatter } from '../../hooks/use-formatter';
import { useInstantFormatter } from '../../hooks/use-instant-formatter';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { toLocalDate } from '../../lib/time-zone';
import { ListRow } from '../../ui/list-row';
import { PlaceholderRow } from '../../ui/placeholder-row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

export function GoalDetailScreen(): ReactNode {
  return (
    <ItemRoute noun="goal" find={findGoal}>
      {(goal) => <GoalDetail goal={goal} />}
    </ItemRoute>
  );
}

function GoalDetail({ goal }: { goal: Goal }): ReactNode {
  const { id, title, description, dueDate, projectId } = goal;
  const today = useToday();
  const { formatMonthDay } = useFormatter();
  const isArchived = goal.status === 'archived';
  const archiveAction = useArchiveAction({ id, isArchived }, setGoalArchived);
  const deleteAction = useDeleteAction(goal, deleteGoal, 'Its history is deleted with it.');
  const { items, loadMore } = usePagedQuery(['goalProgress', id], (connection, limit) =>
    listGoalProgress(connection, id, limit),
  );
  const historyRows =
    items?.length === 0
      ? [<PlaceholderRow key="empty" text="Each step you record appears here." />]
      : (items ?? []).map((entry) => <HistoryRow key={entry.id} entry={entry} />);

  return (
    <Screen>
      <BackBar
        actions={
          <ItemActions editPath={getFormPath('goals', id)} menuActions={[archiveAction, deleteAction]} />
        }
      />
      <SectionedList
        onEndReached={loadMore}
        sections={[{ key: 'history', rows: historyRows }]}
        ListHeaderComponent={
          <Column gap="lg">
            <ScreenTitle
              title={title}
              description={description}
              subtitle={
                <ItemCaption
                  variant="label"
                  parts={[dueDate && `Due ${formatMonthDay(dueDate, today)}`]}
                  projectId={projectId}
                />
              }
            />
            {isArchived && <ArchivedBanner noun="goal" onRestore={archiveAction.onPress} />}
            <GoalProgressCard goal={goal} />
            <SectionHeader
              title="History"
              action={{
                label: 'Add an amount',
                onPress: () => router.navigate({ pathname: '/goals/amount-form', params: { id } }),
              }}
            />
          </Column>
        }
      />
    </Screen>
  );
}

const HistoryRow = memo(function HistoryRow({
  entry: { at, deltaThousandths },
}: {
  entry: GoalProgress;
}): ReactNode {
  const { formatAmount, formatRelativeDate } = useFormatter();
  const { today, timeZone } = useCurrentTime();
  const date = toLocalDate(at, timeZone);
  const formatInstant = useInstantFormatter();
  const isIncrease = deltaThousandths > 0;
  return (
    <ListRow
      title={date === today ? formatInstant(at) : formatRelativeDate(date, today)}
      trailing={
        <Text weight="semibold" color={isIncrease ? 'primary' : 'textSecondary'}>
          {(isIncrease ? '+' : '−') + formatAmount(Math.abs(deltaThousandths))}
        </Text>
      }
    />
  );
});
