import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { ItemSummary, Release, ReleaseType } from '@/lib/api/generated';
import { RELEASE_TYPE_LABELS } from '@/lib/api/generated/constants.gen';

import { formatDate, formatTime, type DateContext, type DateStyle } from './dates';
import { formatCount, joinDetails } from './text';

export const UNDATED_LABEL = 'Date TBA';

const PERIOD_PATTERNS = { month: 'MMMM yyyy', quarter: 'QQQ yyyy', year: 'yyyy' };

/** A row can show an old title, so it names these types by a noun, where an alert says "New book". */
const ROW_TYPE_LABELS: Record<ReleaseType, string> = {
  ...RELEASE_TYPE_LABELS,
  publication: 'Book',
  album: 'Album',
  game: 'Game',
  event: 'Live',
};

export type ReleaseDate = Pick<Release, 'date' | 'datePrecision'> &
  Partial<Pick<Release, 'foreignRegion' | 'time' | 'availability' | 'platforms'>>;

/** Returns the date of `release` if it is known to the day, otherwise null. */
export function getExactDate(release: ReleaseDate | null): string | null {
  return release?.datePrecision === 'day' ? release.date : null;
}

function formatUnavailability(platforms: string[]): string {
  return platforms.length > 0
    ? `Not announced for ${platforms.join(' or ')}`
    : 'Not on your services yet';
}

/** Returns "12 Feb", "12 Feb (US)", "April 2027", "Q3 2027", "2028" or "Date TBA". */
export function formatReleaseDate(
  { date, datePrecision, foreignRegion, availability, platforms = [] }: ReleaseDate,
  context: DateContext,
  style: DateStyle = 'short',
): string {
  if (availability === 'unavailable') return formatUnavailability(platforms);
  if (date === null || datePrecision === null) return UNDATED_LABEL;
  const label =
    datePrecision === 'day'
      ? formatDate(date, context, style)
      : format(parseISO(date), PERIOD_PATTERNS[datePrecision]);
  return foreignRegion ? `${label} (${foreignRegion})` : label;
}

/** Returns "Sat 9 Jan, 21:00", or only the date when `release` has no time. */
export function formatReleaseDateTime(
  release: ReleaseDate,
  context: DateContext,
  style: DateStyle = 'weekdayShort',
): string {
  const label = formatReleaseDate(release, context, style);
  return release.time && getExactDate(release)
    ? `${label}, ${formatTime(release.time, context)}`
    : label;
}

/** Returns "S2 E6", or "Special" for an episode without a number. */
export function formatEpisodeCode(season: number, episodeNumber: number | null): string {
  return episodeNumber === null ? 'Special' : `S${season} E${episodeNumber}`;
}

/** Names what is released: "S2 E6", "Season 3 premiere", "In cinemas", "Streaming on Lumen". */
export function formatReleaseName(release: Release, typeLabels = ROW_TYPE_LABELS): string {
  const { type, season, episodeNumber, episodeCount, platforms } = release;
  if (type === 'streaming' && platforms.length > 0) return `Streaming on ${platforms.join(', ')}`;
  if (season === null) return typeLabels[type];
  if (type === 'season') return `Season ${season}`;
  if (episodeCount > 1) return `Season ${season}, ${episodeCount} episodes`;
  if (episodeNumber === 1) return `Season ${season} premiere`;
  return formatEpisodeCode(season, episodeNumber);
}

/** Returns "PC, PS5". Empty for a streaming release, whose name has its services. */
export function formatPlatforms({ type, platforms }: Release): string {
  return type === 'streaming' ? '' : platforms.join(', ');
}

export function isMovieRelease({ type }: Release): boolean {
  return ['theatrical', 'digital', 'streaming', 'television'].includes(type);
}

/** The form of `formatReleaseName` that fits under a poster: "S3 E1", "8 episodes", "Cinemas". */
export function formatShortReleaseName(release: Release): string {
  const { type, season, episodeNumber, episodeCount } = release;
  if (type === 'theatrical') return 'Cinemas';
  if (type === 'streaming' && release.platforms[0]) return release.platforms[0];
  if (episodeCount > 1) return formatCount(episodeCount, 'episode');
  if (type === 'episode' && season !== null) return formatEpisodeCode(season, episodeNumber);
  return formatReleaseName(release);
}

/** Returns "S2 E6 at 21:00", or only the short name when `release` has no time. */
export function formatReleaseNameAndTime(release: Release, context: DateContext): string {
  const name = formatShortReleaseName(release);
  return release.time ? `${name} at ${formatTime(release.time, context)}` : name;
}

/** Returns a row's second line: the episode, movie format, platforms or the item's `subtitle`. */
export function formatReleaseDetail(release: Release, subtitle: string | null): string {
  const name = formatReleaseName(release);
  const platforms = release.platforms.join(', ');
  if (release.availability === 'new_offer') return `Now on ${platforms}`;
  if (release.availability === 'subscribed') return `On ${platforms}, which you have`;
  if (release.availability === 'unavailable')
    return release.type === 'game' ? (subtitle ?? name) : 'Movie';

  switch (release.type) {
    case 'publication':
    case 'album':
    case 'event':
    case 'game':
      return platforms || subtitle || name;
    case 'early_access':
      return joinDetails(name, platforms);
    case 'season':
      // Without a number or a date, the season has not been announced.
      return release.season === null && release.date === null ? 'Awaiting next season' : name;
    default:
      return name;
  }
}

/** Returns "Cancelled" or "No longer listed", or null for an item that is neither. */
export function formatWithdrawal({ lifecycle }: Pick<ItemSummary, 'lifecycle'>): string | null {
  if (lifecycle === 'unlisted') return 'No longer listed';
  return lifecycle === 'canceled' ? 'Cancelled' : null;
}
