import type { AppContext } from '../context.js';
import type { RefreshSchedule } from '../database/models/refresh.js';
import { groupBy } from '../lib/collections.js';
import { DAY_MS } from '../lib/time.js';
import { getEarliestToday } from '../modules/catalog/releases/release.js';
import { detectAnnouncement } from '../modules/catalog/changes/detect-changes.js';
import { recordChanges } from '../modules/catalog/changes/service.js';
import { locateVenues } from '../modules/catalog/events/venues.js';
import {
  listCreatorReferences,
  type StoredReference,
} from '../modules/catalog/refresh/reference-queries.js';
import type { RefreshOutcome } from '../modules/catalog/refresh/service.js';
import {
  addListedItems,
  listMissingItemIds,
  removeOmittedItems,
} from '../modules/catalog/storage/listing-service.js';
import { resolveMergedId } from '../modules/catalog/storage/queries.js';
import { getItemSnapshots } from '../modules/catalog/storage/snapshot-queries.js';
import type { CatalogProvider, ProviderRequestOptions } from '../providers/catalog-provider.js';
import type {
  CreatorReference,
  ProviderCreatorDetails,
  ProviderWork,
} from '../providers/entries.js';
import { callProviders, mapConcurrently } from './provider-calls.js';
import { refreshIndividually } from './refresh-individually.js';
import { isItemUnreleased, refreshItems, unlistItem } from './refresh-item.js';
import {
  replanFollowerAlerts,
  storeProviderCreators,
  storeProviderItems,
} from './store-catalog-entries.js';

/** A revision covers neither older works nor links, so those are fetched at this age. */
const MAX_LISTING_AGE_MS = 28 * DAY_MS;

/** A target to refresh, with its schedule if the refresh job is the caller. */
export type RefreshRequest = Pick<RefreshSchedule, 'targetType' | 'targetId'> &
  Partial<RefreshSchedule>;

interface ListingRequest extends StoredReference<CreatorReference> {
  /** The listing, if a batch query has returned it. */
  details?: ProviderCreatorDetails;
}

async function announceItems(
  context: AppContext,
  creatorId: string,
  itemIds: string[],
  today: string,
): Promise<void> {
  const snapshots = await getItemSnapshots(context.database, itemIds);
  await recordChanges(
    context,
    [...snapshots].map(([itemId, snapshot]) => ({
      itemId,
      changes: detectAnnouncement(snapshot, creatorId, today),
    })),
  );
}

/** Returns `works` by stored id. One without its releases is a summary, and no base for News. */
async function storeWorks(
  context: AppContext,
  provider: string,
  works: ProviderWork[],
): Promise<Map<string, ProviderWork>> {
  const worksById = new Map<string, ProviderWork>();
  for (const [depth, group] of groupBy(works, (work) => (work.releases ? 'listing' : 'summary'))) {
    const itemIds = await storeProviderItems(context, { provider, depth }, group);
    for (const [index, work] of group.entries()) {
      const itemId = itemIds[index];
      if (itemId) worksById.set(itemId, work);
    }
  }
  return worksById;
}

/** Stores one provider's listing. Returns the ids of the unreleased items that it no longer names. */
function storeListing(
  context: AppContext,
  provider: string,
  requestedId: string,
  { creator, items, isExhaustive }: ProviderCreatorDetails,
): Promise<string[]> {
  const { database, clock } = context;
  return database.runWriteTransaction(async () => {
    await storeProviderCreators(context, { provider, depth: 'details' }, [creator]);
    const worksById = await storeWorks(context, provider, items);
    const creatorId = await resolveMergedId(database, requestedId);
    const listing = { provider, worksById, creatorId };
    const today = getEarliestToday(clock.getNow());

    const { isFirstListing, newItemIds } = await addListedItems(database, listing);
    if (!isFirstListing) await announceItems(context, creatorId, newItemIds, today);
    const removedCount = isExhaustive ? await removeOmittedItems(database, listing) : 0;
    if (newItemIds.length + removedCount > 0) await replanFollowerAlerts(context, [creatorId]);
    return listMissingItemIds(database, listing, today);
  });
}

