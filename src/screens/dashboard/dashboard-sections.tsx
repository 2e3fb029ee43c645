import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';

import { DevotionalFlowCard } from './devotional-flow-card';
import { PinnedVerses } from './pinned-verses';
import { TodayHabitRow } from './today-habit-row';
import { WelcomeCard } from './welcome-card';
import { formatChecklistCount } from '../../components/checklist-card';
import { ChecklistItemRow } from '../../components/checklist-item-row';
import { DeadlineRow } from '../../components/deadline-row';
import { GoalCard } from '../../components/goal-card';
import type { Checklist } from '../../core/checklists/checklist-repository';
import type { Dashboard } from '../../core/dashboard/dashboard-repository';
import type { TodayHabit } from '../../core/habits/habit-summaries';
import { getEntryPath, getItemPath } from '../../core/links/routes';
import type { LocalDate } from '../../lib/local-date';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section';
import type { ListSection } from '../../ui/sectioned-list';

export function buildDashboardSections(dashboard: Dashboard, today: LocalDate): ListSection[] {
  const { habits, deadlines, checklists, goals, pins, hasJournalEntry, hasPlanItems } = dashboard;
  return [
    {
      key: 'devotionalFlow',
      hasSeparateCards: true,
      rows: [<DevotionalFlowCard key="card" flow={dashboard.devotionalFlow} />],
    },
    {
      key: 'habits',
      header: <SectionHeader title="Habits" detail={formatHabitCount(habits)} />,
      rows: habits.map((habit) => <TodayHabitRow key={habit.id} habit={habit} />),
    },
    {
      key: 'journal',
      rows: [
        <ListRow
          key="today"
          icon={Feather}
          title={hasJournalEntry ? 'Continue today’s prayer' : 'Write today’s prayer'}
          onPress={() => router.push(getEntryPath(today, { focusesBody: true }))}
        />,
      ],
    },
    {
      key: 'deadlines',
      header: <SectionHeader title="Due this week" />,
      rows: deadlines.map((deadline) => <DeadlineRow key={deadline.id} deadline={deadline} />),
    },
    ...checklists.map(buildChecklistSection),
    {
      key: 'goals',
      header: <SectionHeader title="Goals" />,
      hasSeparateCards: true,
      rows: goals.map((goal) => <GoalCard key={goal.id} goal={goal} />),
    },
    {
      key: 'pins',
      header: (
        <SectionHeader
          title="Pinned verses"
          action={{ label: 'See all', onPress: () => router.push('/verses?segment=pins') }}
        />
      ),
      hasSeparateCards: true,
      rows: pins.length > 0 ? [<PinnedVerses key="pins" pins={pins} />] : [],
    },
    { key: 'welcome', hasSeparateCards: true, rows: hasPlanItems ? [] : [<WelcomeCard key="welcome" />] },
  ];
}

function formatHabitCount(habits: TodayHabit[]): string {
  const dueCount = habits.filter(({ status }) => status !== 'skipped').length;
  return dueCount === 0
    ? 'Resting today'
    : `${habits.filter(({ status }) => status === 'checked').length} of ${dueCount}`;
}

function buildChecklistSection(checklist: Checklist, index: number): ListSection {
  return {
    key: checklist.id,
    header: index === 0 ? <SectionHeader title="Checklists" /> : undefined,
    rows: [
      <ListRow
        key="title"
        title={checklist.title}
        titleWeight="semibold"
        value={formatChecklistCount(checklist)}
        onPress={() => router.push(getItemPath('checklists', checklist.id))}
      />,
      ...checklist.items.map((item) => <ChecklistItemRow key={item.id} item={item} />),
    ],
  };
}
