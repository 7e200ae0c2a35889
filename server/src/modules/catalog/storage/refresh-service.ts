import type { Database } from '../../../database/database.js';
import { findTarget, type CatalogTarget } from './queries.js';

/** Has the refresh job schedule `targetIds`, none of which may be a custom item's. */
export async function insertRefreshTargets(
  { models }: Database,
  targetIds: string[],
): Promise<void> {
  const rows = targetIds.map((targetId) => ({ targetId }));
  await models.RefreshTarget.bulkCreate(rows, { ignoreDuplicates: true });
}

/**
 * Has the refresh job schedule `target`, unless it is a custom item. Call it in the transaction that
 * follows or pins it.
 */
export async function addToRefreshSchedule(
  database: Database,
  target: CatalogTarget,
): Promise<void> {
  if (await findTarget(database, target)) await insertRefreshTargets(database, [target.id]);
}
