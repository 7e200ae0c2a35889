import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { filterManagedUserIds } from '../../accounts/users/queries.js';
import type { UserItem } from '../../tracking/progress/progress-sql.js';
import { listGroupMembers } from './queries.js';

function getKey({ userId, itemId }: UserItem): string {
  return `${userId}/${itemId}`;
}

/** Returns the key of each user and item for which their household has a group of only managed users. */
async function getManagedGroupKeys(database: Database, userIds: string[]): Promise<Set<string>> {
  const memberships = await database.models.HouseholdMember.findAll({
    where: { userId: userIds },
    include: 'peers',
  });
  const pairs = memberships.flatMap(({ userId, peers }) =>
    peers.map((peer) => ({ userId, peerId: peer.userId })),
  );
  const pairsByPeerId = groupBy(pairs, ({ peerId }) => peerId);
  const managedIds = new Set(await filterManagedUserIds(database, [...pairsByPeerId.keys()]));
  if (managedIds.size === 0) return new Set();

  const members = await listGroupMembers(database, { userId: [...managedIds] });
  const keys = [...groupBy(members, ({ groupId }) => groupId).values()]
    .filter((group) => group.every(({ userId }) => managedIds.has(userId)))
    .flatMap(([{ userId: managedId, itemId }]) =>
      (pairsByPeerId.get(managedId) ?? []).map(({ userId }) => getKey({ userId, itemId })),
    );
  return new Set(keys);
}

/**
 * Keeps the `shows` that their user follows only for the household's managed users: these have a
 * group of their own, and the user has neither a group nor a mark.
 */
export async function filterFollowedForOthers<Show extends UserItem>(
  database: Database,
  shows: Show[],
): Promise<Show[]> {
  if (shows.length === 0) return [];
  const userIds = [...new Set(shows.map(({ userId }) => userId))];
  const managedGroupKeys = await getManagedGroupKeys(database, userIds);
  const candidates = shows.filter((show) => managedGroupKeys.has(getKey(show)));
  if (candidates.length === 0) return [];

  const { EpisodeMark, ViewingGroupMember } = database.models;
  const attributes = ['userId', 'itemId'];
  const where = {
    userId: candidates.map(({ userId }) => userId),
    itemId: candidates.map(({ itemId }) => itemId),
  };
  const watchedShows = [
    ...(await ViewingGroupMember.findAll({ attributes, where })),
    ...(await EpisodeMark.findAll({
      attributes,
      where: { ...where, isDone: true },
      group: attributes,
    })),
  ];
  const watchedKeys = new Set(watchedShows.map(getKey));
  return candidates.filter((show) => !watchedKeys.has(getKey(show)));
}
