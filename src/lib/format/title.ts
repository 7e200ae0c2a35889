import { lightFormat } from 'date-fns';

import type { ItemDetails, ItemSummary, Release } from '@/lib/api/generated';
import { listSeasonKeys } from '@/lib/progress/seasons';

import { formatDate, formatRuntime, formatTime, type DateContext } from './dates';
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

/** Formats an ISO `instant` in the device's time zone, as "Friday 15 January, 10:00". */
export function formatInstant(instant: string, context: DateContext): string {
  const time = Date.parse(instant);
  const date = formatDate(lightFormat(time, 'yyyy-MM-dd'), context, 'weekdayLong');
  return `${date}, ${formatTime(lightFormat(time, 'HH:mm'), context)}`;
}
