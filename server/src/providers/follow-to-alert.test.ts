import { describe, expect, it } from 'vitest';

import { createBostonUser } from '../../test/adapter-users.js';
import { countPushesAround, getPushes } from '../../test/alerts.js';
import { followTarget } from '../../test/factories.js';
import * as fixtures from '../../test/provider-fixtures.js';
import { searchCatalog } from '../../test/stub-catalog.js';

const BOOK_ROUTES = {
  openlibrary: fixtures.createOpenLibraryRoutes([
    fixtures.createWorkResult('OL1W', 'The Salt Line', 2019),
  ]),
  googlebooks: fixtures.createGoogleBooksRoutes([
    fixtures.createVolume('new', 'Dry Country', '2027-02-12'),
    fixtures.createVolume('paperback', 'The Salt Line: A Novel', '2027-02-12'),
    fixtures.createVolume('translation', 'La línea de sal', '2027-02-12', { language: 'es' }),
  ]),
};

const CASES = [
  {
    category: 'tv',
    query: 'https://www.tvmaze.com/shows/7/low-orbit',
    expectedTitle: 'Low Orbit',
    routes: {
      tvmaze: fixtures.createTvmazeRoutes([
        fixtures.createTvmazeEpisode({ airtime: '21:00', airstamp: '2027-02-13T02:00:00+00:00' }),
      ]),
    },
  },
  {
    category: 'movie',
    query: 'https://www.themoviedb.org/movie/5-glass-city',
    expectedTitle: 'Glass City',
    routes: {
      tmdb: {
        '/movie/5': fixtures.createTmdbMovie({ FR: [[3, '2027-02-10']], US: [[3, '2027-02-12']] }),
      },
    },
  },
  { category: 'book', query: 'r k vale', expectedTitle: 'Dry Country', routes: BOOK_ROUTES },
  {
    category: 'music',
    query: 'harbor lights',
    expectedTitle: 'Static',
    routes: {
      musicbrainz: fixtures.createMusicBrainzRoutes([
        fixtures.createReleaseGroup('Tides', '2009-05-04'),
        fixtures.createReleaseGroup('Tides (Deluxe Edition)', '2027-02-12'),
        fixtures.createReleaseGroup('Static (Clean)', '2027-02-12'),
        fixtures.createReleaseGroup('Static (Explicit)', '2027-02-12'),
      ]),
    },
  },
  {
    category: 'game',
    query: 'lanternfall',
    expectedTitle: 'Lanternfall',
    routes: {
      igdb: fixtures.createIgdbRoutes({
        release_dates: [6, 167].map((platform) =>
          fixtures.createGameRelease('2027-02-12', { platform }),
        ),
      }),
    },
  },
  {
    category: 'event',
    query: 'harbor lights',
    expectedTitle: 'Harbor Lights',
    routes: { ticketmaster: fixtures.createTicketmasterRoutes(fixtures.createDuplicateListings()) },
  },
];

describe('following through the real adapters', () => {
  it.each(CASES)(
    'lists a $category release on its day and alerts once',
    async ({ category, query, expectedTitle, routes }) => {
      const user = await createBostonUser(routes);
      const [target] = await searchCatalog(user, query);
      await followTarget(user, target).expect(204);
      await user.server.runJobsAt('2027-02-01T12:01:00Z');

      const brief = await user.api.get('/brief').expect(200);

      expect(brief.body).toMatchObject({
        recentReleases: [],
        upcomingReleases: [{ category, title: expectedTitle, date: '2027-02-12' }],
        laterReleases: [],
      });
      expect(await countPushesAround(user, '2027-02-12T08:00:00-05:00')).toEqual([0, 1, 0]);
      expect(getPushes(user)).toMatchObject([{ kind: 'release', title: expectedTitle }]);
    },
  );

  it('returns one author and one book when both book providers find them', async () => {
    const user = await createBostonUser(BOOK_ROUTES);

    const results = await searchCatalog(user, 'r k vale');

    expect(results.filter(({ title }) => /^R\. ?K\. Vale/.test(title))).toHaveLength(1);
    expect(results.filter(({ title }) => title.includes('Salt Line'))).toHaveLength(1);
  });
});
