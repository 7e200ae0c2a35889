import type { Database } from '../../../database/database.js';
import type { StoredCatalogChange } from '../../../database/models/catalog-sync.js';
import { getFollowedIds } from '../../tracking/follows/queries.js';

/**
 * Each creator of a work announces it. Of those announcements among `changes`, which are newest
 * first, this keeps only the earliest by a creator whom `userId` follows.
 */
export async function filterAnnouncements(
  database: Database,
  userId: string,
  changes: StoredCatalogChange[],
): Promise<StoredCatalogChange[]> {
  const creatorIds = changes.flatMap(({ creatorId }) => creatorId ?? []);
  const followedIds = await getFollowedIds(database, userId, 'creator', creatorIds);
  const announcementsByItemId = new Map(
    changes
      .filter(({ creatorId }) => creatorId !== null && followedIds.has(creatorId))
      .map((change) => [change.itemId, change]),
  );
  return changes.filter(
    (change) => change.creatorId === null || announcementsByItemId.get(change.itemId) === change,
  );
}
