import type { Database } from '../../../database/database.js';
import type { Follow } from '../../../database/models/tracking.js';
import type { Category, CreatorKind, TargetType } from '../../../lib/catalog-enums.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import { selectFollowRows } from './follows-sql.js';
import type { FollowOptions } from './schemas.js';

/** The category in which a creator is listed and shared. */
export const CATEGORY_BY_CREATOR_KIND: Record<CreatorKind, Category> = {
  author: 'book',
  artist: 'music',
  performer: 'event',
};

export interface ListedFollow extends Pick<
  Follow,
  'userId' | 'targetType' | 'targetId' | 'isMuted' | 'isPrivate' | 'followedAt'
> {
  category: Category;
}

/** Returns the current follows of `userIds`, in no order. */
export async function listFollows(database: Database, userIds: string[]): Promise<ListedFollow[]> {
  const rows = await selectFollowRows(database, userIds, CATEGORY_BY_CREATOR_KIND);
  return rows.map(([userId, targetType, targetId, category, isMuted, isPrivate, followedAt]) => ({
    userId,
    targetType,
    targetId,
    category,
    isMuted: isMuted === 1,
    isPrivate: isPrivate === 1,
    followedAt,
  }));
}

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
  if (!follow) return { isMuted: false, isPrivate: false };
  // An unfollowed row retains isMuted only for Undo.
  return { isMuted: follow.isFollowed && follow.isMuted, isPrivate: follow.isPrivate };
}
