import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HabitHeatmap } from './habit-heatmap';
import { SkipSection } from './skip-section';
import { ArchivedBanner } from '../../components/archived-banner';
import { CompletionButton } from '../../components/completion-button';
import { DetailScreen } from '../../components/detail-screen';
import { HabitCaption } from '../../components/habit-card';
import { ItemActions } from '../../components/item-actions';
import { ItemRoute } from '../../components/item-route';
import { ReminderBanner } from '../../components/reminder-banner';
import { useArchiveAction, useDeleteAction } from '../../components/use-menu-actions';
import { setHabitCheck } from '../../core/habits/habit-check-repository';
import { deleteHabit, setHabitArchived } from '../../core/habits/habit-repository';
import {
  calculateCompletionPercent,
  type HabitSummary,
  listHabitSummaries,
} from '../../core/habits/habit-summaries';
import { getFormPath } from '../../core/links/routes';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useFormatter } from '../../hooks/use-formatter';
import { useSettings } from '../../hooks/use-settings';
import { addDays, getStartOfWeek, type Weekday } from '../../lib/local-date';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { type ColorName, spacing } from '../../ui/tokens';

const WEEK_COUNT = 8;

export function HabitDetailScreen(): ReactNode {
  const today = useToday();
  const settings = useSettings();
  return (
    <ItemRoute
      noun="habit"
      queryKey={[today]}
      find={async (connection, id) =>
        (await listHabitSummaries(connection, today, WEEK_COUNT * 7, { id }))[0] ?? null
      }
    >
      {(habit) => settings && <HabitDetail habit={habit} weekStart={settings.weekStart} />}
    </ItemRoute>
  );
}

function HabitDetail({ habit, weekStart }: { habit: HabitSummary; weekStart: Weekday }): ReactNode {
  const today = useToday();
  const { formatDate, formatNumber } = useFormatter();
  const { mutate: saveCheck } = useDatabaseMutation(setHabitCheck);
  const archiveAction = useArchiveAction(habit, setHabitArchived);
  const deleteAction = useDeleteAction(
    habit,
    deleteHabit,
    'Its history is deleted with it. To keep the history, archive the habit instead.',
  );
  const startDate = addDays(getStartOfWeek(today, weekStart), -7 * (WEEK_COUNT - 1));
  const completionPercent = calculateCompletionPercent(
    habit,
    habit.recentDays.filter(({ date }) => date >= startDate),
    today,
  );

  return (
    <DetailScreen
      title={habit.title}
      subtitle={<HabitCaption habit={habit} variant="label" />}
      actions={
        <ItemActions editPath={getFormPath('habits', habit.id)} menuActions={[archiveAction, deleteAction]} />
      }
      footer={
        !habit.isArchived && (
          <CompletionButton
            isDone={habit.recentDays.at(-1)?.status === 'checked'}
            openLabel="Mark today as done"
            doneLabel="Done today"
            onChange={(isChecked) => saveCheck({ habitId: habit.id, date: today, isChecked })}
          />
        )
      }
    >
      {habit.isArchived && <ArchivedBanner noun="habit" onRestore={archiveAction.onPress} />}
      <ReminderBanner hasReminder={habit.reminderTime !== null && !habit.isArchived} />
      <Row gap="sm" align="stretch">
        <Statistic label="Day streak" value={formatNumber(habit.currentStreak)} color="accent" />
        <Statistic label="Best streak" value={formatNumber(habit.bestStreak)} />
        <Statistic
          label={`Last ${WEEK_COUNT} weeks`}
          value={completionPercent === null ? '–' : `${completionPercent}%`}
        />
      </Row>
      <Section
        title={`Last ${WEEK_COUNT} weeks`}
        detail={`${formatDate(startDate, 'shortMonthDay')} – ${formatDate(today, 'shortMonthDay')}`}
      >
        <HabitHeatmap habit={habit} startDate={startDate} />
        {!habit.isArchived && <SkipSection habitId={habit.id} startDate={startDate} />}
      </Section>
    </DetailScreen>
  );
}

function Statistic({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.statistic}>
      <Text variant="title" color={color} maxFontSizeMultiplier={1} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" isCompact>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistic: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  value: { fontSize: 28, lineHeight: 34 },
});
