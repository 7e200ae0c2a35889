import { Mutex } from 'async-mutex';

import { createSlidingWindowLimit, type ConsumeLimit } from '../../lib/sliding-window-limit.js';
import { DAY_MS } from '../../lib/time.js';
import { systemTimer } from '../../lib/clock.js';
import type { ProviderRequestOptions } from '../catalog-provider.js';
import { consumeDailyQuota, QuotaExceededError, type QuotaContext } from './daily-quota.js';
import { FairQueue } from './fair-queue.js';

/** During a longer pause, requests fail at once instead of waiting. */
const MAX_PAUSE_WAIT_MS = 30_000;
const USER_QUOTA_SHARE = 0.05;
/** Lets a user search and follow an author even under a very small quota. */
const MIN_USER_REQUESTS_PER_DAY = 20;

export interface RequestLimits {
  requestsPerInterval: number;
  intervalMs: number;
  requestsPerDay?: number;
}

interface PendingRequest extends ProviderRequestOptions {
  settle: (permit: Promise<void>) => void;
}

/** Keeps one provider's requests within its limits, and shares those between priorities and users. */
export class RequestLimiter {
  private readonly queue = new FairQueue<PendingRequest>();
  private readonly mutex = new Mutex();
  private readonly consumeUserQuota: ConsumeLimit;
  /** Timer readings of the last `requestsPerInterval` permits, oldest first. */
  private permitTimesMs: number[] = [];
  private pauseEndMs = -Infinity;

  constructor(
    private readonly limits: RequestLimits,
    private readonly quotaContext: QuotaContext,
    private readonly timer = systemTimer,
  ) {
    const userShare = (limits.requestsPerDay ?? 0) * USER_QUOTA_SHARE;
    const userLimit = Math.max(userShare, MIN_USER_REQUESTS_PER_DAY);
    this.consumeUserQuota = createSlidingWindowLimit(userLimit, DAY_MS);
  }

  /**
   * Resolves when one request may be sent. Rejects when `options.signal` aborts, or with
   * `QuotaExceededError` when the priority or the user has no share of `requestsPerDay` left.
   */
  acquirePermit(options: ProviderRequestOptions): Promise<void> {
    const { signal } = options;
    return new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const cancelRequest = (): void => {
        this.queue.removeEntry(request);
        reject(signal?.reason as Error);
      };
      const request: PendingRequest = {
        ...options,
        settle: (permit) => {
          signal?.removeEventListener('abort', cancelRequest);
          resolve(permit);
        },
      };
      signal?.addEventListener('abort', cancelRequest);
      this.queue.addEntry(request);
      void this.mutex.runExclusive(() => this.serveNextRequest());
    });
  }

  /** Holds back every request for `durationMs`. */
  pauseRequests(durationMs: number): void {
    this.pauseEndMs = Math.max(this.pauseEndMs, this.timer.getElapsedMs() + durationMs);
  }

  private isInLongPause(): boolean {
    return this.pauseEndMs - this.timer.getElapsedMs() > MAX_PAUSE_WAIT_MS;
  }

  private getWaitMs(): number {
    if (this.queue.isEmpty || this.isInLongPause()) return 0;
    const { requestsPerInterval, intervalMs } = this.limits;
    const intervalStartMs = this.permitTimesMs.at(-requestsPerInterval) ?? -Infinity;
    return Math.max(intervalStartMs + intervalMs, this.pauseEndMs) - this.timer.getElapsedMs();
  }

  /** Chooses the request after the wait, so that one which arrived meanwhile can go first. */
  private async serveNextRequest(): Promise<void> {
    for (let waitMs = this.getWaitMs(); waitMs > 0; waitMs = this.getWaitMs()) {
      await this.timer.sleep(waitMs);
    }
    const request = this.queue.takeNextEntry();
    if (!request) return;
    const permit = this.grantPermit(request);
    request.settle(permit);
    await Promise.allSettled([permit]);
  }

  private async grantPermit({ priority, userId }: ProviderRequestOptions): Promise<void> {
    const { requestsPerInterval, requestsPerDay } = this.limits;
    if (this.isInLongPause()) throw new QuotaExceededError('Retry-After has not elapsed');
    if (requestsPerDay) {
      if (userId && !this.consumeUserQuota(userId, this.quotaContext.clock.getNow())) {
        throw new QuotaExceededError(`user share of requestsPerDay ${requestsPerDay} is used`);
      }
      await consumeDailyQuota(this.quotaContext, requestsPerDay, priority);
    }
    this.permitTimesMs = [...this.permitTimesMs, this.timer.getElapsedMs()].slice(
      -requestsPerInterval,
    );
  }
}
