import type { Database } from '../../../database/database.js';
import {
  CATALOG_CHANGE_KINDS,
  type CatalogChangeKind,
  type StoredCatalogChange,
} from '../../../database/models/catalog-sync.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import { getNextOffset } from '../../../http/schemas.js';
import { groupBy } from '../../../lib/collections.js';
import { DAY_MS, formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createTrackedItemsSql } from '../../tracking/follows/sql.js';
import { createItemSummary, type ItemSummarySource } from '../../tracking/items/queries.js';
import type { ItemDetails } from '../../tracking/items/schemas.js';
import { ITEM_SUMMARY_SOURCE_JSON_SQL } from '../../tracking/items/sql.js';
import {
  createUndatedRelease,
  isReleased,
  localizeAirTime,
} from '../../catalog/releases/release.js';
import type { Release } from '../../catalog/releases/schemas.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import type { DateValue } from '../../catalog/changes/date-change.js';
import type {
  CatalogChange,
  CatalogChangeFilter,
  CatalogChangePage,
  CatalogChangeQuery,
} from './schemas.js';
import { createIsChangeInRegionSql } from '../../catalog/changes/sql.js';

interface ChangeSource extends Omit<StoredCatalogChange, 'itemId' | 'regions' | 'excludedRegions'> {
  item: ItemSummarySource;
}

export const MAX_CHANGE_AGE_MS = 180 * DAY_MS;

const KINDS_BY_FILTER: Record<CatalogChangeFilter, CatalogChangeKind[]> = {
  dates: ['date_set', 'date_moved', 'canceled', 'unlisted'],
  announced: ['new_season', 'new_work', 'new_event'],
  trailers: ['trailer'],
  tickets: ['tickets'],
};

const TRACKED_ITEMS_SQL = createTrackedItemsSql({
  followConditionSql: 'follows.user_id = $userId',
  workConditionSql: 'max_changed_at >= follows.followed_at',
});

/** `FROM` and `WHERE` for the changes of `$kinds` to the viewer's follows since each was followed. */
const FROM_TRACKED_CHANGES_SQL = `FROM (${TRACKED_ITEMS_SQL}) AS tracked
  CROSS JOIN catalog_changes ON catalog_changes.item_id = tracked.item_id
    AND catalog_changes.created_at >= max(tracked.followed_at, $minCreatedAt)
  WHERE kind IN (SELECT value FROM json_each($kinds)) AND ${createIsChangeInRegionSql('$region')}`;

const NEWEST_FIRST_SQL = 'catalog_changes.created_at DESC, catalog_changes.id DESC';

const CHANGE_IDS_SQL = `
  SELECT DISTINCT catalog_changes.id, catalog_changes.created_at ${FROM_TRACKED_CHANGES_SQL}
  ORDER BY ${NEWEST_FIRST_SQL} LIMIT $limit + 1 OFFSET $offset`;

const CHANGE_SOURCE_JSON_SQL = `json_object('id', catalog_changes.id, 'kind', kind,
  'isDelay', ${createJsonBooleanSql('is_delay')}, 'releaseType', release_type,
  'platforms', json(platforms), 'season', season, 'episodeNumber', episode_number,
  'date', date, 'datePrecision', date_precision, 'airsAt', airs_at, 'previousDate', previous_date,
  'previousDatePrecision', previous_date_precision, 'previousAirsAt', previous_airs_at,
  'trailerUrl', trailer_url, 'createdAt', catalog_changes.created_at,
  'item', ${ITEM_SUMMARY_SOURCE_JSON_SQL})`;

function createRelease(
  change: ChangeSource,
  { date, datePrecision, airsAt }: Required<DateValue>,
  timeZone: string,
): Release | null {
  const { releaseType, platforms, season, episodeNumber } = change;
  if (releaseType === null) return null;
  return {
    ...createUndatedRelease(releaseType),
    ...localizeAirTime({ airDate: date, airsAt }, timeZone),
    datePrecision,
    platforms,
    season,
    episodeNumber,
    episodeCount: episodeNumber === null ? 0 : 1,
  };
}

