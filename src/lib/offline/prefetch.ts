import {
  hashKey,
  type QueryClient,
  type QueryFunctionContext,
  type QueryKey,
} from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { milliseconds } from 'date-fns/milliseconds';

import { ApiError } from '@/lib/api/api-error';
import type { Category, MyListItemEntry } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import { restartFetch } from '@/lib/api/invalidation';
import { getMonth, shiftMonth } from '@/lib/calendar/month';
import { getLocalTime, matchesListEntry } from '@/lib/progress/episodes';
import { advanceSchedule } from '@/lib/progress/schedule';
import type { SessionContext } from '@/lib/session/session-context';
import { getUpNextSnapshotQuery } from '@/lib/up-next/queries';

import type { CopyLoader } from './copy-loader';
import { applyToItem } from './item-overlay';
import { listOfflineShows } from './offline-shows';
import {
  fetchMyListPage,
  getCachedItem,
  getCachedListPages,
  getCalendarMonthQuery,
  getItemQuery,
  getItemQueryKey,
  getMyListQuery,
  getMyListQueryKey,
} from './queries';

const LIST_PAGE_COUNT = 2;
const TV_LIST_STALE_TIME_MS = milliseconds({ minutes: 15 });
/** Applies to a show or another list for as long as it agrees with the TV list. */
const MAX_AGE_MS = milliseconds({ days: 3 });
/** Leaves room in a request for the other lists and the months. */
const SHOWS_PER_REQUEST = 25;

interface PrefetchContext extends SessionContext {
  copyLoader: CopyLoader;
}

/** An episode that has aired as the cached show expects does not make it outdated. */
function isShowCurrent({ queryClient, services }: SessionContext, entry: MyListItemEntry): boolean {
  const show = getCachedItem(queryClient, entry.item.id);
  const fetchedAt = queryClient.getQueryState(getItemQueryKey(entry.item.id))?.dataUpdatedAt ?? 0;
  if (!show || Date.now() - fetchedAt >= MAX_AGE_MS) return false;

  const time = getLocalTime(services.clock.getNow());
  // A row's `nextRelease` is the first one after today.
  const tomorrow = getLocalTime(addDays(time.now, 1).getTime()).today;
  const currentShow = advanceSchedule(applyToItem(show, [], time), tomorrow, show.episodes);
  return matchesListEntry(currentShow, entry);
}

/** The TV list is fetched first, and its counts reveal follows that were changed elsewhere. */
function getListStaleTimeMs(queryClient: QueryClient, category: Category): number {
  if (category === 'tv') return TV_LIST_STALE_TIME_MS;
  const [page] = getCachedListPages(queryClient, category);
  const [tvPage] = getCachedListPages(queryClient, 'tv');
  return page?.categoryCounts[category] === tvPage?.categoryCounts[category] ? MAX_AGE_MS : 0;
}

function isObserved(queryClient: QueryClient, queryKey: QueryKey): boolean {
  return Boolean(queryClient.getQueryCache().find({ queryKey })?.getObserversCount());
}

/** Returns whether any query has failed without a response at or after `startedAt`. */
function isServerUnreachable(queryClient: QueryClient, startedAt: number): boolean {
  return queryClient
    .getQueryCache()
    .getAll()
    .some(
      ({ state: { error, errorUpdatedAt } }) =>
        errorUpdatedAt >= startedAt && error instanceof ApiError && error.status === null,
    );
}

/** Returns `copy`. A screen that opens meanwhile with nothing to show makes its own, smaller request. */
function waitForCopy<Copy>(
  { client: queryClient, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
  copy: Promise<Copy>,
): Promise<Copy> {
  const queryHash = hashKey(queryKey);
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (event.type !== 'observerAdded' || query.queryHash !== queryHash) return;
    unsubscribe();
    if (query.state.data !== undefined) return;
    // A screen that changes its key is added before `query` has received its `queryFn`.
    query.setOptions(event.observer.options);
    restartFetch(query);
  });
  return copy.finally(unsubscribe);
}

