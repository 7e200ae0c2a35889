import { partialMatchKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import type {
  Brief,
  CatalogChangePage,
  ItemSummary,
  MyListPage,
  Release,
} from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { QUERY_KEYS, RELEASE_QUERY_KEYS } from '@/lib/api/query-keys';
import { BRIEF_SECTION_NAMES } from '@/lib/brief/sections';

import type { Session, SessionPlugin } from './session';

const DATED_QUERY_KEYS = [...RELEASE_QUERY_KEYS, QUERY_KEYS.myList];

type ItemRelease = Release & { itemId: string };

function getPages<Page>(data: unknown): Page[] {
  return (data as InfiniteData<Page> | undefined)?.pages ?? [];
}

function listNextRelease(item: ItemSummary | undefined): ItemRelease[] {
  return item?.nextRelease ? [{ ...item.nextRelease, itemId: item.id }] : [];
}

function listReleases(queryKey: QueryKey, data: unknown): ItemRelease[] {
  if (partialMatchKey(queryKey, QUERY_KEYS.brief)) {
    return getPages<Brief>(data).flatMap((page) =>
      BRIEF_SECTION_NAMES.flatMap((name) => page[name]),
    );
  }
  if (partialMatchKey(queryKey, QUERY_KEYS.myList)) {
    return getPages<MyListPage>(data)
      .flatMap((page) => page.entries)
      .flatMap((entry) => (entry.targetType === 'item' ? listNextRelease(entry.item) : []));
  }
  return partialMatchKey(queryKey, QUERY_KEYS.item) ? listNextRelease(data as ItemSummary) : [];
}

function getDatesByRelease(queryKey: QueryKey, data: unknown): Map<string, string | null> {
  return new Map(
    listReleases(queryKey, data).map(({ itemId, type, season, episodeNumber, date }) => [
      [itemId, type, season, episodeNumber].join('/'),
      date,
    ]),
  );
}

function getNewestChangeId(data: unknown): unknown {
  return getPages<CatalogChangePage>(data)[0]?.changes[0]?.id;
}

function hasDateChange(queryKey: QueryKey, previousData: unknown, data: unknown): boolean {
  if (partialMatchKey(queryKey, QUERY_KEYS.catalogChanges)) {
    return getNewestChangeId(data) !== getNewestChangeId(previousData);
  }
  const previousDates = getDatesByRelease(queryKey, previousData);
  return [...getDatesByRelease(queryKey, data)].some(
    ([releaseKey, date]) => previousDates.has(releaseKey) && previousDates.get(releaseKey) !== date,
  );
}

function propagateDateChanges({ queryClient }: Session): () => void {
  const previousDataByQuery = new WeakMap<object, unknown>();
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    if (action.type === 'fetch') previousDataByQuery.set(query, query.state.data);
    if (action.type !== 'success' || action.manual) return;

    if (hasDateChange(query.queryKey, previousDataByQuery.get(query), query.state.data)) {
      const otherKeys = DATED_QUERY_KEYS.filter((key) => !partialMatchKey(query.queryKey, key));
      void invalidateQueryKeys(queryClient, otherKeys);
    }
    previousDataByQuery.delete(query);
  });
}

/** When one response shows that a date has changed, refreshes the other lists, alerts and widgets. */
export const dateChangePlugin: SessionPlugin = { start: propagateDateChanges };
