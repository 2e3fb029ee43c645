import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useProjectSections } from './use-project-sections';
import { ArchivedBanner } from '../../components/archived-banner';
import { BackBar } from '../../components/back-bar';
import { ScreenTitle } from '../../components/detail-screen';
import { ItemActions, type MenuAction, MenuButton } from '../../components/item-actions';
import { ItemRoute } from '../../components/item-route';
import { goBack } from '../../components/navigation';
import { formatItemCounts, ProjectBadge } from '../../components/project-summary';
import { useArchiveAction } from '../../components/use-menu-actions';
import { getFormPath } from '../../core/links/routes';
import {
  countItemsByProject,
  deleteProject,
  findProject,
  type ItemCounts,
  type Project,
  setProjectArchived,
} from '../../core/projects/project-repository';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { useJournalLock } from '../../hooks/use-journal-lock';
import { useServices } from '../../hooks/use-services';
import { EmptyState } from '../../ui/empty-state';
import { Screen, screenStyles } from '../../ui/screen';
import { SectionedList } from '../../ui/sectioned-list';
import { Column, Row } from '../../ui/stack';
import { showToast } from '../../ui/toast';

const ITEM_FORMS = [
  { title: 'Goal', icon: Target, pathname: '/goals/form' },
  { title: 'Habit', icon: Flame, pathname: '/habits/form' },
  { title: 'Checklist', icon: ListChecks, pathname: '/checklists/form' },
  { title: 'Deadline', icon: CalendarDays, pathname: '/deadlines/form' },
  { title: 'Prayer request', icon: HandHeart, pathname: '/prayers/edit' },
];

export function ProjectDetailScreen(): ReactNode {
  return (
    <ItemRoute noun="project" find={findProject}>
      {(project) => <ProjectDetail project={project} />}
    </ItemRoute>
  );
}

function ProjectDetail({ project }: { project: Project }): ReactNode {
  const formatter = useFormatter();
  const { sections, loadMore } = useProjectSections(project.id);
  const counts = useDatabaseQuery(['projectItemCounts'], countItemsByProject)?.[project.id];
  const archiveAction = useArchiveAction(project, setProjectArchived);
  const deleteAction = useProjectDeleteAction(project, counts);
  const addActions = ITEM_FORMS.map(({ pathname, ...action }) => ({
    ...action,
    onPress: () => router.navigate({ pathname, params: { projectId: project.id } }),
  }));
  const isEmpty = sections?.every(({ rows }) => rows.length === 0);

  return (
    <Screen>
      <BackBar
        actions={
          <>
            <ItemActions
              editPath={getFormPath('projects', project.id)}
              menuActions={[archiveAction, deleteAction]}
            />
            {!project.isArchived && (
              <MenuButton icon={Plus} variant="primary" label="Add to this project" actions={addActions} />
            )}
          </>
        }
      />
      <SectionedList
        sections={sections}
        onEndReached={loadMore}
        ListHeaderComponentStyle={screenStyles.listHeader}
        ListHeaderComponent={
          <Column gap="md">
            <Row gap="sm" align="flex-start">
              <ProjectBadge colour={project.colour} />
              <Column fill>
                <ScreenTitle title={project.name} subtitle={counts && formatItemCounts(counts, formatter)} />
              </Column>
            </Row>
            {project.isArchived && <ArchivedBanner noun="project" onRestore={archiveAction.onPress} />}
          </Column>
        }
        ListFooterComponent={
          isEmpty ? (
            <EmptyState
              period="day"
              title="Nothing in this project yet."
              action={{ label: 'Add a goal', icon: Plus, onPress: addActions[0]?.onPress }}
            />
          ) : null
        }
      />
    </Screen>
  );
}

function useProjectDeleteAction({ id, name }: Project, counts: ItemCounts | undefined): MenuAction {
  const { dialogs } = useServices();
  const { unlock } = useJournalLock();
  const { mutate } = useDatabaseMutation(deleteProject, { onSuccess: () => showToast('Deleted') });

  function leaveAndDelete(deletesItems: boolean): void {
    goBack();
    mutate({ id, deletesItems });
  }

  async function confirmAndDelete(): Promise<void> {
    const choice = await dialogs.showDialog({
      title: `Delete “${name}”?`,
      message: counts ? 'You can keep its items without a project, or delete them too.' : 'It has no items.',
      actions: counts
        ? [
            { value: 'keepItems', label: 'Keep the items' },
            { value: 'deleteItems', label: 'Delete the items too', isDestructive: true },
          ]
        : [{ value: 'keepItems', label: 'Delete', isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (choice === 'deleteItems' && counts?.prayerRequest) unlock(() => leaveAndDelete(true));
    else if (choice) leaveAndDelete(choice === 'deleteItems');
  }
  return { title: 'Delete', icon: Trash, isDestructive: true, onPress: confirmAndDelete };
}
