import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server.js';
import { consumeDailyQuota } from './daily-quota.js';

const REQUESTS_PER_DAY = 20;

async function countPermits({ context }, priority, name = 'example') {
  const results = await Promise.allSettled(
    Array.from({ length: REQUESTS_PER_DAY }, () =>
      consumeDailyQuota({ ...context, name }, REQUESTS_PER_DAY, priority),
    ),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

it.each([
  [{ interactive: 10, import: 2, background: 5, confirmation: 3 }],
  [{ import: 8, interactive: 4, background: 5, confirmation: 3 }],
  [{ background: 11, confirmation: 3, interactive: 4, import: 2 }],
  [{ confirmation: 14, background: 0, interactive: 4, import: 2 }],
])(
  'leaves each priority its reserve when they exhaust the quota in the order %j',
  async (expectedCounts) => {
    const server = await startTestServer();

    for (const [priority, expectedCount] of Object.entries(expectedCounts)) {
      expect(await countPermits(server, priority), priority).toBe(expectedCount);
    }
  },
);

it('counts each provider separately', async () => {
  const server = await startTestServer();
  await countPermits(server, 'background');

  expect(await countPermits(server, 'background', 'other')).toBe(11);
});

it('restores the quota after 24 hours', async () => {
  const server = await startTestServer({ now: '2027-02-01T12:00:00Z' });
  await countPermits(server, 'background');

  server.setNow('2027-02-02T12:00:00Z');

  expect(await countPermits(server, 'background')).toBe(11);
});
