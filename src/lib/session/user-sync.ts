import { onlineManager, QueryObserver } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '@/lib/api/api-error';
import { type CurrentUser, getCurrentUser, updateCurrentUser } from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { PREFERENCE_QUERY_KEYS, QUERY_KEYS } from '@/lib/api/query-keys';

import type { Session, SessionPlugin } from './session';
import { dropDeviceLocale, dropPaidPreferences } from './user-store';

const RETRY_DELAY_MS = 15_000;

/** Stores the `user` that a write returned, and discards any older read that is in flight. */
export async function setServerUser({ queryClient }: Session, user: CurrentUser): Promise<void> {
  await queryClient.cancelQueries({ queryKey: QUERY_KEYS.currentUser });
  queryClient.setQueryData(QUERY_KEYS.currentUser, user);
}

function observeServerUser({ client, queryClient, userStore }: Session): () => void {
  const observer = new QueryObserver(queryClient, {
    queryKey: QUERY_KEYS.currentUser,
    queryFn: async ({ signal }) => (await getCurrentUser({ client, signal })).data,
    staleTime: 0,
    meta: { isPersisted: false },
  });
  return observer.subscribe(({ data }) => {
    if (data && data !== userStore.getState().serverUser) userStore.setState({ serverUser: data });
  });
}

function sendPendingUpdates(session: Session): () => void {
  const { client, queryClient, services, userStore } = session;
  let isSending = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendPendingUpdate(): Promise<void> {
    const update = userStore.getState().pendingUpdate;
    if (!update || isSending || isStopped || !onlineManager.isOnline()) return;
    clearTimeout(retryTimer);
    isSending = true;
    try {
      const { data } = await updateCurrentUser({ client, body: update });
      await setServerUser(session, data);
      const isThemeOnly = Object.keys(update).every((field) => field === 'theme');
      if (!isThemeOnly) void invalidateQueryKeys(queryClient, PREFERENCE_QUERY_KEYS);
    } catch (error) {
      if (isTransientError(error)) {
        if (!isStopped) retryTimer = setTimeout(sendPendingUpdate, RETRY_DELAY_MS);
        return;
      }
      if (hasErrorCode(error, 'paid_plan_required')) {
        dropPaidPreferences(userStore);
      } else if (update.timeZone) {
        // The device's `timeZone` can be missing from the server's time zone database.
        dropDeviceLocale(userStore);
      } else {
        services.errorReporter.reportError(error);
      }
    } finally {
      isSending = false;
    }

    if (userStore.getState().pendingUpdate === update) userStore.setState({ pendingUpdate: null });
    else await sendPendingUpdate();
  }

  const unsubscribeFromStore = userStore.subscribe(sendPendingUpdate);
  const unsubscribeFromNetwork = onlineManager.subscribe(sendPendingUpdate);
  void sendPendingUpdate();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}

/** Copies the server's user into the user store. */
export const userRefreshPlugin: SessionPlugin = { start: observeServerUser };

/** Sends the user store's pending update, one request at a time. */
export const userUpdatePlugin: SessionPlugin = { start: sendPendingUpdates };
