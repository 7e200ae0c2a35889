import { describe, expect, it } from 'vitest';

import { createItem } from '../../../test/factories.js';
import { createFriendship, getBody, recommendItem, startWithUsers } from '../../../test/social.js';

async function createFixture() {
  const [jonas, maya, priya] = await startWithUsers('Jonas', 'Maya', 'Priya');
  await createFriendship(jonas, maya, { categories: [] });
  return { jonas, maya, priya, movie: await createItem(jonas.server, { category: 'movie' }) };
}

describe('recommendations', () => {
  it('appears with its note as typed in the feed of every recipient', async () => {
    const { jonas, maya, priya, movie } = await createFixture();
    await createFriendship(jonas, priya);
    const note = '<b>"Big" screen</b>\nOnly $userId';

    await recommendItem(jonas, [maya, priya, maya], movie, note).expect(204);

    for (const recipient of [maya, priya]) {
      expect((await getBody(recipient, '/feed')).entries).toMatchObject([
        { kind: 'recommended', actor: { id: jonas.id }, target: { item: { id: movie.id } }, note },
      ]);
    }
  });

  it('counts an emoji sequence as one of the note’s 280 characters', async () => {
    const { jonas, maya, movie } = await createFixture();

    await recommendItem(jonas, [maya], movie, '👩‍👩‍👧‍👦'.repeat(280)).expect(204);
  });

  it('rejects a note of 281 characters', async () => {
    const { jonas, maya, movie } = await createFixture();

    await recommendItem(jonas, [maya], movie, 'a'.repeat(281)).expect(400);
  });

  it('sends nothing when one recipient is not a friend', async () => {
    const { jonas, maya, priya, movie } = await createFixture();

    await recommendItem(jonas, [maya, priya], movie).expect(404);

    expect((await getBody(maya, '/feed')).entries).toEqual([]);
  });

  it('replaces the sender’s earlier recommendation of the item', async () => {
    const { jonas, maya, movie } = await createFixture();
    await recommendItem(jonas, [maya], movie, 'First').expect(204);

    await recommendItem(jonas, [maya], movie, '  ').expect(204);

    expect((await getBody(maya, '/feed')).entries).toMatchObject([{ note: null }]);
  });

  it('can be dismissed from a screen that shows the one it replaced', async () => {
    const { jonas, maya, movie } = await createFixture();
    await recommendItem(jonas, [maya], movie, 'First').expect(204);
    const [{ id }] = (await getBody(maya, '/suggestions')).recommendations;
    await recommendItem(jonas, [maya], movie, 'Second').expect(204);

    await maya.api.patch(`/recommendations/${id}`).send({ isDismissed: true }).expect(204);

    expect((await getBody(maya, '/suggestions')).recommendations).toEqual([]);
  });

  it.each([
    ['12:14', undefined, 0],
    ['12:14', 'Costs $5', 0],
    ['12:15', undefined, 1],
  ])(
    'repeated at %s with the note %s after a dismissal, leaves %i',
    async (time, note, expectedCount) => {
      const { jonas, maya, movie } = await createFixture();
      await recommendItem(jonas, [maya], movie, note).expect(204);
      const [{ id }] = (await getBody(maya, '/suggestions')).recommendations;
      await maya.api.patch(`/recommendations/${id}`).send({ isDismissed: true }).expect(204);
      jonas.server.setNow(`2027-02-01T${time}:00Z`);

      await recommendItem(jonas, [maya], movie, note).expect(204);

      expect((await getBody(maya, '/suggestions')).recommendations).toHaveLength(expectedCount);
    },
  );

  it('shows a note on at most 5 lines, with all of its words', async () => {
    const { jonas, maya, movie } = await createFixture();

    await recommendItem(jonas, [maya], movie, `a${'\n'.repeat(200)}b\r\nc\nd\ne\nf\ng`).expect(204);

    expect((await getBody(maya, '/feed')).entries).toMatchObject([{ note: 'a\nb\nc\nd\ne f g' }]);
  });

  it('can be dismissed by the recipient only', async () => {
    const { jonas, maya, movie } = await createFixture();
    await recommendItem(jonas, [maya], movie).expect(204);
    const [{ id }] = (await getBody(maya, '/suggestions')).recommendations;

    await jonas.api.patch(`/recommendations/${id}`).send({ isDismissed: true }).expect(404);
    await maya.api.patch(`/recommendations/${id}`).send({ isDismissed: true }).expect(204);

    expect((await getBody(maya, '/suggestions')).recommendations).toEqual([]);
    expect(await getBody(maya, '/feed/unseen-count')).toEqual({ unseenCount: 0 });
  });
});
