import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { systemClock } from '../../lib/clock.js';
import { DAY_MS } from '../../lib/time.js';
import { createRequestLimiter } from './request-limiter.js';

function createLimiter(requestsPerDay) {
  return createRequestLimiter(
    { requestsPerInterval: 1, intervalMs: 1000, requestsPerDay },
    systemClock,
  );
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

async function countPermits(acquirePermit, priority) {
  const delays = await measureDelays(acquirePermit, Array(20).fill({ priority }));
  return delays.filter((delay) => delay !== null).length;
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

  it.each([
    ['background', 'interactive'],
    ['interactive', 'background'],
  ])('stops %s requests while quota remains for %s ones', async (priority, otherPriority) => {
    const acquirePermit = createLimiter(10);

    expect(await countPermits(acquirePermit, priority)).toBe(7);
    expect(await countPermits(acquirePermit, otherPriority)).toBe(3);
  });

  it('restores the quota after 24 hours', async () => {
    const acquirePermit = createLimiter(10);
    await countPermits(acquirePermit, 'background');

    vi.advanceTimersByTime(DAY_MS);

    expect(await countPermits(acquirePermit, 'background')).toBe(7);
  });
});
