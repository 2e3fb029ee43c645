import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DateTimeRow } from '../../components/date-time-input';
import { FormScreen } from '../../components/form-screen';
import { ItemRoute } from '../../components/item-route';
import { findHabit, type Habit } from '../../core/habits/habit-repository';
import { addHabitSkips, skipValuesSchema } from '../../core/habits/habit-skip-repository';
import { useToday } from '../../hooks/use-current-time';
import type { LocalDate } from '../../lib/local-date';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { SwitchRow } from '../../ui/switch-row';

export function SkipFormScreen(): ReactNode {
  return (
    <ItemRoute noun="habit" find={findHabit}>
      {(habit) => <SkipForm habit={habit} />}
    </ItemRoute>
  );
}

function SkipForm({ habit }: { habit: Habit }): ReactNode {
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(skipValuesSchema),
    defaultValues: { startDate: today, endDate: today, appliesToAllHabits: false },
  });
  const { field: startField } = useController({ control: form.control, name: 'startDate' });
  const { field: endField, fieldState: endFieldState } = useController({
    control: form.control,
    name: 'endDate',
  });
  const { field: scopeField } = useController({ control: form.control, name: 'appliesToAllHabits' });

  function changeStartDate(date: LocalDate): void {
    startField.onChange(date);
    endField.onChange(date > endField.value ? date : endField.value);
  }

  return (
    <FormScreen
      title="Rest days"
      form={form}
      save={(connection, values) => addHabitSkips(connection, { ...values, habitId: habit.id })}
    >
      <Field
        label="When"
        hint="For illness, travel or a day off. Rest days neither add to a streak nor break it."
        error={endFieldState.error?.message}
      >
        <CardList>
          <DateTimeRow
            title="First day"
            mode="date"
            label="First day"
            value={startField.value}
            onChange={changeStartDate}
          />
          <DateTimeRow
            title="Last day"
            mode="date"
            label="Last day"
            value={endField.value}
            onChange={endField.onChange}
          />
        </CardList>
      </Field>
      <CardList>
        <SwitchRow
          title="Rest from all habits"
          subtitle={scopeField.value ? 'Every habit rests on these days' : `Only “${habit.title}” rests`}
          isOn={scopeField.value}
          onChange={scopeField.onChange}
        />
      </CardList>
    </FormScreen>
  );
}
