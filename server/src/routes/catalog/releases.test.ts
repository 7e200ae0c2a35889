import { describe, expect, it } from 'vitest';

import { buildWeeklyEpisodes, createItem, createUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';

async function getDetailsOnMarch1(itemOptions, region = 'GB') {
  const server = await startTestServer({ now: '2027-03-01T12:00:00Z' });
  const user = await createUser(server, { region });
  const item = await createItem(server, itemOptions);
  return (await user.api.get(`/items/${item.id}`).expect(200)).body;
}

describe('regional dates', () => {
  const movie = {
    category: 'movie',
    releases: [
      { type: 'theatrical', region: 'DE', date: '2027-03-18' },
      { type: 'theatrical', region: 'US', date: '2027-02-12' },
      { type: 'theatrical', region: 'US', date: '2027-03-05' },
      { type: 'streaming', region: 'US', date: '2027-03-10' },
    ],
  };

  it('awaits the date of the user’s region and ignores earlier foreign dates', async () => {
    expect(await getDetailsOnMarch1(movie, 'DE')).toMatchObject({
      status: 'coming_soon',
      releases: [{ date: '2027-03-18', foreignRegion: null }],
    });
  });

  it('falls back to the earliest date and names its country', async () => {
    const { latestRelease } = await getDetailsOnMarch1(movie, 'NZ');

    expect(latestRelease).toMatchObject({ date: '2027-02-12', foreignRegion: 'US' });
  });

  it('awaits streaming, not a re-release, once a movie is in cinemas', async () => {
    expect(await getDetailsOnMarch1(movie, 'US')).toMatchObject({
      status: 'out_now',
      nextRelease: { type: 'streaming', date: '2027-03-10' },
    });
  });

  it('merges the platforms that share a date', async () => {
    const releases = [
      { type: 'game', platform: 'PC', date: '2027-04-01' },
      { type: 'game', platform: 'PS5', date: '2027-04-01' },
      { type: 'game', platform: 'Switch', date: '2027-Q4' },
    ];

    const details = await getDetailsOnMarch1({ category: 'game', releases });

    expect(details.releases.map((release) => release.platforms)).toEqual([
      ['PC', 'PS5'],
      ['Switch'],
    ]);
  });
});

describe('show status', () => {
  const airedSeason = buildWeeklyEpisodes('2026-05-01', 3);

  it.each([
    ['before its first episode', 'coming_soon', { episodes: buildWeeklyEpisodes('2027-03-02', 3) }],
    ['without episodes', 'coming_soon', {}],
    ['in mid-season', 'out_now', { episodes: buildWeeklyEpisodes('2027-02-20', 3) }],
    [
      'hours before its finale',
      'out_now',
      { episodes: [...airedSeason, { airDate: '2027-03-01', airsAt: '2027-03-01T21:00:00Z' }] },
    ],
    [
      'with dated episodes of the next season',
      'aired',
      { episodes: [...airedSeason, ...buildWeeklyEpisodes('2027-06-01', 3, 2)] },
    ],
    [
      'with a dated next season',
      'aired',
      { episodes: airedSeason, releases: [{ type: 'season', season: 2, date: '2027-06' }] },
    ],
    [
      'with an undated next season',
      'awaiting_season',
      { episodes: airedSeason, releases: [{ type: 'season', season: 2, date: null }] },
    ],
    [
      'with an undated episode of the next season',
      'awaiting_season',
      { episodes: [...airedSeason, { season: 2, number: 1 }] },
    ],
    ['with nothing announced', 'awaiting_season', { episodes: airedSeason }],
    ['that has ended', 'aired', { episodes: airedSeason, lifecycle: 'ended' }],
  ])('gives a show %s the status %s', async (_description, expectedStatus, options) => {
    const details = await getDetailsOnMarch1({ category: 'tv', ...options });

    expect(details.status).toBe(expectedStatus);
  });
});
