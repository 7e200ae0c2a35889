import {
  matchQuery,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

/** Invalidates every query under `queryKeys` once, after a write. It never rejects. */
export async function invalidateQueryKeys(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): Promise<void> {
  const filters: QueryFilters = {
    predicate: (query) => queryKeys.some((queryKey) => matchQuery({ queryKey }, query)),
  };
  // Invalidation restarts neither a first fetch nor a prefetch, whose response may predate the write.
  const laterInvalidations = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive())
    .map(async ({ promise, queryKey }) => {
      await promise;
      await queryClient.invalidateQueries({ queryKey, exact: true });
    });
  await Promise.allSettled([queryClient.invalidateQueries(filters), ...laterInvalidations]);
}
