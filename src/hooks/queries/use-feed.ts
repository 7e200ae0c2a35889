import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import {
  getFeed,
  getFeedUnseenCount,
  markFeedSeen,
  type FeedEntry,
  type FeedPage,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { useCurrentUser } from './use-current-user';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useApiClient, useSession } from '@/hooks/use-session';

const PAGE_SIZE = 30;

export function useFeed(): UseInfiniteQueryResult<FeedEntry[]> {
  const client = useApiClient();
  const { isFeedEnabled } = useCurrentUser();
  // The setting applies to cached entries too, before the server has received it.
  const selectEntries = useCallback(
    ({ pages }: InfiniteData<FeedPage>) =>
      pages
        .flatMap((page) => page.entries)
        .filter((entry) => isFeedEnabled || entry.kind === 'recommended'),
    [isFeedEnabled],
  );

  return useInfiniteQuery({
    queryKey: QUERY_KEYS.feed,
    queryFn: async ({ signal, pageParam }) => {
      const query = { cursor: pageParam || undefined, limit: PAGE_SIZE };
      return (await getFeed({ client, signal, query })).data;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: selectEntries,
    staleTime: 0,
  });
}

export function useFeedUnseenCount(): number {
  const client = useApiClient();
  useRefetchOnFocus(QUERY_KEYS.feedUnseenCount);
  const { data = 0 } = useQuery({
    queryKey: QUERY_KEYS.feedUnseenCount,
    queryFn: async ({ signal }) => (await getFeedUnseenCount({ client, signal })).data.unseenCount,
    // The tab bar then does not render again for a count of 0.
    placeholderData: 0,
  });
  return data;
}

/**
 * Marks the entries of `feed` as seen while its screen is focused, and returns the ids of those
 * that were new during this visit. Each refetch retries a failed request.
 */
export function useMarkFeedSeen(feed: UseInfiniteQueryResult<FeedEntry[]>): ReadonlySet<string> {
  const { client, queryClient } = useSession();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  // Cached entries still have the `isSeen` values from before the previous visit.
  const isFresh = feed.isFetchedAfterMount && feed.isSuccess;
  const unseenEntries = isFresh ? feed.data.filter((entry) => !entry.isSeen) : [];
  const newestUnseenAt = unseenEntries.at(0)?.createdAt;

  if (unseenEntries.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unseenEntries.map(({ id }) => id)]));
  }

  const { mutate } = useMutation({
    mutationFn: (seenUntil: string) => markFeedSeen({ client, body: { seenUntil } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.feedUnseenCount }),
  });

  useEffect(() => {
    if (isFocused && newestUnseenAt) mutate(newestUnseenAt);
  }, [feed.dataUpdatedAt, isFocused, mutate, newestUnseenAt]);

  return newIds;
}
