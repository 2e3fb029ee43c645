import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useProjectSections } from './use-project-sections';
import { ArchivedBanner } from '../../components/archived-banner';
import { BackBar } from '../../components/back-bar';
import { ScreenTitle } from '../../components/detail-screen';
import { ItemActions, type MenuAction } from '../../components/item-actions';
import { ItemRoute } from '../../components/item-route';
import { goBack } from '../../components/navigation';
import { useArchiveAction } from '../../components/use-menu-actions';
import { getFormPath } from '../../core/links/routes';
import {
  countItemsByProject,
  deleteProject,
  findProject,
  type Project,
  setProjectArchived,
} from '../../core/projects/project-repository';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useJournalLock } from '../../hooks/use-journal-lock';
import { useServices } from '../../hooks/use-services';
import { capitalize } from '../../lib/text';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, screenStyles } from '../../ui/screen';
import { SectionedList } from '../../ui/sectioned-list';
import { Column, Row } from '../../ui/stack';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';

const ITEM_NOUNS = ['goal', 'habit', 'checklist', 'deadline'];

export function ProjectDetailScreen(): ReactNode {
  return (
    <ItemRoute noun="project" find={findProject}>
      {(project) => <ProjectDetail project={project} />}
    </ItemRoute>
  );
}

function ProjectDetail({ project }: { project: Project }): ReactNode {
  const { sections, loadMore } = useProjectSections(project.id);
  const archiveAction = useArchiveAction(project, setProjectArchived);
  const deleteAction = useProjectDeleteAction(project);

  return (
    <Screen>
      <BackBar
        actions={
          <ItemActions
            editPath={getFormPath('projects', project.id)}
            menuActions={[archiveAction, deleteAction]}
          />
        }
      />
      <SectionedList
        sections={sections}
        onEndReached={loadMore}
        ListHeaderComponentStyle={screenStyles.listHeader}
        ListHeaderComponent={
          <Column gap="md">
            <ScreenTitle title={project.name} />
            {project.isArchived ? (
              <ArchivedBanner noun="project" onRestore={archiveAction.onPress} />
            ) : (
              <Row wrap style={{ columnGap: spacing.sm }}>
                {ITEM_NOUNS.map((noun) => (
                  <Button
                    key={noun}
                    size="small"
                    variant="muted"
                    icon={Plus}
                    label={capitalize(noun)}
                    aria-label={`Add a ${noun}`}
                    onPress={() =>
                      router.navigate({ pathname: `/${noun}s/form`, params: { projectId: project.id } })
                    }
                  />
                ))}
              </Row>
            )}
          </Column>
        }
        ListFooterComponent={
          sections?.every(({ rows }) => rows.length === 0) ? (
            <EmptyState period="day" title="Nothing in this project yet." />
          ) : null
        }
      />
    </Screen>
  );
}

function useProjectDeleteAction({ id, name }: Project): MenuAction {
  const { dialogs } = useServices();
  const { unlock } = useJournalLock();
  const counts = useDatabaseQuery(['projectItemCounts'], countItemsByProject)?.[id];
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
