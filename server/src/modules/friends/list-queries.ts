import type { Database } from '../../database/database.js';
import { getNextOffset } from '../../http/schemas.js';
import { CATEGORIES, type Category, type TargetType } from '../../lib/catalog-enums.js';
import type { Viewer } from '../../lib/viewer.js';
import { listCreatorSummaries, listItemSummaries } from '../items/queries.js';
import type { ListRow } from '../my-list/order.js';
import { countFollowsByCategory, listOrderedRows } from '../my-list/row-queries.js';
import type { CategoryCounts } from '../my-list/schemas.js';
import { createIsFinishedSql } from '../progress/sql.js';
import { createIsVisibleSql } from './policy.js';
import { getFriend } from './queries.js';
import type { FriendListPage, VisibleListEntry, VisibleListQuery } from './schemas.js';

interface ListGrant {
  ownerId: string;
  categories: Category[];
  isFinishedIncluded: boolean;
}

export interface VisibleListPage extends Omit<FriendListPage, 'friend' | 'entries'> {
  entries: VisibleListEntry[];
}

const IS_VISIBLE_FOLLOW_SQL = `follows.user_id = $ownerId AND ${createIsVisibleSql({
  ownerIdSql: '$ownerId',
  categoriesSql: '$categories',
  isFinishedIncludedSql: '$isFinishedIncluded',
})}`;

async function listEntries(
  database: Database,
  viewer: Viewer,
  rows: ListRow[],
): Promise<VisibleListEntry[]> {
  const getIds = (targetType: TargetType): string[] =>
    rows.filter((row) => row.targetType === targetType).map((row) => row.id);
  const [items, creators] = await Promise.all([
    listItemSummaries(database, viewer, getIds('item')),
    listCreatorSummaries(database, viewer, getIds('creator')),
  ]);
  return rows.flatMap<VisibleListEntry>(({ id, group }) => {
    const item = items.find((summary) => summary.id === id);
    if (item) return { targetType: 'item', group, item };
    const creator = creators.find((summary) => summary.id === id);
    return creator ? { targetType: 'creator', group, creator } : [];
  });
}

function findFirstCategory(categoryCounts: CategoryCounts): Category | null {
  return CATEGORIES.find((category) => categoryCounts[category] > 0) ?? null;
}

/** Returns one page of the follows that `grant` covers, without the owner's progress. */
export async function getVisibleListPage(
  database: Database,
  viewer: Viewer,
  grant: ListGrant,
  query: VisibleListQuery,
): Promise<VisibleListPage> {
  const selection = { conditionSql: IS_VISIBLE_FOLLOW_SQL, parameters: { ...grant } };
  const countsPromise = countFollowsByCategory(database, selection);
  const category = query.category ?? findFirstCategory(await countsPromise);
  const [categoryCounts, rows] = await Promise.all([
    countsPromise,
    category ? listOrderedRows(database, viewer, selection, category) : [],
  ]);
  const pageRows = rows.slice(query.offset, query.offset + query.limit);
  return {
    categoryCounts,
    category,
    entries: await listEntries(database, viewer, pageRows),
    nextOffset: getNextOffset(query, rows.length),
  };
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
  const states = await database.selectRows<{
    id: string;
    isFinished: 0 | 1;
    isLoved: 0 | 1 | null;
  }>(
    `SELECT items.id, ${createIsFinishedSql('$friendId')} AS isFinished, item_loves.is_loved AS isLoved
     FROM items LEFT JOIN item_loves ON item_loves.user_id = $friendId AND item_loves.item_id = items.id
     WHERE items.id IN (SELECT value FROM json_each($itemIds))`,
    { friendId, itemIds },
  );
  const entries = page.entries.map((entry) => {
    if (entry.targetType === 'creator') return entry;
    const state = states.find(({ id }) => id === entry.item.id);
    return { ...entry, isFinished: state?.isFinished === 1, isLoved: state?.isLoved === 1 };
  });
  return { ...page, friend, entries };
}
