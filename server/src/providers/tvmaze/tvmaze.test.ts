import { describe, expect, it } from 'vitest';

import {
  createTvmazeEpisode,
  createTvmazeRoutes,
  TVMAZE_SHOW,
} from '../../../test/provider-fixtures.js';
import {
  fetchItem,
  formatExternalIds,
  REQUEST_OPTIONS,
  resolveId,
  startProvider,
} from '../../../test/provider-server.js';
import { ProviderNotFoundError } from '../catalog-provider.js';

async function fetchShow(routes) {
  const { provider } = await startProvider('tvmaze', routes);
  return fetchItem(provider, ['tvmaze:show:7']);
}

describe('TVmaze', () => {
  it('maps search results and skips a malformed row', async () => {
    const { provider } = await startProvider('tvmaze', {
      '/search/shows': [{ show: { id: 'x' } }, { show: TVMAZE_SHOW }],
    });

    expect(await provider.search('low orbit', REQUEST_OPTIONS)).toMatchObject([
      { title: 'Low Orbit', subtitle: 'Streamly', year: 2027, synopsis: 'A crew & a cat.' },
    ]);
  });

  it.each([
    ['a placeholder airstamp', {}, { airDate: '2027-02-12', airsAt: null }],
    [
      'a real air time',
      { airtime: '21:00', airstamp: '2027-02-13T02:00:00+00:00' },
      { airDate: '2027-02-12', airsAt: Date.parse('2027-02-13T02:00Z') },
    ],
    ['no date', { airdate: '', airtime: '21:00', airstamp: null }, { airDate: null, airsAt: null }],
    ['no number', { number: null }, { season: 1, number: null }],
  ])('maps an episode with %s', async (_description, fields, expected) => {
    const show = await fetchShow(createTvmazeRoutes([createTvmazeEpisode(fields)]));

    expect(show.episodes).toMatchObject([expected]);
  });

  it.each([
    [{ episodeOrder: 22, endDate: null }, 3],
    [{ episodeOrder: 22, endDate: '2027-02-12' }, 0],
    [{ episodeOrder: null }, 0],
  ])('counts for season %j %i episodes after the 19th', async (fields, laterEpisodeCount) => {
    const episodes = [createTvmazeEpisode({ number: 19 })];

    const show = await fetchShow(createTvmazeRoutes(episodes, [{ number: 1, ...fields }]));

    expect(show.episodes).toMatchObject([{ laterEpisodeCount }]);
  });

  it('announces only seasons that have no dated episode', async () => {
    const seasons = [
      { number: 1, premiereDate: '2027-02-12' },
      { number: 2, premiereDate: null },
    ];

    const show = await fetchShow(createTvmazeRoutes([createTvmazeEpisode()], seasons));

    expect(show.releases).toEqual([{ type: 'season', season: 2, date: null }]);
  });

  it('drops a URL that is not http or https', async () => {
    const routes = createTvmazeRoutes([]);
    routes['/shows/7'].officialSite = 'javascript:void(0)';

    expect((await fetchShow(routes)).links).toEqual([]);
  });

  it('fails when every episode is malformed', async () => {
    await expect(fetchShow(createTvmazeRoutes([{ episodeId: 1 }]))).rejects.toThrow('malformed');
  });

  it('reports a deleted show as not found', async () => {
    await expect(fetchShow({})).rejects.toThrow(ProviderNotFoundError);
  });

  it.each(['tvmaze:show:7', 'tvmaze:episode:70', 'imdb:title:tt0000007', 'tvdb:series:3'])(
    'resolves %s to its show',
    async (externalId) => {
      const { provider } = await startProvider('tvmaze', {
        ...createTvmazeRoutes([]),
        '/episodes/70': { _links: { show: { href: 'https://api.tvmaze.com/shows/7' } } },
        '/lookup/shows': (_request, response) => response.redirect(301, '/shows/7'),
      });

      const { entry } = await resolveId(provider, externalId);

      expect(formatExternalIds(entry)).toEqual(['tvmaze:show:7', 'imdb:title:tt0000007']);
    },
  );

  it('lists the scheduled series once each, most popular first', async () => {
    const series = { id: 1, name: 'Night Desk', type: 'Scripted', weight: 80 };
    const { provider } = await startProvider('tvmaze', {
      '/schedule': [
        { show: series },
        { show: series },
        { show: { id: 2, name: 'Evening News', type: 'News', weight: 99 } },
      ],
      '/schedule/web': [{ _embedded: { show: { ...TVMAZE_SHOW, type: 'Scripted', weight: 95 } } }],
    });

    const shows = await provider.listPopularItems('2027-02-09', REQUEST_OPTIONS);

    expect(shows.map(({ title }) => title)).toEqual(['Low Orbit', 'Night Desk']);
  });
});
