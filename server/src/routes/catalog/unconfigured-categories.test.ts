import { expect, it } from 'vitest';

import { buildItem, startStubCatalog } from '../../../test/stub-catalog.js';

async function startWithKeylessCategories() {
  const { user, provider } = await startStubCatalog([buildItem('tv', 'Whiteout')]);
  provider.categories = ['book', 'tv', 'music'];
  return user;
}

it.each([
  [{}, ['movie', 'game', 'event']],
  [{ scope: 'local' }, ['movie', 'game', 'event']],
  [{ category: 'game' }, ['game']],
  [{ category: 'tv' }, []],
])('names the categories without a provider for %j', async (parameters, expectedCategories) => {
  const user = await startWithKeylessCategories();

  const { body } = await user.api.get('/search').query({ query: 'whiteout', ...parameters });

  expect(body.unconfiguredCategories).toEqual(expectedCategories);
});
