import type { Database } from '../../../database/database.js';
import { getNextOffset } from '../../../http/schemas.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getFriend } from '../../social/friends/queries.js';
import type { Grant } from '../../social/visibility/policy.js';
import { filterVisibleTargets } from '../../social/visibility/queries.js';
import { getFollowedIds, listFollows } from '../../tracking/follows/queries.js';
import { listCreatorSummaries, presentItemSummary } from '../../tracking/items/queries.js';
import { getFinishedItemIds } from '../../tracking/progress/queries.js';
import { getCreatorIds, getItemIds, orderFollows } from '../my-list/order.js';
import type { FriendListPage, VisibleListEntry, VisibleListQuery } from './schemas.js';

export interface VisibleListPage extends Omit<FriendListPage, 'friend' | 'entries'> {
  entries: VisibleListEntry[];
}

/** Returns one page of the follows that `grant` covers, without the owner's progress. */
export async function getVisibleListPage(
  database: Database,
  viewer: Viewer,
  grant: Grant,
  query: VisibleListQuery,
): Promise<VisibleListPage> {
  const follows = await listFollows(database, [grant.ownerId]);
  const visibleFollows = await filterVisibleTargets(database, [grant], follows);
  const { rows, ...list } = await orderFollows(database, viewer, visibleFollows, query.category);
  const pageRows = rows.slice(query.offset, query.offset + query.limit);
  const [followedIds, creators] = await Promise.all([
    getFollowedIds(database, viewer.userId, 'item', getItemIds(pageRows)),
    listCreatorSummaries(database, viewer, getCreatorIds(pageRows)),
  ]);
  const entries = pageRows.flatMap<VisibleListEntry>(({ id, group, item }) => {
    if (item) {
      return {
        targetType: 'item',
        group,
        item: presentItemSummary(item, followedIds.has(id), viewer),
      };
    }
    const creator = creators.find((summary) => summary.id === id);
    return creator ? { targetType: 'creator', group, creator } : [];
  });
  return { ...list, entries, nextOffset: getNextOffset(query, rows.length) };
}

export async function getFriendListPage(
  database: Database,
  viewer: Viewer,
  friendId: string,
  query: VisibleListQuery,
): Promise<FriendListPage> {
  const friend = await getFriend(database, viewer.userId, friendId);
  const grant = { ownerId: friendId, ...friend.incomingSettings };
  const page = await getVisibleListPage(database, viewer, grant, query);
  const itemIds = page.entries.flatMap((entry) =>
    entry.targetType === 'item' ? entry.item.id : [],
  );
  const [finishedIds, loves] = await Promise.all([
    getFinishedItemIds(database, friendId, itemIds),
    database.models.ItemLove.findAll({
      where: { userId: friendId, itemId: itemIds, isLoved: true },
    }),
  ]);
  const lovedIds = new Set(loves.map(({ itemId }) => itemId));
  const entries = page.entries.map((entry) => {
    if (entry.targetType === 'creator') return entry;
    const { id } = entry.item;
    return { ...entry, isFinished: finishedIds.has(id), isLoved: lovedIds.has(id) };
  });
  return { ...page, friend, entries };
}
