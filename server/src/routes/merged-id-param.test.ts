import { expect, it } from 'vitest';

import { createItem } from '../../test/factories.js';
import { createWebUser, pressButton, startWebsite } from '../../test/web-client.js';
import { mergeTargets } from '../modules/catalog/storage/merge-service.js';

it('applies a website form whose item was merged after the page loaded', async () => {
  const user = await createWebUser(await startWebsite());
  const { database } = user.server.context;
  const duplicate = await createItem(user.server);
  const survivor = await createItem(user.server);
  const page = await user.web.get(`/titles/${duplicate.id}`);
  await database.runWriteTransaction(() => mergeTargets(database, duplicate.id, survivor.id));

  await pressButton(user.web, page, 'Follow');

  expect((await user.api.get(`/items/${survivor.id}`)).body.isFollowed).toBe(true);
});
