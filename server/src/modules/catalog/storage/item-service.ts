import { isDeepStrictEqual } from 'node:util';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { groupBy } from '../../../lib/collections.js';
import type { ProviderItem } from '../../../providers/entries.js';
import { updateMaxReleaseDates } from '../releases/releases-sql.js';
import { storeCreators } from './creator-service.js';
import { stripNul, type EntrySource } from './entry-source.js';
import { storeItemFacts } from './fact-service.js';
import { identifyEntries } from './identity-service.js';
import type { IdentifiedItem } from './item-row.js';
import { createItemUpdate, type ItemUpdate } from './item-update.js';
import { storeLinks, storeTrailers } from './link-service.js';
import type { OfferRow } from './offer-rows.js';
import { storeOffers } from './offer-service.js';
import { storePresales } from './presale-service.js';
import { updateSearchIndex } from './search-index-service.js';
import { getItemSnapshots } from './snapshot-queries.js';

interface StoredItems {
  /** The stored id of each received item. */
  itemIds: string[];
  /** The items and creators into which a duplicate was merged. */
  survivorIds: string[];
  updates: ItemUpdate[];
  /** The events whose presales changed. */
  presaleItemIds: string[];
  newOffers: OfferRow[];
  newTrailerUrlsByItemId: Map<string, string>;
}

/** Entries of one response that are the same item pool their dates, so that the earliest counts. */
function combineDuplicates(entries: IdentifiedItem[]): IdentifiedItem[] {
  return [...groupBy(entries, (entry) => entry.id).values()].map((duplicates) =>
    duplicates.length === 1
      ? duplicates[0]
      : { ...duplicates[0], releases: duplicates.flatMap((entry) => entry.releases ?? []) },
  );
}

async function writeUpdates(database: Database, updates: ItemUpdate[]): Promise<void> {
  const { Item, Release, Episode } = database.models;
  const changedItems = updates
    .filter(({ before, after }) => !isDeepStrictEqual(before?.item, after.item))
    .map(({ after }) => after.item);
  await upsertRows(Item, changedItems);
  await updateSearchIndex(database, changedItems);

  const redatedIds = updates.flatMap((update) => (update.changedReleases ? update.entry.id : []));
  if (redatedIds.length > 0) await Release.destroy({ where: { itemId: redatedIds } });
  await Release.bulkCreate(updates.flatMap((update) => update.changedReleases ?? []));
  await upsertRows(
    Episode,
    updates.flatMap((update) => update.changedEpisodes),
  );
}

/** Returns the ids of the creators into which a duplicate was merged. */
async function linkCreators(
  context: AppContext,
  provider: string,
  entries: IdentifiedItem[],
): Promise<string[]> {
  const credits = entries.flatMap(({ id, creators = [] }) =>
    creators.map((creator) => ({ itemId: id, creator })),
  );
  const creators = credits.map((credit) => credit.creator);
  const source: EntrySource = { provider, depth: 'summary' };
  const { creatorIds, survivorIds } = await storeCreators(context, source, creators);
  const rows = credits.flatMap(({ itemId }, index) => {
    const creatorId = creatorIds[index];
    return creatorId ? { itemId, creatorId, isListed: false } : [];
  });
  await context.database.models.CreatorItem.bulkCreate(rows, { ignoreDuplicates: true });
  return survivorIds;
}

/** Stores `items` with a fixed number of statements. Call it inside a write transaction. */
export async function storeItems(
  context: AppContext,
  source: EntrySource,
  items: ProviderItem[],
): Promise<StoredItems> {
  const { database, clock } = context;
  const { provider } = source;
  const identified = await identifyEntries(database, provider, stripNul(items));
  const itemIds = identified.entries.map((entry) => entry.id);
  const snapshots = await getItemSnapshots(database, itemIds);
  const updates = combineDuplicates(identified.entries).map((entry) =>
    createItemUpdate(entry, snapshots.get(entry.id), source, clock.getNow()),
  );
  const entries = updates.map((update) => update.entry);

  await writeUpdates(database, updates);
  const survivingCreatorIds = await linkCreators(context, provider, entries);
  await updateMaxReleaseDates(database, itemIds);
  survivingCreatorIds.push(...(await storeItemFacts(context, provider, entries)));
  await storeLinks(database, provider, entries);
  if (source.depth !== 'summary') {
    const fetches = entries.map(({ id }) => ({ targetId: id, provider }));
    await database.models.ProviderFetch.bulkCreate(fetches, { ignoreDuplicates: true });
  }
  return {
    itemIds,
    survivorIds: [...identified.survivorIds, ...survivingCreatorIds],
    updates,
    presaleItemIds: await storePresales(database, entries),
    newOffers: await storeOffers(context, provider, updates),
    newTrailerUrlsByItemId: await storeTrailers(database, entries),
  };
}
