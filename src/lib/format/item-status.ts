import type { ItemSummary, Release } from '@/lib/api/generated';
import { advanceSchedule } from '@/lib/progress/schedule';

import { formatImminentDay, type DateContext } from './dates';
import {
  formatReleaseDate,
  formatReleaseDateTime,
  formatReleaseName,
  formatWithdrawal,
  getExactDate,
  isMovieRelease,
  UNDATED_LABEL,
} from './releases';

type ItemSchedule = Pick<ItemSummary, 'category' | 'lifecycle' | 'latestRelease' | 'nextRelease'>;

function formatInlineDate(release: Release, context: DateContext): string {
  const date = release.foreignRegion ? null : getExactDate(release);
  const imminentDay = date && formatImminentDay(date, context.today);
  return imminentDay ? imminentDay.toLowerCase() : formatReleaseDate(release, context);
}

function formatShowStatus(
  { lifecycle, latestRelease, nextRelease }: ItemSchedule,
  context: DateContext,
): string {
  if (nextRelease?.date) {
    const date = formatInlineDate(nextRelease, context);
    if (nextRelease.type === 'special') return `Special ${date}`;
    if (!latestRelease) return `Premieres ${date}`;
    const isSeasonStart = nextRelease.type === 'season' || nextRelease.episodeNumber === 1;
    if (!isSeasonStart) return `New episode ${date}`;
    return nextRelease.season ? `Season ${nextRelease.season} starts ${date}` : `Returns ${date}`;
  }
  if (!latestRelease?.date) return lifecycle === 'ended' ? 'Ended' : UNDATED_LABEL;
  if (lifecycle === 'ended') return `Ended ${latestRelease.date.slice(0, 4)}`;
  if (nextRelease?.season) return `Season ${nextRelease.season}: ${UNDATED_LABEL}`;
  return `Last aired ${formatInlineDate(latestRelease, context)}`;
}

function formatPastRelease(release: Release, date: string): string {
  if (release.type === 'streaming' || release.type === 'digital') {
    return `${formatReleaseName(release)} since ${date}`;
  }
  return `${release.type === 'television' ? 'Aired on TV' : 'Released'} ${date}`;
}

/** Summarizes an item's schedule: "New episode today", "Out 9 Feb", "Ended 2026". */
export function formatItemStatus(cachedItem: ItemSchedule, context: DateContext): string {
  const item = advanceSchedule(cachedItem, context.today);
  const { category, lifecycle, latestRelease, nextRelease } = item;
  const isCanceledAfterAiring = category === 'tv' && lifecycle === 'canceled' && latestRelease;
  if (isCanceledAfterAiring) return formatShowStatus({ ...item, lifecycle: 'ended' }, context);

  const withdrawal = formatWithdrawal(item);
  if (withdrawal) return withdrawal;

  const isOutToday = getExactDate(latestRelease) === context.today && !latestRelease?.foreignRegion;
  if (isOutToday && latestRelease?.type === 'special') return 'Special today';
  const premiere = [latestRelease, nextRelease].find((release) => release?.type === 'premiere');
  if (premiere?.date) {
    const verb = premiere === latestRelease && !isOutToday ? 'Premiered' : 'Premieres';
    return `${verb} ${formatInlineDate(premiere, context)}`;
  }
  if (category === 'tv') return isOutToday ? 'New episode today' : formatShowStatus(item, context);

  const release = nextRelease?.date && !isOutToday ? nextRelease : latestRelease;
  if (!release) return nextRelease ? formatReleaseDate(nextRelease, context) : UNDATED_LABEL;
  if (release.date === null) return formatReleaseName(release);
  if (release.type === 'event') return formatReleaseDateTime(release, context);

  const date = formatInlineDate(release, context);
  if (release === latestRelease && !isOutToday) return formatPastRelease(release, date);
  if (isMovieRelease(release)) return `${formatReleaseName(release)} ${date}`;
  return getExactDate(release) ? `Out ${date}` : date;
}
