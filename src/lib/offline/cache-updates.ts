import {
  notifyManager,
  partialMatchKey,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { updateQueries } from '@/lib/api/query-updates';
import { getLocalTime } from '@/lib/progress/episodes';
import { createPersistOptions } from '@/lib/session/query-persistence';
import type { SessionContext } from '@/lib/session/session-context';

import { updateCachedResponses } from './cached-responses';
import { getAffectedQueryKeys, type Mutation } from './mutations';
import type { QueueEntry } from './queue-entries';
import { updateCachedUpNext } from './up-next-overlay';

export type CachedResponse = [queryKey: QueryKey, data: unknown];

function invalidateAffectedQueries(queryClient: QueryClient, queryKeys: QueryKey[]): void {
  const refetchedKeys = queryKeys.filter((key) => !partialMatchKey(key, QUERY_KEYS.suggestions));
  void invalidateQueryKeys(queryClient, refetchedKeys);
  // Suggestions only become stale, so that a row stays in view after it is followed.
  if (refetchedKeys.length < queryKeys.length) {
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.suggestions, refetchType: 'none' });
  }
}

function applyToCache(
  { queryClient, services, userId }: SessionContext,
  mutations: Mutation[],
): void {
  updateCachedResponses(queryClient, mutations, getLocalTime(services.clock.getNow()));
  updateCachedUpNext(queryClient, mutations, userId);
}

export async function waitForReads({ queryClient }: SessionContext): Promise<void> {
  const reads = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await Promise.allSettled(reads.map((query) => query.promise));
}

function listResponses(queryClient: QueryClient): CachedResponse[] {
  return queryClient.getQueriesData({ predicate: ({ state }) => Boolean(state.data) });
}

/** Returns the current response of each query that `mutations` would invalidate. */
export function listAffectedResponses(
  queryClient: QueryClient,
  mutations: Mutation[],
): CachedResponse[] {
  const affectedKeys = getAffectedQueryKeys(mutations);
  return listResponses(queryClient).filter(([queryKey]) =>
    affectedKeys.some((affectedKey) => partialMatchKey(queryKey, affectedKey)),
  );
}

/**
 * Writes acknowledged `mutations` into the query cache and invalidates the queries that they affect.
 * Returns the previous response of each query that it changed.
 */
export function commitToCache(context: SessionContext, mutations: Mutation[]): CachedResponse[] {
  const { queryClient } = context;
  const previousResponses = listResponses(queryClient);
  applyToCache(context, mutations);
  invalidateAffectedQueries(queryClient, getAffectedQueryKeys(mutations));
  return previousResponses.filter(
    ([queryKey, data]) => queryClient.getQueryData(queryKey) !== data,
  );
}

/** Restores `previousResponses`, with the `keptMutations` that were committed after them. */
export function revertCommit(
  context: SessionContext,
  previousResponses: CachedResponse[],
  keptMutations: Mutation[],
): void {
  const { queryClient } = context;
  notifyManager.batch(() => {
    for (const [queryKey, data] of previousResponses) {
      // A read in flight was answered with the mutation that is being undone.
      void queryClient.cancelQueries({ queryKey, exact: true });
      updateQueries(queryClient, { queryKey, exact: true }, () => data);
    }
    applyToCache(context, keptMutations);
  });
}

/** An Undo changes the cache before it is sent, so dropping one leaves the cache wrong. */
export function invalidateDroppedUndos(
  queryClient: QueryClient,
  droppedEntries: QueueEntry[],
): void {
  const undos = droppedEntries
    .map(({ mutation }) => mutation)
    .filter(({ kind }) => kind === 'undo');
  void invalidateQueryKeys(queryClient, getAffectedQueryKeys(undos));
}

/** Once this resolves, no screen can fall back to older data, even after a restart. */
export async function flushCache(context: SessionContext): Promise<void> {
  await persistQueryClientSave(createPersistOptions(context));
  // Components are notified in a later task, and until then they hold the previous data.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}
