import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { ActivityCounts, UpNextPage } from '@/lib/api/generated';
import { removeDuplicates } from '@/lib/collections';
import { getMutations } from '@/lib/offline/queue-store';
import { applyToUpNext } from '@/lib/offline/up-next-overlay';
import { applyCustomItemWrites, isCustomItemWrite } from '@/lib/up-next/custom-items';
import { countRemaining, isHidden } from '@/lib/up-next/progress';
import { getUpNextQuery, getUpNextSnapshotQuery, type UpNextData } from '@/lib/up-next/queries';
import { selectUpNextPage, type UpNextSelection } from '@/lib/up-next/selection';

import { useIsOnline } from '@/hooks/use-is-online';
import { useQueueState, useResourceMutations } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';
import { useStableEntries, type StableEntries } from '@/hooks/use-stable-entries';

type UpNextQuery = UseInfiniteQueryResult<UpNextData>;

export interface UpNext extends StableEntries {
  /** Undefined until there is a list to show. */
  counts: ActivityCounts | undefined;
  query: UpNextQuery;
}

/** Returns the pages of `query`, or one made from the snapshot while that is the better source. */
function usePages(query: UpNextQuery, selection: UpNextSelection): UpNextPage[] | undefined {
  const { client, queryClient, userId } = useSession();
  // It is fetched on focus and not after each mark, which the queue writes into it instead.
  const snapshotQuery = useQuery({ ...getUpNextSnapshotQuery(client), enabled: false });
  useFocusEffect(
    useCallback(
      () => void queryClient.prefetchQuery(getUpNextSnapshotQuery(client)),
      [client, queryClient],
    ),
  );

  const { data, isLoading } = query;
  const snapshot = snapshotQuery.data;
  const customWrites = useQueueState((state) => getMutations(state).filter(isCustomItemWrite));
  const isOnline = useIsOnline();
  const isOutdated =
    customWrites.length > 0
      ? !isOnline || query.isRefetchError
      : (query.isPaused || query.isRefetchError) &&
        query.dataUpdatedAt < snapshotQuery.dataUpdatedAt;
  return useMemo(() => {
    if (!snapshot || (data && !isOutdated)) return data?.pages;
    const candidates = applyCustomItemWrites(snapshot.candidates, customWrites, userId);
    const page = selectUpNextPage({ candidates }, userId, selection);
    return isLoading && page.entries.length === 0 ? undefined : [page];
  }, [snapshot, data, isOutdated, isLoading, customWrites, userId, selection]);
}

/** Returns the list with the queued mutations applied. `selection` must keep its identity. */
export function useUpNext(selection: UpNextSelection): UpNext {
  const { client, userId } = useSession();
  const mutations = useResourceMutations('upNext');
  const query = useInfiniteQuery({ ...getUpNextQuery(client, selection), enabled: useIsFocused() });
  const pages = usePages(query, selection);

  const currentEntries = useMemo(() => {
    const entries = pages?.flatMap((page) => page.entries) ?? [];
    return applyToUpNext(
      removeDuplicates(entries, ({ item }) => item.id),
      mutations,
      userId,
    );
  }, [pages, mutations, userId]);
  const { entries, ...order } = useStableEntries(currentEntries, hashKey([selection]));

  const { activity, hiddenItems } = selection;
  const counts = pages?.[0]?.counts;
  const removedCount = currentEntries.filter(
    (entry) => isHidden(entry) || countRemaining(entry) === 0,
  ).length;
  return {
    ...order,
    entries: hiddenItems === 'include' ? entries : entries.filter((entry) => !isHidden(entry)),
    counts: counts && { ...counts, [activity]: counts[activity] - removedCount },
    query,
  };
}
