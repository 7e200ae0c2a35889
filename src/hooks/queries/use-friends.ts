import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiClient } from '@/lib/api/api-client';
import { hasErrorCode } from '@/lib/api/api-error';
import {
  getFriend,
  getFriendList,
  getItemFriends,
  listFriends,
  type Category,
  type Friend,
  type FriendListPage,
  type ItemFriends,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { removePersonFromCache } from '@/lib/friends/purge-person';

import { useApiClient, useSession } from '@/hooks/use-session';

const FRIEND_LIST_PAGE_SIZE = 50;

/** Also removes the cached data of anyone who has ended the friendship since the last fetch. */
export function useFriends(): UseQueryResult<Friend[]> {
  const { client, queryClient } = useSession();
  return useQuery({
    queryKey: QUERY_KEYS.friends,
    queryFn: async ({ queryKey, signal }) => {
      const { friends } = (await listFriends({ client, signal })).data;
      const friendIds = new Set(friends.map(({ id }) => id));
      for (const { id } of queryClient.getQueryData<Friend[]>(queryKey) ?? []) {
        if (!friendIds.has(id)) removePersonFromCache(queryClient, id);
      }
      return friends;
    },
    staleTime: 0,
  });
}

interface FriendState {
  friend: Friend | undefined;
  isFriendshipEnded: boolean;
  /** Also refetches the friend's lists. */
  refetch: () => Promise<unknown>;
}

/** Resolves to null if the two are no longer friends. */
async function fetchFriend(
  client: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<Friend | null> {
  try {
    return (await getFriend({ client, signal, path: { id } })).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Starts from the cached list of friends. */
export function useFriend(friendId: string): FriendState {
  const { client, queryClient } = useSession();
  const queryKey = [...QUERY_KEYS.friend, friendId];
  const { data, isFetchedAfterMount, isSuccess } = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchFriend(client, friendId, signal),
    staleTime: 0,
    meta: { isPersisted: false },
  });
  // A cached null can be older than a new friendship with the same person.
  const isFriendshipEnded = data === null && isFetchedAfterMount && isSuccess;

  useEffect(() => {
    if (isFriendshipEnded) removePersonFromCache(queryClient, friendId);
  }, [friendId, isFriendshipEnded, queryClient]);

  const cachedFriends = queryClient.getQueryData<Friend[]>(QUERY_KEYS.friends);
  const friend = data ?? cachedFriends?.find(({ id }) => id === friendId);
  return { friend, isFriendshipEnded, refetch: () => queryClient.invalidateQueries({ queryKey }) };
}

/** Without `category`, the server selects the first one that has a visible follow. */
export function useFriendList(
  friendId: string,
  category?: Category,
): UseInfiniteQueryResult<InfiniteData<FriendListPage>> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.friend, friendId, 'list', { category }],
    queryFn: async ({ signal, pageParam }) => {
      const path = { id: friendId };
      const query = { category, offset: pageParam, limit: FRIEND_LIST_PAGE_SIZE };
      return (await getFriendList({ client, signal, path, query })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

export function useItemFriends(itemId: string): UseQueryResult<ItemFriends> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...QUERY_KEYS.itemFriends, itemId],
    queryFn: async ({ signal }) =>
      (await getItemFriends({ client, signal, path: { id: itemId } })).data,
    meta: { isPersisted: false },
  });
}
