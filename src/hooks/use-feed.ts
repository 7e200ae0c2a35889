import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import {
  getFeed,
  getFeedUnseenCount,
  markFeedSeen,
  type FeedEntry,
  type FeedPage,
} from '@/lib/api/generated';

import { useCurrentUser } from './use-current-user';
import { useRefetchOnFocus } from './use-refetch-on-focus';
import { useApiClient, useSession } from './use-session';

const UNSEEN_COUNT_QUERY_ROOT = 'feed-unseen-count';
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
    queryKey: ['feed'],
    queryFn: async ({ signal, pageParam }) => {
      const query = { cursor: pageParam || undefined, limit: PAGE_SIZE };
      return (await getFeed({ client, signal, query, throwOnError: true })).data;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: selectEntries,
    staleTime: 0,
  });
}

export function useFeedUnseenCount(): number {
  const client = useApiClient();
  useRefetchOnFocus(UNSEEN_COUNT_QUERY_ROOT);
  const { data = 0 } = useQuery({
    queryKey: [UNSEEN_COUNT_QUERY_ROOT],
    queryFn: async ({ signal }) =>
      (await getFeedUnseenCount({ client, signal, throwOnError: true })).data.unseenCount,
  });
  return data;
}

/** Marks the entries of `feed` as seen while its screen is focused. Each refetch retries a failure. */
export function useMarkFeedSeen(feed: UseInfiniteQueryResult<FeedEntry[]>): void {
  const { client, queryClient } = useSession();
  const isFocused = useIsFocused();
  const newestUnseenAt = feed.data?.find((entry) => !entry.isSeen)?.createdAt;
  const { mutate } = useMutation({
    mutationFn: (seenUntil: string) =>
      markFeedSeen({ client, body: { seenUntil }, throwOnError: true }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [UNSEEN_COUNT_QUERY_ROOT] }),
  });

  useEffect(() => {
    if (isFocused && newestUnseenAt) mutate(newestUnseenAt);
  }, [feed.dataUpdatedAt, isFocused, mutate, newestUnseenAt]);
}
