import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { findRows } from '../../../database/find-rows.js';
import type { Follow } from '../../../database/models/tracking.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { HttpError } from '../../../http/errors.js';
import { removeDuplicates } from '../../../lib/collections.js';
import { getFollowLimit } from '../../accounts/users/policy.js';
import { countFollows, getUser } from '../../accounts/users/queries.js';
import { findTarget, type CatalogTarget } from '../../catalog/storage/queries.js';

interface FollowWrite {
  userId: string;
  target: CatalogTarget;
  isFollowed: boolean;
  updatedAt: number;
}

export async function isFollowLimitReached(database: Database, userId: string): Promise<boolean> {
  const followLimit = getFollowLimit(await getUser(database, userId));
  return followLimit !== null && (await countFollows(database, userId)) >= followLimit;
}

/** The alert options start afresh. `isPrivate` stays, so the item's marks and love remain hidden. */
function getResetOptions(storedFollow: Follow, updatedAt: number): Partial<Follow> {
  return storedFollow.muteUpdatedAt <= updatedAt
    ? { isMuted: false, alertMode: 'episodes', muteUpdatedAt: updatedAt }
    : {};
}

/** Stores `write` unless a later one is stored. Returns whether `isFollowed` changed. */
export async function writeFollow({ database }: AppContext, write: FollowWrite): Promise<boolean> {
  const { userId, target, isFollowed, updatedAt } = write;
  const key = { userId, targetType: target.targetType, targetId: target.id };
  const storedFollow = await database.models.Follow.findOne({ where: key });
  if (!storedFollow && !(await findTarget(database, target, userId))) {
    throw new HttpError('not_found', `No ${target.targetType} has id ${target.id}`);
  }
  if (storedFollow && storedFollow.updatedAt > updatedAt) return false;

  if (storedFollow?.isFollowed === isFollowed) {
    await storedFollow.update({ updatedAt });
    return false;
  }
  if (isFollowed && (await isFollowLimitReached(database, userId))) {
    throw new HttpError('follow_limit_reached', 'followCount has reached the limit of plan "free"');
  }

  const fields = { isFollowed, followedAt: updatedAt, updatedAt };
  if (!storedFollow) {
    await database.models.Follow.create({ ...key, ...fields });
    return isFollowed;
  }
  await storedFollow.set({ ...getResetOptions(storedFollow, updatedAt), ...fields }).save();
  return true;
}

/**
 * Follows `targets`, which must exist, with one write. It skips those that are followed or have a
 * later write, and refuses those past the plan's limit.
 */
export async function followTargets(
  database: Database,
  { userId, updatedAt }: Pick<FollowWrite, 'userId' | 'updatedAt'>,
  targets: CatalogTarget[],
): Promise<Record<'followedIds' | 'refusedIds', string[]>> {
  const storedFollows = await findRows(database.models.Follow, {
    where: { userId, targetId: targets.map(({ id }) => id) },
  });
  const follows = removeDuplicates(targets, ({ id }) => id).flatMap(({ targetType, id }) => {
    const stored = storedFollows.find(({ targetId }) => targetId === id);
    if (stored && (stored.isFollowed || stored.updatedAt > updatedAt)) return [];
    const options = stored && { ...stored, ...getResetOptions(stored, updatedAt) };
    const key = { userId, targetType, targetId: id };
    return { ...options, ...key, isFollowed: true, followedAt: updatedAt, updatedAt };
  });
  const followLimit = getFollowLimit(await getUser(database, userId));
  const availableCount =
    followLimit === null
      ? Infinity
      : Math.max(followLimit - (await countFollows(database, userId)), 0);

  await upsertRows(database.models.Follow, follows.slice(0, availableCount));
  const ids = follows.map(({ targetId }) => targetId);
  return { followedIds: ids.slice(0, availableCount), refusedIds: ids.slice(availableCount) };
}

/**
 * Returns the row that holds the options of `target`. An item needs no follow of its own, because it
 * can alert through a creator.
 */
export async function ensureFollowRow(
  database: Database,
  userId: string,
  target: CatalogTarget,
): Promise<InstanceType<Database['models']['Follow']>> {
  const key = { userId, targetType: target.targetType, targetId: target.id };
  const follow = await database.models.Follow.findOne({ where: key });
  if (follow) return follow;
  if (target.targetType !== 'item' || !(await findTarget(database, target, userId))) {
    throw new HttpError(
      'not_found',
      `The user has never followed ${target.targetType} ${target.id}`,
    );
  }
  return database.models.Follow.create({ ...key, isFollowed: false, followedAt: 0, updatedAt: 0 });
}
