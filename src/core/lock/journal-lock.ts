import { createEventEmitter, type Unsubscribe } from '../../lib/event-emitter';
import type { Services } from '../../services/services';
import type { PreferenceStore } from '../preferences/preference-store';

export interface JournalLock {
  isLocked: () => boolean;
  addChangeListener: (listener: () => void) => Unsubscribe;
  /** Resolves to true when the lock is off. Otherwise it authenticates the user, and unlocks on success. */
  authorize: (reason: string) => Promise<boolean>;
  /** Authenticates first. A device without a passcode cannot enable the lock. */
  setEnabled: (isEnabled: boolean) => Promise<'changed' | 'cancelled' | 'noPasscode'>;
  /** Called when the app goes to the background. A prompt that caused this still unlocks when it succeeds. */
  relock: () => void;
}

export function createJournalLock(
  { authentication }: Pick<Services, 'authentication'>,
  preferenceStore: PreferenceStore,
): JournalLock {
  const changeEmitter = createEventEmitter();
  const isEnabled = (): boolean => preferenceStore.getPreferences().isJournalLockEnabled;
  let isAuthenticated = false;
  preferenceStore.addChangeListener(changeEmitter.emit);

  function setAuthenticated(value: boolean): void {
    isAuthenticated = value;
    changeEmitter.emit();
  }

  async function authenticate(reason: string): Promise<boolean> {
    // An owner who has removed the device's passcode must not be locked out.
    const isOwner = !(await authentication.hasPasscode()) || (await authentication.authenticate(reason));
    if (isOwner) setAuthenticated(true);
    return isOwner;
  }

  return {
    isLocked: () => isEnabled() && !isAuthenticated,
    addChangeListener: changeEmitter.addListener,
    authorize: async (reason) => !isEnabled() || authenticate(reason),
    async setEnabled(isJournalLockEnabled) {
      if (isJournalLockEnabled && !(await authentication.hasPasscode())) return 'noPasscode';
      if (!(await authenticate(isJournalLockEnabled ? 'Lock your journal' : 'Turn off the journal lock')))
        return 'cancelled';
      await preferenceStore.updatePreferences({ isJournalLockEnabled });
      return 'changed';
    },
    relock: () => setAuthenticated(false),
  };
}
