import type { Database } from '../../database/database.js';
import type { Item } from '../../database/models/catalog.js';
import { HttpError } from '../../http/errors.js';
import type { Viewer } from '../../lib/viewer.js';
import { getSchedule, type ScheduleSource } from '../releases/schedule.js';
import type { Schedule } from '../releases/schemas.js';
import { getViewerParameters } from '../releases/sql.js';
import type { CreatorSummary, ItemLabel, ItemSummary, Link } from './schemas.js';
import {
  CREATOR_SUMMARY_JSON_SQL,
  ITEM_LABEL_JSON_SQL,
  ITEM_SUMMARY_SOURCE_JSON_SQL,
} from './sql.js';

export type ItemSummarySource = ScheduleSource & Omit<ItemSummary, keyof Schedule>;

/** Names no release, so that a title whose dates are not fetched never reads "Date TBA". */
function createPlaceholderSchedule(year: number | null, { today }: Viewer): Schedule {
  const isOut = year !== null && year < Number(today.slice(0, 4));
  return { status: isOut ? 'out_now' : 'coming_soon', latestRelease: null, nextRelease: null };
}

export function createItemSummary(source: ItemSummarySource, viewer: Viewer): ItemSummary {
  const { id, category, title, subtitle, coverUrl, year, lifecycle, isFollowed, hasSchedule } =
    source;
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
    ...(hasSchedule ? getSchedule(source, viewer) : createPlaceholderSchedule(year, viewer)),
  };
}

export async function getItem(database: Database, itemId: string): Promise<Item> {
  const item = await database.models.Item.findByPk(itemId, { raw: true });
  if (!item) throw new HttpError('not_found', `No item has id ${itemId}`);
  return item;
}

/** Returns the labels in the order of `itemIds`, skipping unknown ids. */
export function listItemLabels(database: Database, itemIds: string[]): Promise<ItemLabel[]> {
  return database.selectJson(
    `SELECT json_group_array(${ITEM_LABEL_JSON_SQL}) AS json
     FROM json_each($itemIds) AS ids CROSS JOIN items ON items.id = ids.value`,
    { itemIds },
  );
}

/** Returns the summaries in the order of `itemIds`, skipping unknown ids. */
export async function listItemSummaries(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<ItemSummary[]> {
  const sources = await database.selectJson<ItemSummarySource[]>(
    `SELECT json_group_array(${ITEM_SUMMARY_SOURCE_JSON_SQL}) AS json
     FROM json_each($itemIds) AS ids CROSS JOIN items ON items.id = ids.value`,
    { ...getViewerParameters(viewer), itemIds },
  );
  return sources.map((source) => createItemSummary(source, viewer));
}

/** Returns the summaries in the order of `creatorIds`, skipping unknown ids. */
export function listCreatorSummaries(
  database: Database,
  { userId }: Viewer,
  creatorIds: string[],
): Promise<CreatorSummary[]> {
  return database.selectJson(
    `SELECT json_group_array(${CREATOR_SUMMARY_JSON_SQL}) AS json
     FROM json_each($creatorIds) AS ids CROSS JOIN creators ON creators.id = ids.value`,
    { userId, creatorIds },
  );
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
