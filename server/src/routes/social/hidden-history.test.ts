import { describe, expect, it } from 'vitest';

import { createFollowedItem } from '../../../test/factories.js';
import {
  createFriendship,
  getBody,
  setFollowPrivate,
  startWithUsers,
} from '../../../test/social.js';

const PRIVATE_FOLLOW_COUNT = 13;

describe('a visible follow that is older than a page of private ones', () => {
  async function startWithHiddenFollows() {
    const [jonas, maya] = await startWithUsers('Jonas', 'Maya');
    await createFriendship(jonas, maya);
    const book = await createFollowedItem(jonas);
    jonas.server.setNow('2027-02-02T12:00:00Z');
    for (let index = 0; index < PRIVATE_FOLLOW_COUNT; index += 1) {
      await setFollowPrivate(jonas, await createFollowedItem(jonas));
    }
    return { maya, book };
  }

  it('is on the first page of the feed', async () => {
    const { maya, book } = await startWithHiddenFollows();

    expect(await getBody(maya, '/feed?limit=1')).toMatchObject({
      entries: [{ target: { item: { id: book.id } } }],
      nextCursor: null,
    });
  });

  it('is in the friend’s previewItems', async () => {
    const { maya, book } = await startWithHiddenFollows();

    const { friends } = await getBody(maya, '/friends');

    expect(friends[0].previewItems).toMatchObject([{ id: book.id }]);
  });
});
