import { expect, it } from 'vitest';

import { buildWeeklyEpisodes, createFollowedItem, createUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';

async function createSubscriber(attributes) {
  const server = await startTestServer({ now: '2027-02-05T12:00:00Z' });
  return createUser(server, { isReleaseEmailEnabled: false, ...attributes });
}

async function countMailAt({ server }, instants) {
  const counts = [];
  for (const instant of instants) {
    await server.runJobsAt(instant);
    counts.push(server.sentMail.length);
  }
  return counts;
}

it('sends the weekly digest once, on the local Monday at the alert hour', async () => {
  const user = await createSubscriber({
    digest: 'weekly',
    timeZone: 'Pacific/Auckland',
    alertHour: 9,
  });
  await createFollowedItem(user, { date: '2027-02-12' });

  const counts = await countMailAt(user, [
    '2027-02-07T19:59:59Z',
    '2027-02-07T20:00:00Z',
    '2027-02-07T21:00:00Z',
    '2027-02-08T20:00:00Z',
  ]);

  expect(counts).toEqual([0, 1, 1, 1]);
});

it('does not repeat a digest after a change of time zone', async () => {
  const user = await createSubscriber({ digest: 'weekly' });
  await createFollowedItem(user, { date: '2027-02-12' });
  await user.server.runJobsAt('2027-02-08T08:00:00Z');

  await user.api.patch('/me').send({ timeZone: 'America/Los_Angeles' }).expect(200);

  expect(await countMailAt(user, ['2027-02-08T16:00:00Z'])).toEqual([1]);
});

it('lists only the releases of the week', async () => {
  const user = await createSubscriber({ digest: 'weekly' });
  await createFollowedItem(user, { title: 'Whiteout', date: '2027-02-14' });
  await createFollowedItem(user, { title: 'Modular', date: '2027-02-15' });

  await user.server.runJobsAt('2027-02-08T08:00:00Z');

  expect(user.server.sentMail).toMatchObject([{ subject: 'This week: Whiteout' }]);
});

it('has an unsubscribe link', async () => {
  const user = await createSubscriber({ digest: 'weekly' });
  await createFollowedItem(user, { date: '2027-02-12' });

  await user.server.runJobsAt('2027-02-08T08:00:00Z');

  expect(user.server.sentMail[0].text).toContain('Unsubscribe: https://morrow.example/');
});

it('sends the monthly digest on the 1st, with one row per show', async () => {
  const user = await createSubscriber({ digest: 'monthly' });
  await createFollowedItem(user, {
    category: 'tv',
    episodes: buildWeeklyEpisodes('2027-04-09', 6),
  });

  expect(await countMailAt(user, ['2027-03-29T08:00:00Z', '2027-04-01T07:00:00Z'])).toEqual([0, 1]);
  expect(user.server.sentMail[0].text).toContain('Season 1 premiere, then 3 more');
});

it.each([
  ['is empty', 'weekly', '2027-03-12'],
  ['is switched off', 'off', '2027-02-12'],
])('skips a digest that %s', async (_reason, digest, date) => {
  const user = await createSubscriber({ digest });
  await createFollowedItem(user, { date });

  expect(await countMailAt(user, ['2027-02-08T08:00:00Z'])).toEqual([0]);
});

it('gives each user of a batch their own releases', async () => {
  const user = await createSubscriber({ digest: 'weekly' });
  const otherUser = await createUser(user.server, { digest: 'weekly' });
  await createFollowedItem(user, { title: 'Whiteout', date: '2027-02-12' });
  await createFollowedItem(otherUser, { title: 'Modular', date: '2027-02-12' });

  await user.server.runJobsAt('2027-02-08T08:00:00Z');

  expect(Object.fromEntries(user.server.sentMail.map(({ to, subject }) => [to, subject]))).toEqual({
    [user.email]: 'This week: Whiteout',
    [otherUser.email]: 'This week: Modular',
  });
});
