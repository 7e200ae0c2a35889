import type { Database } from '../../../database/database.js';
import { findTarget, type CatalogTarget } from './queries.js';

/**
 * Has the refresh job schedule `target`, unless it is a custom item. Call it in the transaction that
 * follows or pins it.
 */
export async function addToRefreshSchedule(
  database: Database,
  target: CatalogTarget,
): Promise<void> {
  if (!(await findTarget(database, target))) return;
  await database.models.RefreshTarget.bulkCreate([{ targetId: target.id }], {
    ignoreDuplicates: true,
  });
}
