export interface Credentials {
  userId: string;
  sessionToken: string;
}

export interface TokenStore {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
