import { zodResolver } from '@hookform/resolvers/zod';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { DateTimeInput } from '../../components/date-time-input';
import { FormScreen } from '../../components/form-screen';
import { FormRoute } from '../../components/item-route';
import { ProjectField } from '../../components/project-field';
import { findGoal, type Goal, saveGoal } from '../../core/goals/goal-repository';
import { createGoalFormSchema } from '../../core/goals/goal-values';
import { useToday } from '../../hooks/use-current-time';
import { useFormatter } from '../../hooks/use-formatter';
import { addDays } from '../../lib/local-date';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form-text-field';
import { Column, Row } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch-row';

const DEFAULT_DUE_DAY_COUNT = 30;

export function GoalFormScreen(): ReactNode {
  return (
    <FormRoute noun="goal" find={findGoal}>
      {(goal, projectId) => <GoalForm goal={goal} projectId={projectId} />}
    </FormRoute>
  );
}

function GoalForm({ goal, projectId }: { goal?: Goal; projectId: string | null }): ReactNode {
  const today = useToday();
  const { languageTag, formatAmount } = useFormatter();
  const form = useForm({
    resolver: zodResolver(createGoalFormSchema(languageTag)),
    defaultValues: goal
      ? {
          ...goal,
          target: formatAmount(goal.targetThousandths),
          current: formatAmount(goal.currentThousandths),
        }
      : { title: '', description: '', target: '', unit: '', current: '', dueDate: null, projectId },
  });
  const { control } = form;

  return (
    <FormScreen
      title={goal ? 'Edit goal' : 'New goal'}
      form={form}
      save={(connection, values, context) => saveGoal(connection, { ...values, id: goal?.id }, context)}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Memorise Romans 8"
        autoFocus={!goal}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('target')}
      />
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTextField
            control={control}
            name="target"
            label="Target"
            placeholder="e.g. 39"
            inputMode="decimal"
          />
        </Column>
        <Column fill>
          <FormTextField
            control={control}
            name="unit"
            label="Unit"
            placeholder="e.g. verses"
            autoCapitalize="none"
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="current"
        label="Current value"
        placeholder="0"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Why does this matter to you?"
        multiline
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field: { value, onChange }, fieldState }) => (
          <Field label="Due date" error={fieldState.error?.message}>
            <CardList>
              <SwitchRow
                icon={CalendarDays}
                title="Finish by"
                isOn={value !== null}
                onChange={(isOn) => onChange(isOn ? addDays(today, DEFAULT_DUE_DAY_COUNT) : null)}
                accessory={
                  value !== null && (
                    <DateTimeInput mode="date" label="Due date" value={value} onChange={onChange} />
                  )
                }
              />
            </CardList>
          </Field>
        )}
      />
      <ProjectField />
    </FormScreen>
  );
}
