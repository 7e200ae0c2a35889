import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createCreator,
  createFollowedItem,
  createItem,
  followTarget,
  markEpisodes,
} from '../../../test/factories.js';
import {
  createConsentingFriendship,
  setWatchGroup,
  startWithFamily,
} from '../../../test/households.js';
import {
  blockUser,
  createFriendship,
  createInvite,
  getBody,
  loveItem,
  markItem,
  recommendItem,
  removeFriend,
  setFollowPrivate,
  startWithUsers,
} from '../../../test/social.js';
import { createFollowedMovie, createFollowedShow, getUpNext } from '../../../test/up-next.js';
import { setPlanGrant } from '../../commands/accounts/update-plan.js';
import { CATEGORIES } from '../../lib/catalog-enums.js';

/** Returns an owner who follows and loves every one of `items`, and an unrelated viewer. */
async function createFixture() {
  const [owner, viewer] = await startWithUsers('Jonas', 'Maya');
  await setPlanGrant(viewer.server.context, viewer.id, true);
  const book = await createFollowedItem(owner, { title: 'Book' });
  const movie = await createFollowedItem(owner, { title: 'Movie', category: 'movie' });
  const finishedBook = await createFollowedItem(owner, { title: 'Finished book' });
  const privateBook = await createFollowedItem(owner, { title: 'Private book' });
  const finishedShow = await createFollowedItem(owner, {
    title: 'Finished show',
    category: 'tv',
    lifecycle: 'ended',
    episodes: buildWeeklyEpisodes('2026-01-01', 2),
  });
  const items = [book, movie, finishedBook, privateBook, finishedShow];
  await markItem(owner, finishedBook);
  await markEpisodes(owner, finishedShow.episodes).expect(204);
  await Promise.all(items.map((item) => loveItem(owner, item)));
  await setFollowPrivate(owner, privateBook);
  return { owner, viewer, items };
}

/** Returns the titles of `items` that each route reveals to `viewer`, and the counted total. */
async function readRevealedData({ owner, viewer, items }) {
  const findTitles = async (...paths) => {
    const responses = await Promise.all(paths.map((path) => viewer.api.get(path)));
    const text = responses.map((response) => response.text).join();
    return items.filter((item) => text.includes(item.id)).map((item) => item.title);
  };
  const itemFriends = await Promise.all(
    items.map((item) => getBody(viewer, `/items/${item.id}/friends`)),
  );
  const findTitlesWithFriends = (key) =>
    items.filter((_item, index) => itemFriends[index][key].length > 0).map((item) => item.title);
  const listPath = `/friends/${owner.id}/list`;
  const { categoryCounts = {} } = (await viewer.api.get(listPath)).body;
  return {
    totalCount: Object.values(categoryCounts).reduce((sum, count) => sum + count, 0),
    unseenCount: (await getBody(viewer, '/feed/unseen-count')).unseenCount,
    titlesByRoute: {
      listFriends: await findTitles('/friends'),
      getFriend: await findTitles(`/friends/${owner.id}`),
      getFriendList: await findTitles(...CATEGORIES.map((name) => `${listPath}?category=${name}`)),
      getFeed: await findTitles('/feed'),
      getSuggestions: await findTitles('/suggestions'),
      getWeeklyBrief: await findTitles('/weekly-brief'),
      followedBy: findTitlesWithFriends('followedBy'),
      lovedBy: findTitlesWithFriends('lovedBy'),
    },
  };
}

function createEndedFriendship(endFriendship) {
  return async (owner, viewer) => {
    await createFriendship(owner, viewer);
    await endFriendship(owner, viewer);
  };
}

const NON_FRIENDS = [
  { role: 'a stranger', createRelation: () => Promise.resolve() },
  {
    role: 'a pending invitee',
    createRelation: (owner, { email }) => createInvite(owner, { email }),
  },
  { role: 'a removed friend', createRelation: createEndedFriendship(removeFriend) },
  { role: 'a blocked user', createRelation: createEndedFriendship(blockUser) },
  {
    role: 'a blocker',
    createRelation: createEndedFriendship((owner, viewer) => blockUser(viewer, owner)),
  },
];

const FRIENDS = [
  { role: 'a friend with no categories', categories: [], isFinishedIncluded: true },
  {
    role: 'a friend with books and TV, without finished items',
    categories: ['book', 'tv'],
    isFinishedIncluded: false,
    expectedTitles: ['Book'],
    expectedEventCount: 2,
  },
  {
    role: 'a friend with books and TV, with finished items',
    categories: ['book', 'tv'],
    isFinishedIncluded: true,
    expectedTitles: ['Book', 'Finished book', 'Finished show'],
    expectedEventCount: 8,
  },
  {
    role: 'a friend with movies',
    categories: ['movie'],
    isFinishedIncluded: true,
    expectedTitles: ['Movie'],
    expectedEventCount: 2,
  },
].map(({ categories, isFinishedIncluded, ...testCase }) => ({
  ...testCase,
  createRelation: (owner, viewer) =>
    createFriendship(owner, viewer, { categories, isFinishedIncluded }),
}));

