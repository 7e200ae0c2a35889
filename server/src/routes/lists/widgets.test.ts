import { randomUUID } from 'node:crypto';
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
import { startTestServer } from '../../../test/test-server.js';

async function createViewer() {
  return createUser(await startTestServer({ now: '2027-01-08T12:00:00Z' }));
}

async function getSchedule(items) {
  const user = await createViewer();
  for (const item of items) await createFollowedItem(user, item);
  return (await user.api.get('/widget-schedule').expect(200)).body;
}

it('lists a weekly show’s episodes up to the first after endDate', async () => {
  const { releases, endDate } = await getSchedule([
    { category: 'tv', episodes: buildWeeklyEpisodes('2027-01-01', 10) },
  ]);

  expect(endDate).toBe('2027-02-06');
  expect(releases.map((release) => release.episodeNumber)).toEqual([2, 3, 4, 5, 6, 7]);
});

it('lists the episodes of a show that is tracked through its creator', async () => {
  const user = await createUser(await startTestServer());
  const creator = await createCreator(user.server);
  await createShow(user.server, buildWeeklyEpisodes('2027-02-03', 2), { creators: [creator] });
  await followTarget(user, creator).expect(204);

  const { body } = await user.api.get('/widget-schedule').expect(200);

  expect(body.releases.map(({ date }) => date)).toEqual(['2027-02-03', '2027-02-10']);
});

it('omits an item that is never among the next three', async () => {
  const dates = ['2027-01-09', '2027-06-01', '2027-06-02', '2027-06-03', '2027-06-04'];

  const { releases } = await getSchedule(dates.map((date) => ({ date })));

  expect(releases.map((release) => release.date)).toEqual(dates.slice(0, 4));
});

it('omits past and imprecise dates', async () => {
  const { releases } = await getSchedule([{ date: '2027-01-07' }, { date: '2027-02' }]);

  expect(releases).toEqual([]);
});

it('omits a season date that episodes months later supersede', async () => {
  const dates = ['2027-02-08', '2027-02-09', '2027-02-10'];
  const show = {
    category: 'tv',
    releases: [{ type: 'season', season: 1, date: '2027-02-07' }],
    episodes: buildWeeklyEpisodes('2027-06-01', 1),
  };

  const { releases } = await getSchedule([show, ...dates.map((date) => ({ date }))]);

  expect(releases.map((release) => release.date)).toEqual(dates);
});

function pinItem(user, item) {
  return user.api.put('/countdown').send({ itemId: item.id });
}

async function getPinnedRelease(user) {
  return (await user.api.get('/countdown').expect(200)).body.release;
}

function updateReleases({ server }, fields, where = {}) {
  const { database } = server.context;
  return database.runWriteTransaction(() => database.models.Release.update(fields, { where }));
}

describe('PUT /countdown', () => {
  it('pins an episode that airs later today', async () => {
    const user = await createViewer();
    const show = await createShow(user.server, [
      { airDate: '2027-01-08', airsAt: '2027-01-08T21:00:00Z' },
      { airDate: '2027-01-15' },
    ]);

    const { body } = await pinItem(user, show).expect(200);

    expect(body.release).toMatchObject({ itemId: show.id, episodeNumber: 1, time: '21:00' });
  });

  it('replaces the previous countdown', async () => {
    const user = await createViewer();
    await pinItem(user, await createItem(user.server, { title: 'First', date: '2027-02-01' }));

    await pinItem(user, await createItem(user.server, { title: 'Second', date: '2027-03-01' }));

    expect((await getPinnedRelease(user)).title).toBe('Second');
  });

  it.each(['2027-04', '2028', null, '2027-01-08'])('rejects an item dated %s', async (date) => {
    const user = await createViewer();

    const { body } = await pinItem(user, await createItem(user.server, { date })).expect(409);

    expect(body.code).toBe('countdown_unavailable');
  });

  it('rejects an unknown item', async () => {
    expect((await pinItem(await createViewer(), { id: randomUUID() })).body.code).toBe('not_found');
  });
});

describe('GET /countdown', () => {
  it('does not return another user’s countdown', async () => {
    const user = await createViewer();
    await pinItem(user, await createItem(user.server, { date: '2027-02-01' })).expect(200);

    expect(await getPinnedRelease(await createUser(user.server))).toBeNull();
  });

  it('follows the pinned release when it moves past another one', async () => {
    const user = await createViewer();
    const releases = [
      { type: 'game', platform: 'PC', date: '2027-02-01' },
      { type: 'game', platform: 'Switch', date: '2027-03-01' },
    ];
    await pinItem(user, await createItem(user.server, { category: 'game', releases }));

    await updateReleases(user, { date: '2027-04-01' }, { platform: 'PC' });

    expect(await getPinnedRelease(user)).toMatchObject({ platforms: ['PC'], date: '2027-04-01' });
  });

  it('returns null while the date is imprecise', async () => {
    const user = await createViewer();
    await pinItem(user, await createItem(user.server, { date: '2027-02-01' })).expect(200);

    await updateReleases(user, { date: '2027-04-30', datePrecision: 'month' });

    expect(await getPinnedRelease(user)).toBeNull();
  });

  it('follows a season to its first episode', async () => {
    const user = await createViewer();
    const releases = [{ type: 'season', season: 2, date: '2027-03-01' }];
    const show = await createShow(user.server, [], { releases });
    await pinItem(user, show);

    await insertRows(user.server, 'Episode', [
      { itemId: show.id, providerId: '1', season: 2, number: 1, title: '', airDate: '2027-03-05' },
    ]);

    expect(await getPinnedRelease(user)).toMatchObject({ type: 'episode', date: '2027-03-05' });
  });

  it('ends at release instead of moving to the next episode', async () => {
    const user = await createViewer();
    const show = await createShow(user.server, buildWeeklyEpisodes('2027-01-09', 3));
    await pinItem(user, show).expect(200);

    user.server.setNow('2027-01-09T00:00:00Z');

    expect(await getPinnedRelease(user)).toBeNull();
  });
});

describe('DELETE /countdown', () => {
  it('removes the countdown', async () => {
    const user = await createViewer();
    await pinItem(user, await createItem(user.server, { date: '2027-02-01' })).expect(200);

    await user.api.delete('/countdown').expect(204);

    expect(await getPinnedRelease(user)).toBeNull();
  });
});
