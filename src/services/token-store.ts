import type { KeyValueStorage } from './key-value-storage';

export interface Credentials {
  userId: string;
  sessionToken: string;
}

export interface TokenStore {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
  /** Returns the tokens of sessions that have ended on the device but not yet on the server. */
  readDiscardedTokens(): Promise<string[]>;
  writeDiscardedTokens(tokens: string[]): Promise<void>;
}

const CREDENTIALS_KEY = 'credentials';
const DISCARDED_TOKENS_KEY = 'discarded-tokens';

export function createTokenStore(storage: Omit<KeyValueStorage, 'getAllKeys'>): TokenStore {
  return {
    readCredentials: async () => JSON.parse((await storage.getItem(CREDENTIALS_KEY)) ?? 'null'),
    writeCredentials: (credentials) =>
      storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    deleteCredentials: () => storage.removeItem(CREDENTIALS_KEY),
    readDiscardedTokens: async () =>
      JSON.parse((await storage.getItem(DISCARDED_TOKENS_KEY)) ?? '[]'),
    writeDiscardedTokens: (tokens) => storage.setItem(DISCARDED_TOKENS_KEY, JSON.stringify(tokens)),
  };
}
