import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import type { Membership } from '../../social/households/queries.js';
import { listGroupMembers } from '../../social/viewing-groups/queries.js';
import { createHouseholdGrant } from '../../social/visibility/policy.js';
import { filterVisibleTargets } from '../../social/visibility/queries.js';
import { listFollows, type ListedFollow } from '../../tracking/follows/queries.js';

/** Returns the follows of shows and movies by `userId`, and those by `memberIds` that they may see. */
async function listVisibleFollows(
  database: Database,
  userId: string,
  memberIds: string[],
): Promise<ListedFollow[]> {
  const follows = (await listFollows(database, memberIds)).filter(
    ({ targetType, category }) =>
      targetType === 'item' && (category === 'tv' || category === 'movie'),
  );
  const grants = memberIds.filter((id) => id !== userId).map(createHouseholdGrant);
  return [
    ...follows.filter((follow) => follow.userId === userId),
    ...(await filterVisibleTargets(database, grants, follows)),
  ];
}

/**
 * Returns who in the household watches each followed show and movie: its watch groups, or else its
 * followers. Another member's group with an outside friend is left out.
 */
export async function getViewerIdsByItemId(
  database: Database,
  userId: string,
  membership: Membership | null,
): Promise<Map<string, string[]>> {
  const {
    memberIds = [userId],
    visibleMemberIds = [userId],
    managedUserIds = [],
  } = membership ?? {};
  const [follows, groupMembers] = await Promise.all([
    listVisibleFollows(database, userId, visibleMemberIds),
    listGroupMembers(database, { userId: visibleMemberIds, kind: 'watch' }),
  ]);
  const outsideGroupIds = new Set(
    groupMembers
      .filter((member) => !memberIds.includes(member.userId))
      .map(({ groupId }) => groupId),
  );
  const membersByItemId = groupBy(groupMembers, ({ itemId }) => itemId);

  const viewerIdsByItemId = new Map<string, string[]>();
  for (const [itemId, itemFollows] of groupBy(follows, ({ targetId }) => targetId)) {
    const groupIdsByUserId = new Map(
      membersByItemId.get(itemId)?.map((member) => [member.userId, member.groupId]),
    );
    const followerIds = itemFollows
      .map((follow) => follow.userId)
      .filter((id) => id === userId || !outsideGroupIds.has(groupIdsByUserId.get(id) ?? ''));
    if (followerIds.length === 0) continue;

    const assignedIds = [...groupIdsByUserId.keys()].filter(
      (id) => followerIds.includes(id) || managedUserIds.includes(id),
    );
    viewerIdsByItemId.set(itemId, assignedIds.length > 0 ? assignedIds : followerIds);
  }
  return viewerIdsByItemId;
}
