import type { ItemDetails, ItemSummary, Release } from '@/lib/api/generated';
import { listSeasonKeys } from '@/lib/progress/seasons';

import { formatRuntime } from './dates';
import { getExactDate } from './releases';
import { formatCount, joinDetails } from './text';

/** Returns today's release if `item` has one, otherwise its next. */
export function getCurrentRelease(
  { latestRelease, nextRelease }: ItemSummary,
  today: string,
): Release | null {
  return getExactDate(latestRelease) === today ? latestRelease : nextRelease;
}

/** Returns "2025 · Mystery · 2 seasons" or "2027 · Adventure · 2 h 18 min". */
export function formatItemFacts({
  category,
  year,
  genre,
  episodes,
  runtimeMinutes,
}: ItemDetails): string {
  const seasonCount = listSeasonKeys(episodes).filter((key) => key !== 'specials').length;
  const length =
    category === 'tv'
      ? seasonCount && formatCount(seasonCount, 'season')
      : runtimeMinutes && formatRuntime(runtimeMinutes);
  return joinDetails(year, genre, length);
}
