import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { buildMutation, createItem, markEpisodes, undoMutation } from '../../../test/factories.js';
import {
  countEpisodeMarks,
  createConsentingFriendship,
  getIds,
  getProgress,
  setWatchGroup,
  startWithFamily,
} from '../../../test/households.js';
import { blockUser, markItem } from '../../../test/social.js';

describe('a mark with userIds', () => {
  it('reaches exactly those people, and not the user or their group', async () => {
    const { server, maya, sam, noor, leo, show } = await startWithFamily();
    await setWatchGroup(maya, show, [maya, sam]).expect(204);

    await markEpisodes(maya, show.episodes, { userIds: getIds([noor, leo, leo]) }).expect(204);

    expect(await countEpisodeMarks(server, show, [maya, sam, noor, leo])).toEqual([0, 0, 3, 3]);
  });

  it('marks a movie', async () => {
    const { server, maya, sam } = await startWithFamily();
    const movie = await createItem(server, { category: 'movie' });

    await markItem(maya, movie, { userIds: [sam.id] });

    expect(await getProgress(sam, movie)).toMatchObject({ isFinished: true });
    expect(await getProgress(maya, movie)).toMatchObject({ isFinished: false });
  });

  it('reaches a friend in the user’s group', async () => {
    const { server, maya, jonas, show } = await startWithFamily();
    await createConsentingFriendship(maya, jonas);
    await setWatchGroup(maya, show, [maya, jonas]).expect(204);

    await markEpisodes(maya, show.episodes, { userIds: [jonas.id] }).expect(204);

    expect(await countEpisodeMarks(server, show, [jonas])).toEqual([3]);
  });

  it('is refused whole for a friend outside the group, a blocker and an unknown id', async () => {
    const { server, maya, noor, jonas, show } = await startWithFamily();
    await createConsentingFriendship(maya, jonas);
    await blockUser(noor, maya);

    for (const id of [jonas.id, noor.id, randomUUID()]) {
      await markEpisodes(maya, show.episodes, { userIds: [maya.id, id] }).expect(
        403,
        /mark_not_allowed/,
      );
    }

    expect(await countEpisodeMarks(server, show, [maya, noor, jonas])).toEqual([0, 0, 0]);
  });

  it('is refused for a book, whose progress is personal', async () => {
    const { server, maya, sam } = await startWithFamily();
    const book = await createItem(server);

    await maya.api
      .put(`/items/${book.id}/mark`)
      .send(buildMutation(maya, { isDone: true, userIds: [sam.id] }))
      .expect(403, /mark_not_allowed/);
  });

  it('is undone without touching an earlier mark', async () => {
    const { server, maya, sam, leo, show } = await startWithFamily();
    await markEpisodes(sam, [show.episodes[0]]).expect(204);
    await markEpisodes(maya, show.episodes, {
      userIds: getIds([sam, leo]),
      mutationId: 'mark',
    }).expect(204);

    await undoMutation(maya, 'mark').expect(204);

    expect(await countEpisodeMarks(server, show, [sam, leo])).toEqual([1, 0]);
  });

  it('unmarks a managed user whoever marked them, but not an account’s own mark', async () => {
    const { server, maya, sam, leo, show } = await startWithFamily();
    const userIds = getIds([sam, leo]);
    await markEpisodes(sam, show.episodes, { userIds }).expect(204);

    await markEpisodes(maya, show.episodes, { userIds, isDone: false }).expect(204);

    expect(await countEpisodeMarks(server, show, [sam, leo])).toEqual([3, 0]);
  });
});
