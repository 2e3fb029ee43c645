import type { KeyValueStore } from '../../src/services/key-value-store';

export function createFakeKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    clear: async () => items.clear(),
  };
}
