import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { BackBar } from './back-bar';
import { useJournalLock } from '../hooks/use-journal-lock';
import { EmptyState } from '../ui/empty-state';
import { Screen, ScreenScrollView } from '../ui/screen';

/** The body of a screen while the journal is locked. */
export function LockedState(): ReactNode {
  const { unlock } = useJournalLock();
  return (
    <ScreenScrollView>
      <EmptyState
        period="night"
        title="Your journal is locked."
        action={{ label: 'Unlock', icon: LockOpen, onPress: () => unlock() }}
      />
    </ScreenScrollView>
  );
}

/** Mounts a whole screen only while the journal is unlocked. */
export function JournalGate({ children }: { children: ReactNode }): ReactNode {
  if (!useJournalLock().isLocked) return children;
  return (
    <Screen>
      <BackBar />
      <LockedState />
    </Screen>
  );
}
