import { describe, expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createFollowedItem,
  createShow,
  createUser,
  followTarget,
  markEpisodes,
} from '../../../test/factories.js';
import { getProgress } from '../../../test/households.js';
import { loveItem, markItem } from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';

async function followShow(episodes, attributes = {}) {
  const user = await createUser(await startTestServer({ now: '2027-02-01T12:00:00Z' }));
  return {
    user,
    show: await createFollowedItem(user, { category: 'tv', episodes, ...attributes }),
  };
}

describe('episode marks', () => {
  const airedEpisodes = buildWeeklyEpisodes('2026-09-01', 10);

  it('counts specials on neither side', async () => {
    const specials = Array(3).fill({ number: null, airDate: '2026-12-25' });
    const { user, show } = await followShow([...airedEpisodes, ...specials]);

    await markEpisodes(user, show.episodes.slice(2)).expect(204);

    expect(await getProgress(user, show)).toMatchObject({ watchedCount: 8, airedCount: 10 });
  });

  it('names the first unwatched episode as the next one', async () => {
    const { user, show } = await followShow(airedEpisodes);

    await markEpisodes(user, [show.episodes[0], show.episodes[2]]);

    expect((await getProgress(user, show)).nextEpisode).toMatchObject({ season: 1, number: 2 });
  });

  it('accepts a mark on the air day and counts it from the air instant', async () => {
    const { user, show } = await followShow([
      { airDate: '2027-02-01', airsAt: '2027-02-01T21:00:00Z' },
    ]);
    await markEpisodes(user, show.episodes).expect(204);
    const progressBeforeAiring = await getProgress(user, show);

    user.server.setNow('2027-02-01T21:00:00Z');

    expect(progressBeforeAiring).toMatchObject({ watchedCount: 0, airedCount: 0 });
    expect(await getProgress(user, show)).toMatchObject({ watchedCount: 1, airedCount: 1 });
  });

  it('refuses a mark before the air day', async () => {
    const { user, show } = await followShow([{ airDate: '2027-02-02' }]);

    const response = await markEpisodes(user, show.episodes);

    expect(response.body.code).toBe('episode_not_aired');
  });

  it('skips an unaired episode in a bulk mark', async () => {
    const { user, show } = await followShow([{ airDate: '2027-02-01' }, { airDate: '2027-02-02' }]);

    await markEpisodes(user, show.episodes).expect(204);

    user.server.setNow('2027-02-02T12:00:00Z');
    expect(await getProgress(user, show)).toMatchObject({ watchedCount: 1, airedCount: 2 });
  });

  it('refuses an episode of another show', async () => {
    const { user, show } = await followShow(airedEpisodes);
    const otherShow = await createShow(user.server, airedEpisodes);

    const response = await markEpisodes(user, [show.episodes[0], otherShow.episodes[0]]);

    expect(response.body.code).toBe('not_found');
  });

  it('keeps a mark over an earlier unmark that arrives later', async () => {
    const { user, show } = await followShow(airedEpisodes);

    await markEpisodes(user, show.episodes, { updatedAt: '2027-02-01T11:00:00Z' });
    await markEpisodes(user, show.episodes, { isDone: false, updatedAt: '2027-02-01T10:00:00Z' });

    expect((await getProgress(user, show)).watchedCount).toBe(10);
  });

  it('keeps marks after an unfollow', async () => {
    const { user, show } = await followShow(airedEpisodes);
    await markEpisodes(user, show.episodes);

    await followTarget(user, show, { isFollowed: false });

    expect((await getProgress(user, show)).watchedCount).toBe(10);
  });

  it.each([
    ['ended', true],
    ['active', false],
  ])('gives a fully watched %s show isFinished %s', async (lifecycle, expected) => {
    const { user, show } = await followShow(airedEpisodes, { lifecycle });

    await markEpisodes(user, show.episodes);

    expect((await getProgress(user, show)).isFinished).toBe(expected);
  });
});

it('resolves done and loved independently', async () => {
  const user = await createUser(await startTestServer());
  const book = await createFollowedItem(user, { date: '2026' });

  await markItem(user, book);
  await loveItem(user, book, { updatedAt: '2027-01-01T00:00:00Z' });

  expect(await getProgress(user, book)).toMatchObject({ isFinished: true, isLoved: true });
});

it('keeps a love over an earlier removal that arrives later', async () => {
  const user = await createUser(await startTestServer());
  const book = await createFollowedItem(user, { date: '2026' });

  await loveItem(user, book, { updatedAt: '2027-02-01T11:00:00Z' });
  await loveItem(user, book, { isLoved: false, updatedAt: '2027-02-01T10:00:00Z' });

  expect((await getProgress(user, book)).isLoved).toBe(true);
});

/** Returns a user who has marked the first two of a show's four old episodes. */
async function markHalfOfShow() {
  const { user, show } = await followShow(buildWeeklyEpisodes('2026-09-01', 4));
  await markEpisodes(user, show.episodes.slice(0, 2)).expect(204);
  return { user, show, database: user.server.context.database };
}

function runStatement(database, sql) {
  return database.runWriteTransaction(() => database.executeStatement(sql));
}

describe('progress after a catalog change', () => {
  it.each([
    ['deleted', 'deleted_at = 1'],
    ['postponed', `air_date = '2027-06-01'`],
    ['postponed by its air time', `airs_at = ${Date.parse('2027-06-01')}`],
    ['undated', 'air_date = NULL'],
    ['special', 'number = NULL'],
  ])('skips an old episode that is now %s', async (_state, assignmentSql) => {
    const { user, show, database } = await markHalfOfShow();

    await runStatement(database, `UPDATE episodes SET ${assignmentSql} WHERE number = 3`);

    expect(await getProgress(user, show)).toMatchObject({
      airedCount: 3,
      nextEpisode: { number: 4 },
    });
  });

  it('reorders an old episode that moves to a later season', async () => {
    const { user, show, database } = await markHalfOfShow();

    await runStatement(database, 'UPDATE episodes SET season = 2 WHERE number = 3');

    expect((await getProgress(user, show)).nextEpisode).toMatchObject({ season: 1, number: 4 });
  });
});
