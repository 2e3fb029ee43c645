import Lock from 'lucide-react-native/icons/lock';

import { ChecklistCard } from '../../components/checklist-card';
import { DeadlineRow } from '../../components/deadline-row';
import { GoalCard } from '../../components/goal-card';
import { HabitCard, WEEK_STRIP_DAY_COUNT } from '../../components/habit-card';
import { PrayerCard } from '../../components/prayer-card';
import { listChecklists } from '../../core/checklists/checklist-repository';
import { listDeadlines } from '../../core/deadlines/deadline-repository';
import { listGoals } from '../../core/goals/goal-repository';
import { listHabitSummaries } from '../../core/habits/habit-summaries';
import { listPrayerRequests } from '../../core/prayers/prayer-repository';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useJournalLock } from '../../hooks/use-journal-lock';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section';
import type { ListSection } from '../../ui/sectioned-list';

export function useProjectSections(projectId: string): {
  sections: ListSection[] | undefined;
  loadMore: () => void;
} {
  const today = useToday();
  const { isLocked, unlock } = useJournalLock();
  const filter = { projectId };
  const { items: deadlines, loadMore } = usePagedQuery(['projectDeadlines', projectId], (connection, limit) =>
    listDeadlines(connection, limit, filter),
  );
  const items = useDatabaseQuery(
    ['projectItems', projectId, today],
    async (connection) => ({
      goals: await listGoals(connection, filter),
      habits: await listHabitSummaries(connection, today, WEEK_STRIP_DAY_COUNT, filter),
      checklists: await listChecklists(connection, filter),
      requests: await listPrayerRequests(connection, today, filter),
    }),
    { keepsPreviousData: true },
  );

  const sections = items &&
    deadlines && [
      {
        key: 'Goals',
        hasSeparateCards: true,
        rows: items.goals.map((goal) => <GoalCard key={goal.id} goal={goal} />),
      },
      {
        key: 'Habits',
        hasSeparateCards: true,
        rows: items.habits.map((habit) => <HabitCard key={habit.id} habit={habit} />),
      },
      {
        key: 'Checklists',
        hasSeparateCards: true,
        rows: items.checklists.map((checklist) => <ChecklistCard key={checklist.id} checklist={checklist} />),
      },
      isLocked && items.requests.length > 0
        ? {
            key: 'Prayer list',
            rows: [
              <ListRow
                key="locked"
                icon={Lock}
                title="Unlock to see the requests"
                onPress={() => unlock()}
              />,
            ],
          }
        : {
            key: 'Prayer list',
            hasSeparateCards: true,
            rows: items.requests.map((request) => <PrayerCard key={request.id} request={request} />),
          },
      {
        key: 'Deadlines',
        rows: deadlines.map((deadline) => <DeadlineRow key={deadline.id} deadline={deadline} />),
      },
    ];
  return {
    sections: sections?.map((section) => ({ ...section, header: <SectionHeader title={section.key} /> })),
    loadMore,
  };
}
