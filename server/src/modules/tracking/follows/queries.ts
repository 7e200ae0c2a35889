import type { Database } from '../../../database/database.js';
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
