import type { AppContext } from '../context.js';
import type { Database } from '../database/database.js';
import { getOrInsertComputed } from '../lib/collections.js';
import {
  findEventPerformerId,
  findTarget,
  resolveMergedId,
  type CatalogTarget,
} from '../modules/catalog/storage/queries.js';
import { scheduleRefresh } from '../modules/catalog/storage/refresh-service.js';
import type { ProviderRequestOptions } from '../providers/catalog-provider.js';
import { refreshCreator } from './refresh-creator.js';
import { refreshItem, unlistItem } from './refresh-item.js';

const runningRefreshes = new WeakMap<Database, Map<string, Promise<void>>>();

/** Returns whether a provider failed. An event stays while its performer's listing names it. */
async function refreshOrUnlistItem(
  context: AppContext,
  itemId: string,
  options: ProviderRequestOptions,
): Promise<boolean> {
  const outcome = await refreshItem(context, itemId, options);
  if (outcome !== 'missing') return outcome === 'failed';

  const performerId = await findEventPerformerId(context.database, itemId);
  if (performerId) return refreshCreator(context, performerId, options);
  await unlistItem(context, itemId);
  return false;
}

async function runRefresh(
  context: AppContext,
  target: CatalogTarget,
  options: ProviderRequestOptions,
): Promise<void> {
  if (!(await findTarget(context.database, target))) return;
  const refresh = target.targetType === 'item' ? refreshOrUnlistItem : refreshCreator;
  const hasFailed = await refresh(context, target.id, options);
  const id = await resolveMergedId(context.database, target.id);
  await scheduleRefresh(context, { ...target, id }, hasFailed);
}

/** Refreshes `target`, or joins a refresh of it that is running. Never rejects. */
export function refreshTarget(
  context: AppContext,
  target: CatalogTarget,
  options: ProviderRequestOptions,
): Promise<void> {
  const refreshesById = runningRefreshes.get(context.database) ?? new Map<string, Promise<void>>();
  runningRefreshes.set(context.database, refreshesById);
  return getOrInsertComputed(refreshesById, target.id, () =>
    runRefresh(context, target, options)
      .catch((error: unknown) => {
        context.logger.error({ err: error, ...target }, 'Catalog refresh failed');
      })
      .finally(() => refreshesById.delete(target.id)),
  );
}
