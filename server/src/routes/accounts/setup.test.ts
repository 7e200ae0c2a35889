import { expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { createHousehold } from '../../../test/households.js';
import { getBody } from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';

it('reports the setup steps that a new account has completed', async () => {
  const user = await createUser(await startTestServer(), { isSetupPending: true });

  await createHousehold(user);

  expect((await getBody(user, '/me')).completedSetupSteps).toEqual(['household']);
});

it('ends the setup for every device', async () => {
  const user = await createUser(await startTestServer(), { isSetupPending: true });

  await user.api.patch('/me').send({ isSetupPending: false }).expect(200);

  expect((await getBody(user, '/me')).isSetupPending).toBe(false);
});
