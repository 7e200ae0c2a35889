import { expect, it } from 'vitest';

import { startStubCatalog } from '../../../test/stub-catalog.js';

it('credits the enabled providers and GeoNames', async () => {
  const { server, provider } = await startStubCatalog([]);

  const { body } = await server.createApiClient().get('/credits').expect(200);

  expect(body.credits).toMatchObject([...provider.credits, { name: 'GeoNames' }]);
});
