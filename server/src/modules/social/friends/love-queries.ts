import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { Person } from '../../accounts/users/schemas.js';
import { listItemSummaries } from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';
import type { Grant } from '../visibility/policy.js';
import { listFirstMatches, listFriendGrants, listVisibleTargets } from '../visibility/queries.js';
import type { UserTarget } from '../visibility/target-sql.js';
import { filterPeople, listPeople } from './queries.js';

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

/** Returns loves of the owners of `grants`, visible or not, newest first. */
async function listLoves(
  database: Database,
  grants: Grant[],
  { itemIds, since, limit }: { itemIds?: string[]; since?: number; limit?: number },
): Promise<UserTarget[]> {
  const loves = await database.models.ItemLove.findAll({
    attributes: ['userId', 'itemId'],
    where: {
      userId: grants.map(({ ownerId }) => ownerId),
      isLoved: true,
      ...(itemIds && { itemId: itemIds }),
      ...(since !== undefined && { updatedAt: { [Op.gte]: since } }),
    },
    order: [['updatedAt', 'DESC']],
    limit,
    raw: true,
  });
  return loves.map(({ userId, itemId }) => ({ userId, targetId: itemId }));
}

async function rankLovedItemIds(
  database: Database,
  grants: Grant[],
  { limit, since, maxLoveCount = Number.MAX_SAFE_INTEGER, filterItemIds }: FriendLoveQuery,
): Promise<string[]> {
  const recentLoves = await listFirstMatches(
    maxLoveCount,
    (loveLimit) => listLoves(database, grants, { since, limit: loveLimit }),
    async (loves) => {
      const visibleLoves = await listVisibleTargets(database, grants, loves);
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
  return listLovedItems(database, viewer, await rankLovedItemIds(database, grants, query));
}

export async function listLovedItems(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<{ item: ItemSummary; lovedBy: Person[] }[]> {
  if (itemIds.length === 0) return [];
  const grants = await listFriendGrants(database, viewer.userId);
  const loves = await listVisibleTargets(
    database,
    grants,
    await listLoves(database, grants, { itemIds }),
  );
  const [items, people] = await Promise.all([
    listItemSummaries(database, viewer, itemIds),
    listPeople(
      database,
      loves.map(({ userId }) => userId),
    ),
  ]);
  const lovesByItemId = groupBy(loves, ({ targetId }) => targetId);
  return items.flatMap((item) => {
    const itemLoves = lovesByItemId.get(item.id);
    return itemLoves ? { item, lovedBy: filterPeople(people, itemLoves) } : [];
  });
}
