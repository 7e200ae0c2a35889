import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  buildMutation,
  createFollowedItem,
  createItem,
  createUser,
  followTarget,
  undoMutation,
} from '../../../test/factories.js';
import { getDetails } from '../../../test/stub-catalog.js';
import { startTestServer } from '../../../test/test-server.js';

function createItems(server, itemCount) {
  return Promise.all(Array.from({ length: itemCount }, () => createItem(server)));
}

describe('follow limit', () => {
  it('ends 30 concurrent follows on the free plan at 25', async () => {
    const user = await createUser(await startTestServer());
    const items = await createItems(user.server, 30);

    const responses = await Promise.all(items.map((item) => followTarget(user, item)));

    expect(responses.filter(({ body }) => body.code === 'follow_limit_reached')).toHaveLength(5);
    expect((await user.api.get('/me')).body.followCount).toBe(25);
  });

  it('accepts a follow at the limit after an unfollow', async () => {
    const user = await createUser(await startTestServer());
    const [newItem, ...followedItems] = await createItems(user.server, 26);
    for (const item of followedItems) await followTarget(user, item).expect(204);

    await followTarget(user, followedItems[0], { isFollowed: false }).expect(204);

    await followTarget(user, newItem).expect(204);
  });

  it('does not limit the paid plan', async () => {
    const user = await createUser(await startTestServer(), { plan: 'paid' });

    for (const item of await createItems(user.server, 26)) await followTarget(user, item);

    expect((await user.api.get('/me')).body.followCount).toBe(26);
  });
});

describe('last write wins', () => {
  it('keeps an unfollow over an earlier follow that arrives later', async () => {
    const user = await createUser(await startTestServer());
    const item = await createItem(user.server);

    await followTarget(user, item, { isFollowed: false, updatedAt: '2027-02-01T11:00:00Z' });
    await followTarget(user, item, { updatedAt: '2027-02-01T10:00:00Z' });

    expect((await getDetails(user, item)).isFollowed).toBe(false);
  });

  it('clamps a future updatedAt to the server time', async () => {
    const user = await createUser(await startTestServer());
    const item = await createItem(user.server);

    await followTarget(user, item, { updatedAt: '2030-01-01T00:00:00Z' });
    await followTarget(user, item, { isFollowed: false });

    expect((await getDetails(user, item)).isFollowed).toBe(false);
  });

  it('ignores a replayed mutationId', async () => {
    const user = await createUser(await startTestServer());
    const item = await createItem(user.server);
    await followTarget(user, item, { mutationId: 'first' });
    await followTarget(user, item, { isFollowed: false });

    await followTarget(user, item, { mutationId: 'first' });

    expect((await getDetails(user, item)).isFollowed).toBe(false);
  });
});

describe('follow options', () => {
  function setOptions(user, item, fields) {
    return user.api.patch(`/follows/item/${item.id}`).send(buildMutation(user, fields)).expect(204);
  }

  it('changes one option without resetting the other', async () => {
    const user = await createUser(await startTestServer());
    const item = await createFollowedItem(user);

    await setOptions(user, item, { isMuted: true });
    await setOptions(user, item, { isPrivate: true });

    expect(await getDetails(user, item)).toMatchObject({ isMuted: true, isPrivate: true });
  });

  it.each(['isMuted', 'isPrivate'])(
    'keeps %s over an earlier write that arrives later',
    async (option) => {
      const user = await createUser(await startTestServer());
      const item = await createFollowedItem(user);
      await setOptions(user, item, { [option]: true });

      await setOptions(user, item, { [option]: false, updatedAt: '2027-02-01T11:00:00Z' });

      expect((await getDetails(user, item))[option]).toBe(true);
    },
  );

  it.each([
    ['2027-02-01T09:30:00Z', false],
    ['2027-02-01T11:30:00Z', true],
  ])('gives a mute of %s isMuted %s after a new follow at 11:00', async (updatedAt, expected) => {
    const user = await createUser(await startTestServer());
    const item = await createItem(user.server);
    await followTarget(user, item, { updatedAt: '2027-02-01T09:00:00Z' });
    await setOptions(user, item, { isMuted: true, updatedAt });

    await followTarget(user, item, { isFollowed: false, updatedAt: '2027-02-01T10:00:00Z' });
    await followTarget(user, item, { updatedAt: '2027-02-01T11:00:00Z' });

    expect((await getDetails(user, item)).isMuted).toBe(expected);
  });

  it('reports an unfollowed item as unmuted', async () => {
    const user = await createUser(await startTestServer());
    const item = await createFollowedItem(user);
    await setOptions(user, item, { isMuted: true });

    await followTarget(user, item, { isFollowed: false });

    expect((await getDetails(user, item)).isMuted).toBe(false);
  });

  it('restores the mute when an unfollow is undone', async () => {
    const user = await createUser(await startTestServer());
    const item = await createFollowedItem(user);
    await setOptions(user, item, { isMuted: true });
    await followTarget(user, item, { isFollowed: false, mutationId: 'unfollow' });

    await undoMutation(user, 'unfollow').expect(204);

    expect((await getDetails(user, item)).isMuted).toBe(true);
  });

  it('keeps a title private after an unfollow', async () => {
    const user = await createUser(await startTestServer());
    const item = await createFollowedItem(user);
    await setOptions(user, item, { isPrivate: true });

    await followTarget(user, item, { isFollowed: false });

    expect((await getDetails(user, item)).isPrivate).toBe(true);
  });
});

it('refuses to follow an unknown id', async () => {
  const user = await createUser(await startTestServer());

  const response = await followTarget(user, { targetType: 'creator', id: randomUUID() });

  expect(response.body.code).toBe('not_found');
});
