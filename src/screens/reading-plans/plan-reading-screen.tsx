import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { type PlanWithDays, ReadingPlanRoute } from './reading-plan-route';
import { BackBar } from '../../components/back-bar';
import { CompletionButton } from '../../components/completion-button';
import { goBack } from '../../components/navigation';
import { NotFoundScreen } from '../../components/not-found-screen';
import { PlanDayReader } from '../../components/reader/plan-day-reader';
import { setPlanDayRead } from '../../core/reading/reading-progress';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { Screen, screenStyles } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

export function PlanReadingScreen(): ReactNode {
  return <ReadingPlanRoute>{(plan) => <PlanReading plan={plan} />}</ReadingPlanRoute>;
}

function PlanReading({ plan }: { plan: PlanWithDays }): ReactNode {
  const planDay = plan.days[Number(useLocalSearchParams().day) - 1];
  const { mutate: saveRead } = useDatabaseMutation(setPlanDayRead);

  if (!planDay) return <NotFoundScreen title="This plan has no such day." />;
  return (
    <Screen>
      <BackBar
        actions={
          <Text variant="overline" color="textSecondary" isCompact>
            Day {planDay.day} of {plan.dayCount}
          </Text>
        }
      />
      <Column fill>
        <PlanDayReader planDays={[planDay]} />
      </Column>
      <Column style={screenStyles.footer}>
        <CompletionButton
          isDone={planDay.readOn !== null}
          openLabel="Mark as read"
          doneLabel="Read"
          onChange={(isRead) => saveRead({ planDay, isRead }, { onSuccess: () => isRead && goBack() })}
        />
      </Column>
    </Screen>
  );
}
