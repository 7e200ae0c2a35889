import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { milliseconds } from 'date-fns';

import { ApiError } from '@/lib/api/api-error';
import type { MyListItemEntry, MyListPage } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/format/categories';
import { matchesListEntry } from '@/lib/progress/episodes';
import type { SessionContext } from '@/lib/session/session-context';

import {
  getCachedItem,
  getCachedListPages,
  getItemQuery,
  getMyListQuery,
  getMyListQueryKey,
} from './queries';

const LIST_PAGE_COUNT = 2;
const LIST_STALE_TIME_MS = milliseconds({ minutes: 15 });
const SHOW_STALE_TIME_MS = milliseconds({ days: 3 });
const MAX_SHOW_COUNT = 100;
const MAX_EPISODE_COUNT = 8000;

function isInProgress({ progress }: MyListItemEntry): boolean {
  return progress.watchedCount > 0 && progress.nextEpisode !== null;
}

/** Returns the shows to keep offline: those in progress first, then in list order. */
export function selectOfflineShows(pages: MyListPage[]): MyListItemEntry[] {
  const shows = pages
    .flatMap((page) => page.entries)
    .filter((entry) => entry.targetType === 'item')
    .sort((left, right) => Number(isInProgress(right)) - Number(isInProgress(left)));

  const selectedShows: MyListItemEntry[] = [];
  let episodeCount = 0;
  for (const show of shows) {
    if (episodeCount + show.progress.airedCount > MAX_EPISODE_COUNT) continue;
    selectedShows.push(show);
    episodeCount += show.progress.airedCount;
  }
  return selectedShows.slice(0, MAX_SHOW_COUNT);
}

// Every synced mutation invalidates all queries, so `staleTime` would refetch every show.
function isShowCurrent(
  queryClient: QueryClient,
  queryKey: QueryKey,
  entry: MyListItemEntry,
): boolean {
  const show = getCachedItem(queryClient, entry.item.id);
  const ageMs = Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
  return show !== undefined && matchesListEntry(show, entry) && ageMs < SHOW_STALE_TIME_MS;
}

function isServerUnreachable(queryClient: QueryClient, queryKey: QueryKey): boolean {
  const error = queryClient.getQueryState(queryKey)?.error;
  return error instanceof ApiError && error.status === null;
}

async function prefetchShows(
  { client, queryClient }: SessionContext,
  signal: AbortSignal,
): Promise<void> {
  for (const entry of selectOfflineShows(getCachedListPages(queryClient, 'tv'))) {
    const query = getItemQuery(client, entry.item.id);
    if (isShowCurrent(queryClient, query.queryKey, entry)) continue;
    await queryClient.prefetchQuery({ ...query, staleTime: 0 });
    if (signal.aborted || isServerUnreachable(queryClient, query.queryKey)) return;
  }
}

/** Caches My List and its shows' episodes, one request at a time, until a request gets no response. */
export async function prefetchOfflineData(
  context: SessionContext,
  signal: AbortSignal,
): Promise<void> {
  const { client, queryClient } = context;
  for (const category of CATEGORIES) {
    const query = getMyListQuery(client, category);
    // A list on screen refreshes itself, and `pages` would drop the later pages that it has loaded.
    if (queryClient.getQueryCache().find({ queryKey: query.queryKey, type: 'active' })) continue;
    await queryClient.prefetchInfiniteQuery({
      ...query,
      pages: LIST_PAGE_COUNT,
      staleTime: LIST_STALE_TIME_MS,
    });
    if (signal.aborted || isServerUnreachable(queryClient, query.queryKey)) return;
  }
  await prefetchShows(context, signal);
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
