import type { AppContext } from '../context.js';
import { splitIntoChunks } from '../lib/collections.js';
import { HOUR_MS } from '../lib/time.js';
import { listDueSchedules, type RefreshPriority } from '../modules/catalog/refresh/queries.js';
import {
  removeUnusedSchedules,
  scheduleChangedTargets,
} from '../modules/catalog/refresh/service.js';
import type { CatalogProvider } from '../providers/catalog-provider.js';
import { getAvailableRequestCount } from '../providers/http/daily-quota.js';
import { callProviders } from './provider-calls.js';
import { refreshAtProvider } from './refresh-target.js';

const DEFAULT_BATCH_SIZE = 20;
/** A batch query costs the same when it is full, so it takes along targets that are due soon. */
const BATCH_LOOKAHEAD_MS = 3 * HOUR_MS;
/** A batch starts only with this much of the daily quota available, so that it is not cut off. */
const MIN_AVAILABLE_QUOTA_SHARE = 0.03;
const CHANGES_PER_QUERY = 500;

async function hasQuota(
  { database, clock }: AppContext,
  { name, requestsPerDay }: CatalogProvider,
  priority: RefreshPriority,
): Promise<boolean> {
  if (!requestsPerDay) return true;
  const count = await getAvailableRequestCount({ name, database, clock }, requestsPerDay, priority);
  return count >= requestsPerDay * MIN_AVAILABLE_QUOTA_SHARE;
}

/**
 * Refreshes one batch of the targets that are due at `provider`, confirmations first. Returns how
 * many left the backlog, which is 0 when none is due, the quota is used or the provider is down.
 */
export async function refreshDueBatch(
  context: AppContext,
  provider: CatalogProvider,
  signal: AbortSignal,
): Promise<number> {
  const { database, clock } = context;
  const hasBatchQuery = 'checkCreators' in provider || 'fetchItems' in provider;
  for (const priority of ['confirmation', 'background'] as const) {
    const dueSchedules = await listDueSchedules(database, {
      provider: provider.name,
      priority,
      now: clock.getNow(),
      lookaheadMs: hasBatchQuery && priority === 'background' ? BATCH_LOOKAHEAD_MS : 0,
      limit: provider.refreshPolicy.batchSize ?? DEFAULT_BATCH_SIZE,
    });
    if (dueSchedules.length === 0 || !(await hasQuota(context, provider, priority))) continue;

    const schedules = await removeUnusedSchedules(database, provider.name, dueSchedules);
    const outcomes = await refreshAtProvider(context, provider, schedules, { priority, signal });
    return dueSchedules.length - outcomes.filter(({ status }) => status === 'failed').length;
  }
  return 0;
}

/** Makes the targets due that the change feed of `provider` names, if it has one. */
export async function readChangeFeed(
  context: AppContext,
  provider: CatalogProvider,
  signal: AbortSignal,
): Promise<void> {
  await callProviders(context, [provider], async () => {
    const changes = (await provider.listChanges?.({ priority: 'background', signal })) ?? [];
    for (const chunk of splitIntoChunks(changes, CHANGES_PER_QUERY)) {
      await scheduleChangedTargets(context, provider.name, chunk);
    }
  });
}
