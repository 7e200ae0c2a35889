import { createStore, type StoreApi } from 'zustand';

import type { CurrentUser, UserUpdate } from '@/lib/api/generated';
import { FREE_ALERT_KINDS } from '@/lib/api/generated/constants.gen';
import { applySelectionChanges } from '@/lib/collections';
import type { Mutation } from '@/lib/offline/mutations';

import type { SessionContext } from './session-context';

const STORAGE_KEY = 'user';
/** For a user whom an earlier release stored. They apply until the server sends the user again. */
const STORED_USER_DEFAULTS: Partial<CurrentUser> = { restrictedCategories: ['movie', 'game'] };

/** A purchase that the store has made and the server has not confirmed. */
export interface PendingPurchase {
  /** The follows that wait for the paid plan. */
  refusedMutations: Mutation[];
}

interface UserState {
  /** The user as the server last sent it. */
  serverUser: CurrentUser;
  /** Changes made on this device that the server has not confirmed. */
  pendingUpdate: UserUpdate | null;
  pendingPurchase: PendingPurchase | null;
}

export type UserStore = StoreApi<UserState>;

export function applyUserUpdate(user: CurrentUser, update: UserUpdate): CurrentUser {
  const { alertKindChanges, alertHourChanges, ...fields } = update;
  const { alertKinds, alertHoursByKind, ...otherFields } = { ...user, ...fields };
  const hours = Object.entries({ ...alertHoursByKind, ...alertHourChanges });
  return {
    ...otherFields,
    alertKinds: applySelectionChanges(alertKinds, alertKindChanges),
    alertHoursByKind: Object.fromEntries(
      hours.flatMap(([kind, hour]) => (hour === null ? [] : [[kind, hour]])),
    ),
  };
}

export function selectCurrentUser({ serverUser, pendingUpdate }: UserState): CurrentUser {
  return pendingUpdate ? applyUserUpdate(serverUser, pendingUpdate) : serverUser;
}

function mergeUpdates(earlier: UserUpdate | null, later: UserUpdate): UserUpdate {
  const update = { ...earlier, ...later };
  update.alertKindChanges &&= { ...earlier?.alertKindChanges, ...later.alertKindChanges };
  update.alertHourChanges &&= { ...earlier?.alertHourChanges, ...later.alertHourChanges };
  return update;
}

/** Applies `update` at once. It reaches the server when there is a connection. */
export function updatePreferences(userStore: UserStore, update: UserUpdate): void {
  userStore.setState(({ pendingUpdate }) => ({
    pendingUpdate: mergeUpdates(pendingUpdate, update),
  }));
}

function isFreeAlertKind(kind: string): boolean {
  return FREE_ALERT_KINDS.some((freeKind) => freeKind === kind);
}

/** Reduces the pending update to what the free plan accepts. */
export function dropPaidPreferences(userStore: UserStore): void {
  const {
    alertHoursByKind: _alertHoursByKind,
    alertHourChanges: _alertHourChanges,
    ...update
  } = userStore.getState().pendingUpdate ?? {};
  update.alertKinds &&= update.alertKinds.filter(isFreeAlertKind);
  update.alertKindChanges &&= Object.fromEntries(
    Object.entries(update.alertKindChanges).filter(([kind]) => isFreeAlertKind(kind)),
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
  const storedUser = storedState.serverUser && {
    ...STORED_USER_DEFAULTS,
    ...storedState.serverUser,
  };
  const serverUser = signedInUser ?? storedUser;
  if (!serverUser) return null;

  const saveState = (state: UserState): Promise<void> =>
    storage.setItem(STORAGE_KEY, JSON.stringify(state));
  const userStore = createStore<UserState>(() => ({
    serverUser,
    pendingUpdate: storedState.pendingUpdate ?? null,
    pendingPurchase: storedState.pendingPurchase ?? null,
  }));
  userStore.subscribe((state) => saveState(state).catch(services.errorReporter.reportError));
  if (signedInUser) await saveState(userStore.getState());
  return userStore;
}
