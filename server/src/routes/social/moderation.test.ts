import { describe, expect, it } from 'vitest';

import { createFollowedItem } from '../../../test/factories.js';
import {
  blockUser,
  createFriendship,
  getBody,
  getNames,
  recommendItem,
  removeFriend,
  startWithUsers,
} from '../../../test/social.js';

describe('blocking', () => {
  it('removes each user from the other’s friends and feed', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await createFriendship(maya, jonas);
    await recommendItem(maya, [jonas], await createFollowedItem(maya)).expect(204);
    await recommendItem(jonas, [maya], await createFollowedItem(jonas)).expect(204);

    await blockUser(maya, jonas);

    for (const user of [maya, jonas]) {
      expect((await getBody(user, '/friends')).friends).toEqual([]);
      expect((await getBody(user, '/feed')).entries).toEqual([]);
    }
  });

  it('is listed for and reversible by the blocker only', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await blockUser(maya, jonas);

    await jonas.api.delete(`/blocks/${maya.id}`).expect(404);

    expect(getNames((await getBody(maya, '/blocks')).blockedUsers)).toEqual(['Jonas']);
    expect((await getBody(jonas, '/blocks')).blockedUsers).toEqual([]);
  });

  it('requires a new invite after unblocking', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await createFriendship(maya, jonas);
    await blockUser(maya, jonas);

    await maya.api.delete(`/blocks/${jonas.id}`).expect(204);

    expect((await getBody(maya, '/friends')).friends).toEqual([]);
    await createFriendship(maya, jonas);
  });

  it('rejects the signed-in user as the target', async () => {
    const [maya] = await startWithUsers('Maya');

    await maya.api.put(`/blocks/${maya.id}`).expect(400);
  });
});

describe('reporting', () => {
  it('stores a report about someone who ended the friendship', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await createFriendship(maya, jonas);
    await removeFriend(jonas, maya);
    const report = { reason: 'harassment', details: 'Insulting notes' };

    await maya.api
      .post('/reports')
      .send({ userId: jonas.id, ...report })
      .expect(204);

    expect(await maya.server.context.database.models.Report.findAll({ raw: true })).toMatchObject([
      { reporterId: maya.id, targetId: jonas.id, ...report },
    ]);
  });

  it('rejects the signed-in user as the target', async () => {
    const [maya] = await startWithUsers('Maya');

    await maya.api.post('/reports').send({ userId: maya.id, reason: 'spam' }).expect(400);
  });

  it('allows 20 a day', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    const postReport = (details) =>
      maya.api.post('/reports').send({ userId: jonas.id, reason: 'spam', details });
    for (let index = 0; index < 20; index += 1) await postReport(`Note ${index}`).expect(204);

    expect((await postReport('Note 20')).body.code).toBe('rate_limited');
  });
});
