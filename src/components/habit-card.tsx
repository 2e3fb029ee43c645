import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HabitDayTarget } from './habit-day-target';
import { ItemCaption } from './item-caption';
import { StreakLabel } from './streak-label';
import type { Habit } from '../core/habits/habit-repository';
import type { HabitSummary } from '../core/habits/habit-summaries';
import { getItemPath } from '../core/links/routes';
import { useFormatter } from '../hooks/use-formatter';
import { useWeekdaysLabel } from '../hooks/use-weekdays-label';
import { getWeekday } from '../lib/local-date';
import { Card } from '../ui/card';
import { dayCellStyle, DayCircle } from '../ui/day-circle';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

export const WEEK_STRIP_DAY_COUNT = 7;

export const HabitCard = memo(function HabitCard({ habit }: { habit: HabitSummary }): ReactNode {
  const { formatCount, formatNumber } = useFormatter();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push(getItemPath('habits', habit.id))} style={styles.header}>
        <Column fill>
          <Text weight="semibold">{habit.title}</Text>
          <HabitCaption habit={habit} />
        </Column>
        <Column align="flex-end" gap="xs">
          {!habit.isArchived && (
            <StreakLabel streak={habit.currentStreak} text={formatCount(habit.currentStreak, 'day')} />
          )}
          <Text variant="caption" color="textSecondary" isCompact>
            Best {formatNumber(habit.bestStreak)}
          </Text>
        </Column>
      </Touchable>
      {!habit.isArchived && <WeekStrip habit={habit} />}
    </Card>
  );
});

export function HabitCaption({ habit, variant }: { habit: Habit; variant?: 'label' }): ReactNode {
  const { formatTime } = useFormatter();
  const weekdaysLabel = useWeekdaysLabel(habit.weekdays);
  return (
    <ItemCaption
      variant={variant}
      parts={[weekdaysLabel, habit.reminderTime && formatTime(habit.reminderTime)]}
      projectId={habit.projectId}
    />
  );
}

function WeekStrip({ habit }: { habit: HabitSummary }): ReactNode {
  const { formatWeekday } = useFormatter();
  return (
    <Row style={styles.strip}>
      {habit.recentDays.map((day) => {
        const openStyle = day === habit.recentDays.at(-1) ? 'ring' : 'muted';
        return (
          <HabitDayTarget key={day.date} habit={habit} day={day} style={dayCellStyle}>
            <DayCircle
              isFilled={day.status === 'checked'}
              emptyStyle={day.status === 'unscheduled' ? 'none' : openStyle}
            >
              {day.status === 'skipped' ? (
                <Icon icon={Moon} color="accent" size={16} />
              ) : (
                formatWeekday(getWeekday(day.date), 'narrow')
              )}
            </DayCircle>
          </HabitDayTarget>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  strip: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
