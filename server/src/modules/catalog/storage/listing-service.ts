import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { updateMaxReleaseDates } from '../releases/releases-sql.js';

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
  const { CreatorItem, ProviderFetch } = database.models;
  const providerFetch = { targetId: creatorId, provider };
  const isFirstListing = (await ProviderFetch.count({ where: providerFetch })) === 0;
  if (isFirstListing) await ProviderFetch.create(providerFetch);

  const listedWorks = await CreatorItem.findAll({ where: { creatorId, isListed: true } });
  const listedIds = new Set(listedWorks.map(({ itemId }) => itemId));
  const newItemIds = [...new Set(itemIds)].filter((itemId) => !listedIds.has(itemId));
  const rows = newItemIds.map((itemId) => ({ creatorId, itemId, isListed: true }));
  await upsertRows(CreatorItem, rows);
  await updateMaxReleaseDates(database, newItemIds);
  return { isFirstListing, newItemIds };
}

/** Returns the creator's unreleased items from the same provider that are not in the listing. */
export async function listMissingItemIds(
  { models }: Database,
  { creatorId, provider, itemIds }: Listing,
  today: string,
): Promise<string[]> {
  const works = await models.CreatorItem.findAll({
    where: { creatorId, itemId: { [Op.notIn]: itemIds } },
    include: {
      association: 'item',
      where: { provider, lifecycle: 'active' },
      include: ['releases'],
    },
  });
  return works
    .filter(({ item }) => {
      const [firstDate] = item.releases.flatMap(({ date }) => date ?? []).sort();
      return firstDate ? firstDate >= today : item.category === 'event';
    })
    .map(({ itemId }) => itemId);
}
