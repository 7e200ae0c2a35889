import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { undoMutation } from '../../../test/factories.js';
import { buildEpisodes, buildItem, startFollowing } from '../../../test/stub-catalog.js';

/** Follows a show with five past seasons of 200 episodes and a sixth that is still to come. */
async function followLongShow() {
  const episodes = [
    ...[1, 2, 3, 4, 5].flatMap((season) =>
      buildEpisodes(`${1990 + season * 4}-01-01`, 200, season),
    ),
    ...buildEpisodes('2099-01-01', 1, 6),
  ];
  const { user, target } = await startFollowing([buildItem('tv', 'Ashby Wharf', { episodes })]);
  const path = `/items/${target.id}`;
  return {
    user,
    getShow: async (query = {}) => (await user.api.get(path).query(query).expect(200)).body,
    putMarks: (fields) =>
      user.api.put(`${path}/episode-marks`).send({
        mutationId: randomUUID(),
        updatedAt: '2099-01-01T00:00:00Z',
        episodeIds: [],
        isDone: true,
        ...fields,
      }),
  };
}

function listSeasons(rows) {
  return [...new Set(rows.map(({ season }) => season))];
}

it('lists the nearest, the requested and the coming seasons, and counts the others', async () => {
  const { getShow } = await followLongShow();

  const show = await getShow({ season: 4 });

  expect(listSeasons(show.episodes)).toEqual([1, 2, 4, 6]);
  expect(show.omittedSeasons).toMatchObject([
    { season: 3, airedCount: 200, watchedCount: 0, nextEpisode: { season: 3, number: 1 } },
    { season: 5 },
  ]);
  expect(show.progress.airedCount).toBe(1000);
});

it('marks whole seasons, and then lists those around the next episode', async () => {
  const { getShow, putMarks } = await followLongShow();

  await putMarks({ seasons: [1, 2, 3] }).expect(204);

  const show = await getShow();
  expect(show.progress).toMatchObject({ watchedCount: 600, nextEpisode: { season: 4 } });
  expect(listSeasons(show.episodes)).toEqual([4, 5, 6]);
  expect(show.omittedSeasons[0]).toMatchObject({ watchedCount: 200, nextEpisode: null });
});

it('keeps an earlier mark when a season mark is undone', async () => {
  const { user, getShow, putMarks } = await followLongShow();
  const mutationId = randomUUID();
  await putMarks({ episodeIds: [(await getShow()).episodes[0].id] }).expect(204);
  await putMarks({ mutationId, seasons: [1] }).expect(204);

  await undoMutation(user, mutationId);

  expect((await getShow()).progress.watchedCount).toBe(1);
});

it('rejects a mark without episodes or seasons', async () => {
  const { putMarks } = await followLongShow();

  expect((await putMarks({ seasons: [] })).body.code).toBe('invalid_request');
});
