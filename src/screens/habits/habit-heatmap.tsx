import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HabitDayTarget } from '../../components/habit-day-target';
import { EDITABLE_PAST_DAY_COUNT, isCheckEditable } from '../../core/habits/habit-check-repository';
import type { HabitDayStatus } from '../../core/habits/habit-history';
import type { HabitDay, HabitSummary } from '../../core/habits/habit-summaries';
import { useToday } from '../../hooks/use-current-time';
import { useFormatter } from '../../hooks/use-formatter';
import { getWeekday, listWeekdays, listWeeks, type LocalDate } from '../../lib/local-date';
import { Card } from '../../ui/card';
import { ColorDot } from '../../ui/color-dot';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { type ColorName, spacing } from '../../ui/tokens';

const STATUS_APPEARANCES: Record<HabitDayStatus, { color: ColorName; description: string }> = {
  checked: { color: 'primary', description: 'done' },
  open: { color: 'surfaceMuted', description: 'not done' },
  skipped: { color: 'accentContainer', description: 'rest day' },
  unscheduled: { color: 'surface', description: 'not scheduled' },
};

/** One column a week, from `startDate`, which is the first day of a week, to today. */
export function HabitHeatmap({ habit, startDate }: { habit: HabitSummary; startDate: LocalDate }): ReactNode {
  const { formatWeekday } = useFormatter();
  const today = useToday();
  const weekStart = getWeekday(startDate);

  return (
    <Card style={styles.card}>
      <Row align="stretch">
        <Column aria-hidden justify="space-around" style={styles.weekdays}>
          {listWeekdays(weekStart).map((weekday) => (
            <Text key={weekday} variant="caption" color="textSecondary" isCompact>
              {formatWeekday(weekday, 'narrow')}
            </Text>
          ))}
        </Column>
        {listWeeks(startDate, today, weekStart).map((week) => (
          <Column key={week[0]} fill>
            {habit.recentDays
              .filter(({ date }) => week.includes(date))
              .map((day) => (
                <HeatmapCell key={day.date} habit={habit} day={day} />
              ))}
          </Column>
        ))}
      </Row>
      {!habit.isArchived && (
        <Text variant="caption" color="textSecondary">
          You can change today and the past {EDITABLE_PAST_DAY_COUNT} days.
        </Text>
      )}
    </Card>
  );
}

function HeatmapCell({ habit, day }: { habit: HabitSummary; day: HabitDay }): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { color, description } = STATUS_APPEARANCES[day.status];
  const cellStyle = [styles.cell, day.date === today && { borderColor: colors.accent }];
  const square = (
    <View style={[styles.square, { backgroundColor: colors[color] }]}>
      {day.status === 'skipped' && <Icon icon={Moon} color="accent" size={14} />}
      {day.status === 'unscheduled' && <ColorDot color={colors.border} diameter={5} />}
    </View>
  );

  return isCheckEditable(day.date, today) && !habit.isArchived ? (
    <HabitDayTarget habit={habit} day={day} style={cellStyle}>
      {square}
    </HabitDayTarget>
  ) : (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(day.date, 'weekdayMonthDay')}, ${description}`}
      style={cellStyle}
    >
      {square}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  weekdays: { width: 20 },
  cell: { aspectRatio: 1, padding: 1, borderWidth: 1.5, borderRadius: 12, borderColor: 'transparent' },
  square: { flex: 1, borderRadius: 9, alignItems: 'center', justifyContent: 'center' },
});
