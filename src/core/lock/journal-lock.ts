import { createEventEmitter, type Unsubscribe } from '../../lib/event-emitter';
import { MS_PER_MINUTE } from '../../lib/local-date';
import type { Services } from '../../services/services';
import type { PreferenceStore } from '../preferences/preference-store';

/** A system screen that stays open longer than this counts as leaving the app. */
const MAX_SUSPENSION_MS = 2 * MS_PER_MINUTE;

export interface JournalLock {
  isLocked: () => boolean;
  addChangeListener: (listener: () => void) => Unsubscribe;
  /** Resolves to true when the lock is off. Otherwise it authenticates the user, and unlocks on success. */
  authorize: (reason: string) => Promise<boolean>;
  /** Authenticates first. A device without a passcode cannot enable the lock. */
  setEnabled: (isEnabled: boolean) => Promise<'changed' | 'cancelled' | 'noPasscode'>;
  /** Called when the app goes to the background. */
  relock: () => void;
  /** Suspends `relock` for a prompt, picker or share sheet, which Android reports as the background. */
  runWithoutRelocking: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export function createJournalLock(
  { authentication, clock }: Pick<Services, 'authentication' | 'clock'>,
  preferenceStore: PreferenceStore,
): JournalLock {
  const changeEmitter = createEventEmitter();
  const isEnabled = (): boolean => preferenceStore.getPreferences().isJournalLockEnabled;
  let isAuthenticated = false;
  let suspensionCount = 0;
  preferenceStore.addChangeListener(changeEmitter.emit);

  function setAuthenticated(value: boolean): void {
    isAuthenticated = value;
    changeEmitter.emit();
  }

  async function runWithoutRelocking<Result>(operation: () => Promise<Result>): Promise<Result> {
    const startedAt = clock.getNow();
    suspensionCount++;
    try {
      return await operation();
    } finally {
      suspensionCount--;
      if (clock.getNow() - startedAt > MAX_SUSPENSION_MS) setAuthenticated(false);
    }
  }

  async function authenticate(reason: string): Promise<boolean> {
    // An owner who has removed the device's passcode must not be locked out.
    const isOwner =
      !(await authentication.hasPasscode()) ||
      (await runWithoutRelocking(() => authentication.authenticate(reason)));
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
    relock() {
      if (suspensionCount === 0) setAuthenticated(false);
    },
    runWithoutRelocking,
  };
}
