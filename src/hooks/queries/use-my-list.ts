import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Category, CategoryCounts, ListSort, MyListEntry } from '@/lib/api/generated';
import { removeDuplicates } from '@/lib/collections';
import { sortListEntries } from '@/lib/list-sort';
import { getEntryTarget } from '@/lib/offline/follow-target';
import { applyToCategoryCounts, applyToList, applyToListEntry } from '@/lib/offline/list-overlay';
import {
  getCachedCategoryCounts,
  getCachedItem,
  getMyListQuery,
  type MyListData,
} from '@/lib/offline/queries';
import { advanceSchedule } from '@/lib/progress/schedule';
import { filterByTitle } from '@/lib/title-filter';

import { useToday } from '@/hooks/use-clock';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useResourceMutations, useTargetMutations } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';

const FILTER_DEBOUNCE_MS = 250;

export type MyListQuery = UseInfiniteQueryResult<MyListData>;

export interface MyList {
  /** Includes the queued follows. Undefined until the list has loaded. */
  entries: MyListEntry[] | undefined;
  /** The query that `entries` come from. */
  query: MyListQuery;
  /** Set while the filter or sort has covered only the loaded part of a longer list. */
  pendingQuery: MyListQuery | null;
}

function describeEntry(entry: MyListEntry): { title: string; year?: number | null } {
  return entry.targetType === 'item' ? entry.item : { title: entry.creator.name };
}

/** Filters and sorts the loaded rows at once, and asks the server only if there are further pages. */
export function useMyList(category: Category, filter: string, sort: ListSort = 'date'): MyList {
  const { client } = useSession();
  const mutations = useResourceMutations('myList');
  // Beneath another screen, the list is refetched once on return instead of after each write.
  const isFocused = useIsFocused();
  const listQuery = useInfiniteQuery({ ...getMyListQuery(client, category), enabled: isFocused });
  const isServerNeeded = (filter !== '' || sort !== 'date') && listQuery.hasNextPage;
  const isFilterSettled = useDebouncedValue(filter, FILTER_DEBOUNCE_MS) === filter;
  const serverQuery = useInfiniteQuery({
    ...getMyListQuery(client, category, filter, sort),
    enabled: isFocused && isServerNeeded && isFilterSettled,
  });
  const query = isServerNeeded && serverQuery.data ? serverQuery : listQuery;

  const entries = useMemo(() => {
    if (!query.data) return undefined;
    const pages = applyToList(query.data.pages, category, mutations);
    const matchingEntries = filterByTitle(
      pages.flatMap((page) => page.entries),
      filter,
      describeEntry,
    );
    const uniqueEntries = removeDuplicates(matchingEntries, (entry) => getEntryTarget(entry).id);
    return sortListEntries(uniqueEntries, sort);
  }, [query.data, category, mutations, filter, sort]);

  return {
    entries,
    query,
    pendingQuery: isServerNeeded && !serverQuery.data ? serverQuery : null,
  };
}

/** Returns the latest cached counts with the queued follows applied. It does not observe the cache. */
export function useCategoryCounts(): CategoryCounts | undefined {
  const { queryClient } = useSession();
  const mutations = useResourceMutations('myList');
  const counts = getCachedCategoryCounts(queryClient);
  return counts && applyToCategoryCounts(queryClient, counts, mutations);
}

/** Applies the queued mutations of one row, so that a mark re-renders no other row. */
export function useListEntry(entry: MyListEntry): MyListEntry {
  const { queryClient, services } = useSession();
  const { id } = getEntryTarget(entry);
  const mutations = useTargetMutations(id);
  const time = { today: useToday(), now: services.clock.getNow() };
  const details = getCachedItem(queryClient, id);
  const result = applyToListEntry(entry, details, mutations, time);
  if (result.targetType === 'creator') return result;
  return { ...result, item: advanceSchedule(result.item, time.today, details?.episodes) };
}
