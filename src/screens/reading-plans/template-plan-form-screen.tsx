import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { openStartedPlan } from './open-started-plan';
import { PlanDayField } from './plan-day-field';
import { FormScreen } from '../../components/form-screen';
import { NotFoundScreen } from '../../components/not-found-screen';
import { startReadingPlan, toNewPlan } from '../../core/reading/reading-plan-repository';
import { READING_PLAN_TEMPLATES, type ReadingPlanTemplate } from '../../core/reading/reading-plan-templates';
import { createPlanDaySchema } from '../../core/reading/reading-plan-values';
import { useFormatter } from '../../hooks/use-formatter';
import { ArchIllustration } from '../../ui/arch-illustration';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';

export function TemplatePlanFormScreen(): ReactNode {
  const params = useLocalSearchParams<{ template?: string }>();
  const template = READING_PLAN_TEMPLATES.find(({ id }) => id === params.template);
  return template ? (
    <TemplatePlanForm template={template} />
  ) : (
    <NotFoundScreen title="That plan doesn’t exist." />
  );
}

function TemplatePlanForm({ template }: { template: ReadingPlanTemplate }): ReactNode {
  const formatter = useFormatter();
  const plan = useMemo(() => toNewPlan(template, 1), [template]);
  const form = useForm({
    resolver: zodResolver(createPlanDaySchema(formatter, template.dayCount)),
    defaultValues: { day: '1' },
  });
  return (
    <FormScreen
      title="New plan"
      saveLabel="Start"
      form={form}
      save={(connection, { day }, context) =>
        startReadingPlan(connection, { ...plan, startDay: day }, context)
      }
      onSaved={openStartedPlan}
    >
      <Row gap="lg">
        <ArchIllustration period={template.period} width={76} />
        <Column fill gap="xs">
          <Text variant="title" role="heading">
            {template.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {template.dayCount} days · {template.description}
          </Text>
        </Column>
      </Row>
      <PlanDayField
        label="Start at day"
        hint="Already part of the way through? Earlier days count as read."
        days={plan.days}
      />
    </FormScreen>
  );
}
