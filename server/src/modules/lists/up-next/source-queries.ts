import type { Database } from '../../../database/database.js';
import type { Category } from '../../../lib/catalog-enums.js';
import { groupBy } from '../../../lib/collections.js';
import { getLocalDateTime } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createHouseholdGrant } from '../../social/visibility/policy.js';
import { filterVisibleTargets } from '../../social/visibility/queries.js';
import type { ListedFollow } from '../../tracking/follows/queries.js';
import { listCreatorWorks } from '../../tracking/follows/tracked-items.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { getMarkKey, isUserAlone, type Audience } from './audience-queries.js';

/** Why an item can be in Up Next, whether or not it is out. */
export interface Source {
  itemId: string;
  category: Category;
  /** Whether the user follows it or its creator. */
  isTracked: boolean;
  /** For a work that only a creator brings, the day on which the user followed them. */
  minReleaseDate: string | undefined;
  isUnassigned: boolean;
  /** Whether managed users have a group of their own for it, and the user has none. */
  isForManagedUsers: boolean;
  /** The member ids of each visible watch group. */
  groups: string[][];
  coViewerIds: string[];
}

/** Returns, by the id of each work, the earliest day on which one of its creators was followed. */
async function getWorkFollowDates(
  database: Database,
  { userId, timeZone }: Viewer,
  creatorFollows: ListedFollow[],
): Promise<Map<string, string>> {
  const creators = creatorFollows
    .toSorted((left, right) => right.followedAt - left.followedAt)
    .map(({ targetId, followedAt }) => ({
      id: targetId,
      date: getLocalDateTime(followedAt, timeZone).date,
    }));
  const creatorIds = creators.map(({ id }) => id);
  const works = await listCreatorWorks(database, userId, creatorIds, creators.at(-1)?.date);
  const worksByCreatorId = groupBy(works, ({ creatorId }) => creatorId);
  // `creators` is newest first, and the last entry for a key wins.
  return new Map(
    creators.flatMap(({ id, date }) =>
      (worksByCreatorId.get(id) ?? []).map(({ itemId }) => [itemId, date] as const),
    ),
  );
}

/** Returns the targets of those `follows` that the household can see. The user alone needs none. */
async function getSharedTargetIds(
  database: Database,
  userId: string,
  { followerIds, follows, outsideItems }: Audience,
): Promise<Set<string>> {
  if (isUserAlone(userId, followerIds)) return new Set();
  const grants = followerIds.map(createHouseholdGrant);
  const outsideKeys = new Set(outsideItems.map((item) => getMarkKey(item.userId, item.itemId)));
  const visibleFollows = await filterVisibleTargets(
    database,
    grants,
    follows.filter((follow) => !outsideKeys.has(getMarkKey(follow.userId, follow.targetId))),
  );
  return new Set(visibleFollows.map(({ targetId }) => targetId));
}

async function getCategoriesByItemId(
  database: Database,
  follows: ListedFollow[],
  itemIds: string[],
): Promise<Map<string, Category>> {
  const categories = new Map(follows.map(({ targetId, category }) => [targetId, category]));
  const unfollowedIds = itemIds.filter((id) => !categories.has(id));
  for (const { id, category } of await listItemLabels(database, unfollowedIds)) {
    categories.set(id, category);
  }
  return categories;
}

export async function listSources(
  database: Database,
  viewer: Viewer,
  audience: Audience,
): Promise<Source[]> {
  const { userId } = viewer;
  const { follows } = audience;
  const ownFollows = groupBy(
    follows.filter((follow) => follow.userId === userId),
    ({ targetType }) => targetType,
  );
  const [workFollowDates, sharedIds] = await Promise.all([
    getWorkFollowDates(database, viewer, ownFollows.get('creator') ?? []),
    getSharedTargetIds(database, userId, audience),
  ]);
  const itemFollows = new Map(ownFollows.get('item')?.map((follow) => [follow.targetId, follow]));
  const groupsByItemId = groupBy(audience.groups, ({ itemId }) => itemId);
  const itemIds = [
    ...new Set([
      ...itemFollows.keys(),
      ...workFollowDates.keys(),
      ...groupsByItemId.keys(),
      ...sharedIds,
    ]),
  ];
  const categories = await getCategoriesByItemId(database, follows, itemIds);
  const isManagedGroup = (memberIds: string[]): boolean =>
    memberIds.every((id) => audience.managedUserIds.includes(id));

  return itemIds.flatMap((itemId) => {
    const category = categories.get(itemId);
    if (!category || category === 'event') return [];
    const follow = itemFollows.get(itemId);
    const groups = groupsByItemId.get(itemId)?.map(({ memberIds }) => memberIds) ?? [];
    const ownGroup = groups.find((ids) => ids.includes(userId)) ?? [];
    return {
      itemId,
      category,
      isTracked: follow !== undefined || workFollowDates.has(itemId),
      minReleaseDate: follow ? undefined : workFollowDates.get(itemId),
      isUnassigned: sharedIds.has(itemId) && groups.length === 0,
      isForManagedUsers: ownGroup.length === 0 && groups.some(isManagedGroup),
      groups,
      // A private follower shares no marks with their group.
      coViewerIds: follow?.isPrivate ? [] : ownGroup.filter((id) => id !== userId),
    };
  });
}
