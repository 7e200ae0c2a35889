import type { AppContext } from '../context.js';
import { getEarliestToday, isAhead } from '../modules/catalog/changes/date-change.js';
import { recordChanges } from '../modules/catalog/changes/service.js';
import { locateVenues } from '../modules/catalog/events/venues.js';
import { callProviders, type ProviderOutcomes } from './provider-calls.js';
import { listExternalIds, resolveMergedId } from '../modules/catalog/storage/queries.js';
import { getItemSnapshots } from '../modules/catalog/storage/snapshot-queries.js';
import type {
  CatalogProvider,
  ItemReference,
  ProviderItemExtras,
  ProviderRequestOptions,
} from '../providers/catalog-provider.js';
import { replanFollowerAlerts, storeProviderItems } from './store-catalog-entries.js';

/** `missing`: the item is unreleased and its own address gave 404. */
type ItemRefreshOutcome = 'done' | 'failed' | 'missing';

/** Providers drop past events and merge old records, so a 404 matters only for an unreleased item. */
async function isItemUnreleased({ database, clock }: AppContext, itemId: string): Promise<boolean> {
  const snapshot = (await getItemSnapshots(database, [itemId])).get(itemId);
  if (snapshot?.item.lifecycle !== 'active') return false;
  const { item, releases } = snapshot;
  if (item.startsAt !== null && item.startsAt <= clock.getNow()) return false;

  const today = getEarliestToday(clock.getNow());
  return releases.length === 0 || releases.some((row) => row.date === null || isAhead(row, today));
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

/** Stores each provider's answer as soon as it arrives. */
async function fetchAndStoreItem(
  context: AppContext,
  itemId: string,
  fetchFields: (
    provider: CatalogProvider,
    reference: ItemReference,
  ) => Promise<ProviderItemExtras | null> | undefined,
): Promise<ProviderOutcomes<string[]>> {
  const { database, catalogProviders } = context;
  const id = await resolveMergedId(database, itemId);
  const { category, title } = await database.models.Item.findByPk(id, { rejectOnEmpty: true });
  const reference = { category, title, externalIds: await listExternalIds(database, id) };
  return callProviders(context, catalogProviders, async (provider) => {
    const fields = await fetchFields(provider, reference);
    if (!fields) return null;
    // The stored ids tie the answer to this item even when the provider has redirected its own id.
    const externalIds = [...fields.externalIds, ...reference.externalIds];
    const items = await locateVenues(database, [
      { targetType: 'item', title, ...fields, category, externalIds },
    ]);
    return storeProviderItems(context, { provider: provider.name, depth: 'details' }, items);
  });
}

/** Fetches and stores an item's details. */
export async function refreshItem(
  context: AppContext,
  itemId: string,
  options: ProviderRequestOptions,
): Promise<ItemRefreshOutcome> {
  const details = await fetchAndStoreItem(context, itemId, (provider, reference) =>
    provider.fetchItem(reference, options),
  );
  const hasFailed = details.failedProviders.length > 0;
  if (details.values.length === 0) {
    if (hasFailed) return 'failed';
    return details.isNotFound && (await isItemUnreleased(context, itemId)) ? 'missing' : 'done';
  }
  const extras = await fetchAndStoreItem(context, itemId, (provider, reference) =>
    provider.fetchItemExtras?.(reference, options),
  );
  return hasFailed || extras.failedProviders.length > 0 ? 'failed' : 'done';
}
