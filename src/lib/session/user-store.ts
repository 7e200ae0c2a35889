import { createStore, type StoreApi } from 'zustand';

import type { CurrentUser, UserUpdate } from '@/lib/api/generated';
import { FREE_ALERT_KINDS } from '@/lib/api/generated/constants.gen';

import type { SessionContext } from './session-context';

const STORAGE_KEY = 'user';

interface UserState {
  /** The user as the server last sent it. */
  serverUser: CurrentUser;
  /** Changes made on this device that the server has not confirmed. */
  pendingUpdate: UserUpdate | null;
}

export type UserStore = StoreApi<UserState>;

export function selectCurrentUser({ serverUser, pendingUpdate }: UserState): CurrentUser {
  return { ...serverUser, ...pendingUpdate };
}

/** Applies `update` at once. It reaches the server when there is a connection. */
export function updatePreferences(userStore: UserStore, update: UserUpdate): void {
  userStore.setState(({ pendingUpdate }) => ({ pendingUpdate: { ...pendingUpdate, ...update } }));
}

/** Reduces the pending update to what the free plan accepts. */
export function dropPaidPreferences(userStore: UserStore): void {
  const { alertHoursByKind: _alertHoursByKind, ...update } =
    userStore.getState().pendingUpdate ?? {};
  update.alertKinds &&= update.alertKinds.filter((kind) =>
    FREE_ALERT_KINDS.some((freeKind) => freeKind === kind),
  );
  userStore.setState({ pendingUpdate: update });
}

/** Removes what the device reported from the pending update, and keeps what the user chose. */
export function dropDeviceLocale(userStore: UserStore): void {
  const {
    timeZone: _timeZone,
    language: _language,
    ...update
  } = userStore.getState().pendingUpdate ?? {};
  userStore.setState({ pendingUpdate: update });
}

/**
 * Restores the user, which is stored apart from the query cache so that it never expires.
 * Returns null if none is stored and `signedInUser` is not given.
 */
export async function loadUserStore(
  { services, storage }: SessionContext,
  signedInUser?: CurrentUser,
): Promise<UserStore | null> {
  const storedState: Partial<UserState> = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
  const serverUser = signedInUser ?? storedState.serverUser;
  if (!serverUser) return null;

  const saveState = (state: UserState): Promise<void> =>
    storage.setItem(STORAGE_KEY, JSON.stringify(state));
  const userStore = createStore<UserState>(() => ({
    serverUser,
    pendingUpdate: storedState.pendingUpdate ?? null,
  }));
  userStore.subscribe((state) => saveState(state).catch(services.errorReporter.reportError));
  if (signedInUser) await saveState(userStore.getState());
  return userStore;
}
