import { expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { createHousehold } from '../../../test/households.js';
import { importFiles } from '../../../test/imports.js';
import { getBody } from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';
import { pruneImportBatch } from '../../modules/imports/records/upload-service.js';

it('reports the setup steps that a new account has completed', async () => {
  const user = await createUser(await startTestServer(), { isSetupPending: true });

  await createHousehold(user);

  expect((await getBody(user, '/me')).completedSetupSteps).toEqual(['household']);
});

it('keeps the import setup step completed after the import has expired', async () => {
  const server = await startTestServer();
  const user = await createUser(server, { isSetupPending: true });
  await importFiles(user, {}, { text: 'Untitled' });

  server.setNow('2027-03-10T12:00:00Z');
  while ((await pruneImportBatch(server.context)) > 0);

  expect((await getBody(user, '/imports')).imports).toEqual([]);
  expect((await getBody(user, '/me')).completedSetupSteps).toEqual(['import']);
});

it('ends the setup for every device', async () => {
  const user = await createUser(await startTestServer(), { isSetupPending: true });

  await user.api.patch('/me').send({ isSetupPending: false }).expect(200);

  expect((await getBody(user, '/me')).isSetupPending).toBe(false);
});
