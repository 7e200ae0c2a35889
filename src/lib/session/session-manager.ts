import { createStore, type StoreApi } from 'zustand';

import type { ApiClient } from '@/lib/api/api-client';
import type { ApiError } from '@/lib/api/api-error';
import { createSession, type CurrentUser } from '@/lib/api/generated';
import type { AppServices } from '@/services/app-services';
import type { Credentials } from '@/services/token-store';

import { openSession, type SessionHandle } from './open-session';
import type { Session } from './session';
import { sessionPlugins } from './session-plugins';
import { createTokenRevoker } from './token-revoker';

interface SessionState {
  isRestoring: boolean;
  session: Session | null;
  /** The address of the account whose session the server ended, until the next sign-in. */
  expiredEmail: string | null;
  /** Whether the session ended because its account was deleted elsewhere, until the next sign-in. */
  isAccountDeleted: boolean;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Waits until the stored session is restored. For code that runs outside React. */
  getSession(): Promise<Session | null>;
  /** Exchanges a sign-in link's `token`. A current session ends only if the exchange succeeds. */
  signIn(token: string): Promise<void>;
  /** Ends the session and removes the account's data from the device, also when offline. */
  signOut(): Promise<void>;
  /** Stops the session's background work without signing out. */
  dispose(): void;
}

export function createSessionManager(
  services: AppServices,
  publicClient: ApiClient,
): SessionManager {
  const { deviceLocale, errorReporter, tokenStore } = services;
  const store = createStore<SessionState>(() => ({
    isRestoring: true,
    session: null,
    expiredEmail: null,
    isAccountDeleted: false,
  }));
  const tokenRevoker = createTokenRevoker(services);
  let handle: SessionHandle | null = null;
  let expiredSession: Session | null = null;
  let expiryCleanup = Promise.resolve();

  async function startSession(credentials: Credentials, signedInUser?: CurrentUser): Promise<void> {
    const onUnauthenticated = (error: ApiError): void =>
      expireSession(credentials.sessionToken, error);
    handle = await openSession(services, { ...credentials, signedInUser, onUnauthenticated });
    expiredSession = null;
    errorReporter.setUserId(handle?.session.userId ?? null);
    store.setState({
      session: handle?.session ?? null,
      expiredEmail: null,
      isAccountDeleted: false,
    });
  }

  function closeSession(expiredEmail: string | null = null): void {
    handle?.close();
    handle = null;
    errorReporter.setUserId(null);
    store.setState({ session: null, expiredEmail });
  }

  /**
   * Removes the query cache and the device data. Unless the account is deleted, it keeps the queue
   * and settings, so that signing in again loses nothing.
   */
  function expireSession(sessionToken: string, { reason }: ApiError): void {
    // A late response to an earlier session must not end the current one.
    if (handle?.sessionToken !== sessionToken) return;
    expiredSession = handle.session;
    const isAccountDeleted = reason === 'account_deleted';
    store.setState({ isAccountDeleted });
    closeSession(isAccountDeleted ? null : expiredSession.userStore.getState().serverUser.email);
    // A pending `flushCache` would otherwise store the queries again.
    expiredSession.queryClient.removeQueries();
    void expiredSession.cachePersister.removeClient();
    const clearData = isAccountDeleted ? clearAccountData : clearDeviceData;
    // The credentials are deleted last, so that the next launch repeats an interrupted cleanup.
    expiryCleanup = clearData(expiredSession)
      .then(() => tokenStore.deleteCredentials())
      .catch(errorReporter.reportError);
  }

  /** Returns the session that it ended, if there was one. */
  async function endSession(): Promise<Session | null> {
    await restoration;
    if (!handle) return null;
    const { session, sessionToken } = handle;
    await tokenStore.deleteCredentials();
    closeSession();
    await tokenRevoker.revokeToken(sessionToken).catch(errorReporter.reportError);
    return session;
  }

  async function clearDeviceData(session: Session): Promise<void> {
    await Promise.all(
      sessionPlugins.map((plugin) =>
        plugin.clearDeviceData?.(session).catch(errorReporter.reportError),
      ),
    );
  }

  async function clearAccountData(session: Session): Promise<void> {
    await clearDeviceData(session);
    await session.storage.destroy();
  }

  async function restoreSession(): Promise<void> {
    const credentials = await tokenStore.readCredentials();
    if (credentials) await startSession(credentials);
  }

  const restoration = restoreSession()
    .catch(errorReporter.reportError)
    .finally(() => store.setState({ isRestoring: false }));

  async function getSession(): Promise<Session | null> {
    await restoration;
    return store.getState().session;
  }

  async function signIn(token: string): Promise<void> {
    const body = { token, ...deviceLocale.getLocale() };
    const { data } = await createSession({ client: publicClient, body });
    const credentials = { userId: data.user.id, sessionToken: data.sessionToken };

    const previousSession = await endSession();
    if (previousSession && previousSession.userId !== credentials.userId) {
      await clearAccountData(previousSession);
    }
    // A cleanup in progress would remove the new session's credentials and calendar.
    await expiryCleanup;
    await tokenStore.writeCredentials(credentials);
    await startSession(credentials, data.user);
  }

  async function signOut(): Promise<void> {
    // During account deletion, the response to another request can expire the session first.
    const session = (await endSession()) ?? expiredSession;
    expiredSession = null;
    store.setState({ expiredEmail: null, isAccountDeleted: false });
    if (session) await clearAccountData(session);
  }

  function dispose(): void {
    handle?.close();
    tokenRevoker.dispose();
  }

  return { store, getSession, signIn, signOut, dispose };
}
