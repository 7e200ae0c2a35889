import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { createAlertSync } from '@/lib/alerts/alert-sync';
import { createApiClient } from '@/lib/api/api-client';
import { createIdempotentAdapter } from '@/lib/api/idempotency';
import type { ApiError } from '@/lib/api/api-error';
import type { CurrentUser } from '@/lib/api/generated';
import { createCalendarSync } from '@/lib/calendar/calendar-sync';
import { createCachePersister } from '@/lib/offline/cache-persister';
import { createMutationQueue } from '@/lib/offline/mutation-queue';
import type { AppServices } from '@/services/app-services';
import type { Credentials } from '@/services/token-store';

import { createAccountStorage } from './account-storage';
import { loadPreferenceStore } from './preference-store';
import { createQueryClient } from './query-client';
import { createPersistOptions } from './query-persistence';
import type { Session } from './session';
import type { SessionContext } from './session-context';
import { sessionPlugins } from './session-plugins';
import { loadUserStore } from './user-store';

interface OpenSessionOptions extends Credentials {
  /** The user that a sign-in returned; absent when a stored session is restored. */
  signedInUser?: CurrentUser;
  onUnauthenticated: (error: ApiError) => void;
}

export interface SessionHandle {
  session: Session;
  sessionToken: string;
  /** Stops the session's background work and leaves its storage as it is. */
  close(): void;
}

/**
 * Loads an account's stored data and starts its plugins, without waiting for the network.
 * Returns null if the account has no stored user: the iOS keychain outlives an uninstall.
 */
export async function openSession(
  services: AppServices,
  { userId, sessionToken, signedInUser, onUnauthenticated }: OpenSessionOptions,
): Promise<SessionHandle | null> {
  const storage = createAccountStorage(services.storage, userId);
  const context: SessionContext = {
    services,
    userId,
    client: createApiClient(
      { ...services, httpAdapter: createIdempotentAdapter(services.httpAdapter) },
      { sessionToken, onUnauthenticated },
    ),
    queryClient: createQueryClient(services.errorReporter),
    cachePersister: createCachePersister(storage, services.errorReporter),
    storage,
  };
  const userStore = await loadUserStore(context, signedInUser);
  if (!userStore) return null;

  const [stopPersisting, cacheRestoration] = persistQueryClient(createPersistOptions(context));
  await cacheRestoration.catch(services.errorReporter.reportError);

  const mutationQueue = await createMutationQueue(context);
  const alertSync = await createAlertSync({ ...context, userStore, mutationQueue });
  const calendarSync = await createCalendarSync(context, userStore);
  const preferenceStore = await loadPreferenceStore(context);
  const session: Session = {
    ...context,
    userStore,
    preferenceStore,
    mutationQueue,
    alertSync,
    calendarSync,
  };
  const stopFunctions = [
    stopPersisting,
    mutationQueue.start(),
    ...sessionPlugins.flatMap((plugin) => plugin.start?.(session) ?? []),
  ];
  return { session, sessionToken, close: () => stopFunctions.forEach((stop) => stop()) };
}
