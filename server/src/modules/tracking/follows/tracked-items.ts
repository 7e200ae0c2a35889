import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { DAY_MS } from '../../../lib/time.js';
import type { AlertMode } from '../../../lib/user-enums.js';
import { getNearbyDistanceKm } from '../event-locations/policy.js';
import { getEventLocationsByUserId } from '../event-locations/queries.js';
import {
  selectCreatorWorks,
  selectFollowPaths,
  type FollowPath,
  type TrackedItemFilter,
  type Work,
} from './follows-sql.js';

export interface TrackedItem {
  userId: string;
  itemId: string;
  /** Whether the user follows the item itself. */
  isDirect: boolean;
  /** Whether the item itself is muted, or else every follow that leads to it. */
  isMuted: boolean;
  alertMode: AlertMode;
  /** The time of the earliest follow that leads to the item. */
  followedAt: number;
  /** The time of the earliest unmuted one; `Infinity` without one. */
  unmutedFollowedAt: number;
  /** When a show that only a creator leads to ends its first season; otherwise `Infinity`. */
  trackedUntil: number;
}

/** A creator's event concerns a user if it is nearby, and another work if it is in their language. */
async function filterRelevant<Path extends { userId: string; work: Work | null }>(
  database: Database,
  paths: Path[],
): Promise<Path[]> {
  const userIds = new Set(paths.filter(({ work }) => work).map(({ userId }) => userId));
  if (userIds.size === 0) return paths;

  const users = await database.models.User.findAll({
    attributes: ['id', 'plan', 'language'],
    where: { id: [...userIds] },
    raw: true,
  });
  const languagesByUserId = new Map(users.map(({ id, language }) => [id, language]));
  const locationsByUserId = await getEventLocationsByUserId(database, users);
  return paths.filter(({ userId, work }) => {
    if (!work) return true;
    return work.category === 'event'
      ? getNearbyDistanceKm(work, locationsByUserId.get(userId) ?? []) !== null
      : work.language === null || work.language === languagesByUserId.get(userId);
  });
}

function getEarliestFollowedAt(paths: FollowPath[]): number {
  return Math.min(...paths.map((path) => path.followedAt));
}

function getEndInstant({ work }: FollowPath): number {
  return work?.endDate ? Date.parse(work.endDate) + DAY_MS : Infinity;
}

function createTrackedItem(paths: [FollowPath, ...FollowPath[]]): TrackedItem {
  const directPath = paths.find((path) => !path.work);
  const followedPaths = paths.filter((path) => path.isFollowed);
  const unmutedPaths = followedPaths.filter((path) => !path.isMuted);
  return {
    userId: paths[0].userId,
    itemId: paths[0].itemId,
    isDirect: directPath?.isFollowed === 1,
    isMuted: directPath?.isMuted === 1 || unmutedPaths.length === 0,
    alertMode: directPath?.alertMode ?? 'episodes',
    followedAt: getEarliestFollowedAt(followedPaths),
    unmutedFollowedAt: getEarliestFollowedAt(unmutedPaths),
    trackedUntil: Math.max(...followedPaths.map(getEndInstant)),
  };
}

/**
 * A user tracks the items that they follow, and those listed works of the creators they follow that
 * concern them. Returns each once per user, in no order.
 */
export async function listTrackedItems(
  database: Database,
  userIds: string[],
  filter: TrackedItemFilter = {},
): Promise<TrackedItem[]> {
  const paths = await filterRelevant(database, await selectFollowPaths(database, userIds, filter));
  return [...groupBy(paths, (path) => path.userId).values()].flatMap((userPaths) =>
    [...groupBy(userPaths, (path) => path.itemId).values()]
      .filter((itemPaths) => itemPaths.some((path) => path.isFollowed))
      .map(createTrackedItem),
  );
}

/**
 * Returns the works that `userId` tracks by following each of `creatorIds`, or would track. It
 * omits those whose last release is before `minReleaseDate`, but never a show or an undated work.
 */
export async function listCreatorWorks(
  database: Database,
  userId: string,
  creatorIds: string[],
  minReleaseDate?: string,
): Promise<{ creatorId: string; itemId: string }[]> {
  if (creatorIds.length === 0) return [];
  const works = await selectCreatorWorks(database, creatorIds, minReleaseDate ?? null);
  return filterRelevant(
    database,
    works.map((work) => ({ ...work, userId })),
  );
}
