import { randomUUID } from 'node:crypto';

import type { Database } from '../../database/database.js';
import type { Item } from '../../database/models/catalog.js';
import type { ImportedCustomItem, ImportedEpisode } from '../../lib/import-types.js';
import { listItemReferences } from '../../modules/catalog/refresh/reference-queries.js';
import { listScheduledItems } from '../../modules/catalog/releases/queries.js';
import { resolveMergedId, type CatalogTarget } from '../../modules/catalog/storage/queries.js';
import { findEqualCustomItem } from '../../modules/imports/matching/custom-items.js';
import {
  listAmbiguousEpisodes,
  listMismatchedEpisodes,
  type CatalogEpisode,
} from '../../modules/imports/matching/episodes.js';
import {
  planCreatorEntry,
  planItemEntry,
  planNewCustomEntry,
  type EntryPlan,
} from '../../modules/imports/matching/plan.js';
import {
  findStoredTarget,
  listAuthors,
  listCatalogEpisodes,
} from '../../modules/imports/matching/queries.js';
import type { ParsedEntry } from '../../modules/imports/parsing/entry-collector.js';
import { getItem } from '../../modules/tracking/items/queries.js';
import {
  isSameExternalId,
  type EpisodeDescription,
  type ExternalId,
  type ItemReference,
} from '../../providers/entries.js';
import { IMDB_TITLE } from '../../providers/mapping.js';
import { hasFreshDetails } from '../ensure-details.js';
import { assertProvidersAnswered, callProviders } from '../provider-calls.js';
import { refreshTarget } from '../refresh-target.js';
import { storeProviderItems } from '../store-catalog-entries.js';
import type { ImportLookup } from './import-lookup.js';

async function getReference(database: Database, itemId: string): Promise<ItemReference> {
  const [stored] = await listItemReferences(database, [itemId]);
  if (!stored) throw new Error(`Item ${itemId} was deleted while it was matched`);
  return stored.reference;
}

/** Stores only the episodes of a new show. Its other details wait until it is opened or followed. */
async function fetchEpisodes({ context, options }: ImportLookup, show: Item): Promise<void> {
  const reference = await getReference(context.database, show.id);
  const providers = context.catalogProviders.filter(({ name }) => name === show.provider);
  const { failedProviders } = await callProviders(context, providers, async (provider) => {
    const episodes = await provider.fetchEpisodes?.(reference, options);
    if (!episodes) return null;
    const source = { provider: provider.name, depth: 'summary' } as const;
    return storeProviderItems(context, source, [{ targetType: 'item', ...reference, episodes }]);
  });
  assertProvidersAnswered(failedProviders);
}

/** Returns the episodes of `show`, fetched first if it has none, or lacks some and may be outdated. */
async function loadEpisodes(
  lookup: ImportLookup,
  show: Item,
  episodes: ImportedEpisode[],
): Promise<CatalogEpisode[]> {
  const { context, viewer, options } = lookup;
  const catalog = await listCatalogEpisodes(context.database, show.id);
  const hasMismatches = listMismatchedEpisodes(episodes, catalog).length > 0;
  if (show.detailsFetchedAt === null && (catalog.length === 0 || hasMismatches)) {
    await fetchEpisodes(lookup, show);
  } else if (hasMismatches && !hasFreshDetails(show.detailsFetchedAt, viewer.now)) {
    await refreshTarget(context, { targetType: 'item', id: show.id }, options);
  } else {
    return catalog;
  }
  return listCatalogEpisodes(context.database, show.id);
}

async function describeEpisode(
  { context, options }: ImportLookup,
  externalId: ExternalId,
): Promise<EpisodeDescription | undefined> {
  const { values, failedProviders } = await callProviders(
    context,
    context.catalogProviders,
    async (provider) => (await provider.describeEpisode?.(externalId, options)) ?? null,
  );
  assertProvidersAnswered(failedProviders);
  return values[0];
}

