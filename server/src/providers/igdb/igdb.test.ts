import { describe, expect, it } from 'vitest';

import { createGameRelease, createIgdbRoutes } from '../../../test/provider-fixtures.js';
import {
  fetchItem,
  REQUEST_OPTIONS,
  resolveId,
  startProvider,
} from '../../../test/provider-server.js';

async function fetchGame(fields) {
  const { provider } = await startProvider('igdb', createIgdbRoutes(fields));
  return fetchItem(provider, ['igdb:game:9']);
}

function countTokenRequests(requests) {
  return requests.filter(({ path }) => path === '/token').length;
}

describe('IGDB', () => {
  it.each([
    [0, '2027-12-31', { date: '2027-12-31', precision: 'day' }],
    [1, '2027-04-01', { date: '2027-04-30', precision: 'month' }],
    [2, '2028-12-31', { date: '2028-12-31', precision: 'year' }],
    [5, '2027-09-30', { date: '2027-09-30', precision: 'quarter' }],
    [7, '2027-12-31', null],
    [undefined, '2027-09-30', { date: '2027-12-31', precision: 'year' }],
  ])('maps date_format %s of %s', async (format, date, expected) => {
    const game = await fetchGame({
      release_dates: [createGameRelease(date, { date_format: format })],
    });

    expect(game.releases).toEqual([
      { type: 'game', platform: 'PC', platformId: 6, date: expected },
    ]);
  });

  it('expands a release region to its countries', async () => {
    const game = await fetchGame({
      release_dates: [createGameRelease('2027-02-12', { release_region: 2 })],
    });

    expect(game.releases.map(({ region }) => region)).toEqual(['US', 'CA', 'MX']);
  });

  it('keeps early access and ignores advance access for pre-orders', async () => {
    const rows = [3, 34, 6].map((status) => createGameRelease('2027-02-12', { status }));

    const game = await fetchGame({ release_dates: rows });

    expect(game.releases.map(({ type }) => type)).toEqual(['early_access', 'game']);
  });

  it.each([
    ['canceled', [5, 5]],
    ['active', [5, 6]],
  ])('is %s with release statuses %j', async (expected, statuses) => {
    const game = await fetchGame({ release_dates: statuses.map((status) => ({ status })) });

    expect(game.lifecycle).toBe(expected);
  });

  it('lists each store once', async () => {
    const url = 'https://store.steampowered.com/app/1';

    const game = await fetchGame({
      websites: [{ type: 13, url }],
      external_games: [{ external_game_source: 1, url }, { external_game_source: 5 }],
    });

    expect(game.links).toEqual([{ kind: 'buy', name: 'Steam', url }]);
  });

  it('resolves a Steam id only to the game with that Steam listing', async () => {
    const games = [14, 1].map((source) => ({
      id: source,
      name: `Source ${source}`,
      external_games: [{ uid: '42', external_game_source: source }],
    }));
    const { provider } = await startProvider('igdb', { ...createIgdbRoutes(), '/games': games });

    expect((await resolveId(provider, 'steam:app:42')).entry.title).toBe('Source 1');
  });

  it('lists the most awaited games from today on, with their dates', async () => {
    const routes = createIgdbRoutes({ release_dates: [createGameRelease('2027-02-12')] });
    const { provider, requests } = await startProvider('igdb', routes);

    const games = await provider.listPopularItems('2027-02-01', REQUEST_OPTIONS);

    expect(requests.at(-1).body).toContain('first_release_date >= 1801440000; sort hypes desc;');
    expect(games).toMatchObject([
      { title: 'Lanternfall', releases: [{ date: { date: '2027-02-12', precision: 'day' } }] },
    ]);
  });

  it('keeps search text inside its quotes', async () => {
    const { provider, requests } = await startProvider('igdb', createIgdbRoutes());

    await provider.search('the "lantern"; fall\\', REQUEST_OPTIONS);

    expect(requests.find(({ path }) => path === '/games').body).toContain(
      'search "the lantern ; fall";',
    );
  });

  it('shares one token between concurrent requests', async () => {
    const { provider, requests } = await startProvider('igdb', createIgdbRoutes());

    await Promise.all(['a', 'b'].map((query) => provider.search(query, REQUEST_OPTIONS)));

    expect(countTokenRequests(requests)).toBe(1);
    expect(requests.at(-1).headers).toMatchObject({
      authorization: 'Bearer token-1',
      'client-id': 'igdb-id',
    });
  });

  it('replaces a rejected token', async () => {
    const responses = [401, []];
    const { provider, requests } = await startProvider('igdb', {
      ...createIgdbRoutes(),
      '/games': () => responses.shift(),
    });

    expect(await provider.search('a', REQUEST_OPTIONS)).toEqual([]);
    expect(countTokenRequests(requests)).toBe(2);
  });
});