describe('the visibility policy', () => {
  it.each([...NON_FRIENDS, ...FRIENDS])(
    'gives $role the same items on every route',
    async ({ createRelation, expectedTitles = [], expectedEventCount = 0 }) => {
      const fixture = await createFixture();
      await createRelation(fixture.owner, fixture.viewer);

      const { titlesByRoute, totalCount, unseenCount } = await readRevealedData(fixture);

      for (const [route, titles] of Object.entries(titlesByRoute)) {
        expect(titles, route).toEqual(expectedTitles);
      }
      expect(totalCount).toBe(expectedTitles.length);
      expect(unseenCount).toBe(expectedEventCount);
    },
  );

  it.each(NON_FRIENDS)(
    'answers $role as if the owner did not exist',
    async ({ createRelation }) => {
      const { owner, viewer, items } = await createFixture();
      await createRelation(owner, viewer);
      const readResponses = async (id) => {
        const responses = await Promise.all([
          viewer.api.get(`/friends/${id}`),
          viewer.api.get(`/friends/${id}/list`),
          viewer.api.patch(`/friends/${id}`).send({ categories: ['tv'] }),
          viewer.api.delete(`/friends/${id}`),
          viewer.api.post('/reports').send({ userId: id, reason: 'spam' }),
          recommendItem(viewer, [{ id }], items[0]),
        ]);
        return responses.map(({ status, text }) => ({ status, text: text.replace(id, '') }));
      };

      expect(await readResponses(owner.id)).toEqual(await readResponses(randomUUID()));
    },
  );

  it('applies a change of settings to earlier events', async () => {
    const fixture = await createFixture();
    const { owner, viewer } = fixture;
    await createFriendship(owner, viewer);

    await owner.api
      .patch(`/friends/${viewer.id}`)
      .send({ categories: ['movie'] })
      .expect(200);

    expect((await readRevealedData(fixture)).titlesByRoute.getFeed).toEqual(['Movie']);
  });

  it('keeps the love of a private item hidden after an unfollow', async () => {
    const [owner, viewer] = await startWithUsers('Jonas', 'Maya');
    await createFriendship(owner, viewer);
    const book = await createFollowedItem(owner);
    await loveItem(owner, book);
    await setFollowPrivate(owner, book);

    await followTarget(owner, book, { isFollowed: false }).expect(204);

    expect((await getBody(viewer, '/feed')).entries).toEqual([]);
    expect((await getBody(viewer, `/items/${book.id}/friends`)).lovedBy).toEqual([]);
  });

  it.each([
    ['shows', 'in a shared category', 'movie', false, 1],
    ['hides', 'in an unshared category', 'book', false, 0],
    ['hides', 'that is finished', 'movie', true, 0],
  ])(
    '%s the love of a never followed item %s',
    async (_verb, _description, category, isDone, expectedCount) => {
      const [owner, viewer] = await startWithUsers('Jonas', 'Maya');
      await createFriendship(owner, viewer, { categories: ['movie'], isFinishedIncluded: false });
      const item = await createItem(owner.server, { category });
      await markItem(owner, item, { isDone });

      await loveItem(owner, item);

      const { lovedBy } = await getBody(viewer, `/items/${item.id}/friends`);
      expect(lovedBy).toHaveLength(expectedCount);
      expect((await getBody(viewer, '/feed')).entries).toHaveLength(expectedCount);
    },
  );

  it('leaves a friend out of followedBy after an unfollow', async () => {
    const [owner, viewer] = await startWithUsers('Jonas', 'Maya');
    await createFriendship(owner, viewer);
    const book = await createFollowedItem(owner);

    await followTarget(owner, book, { isFollowed: false }).expect(204);

    expect((await getBody(viewer, `/items/${book.id}/friends`)).followedBy).toEqual([]);
  });

  it('shows a followed creator only with their category', async () => {
    const [owner, viewer] = await startWithUsers('Jonas', 'Maya');
    await createFriendship(owner, viewer, { categories: ['book'], isFinishedIncluded: false });
    for (const kind of ['author', 'artist', 'performer']) {
      await followTarget(owner, await createCreator(owner.server, { kind, name: kind })).expect(
        204,
      );
    }

    const list = await getBody(viewer, `/friends/${owner.id}/list`);
    const feed = await getBody(viewer, '/feed');

    expect(list.categoryCounts).toMatchObject({ book: 1, music: 0, event: 0 });
    expect(list.entries).toMatchObject([{ creator: { name: 'author', isFollowed: false } }]);
    expect(feed.entries).toMatchObject([{ target: { creator: { name: 'author' } } }]);
  });
});

