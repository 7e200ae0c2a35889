import { setTimeout } from 'node:timers/promises';

import type { AppContext } from '../context.js';
import type { Database } from '../database/database.js';
import { getOrInsertComputed } from '../lib/collections.js';
import { DAY_MS } from '../lib/time.js';
import {
  findEventPerformerId,
  resolveMergedId,
  type CatalogTarget,
} from '../modules/catalog/storage/queries.js';
import { scheduleRefresh } from '../modules/catalog/storage/refresh-service.js';
import type { ProviderRequestOptions } from '../providers/catalog-provider.js';
import { refreshCreator } from './refresh-creator.js';
import { refreshItem, unlistItem } from './refresh-item.js';

const FIRST_FETCH_TIMEOUT_MS = 6000;
const STALE_FETCH_TIMEOUT_MS = 1500;
/** Longer than the refresh interval, so that only a target which nobody follows becomes stale. */
const MAX_DETAILS_AGE_MS = 2 * DAY_MS;

const runningRefreshes = new WeakMap<Database, Map<string, Promise<void>>>();

function findTarget(
  { models }: Database,
  { targetType, id }: CatalogTarget,
): Promise<{ detailsFetchedAt: number | null } | null> {
  const options = { attributes: ['detailsFetchedAt'], raw: true };
  return targetType === 'item'
    ? models.Item.findByPk(id, options)
    : models.Creator.findByPk(id, options);
}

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

/**
 * Fetches the details of `target` if they are missing or stale; call it outside any transaction.
 * A fetch that outlasts the timeout finishes in the background. Returns the target to use from
 * here on, which differs from `target` when that has been merged into another.
 */
export async function ensureDetails(
  context: AppContext,
  target: CatalogTarget,
): Promise<CatalogTarget> {
  const { database, clock } = context;
  const stored = await findTarget(database, target);
  const fetchedAt = stored?.detailsFetchedAt ?? null;
  if (fetchedAt !== null && clock.getNow() - fetchedAt < MAX_DETAILS_AGE_MS) return target;

  await Promise.race([
    refreshTarget(context, target, { priority: 'interactive' }),
    setTimeout(fetchedAt === null ? FIRST_FETCH_TIMEOUT_MS : STALE_FETCH_TIMEOUT_MS, null, {
      ref: false,
    }),
  ]);
  return { ...target, id: await resolveMergedId(database, target.id) };
}
