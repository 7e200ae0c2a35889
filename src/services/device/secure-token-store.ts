import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStore } from '../token-store';

const KEY = 'credentials';
// Notification actions and background tasks read the token while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureTokenStore: TokenStore = {
  async readCredentials() {
    const json = await getItemAsync(KEY, OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  writeCredentials: (credentials) => setItemAsync(KEY, JSON.stringify(credentials), OPTIONS),
  deleteCredentials: () => deleteItemAsync(KEY, OPTIONS),
};
