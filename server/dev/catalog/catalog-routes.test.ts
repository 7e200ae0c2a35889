import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';

import { alertJobs } from '../../src/jobs/alert-jobs.js';
import { createJobRunner } from '../../src/jobs/job-runner.js';
import { createDeviceUser, getPushes } from '../../test/alerts.js';
import { followTarget } from '../../test/factories.js';
import { LUMEN, pickServices } from '../../test/release-preferences.js';
import { listBriefTitles, listChanges, searchCatalog } from '../../test/stub-catalog.js';
import { createCatalogRoutes } from './catalog-routes.js';
import { createFakeCatalogProvider } from './fake-catalog-provider.js';

/** Returns a user who follows the sample item or creator named `title`, and a client of the routes. */
async function startFollowingSample(title) {
  const catalogProviders = [];
  const user = await createDeviceUser({ alertKinds: ['release'] }, { catalogProviders });
  const { context } = user.server;
  const provider = await createFakeCatalogProvider(context);
  catalogProviders.push(provider);
  const target = (await searchCatalog(user, title)).find((result) => result.title === title);
  await followTarget(user, target).expect(204);

  const routes = createCatalogRoutes(context, provider, createJobRunner(context, alertJobs));
  return { user, devApi: supertest(express().use(express.json(), routes)) };
}

it('adds an offer, which alerts a subscriber once', async () => {
  const { user, devApi } = await startFollowingSample('Perihelion');
  await pickServices(user, [LUMEN]);

  await devApi.post('/catalog/perihelion/offers').expect(204);
  await devApi.post('/catalog/perihelion/offers').expect(204);

  expect(getPushes(user)).toMatchObject([{ title: 'Perihelion', body: 'Now on Lumen+' }]);
});

it('announces a work, which is News once for a follower of its creator', async () => {
  const { user, devApi } = await startFollowingSample('Anouk Ferrand');

  await devApi.post('/catalog/anouk-ferrand/works').expect(204);
  await devApi.post('/catalog/anouk-ferrand/works').expect(204);

  expect(await listChanges(user)).toHaveLength(1);
  expect(await listBriefTitles(user)).toContain('The Far Shore');
});
