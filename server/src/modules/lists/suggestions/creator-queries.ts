import type { Database } from '../../../database/database.js';
import type { CreatorKind } from '../../../lib/catalog-enums.js';

interface StaleCreatorQuery {
  kind: CreatorKind;
  /** Epoch milliseconds. */
  fetchedBefore: number;
  limit: number;
}

/**
 * Returns creators of loved items whose works were never fetched, or last before `fetchedBefore`.
 * The order is random, so that creators whose fetch keeps failing cannot fill `limit` every time.
 */
export function listStaleLovedCreatorIds(
  database: Database,
  query: StaleCreatorQuery,
): Promise<string[]> {
  return database.selectJson(
    `SELECT json_group_array(id) AS json FROM (
       SELECT id FROM creators
       WHERE kind = $kind AND coalesce(details_fetched_at, 0) < $fetchedBefore AND EXISTS (
         SELECT 1 FROM creator_items CROSS JOIN item_loves USING (item_id)
         WHERE creator_id = creators.id AND is_loved)
       ORDER BY random() LIMIT $limit)`,
    { ...query },
  );
}
