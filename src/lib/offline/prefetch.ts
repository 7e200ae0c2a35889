import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { milliseconds } from 'date-fns/milliseconds';

import { ApiError } from '@/lib/api/api-error';
import type { Category, MyListItemEntry, MyListPage } from '@/lib/api/generated';
import { CATEGORIES, MAX_LISTED_EPISODE_COUNT } from '@/lib/api/generated/constants.gen';
import { getMonth, shiftMonth } from '@/lib/calendar/month';
import { getLocalTime, matchesListEntry } from '@/lib/progress/episodes';
import { advanceSchedule } from '@/lib/progress/schedule';
import type { SessionContext } from '@/lib/session/session-context';
import { getUpNextSnapshotQuery } from '@/lib/up-next/queries';

import type { CopyLoader } from './copy-loader';
import { applyToItem } from './item-overlay';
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
const MAX_SHOW_COUNT = 100;
const MAX_EPISODE_COUNT = 8000;

interface PrefetchContext extends SessionContext {
  copyLoader: CopyLoader;
}

function isInProgress({ progress }: MyListItemEntry): boolean {
  return progress.watchedCount > 0 && progress.nextEpisode !== null;
}

/** Returns the shows to keep offline: those in progress first, then in list order. */
export function listOfflineShows(pages: MyListPage[]): MyListItemEntry[] {
  const shows = pages
    .flatMap((page) => page.entries)
    .filter((entry) => entry.targetType === 'item')
    .sort((left, right) => Number(isInProgress(right)) - Number(isInProgress(left)));

  const selectedShows: MyListItemEntry[] = [];
  let episodeCount = 0;
  for (const show of shows) {
    const listedCount = Math.min(show.progress.airedCount, MAX_LISTED_EPISODE_COUNT);
    if (episodeCount + listedCount > MAX_EPISODE_COUNT) continue;
    selectedShows.push(show);
    episodeCount += listedCount;
  }
  return selectedShows.slice(0, MAX_SHOW_COUNT);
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

function isServerUnreachable(queryClient: QueryClient): boolean {
  const error = queryClient.getQueryState(getMyListQueryKey('tv'))?.error;
  return error instanceof ApiError && error.status === null;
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
    queryFn: ({ pageParam: offset, signal }) =>
      offset === 0
        ? copyLoader.loadFirstListPage(category)
        : fetchMyListPage(client, { category, offset }, signal),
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
        queryFn: () => copyLoader.loadMonth(month),
        staleTime: MAX_AGE_MS,
      }),
    ),
  );
}

async function prefetchShows(context: PrefetchContext): Promise<void> {
  const { client, queryClient, copyLoader } = context;
  const showIds = listOfflineShows(getCachedListPages(queryClient, 'tv'))
    .filter((entry) => !isShowCurrent(context, entry))
    .map((entry) => entry.item.id)
    // An open Title page refreshes itself, and a copy could omit the season that it shows.
    .filter((showId) => !isObserved(queryClient, getItemQueryKey(showId)));
  await Promise.all(
    showIds.map((showId) =>
      queryClient.prefetchQuery({
        ...getItemQuery(client, showId),
        queryFn: () => copyLoader.loadItem(showId),
        staleTime: 0,
      }),
    ),
  );
}

/** Caches Up Next and the TV list, and then the other lists, months and shows that are outdated. */
export async function prefetchOfflineData(
  context: PrefetchContext,
  signal: AbortSignal,
): Promise<void> {
  await Promise.all([prefetchUpNext(context), prefetchList(context, 'tv')]);
  if (signal.aborted || isServerUnreachable(context.queryClient)) return;

  const otherCategories = CATEGORIES.filter((category) => category !== 'tv');
  await Promise.all([
    ...otherCategories.map((category) => prefetchList(context, category)),
    prefetchCalendar(context),
    prefetchShows(context),
  ]);
}

/** Refetches the shows whose rows changed, each time the TV list loads. Returns `unsubscribe`. */
export function prefetchShowsOnListChange(context: PrefetchContext): () => void {
  const listHash = hashKey(getMyListQueryKey('tv'));
  return context.queryClient.getQueryCache().subscribe((event) => {
    const isFetched =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (isFetched && event.query.queryHash === listHash) {
      prefetchShows(context).catch(context.services.errorReporter.reportError);
    }
  });
}
