import { describe, expect, it } from 'vitest';

import {
  createCreator,
  createFollowedItem,
  createItem,
  createUser,
  followTarget,
  insertRows,
} from '../../../../test/factories.js';
import { muteTarget } from '../../../../test/social.js';
import { startTestServer } from '../../../../test/test-server.js';
import { listTrackedItems } from './tracked-items.js';

const NOW = '2027-02-01T12:00:00Z';
const LATER = '2027-02-02T12:00:00Z';

async function followCreator() {
  const server = await startTestServer({ now: NOW });
  const user = await createUser(server);
  const creator = await createCreator(server);
  await followTarget(user, creator).expect(204);
  return { server, user, creator };
}

function listUserItems(user, filter = {}) {
  return listTrackedItems(user.server.context.database, [user.id], filter);
}

it('gives each user the works in their own language', async () => {
  const { server, user, creator } = await followCreator();
  const spanishUser = await createUser(server, { language: 'es' });
  await followTarget(spanishUser, creator).expect(204);
  const book = await createItem(server, { language: 'es', creators: [creator] });

  const items = await listTrackedItems(server.context.database, [user.id, spanishUser.id]);

  expect(items).toMatchObject([{ userId: spanishUser.id, itemId: book.id, isDirect: false }]);
});

it('omits a work that the listing of its creator does not name', async () => {
  const { server, user, creator } = await followCreator();
  const { id: itemId } = await createItem(server);
  await insertRows(server, 'CreatorItem', [{ creatorId: creator.id, itemId, isListed: false }]);

  expect(await listUserItems(user)).toEqual([]);
});

describe('an item that is followed after its creator', () => {
  async function followBoth() {
    const { server, user, creator } = await followCreator();
    server.setNow(LATER);
    return { user, creator, item: await createFollowedItem(user, { creators: [creator] }) };
  }

  it('is muted by its own follow', async () => {
    const { user, item } = await followBoth();

    await muteTarget(user, item);

    expect(await listUserItems(user)).toMatchObject([{ isMuted: true }]);
  });

  it('is unmuted since its own follow if the creator is muted', async () => {
    const { user, creator } = await followBoth();

    await muteTarget(user, creator);

    expect(await listUserItems(user)).toMatchObject([
      { isMuted: false, followedAt: Date.parse(NOW), unmutedFollowedAt: Date.parse(LATER) },
    ]);
  });
});

describe('a range', () => {
  const range = { startDate: '2027-03-01', endDate: '2027-03-07' };

  it.each([
    ['a release on its last day', { date: '2027-03-07' }],
    [
      'an episode that can shift into it',
      { category: 'tv', episodes: [{ airDate: '2027-02-28' }] },
    ],
    ['a ticket sale', { category: 'event', onSaleAt: Date.parse('2027-03-02') }],
  ])('keeps an item with %s', async (_description, attributes) => {
    const { user } = await followCreator();
    const item = await createFollowedItem(user, attributes);

    expect(await listUserItems(user, { range })).toMatchObject([{ itemId: item.id }]);
  });

  it.each(['2027-02-28', '2027-03-08', null])('omits an item dated %s', async (date) => {
    const { user } = await followCreator();
    await createFollowedItem(user, { date });

    expect(await listUserItems(user, { range })).toEqual([]);
  });
});
