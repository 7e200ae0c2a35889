import { milliseconds } from 'date-fns';

import type { Category, MyListItemEntry, MyListPage } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/format/categories';
import { hasSameEpisodeProgress } from '@/lib/progress/episodes';
import type { SessionContext } from '@/lib/session/session-context';

import { getCachedItem, getCachedListPages, getItemQuery, getMyListQuery } from './queries';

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

async function fetchList(
  { client, queryClient }: SessionContext,
  category: Category,
): Promise<void> {
  const query = getMyListQuery(client, category);
  // A list on screen refreshes itself, and `pages` would drop the later pages that it has loaded.
  if (queryClient.getQueryCache().find({ queryKey: query.queryKey, type: 'active' })) return;
  await queryClient.fetchInfiniteQuery({
    ...query,
    pages: LIST_PAGE_COUNT,
    staleTime: LIST_STALE_TIME_MS,
  });
}

async function fetchShow(
  { client, queryClient }: SessionContext,
  { item, progress }: MyListItemEntry,
): Promise<void> {
  const cachedShow = getCachedItem(queryClient, item.id);
  const isCurrent =
    cachedShow?.hasDetails &&
    hasSameEpisodeProgress(cachedShow.progress, progress) &&
    cachedShow.nextRelease?.date === item.nextRelease?.date;
  const query = getItemQuery(client, item.id);
  // Every synced mutation invalidates all queries, so `staleTime` alone would refetch every show.
  const ageMs = Date.now() - (queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0);
  if (!isCurrent || ageMs > SHOW_STALE_TIME_MS)
    await queryClient.fetchQuery({ ...query, staleTime: 0 });
}

/** Caches My List and its shows' episodes, one request at a time. Rejects at the first failure. */
export async function prefetchOfflineData(
  context: SessionContext,
  signal: AbortSignal,
): Promise<void> {
  for (const category of CATEGORIES) {
    if (!signal.aborted) await fetchList(context, category);
  }
  for (const show of selectOfflineShows(getCachedListPages(context.queryClient, 'tv'))) {
    if (!signal.aborted) await fetchShow(context, show);
  }
}
