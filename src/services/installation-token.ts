import { randomUUID } from 'expo-crypto';

import type { KeyValueStorage } from './key-value-storage';

const STORAGE_KEY = 'installation-token';

/** Returns a random token that lasts until the app is uninstalled. */
export async function getInstallationToken(storage: KeyValueStorage): Promise<string> {
  const token = (await storage.getItem(STORAGE_KEY)) ?? randomUUID();
  await storage.setItem(STORAGE_KEY, token);
  return token;
}
