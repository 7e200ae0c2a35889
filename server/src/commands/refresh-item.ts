import type { AppContext } from '../context.js';
import { getEarliestToday, isAhead } from '../modules/catalog-changes/date-change.js';
import { recordChanges } from '../modules/catalog-changes/service.js';
import { callProviders, type ProviderOutcomes } from '../modules/catalog/provider-calls.js';
import { listExternalIds, resolveMergedId } from '../modules/catalog/queries.js';
import { getItemSnapshots } from '../modules/catalog/snapshot-queries.js';
import { getItem } from '../modules/items/queries.js';
import type {
  CatalogProvider,
  ItemReference,
  ProviderItemExtras,
  ProviderRequestOptions,
} from '../providers/catalog-provider.js';
import { replanFollowerAlerts, storeProviderItems } from './store-catalog-entries.js';

/** Providers drop past events and merge old records, so only an item that is still awaited is unlisted. */
function unlistItem(context: AppContext, itemId: string): Promise<void> {
  const { database, clock } = context;
  return database.runWriteTransaction(async () => {
    const snapshot = (await getItemSnapshots(database, [itemId])).get(itemId);
    if (snapshot?.item.lifecycle !== 'active') return;
    const { item, releases } = snapshot;
    const today = getEarliestToday(clock.getNow());
    const hasStarted = item.startsAt !== null && item.startsAt <= clock.getNow();
    const isAwaited =
      releases.length === 0 || releases.some((row) => row.date === null || isAhead(row, today));
    if (hasStarted || !isAwaited) return;

    await database.models.Item.update({ lifecycle: 'unlisted' }, { where: { id: itemId } });
    await recordChanges(context, [{ itemId, changes: [{ kind: 'unlisted' }] }]);
    await replanFollowerAlerts(context, [itemId]);
  });
}

/** Stores each provider's answer as soon as it arrives. */
async function fetchAndStore(
  context: AppContext,
  itemId: string,
  fetchFields: (
    provider: CatalogProvider,
    reference: ItemReference,
  ) => Promise<ProviderItemExtras | null> | undefined,
): Promise<ProviderOutcomes<string[]>> {
  const { database, catalogProviders } = context;
  const { id, category, title } = await getItem(database, await resolveMergedId(database, itemId));
  const reference = { category, title, externalIds: await listExternalIds(database, id) };
  return callProviders(context, catalogProviders, async (provider) => {
    const fields = await fetchFields(provider, reference);
    if (!fields) return null;
    // The stored ids tie the answer to this item even when the provider has redirected its own id.
    const externalIds = [...fields.externalIds, ...reference.externalIds];
    return storeProviderItems(context, { provider: provider.name, depth: 'details' }, [
      { targetType: 'item', title, ...fields, category, externalIds },
    ]);
  });
}

/** Fetches and stores an item's details. Returns whether a provider failed. */
export async function refreshItem(
  context: AppContext,
  itemId: string,
  options: ProviderRequestOptions,
): Promise<boolean> {
  const details = await fetchAndStore(context, itemId, (provider, reference) =>
    provider.fetchItem(reference, options),
  );
  const hasFailed = details.failedProviders.length > 0;
  if (details.values.length === 0) {
    if (details.isNotFound && !hasFailed) await unlistItem(context, itemId);
    return hasFailed;
  }
  const extras = await fetchAndStore(context, itemId, (provider, reference) =>
    provider.fetchItemExtras?.(reference, options),
  );
  return hasFailed || extras.failedProviders.length > 0;
}
