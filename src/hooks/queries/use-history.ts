import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  getCompletionDate,
  getHistorySummary,
  listFinishedFollows,
  listHistory,
  type Category,
  type HistoryEntry,
  type HistorySummary,
  type ItemSummary,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { removeDuplicateIds } from '@/lib/collections';
import { applyMutations, type Resources } from '@/lib/offline/mutations';

import { useResourceMutations } from '@/hooks/use-mutation-queue';
import { useApiClient } from '@/hooks/use-session';

const PAGE_SIZE = 60;

export type HistoryPeriod = number | 'all_time';
export type HistoryFilter = 'all' | 'loved' | Category;

function getYear(period: HistoryPeriod): number | undefined {
  return period === 'all_time' ? undefined : period;
}

export function useHistorySummary(period: HistoryPeriod): UseQueryResult<HistorySummary> {
  const client = useApiClient();
  const query = { year: getYear(period) };
  return useQuery({
    queryKey: [...QUERY_KEYS.historySummary, period],
    queryFn: async ({ signal }) => (await getHistorySummary({ client, signal, query })).data,
    enabled: useIsFocused(),
  });
}

/** `entries` have their queued dates, and are undefined until the first page has loaded. */
export function useHistoryEntries(
  period: HistoryPeriod,
  filter: HistoryFilter,
): { entries: HistoryEntry[] | undefined; query: UseInfiniteQueryResult } {
  const client = useApiClient();
  const mutations = useResourceMutations('history');
  const query = useInfiniteQuery({
    queryKey: [...QUERY_KEYS.historyEntries, period, filter],
    queryFn: async ({ signal, pageParam: offset }) => {
      const parameters = { year: getYear(period), filter, offset, limit: PAGE_SIZE };
      return (await listHistory({ client, signal, query: parameters })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    enabled: useIsFocused(),
    meta: { isPersisted: filter === 'all' },
  });

  const entries = useMemo(() => {
    if (!query.data) return undefined;
    const loadedEntries = removeDuplicateIds(query.data.pages.flatMap((page) => page.entries));
    return applyMutations('history', loadedEntries, mutations)
      .filter(({ date }) => period === 'all_time' || date?.startsWith(String(period)))
      .sort((left, right) => getSortTime(right) - getSortTime(left));
  }, [query.data, mutations, period]);
  return { entries, query };
}

function getSortTime({ date }: HistoryEntry): number {
  return date === null ? Number.MIN_SAFE_INTEGER : Date.parse(date);
}

/** Returns null for an unknown date, and undefined while it is neither loaded nor queued. */
export function useCompletionDate(itemId: string, episodeId?: string): string | null | undefined {
  const client = useApiClient();
  const mutations = useResourceMutations('completionDate');
  const { data = { itemId, episodeId } } = useQuery({
    queryKey: [...QUERY_KEYS.completionDate, itemId, episodeId],
    queryFn: async ({ signal }): Promise<Resources['completionDate']> => {
      const request = { client, signal, path: { id: itemId }, query: { episodeId } };
      const { date } = (await getCompletionDate(request)).data;
      return { itemId, episodeId, date };
    },
    meta: { isPersisted: false },
  });
  return applyMutations('completionDate', data, mutations).date;
}

export function useFinishedFollows(): UseQueryResult<ItemSummary[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.finishedFollows,
    queryFn: async ({ signal }) => (await listFinishedFollows({ client, signal })).data.items,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
