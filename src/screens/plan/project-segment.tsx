import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { SegmentEmptyState } from './segment-empty-state';
import { formatItemCounts, ProjectBadge } from '../../components/project-summary';
import { getItemPath } from '../../core/links/routes';
import { countItemsByProject } from '../../core/projects/project-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { useProjects } from '../../hooks/use-projects';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';

export function ProjectSegment(): ReactNode {
  const formatter = useFormatter();
  const projects = useProjects();
  const countsByProject = useDatabaseQuery(['projectItemCounts'], countItemsByProject);

  if (!projects || !countsByProject) return null;

  const renderRows = (isArchived: boolean): ReactElement[] =>
    projects
      .filter((project) => project.isArchived === isArchived)
      .map(({ id, name, colour }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={formatItemCounts(countsByProject[id], formatter)}
          leading={<ProjectBadge colour={colour} />}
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
