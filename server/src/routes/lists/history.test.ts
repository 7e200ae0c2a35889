import { describe, expect, it } from 'vitest';

import {
  buildMutation,
  buildWeeklyEpisodes,
  createItem,
  createShow,
  createUser,
  followTarget,
  markEpisodes,
} from '../../../test/factories.js';
import { setWatchGroup, startWithHousehold } from '../../../test/households.js';
import { blockUser, getBody, loveItem, markItem } from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';

const TODAY = '2027-02-01';

async function startWithItems(userAttributes = {}) {
  const server = await startTestServer();
  const user = await createUser(server, userAttributes);
  const movie = await createItem(server, {
    title: 'Movie',
    category: 'movie',
    runtimeMinutes: 100,
  });
  const show = await createShow(server, buildWeeklyEpisodes('2025-01-01', 3), {
    title: 'Show',
    lifecycle: 'ended',
    runtimeMinutes: 40,
  });
  return { server, user, movie, show };
}

function setDate(user, item, date, fields = {}) {
  return user.api
    .put(`/items/${item.id}/completion-date`)
    .send(buildMutation(user, { date, ...fields }));
}

async function markOnDates(user, show, dates) {
  for (const [index, date] of dates.entries()) {
    const episode = show.episodes[index];
    await markEpisodes(user, [episode]).expect(204);
    await setDate(user, show, date, { episodeIds: [episode.id] }).expect(204);
  }
}

async function listEntries(user, query = '') {
  const { entries } = await getBody(user, `/history?${query}`);
  return entries.map(({ title, date }) => [title, date]);
}

async function getTopCoViewer(user, query = '') {
  return (await getBody(user, `/history/summary?${query}`)).topCoViewer;
}

describe('GET /history', () => {
  it('lists finished items, followed or not, newest first', async () => {
    const { user, movie, show } = await startWithItems();
    await followTarget(user, show);
    await markEpisodes(user, show.episodes);
    await markItem(user, movie, { updatedAt: '2026-05-04T10:00:00Z' });

    expect(await listEntries(user)).toEqual([
      ['Show', TODAY],
      ['Movie', '2026-05-04'],
    ]);
  });

  it('lists a half-watched show once it is unfollowed', async () => {
    const { user, show } = await startWithItems();
    await followTarget(user, show);
    await markEpisodes(user, show.episodes.slice(0, 1));
    expect(await listEntries(user)).toEqual([]);

    await followTarget(user, show, { isFollowed: false });

    expect(await listEntries(user)).toEqual([['Show', TODAY]]);
  });

  it('leaves out an unmarked item and other users’ marks', async () => {
    const { server, user, movie } = await startWithItems();
    await markItem(user, movie);
    await markItem(user, movie, { isDone: false });
    await markItem(await createUser(server), movie);

    expect(await listEntries(user)).toEqual([]);
  });

  it.each([
    [
      '',
      [
        ['Show', TODAY],
        ['Movie', null],
      ],
    ],
    ['year=2027', [['Show', TODAY]]],
    ['year=2026', []],
    ['filter=loved', [['Movie', null]]],
    ['filter=tv', [['Show', TODAY]]],
    ['offset=1&limit=1', [['Movie', null]]],
  ])('answers "%s" for a finished show and a movie that is only loved', async (query, expected) => {
    const { user, movie, show } = await startWithItems();
    await markEpisodes(user, show.episodes);
    await loveItem(user, movie);

    expect(await listEntries(user, query)).toEqual(expected);
  });

  it('takes the year from the user’s time zone', async () => {
    const { user, movie } = await startWithItems({ timeZone: 'America/Los_Angeles' });
    await markItem(user, movie, { updatedAt: '2027-01-01T05:00:00Z' });

    expect(await listEntries(user, 'year=2026')).toEqual([['Movie', '2026-12-31']]);
    expect((await getBody(user, '/history/summary?year=2026')).periods[11].markCount).toBe(1);
  });
});

