import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { listFirstMatches } from '../../../lib/first-matches.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { Person } from '../../accounts/users/schemas.js';
import { listItemSummaries } from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';
import type { Grant } from '../visibility/policy.js';
import { filterVisibleTargets, listFriendGrants } from '../visibility/queries.js';
import { selectItemLoves, selectNewestFriendLoves } from '../visibility/target-sql.js';
import { groupPeople } from './queries.js';

interface FriendLoveQuery {
  /** The number of items to return. */
  limit: number;
  /** Ranks only by the loves from this instant on. */
  since?: number;
  /** Ranks only by this many of the newest loves. */
  maxLoveCount?: number;
  /** Returns those of `itemIds` that may be listed. */
  filterItemIds?: (itemIds: string[]) => Promise<string[]>;
}

async function rankLovedItemIds(
  database: Database,
  viewerId: string,
  grants: Grant[],
  { limit, since = 0, maxLoveCount = Number.MAX_SAFE_INTEGER, filterItemIds }: FriendLoveQuery,
): Promise<string[]> {
  const recentLoves = await listFirstMatches(
    maxLoveCount,
    (loveLimit) => selectNewestFriendLoves(database, viewerId, since, loveLimit),
    async (loves) => {
      const visibleLoves = await filterVisibleTargets(database, grants, loves);
      const itemIds = [...new Set(visibleLoves.map(({ targetId }) => targetId))];
      const keptIds = new Set(filterItemIds ? await filterItemIds(itemIds) : itemIds);
      return visibleLoves.filter(({ targetId }) => keptIds.has(targetId));
    },
  );
  // The sort is stable, so of two items with as many loves the more recently loved is first.
  return [...groupBy(recentLoves, ({ targetId }) => targetId)]
    .sort(([, left], [, right]) => right.length - left.length)
    .slice(0, limit)
    .map(([itemId]) => itemId);
}

/** Returns the items that most friends visibly love, each with all of those friends by name. */
export async function listFriendLoves(
  database: Database,
  viewer: Viewer,
  query: FriendLoveQuery,
): Promise<{ item: ItemSummary; lovedBy: Person[] }[]> {
  const grants = await listFriendGrants(database, viewer.userId);
  if (grants.length === 0) return [];

  const itemIds = await rankLovedItemIds(database, viewer.userId, grants, query);
  const friendIds = grants.map(({ ownerId }) => ownerId);
  const allLoves = await selectItemLoves(database, friendIds, itemIds);
  const loves = await filterVisibleTargets(database, grants, allLoves);
  const [items, peopleByItemId] = await Promise.all([
    listItemSummaries(database, viewer, itemIds),
    groupPeople(database, loves, ({ targetId }) => targetId),
  ]);
  return items.flatMap((item) => {
    const lovedBy = peopleByItemId[item.id];
    return lovedBy ? { item, lovedBy } : [];
  });
}
