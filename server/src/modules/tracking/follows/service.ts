import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import { getFollowLimit } from '../../accounts/users/policy.js';
import { getUser } from '../../accounts/users/queries.js';
import { countFollows } from './queries.js';
import type { FollowTarget } from './schemas.js';

interface FollowWrite {
  userId: string;
  target: FollowTarget;
  isFollowed: boolean;
  isUndo?: boolean;
  updatedAt: number;
}

async function assertTargetExists(
  { models }: Database,
  { targetType, id }: FollowTarget,
): Promise<void> {
  const where = { id };
  const rowCount = await (targetType === 'item'
    ? models.Item.count({ where })
    : models.Creator.count({ where }));
  if (rowCount === 0) throw new HttpError('not_found', `No ${targetType} has id ${id}`);
}

export async function isFollowLimitReached(database: Database, userId: string): Promise<boolean> {
  const followLimit = getFollowLimit(await getUser(database, userId));
  return followLimit !== null && (await countFollows(database, userId)) >= followLimit;
}

/** Stores `write` unless a later one is stored. Returns whether `isFollowed` changed. */
export async function writeFollow(
  { database, clock }: AppContext,
  write: FollowWrite,
): Promise<boolean> {
  const { userId, target, isFollowed, isUndo, updatedAt } = write;
  const key = { userId, targetType: target.targetType, targetId: target.id };
  const storedFollow = await database.models.Follow.findOne({ where: key });
  if (!storedFollow) await assertTargetExists(database, target);
  if (storedFollow && storedFollow.updatedAt > updatedAt) return false;

  if (storedFollow?.isFollowed === isFollowed) {
    await storedFollow.update({ updatedAt });
    return false;
  }
  if (isFollowed && (await isFollowLimitReached(database, userId))) {
    throw new HttpError('follow_limit_reached', 'followCount has reached the limit of plan "free"');
  }

  const fields = { isFollowed, followedAt: clock.getNow(), updatedAt };
  if (!storedFollow) {
    await database.models.Follow.create({ ...key, ...fields });
    return isFollowed;
  }
  // A new follow starts unmuted. isPrivate stays, so the title's marks and love remain hidden.
  if (isFollowed && !isUndo && storedFollow.muteUpdatedAt <= updatedAt) {
    storedFollow.set({ isMuted: false, muteUpdatedAt: updatedAt });
  }
  await storedFollow.set(fields).save();
  return true;
}
