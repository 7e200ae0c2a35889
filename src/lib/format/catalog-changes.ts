import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CatalogChange, ItemSummary, Release } from '@/lib/api/generated';
import { getDeviceDateTime } from '@/lib/time-zone';

import { CATEGORY_LABELS } from './categories';
import { countDaysUntil, type DateContext } from './dates';
import { formatItemStatus } from './item-status';
import {
  formatEpisodeCode,
  formatReleaseDate,
  formatReleaseDateTime,
  formatReleaseName,
  getExactDate,
  isMovieRelease,
} from './releases';
import { joinDetails } from './text';

/** Returns "Today", "Yesterday", "Last 7 days", "Earlier this month" or "December 2026". */
export function formatRecency(createdAt: string, today: string): string {
  const { date } = getDeviceDateTime(Date.parse(createdAt));
  const ageDays = -countDaysUntil(date, today);
  if (ageDays <= 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays < daysInWeek) return 'Last 7 days';
  return date.slice(0, 7) === today.slice(0, 7)
    ? 'Earlier this month'
    : format(parseISO(date), 'MMMM yyyy');
}

/** Names `release` among the several that its item can have: "Season 4", "Rent or buy", "PC, PS5". */
function formatReleaseQualifier(release: Release): string {
  const { type, season, episodeNumber, platforms } = release;
  if (season !== null) {
    return type === 'episode' ? formatEpisodeCode(season, episodeNumber) : `Season ${season}`;
  }
  if (type === 'theatrical') return 'Cinemas';
  const isNamed = isMovieRelease(release) || type === 'early_access' || type === 'special';
  return isNamed ? formatReleaseName(release) : platforms.join(', ');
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
    case 'time_changed':
      return joinDetails('New start time', qualifier);
    case 'reinstated':
      return 'Back on';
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
    case 'new_offer':
      return `Now on ${release?.platforms.join(', ')}`;
    case 'trailer':
      return 'New trailer';
    case 'tickets':
      return 'Tickets on sale';
  }
}

function getReleaseVerb(release: Release): string {
  const { type, season } = release;
  if (type === 'season') return season === 1 ? 'Premieres' : 'Returns';
  if (type === 'episode' || type === 'special') return 'Airs';
  if (isMovieRelease(release)) return formatReleaseName(release);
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
  /** The venue and city of an event, unless `text` has them. */
  venue?: string | null;
}

export function formatChangeDetail(
  { kind, item, release, previousRelease }: CatalogChange,
  context: DateContext,
): ChangeDetail {
  const venue = item.category === 'event' ? item.subtitle : null;
  if (kind === 'time_changed' && release && previousRelease) {
    return {
      venue,
      previousDate: formatReleaseDateTime(previousRelease, context, 'short'),
      text: formatReleaseDateTime(release, context, 'short'),
    };
  }
  if (kind === 'date_moved' && release && previousRelease) {
    return {
      venue,
      previousDate: formatReleaseDate(previousRelease, context, 'long'),
      text: formatReleaseDate(release, context, 'long'),
    };
  }
  if (kind === 'new_offer') return { text: 'Included in a service you have' };
  if (release) return { venue, text: formatReleaseSentence(release, context) };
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
