import { format, lightFormat } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import type { CatalogChange, ItemSummary, Release } from '@/lib/api/generated';

import { CATEGORY_LABELS } from './categories';
import { countDaysUntil, type DateContext } from './dates';
import { formatEpisodeCode, formatItemStatus, formatReleaseDate, getExactDate } from './releases';
import { joinDetails } from './text';

/** Returns "Today", "Yesterday", "Last 7 days", "Earlier this month" or "December 2026". */
export function formatRecency(createdAt: string, today: string): string {
  const instant = Date.parse(createdAt);
  const date = lightFormat(instant, 'yyyy-MM-dd');
  const ageDays = -countDaysUntil(date, today);
  if (ageDays <= 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays < daysInWeek) return 'Last 7 days';
  return date.slice(0, 7) === today.slice(0, 7)
    ? 'Earlier this month'
    : format(instant, 'MMMM yyyy');
}

/** Names `release` among the several that its item can have: "Season 4", "Streaming", "PC, PS5". */
function formatReleaseQualifier({ type, season, episodeNumber, platforms }: Release): string {
  if (season !== null) {
    return type === 'episode' ? formatEpisodeCode(season, episodeNumber) : `Season ${season}`;
  }
  if (type === 'theatrical') return 'Cinemas';
  if (type === 'streaming') return 'Streaming';
  return type === 'early_access' ? 'Early access' : platforms.join(', ');
}

function formatMoveHeadline({ isDelay, release, previousRelease }: CatalogChange): string {
  if (!release?.date) return 'Postponed';
  if (isDelay) return 'Delayed';
  return release.date < (previousRelease?.date ?? '') ? 'Moved earlier' : 'Date changed';
}

export function formatChangeHeadline(change: CatalogChange): string {
  const { kind, item, release } = change;
  const qualifier = release && formatReleaseQualifier(release);

  switch (kind) {
    case 'date_set':
      return release?.season ? `${qualifier} has a date` : joinDetails('Date announced', qualifier);
    case 'date_moved':
      return joinDetails(formatMoveHeadline(change), qualifier);
    case 'canceled':
      return 'Cancelled';
    case 'unlisted':
      return 'No longer listed';
    case 'new_season':
      return `${qualifier || 'New season'} announced`;
    case 'new_work':
      return `New ${CATEGORY_LABELS[item.category].toLowerCase()} announced`;
    case 'new_event':
      return 'New live date near you';
    case 'trailer':
      return 'New trailer';
    case 'tickets':
      return 'Tickets on sale';
  }
}

function getReleaseVerb({ type, season }: Release): string {
  if (type === 'season') return season === 1 ? 'Premieres' : 'Returns';
  if (type === 'episode') return 'Airs';
  if (type === 'theatrical') return 'In cinemas';
  if (type === 'streaming') return 'Streaming';
  return type === 'event' ? 'Live' : 'Out';
}

/** Returns "In cinemas 22 January", "Returns in April 2027" or "Date TBA". */
function formatReleaseSentence(release: Release, context: DateContext): string {
  const date = formatReleaseDate(release, context, 'long');
  if (release.date === null) return date;
  return `${getReleaseVerb(release)} ${getExactDate(release) ? date : `in ${date}`}`;
}

/** Returns the author, artist or venue of `item`, with its date. */
function formatSubtitleWithDate(item: ItemSummary, context: DateContext): string {
  const release = item.nextRelease ?? item.latestRelease;
  return joinDetails(item.subtitle, release && formatReleaseDate(release, context));
}

export interface ChangeDetail {
  /** Set for a moved date, whose new value is then `text`. */
  previousDate?: string;
  text: string;
}

export function formatChangeDetail(
  { kind, item, release, previousRelease }: CatalogChange,
  context: DateContext,
): ChangeDetail {
  if (kind === 'date_moved' && release && previousRelease) {
    return {
      previousDate: formatReleaseDate(previousRelease, context, 'long'),
      text: formatReleaseDate(release, context, 'long'),
    };
  }
  if (release) return { text: formatReleaseSentence(release, context) };
  if (kind === 'new_work' || item.category === 'event') {
    return { text: formatSubtitleWithDate(item, context) };
  }
  if (kind === 'canceled') {
    return { text: item.category === 'tv' ? 'No further seasons' : 'No release is planned' };
  }
  if (kind === 'unlisted') return { text: 'No alerts until it is listed again' };

  const movieRelease = item.category === 'movie' ? item.nextRelease : null;
  return {
    text: movieRelease?.date
      ? formatReleaseSentence(movieRelease, context)
      : formatItemStatus(item, context),
  };
}
