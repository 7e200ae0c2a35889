import type { AppContext } from '../context.js';
import { DAY_MS, getUtcDate, HOUR_MS } from '../lib/time.js';
import { callProviders } from './provider-calls.js';
import type { CatalogProvider, ProviderRequestOptions } from '../providers/catalog-provider.js';
import type { ProviderItem } from '../providers/entries.js';
import { refreshTarget } from './refresh-target.js';
import { storeProviderItems } from './store-catalog-entries.js';

const MAX_POPULAR_ITEMS_PER_PROVIDER = 20;

function replacePopularItems(
  context: AppContext,
  provider: string,
  items: ProviderItem[],
): Promise<string[]> {
  return context.database.runWriteTransaction(async () => {
    const { PopularItem } = context.database.models;
    const itemIds = await storeProviderItems(context, { provider, depth: 'summary' }, items);
    await PopularItem.destroy({ where: { provider } });
    const rows = itemIds.map((itemId, position) => ({ itemId, provider, position }));
    await PopularItem.bulkCreate(rows, { ignoreDuplicates: true });
    return itemIds;
  });
}

async function fetchPopularItems(
  context: AppContext,
  provider: CatalogProvider,
  options: ProviderRequestOptions,
): Promise<void> {
  const today = getUtcDate(context.clock.getNow());
  const allItems = (await provider.listPopularItems?.(today, options)) ?? [];
  const items = allItems.slice(0, MAX_POPULAR_ITEMS_PER_PROVIDER);
  if (items.length === 0) return;

  const itemIds = await replacePopularItems(context, provider.name, items);
  for (const id of itemIds.filter((_id, index) => !items[index]?.releases)) {
    if (options.signal?.aborted) return;
    await refreshTarget(context, { targetType: 'item', id }, options);
  }
}

/** Replaces the popular items of `provider` once a day; after a failure it tries again in an hour. */
export async function refreshPopularItems(
  context: AppContext,
  provider: CatalogProvider,
  options: ProviderRequestOptions,
): Promise<void> {
  const { database, clock } = context;
  const state = await database.models.PopularRefreshState.findByPk(provider.name);
  if (state && state.refreshAt > clock.getNow()) return;

  const { failedProviders } = await callProviders(context, [provider], () =>
    fetchPopularItems(context, provider, options),
  );
  const refreshAt = clock.getNow() + (failedProviders.length > 0 ? HOUR_MS : DAY_MS);
  await database.runWriteTransaction(() =>
    database.models.PopularRefreshState.upsert({ provider: provider.name, refreshAt }),
  );
}
