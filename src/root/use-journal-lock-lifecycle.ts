import { useEffect } from 'react';

import { useAction } from '../hooks/use-action';
import { useAppStateListener } from '../hooks/use-app-state-listener';
import { usePreference } from '../hooks/use-preference';
import { useServices } from '../hooks/use-services';

export function useJournalLockLifecycle(): void {
  const { authentication, journalLock } = useServices();
  const isEnabled = usePreference('isJournalLockEnabled');
  const { mutate: setProtection } = useAction(authentication.setAppSwitcherProtection, {
    errorMessage: 'The journal couldn’t be hidden from the app switcher.',
  });

  useEffect(() => {
    if (!isEnabled) return;
    setProtection(true);
    return () => setProtection(false);
  }, [isEnabled, setProtection]);

  // Face ID and Control Centre make the app `inactive`, which must not lock it.
  useAppStateListener((status) => {
    if (status === 'background') journalLock.relock();
  });
}
