import { describe, expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createCreator,
  createFollowedItem,
  createItem,
  createShow,
  createUser,
  followTarget,
  insertRows,
} from '../../../test/factories.js';
import {
  buildAlbum,
  buildCreator,
  buildEpisodes,
  buildItem,
  buildRelease,
  followFirstResult,
  getTitles,
  listBriefTitles,
  startFollowing,
  startStubCatalog,
} from '../../../test/stub-catalog.js';
import { startTestServer } from '../../../test/test-server.js';
import { storeItems } from '../../modules/catalog/storage/item-service.js';
import { mergeTargets } from '../../modules/catalog/storage/merge-service.js';

async function createViewerAt(now, attributes = {}) {
  return createUser(await startTestServer({ now }), attributes);
}

async function getBrief(user, query = {}) {
  return (await user.api.get('/brief').query(query).expect(200)).body;
}

async function followDates(user, dates) {
  for (const date of dates) await createFollowedItem(user, { title: String(date), date });
}

describe('sections', () => {
  it('lists today and the six days before as recent, newest first', async () => {
    const user = await createViewerAt('2027-02-10T12:00:00Z');
    await followDates(user, ['2027-02-03', '2027-02-04', '2027-02-10', '2027-02-11']);

    expect(getTitles((await getBrief(user)).recentReleases)).toEqual(['2027-02-10', '2027-02-04']);
  });

  it('lists exact dates in the next 90 days as upcoming, soonest first', async () => {
    const user = await createViewerAt('2027-01-01T12:00:00Z');
    await followDates(user, ['2027-04-02', '2027-04-01', '2027-02', '2027-01-02']);

    expect(getTitles((await getBrief(user)).upcomingReleases)).toEqual([
      '2027-01-02',
      '2027-04-01',
    ]);
  });

  it('orders later releases by the end of their period, undated last', async () => {
    const user = await createViewerAt('2027-01-01T12:00:00Z');
    await followDates(user, ['2027-04', '2027-04-20', null, '0001-01-01']);

    const { laterReleases } = await getBrief(user);

    expect(laterReleases.map((entry) => entry.date)).toEqual([
      '2027-04-20',
      '2027-04-30',
      null,
      null,
    ]);
  });

  it.each(['2028-01-01T12:00:00Z', '2028-12-31T12:00:00Z'])(
    'keeps the year 2028 under later at %s',
    async (now) => {
      const user = await createViewerAt(now);
      await followDates(user, ['2028']);

      expect(await getBrief(user)).toMatchObject({
        recentReleases: [],
        laterReleases: [{ datePrecision: 'year' }],
      });
    },
  );

  it('leaves out a canceled item', async () => {
    const user = await createViewerAt('2027-02-01T12:00:00Z');
    await createFollowedItem(user, { date: '2027-02-12', lifecycle: 'canceled' });

    expect(await getBrief(user)).toMatchObject({ upcomingReleases: [], laterReleases: [] });
  });

  it('pages each section', async () => {
    const user = await createViewerAt('2027-02-01T12:00:00Z');
    await followDates(user, ['2027-02-02', '2027-02-03', '2027-02-04']);

    const brief = await getBrief(user, { offset: 1, limit: 1 });

    expect(brief).toMatchObject({ upcomingReleases: [{ date: '2027-02-03' }], nextOffset: 2 });
  });
});

