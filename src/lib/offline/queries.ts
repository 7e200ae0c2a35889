import {
  infiniteQueryOptions,
  partialMatchKey,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import {
  getCalendarMonth,
  getItem,
  getMyList,
  type CalendarMonth,
  type Category,
  type CategoryCounts,
  type GetMyListData,
  type ItemDetails,
  type ListSort,
  type MyListPage,
} from '@/lib/api/generated';
import { CATEGORIES, MY_LIST_PAGE_SIZE } from '@/lib/api/generated/constants.gen';
import { QUERY_KEYS } from '@/lib/api/query-keys';

export type MyListData = InfiniteData<MyListPage>;

export function getItemQueryKey(itemId: string): QueryKey {
  return [...QUERY_KEYS.item, itemId];
}

export function isItemQueryKey(queryKey: QueryKey): boolean {
  return partialMatchKey(queryKey, QUERY_KEYS.item);
}

/** `season` is not part of the key, so that a show's marks and counts have one cache entry. */
export function getItemQuery(
  client: ApiClient,
  itemId: string,
  season?: number,
): UseQueryOptions<ItemDetails> {
  return {
    queryKey: getItemQueryKey(itemId),
    queryFn: async ({ signal }) =>
      (await getItem({ client, signal, path: { id: itemId }, query: { season } })).data,
  };
}

export function getCachedItem(queryClient: QueryClient, itemId: string): ItemDetails | undefined {
  return queryClient.getQueryData(getItemQueryKey(itemId));
}

export function getCalendarMonthQuery(
  client: ApiClient,
  month: string,
): UseQueryOptions<CalendarMonth> {
  return {
    queryKey: [...QUERY_KEYS.calendarMonth, month],
    queryFn: async ({ signal }) =>
      (await getCalendarMonth({ client, signal, path: { month } })).data,
  };
}

/** The default `sort` is left out, as in the keys of stored lists. */
export function getMyListQueryKey(
  category: Category,
  filter = '',
  sort: ListSort = 'date',
): QueryKey {
  return [...QUERY_KEYS.myList, category, filter, ...(sort === 'date' ? [] : [sort])];
}

export async function fetchMyListPage(
  client: ApiClient,
  query: GetMyListData['query'],
  signal: AbortSignal,
): Promise<MyListPage> {
  return (await getMyList({ client, signal, query: { ...query, limit: MY_LIST_PAGE_SIZE } })).data;
}

export function getMyListQuery(
  client: ApiClient,
  category: Category,
  filter = '',
  sort: ListSort = 'date',
): UseInfiniteQueryOptions<MyListPage, Error, MyListData, QueryKey, number> {
  return infiniteQueryOptions({
    queryKey: getMyListQueryKey(category, filter, sort),
    queryFn: ({ signal, pageParam: offset }) =>
      fetchMyListPage(client, { category, filter, sort, offset }, signal),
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
