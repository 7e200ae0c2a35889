import type { Database } from '../../../database/database.js';
import type { Episode, Item, StoredRelease } from '../../../database/models/catalog.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import { groupBy } from '../../../lib/collections.js';

/** An item with everything that decides its dates. */
export interface ItemSnapshot {
  item: Item;
  releases: Omit<StoredRelease, 'id'>[];
  /** Includes soft-deleted episodes. */
  episodes: Episode[];
  /** The providers that have described the item in full. */
  fetchedProviders: string[];
}

export async function getItemSnapshots(
  database: Database,
  itemIds: string[],
): Promise<Map<string, ItemSnapshot>> {
  const { Item, Episode, ProviderFetch } = database.models;
  const [items, episodes, fetches, releases] = await Promise.all([
    Item.findAll({ where: { id: itemIds }, raw: true }),
    Episode.findAll({ where: { itemId: itemIds }, raw: true }),
    ProviderFetch.findAll({ where: { targetId: itemIds }, raw: true }),
    database.selectJson<ItemSnapshot['releases']>(
      `SELECT json_group_array(json_object('itemId', item_id, 'provider', provider, 'type', type,
         'region', region, 'platform', platform, 'season', season, 'date', date,
         'datePrecision', date_precision, 'isEarliest', ${createJsonBooleanSql('is_earliest')})
         ORDER BY id) AS json
       FROM releases WHERE item_id IN (SELECT value FROM json_each($itemIds))`,
      { itemIds },
    ),
  ]);
  const releasesByItemId = groupBy(releases, (release) => release.itemId);
  const episodesByItemId = groupBy(episodes, (episode) => episode.itemId);
  const fetchesByItemId = groupBy(fetches, (row) => row.targetId);
  return new Map(
    items.map((item) => [
      item.id,
      {
        item,
        releases: releasesByItemId.get(item.id) ?? [],
        episodes: episodesByItemId.get(item.id) ?? [],
        fetchedProviders: fetchesByItemId.get(item.id)?.map((row) => row.provider) ?? [],
      },
    ]),
  );
}
