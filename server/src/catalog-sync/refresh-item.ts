import { Op } from 'sequelize';

import type { AppContext } from '../context.js';
import { splitIntoChunks } from '../lib/collections.js';
import { getEarliestToday, isUpcoming } from '../modules/catalog/releases/release.js';
import { recordChanges } from '../modules/catalog/changes/service.js';
import { locateVenues } from '../modules/catalog/events/venues.js';
import {
  listItemReferences,
  type StoredReference,
} from '../modules/catalog/refresh/reference-queries.js';
import { findItem } from '../modules/catalog/storage/queries.js';
import { getItemSnapshots } from '../modules/catalog/storage/snapshot-queries.js';
import type { CatalogProvider, ProviderRequestOptions } from '../providers/catalog-provider.js';
import type { ItemReference, ProviderItem, ProviderItemExtras } from '../providers/entries.js';
import { callProviders, mapConcurrently } from './provider-calls.js';
import { createFailedOutcome, refreshIndividually } from './refresh-individually.js';
import { replanFollowerAlerts, storeProviderItems } from './store-catalog-entries.js';

/** Keeps a transaction short, because users' writes wait for it. */
const ITEMS_PER_TRANSACTION = 10;

interface ItemOutcome {
  targetId: string;
  /** `missing`: the item is unreleased and its own address gave 404. */
  status: 'fetched' | 'unknown' | 'failed' | 'missing';
  item?: ProviderItem;
}

/** Providers drop past events and merge old records, so a 404 matters only for an unreleased item. */
export async function isItemUnreleased(
  { database, clock }: AppContext,
  itemId: string,
): Promise<boolean> {
  const snapshot = (await getItemSnapshots(database, [itemId])).get(itemId);
  if (snapshot?.item.lifecycle !== 'active') return false;
  const { item, releases } = snapshot;
  if (item.startsAt !== null && item.startsAt <= clock.getNow()) return false;

  const today = getEarliestToday(clock.getNow());
  return (
    releases.length === 0 || releases.some((row) => row.date === null || isUpcoming(row, today))
  );
}

export function unlistItem(context: AppContext, itemId: string): Promise<void> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    // A concurrent refresh of the item's creator can have unlisted it already.
    if (!(await isItemUnreleased(context, itemId))) return;

    await database.models.Item.update({ lifecycle: 'unlisted' }, { where: { id: itemId } });
    await recordChanges(context, [{ itemId, changes: [{ kind: 'unlisted' }] }]);
    await replanFollowerAlerts(context, [itemId]);
  });
}

/** The stored ids tie the answer to this item even when the provider has redirected its own id. */
function createFetchedOutcome(
  { targetId, reference }: StoredReference<ItemReference>,
  fields: ProviderItemExtras,
): ItemOutcome {
  const { title, category } = reference;
  const externalIds = [...fields.externalIds, ...reference.externalIds];
  const item: ProviderItem = { targetType: 'item', title, ...fields, category, externalIds };
  return { targetId, status: 'fetched', item };
}

/** An item that another provider dates is not missing. */
async function isItemMissing(
  context: AppContext,
  provider: string,
  itemId: string,
): Promise<boolean> {
  const otherReleaseCount = await context.database.models.Release.count({
    where: { itemId, provider: { [Op.ne]: provider } },
  });
  return otherReleaseCount === 0 && isItemUnreleased(context, itemId);
}

async function fetchSingleItem(
  context: AppContext,
  provider: CatalogProvider,
  stored: StoredReference<ItemReference>,
  options: ProviderRequestOptions,
): Promise<ItemOutcome> {
  const { targetId, reference } = stored;
  // Stored extras would mark the item's details as fetched, so they wait for the next attempt.
  const isAwaitingDetails =
    provider.fetchItemExtras !== undefined &&
    (await findItem(context.database, targetId))?.detailsFetchedAt === null;
  const { values, failedProviders, isNotFound } = await callProviders(
    context,
    [provider],
    async () => {
      const item = await provider.fetchItem(reference, options);
      if (item || isAwaitingDetails || !provider.fetchItemExtras) return item;
      return provider.fetchItemExtras(reference, options);
    },
  );
  if (values[0]) return createFetchedOutcome(stored, values[0]);
  if (failedProviders.length > 0 || (isAwaitingDetails && !isNotFound)) {
    return createFailedOutcome(stored);
  }
  const isMissing = isNotFound && (await isItemMissing(context, provider.name, targetId));
  return { targetId, status: isMissing ? 'missing' : 'unknown' };
}

/** Stores the items of `outcomes` in one transaction. If that fails, so have they all. */
async function storeOutcomes(
  context: AppContext,
  provider: CatalogProvider,
  outcomes: ItemOutcome[],
): Promise<ItemOutcome[]> {
  const fetchedItems = outcomes.flatMap(({ item }) => item ?? []);
  if (fetchedItems.length === 0) return outcomes;
  const items = await locateVenues(context.database, fetchedItems);
  const { failedProviders } = await callProviders(context, [provider], () =>
    storeProviderItems(context, { provider: provider.name, depth: 'details' }, items),
  );
  return failedProviders.length > 0 ? outcomes.map(createFailedOutcome) : outcomes;
}

/** Fetches and stores the details that `provider` has of each of `itemIds`. */
export async function refreshItems(
  context: AppContext,
  provider: CatalogProvider,
  itemIds: string[],
  options: ProviderRequestOptions,
): Promise<ItemOutcome[]> {
  if (itemIds.length === 0) return [];
  const storedItems = await listItemReferences(context.database, itemIds);
  const references = storedItems.map(({ reference }) => reference);
  const batch = await callProviders(context, [provider], async () =>
    references.length > 1 ? provider.fetchItems?.(references, options) : null,
  );
  if (batch.failedProviders.length > 0) {
    return refreshIndividually(storedItems, (id) => refreshItems(context, provider, [id], options));
  }

  const outcomes: ItemOutcome[] = [];
  for (const chunk of splitIntoChunks([...storedItems.entries()], ITEMS_PER_TRANSACTION)) {
    const fetchedOutcomes = await mapConcurrently(chunk, async ([index, stored]) => {
      const item = batch.values[0]?.[index];
      return item
        ? createFetchedOutcome(stored, item)
        : fetchSingleItem(context, provider, stored, options);
    });
    outcomes.push(...(await storeOutcomes(context, provider, fetchedOutcomes)));
  }
  return outcomes;
}
