import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormScreen } from '../../components/form-screen';
import { FormRoute } from '../../components/item-route';
import { ProjectField } from '../../components/project-field';
import { ScheduleField } from '../../components/schedule-field';
import {
  findPrayerRequest,
  type PrayerRequest,
  savePrayerRequest,
} from '../../core/prayers/prayer-repository';
import { prayerValuesSchema } from '../../core/prayers/prayer-values';
import { useToday } from '../../hooks/use-current-time';
import { ALL_WEEKDAYS } from '../../lib/local-date';
import { FormTextField } from '../../ui/form-text-field';

export function PrayerFormScreen(): ReactNode {
  const today = useToday();
  return (
    <FormRoute noun="request" find={(connection, id) => findPrayerRequest(connection, id, today)}>
      {(request, projectId) => <PrayerForm request={request} projectId={projectId} />}
    </FormRoute>
  );
}

function PrayerForm({
  request,
  projectId,
}: {
  request?: PrayerRequest;
  projectId: string | null;
}): ReactNode {
  const form = useForm({
    resolver: zodResolver(prayerValuesSchema),
    defaultValues: request ?? { title: '', details: '', weekdays: ALL_WEEKDAYS, projectId },
  });
  return (
    <FormScreen
      isPrivate
      title={request ? 'Edit request' : 'New request'}
      form={form}
      save={(connection, values, context) =>
        savePrayerRequest(connection, { ...values, id: request?.id }, context)
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Who or what are you praying for?"
        autoFocus={!request}
      />
      <FormTextField control={form.control} name="details" label="Details" multiline />
      <Controller
        control={form.control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <ScheduleField
            label="Pray on"
            weekdays={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <ProjectField />
    </FormScreen>
  );
}
