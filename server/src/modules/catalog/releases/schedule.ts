import type { Item } from '../../../database/models/catalog.js';
import type { CustomItem } from '../../../database/models/custom-items.js';
import type { Category, ReleaseType } from '../../../lib/catalog-enums.js';
import {
  getPlatformNames,
  hasService,
  isReleaseIncluded,
} from '../../../lib/release-preferences.js';
import type { Viewer } from '../../../lib/viewer.js';
import {
  getAllRegionalReleases,
  getRegionalReleases,
  type ReleaseSource,
} from './regional-releases.js';
import {
  createUndatedRelease,
  isNewOffer,
  isReleased,
  isWithdrawn,
  type EpisodeBatch,
  type StorySpecial,
} from './release.js';
import type { Release, Schedule } from './schemas.js';
import { getShowSchedule } from './show-schedule.js';

type ListedItem = Pick<
  Item,
  | 'id'
  | 'category'
  | 'lifecycle'
  | 'title'
  | 'normalizedTitle'
  | 'subtitle'
  | 'coverUrl'
  | 'backdropUrl'
  | 'year'
  | 'ownerId'
>;

export interface ScheduledItem extends ListedItem, Schedule {
  /** False until the item's dates are fetched. */
  hasSchedule: boolean;
  /** Whether the item has any date, even one that does not count for the viewer. */
  isDated: boolean;
  /** Whether the item is undated because it lost a future date or is in production. */
  isDatePending: boolean;
  /** A show's last arrival on a service of the viewer's. Its `latestRelease` is always an airing. */
  latestOffer?: Release;
  customItem?: Pick<CustomItem, 'isSearchEnabled'>;
}

export interface ScheduleSource
  extends ListedItem, ReleaseSource, Pick<Item, 'detailsFetchedAt' | 'datePendingSince'> {
  /** The regular episodes of the last air day up to the viewer's today. */
  latestEpisodes: EpisodeBatch | null;
  /** The regular episodes of the next air day, or else the first undated one. */
  nextEpisodes: EpisodeBatch | null;
  specials: StorySpecial[] | null;
  customItem: ScheduledItem['customItem'] | null;
}

const FIRST_RELEASE_TYPES: Record<Category, ReleaseType> = {
  tv: 'season',
  movie: 'theatrical',
  book: 'publication',
  music: 'album',
  game: 'game',
  event: 'event',
};

/** Returns an undated release if a service that counts has had the item since an unknown day. */
function findOfferRelease(
  { offers }: ScheduleSource,
  { releasePreferences }: Viewer,
): Release | null {
  const offer = offers.find(({ serviceId }) =>
    isReleaseIncluded(releasePreferences, 'streaming', serviceId),
  );
  if (!offer) return null;
  return {
    ...createUndatedRelease('streaming'),
    platforms: [offer.serviceName],
    availability: hasService(releasePreferences, offer.serviceId) ? 'subscribed' : undefined,
  };
}

/** Returns what the viewer awaits of an item that has no release that counts. */
function createAwaitedRelease(
  { category, releases }: ScheduleSource,
  { releasePreferences }: Viewer,
): Release {
  if (releases.length === 0) return createUndatedRelease(FIRST_RELEASE_TYPES[category]);
  const isGame = category === 'game';
  return {
    ...createUndatedRelease(isGame ? 'game' : 'streaming'),
    platforms: isGame ? getPlatformNames(releasePreferences) : [],
    availability: 'unavailable',
  };
}

/** `status` follows from every date, and the two releases from those that count for `viewer`. */
function getNonEpisodicSchedule(source: ScheduleSource, viewer: Viewer): Schedule {
  const isWithdrawnEvent = isWithdrawn(source) && source.category === 'event';
  const isOut = (release: Release): boolean =>
    !isWithdrawnEvent && isReleased(release, viewer.today);
  const isPubliclyOut = getAllRegionalReleases(source, viewer).some(isOut);
  const releases = getRegionalReleases(source, viewer);
  const latestRelease = isPubliclyOut
    ? (releases.findLast(isOut) ?? findOfferRelease(source, viewer))
    : null;
  const nextRelease =
    releases.length === 0 && !latestRelease
      ? createAwaitedRelease(source, viewer)
      : releases.find((release) => !isReleased(release, viewer.today));

  return {
    status: isPubliclyOut ? 'out_now' : 'coming_soon',
    latestRelease,
    nextRelease: isWithdrawn(source) ? null : (nextRelease ?? null),
  };
}

function getSchedule(source: ScheduleSource, viewer: Viewer): Schedule {
  if (source.category !== 'tv') return getNonEpisodicSchedule(source, viewer);
  if (!source.customItem) return getShowSchedule(source, viewer);

  // A custom show has one date and no episodes.
  const schedule = getNonEpisodicSchedule(source, viewer);
  return { ...schedule, status: schedule.latestRelease ? 'aired' : 'coming_soon' };
}

/** Providers leave much of a back catalog undated, so a creator's work needs a date, or a pending one. */
export function isAnnounced({
  nextRelease,
  isDatePending,
}: Pick<ScheduledItem, 'nextRelease' | 'isDatePending'>): boolean {
  return nextRelease !== null && (nextRelease.date !== null || isDatePending);
}

/** Computes an item's status and its latest and next release for `viewer`. */
export function createScheduledItem(source: ScheduleSource, viewer: Viewer): ScheduledItem {
  const { id, category, lifecycle, title, normalizedTitle, subtitle, coverUrl, year } = source;
  const item = { id, category, lifecycle, title, normalizedTitle, subtitle, coverUrl, year };
  const isDatePending = source.datePendingSince !== null;
  const episodes = source.latestEpisodes ?? source.nextEpisodes;
  const isDated = Boolean(episodes?.airDate) || source.releases.some(({ date }) => date !== null);
  const hasSchedule =
    isDatePending || isDated || source.detailsFetchedAt !== null || episodes !== null;
  return {
    hasSchedule,
    isDated,
    isDatePending,
    ...item,
    backdropUrl: source.backdropUrl,
    ownerId: source.ownerId,
    customItem: source.customItem ?? undefined,
    ...getSchedule(source, viewer),
    latestOffer:
      category === 'tv' ? getRegionalReleases(source, viewer).findLast(isNewOffer) : undefined,
  };
}