describe('GET /history/summary', () => {
  it.each([
    ['year=2025', { tv: 2, movie: 0 }, 80, [1, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0]],
    ['', { tv: 3, movie: 1 }, 220, [2, 0, 1]],
  ])('totals the marks for "%s"', async (query, markCounts, watchedMinutes, periodCounts) => {
    const { user, movie, show } = await startWithItems();
    await markOnDates(user, show, ['2025-01-31', '2025-03-01', null]);
    await markItem(user, movie);

    expect(await getBody(user, `/history/summary?${query}`)).toMatchObject({
      years: [2027, 2025],
      markCounts,
      watchedMinutes,
      periods: periodCounts.map((markCount) => ({ markCount })),
    });
  });

  it('names the co-viewer with the most shared marks, whoever made them', async () => {
    const { server, maya, sam, noor, show } = await startWithHousehold();
    const movie = await createItem(server, { category: 'movie' });
    await setWatchGroup(maya, show, [maya, sam, noor]).expect(204);
    await setWatchGroup(maya, movie, [maya, sam]).expect(204);
    for (const [index, user] of [maya, sam, noor].entries()) {
      await markEpisodes(user, [show.episodes[index]]).expect(204);
    }
    await markItem(maya, movie);

    expect(await getTopCoViewer(maya)).toMatchObject({
      person: { id: sam.id },
      episodeCount: 3,
      movieCount: 1,
    });
    expect(await getTopCoViewer(maya, 'year=2026')).toBeNull();
  });

  it('does not count personal marks as shared', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await setWatchGroup(maya, show, [maya, sam]).expect(204);
    await markEpisodes(maya, show.episodes, { isPersonal: true });
    await markEpisodes(sam, show.episodes, { isPersonal: true });

    expect(await getTopCoViewer(maya)).toBeNull();
  });

  it('does not count someone who marked for the user without watching', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await setWatchGroup(maya, show, [maya, sam]).expect(204);
    await markEpisodes(sam, show.episodes);
    await markEpisodes(sam, show.episodes, { isDone: false, isPersonal: true });

    expect(await getTopCoViewer(maya)).toBeNull();
  });

  it('names neither side of a block to the other', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await setWatchGroup(maya, show, [maya, sam]).expect(204);
    await markEpisodes(maya, show.episodes).expect(204);

    await blockUser(sam, maya).expect(204);

    expect([await getTopCoViewer(maya), await getTopCoViewer(sam)]).toEqual([null, null]);
  });
});

describe('PUT /items/{id}/completion-date', () => {
  it.each([
    [
      ['2025-01-01', '2025-02-01', '2025-03-01'],
      '2025-04-01',
      ['2025-01-01', '2025-02-01', '2025-04-01'],
    ],
    [[null, '2025-02-01', '2025-03-01'], '2025-01-15', [null, '2025-01-15', '2025-01-15']],
    [[null, null], '2025-01-15', ['2025-01-15', '2025-01-15', null]],
    [['2025-01-01', '2025-02-01'], null, [null, null, null]],
  ])('moves a show watched on %j to %s', async (dates, date, expectedDates) => {
    const { user, show } = await startWithItems();
    await markOnDates(user, show, dates);

    await setDate(user, show, date).expect(204);

    const path = `/items/${show.id}/completion-date`;
    const bodies = await Promise.all(
      show.episodes.map(({ id }) => getBody(user, `${path}?episodeId=${id}`)),
    );
    expect(bodies.map((body) => body.date)).toEqual(expectedDates);
    expect(await getBody(user, path)).toEqual({ date });
  });

  it('orders two edits by updatedAt, not by their dates', async () => {
    const { user, movie } = await startWithItems();
    await markItem(user, movie, { updatedAt: '2027-01-10T10:00:00Z' });

    await setDate(user, movie, '2019-06-01', { updatedAt: '2027-01-12T10:00:00Z' }).expect(204);
    await setDate(user, movie, '2026-06-01', { updatedAt: '2027-01-11T10:00:00Z' }).expect(204);

    expect(await listEntries(user)).toEqual([['Movie', '2019-06-01']]);
  });

  it('does not mark an unmarked item', async () => {
    const { user, movie } = await startWithItems();

    await setDate(user, movie, '2026-06-01').expect(204);

    expect(await listEntries(user)).toEqual([]);
  });

  it('leaves the date of a co-viewer', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await setWatchGroup(maya, show, [maya, sam]).expect(204);
    await markEpisodes(maya, show.episodes);

    await setDate(maya, show, '2026-06-01').expect(204);

    expect(await getBody(sam, `/items/${show.id}/completion-date`)).toEqual({ date: TODAY });
  });

  it.each(['2027-02-03', '1969-12-31'])('rejects the date %s', async (date) => {
    const { user, movie } = await startWithItems();

    await setDate(user, movie, date).expect(400);
  });
});

it('lists only the follows that are finished', async () => {
  const { server, user, movie, show } = await startWithItems();
  await followTarget(user, movie);
  await followTarget(user, show);
  await markItem(user, movie);
  await markItem(user, await createItem(server));
  await markEpisodes(user, show.episodes.slice(0, 2));

  expect((await getBody(user, '/finished-follows')).items).toMatchObject([{ title: 'Movie' }]);
});
