import { describe, expect, it } from 'vitest';

import { createTmdbMovie } from '../../../test/provider-fixtures.js';
import {
  fetchItem,
  formatExternalIds,
  parseExternalId,
  REQUEST_OPTIONS,
  resolveId,
  startProvider,
} from '../../../test/provider-server.js';
import { mapMovieReleases } from './release-mapper.js';
import { movieSchema } from './schemas.js';

const EMPTY_FIND_RESULT = { movie_results: [], tv_results: [], tv_episode_results: [] };

async function fetchMovie(datesByRegion, fields) {
  const { provider } = await startProvider('tmdb', {
    '/movie/5': createTmdbMovie(datesByRegion, fields),
  });
  return fetchItem(provider, ['tmdb:movie:5']);
}

function formatReleases({ releases }) {
  return releases.map(
    ({ region = 'worldwide', type, date }) => `${region} ${type} ${date?.date ?? 'TBA'}`,
  );
}

describe('TMDB release dates', () => {
  it.each([
    [
      'keeps the date of each region',
      { DE: [[3, '2027-03-18']], US: [[3, '2027-02-12']] },
      ['US theatrical 2027-02-12', 'DE theatrical 2027-03-18'],
    ],
    [
      'prefers the general release to the limited one',
      {
        US: [
          [2, '2027-02-05'],
          [3, '2027-02-12'],
        ],
      },
      ['US theatrical 2027-02-12'],
    ],
    [
      'ignores a digital date whose note names a festival',
      {
        US: [
          [4, '2027-01-22', 'Lakeside Film Festival'],
          [3, '2027-06-04'],
          [4, '2027-07-16'],
        ],
      },
      ['US theatrical 2027-06-04', 'US digital 2027-07-16'],
    ],
    [
      'takes the earliest of several digital dates',
      {
        US: [
          [4, '2027-08-20', 'iTunes'],
          [4, '2027-07-16'],
        ],
      },
      ['US digital 2027-07-16'],
    ],
    [
      'ignores a labeled re-release in a region without an original date',
      { US: [[3, '2026-05-01']], NZ: [[3, '2027-02-12', 'IMAX Re-release']] },
      ['US theatrical 2026-05-01'],
    ],
    [
      'ignores an unlabeled re-release in a region without an original date',
      { US: [[3, '1999-03-31']], NZ: [[3, '2027-02-12']] },
      ['US theatrical 1999-03-31'],
    ],
    [
      'keeps a limited original over a general re-release',
      {
        US: [
          [2, '1999-03-31'],
          [3, '2027-02-12'],
        ],
      },
      ['US theatrical 1999-03-31'],
    ],
    [
      'leaves a movie with only a premiere undated',
      { US: [[1, '2027-01-20']] },
      ['worldwide theatrical TBA'],
    ],
    [
      'dates a television movie by its broadcast',
      { US: [[6, '2027-02-12']] },
      ['US television 2027-02-12'],
    ],
    ['uses the top-level date without regional dates', {}, ['worldwide theatrical 2027-01-20']],
  ])('%s', async (_description, datesByRegion, expected) => {
    expect(formatReleases(await fetchMovie(datesByRegion))).toEqual(expected);
  });
});

describe('TMDB digital dates', () => {
  const offers = { flatrate: [{ provider_id: 77, provider_name: 'Lumen Plus' }] };

  it.each([
    ['US', '', [['digital']]],
    ['US', 'iTunes / Apple TV', [['digital']]],
    ['US', 'Prime Video (rent or buy)', [['digital']]],
    ['US', 'IMAX Enhanced', [['digital']]],
    ['US', 'Apple TV+', [['streaming', 'Apple TV+', 350]]],
    ['US', 'Amazon Prime Video', [['streaming', 'Prime Video', 9]]],
    ['FR', 'Amazon Prime Video', [['streaming', 'Prime Video', 119]]],
    ['US', 'Lumen+', [['streaming', 'Lumen Plus', 77]]],
    [
      'US',
      'Hulu / Disney+',
      [
        ['streaming', 'Disney+', 337],
        ['streaming', 'Hulu', 15],
      ],
    ],
  ])('in %s reads the note %j as %j', (region, note, expected) => {
    const movie = createTmdbMovie(
      { [region]: [[4, '2027-02-19', note]] },
      { 'watch/providers': { results: { US: offers } } },
    );

    const releases = mapMovieReleases(movieSchema.parse(movie));

    expect(
      releases.map(({ type, platform, platformId }) =>
        [type, platform, platformId].filter(Boolean),
      ),
    ).toEqual(expected);
  });
});

