import type { ReactElement, ReactNode } from 'react';

import { SegmentEmptyState } from './segment-empty-state';
import { TemplatePicker } from './template-picker';
import { HabitCard, WEEK_STRIP_DAY_COUNT } from '../../components/habit-card';
import { ListReminderBanner } from '../../components/reminder-banner';
import { listHabits, saveHabit } from '../../core/habits/habit-repository';
import { listHabitSummaries } from '../../core/habits/habit-summaries';
import { HABIT_TEMPLATES } from '../../core/habits/habit-values';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { screenStyles } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';

export function HabitSegment(): ReactNode {
  const today = useToday();
  const habits = useDatabaseQuery(
    ['habitSummaries', today],
    (connection) => listHabitSummaries(connection, today, WEEK_STRIP_DAY_COUNT),
    { keepsPreviousData: true },
  );

  if (!habits) return null;
  const templatePicker = (
    <TemplatePicker
      templates={HABIT_TEMPLATES}
      items={habits}
      listItems={listHabits}
      createItem={saveHabit}
    />
  );
  const renderCards = (isArchived: boolean): ReactElement[] =>
    habits
      .filter((habit) => habit.isArchived === isArchived)
      .map((habit) => <HabitCard key={habit.id} habit={habit} />);

  return (
    <SectionedList
      emptyState={
        <SegmentEmptyState noun="habit" title="Begin with one small daily habit.">
          {templatePicker}
        </SegmentEmptyState>
      }
      ListHeaderComponent={<ListReminderBanner collections={['habits']} style={screenStyles.listHeader} />}
      ListFooterComponent={templatePicker}
      sections={[
        { key: 'active', hasSeparateCards: true, rows: renderCards(false) },
        {
          key: 'archived',
          header: <SectionHeader title="Archived" />,
          hasSeparateCards: true,
          rows: renderCards(true),
        },
      ]}
    />
  );
}
