import { getAdapter } from 'axios';
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/lib/api/api-client';
import { createSession, updateCurrentUser, type UserUpdate } from '@/lib/api/generated';

import { DevServerClient } from '../../dev/dev-server-client';

export const TEST_LOCALE = { timeZone: 'Europe/London', region: 'GB', language: 'en' };

export type TestAccount = Awaited<ReturnType<typeof signInAccount>>;

export function createEmail() {
  return `alex.${randomUUID().slice(0, 8)}@example.com`;
}

/** Opens a session over HTTP. Pass the returned `client` to any generated operation. */
export async function signInAccount(serverUrl: string, email: string) {
  const connection = { serverUrl, httpAdapter: getAdapter('http') };
  const token = await new DevServerClient(serverUrl).createSignInToken(email);
  const { data } = await createSession({
    client: createApiClient(connection),
    body: { token, ...TEST_LOCALE },
  });
  const client = createApiClient(connection, { sessionToken: data.sessionToken });
  return { id: data.user.id, email, client };
}

/** Creates an account with no follows that has passed the display name step. */
export async function createAccount(serverUrl: string, update: UserUpdate = {}) {
  const account = await signInAccount(serverUrl, createEmail());
  await updateCurrentUser({ client: account.client, body: { displayName: 'Alex', ...update } });
  return account;
}
