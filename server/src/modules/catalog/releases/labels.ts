import type { Category, ReleaseType } from '../../../lib/catalog-enums.js';
import { getOrInsertComputed } from '../../../lib/collections.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { Release } from './schemas.js';

export type LabelViewer = Pick<Viewer, 'region' | 'today'>;

type DatedRelease = Pick<Release, 'date' | 'datePrecision'> &
  Partial<Pick<Release, 'foreignRegion' | 'availability' | 'platforms'>>;

export const CATEGORY_LABELS: Record<Category, string> = {
  tv: 'TV',
  movie: 'Movie',
  book: 'Book',
  music: 'Album',
  game: 'Game',
  event: 'Event',
};

export const CATEGORY_PLURAL_LABELS: Record<Category, string> = {
  tv: 'TV',
  movie: 'Movies',
  book: 'Books',
  music: 'Music',
  game: 'Games',
  event: 'Events',
};

/** An alert announces a release, so it says "New book" where a row in the app says "Book". */
export const RELEASE_TYPE_LABELS: Record<ReleaseType, string> = {
  episode: 'New episode',
  special: 'Special',
  season: 'New season',
  premiere: 'Premiere',
  theatrical: 'In cinemas',
  digital: 'Rent or buy',
  streaming: 'Streaming',
  television: 'On TV',
  publication: 'New book',
  album: 'New album',
  early_access: 'Early access',
  game: 'Game release',
  event: 'Live event',
};

const FORMAT_OPTIONS = {
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  day: { day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof FORMAT_OPTIONS;

// Constructing a formatter costs about 50 times as much as one `format` call.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** A region without its own English locale would get the US order, which few of them use. */
function getEnglishLocale(region: string): string {
  const { locale } = new Intl.DateTimeFormat(`en-${region}`).resolvedOptions();
  return locale === 'en' ? 'en-GB' : locale;
}

function getFormatter(style: DateStyle, region: string): Intl.DateTimeFormat {
  return getOrInsertComputed(formatters, `${region}:${style}`, () => {
    const options = { ...FORMAT_OPTIONS[style], timeZone: 'UTC' };
    return new Intl.DateTimeFormat(getEnglishLocale(region), options);
  });
}

/** Formats an ISO `date` in English, in the field order of `region`. */
export function formatDate(date: string, style: DateStyle, region: string): string {
  return getFormatter(style, region).format(Date.parse(date));
}

/** Formats an `HH:mm` `time` as "20:00" or "8:00 PM", by `region`. */
export function formatTime(time: string, region: string): string {
  return formatDate(`1970-01-01T${time}Z`, 'time', region);
}

/** "Today", "Tomorrow", "Yesterday", "Fri 15 Jan" or, in another year, "15 Jan 2028". */
export function formatDay(date: string, { region, today }: LabelViewer): string {
  if (date === today) return 'Today';
  if (date === addDays(today, 1)) return 'Tomorrow';
  if (date === addDays(today, -1)) return 'Yesterday';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'weekday' : 'dayWithYear', region);
}

function formatPeriod({ date, datePrecision }: DatedRelease, viewer: LabelViewer): string {
  if (date === null) return 'Date TBA';
  const year = date.slice(0, 4);
  if (datePrecision === 'year') return year;
  if (datePrecision === 'quarter') return `Q${Math.ceil(Number(date.slice(5, 7)) / 3)} ${year}`;
  if (datePrecision === 'month') return formatDate(date, 'month', viewer.region);
  return formatDay(date, viewer);
}

function formatUnavailability({ platforms = [] }: DatedRelease): string {
  return platforms.length > 0
    ? `Not announced for ${platforms.join(' or ')}`
    : 'Not on your services yet';
}

/** "Today", "Fri 15 Jan", "April 2027", "Q3 2027", "2028", "Date TBA" or "Fri 12 Feb (US)". */
export function formatReleaseDate(release: DatedRelease, viewer: LabelViewer): string {
  if (release.availability === 'unavailable') return formatUnavailability(release);
  const period = formatPeriod(release, viewer);
  return release.foreignRegion ? `${period} (${release.foreignRegion})` : period;
}

/** "S2 E6" */
export function formatEpisodeCode(season: number, episodeNumber: number): string {
  return `S${season} E${episodeNumber}`;
}

/** "S2 E6", "Season 3 premiere", "Season 1, 8 episodes", "In cinemas" or "Streaming on Lumen". */
export function formatReleaseName({
  type,
  season,
  episodeNumber,
  episodeCount,
  platforms,
}: Pick<Release, 'type' | 'season' | 'episodeNumber' | 'episodeCount' | 'platforms'>): string {
  if (type === 'streaming' && platforms.length > 0) return `Streaming on ${platforms.join(', ')}`;
  if (season === null) return RELEASE_TYPE_LABELS[type];
  if (episodeNumber === null) return `Season ${season}`;
  if (episodeCount > 1) return `Season ${season}, ${episodeCount} episodes`;
  if (episodeNumber === 1) return `Season ${season} premiere`;
  return formatEpisodeCode(season, episodeNumber);
}

/** The name of `release` in a row: "Now on Lumen" or "On Lumen, which you have" where that applies. */
export function formatReleaseDetail(release: Release): string {
  const services = release.platforms.join(', ');
  switch (release.availability) {
    case 'new_offer':
      return `Now on ${services}`;
    case 'subscribed':
      return `On ${services}, which you have`;
    case 'unavailable':
      return CATEGORY_LABELS[release.type === 'game' ? 'game' : 'movie'];
    default:
      return formatReleaseName(release);
  }
}

/** "PC, PS5". Empty for a streaming release, whose name has its services. */
export function formatPlatforms({ type, platforms }: Release): string {
  return type === 'streaming' ? '' : platforms.join(', ');
}
