import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { DeadlineRow } from '../../components/deadline-row';
import { type DayMarker, MonthCalendar } from '../../components/month-calendar';
import { type Deadline, isOverdue, listDeadlinesBetween } from '../../core/deadlines/deadline-repository';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { useProjects } from '../../hooks/use-projects';
import { groupBy } from '../../lib/group-by';
import { getStartOfMonth, isLocalDate, type LocalDate } from '../../lib/local-date';
import { toLocalDate } from '../../lib/time-zone';
import { ListRow } from '../../ui/list-row';
import { screenStyles } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';
import { useColors } from '../../ui/theme';

function selectDate(date: LocalDate): void {
  router.setParams({ date });
}

export function DeadlineCalendar(): ReactNode {
  const colors = useColors();
  const projects = useProjects();
  const { formatCount, formatDate } = useFormatter();
  const { now, today, timeZone } = useCurrentTime();
  const { date = today } = useLocalSearchParams<{ date?: string }>();
  const selectedDate = isLocalDate(date) ? date : today;
  const month = getStartOfMonth(selectedDate);

  const deadlinesByDate = useDatabaseQuery(['deadlinesByDate', month, timeZone], async (connection) => {
    const deadlines = await listDeadlinesBetween(connection, month, getStartOfMonth(month, 1), timeZone);
    return Object.fromEntries(groupBy(deadlines, ({ dueAt }) => toLocalDate(dueAt, timeZone)));
  });

  function getDotColor(deadline: Deadline): string {
    if (isOverdue(deadline, now)) return colors.danger;
    if (deadline.doneAt !== null) return colors.outline;
    return projects?.find(({ id }) => id === deadline.projectId)?.colour ?? colors.primary;
  }

  function getMarker(markedDate: LocalDate): DayMarker | undefined {
    const deadlines = deadlinesByDate?.[markedDate];
    if (!deadlines) return undefined;
    const overdueSuffix = deadlines.some((deadline) => isOverdue(deadline, now)) ? ', overdue' : '';
    return {
      dotColors: deadlines.map(getDotColor),
      description: formatCount(deadlines.length, 'deadline') + overdueSuffix,
    };
  }

  const deadlineRows = (deadlinesByDate?.[selectedDate] ?? []).map((deadline) => (
    <DeadlineRow key={deadline.id} deadline={deadline} omitsDay />
  ));
  const addRow = (
    <ListRow
      key="add"
      icon={Plus}
      title="Add a deadline on this day"
      trailing={null}
      onPress={() => router.navigate(`/deadlines/form?date=${selectedDate}`)}
    />
  );

  return (
    <SectionedList
      ListHeaderComponent={
        <MonthCalendar
          month={month}
          selectedDate={selectedDate}
          getMarker={getMarker}
          onSelectDate={selectDate}
          onChangeMonth={(nextMonth) => selectDate(nextMonth === getStartOfMonth(today) ? today : nextMonth)}
        />
      }
      ListHeaderComponentStyle={screenStyles.listHeader}
      sections={[
        {
          key: 'day',
          header: <SectionHeader title={formatDate(selectedDate, 'weekdayMonthDay')} />,
          rows: deadlinesByDate && deadlineRows.length === 0 ? [addRow] : deadlineRows,
        },
      ]}
    />
  );
}
