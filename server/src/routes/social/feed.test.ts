import { describe, expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createFollowedItem,
  createItem,
  createShow,
  followTarget,
  markEpisodes,
} from '../../../test/factories.js';
import {
  createFriendship,
  getBody,
  loveItem,
  markItem,
  recommendItem,
  setFollowPrivate,
  startWithUsers,
} from '../../../test/social.js';
import { mergeTargets } from '../../modules/catalog/storage/merge-service.js';

async function createFixture() {
  const [jonas, maya] = await startWithUsers('Jonas', 'Maya');
  await createFriendship(jonas, maya);
  return { jonas, maya, server: maya.server };
}

async function getUnseenCount(user) {
  return (await getBody(user, '/feed/unseen-count')).unseenCount;
}

describe.each([
  ['added', (user, item, isFollowed) => followTarget(user, item, { isFollowed })],
  ['finished', (user, item, isDone) => markItem(user, item, { isDone })],
  ['loved', (user, item, isLoved) => loveItem(user, item, { isLoved })],
])('the event "%s"', (kind, setState) => {
  it('disappears when the action is undone', async () => {
    const { jonas, maya, server } = await createFixture();
    const book = await createItem(server);
    await setState(jonas, book, true);

    await setState(jonas, book, false);

    expect((await getBody(maya, '/feed')).entries).toEqual([]);
    expect(await getUnseenCount(maya)).toBe(0);
  });

  it('keeps its first time when the action is repeated', async () => {
    const { jonas, maya, server } = await createFixture();
    const book = await createItem(server);
    await setState(jonas, book, true);

    server.setNow('2027-02-02T12:00:00Z');
    await setState(jonas, book, false);
    await setState(jonas, book, true);

    expect((await getBody(maya, '/feed')).entries).toMatchObject([
      { kind, actor: { displayName: 'Jonas' }, createdAt: '2027-02-01T12:00:00.000Z' },
    ]);
  });
});

describe('the feed', () => {
  it('does not date a love by a queued write that a later one had replaced', async () => {
    const { jonas, maya, server } = await createFixture();
    const book = await createItem(server);
    await loveItem(jonas, book, { isLoved: false });
    await loveItem(jonas, book, { updatedAt: '2027-02-01T11:00:00Z' });

    server.setNow('2027-02-02T12:00:00Z');
    await loveItem(jonas, book);

    const { entries } = await getBody(maya, '/feed');
    expect(entries).toMatchObject([{ kind: 'loved', createdAt: '2027-02-02T12:00:00.000Z' }]);
  });

  it('dates a finished show by the mark of its last episode', async () => {
    const { jonas, maya, server } = await createFixture();
    const show = await createShow(server, buildWeeklyEpisodes('2026-01-01', 2), {
      lifecycle: 'ended',
    });
    await markEpisodes(jonas, [show.episodes[0]]).expect(204);

    server.setNow('2027-02-02T12:00:00Z');
    await markEpisodes(jonas, [show.episodes[1]]).expect(204);

    expect((await getBody(maya, '/feed')).entries).toMatchObject([
      { kind: 'finished', createdAt: '2027-02-02T12:00:00.000Z' },
    ]);
  });

  it('pages without gaps or repeats when an event arrives between pages', async () => {
    const { jonas, maya, server } = await createFixture();
    for (const day of ['02', '02', '03']) {
      server.setNow(`2027-02-${day}T12:00:00Z`);
      await recommendItem(jonas, [maya], await createFollowedItem(jonas)).expect(204);
    }
    const expectedEntries = (await getBody(maya, '/feed')).entries;

    const firstPage = await getBody(maya, '/feed?limit=3');
    server.setNow('2027-02-04T12:00:00Z');
    await createFollowedItem(jonas);
    const secondPage = await getBody(maya, `/feed?limit=3&cursor=${firstPage.nextCursor}`);

    expect(expectedEntries).toHaveLength(6);
    expect([...firstPage.entries, ...secondPage.entries]).toEqual(expectedEntries);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('leaves the entries after seenUntil unseen', async () => {
    const { jonas, maya, server } = await createFixture();
    await recommendItem(jonas, [maya], await createFollowedItem(jonas)).expect(204);
    server.setNow('2027-02-02T12:00:00Z');
    await createFollowedItem(jonas);

    await maya.api.put('/feed/read-marker').send({ seenUntil: '2027-02-01T12:00:00Z' }).expect(204);

    const { entries } = await getBody(maya, '/feed');
    expect(entries.map((entry) => entry.isSeen)).toEqual([false, true, true]);
    expect(await getUnseenCount(maya)).toBe(1);
  });

  it('counts events from before the friendship as seen', async () => {
    const [jonas, maya] = await startWithUsers('Jonas', 'Maya');
    await createFollowedItem(jonas);

    maya.server.setNow('2027-02-02T12:00:00Z');
    await createFriendship(jonas, maya);

    expect((await getBody(maya, '/feed')).entries).toMatchObject([{ isSeen: true }]);
    expect(await getUnseenCount(maya)).toBe(0);
  });

  it('has only recommendations when it is switched off', async () => {
    const { jonas, maya } = await createFixture();
    await recommendItem(jonas, [maya], await createFollowedItem(jonas)).expect(204);

    await maya.api.patch('/me').send({ isFeedEnabled: false }).expect(200);

    expect((await getBody(maya, '/feed')).entries).toMatchObject([{ kind: 'recommended' }]);
    expect(await getUnseenCount(maya)).toBe(1);
  });
});

const PRIVATE_FOLLOW_COUNT = 13;

describe('a visible follow that is older than a page of private ones', () => {
  async function startWithHiddenFollows() {
    const { jonas, maya } = await createFixture();
    const book = await createFollowedItem(jonas);
    jonas.server.setNow('2027-02-02T12:00:00Z');
    for (let index = 0; index < PRIVATE_FOLLOW_COUNT; index += 1) {
      await setFollowPrivate(jonas, await createFollowedItem(jonas));
    }
    return { maya, book };
  }

  it('is on the first page of the feed', async () => {
    const { maya, book } = await startWithHiddenFollows();

    expect(await getBody(maya, '/feed?limit=1')).toMatchObject({
      entries: [{ target: { item: { id: book.id } } }],
      nextCursor: null,
    });
  });

  it('is in the friend’s previewItems', async () => {
    const { maya, book } = await startWithHiddenFollows();

    const { friends } = await getBody(maya, '/friends');

    expect(friends[0].previewItems).toMatchObject([{ id: book.id }]);
  });
});

it.each([
  ['changes to', ({ models }, id) => models.Item.update({ category: 'book' }, { where: { id } })],
  ['is merged into', mergeTargets],
])('shows a followed item that %s a shared category', async (_description, convertItem) => {
  const [jonas, maya] = await startWithUsers('Jonas', 'Maya');
  await createFriendship(jonas, maya, { categories: ['book'] });
  const { database } = jonas.server.context;
  const album = await createFollowedItem(jonas, { category: 'music' });
  const book = await createItem(jonas.server, { category: 'book' });

  await database.runWriteTransaction(() => convertItem(database, album.id, book.id));

  expect((await getBody(maya, '/feed')).entries).toHaveLength(1);
  expect((await getBody(maya, '/friends')).friends[0].previewItems).toHaveLength(1);
});
