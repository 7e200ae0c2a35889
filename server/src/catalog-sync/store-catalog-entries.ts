import type { AppContext } from '../context.js';
import { getEarliestToday } from '../modules/catalog/releases/release.js';
import {
  createOfferChanges,
  detectItemChanges,
} from '../modules/catalog/changes/detect-changes.js';
import { detectMigratedMovieChanges } from '../modules/catalog/changes/migrated-movie-changes.js';
import { recordChanges } from '../modules/catalog/changes/service.js';
import { storeCreators } from '../modules/catalog/storage/creator-service.js';
import type { EntrySource } from '../modules/catalog/storage/entry-source.js';
import { storeItems } from '../modules/catalog/storage/item-service.js';
import { isAffectingAlerts } from '../modules/catalog/storage/item-update.js';
import { listFollowerIds, type CatalogTarget } from '../modules/catalog/storage/queries.js';
import { setSearchedAt } from '../modules/catalog/storage/search-index-service.js';
import { resetNextAlertAt } from '../modules/accounts/users/service.js';
import type { ProviderCreator, ProviderEntry, ProviderItem } from '../providers/entries.js';

/** Has the alerts of those who follow one of `targetIds`, or a creator of one, planned again. */
export async function replanFollowerAlerts(
  { database }: AppContext,
  targetIds: string[],
): Promise<void> {
  if (targetIds.length === 0) return;
  await resetNextAlertAt(database, await listFollowerIds(database, targetIds));
}

/** Stores `creators` and returns their ids. Call it inside a write transaction. */
export async function storeProviderCreators(
  context: AppContext,
  source: EntrySource,
  creators: ProviderCreator[],
): Promise<string[]> {
  const { creatorIds, survivorIds } = await storeCreators(context, source, creators);
  await replanFollowerAlerts(context, survivorIds);
  return creatorIds;
}

/** Stores `items` and records how they differ from the provider's previous answer. Returns their ids. */
export function storeProviderItems(
  context: AppContext,
  source: EntrySource,
  items: ProviderItem[],
): Promise<string[]> {
  const { database, clock } = context;
  return database.runWriteTransaction(async () => {
    const stored = await storeItems(context, source, items);
    const today = getEarliestToday(clock.getNow());
    const itemChanges = stored.updates.flatMap(({ entry, before, after }) => {
      if (!before) return [];
      if (!before.fetchedProviders.includes(source.provider)) {
        return { itemId: entry.id, changes: detectMigratedMovieChanges(before, after, today) };
      }
      const newOffers = stored.newOffers.filter(({ itemId }) => itemId === entry.id);
      const changes = [
        ...detectItemChanges(before, after, today),
        ...createOfferChanges(newOffers),
      ];
      const trailerUrl = stored.newTrailerUrlsByItemId.get(entry.id);
      if (trailerUrl && before.item.detailsFetchedAt !== null) {
        changes.push({ kind: 'trailer', trailerUrl });
      }
      return { itemId: entry.id, changes };
    });
    await recordChanges(context, itemChanges);
    const changedIds = stored.updates.filter(isAffectingAlerts).map(({ entry }) => entry.id);
    await replanFollowerAlerts(context, [
      ...changedIds,
      ...new Set(stored.newOffers.map(({ itemId }) => itemId)),
      ...stored.presaleItemIds,
      ...stored.survivorIds,
    ]);
    return stored.itemIds;
  });
}

/** Stores search results as summaries and returns their targets in the same order. */
export async function storeSummaries(
  context: AppContext,
  provider: string,
  entries: ProviderEntry[],
): Promise<CatalogTarget[]> {
  if (entries.length === 0) return [];
  const source: EntrySource = { provider, depth: 'summary' };
  const items = entries.filter((entry) => entry.targetType === 'item');
  const creators = entries.filter((entry) => entry.targetType === 'creator');
  const { database, clock } = context;
  const idsByType = await database.runWriteTransaction(async () => {
    const creatorIds = await storeProviderCreators(context, source, creators);
    const itemIds = await storeProviderItems(context, source, items);
    await setSearchedAt(database, [...creatorIds, ...itemIds], clock.getNow());
    return { creator: creatorIds, item: itemIds };
  });
  return entries.flatMap(({ targetType }) => {
    const id = idsByType[targetType].shift();
    return id ? { targetType, id } : [];
  });
}
