import PQueue from 'p-queue';
import pThrottle from 'p-throttle';

import type { Clock } from '../../lib/clock.js';
import { DAY_MS } from '../../lib/time.js';
import type { ProviderRequestOptions } from '../catalog-provider.js';

type Priority = ProviderRequestOptions['priority'];

const QUEUE_PRIORITIES: Record<Priority, number> = { interactive: 1, background: 0 };
// The rest is reserved for the other priority, so neither searches nor refreshes starve.
const MAX_QUOTA_SHARE = 0.7;

export interface RequestLimits {
  requestsPerInterval: number;
  intervalMs: number;
  /** Counted over a sliding 24 hours, because providers reset their quotas at different times. */
  requestsPerDay?: number;
}

export class QuotaExceededError extends Error {}

/**
 * Returns a function that resolves when one request may be sent. It rejects with
 * `QuotaExceededError` when the request's priority has used its share of `requestsPerDay`.
 */
export function createRequestLimiter(
  { requestsPerInterval, intervalMs, requestsPerDay }: RequestLimits,
  clock: Clock,
): (options: ProviderRequestOptions) => Promise<void> {
  // p-throttle serves callers in arrival order, so the queue admits one at a time, by priority.
  const queue = new PQueue({ concurrency: 1 });
  const throttle = pThrottle({ limit: requestsPerInterval, interval: intervalMs, strict: true });
  const waitForInterval = throttle(() => Promise.resolve());
  let recentRequests: { priority: Priority; sentAt: number }[] = [];

  function consumeQuota(priority: Priority): void {
    if (requestsPerDay === undefined) return;
    const now = clock.getNow();
    recentRequests = recentRequests.filter(({ sentAt }) => now - sentAt < DAY_MS);
    const priorityCount = recentRequests.filter((request) => request.priority === priority).length;
    if (
      recentRequests.length >= requestsPerDay ||
      priorityCount >= requestsPerDay * MAX_QUOTA_SHARE
    ) {
      throw new QuotaExceededError(`${priority} share of requestsPerDay ${requestsPerDay} is used`);
    }
    recentRequests.push({ priority, sentAt: now });
  }

  return ({ priority, signal }) =>
    queue.add(
      async () => {
        // p-queue's `signal` option would leave one listener on `signal` for every request.
        signal?.throwIfAborted();
        consumeQuota(priority);
        await waitForInterval();
      },
      { priority: QUEUE_PRIORITIES[priority] },
    );
}