/** A listing can be partial, so only an item's own address can confirm that it is gone. */
async function unlistMissingItems(
  context: AppContext,
  provider: CatalogProvider,
  itemIds: string[],
  options: ProviderRequestOptions,
): Promise<'fetched' | 'failed'> {
  for (const itemId of itemIds) {
    if (!(await isItemUnreleased(context, itemId))) continue;
    const [outcome] = await refreshItems(context, provider, [itemId], options);
    if (outcome?.status === 'failed') return 'failed';
    if (outcome?.status === 'missing') await unlistItem(context, itemId);
  }
  return 'fetched';
}

/** A listing that lacks pages is stored, but counts as failed so that it is fetched again. */
async function refreshListing(
  context: AppContext,
  provider: CatalogProvider,
  { targetId, reference, details }: ListingRequest,
  options: ProviderRequestOptions,
): Promise<RefreshOutcome['status']> {
  const { values, failedProviders } = await callProviders(context, [provider], async () => {
    const result = { isPartial: false };
    const onPartialResult = (): void => {
      result.isPartial = true;
    };
    const listing =
      details ?? (await provider.fetchCreator?.(reference, { ...options, onPartialResult }));
    if (!listing) return null;

    const externalIds = [...listing.creator.externalIds, ...reference.externalIds];
    const missingItemIds = await storeListing(context, provider.name, targetId, {
      ...listing,
      creator: { ...listing.creator, externalIds },
      items: await locateVenues(context.database, listing.items),
    });
    return result.isPartial
      ? 'failed'
      : unlistMissingItems(context, provider, missingItemIds, options);
  });
  return values[0] ?? (failedProviders.length > 0 ? 'failed' : 'unknown');
}

/** Fetches and stores the works and events that `provider` lists for one creator. */
export async function refreshCreator(
  context: AppContext,
  provider: CatalogProvider,
  creatorId: string,
  options: ProviderRequestOptions,
): Promise<RefreshOutcome['status']> {
  const [stored] = await listCreatorReferences(context.database, [creatorId]);
  return stored ? refreshListing(context, provider, stored, options) : 'unknown';
}

/** An alert relies on a full fetch, because the search index behind a batch query can lag. */
function isUnchanged(request: RefreshRequest, revision: string, now: number): boolean {
  return (
    request.revision === revision &&
    (request.confirmAt ?? Infinity) > now &&
    now - (request.fetchedAt ?? 0) < MAX_LISTING_AGE_MS
  );
}

/** Refreshes the creators of `requests`, except those that a batch query shows to be unchanged. */
export async function refreshCreators(
  context: AppContext,
  provider: CatalogProvider,
  requests: RefreshRequest[],
  options: ProviderRequestOptions,
): Promise<RefreshOutcome[]> {
  if (requests.length === 0) return [];
  const requestsById = new Map(requests.map((request) => [request.targetId, request]));
  const creators = await listCreatorReferences(context.database, [...requestsById.keys()]);
  const references = creators.map(({ reference }) => reference);
  const batch = await callProviders(context, [provider], async () =>
    references.length > 1 ? provider.checkCreators?.(references, options) : null,
  );
  if (batch.failedProviders.length > 0) {
    return refreshIndividually(creators, async (targetId) => [
      { targetId, status: await refreshCreator(context, provider, targetId, options) },
    ]);
  }

  return mapConcurrently(creators, async (creator, index): Promise<RefreshOutcome> => {
    const { targetId } = creator;
    const { revision, details } = batch.values[0]?.[index] ?? {};
    const request = requestsById.get(targetId);
    const status =
      request && revision && isUnchanged(request, revision, context.clock.getNow())
        ? 'unchanged'
        : await refreshListing(context, provider, { ...creator, details }, options);
    return { targetId, status, revision };
  });
}
