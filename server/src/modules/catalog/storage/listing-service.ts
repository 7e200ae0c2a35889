import type { Database } from '../../../database/database.js';

/** The items that `provider` names as a creator's works and events. */
interface Listing {
  creatorId: string;
  provider: string;
  itemIds: string[];
}

/** Links the listed items to the creator. `newItemIds` are those that no earlier listing named. */
export async function addListedItems(
  database: Database,
  { creatorId, provider, itemIds }: Listing,
): Promise<{ isFirstListing: boolean; newItemIds: string[] }> {
  const { ProviderFetch } = database.models;
  const providerFetch = { targetId: creatorId, provider };
  const isFirstListing = (await ProviderFetch.count({ where: providerFetch })) === 0;
  if (isFirstListing) await ProviderFetch.create(providerFetch);

  const newItemIds = await database.selectJson<string[]>(
    `SELECT json_group_array(DISTINCT value) AS json FROM json_each($itemIds)
     WHERE value NOT IN (SELECT item_id FROM creator_items WHERE creator_id = $creatorId AND is_listed)`,
    { creatorId, itemIds },
  );
  await database.executeStatement(
    `INSERT OR REPLACE INTO creator_items (creator_id, item_id, is_listed)
     SELECT $creatorId, value, 1 FROM json_each($newItemIds)`,
    { creatorId, newItemIds },
  );
  return { isFirstListing, newItemIds };
}

/** Returns the creator's stored items from the same provider that are awaited but not in `listing`. */
export function listMissingItemIds(
  database: Database,
  listing: Listing,
  today: string,
): Promise<string[]> {
  return database.selectJson(
    `SELECT json_group_array(items.id) AS json
     FROM creator_items JOIN items ON items.id = creator_items.item_id
     WHERE creator_id = $creatorId AND items.provider = $provider
       AND lifecycle = 'active' AND items.id NOT IN (SELECT value FROM json_each($itemIds))
       AND coalesce((SELECT min(date) >= $today FROM releases WHERE releases.item_id = items.id),
         category = 'event')`,
    { ...listing, today },
  );
}
