import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server.js';
import { RequestLimiter } from './request-limiter.js';

const SEARCH = { priority: 'interactive' };

function createLimiter(limits = {}, quotaContext = {}) {
  let elapsedMs = 0;
  const timer = {
    getElapsedMs: () => elapsedMs,
    sleep: async (durationMs) => {
      await setImmediate();
      elapsedMs += durationMs;
    },
  };
  const limiter = new RequestLimiter(
    { requestsPerInterval: 1, intervalMs: 1000, ...limits },
    quotaContext,
    timer,
  );
  /** Returns how many milliseconds each request waited, or null when it was rejected. */
  const measureDelays = (requests) =>
    Promise.all(
      requests.map((options) =>
        limiter.acquirePermit(options).then(timer.getElapsedMs, () => null),
      ),
    );
  return { limiter, measureDelays };
}

describe('request limiter', () => {
  it('spaces requests and serves an interactive one before queued background ones', async () => {
    const requests = [...Array(3).fill({ priority: 'background' }), SEARCH];

    expect(await createLimiter().measureDelays(requests)).toEqual([1000, 2000, 3000, 0]);
  });

  it.each([
    ['interactive', 10],
    ['background', 4],
    ['import', 2],
  ])('gives %s requests %i of 16 permits under full load', async (priority, expected) => {
    const requests = ['interactive', 'import', 'background'].flatMap((name) =>
      Array(16).fill({ priority: name }),
    );

    const delays = await createLimiter().measureDelays(requests);

    expect(
      requests.filter((request, index) => request.priority === priority && delays[index] < 16_000),
    ).toHaveLength(expected);
  });

  it('spends no interval on a request that is aborted in the queue', async () => {
    const controller = new AbortController();
    const delays = createLimiter().measureDelays([
      SEARCH,
      { ...SEARCH, signal: controller.signal },
      SEARCH,
    ]);

    controller.abort();

    expect(await delays).toEqual([0, null, 1000]);
  });

  it.each([
    [20_000, [20_000, 21_000]],
    [600_000, [null, null]],
  ])('sends nothing during a pause of %i ms', async (pauseMs, expected) => {
    const { limiter, measureDelays } = createLimiter();
    const delays = measureDelays([SEARCH, SEARCH]);

    limiter.pauseRequests(pauseMs);

    expect(await delays).toEqual(expected);
  });

  it('stops one user at 5% of the daily quota and still serves another', async () => {
    const { context } = await startTestServer();
    const { measureDelays } = createLimiter(
      { requestsPerDay: 500 },
      { ...context, name: 'example' },
    );

    const delays = await measureDelays([
      ...Array(26).fill({ ...SEARCH, userId: 'maya' }),
      { ...SEARCH, userId: 'sam' },
    ]);

    expect(delays.slice(24)).toEqual([24_000, null, 25_000]);
  });
});
