import { expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createCreator,
  createFollowedItem,
  createShow,
  createUser,
  followTarget,
} from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';

async function getSchedule(items) {
  const user = await createUser(await startTestServer({ now: '2027-01-08T12:00:00Z' }));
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
