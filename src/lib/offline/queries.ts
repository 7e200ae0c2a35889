import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import {
  getItem,
  getMyList,
  type Category,
  type CategoryCounts,
  type ItemDetails,
  type MyListPage,
} from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/format/categories';

const MY_LIST_PAGE_SIZE = 100;

/** Its data is `InfiniteData<Brief>`. */
export const BRIEF_QUERY_KEY = ['brief'];
/** Its data is `InfiniteData<CreatorDetails>`. */
export const CREATOR_QUERY_ROOT = 'creator';
export const ITEM_QUERY_ROOT = 'item';
export const MY_LIST_QUERY_ROOT = 'my-list';
/** A query under this root calls the catalog providers, so a synced mutation does not refetch it. */
export const SEARCH_QUERY_ROOT = 'search';
/** A synced mutation only marks it stale, so that a row stays in view after it is followed. */
export const SUGGESTIONS_QUERY_ROOT = 'suggestions';
/** Its data is `WatchPrompt[]`. */
export const WATCH_PROMPTS_QUERY_KEY = ['watch-prompts'];

export type MyListData = InfiniteData<MyListPage>;

/** Invalidates every query except searches and those under `excludedRoots`. */
export async function invalidateServerData(
  queryClient: QueryClient,
  excludedRoots: unknown[] = [],
): Promise<void> {
  const filters: QueryFilters = {
    predicate: ({ queryKey }) => ![SEARCH_QUERY_ROOT, ...excludedRoots].includes(queryKey[0]),
  };
  // Invalidation does not restart a query's first fetch, whose response may predate the write.
  const laterInvalidations = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined)
    .map(async ({ promise, queryKey }) => {
      await promise;
      await queryClient.invalidateQueries({ queryKey, exact: true });
    });
  await Promise.allSettled([queryClient.invalidateQueries(filters), ...laterInvalidations]);
}

export function getItemQuery(client: ApiClient, itemId: string): UseQueryOptions<ItemDetails> {
  return {
    queryKey: [ITEM_QUERY_ROOT, itemId],
    queryFn: async ({ signal }) =>
      (await getItem({ client, signal, path: { id: itemId }, throwOnError: true })).data,
  };
}

export function getCachedItem(queryClient: QueryClient, itemId: string): ItemDetails | undefined {
  return queryClient.getQueryData([ITEM_QUERY_ROOT, itemId]);
}

export function getMyListQueryKey(category: Category, filter = ''): QueryKey {
  return [MY_LIST_QUERY_ROOT, category, filter];
}

export function getMyListQuery(
  client: ApiClient,
  category: Category,
  filter = '',
): UseInfiniteQueryOptions<MyListPage, Error, MyListData, QueryKey, number> {
  return infiniteQueryOptions({
    queryKey: getMyListQueryKey(category, filter),
    queryFn: async ({ signal, pageParam }) => {
      const query = { category, filter, offset: pageParam, limit: MY_LIST_PAGE_SIZE };
      return (await getMyList({ client, signal, query, throwOnError: true })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    meta: { isPersisted: filter === '' },
    gcTime: filter === '' ? Infinity : 0,
  });
}

export function getCachedListPages(queryClient: QueryClient, category: Category): MyListPage[] {
  return queryClient.getQueryData<MyListData>(getMyListQueryKey(category))?.pages ?? [];
}

/** Every page carries the counts of all categories; this returns the most recently fetched ones. */
export function getCachedCategoryCounts(queryClient: QueryClient): CategoryCounts | undefined {
  const [latestState] = CATEGORIES.flatMap(
    (category) => queryClient.getQueryState<MyListData>(getMyListQueryKey(category)) ?? [],
  ).sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt);
  return latestState?.data?.pages[0]?.categoryCounts;
}
