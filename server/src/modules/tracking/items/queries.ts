import type { Database, SqlParameters } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import { HttpError } from '../../../http/errors.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getSchedule, type ScheduleSource } from '../../catalog/releases/schedule.js';
import type { Schedule } from '../../catalog/releases/schemas.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import type { CreatorSummary, ItemLabel, ItemSummary, Link } from './schemas.js';
import {
  CREATOR_SUMMARY_JSON_SQL,
  ITEM_LABEL_JSON_SQL,
  ITEM_SUMMARY_BASE_JSON_SQL,
  ITEM_SUMMARY_SOURCE_JSON_SQL,
} from './sql.js';

export type ItemSummaryBase = Omit<ItemSummary, keyof Schedule>;
export type ItemSummarySource = ScheduleSource & ItemSummaryBase;

/** Names no release, so that a title whose dates are not fetched never reads "Date TBA". */
function createPlaceholderSchedule(year: number | null, { today }: Viewer): Schedule {
  const isOut = year !== null && year < Number(today.slice(0, 4));
  return { status: isOut ? 'out_now' : 'coming_soon', latestRelease: null, nextRelease: null };
}

export function addSchedule(
  base: ItemSummaryBase,
  schedule: Schedule,
  viewer: Viewer,
): ItemSummary {
  const { id, category, title, subtitle, coverUrl, year, lifecycle, isFollowed, hasSchedule } =
    base;
  const { status, latestRelease, nextRelease } = hasSchedule
    ? schedule
    : createPlaceholderSchedule(year, viewer);
  return {
    id,
    category,
    title,
    subtitle,
    coverUrl,
    year,
    lifecycle,
    isFollowed,
    hasSchedule,
    status,
    latestRelease,
    nextRelease,
  };
}

export function createItemSummary(source: ItemSummarySource, viewer: Viewer): ItemSummary {
  return addSchedule(source, getSchedule(source, viewer), viewer);
}

export async function getItem(database: Database, itemId: string): Promise<Item> {
  const item = await database.models.Item.findByPk(itemId, { raw: true });
  if (!item) throw new HttpError('not_found', `No item has id ${itemId}`);
  return item;
}

/** Returns `jsonSql` for each row of `tableName` in the order of `ids`, skipping unknown ids. */
export async function selectJsonByIds<Value>(
  database: Database,
  tableName: 'items' | 'creators',
  jsonSql: string,
  ids: string[],
  parameters?: SqlParameters,
): Promise<Value[]> {
  if (ids.length === 0) return [];
  return database.selectJson(
    `SELECT json_group_array(${jsonSql}) AS json
     FROM json_each($ids) AS ids CROSS JOIN ${tableName} ON ${tableName}.id = ids.value`,
    { ...parameters, ids },
  );
}

export function listItemLabels(database: Database, itemIds: string[]): Promise<ItemLabel[]> {
  return selectJsonByIds(database, 'items', ITEM_LABEL_JSON_SQL, itemIds);
}

export function listItemSummaryBases(
  database: Database,
  { userId }: Viewer,
  itemIds: string[],
): Promise<ItemSummaryBase[]> {
  return selectJsonByIds(database, 'items', ITEM_SUMMARY_BASE_JSON_SQL, itemIds, { userId });
}

export async function listItemSummaries(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<ItemSummary[]> {
  const sources = await selectJsonByIds<ItemSummarySource>(
    database,
    'items',
    ITEM_SUMMARY_SOURCE_JSON_SQL,
    itemIds,
    getViewerParameters(viewer),
  );
  return sources.map((source) => createItemSummary(source, viewer));
}

export function listCreatorSummaries(
  database: Database,
  { userId }: Viewer,
  creatorIds: string[],
): Promise<CreatorSummary[]> {
  return selectJsonByIds(database, 'creators', CREATOR_SUMMARY_JSON_SQL, creatorIds, { userId });
}

/** Returns where to watch, listen to or buy the item or creator `targetId` in the viewer's region. */
export function listLinks(
  database: Database,
  { region }: Viewer,
  targetId: string,
): Promise<Link[]> {
  return database.selectRows(
    `SELECT kind, name, url, logo_url AS logoUrl, provider
     FROM catalog_links WHERE target_id = $targetId AND coalesce(region, $region) = $region
     GROUP BY kind, lower(name) ORDER BY min(id)`,
    { targetId, region },
  );
}
