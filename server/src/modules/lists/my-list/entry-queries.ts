import type { Database, SqlParameters } from '../../../database/database.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import type { Category, TargetType } from '../../../lib/catalog-enums.js';
import { splitIntoChunks } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import { IS_TRACKED_WORK_SQL } from '../../tracking/follows/sql.js';
import {
  addSchedule,
  createItemSummary,
  type ItemSummaryBase,
  type ItemSummarySource,
} from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';
import {
  CREATOR_SUMMARY_JSON_SQL,
  ITEM_SUMMARY_BASE_JSON_SQL,
  ITEM_SUMMARY_SOURCE_JSON_SQL,
} from '../../tracking/items/sql.js';
import { PROGRESS_JSON_SQL } from '../../tracking/progress/sql.js';
import { compareByDate } from '../../catalog/releases/release.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import { CO_VIEWERS_JSON_SQL } from '../../social/viewing-groups/sql.js';
import { getCreatorIds, getItemIds, type ListRow } from './order.js';
import type { MyListCreatorEntry, MyListItemEntry } from './schemas.js';

type ItemEntrySource = Omit<MyListItemEntry, 'group' | 'item'> & { item: ItemSummaryBase };
type CreatorEntrySource = Omit<MyListCreatorEntry, 'group' | 'nextItem'> & {
  works: ItemSummarySource[];
};
type KeyedEntrySource = [targetId: string, source: ItemEntrySource | CreatorEntrySource];

/** A full page is read by two connections at once. */
const ENTRIES_PER_QUERY = 25;

const FOLLOW_FIELDS_SQL = `'targetType', follows.target_type,
  'isMuted', ${createJsonBooleanSql('follows.is_muted')},
  'isPrivate', ${createJsonBooleanSql('follows.is_private')}`;

/** The outer `follows` row as an entry source. */
const ENTRY_SOURCE_JSON_SQL: Record<TargetType, string> = {
  item: `(
    SELECT json_object(${FOLLOW_FIELDS_SQL}, 'progress', ${PROGRESS_JSON_SQL},
      'coViewers', ${CO_VIEWERS_JSON_SQL}, 'item', ${ITEM_SUMMARY_BASE_JSON_SQL})
    FROM items WHERE items.id = follows.target_id)`,
  creator: `(
    SELECT json_object(${FOLLOW_FIELDS_SQL}, 'creator', ${CREATOR_SUMMARY_JSON_SQL}, 'works', (
      SELECT json_group_array(${ITEM_SUMMARY_SOURCE_JSON_SQL})
      FROM creator_items JOIN items ON items.id = creator_items.item_id JOIN users ON users.id = $userId
      WHERE creator_items.creator_id = creators.id AND max_release_date >= $today
        AND ${IS_TRACKED_WORK_SQL}))
    FROM creators WHERE creators.id = follows.target_id)`,
};

const SHORT_LIST_ITEM_IDS_SQL = `
  WITH listed_follows AS (
    SELECT target_id FROM follows WHERE user_id = $userId AND is_followed AND item_category = $category
    LIMIT ${ENTRIES_PER_QUERY + 1})
  SELECT target_id FROM listed_follows
  WHERE (SELECT count(*) FROM listed_follows) <= ${ENTRIES_PER_QUERY}`;

function selectEntrySources(
  database: Database,
  viewer: Viewer,
  targetType: TargetType,
  targetIdsSql: string,
  parameters: SqlParameters,
): Promise<KeyedEntrySource[]> {
  return database.selectJson(
    `SELECT json_group_array(json_array(target_id, ${ENTRY_SOURCE_JSON_SQL[targetType]})) AS json
     FROM follows
     WHERE user_id = $userId AND target_type = '${targetType}' AND target_id IN (${targetIdsSql})`,
    { ...getViewerParameters(viewer), ...parameters },
  );
}

/** Loads the items of `category` if one query holds them all, so that they need not wait for their order. */
export function preloadShortList(
  database: Database,
  viewer: Viewer,
  category: Category,
): Promise<KeyedEntrySource[]> {
  return selectEntrySources(database, viewer, 'item', SHORT_LIST_ITEM_IDS_SQL, { category });
}

async function loadEntrySources(
  database: Database,
  viewer: Viewer,
  rows: ListRow[],
): Promise<KeyedEntrySource[]> {
  const loadChunks = (targetType: TargetType, ids: string[]): Promise<KeyedEntrySource[]>[] =>
    splitIntoChunks(ids, ENTRIES_PER_QUERY).map((targetIds) =>
      selectEntrySources(database, viewer, targetType, 'SELECT value FROM json_each($targetIds)', {
        targetIds,
      }),
    );
  const chunks = await Promise.all([
    ...loadChunks('item', getItemIds(rows)),
    ...loadChunks('creator', getCreatorIds(rows)),
  ]);
  return chunks.flat();
}

function findNextItem(works: ItemSummarySource[], viewer: Viewer): ItemSummary | null {
  const [soonest] = works
    .map((work) => createItemSummary(work, viewer))
    .map((item) => ({ item, date: item.nextRelease?.date ?? null }))
    .sort(compareByDate);
  return soonest?.date ? soonest.item : null;
}

/** Loads the display data and the viewer's progress for one page of `rows`. */
export async function listEntries(
  database: Database,
  viewer: Viewer,
  rows: ListRow[],
  preloadedSources: KeyedEntrySource[],
): Promise<(MyListItemEntry | MyListCreatorEntry)[]> {
  const preloadedIds = new Set(preloadedSources.map(([id]) => id));
  const missingRows = rows.filter(({ id }) => !preloadedIds.has(id));
  const loadedSources = await loadEntrySources(database, viewer, missingRows);
  const sourcesById = new Map([...preloadedSources, ...loadedSources]);
  return rows.flatMap(({ id, group, schedule }) => {
    const source = sourcesById.get(id);
    if (!source) return [];
    if (source.targetType === 'item') {
      return schedule ? { ...source, group, item: addSchedule(source.item, schedule, viewer) } : [];
    }
    const { works, ...entry } = source;
    return { ...entry, group, nextItem: findNextItem(works, viewer) };
  });
}
