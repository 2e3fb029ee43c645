import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { PlanDayField } from './plan-day-field';
import { type PlanWithDays, ReadingPlanRoute } from './reading-plan-route';
import { FormScreen } from '../../components/form-screen';
import { setPlanPosition } from '../../core/reading/reading-plan-repository';
import { createPlanDaySchema } from '../../core/reading/reading-plan-values';
import { useFormatter } from '../../hooks/use-formatter';

export function PositionFormScreen(): ReactNode {
  return <ReadingPlanRoute>{(plan) => <PositionForm plan={plan} />}</ReadingPlanRoute>;
}

function PositionForm({ plan }: { plan: PlanWithDays }): ReactNode {
  const formatter = useFormatter();
  const form = useForm({
    resolver: zodResolver(createPlanDaySchema(formatter, plan.dayCount)),
    defaultValues: { day: String(plan.nextDay?.day ?? plan.dayCount) },
  });
  return (
    <FormScreen
      title="Change your place"
      form={form}
      save={(connection, { day }, context) => setPlanPosition(connection, { planId: plan.id, day }, context)}
    >
      <PlanDayField
        label="Continue from day"
        hint="Earlier days count as read. This day and later ones become unread."
        days={plan.days.map(({ chapterIds }) => chapterIds)}
      />
    </FormScreen>
  );
}
