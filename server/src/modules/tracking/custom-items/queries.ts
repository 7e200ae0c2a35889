import type { Database } from '../../../database/database.js';
import type { CustomItem } from '../../../database/models/custom-items.js';
import { HttpError } from '../../../http/errors.js';
import type { Category } from '../../../lib/catalog-enums.js';
import { normalizeTitle } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import { getItemSummariesById } from '../items/queries.js';
import type { CustomItemMatch } from '../items/schemas.js';

const MAX_LISTED_COUNT = 10;

export type CustomItemKey = Pick<CustomItem, 'id' | 'userId'>;

/** Throws the same `not_found` for an unknown id, a catalog item and another user's item. */
export async function getCustomItem(
  { models }: Database,
  { id, userId }: CustomItemKey,
): Promise<CustomItem> {
  const customItem = await models.CustomItem.findOne({ where: { id, userId } });
  if (!customItem) throw new HttpError('not_found', `The user has no custom item with id ${id}`);
  return customItem.get();
}

export async function getCustomItemIds({ models }: Database, userId: string): Promise<Set<string>> {
  const rows = await models.CustomItem.findAll({
    attributes: ['id'],
    where: { userId },
    raw: true,
  });
  return new Set(rows.map(({ id }) => id));
}

/** Whether the owner follows, has marked or loves the item. */
export async function isCustomItemTracked(
  { models }: Database,
  { id, userId }: CustomItemKey,
): Promise<boolean> {
  const rowCounts = [
    await models.Follow.count({ where: { userId, targetId: id, isFollowed: true } }),
    await models.ItemMark.count({ where: { userId, itemId: id } }),
    await models.ItemLove.count({ where: { userId, itemId: id } }),
  ];
  return rowCounts.some((rowCount) => rowCount > 0);
}

/** Returns the custom items of `userId` whose title contains `query`. */
export async function searchCustomItems(
  { models }: Database,
  userId: string,
  query: string,
  category?: Category,
): Promise<CatalogTarget[]> {
  const text = normalizeTitle(query);
  if (text === '') return [];
  const items = await models.Item.findAll({
    attributes: ['id', 'normalizedTitle'],
    where: { ownerId: userId, ...(category && { category }) },
    order: ['normalizedTitle'],
    raw: true,
  });
  // SQL's LIKE would read "%" and "_" in `text` as wildcards.
  return items
    .filter(({ normalizedTitle }) => normalizedTitle.includes(text))
    .slice(0, MAX_LISTED_COUNT)
    .map(({ id }) => ({ targetType: 'item', id }));
}

/** Returns the viewer's oldest open offers, or only the one for `customId`. */
export async function listCustomItemMatches(
  database: Database,
  viewer: Viewer,
  customId?: string,
): Promise<CustomItemMatch[]> {
  const matches = await database.models.CustomItemMatch.findAll({
    where: { isDeclined: false, ...(customId && { customId }) },
    include: {
      association: 'customItem',
      attributes: [],
      where: { userId: viewer.userId, isSearchEnabled: true },
    },
    order: ['createdAt', 'customId'],
    limit: MAX_LISTED_COUNT,
  });
  const itemIds = matches.flatMap((match) => [match.customId, match.itemId]);
  const itemsById = await getItemSummariesById(database, viewer, itemIds);
  return matches.flatMap((match) => {
    const item = itemsById.get(match.itemId);
    const customItem = itemsById.get(match.customId);
    return customItem && item ? { customItem, item } : [];
  });
}
