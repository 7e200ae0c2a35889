import type { AppContext } from '../context.js';
import { getEarliestToday } from '../modules/catalog/changes/date-change.js';
import { detectAnnouncement } from '../modules/catalog/changes/detect-changes.js';
import { recordChanges } from '../modules/catalog/changes/service.js';
import { locateVenues } from '../modules/catalog/events/venues.js';
import { addListedItems, listMissingItemIds } from '../modules/catalog/storage/listing-service.js';
import { listExternalIds, resolveMergedId } from '../modules/catalog/storage/queries.js';
import { getItemSnapshots } from '../modules/catalog/storage/snapshot-queries.js';
import { callProviders } from './provider-calls.js';
import type {
  CatalogProvider,
  ProviderCreatorDetails,
  ProviderRequestOptions,
} from '../providers/catalog-provider.js';
import { refreshItem, unlistItem } from './refresh-item.js';
import {
  replanFollowerAlerts,
  storeProviderCreators,
  storeProviderItems,
} from './store-catalog-entries.js';

async function announceItems(context: AppContext, itemIds: string[], today: string): Promise<void> {
  const snapshots = await getItemSnapshots(context.database, itemIds);
  await recordChanges(
    context,
    [...snapshots].map(([itemId, snapshot]) => ({
      itemId,
      changes: detectAnnouncement(snapshot, today),
    })),
  );
}

/** Stores one provider's listing. Returns the ids of the unreleased items that it no longer names. */
function storeListing(
  context: AppContext,
  provider: string,
  requestedId: string,
  { creator, items }: ProviderCreatorDetails,
): Promise<string[]> {
  const { database, clock } = context;
  return database.runWriteTransaction(async () => {
    await storeProviderCreators(context, { provider, depth: 'details' }, [creator]);
    const itemIds = await storeProviderItems(context, { provider, depth: 'listing' }, items);
    const listing = { provider, itemIds, creatorId: await resolveMergedId(database, requestedId) };
    const today = getEarliestToday(clock.getNow());

    const { isFirstListing, newItemIds } = await addListedItems(database, listing);
    if (!isFirstListing) await announceItems(context, newItemIds, today);
    await replanFollowerAlerts(context, newItemIds);
    return listMissingItemIds(database, listing, today);
  });
}

async function fetchListing(
  context: AppContext,
  provider: CatalogProvider,
  requestedId: string,
  options: ProviderRequestOptions,
): Promise<string[] | null> {
  if (!provider.fetchCreator) return null;
  const { database } = context;
  const creatorId = await resolveMergedId(database, requestedId);
  const { kind, name } = await database.models.Creator.findByPk(creatorId, { rejectOnEmpty: true });
  const storedIds = await listExternalIds(database, creatorId);
  const details = await provider.fetchCreator({ kind, name, externalIds: storedIds }, options);
  if (!details) return null;

  const creator = {
    ...details.creator,
    externalIds: [...details.creator.externalIds, ...storedIds],
  };
  const items = await locateVenues(database, details.items);
  return storeListing(context, provider.name, creatorId, { creator, items });
}

/** Fetches and stores a creator's works and events. Returns whether a provider failed. */
export async function refreshCreator(
  context: AppContext,
  creatorId: string,
  options: ProviderRequestOptions,
): Promise<boolean> {
  let hasFailed = false;
  // In order, because one provider's answer can hold the id that the next one needs.
  for (const provider of context.catalogProviders) {
    const { values, failedProviders } = await callProviders(context, [provider], () =>
      fetchListing(context, provider, creatorId, options),
    );
    if (failedProviders.length > 0) hasFailed = true;
    // A listing can be partial, so only an item's own address can confirm that it is gone.
    for (const missingItemId of values.flat()) {
      const outcome = await refreshItem(context, missingItemId, options);
      if (outcome === 'missing') await unlistItem(context, missingItemId);
      if (outcome === 'failed') hasFailed = true;
    }
  }
  return hasFailed;
}
