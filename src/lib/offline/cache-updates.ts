import { notifyManager, type QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { getLocalTime } from '@/lib/progress/episodes';
import { createPersistOptions } from '@/lib/session/query-persistence';
import type { SessionContext } from '@/lib/session/session-context';

import { updateCachedResponses } from './cached-responses';
import { getAffectedQueryKeys, type Mutation } from './mutations';

function invalidateAffectedQueries(queryClient: QueryClient, mutations: Mutation[]): void {
  const queryKeys = getAffectedQueryKeys(mutations);
  void invalidateQueryKeys(
    queryClient,
    queryKeys.filter((queryKey) => queryKey !== QUERY_KEYS.suggestions),
  );
  // Suggestions only become stale, so that a row stays in view after it is followed.
  if (queryKeys.includes(QUERY_KEYS.suggestions)) {
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.suggestions, refetchType: 'none' });
  }
}

/**
 * Writes acknowledged `mutations` into the query cache, stores it and invalidates the queries that
 * they affect. Once this resolves, no screen can fall back to older data, even after a restart.
 */
export async function commitToCache(context: SessionContext, mutations: Mutation[]): Promise<void> {
  const { queryClient, services } = context;
  // A read in flight may have been answered before the writes, and would overwrite them.
  const reads = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await Promise.allSettled(reads.map((query) => query.promise));

  updateCachedResponses(queryClient, mutations, getLocalTime(services.clock.getNow()));
  invalidateAffectedQueries(queryClient, mutations);
  await persistQueryClientSave(createPersistOptions(context));
  // Components are notified in a later task, and until then they hold the data without `mutations`.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}
