import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import { HttpError } from '../../../http/errors.js';
import { pickByIds } from '../../../lib/collections.js';
import { omitReleasePreferences, type Viewer } from '../../../lib/viewer.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import type { ScheduledItem } from '../../catalog/releases/schedule.js';
import type { Schedule } from '../../catalog/releases/schemas.js';
import { isItemVisible } from '../../catalog/storage/policy.js';
import { findItem } from '../../catalog/storage/queries.js';
import { getFollowedIds } from '../follows/queries.js';
import type { CreatorSummary, ItemLabel, ItemSummary } from './schemas.js';

export const ITEM_LABEL_ATTRIBUTES = [
  'id',
  'category',
  'title',
  'subtitle',
  'coverUrl',
  'backdropUrl',
] satisfies (keyof ItemLabel)[];

/** Names no release, so that an item whose dates are not fetched never reads "Date TBA". */
function createPlaceholderSchedule(year: number | null, { today }: Viewer): Schedule {
  const isOut = year !== null && year < Number(today.slice(0, 4));
  return { status: isOut ? 'out_now' : 'coming_soon', latestRelease: null, nextRelease: null };
}

/** Returns a catalog item, or a custom item of `userId`. Omit `userId` where others are involved. */
export async function getItem(database: Database, itemId: string, userId?: string): Promise<Item> {
  const item = await findItem(database, itemId, userId);
  if (!item) throw new HttpError('not_found', `No item has id ${itemId}`);
  return item;
}

export function presentItemSummary(
  item: ScheduledItem,
  isFollowed: boolean,
  viewer: Viewer,
): ItemSummary {
  const { id, category, title, subtitle, coverUrl, backdropUrl, year, lifecycle, hasSchedule } =
    item;
  const { status, latestRelease, nextRelease } = hasSchedule
    ? item
    : createPlaceholderSchedule(year, viewer);
  const schedule = { hasSchedule, status, latestRelease, nextRelease };
  const label = { id, category, title, subtitle, coverUrl, backdropUrl };
  return { ...label, year, lifecycle, isFollowed, ...schedule, customItem: item.customItem };
}

/** Returns the labels in the order of `itemIds`, skipping unknown ids. */
export async function listItemLabels(database: Database, itemIds: string[]): Promise<ItemLabel[]> {
  if (itemIds.length === 0) return [];
  const labels = await database.models.Item.findAll({
    attributes: ITEM_LABEL_ATTRIBUTES,
    where: { id: itemIds },
    raw: true,
  });
  return pickByIds(labels, itemIds);
}

/** Like `listItemSummaries`, but with only the releases that count for the viewer. */
export async function listPersonalItemSummaries(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<ItemSummary[]> {
  const [items, followedIds] = await Promise.all([
    listScheduledItems(database, viewer, itemIds),
    getFollowedIds(database, viewer.userId, 'item', itemIds),
  ]);
  return items
    .filter((item) => isItemVisible(item, viewer.userId))
    .map((item) => presentItemSummary(item, followedIds.has(item.id), viewer));
}

/** Returns the summaries in the order of `itemIds`, skipping unknown ids. */
export function listItemSummaries(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<ItemSummary[]> {
  return listPersonalItemSummaries(database, omitReleasePreferences(viewer), itemIds);
}

export async function getItemSummariesById(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<Map<string, ItemSummary>> {
  const items = await listItemSummaries(database, viewer, [...new Set(itemIds)]);
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the summaries in the order of `creatorIds`, skipping unknown ids. */
export async function listCreatorSummaries(
  database: Database,
  { userId }: Viewer,
  creatorIds: string[],
): Promise<CreatorSummary[]> {
  if (creatorIds.length === 0) return [];
  const [creators, followedIds] = await Promise.all([
    database.models.Creator.findAll({ where: { id: creatorIds }, raw: true }),
    getFollowedIds(database, userId, 'creator', creatorIds),
  ]);
  return pickByIds(creators, creatorIds).map(({ id, kind, name, subtitle, imageUrl }) => ({
    id,
    kind,
    name,
    subtitle,
    imageUrl,
    isFollowed: followedIds.has(id),
  }));
}