describe('shows', () => {
  it('lists a weekly show as both recent and upcoming', async () => {
    const user = await createViewerAt('2027-02-01T12:00:00Z');
    await createFollowedItem(user, {
      category: 'tv',
      episodes: buildWeeklyEpisodes('2027-01-15', 8),
    });

    expect(await getBrief(user)).toMatchObject({
      recentReleases: [{ date: '2027-01-29', episodeNumber: 3 }],
      upcomingReleases: [{ date: '2027-02-05', episodeNumber: 4 }],
    });
  });

  it('gives episodes that air on one day one row', async () => {
    const user = await createViewerAt('2027-02-12T12:00:00Z');
    await createFollowedItem(user, {
      category: 'tv',
      episodes: Array(8).fill({ airDate: '2027-02-12' }),
    });

    expect((await getBrief(user)).recentReleases).toMatchObject([
      { episodeNumber: 1, episodeCount: 8 },
    ]);
  });

  it('lists the finale of an ended show until its seventh local day', async () => {
    const user = await createViewerAt('2027-02-14T01:00:00Z', { timeZone: 'Australia/Sydney' });
    const episodes = [{ airDate: '2027-02-07', airsAt: '2027-02-07T21:00:00-05:00' }];
    await createFollowedItem(user, { category: 'tv', lifecycle: 'ended', episodes });

    expect((await getBrief(user)).recentReleases).toMatchObject([{ date: '2027-02-08' }]);
  });

  it('awaits the next season only of a show that continues', async () => {
    const user = await createViewerAt('2027-02-01T12:00:00Z');
    const episodes = buildWeeklyEpisodes('2026-05-01', 3);
    for (const lifecycle of ['active', 'ended', 'canceled']) {
      await createFollowedItem(user, { category: 'tv', title: lifecycle, lifecycle, episodes });
    }

    expect(getTitles((await getBrief(user)).laterReleases)).toEqual(['active']);
  });

  it('puts an air instant on the local day of the user', async () => {
    const user = await createViewerAt('2027-02-07T01:00:00Z', { timeZone: 'Australia/Sydney' });
    const episodes = [{ airDate: '2027-02-07', airsAt: '2027-02-07T21:00:00-05:00' }];
    await createFollowedItem(user, { category: 'tv', episodes });

    expect((await getBrief(user)).upcomingReleases).toMatchObject([
      { date: '2027-02-08', time: '13:00' },
    ]);
  });
});

it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'does not shift a calendar date in %s',
  async (timeZone) => {
    const user = await createViewerAt('2027-02-01T12:00:00Z', { timeZone });
    await followDates(user, ['2027-02-12']);

    expect((await getBrief(user)).upcomingReleases).toMatchObject([{ date: '2027-02-12' }]);
  },
);

