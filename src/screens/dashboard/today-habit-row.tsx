import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { CheckRow } from '../../components/check-row';
import { StreakLabel } from '../../components/streak-label';
import { setHabitCheck } from '../../core/habits/habit-check-repository';
import type { TodayHabit } from '../../core/habits/habit-summaries';
import { getItemPath } from '../../core/links/routes';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useFormatter } from '../../hooks/use-formatter';
import { Text } from '../../ui/text';

export const TodayHabitRow = memo(function TodayHabitRow({ habit }: { habit: TodayHabit }): ReactNode {
  const { id, title, status, currentStreak } = habit;
  const today = useToday();
  const { formatNumber } = useFormatter();
  const { mutate: saveCheck } = useDatabaseMutation(setHabitCheck);
  return (
    <CheckRow
      title={title}
      isChecked={status === 'checked'}
      caption={
        status === 'skipped' && (
          <Text variant="caption" color="textSecondary">
            Rest day
          </Text>
        )
      }
      trailing={
        currentStreak > 0 && <StreakLabel streak={currentStreak} text={formatNumber(currentStreak)} />
      }
      onChange={(isChecked) => saveCheck({ habitId: id, date: today, isChecked })}
      onOpen={() => router.push(getItemPath('habits', id))}
    />
  );
});
