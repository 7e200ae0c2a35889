import { describe, expect, it } from 'vitest';

import { createFollowedItem } from '../../../test/factories.js';
import { getBody, markItem, setFollowPrivate, startWithUsers } from '../../../test/social.js';
import { createToken } from '../../lib/tokens.js';
import { findSharedListPage } from '../../modules/lists/shared-lists/queries.js';

function postShareLink(user, token = createToken(), categories = ['book']) {
  return user.api.post('/share-link').send({ token, categories });
}

async function createFixture() {
  const [maya, jonas] = await startWithUsers('Maya', 'Jonas');
  const token = createToken();
  await postShareLink(maya, token).expect(201);
  const readPage = (category?) =>
    findSharedListPage(maya.server.context, token, { category, offset: 0, limit: 50 });
  return { maya, jonas, token, readPage };
}

describe('share links', () => {
  it('shows the unfinished, non-private follows of the chosen categories', async () => {
    const { maya, readPage } = await createFixture();
    const { id } = await createFollowedItem(maya);
    await markItem(maya, await createFollowedItem(maya));
    await setFollowPrivate(maya, await createFollowedItem(maya));
    await createFollowedItem(maya, { category: 'movie' });

    expect(await readPage()).toMatchObject({
      ownerName: 'Maya',
      categoryCounts: { book: 1, movie: 0 },
      entries: [{ item: { id } }],
    });
    expect((await readPage('movie')).entries).toEqual([]);
  });

  it('keeps the URL when the categories change', async () => {
    const { maya, token } = await createFixture();

    await maya.api
      .patch('/share-link')
      .send({ categories: ['movie'] })
      .expect(200);

    expect((await getBody(maya, '/share-link')).shareLink).toMatchObject({
      url: `https://morrow.example/shared/${token}`,
      categories: ['movie'],
    });
  });

  it('has no page after revocation', async () => {
    const { maya, readPage } = await createFixture();

    await maya.api.delete('/share-link').expect(204);

    expect(await readPage()).toBeNull();
    expect(await getBody(maya, '/share-link')).toEqual({ shareLink: null });
  });

  it('never registers a revoked token again', async () => {
    const { maya, jonas, token } = await createFixture();
    await maya.api.delete('/share-link').expect(204);

    expect((await postShareLink(jonas, token)).body.code).toBe('invalid_request');
  });

  it('rejects a second active link', async () => {
    const { maya } = await createFixture();

    expect((await postShareLink(maya)).body.code).toBe('share_link_exists');
  });

  it('rejects a short token', async () => {
    const [maya] = await startWithUsers('Maya');

    await postShareLink(maya, 'abc123').expect(400);
  });

  it('rejects an empty set of categories', async () => {
    const [maya] = await startWithUsers('Maya');

    await postShareLink(maya, createToken(), []).expect(400);
  });
});
