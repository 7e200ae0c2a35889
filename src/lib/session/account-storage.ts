import type { KeyValueStorage } from '@/services/key-value-storage';

export interface AccountStorage extends KeyValueStorage {
  /** Removes every key and ignores later writes, such as those of a request still in flight. */
  destroy(): Promise<void>;
}

/** Returns the part of `storage` that belongs to `userId`. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = `account/${userId}/`;
  let isDestroyed = false;

  async function getAllKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  function removeItem(key: string): Promise<void> {
    return storage.removeItem(prefix + key);
  }

  return {
    getAllKeys,
    removeItem,
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (!isDestroyed) await storage.setItem(prefix + key, value);
    },
    async destroy() {
      isDestroyed = true;
      await Promise.all((await getAllKeys()).map(removeItem));
    },
  };
}
