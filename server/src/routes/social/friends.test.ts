import { describe, expect, it } from 'vitest';

import { createFollowedItem, followTarget } from '../../../test/factories.js';
import {
  createFriendship,
  getBody,
  getNames,
  loveItem,
  markItem,
  removeFriend,
  startWithUsers,
} from '../../../test/social.js';

describe('friends', () => {
  it('lists friends by name, ignoring case', async () => {
    const [maya, ...others] = await startWithUsers('Maya', 'Theo', 'jonas', 'Priya');
    for (const other of others) await createFriendship(other, maya);

    const { friends } = await getBody(maya, '/friends');

    expect(getNames(friends)).toEqual(['jonas', 'Priya', 'Theo']);
  });

  it('never includes an email address, even without a display name', async () => {
    const [maya, unnamedUser] = await startWithUsers('Maya', null);
    await createFriendship(unnamedUser, maya);

    const response = await maya.api.get('/friends');

    expect(getNames(response.body.friends)).toEqual(['Someone']);
    expect(response.text).not.toContain('@');
  });

  it('previews the three newest follows', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await createFriendship(jonas, maya);
    for (const day of ['02', '03', '04', '05']) {
      maya.server.setNow(`2027-02-${day}T12:00:00Z`);
      await createFollowedItem(jonas, { title: day });
    }

    const { previewItems } = await getBody(maya, `/friends/${jonas.id}`);

    expect(previewItems).toMatchObject(
      ['05', '04', '03'].map((title) => ({ title, coverUrl: null })),
    );
  });

  it('changes only the given settings of the user’s own side', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await createFriendship(maya, jonas, { categories: ['book', 'tv', 'book'] });

    const response = await maya.api.patch(`/friends/${jonas.id}`).send({ isTogetherEnabled: true });

    expect(response.body).toMatchObject({
      outgoingSettings: { categories: ['tv', 'book'], isTogetherEnabled: true },
      incomingSettings: { categories: [], isTogetherEnabled: false },
    });
  });

  it('removes a friendship for both sides', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await createFriendship(maya, jonas);

    await removeFriend(jonas, maya);

    expect((await getBody(maya, '/friends')).friends).toEqual([]);
    expect((await getBody(jonas, '/friends')).friends).toEqual([]);
  });
});

describe('a friend’s list', () => {
  it('has the friend’s finished and loved states and the user’s follow state', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await createFriendship(jonas, maya);
    const finishedBook = await createFollowedItem(jonas, { title: 'A' });
    await markItem(jonas, finishedBook);
    await loveItem(jonas, finishedBook);
    await followTarget(maya, await createFollowedItem(jonas, { title: 'B' })).expect(204);

    const { entries } = await getBody(maya, `/friends/${jonas.id}/list?category=book`);

    expect(entries).toMatchObject([
      { item: { title: 'A', isFollowed: false }, isFinished: true, isLoved: true },
      { item: { title: 'B', isFollowed: true }, isFinished: false, isLoved: false },
    ]);
  });

  it('pages the first category that has a follow', async () => {
    const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
    await createFriendship(jonas, maya);
    for (const title of ['A', 'B', 'C']) {
      await createFollowedItem(jonas, { title, category: 'game' });
    }

    const page = await getBody(maya, `/friends/${jonas.id}/list?offset=1&limit=1`);

    expect(page).toMatchObject({
      category: 'game',
      entries: [{ item: { title: 'B' } }],
      nextOffset: 2,
    });
  });
});
