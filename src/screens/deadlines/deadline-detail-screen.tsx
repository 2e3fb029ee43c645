import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { CompletionButton } from '../../components/completion-button';
import { DetailScreen } from '../../components/detail-screen';
import { ItemActions } from '../../components/item-actions';
import { ItemCaption } from '../../components/item-caption';
import { ItemRoute } from '../../components/item-route';
import { ReminderBanner } from '../../components/reminder-banner';
import { useDeleteAction } from '../../components/use-menu-actions';
import {
  type Deadline,
  deleteDeadline,
  findDeadline,
  isOverdue,
  setDeadlineDone,
} from '../../core/deadlines/deadline-repository';
import { formatReminderOffset } from '../../core/deadlines/deadline-values';
import { getFormPath } from '../../core/links/routes';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useFormatter } from '../../hooks/use-formatter';
import { useInstantFormatter } from '../../hooks/use-instant-formatter';
import { countDaysBetween } from '../../lib/local-date';
import { toLocalDate } from '../../lib/time-zone';
import { Card, CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function DeadlineDetailScreen(): ReactNode {
  return (
    <ItemRoute noun="deadline" find={findDeadline}>
      {(deadline) => <DeadlineDetail deadline={deadline} />}
    </ItemRoute>
  );
}

function DeadlineDetail({ deadline }: { deadline: Deadline }): ReactNode {
  const { id, title, dueAt, doneAt, notes, reminderMinutes, projectId } = deadline;
  const { now, today, timeZone } = useCurrentTime();
  const { formatCount } = useFormatter();
  const formatInstant = useInstantFormatter();
  const { mutate: saveDone } = useDatabaseMutation(setDeadlineDone);
  const deleteAction = useDeleteAction(deadline, deleteDeadline);

  function describeStatus(): string {
    if (doneAt !== null) return 'Completed';
    if (isOverdue(deadline, now)) return 'Overdue';
    const dayCount = countDaysBetween(today, toLocalDate(dueAt, timeZone));
    return dayCount === 0 ? 'Due today' : `Due in ${formatCount(dayCount, 'day')}`;
  }

  return (
    <DetailScreen
      title={title}
      subtitle={
        <ItemCaption
          variant="label"
          parts={[describeStatus()]}
          isAlert={isOverdue(deadline, now)}
          projectId={projectId}
        />
      }
      actions={<ItemActions editPath={getFormPath('deadlines', id)} menuActions={[deleteAction]} />}
      footer={
        <CompletionButton
          isDone={doneAt !== null}
          openLabel="Mark as done"
          doneLabel="Done"
          onChange={(isDone) => saveDone({ id, isDone })}
        />
      }
    >
      <CardList>
        <ListRow icon={CalendarDays} title="Due" value={formatInstant(dueAt)} />
        <ListRow
          icon={Bell}
          title="Reminder"
          value={reminderMinutes === null ? 'None' : formatReminderOffset(reminderMinutes)}
        />
        {doneAt !== null && <ListRow icon={CircleCheck} title="Finished" value={formatInstant(doneAt)} />}
      </CardList>
      <ReminderBanner hasReminder={reminderMinutes !== null && doneAt === null && dueAt > now} />
      {notes !== '' && (
        <Section title="Notes">
          <Card>
            <Text variant="excerpt" selectable>
              {notes}
            </Text>
          </Card>
        </Section>
      )}
    </DetailScreen>
  );
}
