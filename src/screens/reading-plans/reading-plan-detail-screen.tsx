import { router } from 'expo-router';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode, useState } from 'react';

import { type PlanWithDays, ReadingPlanRoute } from './reading-plan-route';
import { BackBar } from '../../components/back-bar';
import { CheckRow } from '../../components/check-row';
import { ScreenTitle } from '../../components/detail-screen';
import { ItemActions, type MenuAction } from '../../components/item-actions';
import { goBack } from '../../components/navigation';
import { ReadingPlanCard } from '../../components/reading-plan-card';
import { getPlanDayPath } from '../../core/links/routes';
import {
  deleteReadingPlan,
  type PlanDay,
  type ReadingPlan,
  restartReadingPlan,
} from '../../core/reading/reading-plan-repository';
import { setPlanDayRead } from '../../core/reading/reading-progress';
import { formatChapters } from '../../core/reading/reading-schedule';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useFormatter } from '../../hooks/use-formatter';
import { ListRow } from '../../ui/list-row';
import { Screen, screenStyles } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

const VISIBLE_READ_DAY_COUNT = 2;

export function ReadingPlanDetailScreen(): ReactNode {
  return <ReadingPlanRoute>{(plan) => <ReadingPlanDetail plan={plan} />}</ReadingPlanRoute>;
}

function ReadingPlanDetail({ plan }: { plan: PlanWithDays }): ReactNode {
  const { formatCount } = useFormatter();
  const menuActions = usePlanActions(plan);
  const hideableDayCount = Math.max(0, (plan.nextDay?.day ?? 1) - 1 - VISIBLE_READ_DAY_COUNT);
  // It never grows while the screen is open, so checking a day does not move the rows.
  const [maxHiddenDayCount, setMaxHiddenDayCount] = useState(hideableDayCount);
  const hiddenDayCount = Math.min(maxHiddenDayCount, hideableDayCount);

  const rows = plan.days
    .slice(hiddenDayCount)
    .map((planDay) => <PlanDayRow key={planDay.day} planDay={planDay} />);
  if (hiddenDayCount > 0)
    rows.unshift(
      <ListRow
        key="earlier"
        icon={ChevronsUp}
        title={`Show ${formatCount(hiddenDayCount, 'earlier day')}`}
        trailing={null}
        onPress={() => setMaxHiddenDayCount(0)}
      />,
    );

  return (
    <Screen>
      <BackBar actions={<ItemActions menuActions={menuActions} />} />
      <SectionedList
        ListHeaderComponent={
          <Column gap="lg">
            <ScreenTitle title={plan.title} />
            <ReadingPlanCard plan={plan} isOnDetailScreen />
          </Column>
        }
        ListHeaderComponentStyle={screenStyles.listHeader}
        sections={[
          {
            key: 'days',
            header: (
              <SectionHeader title="Readings" detail={`${plan.readDayCount} of ${plan.dayCount} read`} />
            ),
            rows,
          },
        ]}
      />
    </Screen>
  );
}

const PlanDayRow = memo(function PlanDayRow({ planDay }: { planDay: PlanDay }): ReactNode {
  const { mutate: saveRead } = useDatabaseMutation(setPlanDayRead);
  return (
    <CheckRow
      title={formatChapters(planDay.chapterIds)}
      isChecked={planDay.readOn !== null}
      trailing={
        <Text variant="caption" color="textSecondary" isCompact>
          Day {planDay.day}
        </Text>
      }
      onChange={(isRead) => saveRead({ planDay, isRead })}
      onOpen={() => router.push(getPlanDayPath(planDay))}
    />
  );
});

function usePlanActions({ id, title }: ReadingPlan): MenuAction[] {
  const confirm = useConfirmation();
  const { mutate: restartPlan } = useDatabaseMutation(restartReadingPlan);
  const { mutate: deletePlan } = useDatabaseMutation(deleteReadingPlan);
  const message = 'Your place in the plan is cleared. The chapters you have read stay marked.';

  async function confirmAndRestart(): Promise<void> {
    if (await confirm({ title: `Restart “${title}”?`, message, confirmLabel: 'Restart' })) restartPlan(id);
  }

  async function confirmAndStop(): Promise<void> {
    if (!(await confirm({ title: `Stop “${title}”?`, message, confirmLabel: 'Stop' }))) return;
    goBack();
    deletePlan(id);
  }

  return [
    {
      title: 'Change your place',
      icon: MapPin,
      onPress: () => router.navigate({ pathname: '/reading-plans/position-form', params: { id } }),
    },
    { title: 'Restart from day 1', icon: RotateCcw, onPress: confirmAndRestart },
    { title: 'Stop this plan', icon: CircleStop, isDestructive: true, onPress: confirmAndStop },
  ];
}