/** Adds the title and air date to each episode whose numbers are ambiguous and whose id is known. */
async function describeAmbiguousEpisodes(
  lookup: ImportLookup,
  episodes: ImportedEpisode[],
  catalog: CatalogEpisode[],
): Promise<ImportedEpisode[]> {
  const descriptions = new Map<ImportedEpisode, EpisodeDescription | undefined>();
  for (const episode of catalog.length > 0 ? listAmbiguousEpisodes(episodes, catalog) : []) {
    if (episode.externalId) {
      descriptions.set(episode, await describeEpisode(lookup, episode.externalId));
    }
  }
  return episodes.map((episode) => ({ ...episode, ...descriptions.get(episode) }));
}

/** IMDb lists an episode under its own id, which resolves to the show. Its rating is not the show's. */
async function convertEpisodeRow(
  lookup: ImportLookup,
  entry: ParsedEntry,
  showId: string,
): Promise<ParsedEntry> {
  const { fields } = entry;
  const [externalId] = fields.externalIds ?? [];
  if (externalId?.source !== IMDB_TITLE.source || entry.episodes.length > 0) return entry;
  const { externalIds: showIds } = await getReference(lookup.context.database, showId);
  if (showIds.some((id) => isSameExternalId(id, externalId))) return entry;

  const episode = await describeEpisode(lookup, externalId);
  if (!episode) return entry;
  return {
    fields: { ...fields, isFinished: false, isLoved: false },
    episodes: fields.isFinished ? [{ ...episode, completedAt: fields.completedAt }] : [],
  };
}

/** Whether `item` may have a coming date, which ranks its follow, that is not stored yet. */
function isScheduleNeeded({ fields }: ParsedEntry, item: Item, today: string): boolean {
  const isRecent = (item.year ?? Infinity) >= Number(today.slice(0, 4));
  return fields.listStatus !== undefined && item.detailsFetchedAt === null && isRecent;
}

/** Fetches what is missing about `target`, and returns what applying `entry` to it would write. */
export async function planEntry(
  lookup: ImportLookup,
  parsedEntry: ParsedEntry,
  target: CatalogTarget,
): Promise<EntryPlan> {
  if (target.targetType === 'creator') return planCreatorEntry(parsedEntry.fields, target.id);

  const { context, viewer, options } = lookup;
  const { database } = context;
  const storedItem = await getItem(database, target.id, viewer.userId);
  const isShow = storedItem.category === 'tv' && storedItem.ownerId === null;
  if (!isShow && isScheduleNeeded(parsedEntry, storedItem, viewer.today)) {
    await refreshTarget(context, target, options);
  }
  const entry = isShow ? await convertEpisodeRow(lookup, parsedEntry, target.id) : parsedEntry;
  const catalog = isShow ? await loadEpisodes(lookup, storedItem, entry.episodes) : [];
  const episodes = await describeAmbiguousEpisodes(lookup, entry.episodes, catalog);

  const [item] = await listScheduledItems(database, viewer, [target.id]);
  // A fetch can show the item to be a duplicate, and merge it into another.
  if (!item) {
    return planEntry(lookup, parsedEntry, {
      ...target,
      id: await resolveMergedId(database, target.id),
    });
  }

  const authors = item.category === 'book' ? await listAuthors(database, item.id) : [];
  return planItemEntry({ fields: entry.fields, episodes, item, catalog, authors, viewer });
}

/** Plans `entry` as a custom item: one that the user has, or else one that applying it creates. */
export async function planCustomEntry(
  lookup: ImportLookup,
  entry: ParsedEntry,
  customItem: ImportedCustomItem,
): Promise<EntryPlan> {
  const { database } = lookup.context;
  const { userId } = lookup.viewer;
  const target =
    (await findStoredTarget(database, { morrowId: entry.fields.morrowId }, userId)) ??
    (await findEqualCustomItem(database, userId, customItem));
  return target ? planEntry(lookup, entry, target) : planNewCustomEntry(entry, randomUUID());
}
