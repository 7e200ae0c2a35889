import type { Database } from '../../../database/database.js';
import type { CatalogEpisode } from './episodes.js';

/** Returns the episodes of `itemId` in viewing order. One import can read 500,000 of them. */
export function listCatalogEpisodes(database: Database, itemId: string): Promise<CatalogEpisode[]> {
  return database.selectJson(
    `SELECT json_group_array(
       json_object('id', id, 'season', season, 'number', number, 'title', title,
         'airDate', air_date, 'airsAt', airs_at)
       ORDER BY season, number) AS json
     FROM episodes WHERE item_id = $itemId AND deleted_at IS NULL`,
    { itemId },
  );
}
