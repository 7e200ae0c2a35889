import type { Database } from '../../../database/database.js';
import type { FollowOptions, FollowTarget } from './schemas.js';
import { FOLLOW_COUNT_SQL } from './sql.js';

export function countFollows(database: Database, userId: string): Promise<number> {
  return database.selectJson(`SELECT ${FOLLOW_COUNT_SQL} AS json`, { userId });
}

export async function getFollowOptions(
  database: Database,
  userId: string,
  target: FollowTarget,
): Promise<FollowOptions> {
  const follow = await database.models.Follow.findOne({
    where: { userId, targetType: target.targetType, targetId: target.id },
  });
  if (!follow) return { isMuted: false, isPrivate: false };
  // An unfollowed row retains isMuted only for Undo.
  return { isMuted: follow.isFollowed && follow.isMuted, isPrivate: follow.isPrivate };
}