describe('TMDB', () => {
  it('searches with the access token and omits the top-level date', async () => {
    const { provider, requests } = await startProvider('tmdb', {
      '/search/movie': { results: [createTmdbMovie({})] },
    });

    const [movie] = await provider.search('glass', REQUEST_OPTIONS);

    expect(requests[0].headers.authorization).toBe('Bearer tmdb-token');
    expect(movie).toMatchObject({ title: 'Glass City', year: 2027 });
    expect(movie.releases).toBeUndefined();
  });

  it('marks a canceled movie', async () => {
    expect((await fetchMovie({}, { status: 'Canceled' })).lifecycle).toBe('canceled');
  });

  it('lists trailers newest first, without other videos', async () => {
    const results = ['Teaser', 'Trailer', 'Featurette'].map((type, index) => ({
      type,
      name: type,
      key: type,
      site: 'YouTube',
      official: true,
      published_at: `2027-01-0${index + 1}`,
    }));

    const { trailers } = await fetchMovie({}, { videos: { results } });

    expect(trailers.map(({ name }) => name)).toEqual(['Trailer', 'Teaser']);
  });

  it('adds where to watch to a show, by its IMDb id', async () => {
    const offers = {
      link: 'https://tmdb.example/watch',
      flatrate: [{ provider_name: 'Streamly' }],
    };
    const { provider } = await startProvider('tmdb', {
      '/find/tt7': { ...EMPTY_FIND_RESULT, tv_results: [{ id: 8 }] },
      '/tv/8': { 'watch/providers': { results: { GB: offers } } },
    });
    const show = { category: 'tv', externalIds: [parseExternalId('imdb:title:tt7')] };

    const { links } = await provider.fetchItemExtras(show, REQUEST_OPTIONS);

    expect(links).toEqual([{ kind: 'stream', name: 'Streamly', region: 'GB', url: offers.link }]);
  });

  it('links to the homepage only for the service that it is on', async () => {
    const homepage = 'https://www.netflix.com/title/81234567';
    const link = 'https://www.themoviedb.org/movie/5/watch';
    const flatrate = [
      { provider_id: 1796, provider_name: 'Netflix Standard with Ads' },
      { provider_id: 15, provider_name: 'Hulu' },
    ];

    const { links } = await fetchMovie(
      {},
      { homepage, 'watch/providers': { results: { US: { link, flatrate } } } },
    );

    expect(links).toMatchObject([
      { name: 'Netflix', url: homepage },
      { name: 'Hulu', url: link },
    ]);
  });

  it('lists the services of a region by priority, without stores or second plans', async () => {
    const buildProvider = (id, name, priority) => ({
      provider_id: id,
      provider_name: name,
      display_priorities: { GB: priority },
    });
    const { provider } = await startProvider('tmdb', {
      '/watch/providers/movie': {
        results: [
          buildProvider(1796, 'Netflix Standard with Ads', 9),
          buildProvider(2, 'Apple TV Store', 1),
          buildProvider(8, 'Netflix', 3),
        ],
      },
      '/watch/providers/tv': { results: [buildProvider(77, 'Streamly', 2)] },
    });

    expect(await provider.listStreamingServices('GB', REQUEST_OPTIONS)).toEqual([
      { id: 77, name: 'Streamly' },
      { id: 8, name: 'Netflix' },
    ]);
  });

  it('maps the plans of one service to one offer, and a rental to none', async () => {
    const offers = {
      flatrate: [{ provider_id: 9, provider_name: 'Amazon Prime Video' }],
      ads: [{ provider_id: 2100, provider_name: 'Amazon Prime Video with Ads' }],
      rent: [{ provider_id: 35, provider_name: 'Rakuten TV' }],
    };

    const movie = await fetchMovie({}, { 'watch/providers': { results: { GB: offers } } });

    expect(movie.offers).toEqual([{ region: 'GB', serviceId: 9, serviceName: 'Prime Video' }]);
  });

  it('resolves the IMDb id of an episode to the ids and name of its show', async () => {
    const { provider } = await startProvider('tmdb', {
      '/find/tt70': { ...EMPTY_FIND_RESULT, tv_episode_results: [{ show_id: 8 }] },
      '/tv/8': { name: 'Low Orbit' },
      '/tv/8/external_ids': { imdb_id: 'tt7', tvdb_id: 3 },
    });

    const resolution = await resolveId(provider, 'imdb:title:tt70');

    expect(formatExternalIds(resolution)).toEqual(['imdb:title:tt7', 'tvdb:series:3']);
    expect(resolution.title).toBe('Low Orbit');
  });

  it('lists popular movies with their regional dates and skips a deleted one', async () => {
    const movie = createTmdbMovie({ DE: [[3, '2027-03-18']] });
    const { provider } = await startProvider('tmdb', {
      '/discover/movie': { results: [{ id: 6, title: 'Deleted' }, movie] },
      '/movie/5': movie,
    });

    const movies = await provider.listPopularItems('2027-02-01', REQUEST_OPTIONS);

    expect(movies.map(formatReleases)).toEqual([['DE theatrical 2027-03-18']]);
  });
});
