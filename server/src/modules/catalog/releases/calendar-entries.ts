import type { Item } from '../../../database/models/catalog.js';
import type { Viewer } from '../../../lib/viewer.js';
import { formatPlatforms, formatReleaseDetail, formatReleaseName, formatTime } from './labels.js';
import {
  getRegionalReleases,
  type ReleaseSource,
  type ReleaseViewer,
} from './regional-releases.js';
import {
  compareEpisodes,
  createEpisodeRelease,
  createSpecialRelease,
  isNewOffer,
  type StorySpecial,
} from './release.js';
import type { Release } from './schemas.js';

export interface CalendarEpisode {
  id: string;
  season: number;
  number: number;
  airDate: string;
  airsAt: number | null;
}

/** A release on an exact local day. A show has one per day, however many episodes air. */
export interface CalendarEntry {
  item: Pick<Item, 'id' | 'category' | 'title' | 'subtitle' | 'coverUrl' | 'backdropUrl'>;
  release: Release;
  /** The local day. */
  date: string;
  /** The provider's date, which unlike `date` is the same in every time zone. */
  providerDate: string;
  /** In viewing order; empty unless `release.type` is `episode`. */
  episodes: CalendarEpisode[];
  /** The episode id if `release.type` is `special`. */
  specialId?: string;
}

export type CalendarLocale = Pick<Viewer, 'region' | 'timeZone'>;

export type CalendarSource = ReleaseSource &
  CalendarEntry['item'] &
  Pick<Item, 'lifecycle'> & { episodes: CalendarEpisode[]; specials: StorySpecial[] };

function pickItemFields(source: CalendarSource): CalendarEntry['item'] {
  const { id, category, title, subtitle, coverUrl, backdropUrl } = source;
  return { id, category, title, subtitle, coverUrl, backdropUrl };
}

/** Returns the entries of the episodes and specials of `source`, in no order. */
export function createEpisodeEntries(source: CalendarSource, timeZone: string): CalendarEntry[] {
  const item = pickItemFields(source);
  const episodeEntriesByDate = new Map<string, CalendarEntry>();
  for (const episode of source.episodes.toSorted(compareEpisodes)) {
    const { season, number, airDate, airsAt } = episode;
    const release = createEpisodeRelease({ season, number, airDate, airsAt, count: 0 }, timeZone);
    const date = release.date ?? airDate;
    const entry = episodeEntriesByDate.get(date) ?? {
      item,
      release,
      date,
      providerDate: airDate,
      episodes: [],
    };
    entry.episodes.push(episode);
    entry.release.episodeCount += 1;
    episodeEntriesByDate.set(date, entry);
  }

  const entries = [...episodeEntriesByDate.values()];
  for (const special of source.specials) {
    const { id: specialId, airDate: providerDate } = special;
    const release = createSpecialRelease(special, timeZone);
    const date = release.date ?? providerDate;
    entries.push({ item, release, date, providerDate, episodes: [], specialId });
  }
  return entries;
}

/** Returns the other exactly dated releases of `source` that count for `viewer`. */
export function createReleaseEntries(
  source: CalendarSource,
  viewer: ReleaseViewer,
): CalendarEntry[] {
  return getRegionalReleases(source, viewer).flatMap((release) => {
    const { date, datePrecision } = release;
    if (date === null || datePrecision !== 'day') return [];
    return { item: pickItemFields(source), release, date, providerDate: date, episodes: [] };
  });
}

/** "S2 E6 at 21:00", "In cinemas", "Streaming on Lumen" or "New book by Ada Vale". */
export function describeRelease({ item, release }: CalendarEntry, region: string): string {
  if (isNewOffer(release)) return formatReleaseDetail(release);
  const parts = [formatReleaseName(release)];
  const hasCreatorSubtitle = item.category === 'book' || item.category === 'music';
  const platforms = formatPlatforms(release);
  if (release.time) parts.push(`at ${formatTime(release.time, region)}`);
  if (platforms) parts.push(`on ${platforms}`);
  if (item.subtitle && hasCreatorSubtitle) parts.push(`by ${item.subtitle}`);
  if (item.subtitle && item.category === 'event') parts.push(`· ${item.subtitle}`);
  if (release.foreignRegion) parts.push(`(${release.foreignRegion})`);
  return parts.join(' ');
}

/** Keeps one a day of an item's sorted `entries`. A season's date is redundant once its episodes are dated. */
export function pickDailyEntries(entries: CalendarEntry[]): CalendarEntry[] {
  const hasEpisodes = (season: number | null): boolean =>
    entries.some(({ release }) => release.type === 'episode' && release.season === season);
  const distinctEntries = entries.filter(
    ({ release }) => release.type !== 'season' || !hasEpisodes(release.season),
  );
  return distinctEntries.filter(({ date }, index) => date !== distinctEntries[index - 1]?.date);
}
