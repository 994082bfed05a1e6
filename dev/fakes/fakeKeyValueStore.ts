import type { KeyValueStore } from '../../src/services/keyValueStore';

export interface FakeKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** The key of every successful `setItem` and `removeItem`, in order. */
  writtenKeys: string[];
  /** `getItem` rejects for these keys. */
  unreadableKeys: Set<string>;
  isRejectingWrites: boolean;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  function applyWrite(key: string, write: () => void): Promise<void> {
    if (store.isRejectingWrites) return Promise.reject(new Error(`write to ${key} was rejected`));
    write();
    store.writtenKeys.push(key);
    return Promise.resolve();
  }

  const store: FakeKeyValueStore = {
    values: new Map(),
    writtenKeys: [],
    unreadableKeys: new Set(),
    isRejectingWrites: false,
    getItem: (key) =>
      store.unreadableKeys.has(key)
        ? Promise.reject(new Error(`read of ${key} was rejected`))
        : Promise.resolve(store.values.get(key) ?? null),
    setItem: (key, value) => applyWrite(key, () => store.values.set(key, value)),
    removeItem: (key) => applyWrite(key, () => store.values.delete(key)),
    getAllKeys: () => Promise.resolve([...store.values.keys()]),
  };
  return store;
}
