import { type Preferences, preferencesSchema } from './preferences';
import { createEventEmitter, type Unsubscribe } from '../../lib/event-emitter';
import type { KeyValueStore } from '../../services/key-value-store';

const STORAGE_KEY = 'preferences';

export interface PreferenceStore {
  getPreferences: () => Preferences;
  /** Applies `changes` at once. If storing them fails, they still hold until the app closes. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  /** Empties the key-value store and restores the defaults. */
  clearPreferences: () => Promise<void>;
  addChangeListener: (listener: () => void) => Unsubscribe;
}

export async function loadPreferenceStore(keyValueStore: KeyValueStore): Promise<PreferenceStore> {
  const changeEmitter = createEventEmitter();
  let preferences = preferencesSchema.parse(JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '{}'));

  function setPreferences(nextPreferences: Preferences): void {
    preferences = nextPreferences;
    changeEmitter.emit();
  }

  return {
    getPreferences: () => preferences,
    async updatePreferences(changes) {
      setPreferences({ ...preferences, ...changes });
      await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(preferences));
    },
    async clearPreferences() {
      await keyValueStore.clear();
      setPreferences(preferencesSchema.parse({}));
    },
    addChangeListener: changeEmitter.addListener,
  };
}
