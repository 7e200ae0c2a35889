import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import {
  getUpNext,
  getUpNextSnapshot,
  type UpNextPage,
  type UpNextSnapshot,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import type { UpNextSelection } from './selection';

export type UpNextData = InfiniteData<UpNextPage>;

/** A list is kept only while it is shown. Otherwise the snapshot serves every selection. */
export function getUpNextQuery(
  client: ApiClient,
  selection: UpNextSelection,
): UseInfiniteQueryOptions<UpNextPage, Error, UpNextData, QueryKey, number> {
  const { activity, memberIds, ...filters } = selection;
  const queryKey: QueryKey = [...QUERY_KEYS.upNextList, selection];
  return infiniteQueryOptions({
    queryKey,
    queryFn: async ({ signal, pageParam: offset }) => {
      const query = { ...filters, category: activity, memberIds: memberIds.join(), offset };
      return (await getUpNext({ client, signal, query })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    meta: { isPersisted: false },
    gcTime: 0,
  });
}

export function getUpNextSnapshotQuery(
  client: ApiClient,
): Pick<UseQueryOptions<UpNextSnapshot>, 'queryKey' | 'queryFn'> {
  return {
    queryKey: QUERY_KEYS.upNextSnapshot,
    queryFn: async () => (await getUpNextSnapshot({ client })).data,
  };
}
