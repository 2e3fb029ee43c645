import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentEmptyState } from './segment-empty-state';
import { getItemPath } from '../../core/links/routes';
import { countItemsByProject, type ItemCounts } from '../../core/projects/project-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { useProjects } from '../../hooks/use-projects';
import { ColorDot } from '../../ui/color-dot';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';
import { radii } from '../../ui/tokens';

/** Appended to a six-digit colour. */
const TINT_ALPHA = '2E';

export function ProjectSegment(): ReactNode {
  const { formatCount } = useFormatter();
  const projects = useProjects();
  const countsByProject = useDatabaseQuery(['projectItemCounts'], countItemsByProject);

  if (!projects || !countsByProject) return null;

  const describeCounts = (counts: ItemCounts = {}): string =>
    Object.entries(counts)
      .map(([kind, count]) => formatCount(count, kind === 'prayerRequest' ? 'prayer' : kind))
      .join(' · ') || 'No items yet';

  const renderRows = (isArchived: boolean): ReactElement[] =>
    projects
      .filter((project) => project.isArchived === isArchived)
      .map(({ id, name, colour }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={describeCounts(countsByProject[id])}
          leading={
            <View style={[styles.badge, { backgroundColor: colour + TINT_ALPHA }]}>
              <ColorDot color={colour} diameter={14} />
            </View>
          }
          onPress={() => router.push(getItemPath('projects', id))}
        />
      ));

  return (
    <SectionedList
      emptyState={<SegmentEmptyState noun="project" period="day" title="Group your plans by area of life." />}
      sections={[
        { key: 'active', rows: renderRows(false) },
        { key: 'archived', header: <SectionHeader title="Archived" />, rows: renderRows(true) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  badge: { padding: 13, marginVertical: 14, borderRadius: radii.pill },
});
