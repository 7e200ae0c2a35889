import type { Database } from '../../../database/database.js';
import type { CatalogTarget } from './queries.js';

/** Has the refresh job schedule `target`. Call it in the transaction that follows or pins it. */
export async function addToRefreshSchedule(
  { models }: Database,
  target: CatalogTarget,
): Promise<void> {
  await models.RefreshTarget.bulkCreate([{ targetId: target.id }], { ignoreDuplicates: true });
}
