import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery } from './use-database-query';
import type { VerseId } from '../core/bible/verse-ref';
import { isVersePinned, setVersePinned } from '../core/verses/pin-repository';
import { showToast } from '../ui/toast';

export function useVersePin(verseId: VerseId): { isPinned: boolean; togglePin: () => void } {
  const isPinned =
    useDatabaseQuery(['isVersePinned', verseId], (connection) => isVersePinned(connection, verseId)) ?? false;
  const { mutate } = useDatabaseMutation(setVersePinned, {
    onSuccess: (_result, change) => showToast(change.isPinned ? 'Pinned to your Dashboard' : 'Unpinned'),
  });
  return { isPinned, togglePin: () => mutate({ verseId, isPinned: !isPinned }) };
}
