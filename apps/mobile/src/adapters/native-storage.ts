import * as SecureStore from "expo-secure-store";
import SqliteStorage from "expo-sqlite/kv-store";
import type { KeyValueStorage, SecureStorage } from "../ports/storage";

// SQLite instead of AsyncStorage, which on Android cannot read a value larger than about 2 MB.
export const nativeStorage: KeyValueStorage = {
  getItem: (key) => SqliteStorage.getItemSync(key),
  setItem: (key, value) => SqliteStorage.setItemSync(key, value),
  removeItem: (key) => SqliteStorage.removeItemSync(key),
};

// Writable while the phone is locked, because a token refresh can finish then. Never restored to another phone.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
