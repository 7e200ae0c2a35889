import { expect, it } from 'vitest';

import { buildItem, startStubCatalog } from '../../../test/stub-catalog.js';
import { createWebUser, startWebsite } from '../../../test/web-client.js';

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

it('does not blame the spelling on the website', async () => {
  const { web } = await createWebUser(await startWebsite());

  const { text } = await web.get('/search?query=whiteout&category=game');

  expect(text).toContain('This server isn’t set up for Games.');
  expect(text).not.toContain('spelling');
});
