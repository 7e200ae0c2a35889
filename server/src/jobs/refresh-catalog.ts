import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { readChangeFeed, refreshDueBatch } from '../catalog-sync/refresh-due-targets.js';
import { refreshPopularItems } from '../catalog-sync/refresh-popular-items.js';
import type { AppContext } from '../context.js';
import { processBatches } from '../lib/batches.js';
import { MINUTE_MS, HOUR_MS } from '../lib/time.js';
import { recordOpenedSales } from '../modules/catalog/changes/service.js';
import { scheduleNewTargets } from '../modules/catalog/refresh/service.js';
import type { CatalogProvider } from '../providers/catalog-provider.js';
import type { Job } from './job-runner.js';

async function refreshProvider(
  context: AppContext,
  provider: CatalogProvider,
  signal: AbortSignal,
): Promise<void> {
  try {
    await refreshPopularItems(context, provider, { priority: 'background', signal });
    await processBatches(signal, () => refreshDueBatch(context, provider, signal));
  } catch (error) {
    context.logger.error({ err: error, provider: provider.name }, 'Catalog refresh failed');
  }
}

export const readChangeFeedsJob: Job = {
  name: 'read-change-feeds',
  intervalMs: HOUR_MS,
  async run(context, signal) {
    await Promise.all(
      context.catalogProviders.map((provider) => readChangeFeed(context, provider, signal)),
    );
  },
};

/** While a slow provider keeps a run going, the others receive their newly due work every minute. */
export const refreshCatalogJob: Job = {
  name: 'refresh-catalog',
  intervalMs: MINUTE_MS,
  async run(context, signal) {
    // Every queued request of every provider listens to this one signal.
    setMaxListeners(Infinity, signal);
    const runsByProvider = new Map<CatalogProvider, Promise<void>>();
    do {
      await recordOpenedSales(context);
      await processBatches(signal, () => scheduleNewTargets(context));
      for (const provider of context.catalogProviders) {
        if (signal.aborted || runsByProvider.has(provider)) continue;
        const run = refreshProvider(context, provider, signal).finally(() =>
          runsByProvider.delete(provider),
        );
        runsByProvider.set(provider, run);
      }
      await Promise.race([
        Promise.all(runsByProvider.values()),
        setTimeout(MINUTE_MS, null, { ref: false }),
      ]);
    } while (runsByProvider.size > 0);
  },
};
