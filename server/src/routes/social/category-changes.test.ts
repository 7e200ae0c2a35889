import { describe, expect, it } from 'vitest';

import {
  createCreator,
  createFollowedItem,
  createItem,
  followTarget,
} from '../../../test/factories.js';
import { createFriendship, getBody, startWithUsers } from '../../../test/social.js';
import { mergeTargets } from '../../modules/catalog/storage/merge-service.js';

async function startWithSharedBooks() {
  const [jonas, maya] = await startWithUsers('Jonas', 'Maya');
  await createFriendship(jonas, maya, { categories: ['book'] });
  return { jonas, maya };
}

function changeToBook(server, { id }) {
  return server.context.database.models.Item.update({ category: 'book' }, { where: { id } });
}

async function mergeIntoBook(server, { id }) {
  const book = await createItem(server, { category: 'book' });
  await mergeTargets(server.context.database, id, book.id);
}

describe.each([
  ['changes to', changeToBook],
  ['is merged into', mergeIntoBook],
])('a followed item that %s a shared category', (_description, convertItem) => {
  async function startWithConvertedItem() {
    const { jonas, maya } = await startWithSharedBooks();
    const { server } = jonas;
    const album = await createFollowedItem(jonas, { category: 'music' });
    await server.context.database.runWriteTransaction(() => convertItem(server, album));
    return maya;
  }

  it('appears in the feed', async () => {
    const maya = await startWithConvertedItem();

    expect((await getBody(maya, '/feed')).entries).toHaveLength(1);
  });

  it('appears in the friend’s previewItems', async () => {
    const maya = await startWithConvertedItem();

    const { friends } = await getBody(maya, '/friends');

    expect(friends[0].previewItems).toHaveLength(1);
  });
});

it('lists a followed author in the feed of a friend who sees books', async () => {
  const { jonas, maya } = await startWithSharedBooks();

  await followTarget(jonas, await createCreator(jonas.server)).expect(204);

  expect((await getBody(maya, '/feed')).entries).toHaveLength(1);
});
