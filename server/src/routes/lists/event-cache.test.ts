import { describe, expect, it } from 'vitest';

import { createFollowedItem, createUser, followTarget } from '../../../test/factories.js';
import { getBody } from '../../../test/social.js';
import {
  buildEpisodes,
  buildId,
  buildItem,
  buildRelease,
  createStubProvider,
  followFirstResult,
  startFollowing,
} from '../../../test/stub-catalog.js';
import { startTestServer } from '../../../test/test-server.js';

const EPISODE_EVENT = '2027-02-10 Salt (Season 1 premiere)';
const SEASON_EVENT = '2027-09-01 Salt (Season 2)';
const REFRESH_INSTANT = '2027-02-09T12:00:00Z';

async function listEvents(user) {
  const { events } = await getBody(user, '/calendar/events');
  return events.map(({ date, title }) => `${date} ${title}`);
}

/** Returns a London user whose calendar, with one episode and one season, has been read once. */
async function readCalendarOnce() {
  const user = await createUser(await startTestServer(), { plan: 'paid' });
  const show = await createFollowedItem(user, {
    category: 'tv',
    title: 'Salt',
    episodes: [{ airDate: '2027-02-10', airsAt: '2027-02-10T21:00:00Z' }],
    releases: [
      { type: 'season', season: 2, date: '2027-09-01' },
      { type: 'season', season: 2, date: '2027-09-08', region: 'IE' },
    ],
  });
  expect(await listEvents(user)).toEqual([EPISODE_EVENT, SEASON_EVENT]);
  return { user, show };
}

describe('a calendar that has been read', () => {
  it.each([
    [`UPDATE items SET lifecycle = 'unlisted'`, []],
    ['UPDATE episodes SET number = 2', ['2027-02-10 Salt (S1 E2)', SEASON_EVENT]],
    ['DELETE FROM episodes', [SEASON_EVENT]],
    [
      `INSERT INTO episodes (id, item_id, provider_id, season, number, air_date, title)
       SELECT 'new', id, 'new', 1, 2, '2027-02-17', 'New' FROM items`,
      [EPISODE_EVENT, '2027-02-17 Salt (S1 E2)', SEASON_EVENT],
    ],
    ['UPDATE releases SET season = 3', [EPISODE_EVENT, '2027-09-01 Salt (Season 3)']],
    ['DELETE FROM releases', [EPISODE_EVENT]],
    [
      `INSERT INTO releases (item_id, provider, type, season, date, date_precision, is_earliest)
       SELECT id, 'test', 'season', 3, '2028-09-01', 'day', true FROM items`,
      [EPISODE_EVENT, SEASON_EVENT, '2028-09-01 Salt (Season 3)'],
    ],
  ])('reflects %s', async (sql, expectedEvents) => {
    const { user } = await readCalendarOnce();
    const { database } = user.server.context;

    await database.runWriteTransaction(() => database.executeStatement(sql));

    expect(await listEvents(user)).toEqual(expectedEvents);
  });

  it.each([
    [{ timeZone: 'Asia/Tokyo' }, ['2027-02-11 Salt (Season 1 premiere)', SEASON_EVENT]],
    [{ region: 'IE' }, [EPISODE_EVENT, '2027-09-08 Salt (Season 2)']],
  ])('is not reused for a user with %o', async (locale, expectedEvents) => {
    const { user, show } = await readCalendarOnce();
    const otherUser = await createUser(user.server, { plan: 'paid', ...locale });

    await followTarget(otherUser, show).expect(204);

    expect(await listEvents(otherUser)).toEqual(expectedEvents);
  });

  it('drops an event that has left its range', async () => {
    const { user } = await readCalendarOnce();

    user.server.setNow('2027-04-01T12:00:00Z');

    expect(await listEvents(user)).toEqual([SEASON_EVENT]);
  });
});

describe('a provider refresh after a calendar has been read', () => {
  it.each([
    [
      'title',
      { title: 'Sea' },
      ['2027-02-10 Sea (Season 1 premiere)', '2027-09-01 Sea (Season 2)'],
    ],
    [
      'episode date',
      { episodes: buildEpisodes('2027-02-12', 1) },
      ['2027-02-12 Salt (Season 1 premiere)', SEASON_EVENT],
    ],
    [
      'release date',
      { releases: [buildRelease('season', '2027-10-01', { season: 2 })] },
      [EPISODE_EVENT, '2027-10-01 Salt (Season 2)'],
    ],
  ])('replaces a cached %s', async (_name, changedFields, expectedEvents) => {
    const show = buildItem('tv', 'Salt', {
      episodes: buildEpisodes('2027-02-10', 1),
      releases: [buildRelease('season', '2027-09-01', { season: 2 })],
    });
    const { user, server } = await startFollowing([show]);
    // The date is part of the cache key, so both reads are on the day of the refresh.
    server.setNow(REFRESH_INSTANT);
    expect(await listEvents(user)).toEqual([EPISODE_EVENT, SEASON_EVENT]);

    Object.assign(show, changedFields);
    await server.runJobsAt(REFRESH_INSTANT);

    expect(await listEvents(user)).toEqual(expectedEvents);
  });

  it('adds the releases of a merged item to its survivor', async () => {
    const imdbId = buildId('tt1', 'imdb');
    const show = buildItem('tv', 'Salt', {
      externalIds: [buildId('1'), imdbId],
      episodes: buildEpisodes('2027-02-10', 1),
    });
    const duplicateShow = buildItem('tv', 'Meersalz', {
      externalIds: [buildId('1', 'other')],
      releases: [buildRelease('season', '2027-09-01', { season: 2 })],
    });
    const { user, server } = await startFollowing([show]);
    server.context.catalogProviders.push(createStubProvider([duplicateShow], { name: 'other' }));
    // The older item survives a merge.
    server.setNow('2027-02-01T13:00:00Z');
    await followFirstResult(user, 'meersalz');
    server.setNow(REFRESH_INSTANT);
    expect(await listEvents(user)).toEqual([EPISODE_EVENT, '2027-09-01 Meersalz (Season 2)']);

    duplicateShow.externalIds.push(imdbId);
    await server.runJobsAt(REFRESH_INSTANT);

    expect(await listEvents(user)).toEqual([EPISODE_EVENT, SEASON_EVENT]);
  });
});
