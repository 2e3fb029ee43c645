import { useSyncExternalStore } from 'react';

import { useAction } from './use-action';
import { useServices } from './use-services';

interface JournalLockState {
  isLocked: boolean;
  /** Authenticates the user if the journal is locked, then calls `onUnlocked`. */
  unlock: (onUnlocked?: () => void) => void;
}

export function useJournalLock(): JournalLockState {
  const { journalLock } = useServices();
  const isLocked = useSyncExternalStore(journalLock.addChangeListener, journalLock.isLocked);
  const { mutate } = useAction(
    async (onUnlocked?: () => void) => {
      if (!journalLock.isLocked() || (await journalLock.authorize('Unlock your journal'))) onUnlocked?.();
    },
    { errorMessage: 'The journal couldn’t be unlocked. Try again.' },
  );
  return { isLocked, unlock: mutate };
}
