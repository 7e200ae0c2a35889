import { describe, expect, it } from 'vitest';

import { createCreator, createItem, followTarget, insertRows } from '../../../test/factories.js';
import {
  createFriendship,
  getBody,
  getNames,
  loveItem,
  markItem,
  recommendItem,
  startWithUsers,
} from '../../../test/social.js';

const NO_SUGGESTIONS = { recommendations: [], friendLoves: [], creatorWorks: [], popularItems: [] };

async function createPopularItem(server) {
  const item = await createItem(server, { date: '2027-03-01' });
  await insertRows(server, 'PopularItem', [{ itemId: item.id, provider: 'test', position: 0 }]);
  return item;
}

/** Returns a popular item that Maya's friend has loved and recommended to her. */
async function createFixture() {
  const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
  await createFriendship(jonas, maya);
  const item = await createPopularItem(maya.server);
  await loveItem(jonas, item);
  await recommendItem(jonas, [maya], item).expect(204);
  return { maya, item };
}

describe('suggestions', () => {
  it('has popular items for a user without friends', async () => {
    const [maya] = await startWithUsers('Maya');
    const { id } = await createPopularItem(maya.server);

    expect(await getBody(maya, '/suggestions')).toMatchObject({
      ...NO_SUGGESTIONS,
      popularItems: [{ id }],
    });
  });

  it('lists an item in its first section only', async () => {
    const { maya, item } = await createFixture();

    expect(await getBody(maya, '/suggestions')).toMatchObject({
      ...NO_SUGGESTIONS,
      recommendations: [{ sender: { displayName: 'Jonas' }, item: { id: item.id } }],
    });
  });

  it('omits a followed item from every section', async () => {
    const { maya, item } = await createFixture();

    await followTarget(maya, item).expect(204);

    expect(await getBody(maya, '/suggestions')).toEqual(NO_SUGGESTIONS);
  });

  it('ranks unfinished items by how many friends loved them', async () => {
    const [maya, jonas, priya] = await startWithUsers('Maya', 'Jonas', 'Priya');
    const commonBook = await createItem(maya.server, { title: 'Loved twice' });
    const finishedBook = await createItem(maya.server);
    await markItem(maya, finishedBook);
    for (const friend of [jonas, priya]) {
      await createFriendship(friend, maya);
      await loveItem(friend, commonBook);
      await loveItem(friend, finishedBook);
    }
    maya.server.setNow('2027-02-02T12:00:00Z');
    await loveItem(priya, await createItem(maya.server, { title: 'Loved once' }));

    const { friendLoves } = await getBody(maya, '/suggestions');

    expect(friendLoves.map(({ item, lovedBy }) => [item.title, getNames(lovedBy)])).toEqual([
      ['Loved twice', ['Jonas', 'Priya']],
      ['Loved once', ['Priya']],
    ]);
  });

  it('suggests only the new works of a loved item’s creator in the user’s language', async () => {
    const [maya] = await startWithUsers('Maya');
    const { server } = maya;
    const creators = [await createCreator(server)];
    await loveItem(
      maya,
      await createItem(server, { title: 'Loved', date: '2027-01-01', creators }),
    );
    await createItem(server, { title: 'New', date: '2027-06', creators });
    await createItem(server, { title: 'Old', date: '2019-01-01', creators });
    await createItem(server, { title: 'Translated', date: '2027-06', language: 'es', creators });

    const { creatorWorks } = await getBody(maya, '/suggestions');

    expect(creatorWorks).toMatchObject([{ item: { title: 'New' }, lovedItem: { title: 'Loved' } }]);
  });
});
