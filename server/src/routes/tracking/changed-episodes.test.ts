import { describe, expect, it } from 'vitest';

import {
  buildWeeklyEpisodes,
  createFollowedItem,
  createShow,
  createUser,
  insertRows,
  markEpisodes,
} from '../../../test/factories.js';
import { getProgress, setWatchGroup, startWithHousehold } from '../../../test/households.js';
import { startTestServer } from '../../../test/test-server.js';
import { mergeTargets } from '../../modules/catalog/storage/merge-service.js';

const TODAY = '2027-02-01';
const NOW = `${TODAY}T12:00:00Z`;

/** Returns a user who has marked the first two of a show's four old episodes. */
async function markHalfOfShow() {
  const user = await createUser(await startTestServer({ now: NOW }));
  const episodes = buildWeeklyEpisodes('2026-09-01', 4);
  const show = await createFollowedItem(user, { category: 'tv', episodes });
  await markEpisodes(user, show.episodes.slice(0, 2)).expect(204);
  return { user, show, database: user.server.context.database };
}

function runStatement(database, sql) {
  return database.runWriteTransaction(() => database.executeStatement(sql));
}

describe('progress after a catalog change', () => {
  it('counts an added old episode', async () => {
    const { user, show } = await markHalfOfShow();

    await insertRows(user.server, 'Episode', [
      { ...show.episodes[0], id: undefined, providerId: 'new', number: 0 },
    ]);

    expect(await getProgress(user, show)).toMatchObject({
      airedCount: 5,
      nextEpisode: { number: 0 },
    });
  });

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

  it('counts an undated episode that gets an old date', async () => {
    const { user, show, database } = await markHalfOfShow();
    await insertRows(user.server, 'Episode', [
      { itemId: show.id, providerId: 'new', season: 1, number: 5, title: 'New' },
    ]);

    await runStatement(database, `UPDATE episodes SET air_date = '2026-10-01' WHERE number = 5`);

    expect((await getProgress(user, show)).airedCount).toBe(5);
  });

  it('reorders an old episode that moves to a later season', async () => {
    const { user, show, database } = await markHalfOfShow();

    await runStatement(database, 'UPDATE episodes SET season = 2 WHERE number = 3');

    expect((await getProgress(user, show)).nextEpisode).toMatchObject({ season: 1, number: 4 });
  });

  it('counts an episode once it airs, if its air time is long after its air date', async () => {
    const user = await createUser(await startTestServer({ now: NOW }));
    const show = await createShow(user.server, [
      { airDate: '2026-09-01' },
      { airDate: '2026-09-08', airsAt: '2027-02-10T20:00:00Z' },
    ]);
    await markEpisodes(user, show.episodes.slice(0, 1)).expect(204);

    user.server.setNow('2027-02-11T12:00:00Z');

    expect((await getProgress(user, show)).airedCount).toBe(2);
  });

  it('counts the episodes of the survivor of a merge', async () => {
    const { user, show, database } = await markHalfOfShow();
    const survivor = await createShow(user.server, buildWeeklyEpisodes('2026-09-01', 6));

    await database.runWriteTransaction(() => mergeTargets(database, show.id, survivor.id));

    expect(await getProgress(user, survivor)).toMatchObject({ airedCount: 6, watchedCount: 2 });
  });

  it('counts the episodes of the survivor for a co-viewer who has no marks', async () => {
    const { server, maya, sam, show: survivor } = await startWithHousehold();
    const { database } = server.context;
    const duplicate = await createShow(server, [{ airDate: TODAY }]);
    await setWatchGroup(maya, duplicate, [maya, sam]).expect(204);
    await markEpisodes(maya, duplicate.episodes, { isDone: false }).expect(204);

    await database.runWriteTransaction(() => mergeTargets(database, duplicate.id, survivor.id));

    expect((await getProgress(sam, survivor)).airedCount).toBe(3);
  });
});
