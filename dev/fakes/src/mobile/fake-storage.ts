import type {
  KeyValueStorage,
  SecureStorage,
} from "@tidyshift/mobile/src/ports/storage";

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  };
}

export function createFakeSecureStorage(
  storage: KeyValueStorage,
): SecureStorage {
  return {
    getItem: (key) => Promise.resolve(storage.getItem(`secure.${key}`)),
    setItem(key, value) {
      storage.setItem(`secure.${key}`, value);
      return Promise.resolve();
    },
    removeItem(key) {
      storage.removeItem(`secure.${key}`);
      return Promise.resolve();
    },
  };
}