describe('the visibility of Up Next', () => {
  /** Returns every response from which `user` could learn what `member` watches. */
  function readUpNextResponses(user, member) {
    const paths = [
      '/up-next',
      `/up-next?memberIds=${member.id}`,
      `/up-next?memberIds=${member.id}&category=read`,
      `/up-next?memberIds=${user.id},${member.id}`,
      '/up-next/snapshot',
      '/household/backlogs',
    ];
    return Promise.all(paths.map((path) => getBody(user, path)));
  }

  async function followPrivately({ sam }, item) {
    await followTarget(sam, item).expect(204);
    await setFollowPrivate(sam, item);
  }

  it.each([
    ['a private item', followPrivately],
    [
      'a group with an outside friend',
      ({ sam, jonas }, item) => setWatchGroup(sam, item, [sam, jonas]).expect(204),
    ],
  ])('reveals nothing of %s, even if the user follows it too', async (_name, concealItem) => {
    const family = await startWithFamily();
    const { maya, sam, jonas, show } = family;
    await createConsentingFriendship(sam, jonas);
    const followedShow = await createFollowedShow(maya, 'Followed show');
    const movie = await createFollowedMovie(maya, 'Followed movie');
    const expectedResponses = await readUpNextResponses(maya, sam);

    for (const item of [show, followedShow, movie]) await concealItem(family, item);
    await markEpisodes(sam, [followedShow.episodes[0]]).expect(204);
    await markItem(sam, movie);

    expect(await readUpNextResponses(maya, sam)).toEqual(expectedResponses);
  });

  it('advances past an episode that a private follower had already seen', async () => {
    const family = await startWithFamily();
    const { server, maya, sam, show } = family;
    await followTarget(maya, show).expect(204);
    await followPrivately(family, show);
    await markEpisodes(sam, show.episodes).expect(204);
    server.setNow('2027-02-01T20:00:00Z');

    await markEpisodes(maya, [show.episodes[0]], { userIds: [maya.id, sam.id] }).expect(204);

    const { entries } = await getUpNext(maya, { people: [maya, sam] });
    expect(entries[0].viewers).toMatchObject([{ watchedCount: 1 }, { watchedCount: 1 }]);
  });

  it('reveals neither a member’s books nor their finished movies', async () => {
    const { maya, sam } = await startWithFamily();
    const book = await createFollowedItem(maya, { date: '2027-01-01' });
    const expectedResponses = await readUpNextResponses(maya, sam);

    await createFollowedItem(sam, { date: '2027-01-01' });
    await markItem(sam, book);
    await markItem(sam, await createFollowedMovie(sam, 'Movie'));

    expect(await readUpNextResponses(maya, sam)).toEqual(expectedResponses);
  });

  it('lists the user’s private item only for the user alone', async () => {
    const family = await startWithFamily();
    const { maya, sam, show } = family;

    await followPrivately(family, show);

    expect((await getUpNext(sam)).entries).toHaveLength(1);
    expect((await getUpNext(sam, { people: [sam, maya] })).entries).toEqual([]);
  });

  it.each([
    ['blocked', ({ maya, noor }) => blockUser(maya, noor)],
    ['blocking', ({ maya, noor }) => blockUser(noor, maya)],
  ])('omits a %s member and their items', async (_name, createBlock) => {
    const family = await startWithFamily();
    const { maya, sam, noor, show } = family;
    const movie = await createFollowedMovie(noor, 'Movie');
    await setWatchGroup(noor, show, [noor, sam]).expect(204);

    await createBlock(family);

    const text = JSON.stringify(await readUpNextResponses(maya, sam));
    expect(text).toContain(show.id);
    expect(text).not.toContain(noor.id);
    expect(text).not.toContain(movie.id);
    await maya.api.get(`/up-next?memberIds=${noor.id}`).expect(404);
  });

  it('shows a co-viewer from outside nothing else of the household', async () => {
    const { maya, jonas, leo, show } = await startWithFamily();
    await createConsentingFriendship(maya, jonas);
    await setWatchGroup(maya, show, [leo]).expect(204);
    await setWatchGroup(maya, show, [maya, jonas]).expect(204);

    expect(JSON.stringify(await readUpNextResponses(jonas, jonas))).not.toContain(leo.id);
    for (const { id } of [maya, leo]) await jonas.api.get(`/up-next?memberIds=${id}`).expect(404);
  });
});
