import { useSyncExternalStore } from 'react';

import { useAction } from './use-action';
import { SAVE_ERROR_MESSAGE } from './use-database-mutation';
import { useServices } from './use-services';
import type { Preferences } from '../core/preferences/preferences';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  const { preferenceStore } = useServices();
  return useSyncExternalStore(preferenceStore.addChangeListener, () => preferenceStore.getPreferences()[key]);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferenceStore } = useServices();
  return useAction(preferenceStore.updatePreferences, { errorMessage: SAVE_ERROR_MESSAGE }).mutate;
}
