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

import { applyToItem } from './item-overlay';
import {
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

function isServerUnreachable(queryClient: QueryClient, queryKey: QueryKey): boolean {
  const error = queryClient.getQueryState(queryKey)?.error;
  return error instanceof ApiError && error.status === null;
}

async function prefetchShows(context: SessionContext, signal: AbortSignal): Promise<void> {
  const { client, queryClient } = context;
  for (const entry of listOfflineShows(getCachedListPages(queryClient, 'tv'))) {
    if (isShowCurrent(context, entry)) continue;
    const query = getItemQuery(client, entry.item.id);
    // An open Title page refreshes itself, and this fetch could omit the season that it shows.
    if (isObserved(queryClient, query.queryKey)) continue;
    await queryClient.prefetchQuery({ ...query, staleTime: 0 });
    if (signal.aborted || isServerUnreachable(queryClient, query.queryKey)) return;
  }
}

async function prefetchCalendar(context: SessionContext, signal: AbortSignal): Promise<void> {
  const { client, queryClient, services } = context;
  const currentMonth = getMonth(getLocalTime(services.clock.getNow()).today);
  for (const month of [currentMonth, shiftMonth(currentMonth, 1)]) {
    const query = getCalendarMonthQuery(client, month);
    await queryClient.prefetchQuery({ ...query, staleTime: MAX_AGE_MS });
    if (signal.aborted || isServerUnreachable(queryClient, query.queryKey)) return;
  }
}

/**
 * Caches Up Next, My List, two calendar months and the shows' episodes, one at a time, until a
 * request gets no response.
 */
export async function prefetchOfflineData(
  context: SessionContext,
  signal: AbortSignal,
): Promise<void> {
  const { client, queryClient } = context;
  const snapshotQuery = getUpNextSnapshotQuery(client);
  await queryClient.prefetchQuery({ ...snapshotQuery, staleTime: TV_LIST_STALE_TIME_MS });
  if (signal.aborted || isServerUnreachable(queryClient, snapshotQuery.queryKey)) return;

  for (const category of CATEGORIES) {
    const query = getMyListQuery(client, category);
    // A mounted list refreshes itself, and `pages` would drop the later pages that it has loaded.
    if (isObserved(queryClient, query.queryKey)) continue;
    await queryClient.prefetchInfiniteQuery({
      ...query,
      pages: LIST_PAGE_COUNT,
      staleTime: getListStaleTimeMs(queryClient, category),
    });
    if (signal.aborted || isServerUnreachable(queryClient, query.queryKey)) return;
  }
  await prefetchCalendar(context, signal);
  if (!signal.aborted) await prefetchShows(context, signal);
}

/** Refetches the shows whose rows changed, each time the TV list loads. Returns `unsubscribe`. */
export function prefetchShowsOnListChange(
  context: SessionContext,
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
