import { zodResolver } from '@hookform/resolvers/zod';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { PrayerRoute } from './prayer-route';
import { DateTimeRow } from '../../components/date-time-input';
import { FormScreen } from '../../components/form-screen';
import { answerPrayerRequest, type PrayerRequest } from '../../core/prayers/prayer-repository';
import { createAnswerSchema } from '../../core/prayers/prayer-values';
import { useToday } from '../../hooks/use-current-time';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';

export function AnswerFormScreen(): ReactNode {
  return <PrayerRoute>{(request) => <AnswerForm request={request} />}</PrayerRoute>;
}

function AnswerForm({ request: { id, answeredOn, answerNote } }: { request: PrayerRequest }): ReactNode {
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createAnswerSchema(today)),
    defaultValues: { answeredOn: answeredOn ?? today, answerNote },
  });
  return (
    <FormScreen
      isPrivate
      title="Answered"
      form={form}
      save={(connection, values) => answerPrayerRequest(connection, { ...values, id })}
    >
      <FormTextField
        control={form.control}
        name="answerNote"
        label="How was it answered?"
        placeholder="A few words to look back on"
        variant="excerpt"
        multiline
        autoFocus={answeredOn === null}
      />
      <Controller
        control={form.control}
        name="answeredOn"
        render={({ field, fieldState }) => (
          <Field label="When" error={fieldState.error?.message}>
            <CardList>
              <DateTimeRow
                icon={CalendarDays}
                title="Date"
                mode="date"
                label="Answered on"
                value={field.value}
                onChange={field.onChange}
              />
            </CardList>
          </Field>
        )}
      />
    </FormScreen>
  );
}
