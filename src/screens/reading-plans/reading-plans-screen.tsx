import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { DetailScreen } from '../../components/detail-screen';
import { ReadingPlanCard } from '../../components/reading-plan-card';
import { getItemPath } from '../../core/links/routes';
import { listReadingPlans } from '../../core/reading/reading-plan-repository';
import { READING_PLAN_TEMPLATES } from '../../core/reading/reading-plan-templates';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { groupBy } from '../../lib/group-by';
import { ArchIllustration } from '../../ui/arch-illustration';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { ListRow } from '../../ui/list-row';

const TEMPLATE_GROUPS = [
  ...groupBy(READING_PLAN_TEMPLATES, ({ dayCount }) =>
    dayCount > 21 ? 'A season or a year' : 'One to three weeks',
  ),
];

export function ReadingPlansScreen(): ReactNode {
  const { formatDate } = useFormatter();
  const plans = useDatabaseQuery(['readingPlans'], listReadingPlans);

  if (!plans) return null;
  const activePlans = plans.filter(({ nextDay }) => nextDay);
  const finishedPlans = plans.filter(({ nextDay }) => !nextDay).reverse();

  function openTemplate(templateId: string): void {
    const activePlan = activePlans.find((plan) => plan.templateId === templateId);
    router.navigate(
      activePlan ? getItemPath('reading-plans', activePlan.id) : `/reading-plans/form?template=${templateId}`,
    );
  }

  return (
    <DetailScreen title="Reading plans" subtitle="Read at your own pace. A plan waits for you.">
      {activePlans.map((plan) => (
        <ReadingPlanCard key={plan.id} plan={plan} />
      ))}
      <CardList>
        <ListRow
          icon={Plus}
          title="Make your own plan"
          onPress={() => router.navigate('/reading-plans/custom-form')}
        />
      </CardList>
      {TEMPLATE_GROUPS.map(([label, templates]) => (
        <Field key={label} label={label}>
          <CardList>
            {templates.map(({ id, title, description, dayCount, period }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={`${dayCount} days · ${description}`}
                leading={<ArchIllustration period={period} width={46} />}
                onPress={() => openTemplate(id)}
              />
            ))}
          </CardList>
        </Field>
      ))}
      {finishedPlans.length > 0 && (
        <Field label="Finished">
          <CardList>
            {finishedPlans.map(({ id, title, lastReadOn }) => (
              <ListRow
                key={id}
                title={title}
                value={lastReadOn ? formatDate(lastReadOn, 'monthYear') : undefined}
                onPress={() => router.push(getItemPath('reading-plans', id))}
              />
            ))}
          </CardList>
        </Field>
      )}
    </DetailScreen>
  );
}
