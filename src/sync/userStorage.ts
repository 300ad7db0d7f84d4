import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export const STORAGE_FORMAT_VERSION = 1;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** JSON values under one key prefix. */
export interface UserStorage {
  readAll(): Promise<Map<string, unknown>>;
  write(entries: [key: string, value: unknown][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** Returns the part of `storage` that holds the cache or the queue of one user. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  namespace: 'cache' | 'queue',
): UserStorage {
  const prefix = `vitrine/v${STORAGE_FORMAT_VERSION}/${userId}/${namespace}/`;

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
  }

  return {
    async readAll() {
      const keys = await listKeys();
      const entries =
        keys.length > 0 ? await storage.multiGet(keys.map((key) => prefix + key)) : [];
      return new Map(
        entries.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json ?? 'null')]),
      );
    },
    async write(entries) {
      if (entries.length === 0) return;
      await storage.multiSet(entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]));
    },
    remove,
    clear: async () => remove(await listKeys()),
  };
}
