import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '../../components/form-screen';
import { formatGoalAmounts } from '../../components/goal-card';
import { ItemRoute } from '../../components/item-route';
import { addGoalProgress, findGoal, type Goal } from '../../core/goals/goal-repository';
import { createAmountSchema } from '../../core/goals/goal-values';
import { useFormatter } from '../../hooks/use-formatter';
import { FormTextField } from '../../ui/form-text-field';
import { SegmentedControl } from '../../ui/segmented-control';

// The decimal keypad of iOS has no minus key.
const OPERATION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'subtract', label: 'Subtract' },
] as const;

export function AmountFormScreen(): ReactNode {
  return (
    <ItemRoute noun="goal" find={findGoal}>
      {(goal) => <AmountForm goal={goal} />}
    </ItemRoute>
  );
}

function AmountForm({ goal }: { goal: Goal }): ReactNode {
  const formatter = useFormatter();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        operation: z.enum(['add', 'subtract']),
        amount: createAmountSchema(formatter.languageTag, { isPositive: true }),
      }),
    ),
    defaultValues: { operation: 'add' as const, amount: '' },
  });

  return (
    <FormScreen
      title="Add an amount"
      form={form}
      save={(connection, { operation, amount }, context) =>
        addGoalProgress(
          connection,
          { id: goal.id, deltaThousandths: operation === 'add' ? amount : -amount },
          context,
        )
      }
    >
      <Controller
        control={form.control}
        name="operation"
        render={({ field }) => (
          <SegmentedControl
            label="Add or subtract"
            options={OPERATION_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount"
        hint={`${goal.title}: ${formatGoalAmounts(goal, formatter)}`}
        inputMode="decimal"
        autoFocus
      />
    </FormScreen>
  );
}
