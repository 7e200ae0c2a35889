import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';

import { countFollows } from '../../src/modules/follows/queries.js';
import { startTestServer } from '../../test/test-server.js';
import { createFakeCatalogProvider } from '../catalog/fake-catalog-provider.js';
import { seedDatabase } from './seed-database.js';

async function countSampleFollows({ database }, name) {
  const user = await database.models.User.findOne({ where: { email: `${name}@example.com` } });
  return countFollows(database, user.id);
}

it('gives each account its follows once, however often it runs', async () => {
  const { context } = await startTestServer();

  await seedDatabase(context, await createFakeCatalogProvider(context));
  await seedDatabase(context, await createFakeCatalogProvider(context));

  const counts = ['new', 'maya', 'limit', 'plus'].map((name) => countSampleFollows(context, name));
  expect(await Promise.all(counts)).toEqual([0, 18, 25, 45]);
});

it('creates the accounts without titles for real providers', async () => {
  const { context } = await startTestServer();

  await seedDatabase(context, null);

  expect(await countSampleFollows(context, 'maya')).toBe(0);
});

it('has a sample item for each cover and a cover for each item', async () => {
  const { items } = await createFakeCatalogProvider((await startTestServer()).context);

  expect(new Set(items.map((item) => path.basename(item.coverUrl)))).toEqual(
    new Set(readdirSync(new URL('../catalog/covers', import.meta.url))),
  );
});
