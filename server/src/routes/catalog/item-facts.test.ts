import { describe, expect, it } from 'vitest';

import {
  buildEpisodes,
  buildId,
  buildItem,
  buildRelease,
  getDetails,
  startFollowing,
} from '../../../test/stub-catalog.js';
import { storeProviderItems } from '../../catalog-sync/store-catalog-entries.js';

const BACKDROP_URL = 'https://example.com/backdrop.jpg';

function buildCredit(kind, name, role) {
  return { kind, name, role, externalId: buildId(name) };
}

function buildMovie(fields = {}) {
  return buildItem('movie', 'Perihelion', {
    releases: [buildRelease('theatrical', '2099-01-01')],
    backdropUrl: BACKDROP_URL,
    genres: ['Science fiction', 'Thriller', 'Drama', 'Mystery'],
    score: 7.9,
    ageRatings: [
      { region: 'US', rating: 'PG-13' },
      { region: 'GB', rating: '12A' },
    ],
    series: { externalId: buildId('far-light'), name: 'Far Light', position: 2, itemCount: 3 },
    credits: [
      buildCredit('crew', 'Anouk Ferrand', 'Director'),
      buildCredit('cast', 'Kofi Ansah', 'Voss'),
      buildCredit('crew', 'Anouk Ferrand', 'Writer'),
    ],
    ...fields,
  });
}

async function getDetailsAfterStoring(provider, entry) {
  const { user, target, server } = await startFollowing([buildMovie()], { region: 'GB' });
  await storeProviderItems(server.context, { provider, depth: 'details' }, [entry]);
  return getDetails(user, target);
}

it('returns the facts of an item, with the roles of one person combined', async () => {
  const { user, target } = await startFollowing([buildMovie()]);

  expect(await getDetails(user, target)).toMatchObject({
    backdropUrl: BACKDROP_URL,
    genre: 'Science fiction, Thriller, Drama',
    score: 7.9,
    series: { name: 'Far Light', position: 2, itemCount: 3, imageUrl: null },
    credits: [
      { kind: 'crew', name: 'Anouk Ferrand', roles: ['Director', 'Writer'] },
      { kind: 'cast', name: 'Kofi Ansah', roles: ['Voss'] },
    ],
  });
});

it.each([
  ['GB', '12A'],
  ['US', 'PG-13'],
  ['DE', null],
])('gives region %s the age rating %s', async (region, expectedRating) => {
  const { user, target } = await startFollowing([buildMovie()], { region });

  expect((await getDetails(user, target)).ageRating).toBe(expectedRating);
});

it('includes the backdrop in a brief entry', async () => {
  const { user } = await startFollowing([buildMovie()]);

  const { body } = await user.api.get('/brief');

  expect(body.laterReleases).toMatchObject([{ backdropUrl: BACKDROP_URL }]);
});

it('stores the external ids of credits and series', async () => {
  const { server } = await startFollowing([buildMovie()]);
  const { ItemCredit, ItemSeries } = server.context.database.models;

  expect(await ItemCredit.findOne()).toMatchObject({ source: 'stub', externalId: 'Anouk Ferrand' });
  expect(await ItemSeries.findOne()).toMatchObject({ source: 'stub', externalId: 'far-light' });
});

describe('a later response', () => {
  it('replaces the credits of its provider', async () => {
    const credits = [buildCredit('cast', 'Tove Brandt', 'Voss')];

    const details = await getDetailsAfterStoring('stub', buildMovie({ credits }));

    expect(details.credits).toMatchObject([{ name: 'Tove Brandt' }]);
  });

  it('does not repeat a person whom another provider credits', async () => {
    const credits = [buildCredit('cast', 'Kofi Ansah', 'Dr. Voss')];

    const details = await getDetailsAfterStoring('other', buildMovie({ credits }));

    expect(details.credits).toMatchObject([{ name: 'Anouk Ferrand' }, { roles: ['Voss'] }]);
  });

  it('keeps the facts that it omits', async () => {
    const details = await getDetailsAfterStoring('stub', buildItem('movie', 'Perihelion'));

    expect(details).toMatchObject({ score: 7.9, ageRating: '12A', series: { position: 2 } });
    expect(details.credits).toHaveLength(2);
  });
});

it.each([
  [{ season: 1 }, { stillUrl: BACKDROP_URL, runtimeMinutes: 52, summary: 'The tide turns.' }],
  [{ season: 2 }, { stillUrl: null, runtimeMinutes: null, summary: null }],
  [{}, { summary: 'Behind the scenes.' }],
])('lists the episode details for the query %j', async (query, expectedDetails) => {
  const [pilot] = buildEpisodes('2020-01-01', 1);
  const episodes = [
    { ...pilot, stillUrl: BACKDROP_URL, runtimeMinutes: 52, summary: 'The tide turns.' },
    { ...pilot, providerId: 'special', number: null, summary: 'Behind the scenes.' },
    ...buildEpisodes('2021-01-01', 1, 2),
  ];
  const { user, target } = await startFollowing([buildItem('tv', 'The Salt Line', { episodes })]);

  const { body } = await user.api.get(`/items/${target.id}/episode-details`).query(query);

  expect(body.episodes).toMatchObject([expectedDetails]);
});
