import AsyncStorage from '@react-native-async-storage/async-storage';

/** Has no batch read: on Android one unreadable value fails a whole `multiGet`. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export const keyValueStore: KeyValueStore = AsyncStorage;
