import type { Database } from '../../../database/database.js';
import type { Friendship } from '../../../database/models/friends.js';
import { filterFinished } from '../../tracking/progress/queries.js';
import { isVisible, type Grant } from './policy.js';
import {
  selectTargetStates,
  type SharedTarget,
  type TargetState,
  type UserTarget,
} from './target-sql.js';

/** Returns the friendships in which a friend shares any category with `viewerId`. */
export async function listFriendGrants(
  database: Database,
  viewerId: string,
): Promise<Friendship[]> {
  const friendships = await database.models.Friendship.findAll({ where: { viewerId } });
  return friendships.map((row) => row.get()).filter(({ categories }) => categories.length > 0);
}

/** Returns those of `targets` that their user has finished. */
export async function getFinishedTargets(
  database: Database,
  targets: UserTarget[],
): Promise<Set<UserTarget>> {
  const pairs = targets.map((target) => ({
    userId: target.userId,
    itemId: target.targetId,
    target,
  }));
  return new Set((await filterFinished(database, pairs)).map(({ target }) => target));
}

/** Keeps the `targets` that the grant of their user makes visible. A user without one shares nothing. */
export async function filterVisibleTargets<Target extends SharedTarget>(
  database: Database,
  grants: Grant[],
  targets: Target[],
): Promise<Target[]> {
  const grantsByOwnerId = new Map(grants.map((grant) => [grant.ownerId, grant]));
  const isVisibleWhen = (isFinished: boolean, { userId, category, isPrivate }: Target): boolean => {
    const grant = grantsByOwnerId.get(userId);
    return grant !== undefined && isVisible(grant, { category, isPrivate, isFinished });
  };
  // Progress is costly to read, so it is read only where it changes the result.
  const finishedTargets = await getFinishedTargets(
    database,
    targets.filter((target) => isVisibleWhen(true, target) !== isVisibleWhen(false, target)),
  );
  return targets.filter((target) => isVisibleWhen(finishedTargets.has(target), target));
}

/** Returns the visible ones of `pairs`, in order, each with the user's state of the target. */
export async function listVisibleTargets<Pair extends UserTarget>(
  database: Database,
  grants: Grant[],
  pairs: Pair[],
): Promise<(Pair & TargetState)[]> {
  return filterVisibleTargets(database, grants, await selectTargetStates(database, pairs));
}
