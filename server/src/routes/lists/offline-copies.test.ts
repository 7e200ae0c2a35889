import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { createCustomItem } from '../../../test/custom-items.js';
import {
  buildWeeklyEpisodes,
  createFollowedItem,
  createUser,
  markEpisodes,
} from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';

async function getBody(user, path, query = {}) {
  return (await user.api.get(path).query(query).expect(200)).body;
}

it('returns each copy as its own operation does', async () => {
  const user = await createUser(await startTestServer());
  const episodes = buildWeeklyEpisodes('2027-01-18', 8);
  const show = await createFollowedItem(user, { category: 'tv', episodes });
  await createFollowedItem(user, { date: '2027-03-09' });
  await markEpisodes(user, show.episodes.slice(0, 1)).expect(204);

  const copies = await getBody(user, '/offline-copies', {
    isUpNextIncluded: true,
    categories: 'tv,book',
    months: '2027-02,2027-03',
    itemIds: show.id,
  });

  expect(copies).toEqual({
    upNextSnapshot: await getBody(user, '/up-next/snapshot'),
    lists: [
      { category: 'tv', firstPage: await getBody(user, '/my-list', { category: 'tv' }) },
      { category: 'book', firstPage: await getBody(user, '/my-list', { category: 'book' }) },
    ],
    months: [
      await getBody(user, '/calendar/months/2027-02'),
      await getBody(user, '/calendar/months/2027-03'),
    ],
    items: [await getBody(user, `/items/${show.id}`)],
  });
});

it('returns no copy that the query does not name', async () => {
  const user = await createUser(await startTestServer());
  await createFollowedItem(user);

  const copies = await getBody(user, '/offline-copies', { isUpNextIncluded: false });

  expect(copies).toEqual({ lists: [], months: [], items: [] });
});

it('leaves out an unknown id and another user’s custom item', async () => {
  const user = await createUser(await startTestServer());
  const ownItem = await createCustomItem(user);
  const otherItem = await createCustomItem(await createUser(user.server));

  const itemIds = [randomUUID(), otherItem.id, ownItem.id].join();
  const { items } = await getBody(user, '/offline-copies', { itemIds });

  expect(items.map(({ id }) => id)).toEqual([ownItem.id]);
});

it('refuses more than 32 items', async () => {
  const { api } = await createUser(await startTestServer());
  const itemIds = Array.from({ length: 33 }, () => randomUUID()).join();

  const { status, body } = await api.get('/offline-copies').query({ itemIds });

  expect(status).toBe(400);
  expect(body.message).toContain('itemIds');
});
