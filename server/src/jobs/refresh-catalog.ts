import { setTimeout } from 'node:timers/promises';
import PQueue from 'p-queue';

import { refreshPopularItems } from '../catalog-sync/refresh-popular-items.js';
import { refreshTarget } from '../catalog-sync/refresh-target.js';
import type { AppContext } from '../context.js';
import { getOrInsertComputed } from '../lib/collections.js';
import { MINUTE_MS } from '../lib/time.js';
import { recordOpenedSales } from '../modules/catalog/changes/service.js';
import {
  listDueTargets,
  unscheduleUnfollowedTargets,
} from '../modules/catalog/storage/refresh-service.js';
import type { ProviderRequestOptions } from '../providers/catalog-provider.js';
import type { Job } from './job-runner.js';

const CONCURRENCY_PER_PROVIDER = 3;

/** Gives each provider whose queue is idle its due work. */
async function enqueueDueWork(
  context: AppContext,
  queuesByProvider: Map<string, PQueue>,
  signal: AbortSignal,
): Promise<void> {
  const options: ProviderRequestOptions = { priority: 'background', signal };
  const busyQueues = [...queuesByProvider.values()].filter((queue) => queue.pending > 0);
  const enqueueTask = (provider: string, runTask: () => Promise<void>): void => {
    const queue = getOrInsertComputed(
      queuesByProvider,
      provider,
      () => new PQueue({ concurrency: CONCURRENCY_PER_PROVIDER }),
    );
    if (busyQueues.includes(queue)) return;
    queue
      .add(() => (signal.aborted ? Promise.resolve() : runTask()))
      .catch((error: unknown) => {
        context.logger.error({ err: error, provider }, 'Catalog refresh failed');
      });
  };

  await recordOpenedSales(context);
  await unscheduleUnfollowedTargets(context);
  for (const { provider, ...target } of await listDueTargets(context)) {
    enqueueTask(provider, () => refreshTarget(context, target, options));
  }
  for (const provider of context.catalogProviders) {
    enqueueTask(provider.name, () => refreshPopularItems(context, provider, options));
  }
}

/** While a slow provider keeps a run going, the others receive their newly due work every minute. */
export const refreshCatalogJob: Job = {
  name: 'refresh-catalog',
  intervalMs: MINUTE_MS,
  async run(context, signal) {
    const queuesByProvider = new Map<string, PQueue>();
    let isIdle = false;
    while (!isIdle) {
      await enqueueDueWork(context, queuesByProvider, signal);
      isIdle = await Promise.race([
        Promise.all([...queuesByProvider.values()].map((queue) => queue.onIdle())).then(() => true),
        setTimeout(MINUTE_MS, false, { ref: false }),
      ]);
    }
  },
};
