import type { Database } from '../../database/database.js';
import { createJsonBooleanSql } from '../../database/sql.js';
import type { TargetType } from '../../lib/catalog-enums.js';
import { splitIntoChunks } from '../../lib/collections.js';
import type { Viewer } from '../../lib/viewer.js';
import { IS_TRACKED_WORK_SQL } from '../follows/sql.js';
import { createItemSummary, listItemSummaries, type ItemSummarySource } from '../items/queries.js';
import type { ItemSummary } from '../items/schemas.js';
import { CREATOR_SUMMARY_JSON_SQL, ITEM_SUMMARY_SOURCE_JSON_SQL } from '../items/sql.js';
import { PROGRESS_JSON_SQL } from '../progress/sql.js';
import { compareByDate } from '../releases/release.js';
import { getViewerParameters } from '../releases/sql.js';
import { CO_VIEWERS_JSON_SQL } from '../viewing-groups/sql.js';
import type { ListRow } from './order.js';
import type { MyListCreatorEntry, MyListItemEntry } from './schemas.js';
import { FROM_FOLLOW_TARGETS_SQL } from './sql.js';

type ItemEntryRow = Omit<MyListItemEntry, 'group' | 'item'>;
type CreatorEntryRow = Omit<MyListCreatorEntry, 'group' | 'nextItem'> & {
  works: ItemSummarySource[];
};
type EntryRow = ItemEntryRow | CreatorEntryRow;

/** Progress checks every aired episode, so a full page is read by several connections at once. */
const ENTRIES_PER_QUERY = 25;

const FOLLOW_FIELDS_SQL = `'targetType', follows.target_type,
  'isMuted', ${createJsonBooleanSql('follows.is_muted')},
  'isPrivate', ${createJsonBooleanSql('follows.is_private')}`;

const TARGET_FIELDS_SQL: Record<TargetType, string> = {
  item: `'progress', ${PROGRESS_JSON_SQL}, 'coViewers', ${CO_VIEWERS_JSON_SQL}`,
  creator: `'creator', ${CREATOR_SUMMARY_JSON_SQL},
    'works', (
      SELECT json_group_array(${ITEM_SUMMARY_SOURCE_JSON_SQL})
      FROM creator_items JOIN items ON items.id = creator_items.item_id JOIN users ON users.id = $userId
      WHERE creator_items.creator_id = creators.id AND max_release_date >= $today
        AND ${IS_TRACKED_WORK_SQL})`,
};

function getTargetIds(rows: ListRow[], targetType: TargetType): string[] {
  return rows.filter((row) => row.targetType === targetType).map((row) => row.id);
}

async function selectEntryRows(
  database: Database,
  viewer: Viewer,
  rows: ListRow[],
  targetType: TargetType,
): Promise<Map<string, EntryRow>> {
  const chunks = await Promise.all(
    splitIntoChunks(getTargetIds(rows, targetType), ENTRIES_PER_QUERY).map((targetIds) =>
      database.selectJson<[string, EntryRow][]>(
        `SELECT json_group_array(json_array(follows.target_id,
           json_object(${FOLLOW_FIELDS_SQL}, ${TARGET_FIELDS_SQL[targetType]}))) AS json
         ${FROM_FOLLOW_TARGETS_SQL}
         WHERE follows.user_id = $userId AND follows.target_type = $targetType
           AND follows.target_id IN (SELECT value FROM json_each($targetIds))`,
        { ...getViewerParameters(viewer), targetType, targetIds },
      ),
    ),
  );
  return new Map(chunks.flat());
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
): Promise<(MyListItemEntry | MyListCreatorEntry)[]> {
  const [itemRowsById, creatorRowsById, items] = await Promise.all([
    selectEntryRows(database, viewer, rows, 'item'),
    selectEntryRows(database, viewer, rows, 'creator'),
    listItemSummaries(database, viewer, getTargetIds(rows, 'item')),
  ]);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return rows.flatMap(({ id, group }) => {
    const entryRow = itemRowsById.get(id) ?? creatorRowsById.get(id);
    if (!entryRow) return [];
    if (entryRow.targetType === 'item') {
      const item = itemsById.get(id);
      return item ? { ...entryRow, group, item } : [];
    }
    const { works, ...entry } = entryRow;
    return { ...entry, group, nextItem: findNextItem(works, viewer) };
  });
}
