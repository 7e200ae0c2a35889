import type { MyListItemEntry, MyListPage } from '@/lib/api/generated';
import { MAX_LISTED_EPISODE_COUNT } from '@/lib/api/generated/constants.gen';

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
