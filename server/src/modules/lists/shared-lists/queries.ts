import type { Database } from '../../../database/database.js';
import { getNextOffset } from '../../../http/schemas.js';
import type { Category } from '../../../lib/catalog-enums.js';
import type { Viewer } from '../../../lib/viewer.js';
import {
  addSchedule,
  listCreatorSummaries,
  listItemSummaryBases,
  selectJsonByIds,
} from '../../tracking/items/queries.js';
import { getCreatorIds, getItemIds, type ListRow } from '../my-list/old-order.js';
import { getOrderedList } from '../my-list/row-queries.js';
import { createIsFinishedSql, createIsLovedSql } from '../../tracking/progress/sql.js';
import { createIsVisibleSql } from '../../social/friends/policy.js';
import { getFriend } from '../../social/friends/queries.js';
import type {
  FriendListPage,
  VisibleListEntry,
  VisibleListQuery,
} from '../../social/friends/schemas.js';

interface ListGrant {
  ownerId: string;
  categories: Category[];
  isFinishedIncluded: boolean;
}

export interface VisibleListPage extends Omit<FriendListPage, 'friend' | 'entries'> {
  entries: VisibleListEntry[];
}

interface FriendState {
  id: string;
  isFinished: 0 | 1;
  isLoved: 0 | 1;
}

const FRIEND_STATE_JSON_SQL = `json_object('id', items.id,
  'isFinished', ${createIsFinishedSql('$friendId')},
  'isLoved', ${createIsLovedSql('$friendId')})`;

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
  const [items, creators] = await Promise.all([
    listItemSummaryBases(database, viewer, getItemIds(rows)),
    listCreatorSummaries(database, viewer, getCreatorIds(rows)),
  ]);
  return rows.flatMap<VisibleListEntry>(({ id, group, schedule }) => {
    const item = items.find((base) => base.id === id);
    if (item && schedule) {
      return { targetType: 'item', group, item: addSchedule(item, schedule, viewer) };
    }
    const creator = creators.find((summary) => summary.id === id);
    return creator ? { targetType: 'creator', group, creator } : [];
  });
}

async function getVisibleRows(
  database: Database,
  viewer: Viewer,
  grant: ListGrant,
  query: VisibleListQuery,
): Promise<Omit<VisibleListPage, 'entries'> & { rows: ListRow[] }> {
  const selection = { conditionSql: IS_VISIBLE_FOLLOW_SQL, parameters: { ...grant } };
  const list = await getOrderedList(database, viewer, selection, query.category);
  return {
    ...list,
    rows: list.rows.slice(query.offset, query.offset + query.limit),
    nextOffset: getNextOffset(query, list.rows.length),
  };
}

/** Returns one page of the follows that `grant` covers, without the owner's progress. */
export async function getVisibleListPage(
  database: Database,
  viewer: Viewer,
  grant: ListGrant,
  query: VisibleListQuery,
): Promise<VisibleListPage> {
  const { rows, ...page } = await getVisibleRows(database, viewer, grant, query);
  return { ...page, entries: await listEntries(database, viewer, rows) };
}

export async function getFriendListPage(
  database: Database,
  viewer: Viewer,
  friendId: string,
  query: VisibleListQuery,
): Promise<FriendListPage> {
  const friend = await getFriend(database, viewer.userId, friendId);
  const grant = { ownerId: friendId, ...friend.incomingSettings };
  const { rows, ...page } = await getVisibleRows(database, viewer, grant, query);
  const [visibleEntries, states] = await Promise.all([
    listEntries(database, viewer, rows),
    selectJsonByIds<FriendState>(database, 'items', FRIEND_STATE_JSON_SQL, getItemIds(rows), {
      friendId,
    }),
  ]);
  const entries = visibleEntries.map((entry) => {
    if (entry.targetType === 'creator') return entry;
    const state = states.find(({ id }) => id === entry.item.id);
    return { ...entry, isFinished: state?.isFinished === 1, isLoved: state?.isLoved === 1 };
  });
  return { ...page, friend, entries };
}
