import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';

import type { MenuAction } from './item-actions';
import { goBack } from './navigation';
import type { ArchiveChange } from '../core/projects/project-repository';
import type { Connection } from '../db/database';
import { useConfirmation } from '../hooks/use-confirmation';
import { useDatabaseMutation } from '../hooks/use-database-mutation';
import { showToast } from '../ui/toast';

export function useArchiveAction(
  { id, isArchived }: ArchiveChange,
  setArchived: (connection: Connection, change: ArchiveChange) => Promise<void>,
): MenuAction {
  const { mutate } = useDatabaseMutation(setArchived, {
    onSuccess: (_result, change) => showToast(change.isArchived ? 'Archived' : 'Restored'),
  });
  return {
    title: isArchived ? 'Restore' : 'Archive',
    icon: isArchived ? ArchiveRestore : Archive,
    onPress: () => mutate({ id, isArchived: !isArchived }),
  };
}

/** `message` tells the user what is deleted with the item. */
export function useDeleteAction(
  { id, title }: { id: string; title?: string },
  deleteItem: (connection: Connection, id: string) => Promise<void>,
  message = 'This can’t be undone.',
): MenuAction {
  const confirm = useConfirmation();
  const { mutate } = useDatabaseMutation(deleteItem, { onSuccess: () => showToast('Deleted') });

  async function confirmAndDelete(): Promise<void> {
    if (
      !(await confirm({
        title: title ? `Delete “${title}”?` : 'Delete this?',
        message,
        confirmLabel: 'Delete',
      }))
    )
      return;
    // Leaving first keeps the not-found state from showing during the transition.
    goBack();
    mutate(id);
  }
  return { title: 'Delete', icon: Trash, isDestructive: true, onPress: confirmAndDelete };
}
