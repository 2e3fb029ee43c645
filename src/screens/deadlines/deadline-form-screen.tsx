import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ReminderOffsetField } from './reminder-offset-field';
import { DateTimeRow } from '../../components/date-time-input';
import { FormScreen } from '../../components/form-screen';
import { FormRoute } from '../../components/item-route';
import { ProjectField } from '../../components/project-field';
import { type Deadline, findDeadline, saveDeadline } from '../../core/deadlines/deadline-repository';
import { deadlineValuesSchema } from '../../core/deadlines/deadline-values';
import type { CurrentTime } from '../../core/time/current-time';
import { useCurrentTime } from '../../hooks/use-current-time';
import { addDays, isLocalDate } from '../../lib/local-date';
import { type LocalDateTime, toLocalDateTime } from '../../lib/time-zone';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';

const DEFAULT_DUE_TIME = '17:00';

export function DeadlineFormScreen(): ReactNode {
  return (
    <FormRoute noun="deadline" find={findDeadline}>
      {(deadline, projectId) => <DeadlineForm deadline={deadline} projectId={projectId} />}
    </FormRoute>
  );
}

/** A new deadline for today does not start out overdue. */
function getDefaultDue(requestedDate: string, { today, time }: CurrentTime): LocalDateTime {
  const date = isLocalDate(requestedDate) ? requestedDate : addDays(today, 1);
  return { date, time: date === today && time >= DEFAULT_DUE_TIME ? '23:59' : DEFAULT_DUE_TIME };
}

function DeadlineForm({ deadline, projectId }: { deadline?: Deadline; projectId: string | null }): ReactNode {
  const currentTime = useCurrentTime();
  const { date: requestedDate = '' } = useLocalSearchParams<{ date?: string }>();
  const form = useForm({
    resolver: zodResolver(deadlineValuesSchema),
    defaultValues: deadline
      ? { ...deadline, due: toLocalDateTime(deadline.dueAt, currentTime.timeZone) }
      : {
          title: '',
          due: getDefaultDue(requestedDate, currentTime),
          notes: '',
          reminderMinutes: null,
          projectId,
        },
  });
  const { control } = form;

  return (
    <FormScreen
      title={deadline ? 'Edit deadline' : 'New deadline'}
      form={form}
      save={(connection, values, context) =>
        saveDeadline(connection, { ...values, id: deadline?.id }, context)
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Send the volunteer rota"
        autoFocus={!deadline}
      />
      <Controller
        control={control}
        name="due"
        render={({ field: { value, onChange }, fieldState }) => (
          <Field label="Due" error={fieldState.invalid ? 'Choose a valid date and time.' : undefined}>
            <CardList>
              <DateTimeRow
                icon={CalendarDays}
                title="Date"
                mode="date"
                label="Due date"
                value={value.date}
                onChange={(date) => onChange({ ...value, date })}
              />
              <DateTimeRow
                icon={Clock}
                title="Time"
                mode="time"
                label="Due time"
                value={value.time}
                onChange={(time) => onChange({ ...value, time })}
              />
            </CardList>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="reminderMinutes"
        render={({ field }) => <ReminderOffsetField minutes={field.value} onChange={field.onChange} />}
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
      <ProjectField />
    </FormScreen>
  );
}
