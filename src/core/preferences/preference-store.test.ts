import { loadPreferenceStore } from './preference-store';
import { createFakeKeyValueStore } from '../../../test/fakes/fake-key-value-store';

test('loads the preferences that an earlier launch stored', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await (await loadPreferenceStore(keyValueStore)).updatePreferences({ appearance: 'dark' });

  const store = await loadPreferenceStore(keyValueStore);

  expect(store.getPreferences().appearance).toBe('dark');
});

test('replaces only the invalid field with its default', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await keyValueStore.setItem('preferences', '{"appearance":"sepia","isOnboarded":true}');

  const store = await loadPreferenceStore(keyValueStore);

  expect(store.getPreferences()).toMatchObject({ appearance: 'system', isOnboarded: true });
});

test('keeps a change in memory when it cannot be stored', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const store = await loadPreferenceStore(keyValueStore);
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(store.updatePreferences({ appearance: 'dark' })).rejects.toThrow('Disk full');
  expect(store.getPreferences().appearance).toBe('dark');
});
