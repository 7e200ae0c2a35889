import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createTrackedItemsSql } from '../../tracking/follows/sql.js';
import { listItemSummaries } from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';

// Restricting the follows to those that can lead to a popular item keeps a long list out of the scan.
const TRACKED_POPULAR_ITEMS_SQL = createTrackedItemsSql({
  followConditionSql: `follows.user_id = $userId AND follows.target_id IN (
    SELECT item_id FROM popular_items
    UNION ALL SELECT creator_id FROM popular_items CROSS JOIN creator_items USING (item_id))`,
});

/** Returns the providers' popular items that have a date ahead and are not in the viewer's brief. */
export async function listPopularItems(
  database: Database,
  viewer: Viewer,
  limit: number,
): Promise<ItemSummary[]> {
  const itemIds = await database.selectJson<string[]>(
    `SELECT json_group_array(item_id ORDER BY position, provider) AS json FROM popular_items
     WHERE item_id NOT IN (SELECT item_id FROM (${TRACKED_POPULAR_ITEMS_SQL}))`,
    { userId: viewer.userId },
  );
  const items = await listItemSummaries(database, viewer, itemIds);
  return items
    .filter((item) => item.nextRelease?.date && (item.category === 'tv' || !item.latestRelease))
    .slice(0, limit);
}
