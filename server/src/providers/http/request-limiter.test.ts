import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createRequestLimiter } from './request-limiter.js';

function createLimiter() {
  return createRequestLimiter({ requestsPerInterval: 1, intervalMs: 1000 });
}

/** Returns how many milliseconds each request waited, or null when it was rejected. */
async function measureDelays(acquirePermit, requests) {
  const startedAt = Date.now();
  const delays = requests.map((options) =>
    acquirePermit(options).then(
      () => Date.now() - startedAt,
      () => null,
    ),
  );
  await vi.runAllTimersAsync();
  return Promise.all(delays);
}

describe('request limiter', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('spaces requests and serves an interactive one before queued background ones', async () => {
    const requests = [...Array(3).fill({ priority: 'background' }), { priority: 'interactive' }];

    expect(await measureDelays(createLimiter(), requests)).toEqual([0, 2000, 3000, 1000]);
  });

  it('spends no interval on an aborted request', async () => {
    const request = { priority: 'interactive' };
    const requests = [request, { ...request, signal: AbortSignal.abort() }, request];

    expect(await measureDelays(createLimiter(), requests)).toEqual([0, null, 1000]);
  });
});
