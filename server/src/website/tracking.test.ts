import { describe, expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createFollowedItem,
  createItem,
  createUser,
  markEpisodes,
} from '../../test/factories.js';
import {
  createHousehold,
  getCoViewerNames,
  getWatchedCounts,
  setWatchGroup,
} from '../../test/households.js';
import { createWebUser, pressButton, startWebsite } from '../../test/web-client.js';
import { mergeTargets } from '../modules/catalog/storage/merge-service.js';

/** Three of the show's five episodes have aired. */
async function createShowFollower() {
  const user = await createWebUser(await startWebsite());
  const episodes = buildWeeklyEpisodes('2027-01-15', 5);
  const show = await createFollowedItem(user, { category: 'tv', title: 'Night Desk', episodes });
  const getProgress = async () => (await user.api.get(`/items/${show.id}`)).body.progress;
  return { user, web: user.web, show, getProgress };
}

function followBooks(user, bookCount) {
  return Promise.all(
    Array.from({ length: bookCount }, (_, index) =>
      createFollowedItem(user, { title: `Book ${100 + index}`, date: '2027-02-12' }),
    ),
  );
}

describe('My Brief', () => {
  it('invites a new user to follow something', async () => {
    const { web } = await createWebUser(await startWebsite());

    expect((await web.get('/')).text).toContain('Follow your first release');
  });

  it('lists releases under their sections', async () => {
    const user = await createWebUser(await startWebsite());
    await createFollowedItem(user, { title: 'Glass City', date: '2027-Q3' });
    await createFollowedItem(user, { title: 'Whiteout', date: '2027-02-12' });
    await createFollowedItem(user, { title: 'Room 614', date: '2027-02-01' });

    const page = await user.web.get('/');

    expect(page.text).toMatch(
      /Out Now.*Room 614.*Today.*Coming Up.*Whiteout.*Fri 12 Feb.*Later.*Glass City.*Q3 2027/s,
    );
  });

  it('marks the episode when Did You Watch? is answered Yes', async () => {
    const { user, web, getProgress } = await createShowFollower();
    user.server.setNow('2027-02-06T09:00:00Z');
    const page = await web.get('/').expect(200, /Did you watch Night Desk\?/);

    const nextPage = await pressButton(web, page, 'Yes').redirects(1);

    expect(nextPage.text).not.toContain('Did you watch');
    expect(await getProgress()).toMatchObject({ watchedCount: 1 });
  });

  it('confirms Yes once, and reopens the prompt on Undo', async () => {
    const { user, web, getProgress } = await createShowFollower();
    user.server.setNow('2027-02-06T09:00:00Z');
    const page = await pressButton(web, await web.get('/'), 'Yes').redirects(1);
    expect(page.text).toContain('Episode marked as watched');
    expect((await web.get('/')).text).not.toContain('Episode marked as watched');

    const nextPage = await pressButton(web, page, 'Undo').redirects(1);

    expect(nextPage.text).toContain('Did you watch Night Desk?');
    expect(await getProgress()).toMatchObject({ watchedCount: 0 });
  });

  it('pages a long section', async () => {
    const user = await createWebUser(await startWebsite(), { plan: 'paid' });
    await followBooks(user, 49);

    expect((await user.web.get('/')).text).toContain('See all 49');
    const firstPage = await user.web.get('/?section=upcomingReleases');
    const nextPath = firstPage.text.match(/rel="next" href="([^"]+)"/)[1].replace('&amp;', '&');
    expect((await user.web.get(nextPath)).text.match(/Book \d+/g)).toEqual(['Book 148']);
  });
});

describe('My List', () => {
  it('opens on the first category with a follow', async () => {
    const user = await createWebUser(await startWebsite());
    await createFollowedItem(user);

    await user.web.get('/my-list').expect('Location', '/my-list?category=book');
  });

  it('shows the date of an episode that airs later today while the user is caught up', async () => {
    const user = await createWebUser(await startWebsite());
    const episodes = [
      { airDate: '2027-01-25' },
      { airDate: '2027-02-01', airsAt: '2027-02-01T21:00:00Z' },
    ];
    const show = await createFollowedItem(user, { category: 'tv', episodes });
    await markEpisodes(user, [show.episodes[0]]).expect(204);

    expect((await user.web.get('/my-list')).text).toMatch(/Today.*S1 E2 · Mon 1 Feb.*Caught up/s);
  });

  it.each([
    [1, 'Premieres Thu 4 Mar'],
    [3, 'Season 3 starts Thu 4 Mar'],
  ])('describes the start of season %i', async (season, expectedText) => {
    const user = await createWebUser(await startWebsite());
    const episodes = buildWeeklyEpisodes('2027-03-04', 2, season);
    await createFollowedItem(user, { category: 'tv', episodes });

    expect((await user.web.get('/my-list')).text).toContain(expectedText);
  });

  it('does not call a movie’s streaming date its release', async () => {
    const user = await createWebUser(await startWebsite());
    const releases = [
      { type: 'theatrical', date: '2026-06-05' },
      { type: 'streaming', date: '2027-01-15' },
    ];
    await createFollowedItem(user, { category: 'movie', releases });

    await user.web.get('/my-list?category=movie').expect(200, /Streaming since Fri 15 Jan/);
  });

  it('labels a co-viewer while they are behind', async () => {
    const { user, web, show } = await createShowFollower();
    const sam = await createUser(user.server, { displayName: 'Sam' });
    await createHousehold(user, sam);
    await markEpisodes(user, [show.episodes[0]]).expect(204);
    await setWatchGroup(user, show, [user, sam]).expect(204);
    await web.get('/my-list').expect(200, /Sam \(behind\)/);

    await markEpisodes(sam, [show.episodes[0]]).expect(204);

    expect((await web.get('/my-list').expect(200, /Sam/)).text).not.toContain('(behind)');
  });

  it('marks the next episode and returns to its row', async () => {
    const { web, show, getProgress } = await createShowFollower();

    const response = await pressButton(web, await web.get('/my-list'), 'S1 E1 as watched');

    expect(response.get('Location')).toMatch(new RegExp(`^/my-list.*#${show.id}$`));
    expect(await getProgress()).toMatchObject({ watchedCount: 1 });
  });
});

