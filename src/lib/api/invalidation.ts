import {
  matchQuery,
  type Query,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

/** Discards the response in flight and fetches with `query.options`. A failure is kept in its state. */
export function restartFetch(query: Query): void {
  void query.cancel({ silent: true });
  query.fetch().catch(() => undefined);
}

/** Invalidates every query under `queryKeys` once, after a write. It never rejects. */
export async function invalidateQueryKeys(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): Promise<void> {
  const filters: QueryFilters = {
    predicate: (query) => queryKeys.some((queryKey) => matchQuery({ queryKey }, query)),
  };
  // A response in flight may predate the write, and invalidation restarts only a screen's refetch.
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' });
  fetchingQueries.filter((query) => !query.isActive()).forEach(restartFetch);
  const laterInvalidations = fetchingQueries
    .filter((query) => query.isActive() && query.state.data === undefined)
    .map(async ({ promise, queryKey }) => {
      await promise;
      await queryClient.invalidateQueries({ queryKey, exact: true });
    });
  await Promise.allSettled([queryClient.invalidateQueries(filters), ...laterInvalidations]);
}
