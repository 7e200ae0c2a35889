import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/test-server.js';
import { consumeDailyQuota } from './daily-quota.js';

const REQUESTS_PER_DAY = 10;

async function countPermits({ context }, priority, name = 'example') {
  const results = await Promise.allSettled(
    Array.from({ length: REQUESTS_PER_DAY }, () =>
      consumeDailyQuota({ ...context, name }, REQUESTS_PER_DAY, priority),
    ),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

it.each([
  ['background', 'interactive'],
  ['interactive', 'background'],
])('stops %s requests while quota remains for %s ones', async (priority, otherPriority) => {
  const server = await startTestServer();

  expect(await countPermits(server, priority)).toBe(7);
  expect(await countPermits(server, otherPriority)).toBe(3);
});

it('counts each provider separately', async () => {
  const server = await startTestServer();
  await countPermits(server, 'background');

  expect(await countPermits(server, 'background', 'other')).toBe(7);
});

it('restores the quota after 24 hours', async () => {
  const server = await startTestServer({ now: '2027-02-01T12:00:00Z' });
  await countPermits(server, 'background');

  server.setNow('2027-02-02T12:00:00Z');

  expect(await countPermits(server, 'background')).toBe(7);
});