describe('followed creators', () => {
  async function followCreators(creatorCount) {
    const user = await createViewerAt('2027-02-01T12:00:00Z');
    const creators = await Promise.all(
      Array.from({ length: creatorCount }, () => createCreator(user.server)),
    );
    for (const creator of creators) await followTarget(user, creator);
    return { user, creators };
  }

  it('leaves out old and undated works', async () => {
    const { user, creators } = await followCreators(1);
    for (const date of ['1996', null, '2027-03-05']) {
      await createItem(user.server, { date, creators });
    }

    expect((await getBrief(user)).totalCounts).toEqual({
      recentReleases: 0,
      upcomingReleases: 1,
      laterReleases: 0,
    });
  });

  it('lists a work whose date moves from the past into the future', async () => {
    const artist = buildCreator('artist', 'Juniper Vale');
    const album = buildAlbum(artist, 'Low Tide', '2026-11-05');
    const { user, server } = await startFollowing([artist, album]);
    const movedAlbum = { ...album, releases: [buildRelease('album', '2027-03-05')] };

    await server.context.database.runWriteTransaction(() =>
      storeItems(server.context, { provider: 'stub', depth: 'details' }, [movedAlbum]),
    );

    expect((await getBrief(user)).upcomingReleases).toMatchObject([{ date: '2027-03-05' }]);
  });

  it('lists an old work into which an upcoming duplicate is merged', async () => {
    const artist = buildCreator('artist', 'Juniper Vale');
    const { user, server } = await startFollowing([artist, buildAlbum(artist, 'Low Tide', '2020')]);
    const { database } = server.context;
    const album = await database.models.Item.findOne();
    const duplicate = await createItem(server, { date: '2027-03-05' });

    await database.runWriteTransaction(() => mergeTargets(database, duplicate.id, album.id));

    expect(await listBriefTitles(user)).toEqual(['Low Tide']);
  });

  it('lists a show whose season is dated before its next episode', async () => {
    const artist = buildCreator('artist', 'Juniper Vale');
    const show = buildItem('tv', 'On Tour', {
      creators: [artist],
      releases: [buildRelease('season', '2026-12-01', { season: 1 })],
      episodes: buildEpisodes('2026-12-01', 20),
    });
    const { user, server } = await startFollowing([artist, show]);

    await server.context.database.runWriteTransaction(() =>
      storeItems(server.context, { provider: 'stub', depth: 'details' }, [show]),
    );

    expect(getTitles((await getBrief(user)).upcomingReleases)).toEqual(['On Tour']);
  });

  it('lists the latest and the next episode of a show', async () => {
    const { user, creators } = await followCreators(1);
    await createShow(user.server, buildWeeklyEpisodes('2027-01-22', 4), { creators });

    expect(await getBrief(user)).toMatchObject({
      recentReleases: [{ date: '2027-01-29', episodeNumber: 2 }],
      upcomingReleases: [{ date: '2027-02-05', episodeNumber: 3 }],
    });
  });

  it('leaves out a show that has only old episodes', async () => {
    const { user, creators } = await followCreators(1);
    await createShow(user.server, buildWeeklyEpisodes('2020-01-22', 4), { creators });

    expect(await listBriefTitles(user)).toEqual([]);
  });

  it('leaves out an undated event that has a ticket sale', async () => {
    const { user, creators } = await followCreators(1);
    const coordinates = { latitude: 53.48, longitude: -2.24 };
    await user.api
      .post('/event-locations')
      .send({ name: 'Manchester', ...coordinates })
      .expect(201);
    const onSaleAt = Date.parse('2027-02-05');
    await createItem(user.server, { category: 'event', onSaleAt, creators, ...coordinates });

    expect(await listBriefTitles(user)).toEqual([]);
  });

  it('lists a book once when it and both authors are followed', async () => {
    const { user, creators } = await followCreators(2);
    await createFollowedItem(user, { date: '2027-03-05', creators });

    expect((await getBrief(user)).upcomingReleases).toHaveLength(1);
  });

  it('lists events within 50 km of the first location on the free plan', async () => {
    const { user, creators } = await followCreators(1);
    const manchester = { latitude: 53.48, longitude: -2.24 };
    const london = { latitude: 51.51, longitude: -0.13 };
    const venues = {
      Bolton: { latitude: 53.58, longitude: -2.43 },
      Leeds: { latitude: 53.8, longitude: -1.55 },
      London: london,
    };
    await insertRows(user.server, 'EventLocation', [
      { userId: user.id, position: 0, name: 'Manchester', radiusKm: 100, ...manchester },
      { userId: user.id, position: 1, name: 'London', radiusKm: 100, ...london },
    ]);
    for (const [title, coordinates] of Object.entries(venues)) {
      await createItem(user.server, {
        category: 'event',
        title,
        date: '2027-03-05',
        creators,
        ...coordinates,
      });
    }

    expect(getTitles((await getBrief(user)).upcomingReleases)).toEqual(['Bolton']);
  });
});

it('omits an item whose first fetch failed until a retry stores its date', async () => {
  const releases = [buildRelease('game', '2027-02-12')];
  const { user, server, provider } = await startStubCatalog([
    buildItem('game', 'Lanternfall', { releases }),
  ]);
  provider.fetchItem.mockRejectedValueOnce(new Error('status 503'));

  await followFirstResult(user, 'Lanternfall');
  expect(await listBriefTitles(user)).toEqual([]);

  await server.runJobsAt('2027-02-01T12:02:00Z');
  expect((await getBrief(user)).upcomingReleases).toMatchObject([{ date: '2027-02-12' }]);
});
