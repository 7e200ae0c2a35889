import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { listItemSummaries } from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';

/** Returns the providers' popular items that have a date ahead and that the viewer does not track. */
export async function listPopularItems(
  database: Database,
  viewer: Viewer,
  limit: number,
): Promise<ItemSummary[]> {
  const popularItems = await database.models.PopularItem.findAll({
    attributes: ['itemId'],
    order: ['position', 'provider'],
    raw: true,
  });
  const itemIds = popularItems.map(({ itemId }) => itemId);
  const trackedItems = await listTrackedItems(database, [viewer.userId], { itemIds });
  const trackedIds = new Set(trackedItems.map(({ itemId }) => itemId));
  const untrackedIds = itemIds.filter((itemId) => !trackedIds.has(itemId));
  const items = await listItemSummaries(database, viewer, untrackedIds);
  return items
    .filter((item) => item.nextRelease?.date && (item.category === 'tv' || !item.latestRelease))
    .slice(0, limit);
}
