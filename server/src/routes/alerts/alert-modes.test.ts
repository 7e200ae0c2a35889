import { describe, expect, it } from 'vitest';

import {
  answerWatchPrompt,
  collectPushesAt,
  createDeviceUser,
  listAlerts,
} from '../../../test/alerts.js';
import {
  buildMutation,
  buildWeeklyEpisodes,
  createCreator,
  createFollowedItem,
  createItem,
  followTarget,
} from '../../../test/factories.js';
import { getDetails, listBriefTitles } from '../../../test/stub-catalog.js';

const EPISODES = buildWeeklyEpisodes('2027-02-05', 3);

function setOptions(user, item, options) {
  return user.api.patch(`/follows/item/${item.id}`).send(buildMutation(user, options)).expect(204);
}

async function createShowFollower(alertMode, showOptions = { episodes: EPISODES }) {
  const user = await createDeviceUser();
  const show = await createFollowedItem(user, { category: 'tv', ...showOptions });
  await setOptions(user, show, { alertMode });
  return { ...user, show };
}

async function listBodies(user) {
  return (await listAlerts(user)).map(({ body }) => body);
}

it.each([
  ['premieres', { episodes: EPISODES }, ['Out today: Season 1 premiere']],
  [
    'premieres',
    { releases: [{ type: 'season', season: 2, date: '2027-02-05' }] },
    ['Out today: Season 2'],
  ],
  ['season_complete', { episodes: EPISODES }, ['Out today: S1 E3 · Season complete']],
  [
    'season_complete',
    { episodes: [{ airDate: '2027-02-05' }, { airDate: '2027-02-05' }] },
    ['Out today: Season 1, 2 episodes · Season complete'],
  ],
  ['season_complete', { episodes: buildWeeklyEpisodes('2027-02-05', 10) }, []],
  ['season_complete', { episodes: [...EPISODES, { airDate: null }] }, []],
  ['season_complete', { episodes: [{ airDate: '2027-02-05', laterEpisodeCount: 9 }] }, []],
])('lists only the releases of mode %s, and no prompt (%#)', async (alertMode, show, expected) => {
  expect(await listBodies(await createShowFollower(alertMode, show))).toEqual(expected);
});

it('names the modes of each alert, so that a device can change the mode offline', async () => {
  const alerts = await listAlerts(await createShowFollower('episodes'));

  expect(alerts.map(({ alertModes }) => alertModes.join())).toEqual([
    'episodes,premieres',
    'episodes',
    'episodes',
    'episodes',
    'episodes,season_complete',
    'episodes',
  ]);
});

it('cancels the repeat of a Not Yet in another mode', async () => {
  const user = await createShowFollower('episodes');
  await user.server.runJobsAt('2027-02-06T08:00:00Z');
  await answerWatchPrompt(user, user.show.episodes[0], { isWatched: false }).expect(204);

  await setOptions(user, user.show, { alertMode: 'premieres' });

  expect(await collectPushesAt(user, '2027-02-08T08:00:00Z')).toEqual([]);
});

it('keeps the mode over an earlier choice that arrives later', async () => {
  const user = await createShowFollower('premieres');

  await setOptions(user, user.show, {
    alertMode: 'season_complete',
    updatedAt: '2027-02-01T11:00:00Z',
  });

  expect((await getDetails(user, user.show)).alertMode).toBe('premieres');
});

it('keeps the mode through a mute', async () => {
  const user = await createShowFollower('premieres');

  await setOptions(user, user.show, { isMuted: true });
  await setOptions(user, user.show, { isMuted: false });

  expect(await listBodies(user)).toEqual(['Out today: Season 1 premiere']);
});

describe('the work of a followed creator', () => {
  async function createCreatorFollower(itemOptions) {
    const user = await createDeviceUser();
    const creator = await createCreator(user.server);
    await followTarget(user, creator).expect(204);
    const item = await createItem(user.server, {
      title: 'Tides',
      creators: [creator],
      ...itemOptions,
    });
    return { ...user, creator, item };
  }

  it('can be muted without a follow, and stays in the brief', async () => {
    const user = await createCreatorFollower({ date: '2027-02-12' });

    await setOptions(user, user.item, { isMuted: true });

    expect(await listBodies(user)).toEqual([]);
    expect(await getDetails(user, user.item)).toMatchObject({ isFollowed: false, isMuted: true });
    expect(await listBriefTitles(user)).toEqual(['Tides']);
  });

  it('leaves the brief with its creator although it is muted', async () => {
    const user = await createCreatorFollower({ date: '2027-02-12' });
    await setOptions(user, user.item, { isMuted: true });

    await followTarget(user, user.creator, { isFollowed: false });

    expect(await listBriefTitles(user)).toEqual([]);
  });

  it('takes a mode without a follow', async () => {
    const user = await createCreatorFollower({ category: 'tv', episodes: EPISODES });

    await setOptions(user, user.item, { alertMode: 'premieres' });

    expect(await listBodies(user)).toEqual(['Out today: Season 1 premiere']);
  });
});
