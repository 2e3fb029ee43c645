import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChecklistSegment } from './checklist-segment';
import { DeadlineSegment } from './deadline-segment';
import { GoalSegment } from './goal-segment';
import { HabitSegment } from './habit-segment';
import { ProjectSegment } from './project-segment';
import { useRouteOption } from '../../hooks/use-route-option';
import { IconButton } from '../../ui/icon-button';
import { Screen, screenStyles } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { TabHeader } from '../../ui/top-bar';

const SEGMENTS = [
  { value: 'goals', label: 'Goals', noun: 'goal', Content: GoalSegment },
  { value: 'habits', label: 'Habits', noun: 'habit', Content: HabitSegment },
  { value: 'checklists', label: 'Checklists', noun: 'checklist', Content: ChecklistSegment },
  { value: 'deadlines', label: 'Deadlines', noun: 'deadline', Content: DeadlineSegment },
  { value: 'projects', label: 'Projects', noun: 'project', Content: ProjectSegment },
] as const;

export function PlanScreen(): ReactNode {
  const [{ value, noun, Content }, selectSegment] = useRouteOption('segment', SEGMENTS);
  const { view, date, projectId } = useLocalSearchParams();
  // A new item starts with the calendar's selected day, or with the project of the goal filter.
  const formParams = {
    ...(value === 'deadlines' && view === 'calendar' && { date }),
    ...(value === 'goals' && { projectId }),
  };

  return (
    <Screen omittedInset="bottom">
      <TabHeader
        title="Plan"
        actions={
          <IconButton
            icon={Plus}
            variant="primary"
            label={`New ${noun}`}
            onPress={() => router.navigate({ pathname: `/${value}/form`, params: formParams })}
          />
        }
      />
      <View style={screenStyles.toolbar}>
        <SegmentedControl label="Plan" options={SEGMENTS} value={value} onChange={selectSegment} />
      </View>
      <Content />
    </Screen>
  );
}
