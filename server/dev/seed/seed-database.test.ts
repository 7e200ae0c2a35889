import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { createSession } from '../../src/modules/accounts/auth/session-service.js';
import { countFollows } from '../../src/modules/accounts/users/queries.js';
import { startTestServer } from '../../test/test-server.js';
import { createFakeCatalogProvider } from '../catalog/fake-catalog-provider.js';
import { seedDatabase } from './seed-database.js';

function findSampleUser({ database }, name) {
  return database.models.User.findOne({ where: { email: `${name}@example.com` } });
}

async function countSampleFollows(context, name) {
  return countFollows(context.database, (await findSampleUser(context, name)).id);
}

it('gives each account its follows once, however often it runs', async () => {
  const { context } = await startTestServer();

  await seedDatabase(context, await createFakeCatalogProvider(context));
  await seedDatabase(context, await createFakeCatalogProvider(context));

  const counts = ['new', 'maya', 'limit', 'plus'].map((name) => countSampleFollows(context, name));
  expect(await Promise.all(counts)).toEqual([0, 18, 25, 50]);
});

describe.each(['2027-02-01T00:30:00Z', '2027-02-01T23:30:00Z'])(
  'Maya’s account seeded at %s',
  (now) => {
    async function getAsMaya(apiPath) {
      const { context, createApiClient } = await startTestServer({ now });
      await seedDatabase(context, await createFakeCatalogProvider(context));
      const maya = await findSampleUser(context, 'maya');
      return (await createApiClient(await createSession(context, maya.id)).get(apiPath)).body;
    }

    it('has one open watch prompt', async () => {
      const { watchPrompts } = await getAsMaya('/watch-prompts');

      expect(watchPrompts.filter(({ alert }) => alert.sendAt < now)).toMatchObject([
        { item: { title: 'Mile Marker 9' } },
      ]);
    });

    it('has partly watched shows', async () => {
      const { entries } = await getAsMaya('/my-list?category=tv');

      expect(
        entries.map(({ progress }) => `${progress.watchedCount} of ${progress.airedCount}`),
      ).toEqual(expect.arrayContaining(['3 of 4', '3 of 8']));
    });
  },
);

it('creates the accounts without titles for real providers', async () => {
  const { context } = await startTestServer();

  await seedDatabase(context, null);

  expect(await countSampleFollows(context, 'maya')).toBe(0);
});

it.each([
  ['covers', 'coverUrl'],
  ['backdrops', 'backdropUrl'],
  ['stills', 'stillUrl'],
])('uses every image in %s', async (directoryName, fieldName) => {
  const { items } = await createFakeCatalogProvider((await startTestServer()).context);

  const entries = items.flatMap((item) => [item, ...(item.episodes ?? [])]);
  const urls = entries.flatMap((entry) => entry[fieldName] ?? []);

  expect(new Set(urls.map((url) => path.basename(url)))).toEqual(
    new Set(readdirSync(new URL(`../catalog/${directoryName}`, import.meta.url))),
  );
});
