import type { Database } from '../../../database/database.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { findTarget, type CatalogTarget } from './queries.js';

/** Has the refresh job schedule `targetIds` anew. None of them may be a custom item's. */
export async function upsertRefreshTargets(
  { models }: Database,
  targetIds: string[],
): Promise<void> {
  const rows = targetIds.map((targetId) => ({ targetId, providerNames: '' }));
  await upsertRows(models.RefreshTarget, rows);
}

/**
 * Has the refresh job schedule `target`, unless it is a custom item. Call it in the transaction that
 * follows or pins it.
 */
export async function addToRefreshSchedule(
  database: Database,
  target: CatalogTarget,
): Promise<void> {
  if (await findTarget(database, target)) await upsertRefreshTargets(database, [target.id]);
}

/** Has the refresh job schedule anew the items that `userId` follows. */
export async function rescheduleFollowedItems({ models }: Database, userId: string): Promise<void> {
  const follows = await models.Follow.findAll({
    attributes: ['targetId'],
    where: { userId, targetType: 'item', isFollowed: true },
    raw: true,
  });
  const where = { targetId: follows.map(({ targetId }) => targetId) };
  await models.RefreshTarget.update({ providerNames: '' }, { where });
}
