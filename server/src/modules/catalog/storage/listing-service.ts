import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import type { ProviderWork } from '../../../providers/entries.js';
import { updateMaxReleaseDates } from '../releases/releases-sql.js';

const FEATURED_WORK_COUNT = 5;

/** The items that `provider` names as a creator's works and events. */
interface Listing {
  creatorId: string;
  provider: string;
  worksById: Map<string, ProviderWork>;
}

/** Picks a few of the creator's main works: the current ones, then those with the best scores. */
function getFeaturedIds({ worksById }: Listing): Set<string> {
  const featuredEntries = [...worksById]
    .filter(([, work]) => !work.isSupportingRole && work.lifecycle !== 'canceled')
    .sort(
      ([, left], [, right]) =>
        Number(!left.releases) - Number(!right.releases) || (right.score ?? 0) - (left.score ?? 0),
    )
    .slice(0, FEATURED_WORK_COUNT);
  return new Set(featuredEntries.map(([itemId]) => itemId));
}

/** Links the listed items to the creator. `newItemIds` are those that no earlier listing named. */
export async function addListedItems(
  database: Database,
  listing: Listing,
): Promise<{ isFirstListing: boolean; newItemIds: string[] }> {
  const { creatorId, provider, worksById } = listing;
  const { CreatorItem, ProviderFetch } = database.models;
  const providerFetch = { targetId: creatorId, provider };
  const isFirstListing = (await ProviderFetch.count({ where: providerFetch })) === 0;
  if (isFirstListing) await ProviderFetch.create(providerFetch);

  const storedRows = await CreatorItem.findAll({ where: { creatorId, isListed: true } });
  const storedRowsByItemId = new Map(storedRows.map((row) => [row.itemId, row]));
  const featuredIds = getFeaturedIds(listing);
  const changedRows = [...worksById].flatMap(([itemId, { role = null }]) => {
    const isFeatured = featuredIds.has(itemId);
    const stored = storedRowsByItemId.get(itemId);
    const isUnchanged = stored?.role === role && stored.isFeatured === isFeatured;
    return isUnchanged ? [] : { creatorId, itemId, isListed: true, role, isFeatured };
  });
  const changedIds = changedRows.map(({ itemId }) => itemId);
  await upsertRows(CreatorItem, changedRows);
  await updateMaxReleaseDates(database, changedIds);
  return { isFirstListing, newItemIds: changedIds.filter((id) => !storedRowsByItemId.has(id)) };
}

/** Unlinks the provider's items that the listing omits, unless it is empty. Returns their number. */
export async function removeOmittedItems(
  { models }: Database,
  { creatorId, provider, worksById }: Listing,
): Promise<number> {
  if (worksById.size === 0) return 0;
  const works = await models.CreatorItem.findAll({
    where: { creatorId, itemId: { [Op.notIn]: [...worksById.keys()] } },
    include: { association: 'item', attributes: [], where: { provider } },
  });
  return models.CreatorItem.destroy({
    where: { creatorId, itemId: works.map(({ itemId }) => itemId) },
  });
}

/** Returns the creator's unreleased items from the same provider that are not in the listing. */
export async function listMissingItemIds(
  { models }: Database,
  { creatorId, provider, worksById }: Listing,
  today: string,
): Promise<string[]> {
  const works = await models.CreatorItem.findAll({
    where: { creatorId, itemId: { [Op.notIn]: [...worksById.keys()] } },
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
