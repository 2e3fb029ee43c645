import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentEmptyState } from './segment-empty-state';
import { GoalCard } from '../../components/goal-card';
import { toProjectOption } from '../../components/project-field';
import { listGoals } from '../../core/goals/goal-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useProjects } from '../../hooks/use-projects';
import { capitalize } from '../../lib/text';
import { ChipGroup } from '../../ui/chip-group';
import { screenStyles } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';

const STATUSES = ['active', 'completed', 'archived'];

export function GoalSegment(): ReactNode {
  const goals = useDatabaseQuery(['goals'], listGoals);
  const projects = useProjects()?.filter(({ id }) => goals?.some(({ projectId }) => projectId === id)) ?? [];
  const chosenProjectId = useLocalSearchParams().projectId;
  const filterId = projects.find(({ id }) => id === chosenProjectId)?.id ?? null;

  if (!goals) return null;
  const visibleGoals = goals.filter(({ projectId }) => filterId === null || projectId === filterId);
  return (
    <>
      {projects.length > 0 && (
        <View style={screenStyles.toolbar}>
          <ChipGroup
            isScrollable
            label="Filter by project"
            options={[{ value: null, label: 'All' }, ...projects.map(toProjectOption)]}
            value={filterId}
            onChange={(projectId) => router.setParams({ projectId: projectId ?? undefined })}
          />
        </View>
      )}
      <SectionedList
        emptyState={
          <SegmentEmptyState noun="goal" period="day" title="What would you like to work toward?" />
        }
        sections={STATUSES.map((status) => ({
          key: status,
          header: status === 'active' ? undefined : <SectionHeader title={capitalize(status)} />,
          hasSeparateCards: true,
          rows: visibleGoals
            .filter((goal) => goal.status === status)
            .map((goal) => <GoalCard key={goal.id} goal={goal} showsCaption />),
        }))}
      />
    </>
  );
}
