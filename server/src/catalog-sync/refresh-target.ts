import type { AppContext } from '../context.js';
import type { Database } from '../database/database.js';
import { getOrInsertComputed } from '../lib/collections.js';
import { isUpToDate } from '../modules/catalog/refresh/queries.js';
import { recordRefreshOutcomes, type RefreshOutcome } from '../modules/catalog/refresh/service.js';
import {
  findEventPerformerId,
  findItem,
  type CatalogTarget,
} from '../modules/catalog/storage/queries.js';
import type { CatalogProvider, ProviderRequestOptions } from '../providers/catalog-provider.js';
import { refreshCreator, refreshCreators, type RefreshRequest } from './refresh-creator.js';
import { refreshItems, unlistItem } from './refresh-item.js';

const runningRefreshes = new WeakMap<Database, Map<string, Promise<void>>>();

/** Unlists an item whose own address gave 404. An event stays while its performer's listing names it. */
async function resolveMissingItem(
  context: AppContext,
  provider: CatalogProvider,
  itemId: string,
  options: ProviderRequestOptions,
): Promise<RefreshOutcome['status']> {
  const performerId = await findEventPerformerId(context.database, itemId);
  if (performerId) return refreshCreator(context, provider, performerId, options);
  await unlistItem(context, itemId);
  return 'fetched';
}

/** Refreshes the targets of `requests` at one provider and schedules their next refresh there. */
export async function refreshAtProvider(
  context: AppContext,
  provider: CatalogProvider,
  requests: RefreshRequest[],
  options: ProviderRequestOptions,
): Promise<RefreshOutcome[]> {
  const creatorRequests = requests.filter(({ targetType }) => targetType === 'creator');
  const itemIds = requests.flatMap((row) => (row.targetType === 'item' ? row.targetId : []));
  const outcomes = await refreshCreators(context, provider, creatorRequests, options);
  for (const { targetId, status } of await refreshItems(context, provider, itemIds, options)) {
    outcomes.push({
      targetId,
      status:
        status === 'missing'
          ? await resolveMissingItem(context, provider, targetId, options)
          : status,
    });
  }
  await recordRefreshOutcomes(context, provider, outcomes);
  return outcomes;
}

/** Returns the providers that cover `target` and whose description of it is missing or due. */
async function listOutdatedProviders(
  { database, clock, catalogProviders }: AppContext,
  { targetType, id }: CatalogTarget,
): Promise<CatalogProvider[]> {
  const { Creator, RefreshSchedule } = database.models;
  const creator = targetType === 'creator' ? await Creator.findByPk(id) : null;
  const kind = creator?.kind ?? (await findItem(database, id))?.category;
  if (!kind) return [];
  const schedules = await RefreshSchedule.findAll({ where: { targetId: id }, raw: true });
  // The other providers find a person by the birthday that the person's own provider supplies.
  const ownProvider = kind === 'person' ? creator?.provider : undefined;
  return catalogProviders
    .filter(
      ({ name, refreshPolicy }) =>
        refreshPolicy.kinds.includes(kind) &&
        !schedules.some((row) => row.provider === name && isUpToDate(row, clock.getNow())),
    )
    .sort((left, right) => Number(right.name === ownProvider) - Number(left.name === ownProvider));
}

async function runRefresh(
  context: AppContext,
  target: CatalogTarget,
  options: ProviderRequestOptions,
): Promise<void> {
  const requests = [{ targetType: target.targetType, targetId: target.id }];
  const runs: Promise<unknown>[] = [];
  for (const provider of await listOutdatedProviders(context, target)) {
    // These lookups need the ids that the earlier providers supply.
    if (target.targetType === 'creator' || provider.fetchItemExtras) await Promise.all(runs);
    runs.push(refreshAtProvider(context, provider, requests, options));
  }
  await Promise.all(runs);
}

/** Refreshes `target` wherever it is not up to date, or joins a running refresh. Never rejects. */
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
