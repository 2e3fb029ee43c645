import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DeadlineCalendar } from './deadline-calendar';
import { SegmentEmptyState } from './segment-empty-state';
import { DeadlineRow } from '../../components/deadline-row';
import { ListReminderBanner } from '../../components/reminder-banner';
import { type Deadline, isOverdue, listDeadlines } from '../../core/deadlines/deadline-repository';
import { useCurrentTime } from '../../hooks/use-current-time';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useRouteOption } from '../../hooks/use-route-option';
import { groupBy } from '../../lib/group-by';
import { ChipGroup } from '../../ui/chip-group';
import { screenStyles } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';

const VIEWS = [
  { value: 'list', label: 'List', icon: List },
  { value: 'calendar', label: 'Calendar', icon: CalendarDays },
] as const;

export function DeadlineSegment(): ReactNode {
  const [{ value }, selectView] = useRouteOption('view', VIEWS);
  return (
    <>
      <View style={screenStyles.toolbar}>
        <ChipGroup label="View" options={VIEWS} value={value} onChange={selectView} />
      </View>
      {value === 'list' ? <DeadlineList /> : <DeadlineCalendar />}
    </>
  );
}

function DeadlineList(): ReactNode {
  const { now } = useCurrentTime();
  const { items, loadMore } = usePagedQuery(['deadlines'], listDeadlines);

  function getSectionTitle(deadline: Deadline): string {
    if (deadline.doneAt !== null) return 'Done';
    return isOverdue(deadline, now) ? 'Overdue' : 'Upcoming';
  }

  return (
    <SectionedList
      ListHeaderComponent={<ListReminderBanner collections={['deadlines']} style={screenStyles.listHeader} />}
      onEndReached={loadMore}
      emptyState={<SegmentEmptyState noun="deadline" period="night" title="Nothing is due. Rest well." />}
      sections={
        items &&
        [...groupBy(items, getSectionTitle)].map(([title, deadlines]) => ({
          key: title,
          header: <SectionHeader title={title} />,
          rows: deadlines.map((deadline) => <DeadlineRow key={deadline.id} deadline={deadline} />),
        }))
      }
    />
  );
}
