import { describe, expect, it } from 'vitest';

import {
  addDeviceUser,
  collectPushesAt,
  createDeviceUser,
  getPushes,
  listAlerts,
} from '../../../test/alerts.js';
import { createFollowedItem, createItem, followTarget } from '../../../test/factories.js';
import { createHousehold, setWatchGroup } from '../../../test/households.js';
import { blockUser, setFollowPrivate } from '../../../test/social.js';
import { enqueueFamilyAlerts } from '../../commands/alerts/enqueue-family-alerts.js';

const BATCH_DUE_AT = '2027-02-01T12:15:00Z';

const HIDING_ACTIONS = [
  ['an unfollow', ({ sam, movie }) => followTarget(sam, movie, { isFollowed: false })],
  ['a change to private', ({ sam, movie }) => setFollowPrivate(sam, movie)],
  ['a block', ({ sam, maya }) => blockUser(sam, maya)],
  ['leaving the household', ({ sam }) => sam.api.delete('/household/membership')],
];

/** Sam has followed a movie at 12:00, and Maya has `familyChannel`. */
async function createFixture(familyChannel = 'both') {
  const maya = await createDeviceUser({ familyChannel });
  const { server } = maya;
  const sam = await addDeviceUser(server, { displayName: 'Sam', familyChannel: 'both' });
  await createHousehold(maya, sam);
  const movie = await createFollowedItem(sam, { title: 'Perihelion', category: 'movie' });
  return { server, maya, sam, movie };
}

describe('family alerts', () => {
  it.each([
    ['push', 1, 0],
    ['email', 0, 1],
    ['both', 1, 1],
    ['none', 0, 0],
  ])(
    'with channel "%s" sends %i pushes and %i emails, none to the actor',
    async (channel, pushCount, mailCount) => {
      const { server, maya, sam } = await createFixture(channel);

      await server.runJobsAt(BATCH_DUE_AT);

      expect(getPushes(maya)).toHaveLength(pushCount);
      expect(getPushes(sam)).toEqual([]);
      expect(server.sentMail.map((mail) => mail.to)).toEqual(Array(mailCount).fill(maya.email));
    },
  );

  it('batches the additions of 15 minutes into one alert', async () => {
    const { server, maya, sam } = await createFixture();
    server.setNow('2027-02-01T12:14:00Z');
    for (const title of ['A', 'B', 'C', 'D']) {
      await createFollowedItem(sam, { title, category: 'tv' });
    }

    expect(await collectPushesAt(maya, '2027-02-01T12:14:59Z')).toEqual([]);
    expect(await collectPushesAt(maya, BATCH_DUE_AT)).toMatchObject([
      { kind: 'family', title: 'Sam added 5 titles', body: 'Perihelion, A, B and 2 more' },
    ]);
    expect(await collectPushesAt(maya, '2027-02-01T13:00:00Z')).toEqual([]);
  });

  it('has an unsubscribe link in the email', async () => {
    const { server } = await createFixture('email');

    await server.runJobsAt(BATCH_DUE_AT);

    expect(server.sentMail).toMatchObject([
      { subject: 'Sam added Perihelion', text: expect.stringContaining('/unsubscribe') },
    ]);
  });

  it.each(HIDING_ACTIONS)(
    'sends nothing after %s within the batch window',
    async (_name, hideAddition) => {
      const fixture = await createFixture();

      await hideAddition(fixture);

      expect(await collectPushesAt(fixture.maya, BATCH_DUE_AT)).toEqual([]);
      expect(fixture.server.sentMail).toEqual([]);
    },
  );

  it.each(HIDING_ACTIONS)('discards a queued email after %s', async (_name, hideAddition) => {
    const fixture = await createFixture('email');
    const { server } = fixture;
    server.setNow(BATCH_DUE_AT);
    expect(await enqueueFamilyAlerts(server.context)).toBe(1);

    await hideAddition(fixture);

    await server.runJobsAt(BATCH_DUE_AT);
    expect(server.sentMail).toEqual([]);
  });

  it.each([
    ['a book', ({ sam }) => createFollowedItem(sam)],
    [
      'joining a group',
      async ({ server, sam }) =>
        setWatchGroup(sam, await createItem(server, { category: 'tv' }), [sam]).expect(204),
    ],
    [
      'a toggled follow',
      async ({ sam, movie }) => {
        await followTarget(sam, movie, { isFollowed: false }).expect(204);
        await followTarget(sam, movie).expect(204);
      },
    ],
  ])('sends nothing for %s', async (_name, addFollow) => {
    const fixture = await createFixture();
    await fixture.server.runJobsAt(BATCH_DUE_AT);

    await addFollow(fixture);

    expect(await collectPushesAt(fixture.maya, '2027-02-01T13:00:00Z')).toEqual([]);
  });

  it('withdraws an alert that a device has yet to fetch when the follow becomes private', async () => {
    const { server, maya, sam, movie } = await createFixture();
    await server.runJobsAt(BATCH_DUE_AT);
    expect(await listAlerts(maya)).toMatchObject([
      { itemId: movie.id, title: 'Sam added a movie' },
    ]);

    await setFollowPrivate(sam, movie);

    expect(await listAlerts(maya)).toEqual([]);
  });
});