function createCatalogChange(change: ChangeSource, viewer: Viewer): CatalogChange {
  const { timeZone } = viewer;
  const { id, kind, isDelay, trailerUrl } = change;
  const previous = {
    date: change.previousDate,
    datePrecision: change.previousDatePrecision,
    airsAt: change.previousAirsAt,
  };
  return {
    id,
    kind,
    isDelay,
    trailerUrl,
    item: createItemSummary(change.item, viewer),
    createdAt: formatInstant(change.createdAt),
    release: createRelease(change, change, timeZone),
    previousRelease: previous.date === null ? null : createRelease(change, previous, timeZone),
  };
}

/** Returns the changes of `idRows`, in the same order. */
async function loadCatalogChanges(
  database: Database,
  viewer: Viewer,
  idRows: { id: number }[],
): Promise<CatalogChange[]> {
  const changes = await database.selectJson<ChangeSource[]>(
    `SELECT json_group_array(${CHANGE_SOURCE_JSON_SQL}) AS json
     FROM json_each($ids) AS ids CROSS JOIN catalog_changes ON catalog_changes.id = ids.value
     CROSS JOIN items ON items.id = catalog_changes.item_id`,
    { ...getViewerParameters(viewer), ids: idRows.map(({ id }) => id) },
  );
  return changes.map((change) => createCatalogChange(change, viewer));
}

/** Returns the changes to the viewer's follows since each was followed, newest first. */
export async function listCatalogChanges(
  database: Database,
  viewer: Viewer,
  { filter, ...page }: CatalogChangeQuery,
): Promise<CatalogChangePage> {
  const idRows = await database.selectRows<{ id: number }>(CHANGE_IDS_SQL, {
    ...viewer,
    ...page,
    kinds: filter ? KINDS_BY_FILTER[filter] : CATALOG_CHANGE_KINDS,
    minCreatedAt: viewer.now - MAX_CHANGE_AGE_MS,
  });
  return {
    changes: await loadCatalogChanges(database, viewer, idRows.slice(0, page.limit)),
    nextOffset: getNextOffset(page, page.offset + idRows.length),
  };
}

/** Returns the latest move since `minCreatedAt` of at most `limit` tracked items, newest first. */
export async function listLatestDateMoves(
  database: Database,
  viewer: Viewer,
  minCreatedAt: number,
  limit: number,
): Promise<CatalogChange[]> {
  const idRows = await database.selectRows<{ id: number; itemId: string }>(
    `SELECT catalog_changes.id, catalog_changes.item_id AS itemId ${FROM_TRACKED_CHANGES_SQL}
     ORDER BY ${NEWEST_FIRST_SQL}`,
    { ...viewer, kinds: ['date_moved'], minCreatedAt },
  );
  const latestIdRows = [...groupBy(idRows, (row) => row.itemId).values()].map(([row]) => row);
  return loadCatalogChanges(database, viewer, latestIdRows.slice(0, limit));
}

type DateMove = Pick<
  StoredCatalogChange,
  'releaseType' | 'date' | 'previousDate' | 'previousDatePrecision'
>;

/** Adds to each awaited release of `itemId` the date from which it last moved, if it did. */
export async function addPreviousDates(
  database: Database,
  viewer: Viewer,
  itemId: string,
  releases: Release[],
): Promise<ItemDetails['releases']> {
  const moves = await database.selectRows<DateMove>(
    `SELECT release_type AS releaseType, date, previous_date AS previousDate,
       previous_date_precision AS previousDatePrecision
     FROM catalog_changes
     WHERE item_id = $itemId AND kind = 'date_moved' AND ${createIsChangeInRegionSql('$region')}
     ORDER BY id DESC`,
    { itemId, region: viewer.region },
  );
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
