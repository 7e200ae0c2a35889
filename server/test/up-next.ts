import { buildMutation, buildWeeklyEpisodes, createFollowedItem } from './factories.js';
import { getIds } from './households.js';

/** `people` are those who watch; the default is `user` alone. */
export async function getUpNext(user, { people, ...query } = {}) {
  const memberIds = people && getIds(people).join();
  return (
    await user.api
      .get('/up-next')
      .query({ ...query, memberIds })
      .expect(200)
  ).body;
}

export async function listUpNextTitles(user, query = {}) {
  return (await getUpNext(user, query)).entries.map(({ item }) => item.title);
}

/** By default, the show has 3 aired episodes. */
export function createFollowedShow(user, title: string, options = {}) {
  const episodes = buildWeeklyEpisodes('2027-01-01', 3);
  return createFollowedItem(user, { category: 'tv', title, episodes, ...options });
}

export function createFollowedMovie(user, title: string, options = {}) {
  const releases = [{ type: 'theatrical', date: '2026-12-01' }];
  return createFollowedItem(user, { category: 'movie', title, releases, ...options });
}

export function hideItem(user, item, fields = {}) {
  return user.api.put(`/items/${item.id}/hidden`).send(buildMutation(user, fields)).expect(204);
}
