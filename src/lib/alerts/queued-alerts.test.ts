import { QueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/lib/api/query-keys';
import { createFollowMutation, createUndoMutation } from '@/lib/offline/mutations';
import { getItemQueryKey } from '@/lib/offline/queries';

import { createUser } from '../../../test/support/factories/accounts';
import { createAlert } from '../../../test/support/factories/alerts';
import {
  createCreator,
  createEpisode,
  createNearbyEvent,
  createShow,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import { getLocalDate, START_INSTANT } from '../../../test/support/start-time';
import { addQueuedAlerts } from './queued-alerts';

const SHOW = createShow('Whiteout', [createEpisode(2, 1, 1), createEpisode(2, 2, 8)]);
const MOVIE = createUpcomingMovie('Perihelion', 3);
const PREMIERE_ALERT = [getLocalDate(1), 'Out today: Season 2 premiere'];
const EPISODE_ALERT = [getLocalDate(8), 'Out today: S2 E2'];

function listAlerts(mutations, cachedResponses = [], serverAlerts = [], user = createUser()) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const [queryKey, data] of cachedResponses) queryClient.setQueryData(queryKey, data);
  const source = { queryClient, mutations, user };
  return addQueuedAlerts(serverAlerts, source, START_INSTANT);
}

function createOptionsMutation(options) {
  return { kind: 'follow_options', targetId: SHOW.id, targetType: 'item', options };
}

it.each([
  ['a follow', {}, createFollowMutation(SHOW, true), [PREMIERE_ALERT, EPISODE_ALERT]],
  [
    'an unmute for premieres',
    { isFollowed: true, isMuted: true },
    createOptionsMutation({ isMuted: false, alertMode: 'premieres' }),
    [PREMIERE_ALERT],
  ],
  [
    'the Undo of an unfollow',
    { isFollowed: true },
    createUndoMutation(createFollowMutation(SHOW, false), 'id'),
    [PREMIERE_ALERT, EPISODE_ALERT],
  ],
  ['a mute', { isFollowed: true }, createOptionsMutation({ isMuted: true }), []],
])('alerts for the cached episodes after %s', (_description, state, mutation, expectedAlerts) => {
  const alerts = listAlerts([mutation], [[getItemQueryKey(SHOW.id), { ...SHOW, ...state }]]);

  expect(alerts.map(({ localDate, body }) => [localDate, body])).toEqual(expectedAlerts);
});

it('names the kind of date of a movie that is known only from its follow', () => {
  expect(listAlerts([createFollowMutation(MOVIE, true)])).toMatchObject([
    { itemId: MOVIE.id, localDate: getLocalDate(3), body: 'Out today: In cinemas' },
  ]);
});

it('alerts only for custom items in a category whose dates the user has restricted', () => {
  const customMovie = createUpcomingMovie('Custom', 5, { customItem: { isSearchEnabled: true } });
  const follows = [MOVIE, customMovie, SHOW].map((item) => createFollowMutation(item, true));

  const alerts = listAlerts(follows, [], [], createUser({ restrictedCategories: ['movie'] }));

  expect(alerts.map(({ title }) => title)).toEqual(['Custom', 'Whiteout']);
});

it('alerts for the catalog item of an accepted match', () => {
  const answer = {
    kind: 'custom_item_match_answer',
    customSummary: createUpcomingMovie('Custom', 5, { isFollowed: true }),
    catalogSummary: MOVIE,
    isAccepted: true,
  };

  expect(listAlerts([answer])).toMatchObject([{ itemId: MOVIE.id }]);
});

it('alerts for the works and nearby events of a creator, unless they are canceled', () => {
  const creator = createCreator('Kofi Ansah', {
    upcomingWorks: [MOVIE],
    nearbyEvents: [createNearbyEvent('Live'), createNearbyEvent('Off', { lifecycle: 'canceled' })],
  });
  const cachedCreator = [[...QUERY_KEYS.creator, creator.id], { pages: [creator] }];

  expect(listAlerts([createFollowMutation(creator, true)], [cachedCreator])).toMatchObject([
    { title: 'Perihelion', followedTargetIds: [creator.id] },
    { title: 'Live', followedTargetIds: [creator.id] },
  ]);
});

it('adds nothing on a day for which the server has listed the item', () => {
  const serverAlerts = [createAlert('release', SHOW, 1)];

  expect(listAlerts([createFollowMutation(SHOW, true)], [], serverAlerts)).toEqual(serverAlerts);
});
