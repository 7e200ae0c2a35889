import type { Database } from '../../../database/database.js';
import type { ViewingGroupMember } from '../../../database/models/households.js';
import { MAX_GROUP_SIZE } from './policy.js';
import { canPairAll } from './queries.js';

/** Whether `member` has done since `instant` what takes a user out of a group. */
async function hasOptedOut(
  { models }: Database,
  { userId, itemId }: ViewingGroupMember,
  instant: number,
): Promise<boolean> {
  const follow = await models.Follow.findOne({
    where: { userId, targetType: 'item', targetId: itemId },
  });
  if (!follow) return false;
  return (
    (!follow.isFollowed && follow.updatedAt >= instant) ||
    (follow.isPrivate && follow.privacyUpdatedAt >= instant)
  );
}

/** Whether the stored `member`, who was taken out of their group at `leftAt`, may be in it again. */
export async function canRejoinGroup(
  database: Database,
  member: ViewingGroupMember,
  leftAt: number,
): Promise<boolean> {
  const { groupId, kind, userId } = member;
  const members = await database.models.ViewingGroupMember.findAll({ where: { groupId } });
  const memberIds = members.map((row) => row.userId);
  return (
    memberIds.length <= MAX_GROUP_SIZE &&
    (await canPairAll(database, kind, [userId], memberIds)) &&
    !(await hasOptedOut(database, member, leftAt))
  );
}
