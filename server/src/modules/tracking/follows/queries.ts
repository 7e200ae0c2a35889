import type { Database } from '../../../database/database.js';
import type { Follow } from '../../../database/models/tracking.js';
import type { TargetType } from '../../../lib/catalog-enums.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import type { FollowOptions } from './schemas.js';

export { listFollows, type ListedFollow } from './follows-sql.js';

/** Returns those of `targetIds` that `userId` follows. */
export async function getFollowedIds(
  database: Database,
  userId: string,
  targetType: TargetType,
  targetIds: string[],
): Promise<Set<string>> {
  if (targetIds.length === 0) return new Set();
  const follows = await database.models.Follow.findAll({
    attributes: ['targetId'],
    where: { userId, targetType, targetId: targetIds, isFollowed: true },
    raw: true,
  });
  return new Set(follows.map((follow) => follow.targetId));
}

/** Returns the private follows of `itemIds` by `userIds`. Privacy outlasts an unfollow. */
export function listPrivateFollows(
  { models }: Database,
  userIds: string[],
  itemIds: string[],
): Promise<Follow[]> {
  return models.Follow.findAll({
    where: { userId: userIds, targetType: 'item', targetId: itemIds, isPrivate: true },
  });
}

export async function getFollowOptions(
  database: Database,
  userId: string,
  target: CatalogTarget,
): Promise<FollowOptions> {
  const follow = await database.models.Follow.findOne({
    where: { userId, targetType: target.targetType, targetId: target.id },
  });
  if (!follow) return { isMuted: false, isPrivate: false, alertMode: 'episodes' };
  return { isMuted: follow.isMuted, isPrivate: follow.isPrivate, alertMode: follow.alertMode };
}