function prefetchUpNext({ client, queryClient, copyLoader }: PrefetchContext): Promise<void> {
  return queryClient.prefetchQuery({
    ...getUpNextSnapshotQuery(client),
    queryFn: () => copyLoader.loadUpNextSnapshot(),
    staleTime: TV_LIST_STALE_TIME_MS,
  });
}

async function prefetchList(context: PrefetchContext, category: Category): Promise<void> {
  const { client, queryClient, copyLoader } = context;
  const query = getMyListQuery(client, category);
  // A mounted list refreshes itself, and `pages` would drop the later pages that it has loaded.
  if (isObserved(queryClient, query.queryKey)) return;
  await queryClient.prefetchInfiniteQuery({
    ...query,
    queryFn: (fetchContext) =>
      fetchContext.pageParam === 0
        ? waitForCopy(fetchContext, copyLoader.loadFirstListPage(category))
        : fetchMyListPage(
            client,
            { category, offset: fetchContext.pageParam },
            fetchContext.signal,
          ),
    pages: LIST_PAGE_COUNT,
    staleTime: getListStaleTimeMs(queryClient, category),
  });
}

async function prefetchCalendar(context: PrefetchContext): Promise<void> {
  const { client, queryClient, services, copyLoader } = context;
  const currentMonth = getMonth(getLocalTime(services.clock.getNow()).today);
  await Promise.all(
    [currentMonth, shiftMonth(currentMonth, 1)].map((month) =>
      queryClient.prefetchQuery({
        ...getCalendarMonthQuery(client, month),
        queryFn: (fetchContext) => waitForCopy(fetchContext, copyLoader.loadMonth(month)),
        staleTime: MAX_AGE_MS,
      }),
    ),
  );
}

function prefetchShow(
  { client, queryClient, copyLoader }: PrefetchContext,
  { item }: MyListItemEntry,
): Promise<void> {
  return queryClient.prefetchQuery({
    ...getItemQuery(client, item.id),
    queryFn: (fetchContext) => waitForCopy(fetchContext, copyLoader.loadItem(item.id)),
    staleTime: 0,
  });
}

/** Sends one request at a time, so that a slow connection still completes some. */
async function prefetchShows(context: PrefetchContext, signal: AbortSignal): Promise<void> {
  const { queryClient } = context;
  const startedAt = Date.now();
  // An open Title page refreshes itself, and a copy could omit the season that it shows.
  const isNeeded = (entry: MyListItemEntry): boolean =>
    !isShowCurrent(context, entry) && !isObserved(queryClient, getItemQueryKey(entry.item.id));
  const entries = listOfflineShows(getCachedListPages(queryClient, 'tv')).filter(isNeeded);
  while (entries.length > 0 && !signal.aborted && !isServerUnreachable(queryClient, startedAt)) {
    const nextEntries = entries.splice(0, SHOWS_PER_REQUEST).filter(isNeeded);
    await Promise.all(nextEntries.map((entry) => prefetchShow(context, entry)));
  }
}

/** Caches Up Next and the TV list, and then the other lists, months and shows that are outdated. */
export async function prefetchOfflineData(
  context: PrefetchContext,
  signal: AbortSignal,
): Promise<void> {
  const startedAt = Date.now();
  await Promise.all([prefetchUpNext(context), prefetchList(context, 'tv')]);
  if (signal.aborted || isServerUnreachable(context.queryClient, startedAt)) return;

  const otherCategories = CATEGORIES.filter((category) => category !== 'tv');
  await Promise.all([
    ...otherCategories.map((category) => prefetchList(context, category)),
    prefetchCalendar(context),
    prefetchShows(context, signal),
  ]);
}

/** Refetches the shows whose rows changed, each time the TV list loads. Returns `unsubscribe`. */
export function prefetchShowsOnListChange(
  context: PrefetchContext,
  signal: AbortSignal,
): () => void {
  const listHash = hashKey(getMyListQueryKey('tv'));
  return context.queryClient.getQueryCache().subscribe((event) => {
    const isFetched =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (isFetched && event.query.queryHash === listHash) {
      prefetchShows(context, signal).catch(context.services.errorReporter.reportError);
    }
  });
}
