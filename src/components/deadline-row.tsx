import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';

import { CheckRow } from './check-row';
import { ItemCaption } from './item-caption';
import { type Deadline, isOverdue, setDeadlineDone } from '../core/deadlines/deadline-repository';
import { getItemPath } from '../core/links/routes';
import { useCurrentTime } from '../hooks/use-current-time';
import { useDatabaseMutation } from '../hooks/use-database-mutation';
import { useFormatter } from '../hooks/use-formatter';
import type { Formatter } from '../lib/formatter';
import { countDaysBetween, type LocalDate } from '../lib/local-date';
import { toLocalDateTime } from '../lib/time-zone';
import { Icon } from '../ui/icon';
import { showToast } from '../ui/toast';

function formatDueDay(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) <= 1) return formatter.formatRelativeDate(date, today);
  return dayCount > 0 && dayCount < 7
    ? formatter.formatDate(date, 'longWeekday')
    : formatter.formatMonthDay(date, today);
}

export const DeadlineRow = memo(function DeadlineRow({
  deadline,
  omitsDay,
}: {
  deadline: Deadline;
  omitsDay?: boolean;
}): ReactNode {
  const formatter = useFormatter();
  const { now, today, timeZone } = useCurrentTime();
  const { mutate: saveDone } = useDatabaseMutation(setDeadlineDone, {
    // The row moves out of view when it is done.
    onSuccess(_result, { id, isDone }) {
      if (isDone)
        showToast('Marked as done', { label: 'Undo', onPress: () => saveDone({ id, isDone: false }) });
    },
  });
  const { date, time } = toLocalDateTime(deadline.dueAt, timeZone);
  const dueText = omitsDay
    ? formatter.formatTime(time)
    : `${formatDueDay(date, today, formatter)}, ${formatter.formatTime(time)}`;
  const isLate = isOverdue(deadline, now);

  return (
    <CheckRow
      title={deadline.title}
      isChecked={deadline.doneAt !== null}
      caption={
        <ItemCaption parts={[isLate && 'Overdue', dueText]} isAlert={isLate} projectId={deadline.projectId} />
      }
      trailing={
        <Icon
          icon={deadline.reminderMinutes !== null && deadline.doneAt === null ? Bell : ChevronRight}
          color="textSecondary"
          size={18}
        />
      }
      onChange={(isDone) => saveDone({ id: deadline.id, isDone })}
      onOpen={() => router.push(getItemPath('deadlines', deadline.id))}
    />
  );
});
