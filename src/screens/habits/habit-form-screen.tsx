import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ReminderTimeField } from './reminder-time-field';
import { FormScreen } from '../../components/form-screen';
import { FormRoute } from '../../components/item-route';
import { ProjectField } from '../../components/project-field';
import { ScheduleField } from '../../components/schedule-field';
import { findHabit, type Habit, saveHabit } from '../../core/habits/habit-repository';
import { DEFAULT_HABIT_VALUES, habitValuesSchema } from '../../core/habits/habit-values';
import { ChipGroup } from '../../ui/chip-group';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';

const TRIGGER_OPTIONS = [
  { value: null, label: 'Off' },
  { value: 'reading', label: 'After a reading' },
  { value: 'journal', label: 'After today’s entry' },
  { value: 'prayer', label: 'After my prayer list' },
] as const;

export function HabitFormScreen(): ReactNode {
  return (
    <FormRoute noun="habit" find={findHabit}>
      {(habit, projectId) => <HabitForm habit={habit} projectId={projectId} />}
    </FormRoute>
  );
}

function HabitForm({ habit, projectId }: { habit?: Habit; projectId: string | null }): ReactNode {
  const form = useForm({
    resolver: zodResolver(habitValuesSchema),
    defaultValues: habit ?? { ...DEFAULT_HABIT_VALUES, projectId },
  });
  const { control } = form;

  return (
    <FormScreen
      title={habit ? 'Edit habit' : 'New habit'}
      form={form}
      save={(connection, values, context) => saveHabit(connection, { ...values, id: habit?.id }, context)}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Morning prayer"
        autoFocus={!habit}
      />
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <ScheduleField
            label="Schedule"
            weekdays={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="reminderTime"
        render={({ field }) => <ReminderTimeField time={field.value} onChange={field.onChange} />}
      />
      <ProjectField />
      <Controller
        control={control}
        name="autoCheckTrigger"
        render={({ field }) => (
          <Field label="Check automatically">
            <ChipGroup
              label="Check automatically"
              options={TRIGGER_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </FormScreen>
  );
}
