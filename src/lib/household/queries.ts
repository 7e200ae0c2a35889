import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import {
  getHousehold,
  listMemberSetItems,
  listUnassignedItems,
  type Household,
  type HouseholdItemPage,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

export type HouseholdItemData = InfiniteData<HouseholdItemPage>;

/** The data is null for a user without a household. */
export function getHouseholdQuery(
  client: ApiClient,
): Pick<UseQueryOptions<Household | null>, 'queryKey' | 'queryFn'> {
  return {
    queryKey: QUERY_KEYS.household,
    queryFn: async ({ signal }) => (await getHousehold({ client, signal })).data.household,
  };
}

/** Equals `MemberSet.key` for the same members. */
export function getMemberSetKey(memberIds: string[]): string {
  return [...memberIds].sort().join();
}

export function getHouseholdItemsQueryKey(memberIds: string[]): QueryKey {
  return [...QUERY_KEYS.householdItems, getMemberSetKey(memberIds)];
}

/** Lists the items that `memberIds` watch, or the unassigned items if `memberIds` is empty. */
export function getHouseholdItemsQuery(
  client: ApiClient,
  memberIds: string[],
): UseInfiniteQueryOptions<HouseholdItemPage, Error, HouseholdItemData, QueryKey, number> {
  const memberSetKey = getMemberSetKey(memberIds);
  return infiniteQueryOptions({
    queryKey: getHouseholdItemsQueryKey(memberIds),
    queryFn: async ({ signal, pageParam: offset }) => {
      const request = { client, signal };
      const response = await (memberIds.length === 0
        ? listUnassignedItems({ ...request, query: { offset } })
        : listMemberSetItems({ ...request, query: { offset, memberSetKey } }));
      return response.data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    refetchOnMount: 'always',
  });
}
