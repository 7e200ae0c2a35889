import { expect, it } from 'vitest';

import * as fixtures from '../../test/provider-fixtures.js';
import { volumeSchema } from './googlebooks/schemas.js';
import { mapGame } from './igdb/mapper.js';
import { gamesSchema } from './igdb/schemas.js';
import { mapWorkResult } from './openlibrary/mapper.js';
import { workSearchSchema } from './openlibrary/schemas.js';
import { mapMovieDetails, mapShowExtras } from './tmdb/mapper.js';
import { movieSchema, showExtrasSchema } from './tmdb/schemas.js';
import { mapShowDetails } from './tvmaze/mapper.js';
import { episodesSchema, showWithSeasonsSchema } from './tvmaze/schemas.js';

const PERSON = { id: 1, name: 'Ada Vale', profile_path: '/ada.jpg' };

it('maps a TMDB movie’s artwork, score, age rating, credits and collection', () => {
  const jobs = ['Thanks', 'Writer', 'Screenplay', 'Director'];
  const movie = fixtures.createTmdbMovie(
    { GB: [[3, '2027-02-12']] },
    {
      backdrop_path: '/wide.jpg',
      vote_average: 7.846,
      vote_count: 120,
      belongs_to_collection: { id: 3, name: 'Glass Collection' },
      credits: {
        cast: [{ ...PERSON, character: 'Iris' }],
        crew: jobs.map((job) => ({ ...PERSON, job })),
      },
    },
  );
  movie.release_dates.results[0].release_dates[0].certification = '12A';

  expect(mapMovieDetails(movieSchema.parse(movie))).toMatchObject({
    backdropUrl: 'https://image.tmdb.org/t/p/w1280/wide.jpg',
    score: 7.8,
    ageRatings: [{ region: 'GB', rating: '12A' }],
    series: { name: 'Glass Collection' },
    credits: [
      { role: 'Director' },
      { role: 'Writer' },
      { role: 'Iris', imageUrl: 'https://image.tmdb.org/t/p/w185/ada.jpg' },
    ],
  });
});

it('maps a TMDB show’s credits and age rating, and no score from two votes', () => {
  const show = showExtrasSchema.parse({
    vote_average: 10,
    vote_count: 2,
    created_by: [PERSON],
    aggregate_credits: { cast: [{ ...PERSON, roles: [{ character: 'Iris' }] }] },
    content_ratings: { results: [{ iso_3166_1: 'US', rating: 'TV-14' }] },
  });

  expect(mapShowExtras('8', show)).toMatchObject({
    score: undefined,
    ageRatings: [{ region: 'US', rating: 'TV-14' }],
    credits: [{ role: 'Creator' }, { role: 'Iris' }],
  });
});

it('maps a TVmaze show’s cast, episode details and a background that is not huge', () => {
  const images = [3840, 1920].map((width) => ({
    type: 'background',
    resolutions: { original: { url: `https://tv.example/${width}`, width } },
  }));
  const cast = [{ person: PERSON, character: { name: 'Iris' } }];
  const show = {
    ...fixtures.TVMAZE_SHOW,
    rating: { average: 8.1 },
    _embedded: { seasons: [], cast, images },
  };
  const episode = fixtures.createTvmazeEpisode({
    runtime: 48,
    summary: '<p>Lift-off.</p>',
    image: { medium: 'https://tv.example/still' },
  });

  expect(
    mapShowDetails(showWithSeasonsSchema.parse(show), episodesSchema.parse([episode])),
  ).toMatchObject({
    backdropUrl: 'https://tv.example/1920',
    score: 8.1,
    credits: [{ name: 'Ada Vale', role: 'Iris' }],
    episodes: [{ stillUrl: 'https://tv.example/still', runtimeMinutes: 48, summary: 'Lift-off.' }],
  });
});

it('maps an IGDB game’s wide artwork, score, studio, series and platform id', () => {
  const [game] = gamesSchema.parse([
    {
      id: 9,
      name: 'Lanternfall',
      total_rating: 86.7,
      artworks: [
        { image_id: 'icon', width: 512, height: 512 },
        { image_id: 'wide', width: 1920, height: 1080 },
      ],
      collections: [{ id: 2, name: 'Lantern' }],
      involved_companies: [{ company: { id: 4, name: 'Moth' }, developer: true }],
      release_dates: [fixtures.createGameRelease('2027-02-12')],
    },
  ]);

  expect(mapGame(game)).toMatchObject({
    backdropUrl: 'https://images.igdb.com/igdb/image/upload/t_720p/wide.jpg',
    score: 8.7,
    series: { name: 'Lantern' },
    credits: [{ kind: 'studio', name: 'Moth', role: 'Developer' }],
    releases: [{ platform: 'PC', platformId: 6 }],
  });
});

it('maps an Open Library work’s series and score', () => {
  const work = fixtures.createWorkResult('OL1W', 'Salt', 2019, {
    series_name: ['Coast'],
    series_position: ['1.5'],
    ratings_average: 4.2,
  });
  const { docs } = workSearchSchema.parse({ numFound: 1, docs: [work] });

  expect(mapWorkResult(docs[0])).toMatchObject({
    score: 8.4,
    series: { name: 'Coast', position: 1.5 },
  });
});

it.each([
  ['2027-09-15T00:00:00+02:00', undefined, '2027-09-15'],
  ['2027', '2027-09-15T00:00:00.000Z', '2027-09-15'],
  ['2019', '2027-09-15T00:00:00.000Z', '2019-12-31'],
])(
  'dates a Google volume published %s and on sale %s on %s',
  (publishedDate, onSaleDate, expected) => {
    const volume = {
      ...fixtures.createVolume('a', 'Salt', publishedDate),
      saleInfo: { onSaleDate },
    };

    expect(volumeSchema.parse(volume).publishedDate.date).toBe(expected);
  },
);
