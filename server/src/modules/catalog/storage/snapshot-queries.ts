import type { Database } from '../../../database/database.js';
import type { Episode, Item, StoredRelease } from '../../../database/models/catalog.js';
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
  const { Item, Episode, ProviderFetch, Release } = database.models;
  const [items, episodes, fetches, releaseRows] = await Promise.all([
    Item.findAll({ where: { id: itemIds }, raw: true }),
    Episode.findAll({ where: { itemId: itemIds }, raw: true }),
    ProviderFetch.findAll({ where: { targetId: itemIds }, raw: true }),
    Release.findAll({ attributes: { exclude: ['id'] }, where: { itemId: itemIds }, order: ['id'] }),
  ]);
  const releases = releaseRows.map((row) => row.get());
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
