import { expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createCreator,
  createItem,
  createShow,
  followTarget,
  markEpisodes,
} from '../../../../test/factories.js';
import { getProgress } from '../../../../test/households.js';
import { getBody, loveItem, setFollowPrivate, startWithUsers } from '../../../../test/social.js';
import { mergeTargets } from './merge-service.js';
import { resolveMergedIds } from './queries.js';

function mergeInto({ context: { database } }, duplicate, survivor) {
  return database.runWriteTransaction(() => mergeTargets(database, duplicate.id, survivor.id));
}

function createAiredShow(server, episodeCount) {
  return createShow(server, buildWeeklyEpisodes('2026-09-01', episodeCount));
}

it('keeps a follow private if only that of the duplicate was', async () => {
  const [user] = await startWithUsers('Maya');
  const [duplicate, survivor] = [await createItem(user.server), await createItem(user.server)];
  for (const item of [duplicate, survivor]) await followTarget(user, item).expect(204);
  await setFollowPrivate(user, duplicate);

  await mergeInto(user.server, duplicate, survivor);

  expect(await getBody(user, `/items/${survivor.id}`)).toMatchObject({
    isFollowed: true,
    isPrivate: true,
  });
});

it.each([true, false])(
  'keeps a love of one item when isLoved of the duplicate is %s',
  async (isLoved) => {
    const [user] = await startWithUsers('Maya');
    const [duplicate, survivor] = [await createItem(user.server), await createItem(user.server)];
    await loveItem(user, duplicate, { isLoved });
    await loveItem(user, survivor, { isLoved: !isLoved });

    await mergeInto(user.server, duplicate, survivor);

    expect(await user.server.context.database.models.ItemLove.findAll()).toMatchObject([
      { itemId: survivor.id, isLoved: true },
    ]);
  },
);

it('moves the follow of a creator', async () => {
  const [user] = await startWithUsers('Maya');
  const [duplicate, survivor] = [
    await createCreator(user.server),
    await createCreator(user.server),
  ];
  await followTarget(user, duplicate).expect(204);

  await mergeInto(user.server, duplicate, survivor);

  expect((await getBody(user, `/creators/${survivor.id}`)).isFollowed).toBe(true);
});

it('keeps the marks of shared episodes and of those that only the duplicate has', async () => {
  const [user] = await startWithUsers('Maya');
  const duplicate = await createAiredShow(user.server, 4);
  const survivor = await createAiredShow(user.server, 3);
  await markEpisodes(user, duplicate.episodes.slice(2)).expect(204);
  await markEpisodes(user, survivor.episodes.slice(1)).expect(204);

  await mergeInto(user.server, duplicate, survivor);

  expect(await getProgress(user, survivor)).toMatchObject({ airedCount: 4, watchedCount: 3 });
});

it('resolves the ids of a show and its episode after two merges', async () => {
  const [{ server }] = await startWithUsers('Maya');
  const first = await createAiredShow(server, 1);
  const second = await createAiredShow(server, 1);
  const third = await createAiredShow(server, 1);

  await mergeInto(server, first, second);
  await mergeInto(server, second, third);

  const ids = await resolveMergedIds(server.context.database, [first.id, first.episodes[0].id]);
  expect(ids).toEqual([third.id, third.episodes[0].id]);
});
