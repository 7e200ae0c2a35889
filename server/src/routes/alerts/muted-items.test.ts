import { expect, it } from 'vitest';

import { createFollowedItem, createUser, followTarget } from '../../../test/factories.js';
import { startWithHousehold } from '../../../test/households.js';
import { muteTarget } from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';

it('leaves a muted item out of the digest', async () => {
  const server = await startTestServer();
  const maya = await createUser(server, { digest: 'weekly' });
  await muteTarget(maya, await createFollowedItem(maya, { title: 'Muted', date: '2027-02-09' }));
  await createFollowedItem(maya, { title: 'Unmuted', date: '2027-02-10' });

  await server.runJobsAt('2027-02-08T09:00:00Z');

  expect(server.sentMail).toMatchObject([{ subject: 'This week: Unmuted' }]);
});

it('sends no family alert to the member who muted the item', async () => {
  const { server, maya, sam, noor, show } = await startWithHousehold();
  for (const { api } of [sam, noor]) await api.patch('/me').send({ familyChannel: 'email' });
  await followTarget(sam, show);
  await muteTarget(sam, show);

  await followTarget(maya, show);
  await server.runJobsAt('2027-02-01T13:00:00Z');

  expect(server.sentMail).toMatchObject([{ to: noor.email }]);
});
