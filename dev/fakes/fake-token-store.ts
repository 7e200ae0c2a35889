import type { KeyValueStorage } from '@/services/key-value-storage';
import type { TokenStore } from '@/services/token-store';

const KEY = 'dev/credentials';

/** Keeps the credentials unencrypted in `storage`, where there is no keychain. */
export function createFakeTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    readCredentials: async () => JSON.parse((await storage.getItem(KEY)) ?? 'null'),
    writeCredentials: (credentials) => storage.setItem(KEY, JSON.stringify(credentials)),
    deleteCredentials: () => storage.removeItem(KEY),
  };
}
