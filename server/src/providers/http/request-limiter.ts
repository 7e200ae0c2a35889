import PQueue from 'p-queue';
import pThrottle from 'p-throttle';

import type { ProviderRequestOptions } from '../catalog-provider.js';
import { consumeDailyQuota, type QuotaContext } from './daily-quota.js';

type Priority = ProviderRequestOptions['priority'];

const QUEUE_PRIORITIES: Record<Priority, number> = { interactive: 1, background: 0 };

export interface RequestLimits {
  requestsPerInterval: number;
  intervalMs: number;
  requestsPerDay?: number;
}

/**
 * Returns a function that resolves when one request may be sent. It rejects with
 * `QuotaExceededError` when the request's priority has used its share of `requestsPerDay`.
 */
export function createRequestLimiter(
  { requestsPerInterval, intervalMs, requestsPerDay }: RequestLimits,
  quotaContext: QuotaContext,
): (options: ProviderRequestOptions) => Promise<void> {
  // p-throttle serves callers in arrival order, so the queue admits one at a time, by priority.
  const queue = new PQueue({ concurrency: 1 });
  const throttle = pThrottle({ limit: requestsPerInterval, interval: intervalMs, strict: true });
  const waitForInterval = throttle(() => Promise.resolve());

  return ({ priority, signal }) =>
    queue.add(
      async () => {
        // p-queue's `signal` option would leave one listener on `signal` for every request.
        signal?.throwIfAborted();
        if (requestsPerDay) await consumeDailyQuota(quotaContext, requestsPerDay, priority);
        await waitForInterval();
      },
      { priority: QUEUE_PRIORITIES[priority] },
    );
}
