import { Op, type Order } from 'sequelize';

import type { Database } from '../../../database/database.js';
import {
  CATALOG_CHANGE_KINDS,
  type CatalogChangeKind,
  type StoredCatalogChange,
} from '../../../database/models/catalog-sync.js';
import { getNextOffset } from '../../../http/schemas.js';
import { groupBy } from '../../../lib/collections.js';
import { listFirstMatches } from '../../../lib/first-matches.js';
import { DAY_MS, formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { DateValue } from '../../catalog/changes/date-change.js';
import { isChangeInRegion, isChangeRelevant } from '../../catalog/changes/policy.js';
import {
  createUndatedRelease,
  isReleased,
  localizeAirTime,
} from '../../catalog/releases/release.js';
import type { Release } from '../../catalog/releases/schemas.js';
import { listTrackedItems, type TrackedItem } from '../../tracking/follows/tracked-items.js';
import { getItemSummariesById } from '../../tracking/items/queries.js';
import type { ItemDetails } from '../../tracking/items/schemas.js';
import { getFinishedItemIds } from '../../tracking/progress/queries.js';
import { filterAnnouncements } from './announcements.js';
import type {
  CatalogChange,
  CatalogChangeFilter,
  CatalogChangePage,
  CatalogChangeQuery,
} from './schemas.js';

export const MAX_CHANGE_AGE_MS = 180 * DAY_MS;

const NEWEST_FIRST: Order = [
  ['createdAt', 'DESC'],
  ['id', 'DESC'],
];

const KINDS_BY_FILTER: Record<CatalogChangeFilter, CatalogChangeKind[]> = {
  dates: [
    'date_set',
    'date_moved',
    'time_changed',
    'canceled',
    'unlisted',
    'reinstated',
    'new_offer',
  ],
  announced: ['new_season', 'new_work', 'new_event'],
  trailers: ['trailer'],
  tickets: ['tickets'],
};

function createRelease(
  change: StoredCatalogChange,
  {
    date,
    datePrecision,
    airsAt,
    localTime,
  }: Required<DateValue> & Pick<StoredCatalogChange, 'localTime'>,
  timeZone: string,
): Release | null {
  const { releaseType, platforms, season, episodeNumber } = change;
  if (releaseType === null) return null;
  return {
    ...createUndatedRelease(releaseType),
    ...localizeAirTime({ airDate: date, airsAt }, timeZone),
    ...(localTime !== null && { time: localTime }),
    datePrecision,
    platforms,
    season,
    episodeNumber,
    episodeCount: episodeNumber === null ? 0 : 1,
  };
}

async function presentChanges(
  database: Database,
  viewer: Viewer,
  changes: StoredCatalogChange[],
): Promise<CatalogChange[]> {
  const itemIds = changes.map(({ itemId }) => itemId);
  const itemsById = await getItemSummariesById(database, viewer, itemIds);
  return changes.flatMap((change) => {
    const item = itemsById.get(change.itemId);
    if (!item) return [];
    const { id, kind, isDelay, trailerUrl } = change;
    const previous = {
      date: change.previousDate,
      datePrecision: change.previousDatePrecision,
      airsAt: change.previousAirsAt,
      localTime: change.previousLocalTime,
    };
    return {
      id,
      kind,
      isDelay,
      trailerUrl,
      item,
      createdAt: formatInstant(change.createdAt),
      release: createRelease(change, change, viewer.timeZone),
      previousRelease:
        previous.date === null ? null : createRelease(change, previous, viewer.timeZone),
    };
  });
}

/** A new offer is no news to a user who has finished the item. */
async function removeFinishedOffers(
  database: Database,
  { userId }: Viewer,
  changes: StoredCatalogChange[],
): Promise<StoredCatalogChange[]> {
  const itemIds = changes.filter(({ kind }) => kind === 'new_offer').map(({ itemId }) => itemId);
  const finishedIds = await getFinishedItemIds(database, userId, itemIds);
  return changes.filter(({ kind, itemId }) => kind !== 'new_offer' || !finishedIds.has(itemId));
}

function isTrackedAt(item: TrackedItem | undefined, instant: number): boolean {
  return item !== undefined && item.followedAt <= instant && instant < item.trackedUntil;
}

/** Returns the `count` newest changes to the viewer's tracked items since each was followed. */
async function listTrackedChanges(
  database: Database,
  viewer: Viewer,
  kinds: readonly CatalogChangeKind[],
  minChangedAt: number,
  count = Number.MAX_SAFE_INTEGER,
): Promise<StoredCatalogChange[]> {
  const items = await listTrackedItems(database, [viewer.userId], { minChangedAt });
  const itemsById = new Map(items.map((item) => [item.itemId, item]));
  const itemIds = [...itemsById.keys()];
  const where = { itemId: itemIds, kind: kinds, createdAt: { [Op.gte]: minChangedAt } };
  const isListed = (change: StoredCatalogChange): boolean =>
    isTrackedAt(itemsById.get(change.itemId), change.createdAt) && isChangeRelevant(change, viewer);
  return listFirstMatches(
    count,
    (limit) => database.models.CatalogChange.findAll({ where, order: NEWEST_FIRST, limit }),
    async (changes) => {
      const relevantChanges = await removeFinishedOffers(
        database,
        viewer,
        changes.filter(isListed),
      );
      return filterAnnouncements(database, viewer.userId, relevantChanges);
    },
  );
}

export async function listCatalogChanges(
  database: Database,
  viewer: Viewer,
  { filter, ...page }: CatalogChangeQuery,
): Promise<CatalogChangePage> {
  const kinds = filter ? KINDS_BY_FILTER[filter] : CATALOG_CHANGE_KINDS;
  const minChangedAt = viewer.now - MAX_CHANGE_AGE_MS;
  const endIndex = page.offset + page.limit;
  const changes = await listTrackedChanges(database, viewer, kinds, minChangedAt, endIndex + 1);
  return {
    changes: await presentChanges(database, viewer, changes.slice(page.offset, endIndex)),
    nextOffset: getNextOffset(page, changes.length),
  };
}

/** Returns the latest move since `minChangedAt` of at most `limit` tracked items, newest first. */
export async function listLatestDateMoves(
  database: Database,
  viewer: Viewer,
  minChangedAt: number,
  limit: number,
): Promise<CatalogChange[]> {
  const moves = await listTrackedChanges(database, viewer, ['date_moved'], minChangedAt);
  const latestMoves = [...groupBy(moves, ({ itemId }) => itemId).values()].map(([move]) => move);
  return presentChanges(database, viewer, latestMoves.slice(0, limit));
}

/** Adds to each upcoming release of `itemId` the date from which it last moved, if it did. */
export async function addPreviousDates(
  database: Database,
  viewer: Viewer,
  itemId: string,
  releases: Release[],
): Promise<ItemDetails['releases']> {
  const allMoves = await database.models.CatalogChange.findAll({
    where: { itemId, kind: 'date_moved' },
    order: [['id', 'DESC']],
  });
  const moves = allMoves.filter((move) => isChangeInRegion(move, viewer.region));
  return releases.map((release) => {
    const move = isReleased(release, viewer.today)
      ? undefined
      : moves.find(
          ({ releaseType, date }) => releaseType === release.type && date === release.date,
        );
    return {
      ...release,
      previousDate: move?.previousDate ?? null,
      previousDatePrecision: move?.previousDatePrecision ?? null,
    };
  });
}
