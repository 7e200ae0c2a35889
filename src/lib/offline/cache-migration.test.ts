import STORED_ROWS from '../../../test/fixtures/storage-1.0.0.json';
import { createItem } from '../../../test/support/factories/catalog';
import { CACHE_VERSION, migrateCache } from './cache-migration';

const RELEASED_CACHE = {
  buster: '1.0.0',
  timestamp: 1,
  clientState: {
    mutations: [],
    queries: Object.entries(STORED_ROWS)
      .filter(([key]) => key.includes('/query-cache/'))
      .map(([, json]) => JSON.parse(json)),
  },
};

function getData(cache, name) {
  return cache.clientState.queries.find(({ queryKey }) => queryKey[0] === name).state.data;
}

it('gives the item details of release 1.0.0 every current field and keeps their values', () => {
  const cache = migrateCache(RELEASED_CACHE);

  expect(cache.buster).toBe(CACHE_VERSION);
  expect(Object.keys(getData(cache, 'item')).sort()).toEqual(Object.keys(createItem('A')).sort());
  expect(getData(cache, 'item')).toMatchObject(getData(RELEASED_CACHE, 'item'));
});

it('upgrades an item label inside another response', () => {
  const [page] = getData(migrateCache(RELEASED_CACHE), 'brief').pages;

  expect(page.recentReleases[0]).toMatchObject({ title: 'Heist at Noon', backdropUrl: null });
});

it('leaves a cache of an unknown version to be discarded', () => {
  expect(migrateCache({ ...RELEASED_CACHE, buster: '99' }).buster).toBe('99');
});