describe('Title page', () => {
  it('offers a mark for aired episodes only', async () => {
    const { web, show } = await createShowFollower();

    const page = await web.get(`/titles/${show.id}`);

    expect(page.text.match(/(?<=Mark )S1 E\d/g)).toEqual(['S1 E1', 'S1 E2', 'S1 E3']);
  });

  it('asks before an unfollow ends a group, and restores the group on Undo', async () => {
    const { user, web, show } = await createShowFollower();
    const sam = await createUser(user.server, { displayName: 'Sam' });
    await createHousehold(user, sam);
    await setWatchGroup(user, show, [user, sam]);

    const question = await pressButton(web, await web.get(`/titles/${show.id}`), 'Following');
    expect(question.text).toMatch(/no longer share.*Night Desk.*with Sam/);
    expect(await getCoViewerNames(user, show)).toEqual(['Sam']);
    const page = await pressButton(web, question, 'Unfollow and leave').redirects(1);
    expect(await getCoViewerNames(user, show)).toEqual([]);
    await pressButton(web, page, 'Undo');

    expect(await getCoViewerNames(user, show)).toEqual(['Sam']);
  });

  it('undoes Mark season without removing a mark that the page did not show', async () => {
    const { user, web, show, getProgress } = await createShowFollower();
    const stalePage = await web.get(`/titles/${show.id}`);
    await markEpisodes(user, [show.episodes[1]]);

    const page = await pressButton(web, stalePage, 'Mark season').redirects(1);
    expect(page.text).toContain('Caught up');
    await pressButton(web, page, 'Undo');

    expect(await getProgress()).toMatchObject({ watchedCount: 1, nextEpisode: { number: 1 } });
  });

  it('keeps a web mark over an older change that a phone replays', async () => {
    const { user, web, show, getProgress } = await createShowFollower();
    await pressButton(web, await web.get(`/titles/${show.id}`), 'Mark S1 E1');

    await markEpisodes(user, [show.episodes[0]], {
      isDone: false,
      updatedAt: '2027-02-01T11:00:00Z',
    });

    expect(await getProgress()).toMatchObject({ watchedCount: 1 });
  });

  it.each([
    ['Mark S1 E1', [1, 1]],
    ['Everyone', [3, 3]],
    ['Just me', [3, 0]],
  ])('gives "%s" the watched counts %j in a viewing group', async (buttonText, expectedCounts) => {
    const { user, web, show } = await createShowFollower();
    const members = [user, await createUser(user.server)];
    await createHousehold(...members);
    await setWatchGroup(user, show, members);

    await pressButton(web, await web.get(`/titles/${show.id}`), buttonText);

    expect(await getWatchedCounts(show, members)).toEqual(expectedCounts);
  });

  it('loves a title', async () => {
    const { web, show, getProgress } = await createShowFollower();

    await pressButton(web, await web.get(`/titles/${show.id}`), 'Love');

    expect(await getProgress()).toMatchObject({ isLoved: true });
  });

  it('marks a book as read', async () => {
    const user = await createWebUser(await startWebsite());
    const book = await createFollowedItem(user, { date: '2026-05-01' });

    await pressButton(user.web, await user.web.get(`/titles/${book.id}`), 'Mark read');

    expect((await user.api.get(`/items/${book.id}`)).body.progress.isFinished).toBe(true);
  });

  it('shows when an event’s tickets go on sale, in the user’s time zone', async () => {
    const user = await createWebUser(await startWebsite(), { timeZone: 'Asia/Tokyo' });
    const onSaleAt = Date.parse('2027-02-04T23:00:00Z');
    const event = await createItem(user.server, {
      category: 'event',
      date: '2027-03-12',
      onSaleAt,
    });

    await user.web.get(`/titles/${event.id}`).expect(200, /Tickets on sale.*Fri 5 Feb, 08:00/s);
  });

  it('explains the follow limit and keeps the count at 25', async () => {
    const user = await createWebUser(await startWebsite());
    await followBooks(user, 25);
    const item = await createItem(user.server);

    const page = await pressButton(
      user.web,
      await user.web.get(`/titles/${item.id}`),
      'Follow',
    ).redirects(1);

    expect(page.text).toContain('You have used all 25 free follows');
    expect((await user.api.get('/me')).body.followCount).toBe(25);
  });

  it.each(['/titles/not-an-id', '/titles/8c3f0f0e-5d0b-4b8e-9d59-0d6a3f1f4b11', '/unknown'])(
    'shows the not-found page for %s',
    async (path) => {
      const { web } = await createWebUser(await startWebsite());

      await web.get(path).expect(404, /Page not found/);
    },
  );
});

it('applies a website form whose item was merged after the page loaded', async () => {
  const user = await createWebUser(await startWebsite());
  const { database } = user.server.context;
  const duplicate = await createItem(user.server);
  const survivor = await createItem(user.server);
  const page = await user.web.get(`/titles/${duplicate.id}`);
  await database.runWriteTransaction(() => mergeTargets(database, duplicate.id, survivor.id));

  await pressButton(user.web, page, 'Follow');

  expect((await user.api.get(`/items/${survivor.id}`)).body.isFollowed).toBe(true);
});
