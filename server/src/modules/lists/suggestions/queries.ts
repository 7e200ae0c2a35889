import type { Database } from '../../../database/database.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { IS_TRACKED_WORK_SQL } from '../../tracking/follows/sql.js';
import { listLovedItems } from '../../social/friends/love-queries.js';
import { FROM_VISIBLE_LOVES_SQL } from '../../social/friends/sql.js';
import { createItemSummary, type ItemSummarySource } from '../../tracking/items/queries.js';
import type { ItemLabel, ItemSummary } from '../../tracking/items/schemas.js';
import { ITEM_LABEL_JSON_SQL, ITEM_SUMMARY_SOURCE_JSON_SQL } from '../../tracking/items/sql.js';
import { listPopularItems } from '../popular-items/queries.js';
import { createIsFinishedSql, createIsLovedSql } from '../../tracking/progress/sql.js';
import { listUnfollowedRecommendations } from '../../social/recommendations/queries.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import type { CreatorWorkSuggestion, FriendLoveSuggestion, Suggestions } from './schemas.js';

const MAX_RECOMMENDATION_COUNT = 50;
const MAX_SECTION_SIZE = 20;
/** Fills a section even if every item of `friendLoves` is among them. */
const CREATOR_WORK_CANDIDATE_COUNT = 2 * MAX_SECTION_SIZE;
const MAX_POPULAR_ITEM_COUNT = 80;
/** How many of the friends' newest loves `friendLoves` is ranked from. */
const RECENT_LOVE_COUNT = 60;
/** A work is new until this many days after its first release. */
const NEW_WORK_DAY_COUNT = 180;

function createIsUnfollowedSql(itemIdSql: string): string {
  return `NOT EXISTS (SELECT 1 FROM follows
    WHERE user_id = $userId AND target_type = 'item' AND target_id = ${itemIdSql} AND is_followed)`;
}

/** Whether the outer `items` row is new to `$userId` and has no open recommendation. */
const IS_SUGGESTIBLE_SQL = `(${createIsUnfollowedSql('items.id')}
  AND items.id NOT IN (
    SELECT item_id FROM recommendations WHERE recipient_id = $userId AND NOT is_dismissed)
  AND NOT ${createIsFinishedSql('$userId')}
  AND NOT ${createIsLovedSql('$userId')})`;

const FRIEND_LOVE_IDS_SQL = `
  SELECT json_group_array(item_id) AS json
  FROM (
    SELECT item_id FROM (
      SELECT item_loves.item_id, item_loves.updated_at ${FROM_VISIBLE_LOVES_SQL}
        AND (SELECT ${IS_SUGGESTIBLE_SQL} FROM items INDEXED BY items_id_category
          WHERE items.id = item_loves.item_id)
      ORDER BY item_loves.updated_at DESC LIMIT ${RECENT_LOVE_COUNT})
    GROUP BY item_id ORDER BY count(*) DESC, max(updated_at) DESC LIMIT ${MAX_SECTION_SIZE})`;

// With max() in the result, SQLite takes loved_item_id from the row that holds the maximum.
const CREATOR_WORKS_SQL = `
  SELECT json_group_array(json_object('item', ${ITEM_SUMMARY_SOURCE_JSON_SQL},
    'lovedItem', (SELECT ${ITEM_LABEL_JSON_SQL} FROM items WHERE id = ranked.loved_item_id))) AS json
  FROM (
    SELECT items.id AS item_id, loves.item_id AS loved_item_id, max(loves.updated_at) AS loved_at
    FROM item_loves AS loves
    CROSS JOIN users ON users.id = loves.user_id
    CROSS JOIN creator_items AS loved_works ON loved_works.item_id = loves.item_id
    CROSS JOIN creator_items ON creator_items.creator_id = loved_works.creator_id
    CROSS JOIN items ON items.id = creator_items.item_id
    WHERE loves.user_id = $userId AND loves.is_loved
      AND (SELECT min(coalesce(date, $today)) FROM releases WHERE item_id = creator_items.item_id)
        >= $minReleaseDate
      AND items.lifecycle = 'active' AND items.category <> 'event'
      AND ${IS_TRACKED_WORK_SQL} AND ${IS_SUGGESTIBLE_SQL}
    GROUP BY items.id ORDER BY loved_at DESC LIMIT ${CREATOR_WORK_CANDIDATE_COUNT}) AS ranked
  CROSS JOIN items ON items.id = ranked.item_id`;

async function listFriendLoves(
  database: Database,
  viewer: Viewer,
): Promise<FriendLoveSuggestion[]> {
  const itemIds = await database.selectJson<string[]>(FRIEND_LOVE_IDS_SQL, { ...viewer });
  return listLovedItems(database, viewer, itemIds);
}

async function listCreatorWorks(
  database: Database,
  viewer: Viewer,
): Promise<CreatorWorkSuggestion[]> {
  const rows = await database.selectJson<{ item: ItemSummarySource; lovedItem: ItemLabel }[]>(
    CREATOR_WORKS_SQL,
    { ...getViewerParameters(viewer), minReleaseDate: addDays(viewer.today, -NEW_WORK_DAY_COUNT) },
  );
  return rows.map((row) => ({ ...row, item: createItemSummary(row.item, viewer) }));
}

function getItemIds(...sections: { item: ItemSummary }[][]): string[] {
  return sections.flat().map(({ item }) => item.id);
}

/** Each section omits the items of the sections before it. */
async function listPersonalSections(
  database: Database,
  viewer: Viewer,
): Promise<Omit<Suggestions, 'popularItems'>> {
  const [friendLoves, candidateWorks, recommendations] = await Promise.all([
    listFriendLoves(database, viewer),
    listCreatorWorks(database, viewer),
    listUnfollowedRecommendations(database, viewer, MAX_RECOMMENDATION_COUNT),
  ]);
  const lovedItemIds = getItemIds(friendLoves);
  const creatorWorks = candidateWorks
    .filter(({ item }) => !lovedItemIds.includes(item.id))
    .slice(0, MAX_SECTION_SIZE);
  return { recommendations, friendLoves, creatorWorks };
}

export async function getSuggestions(database: Database, viewer: Viewer): Promise<Suggestions> {
  const [sections, popularItems] = await Promise.all([
    listPersonalSections(database, viewer),
    listPopularItems(database, viewer, MAX_POPULAR_ITEM_COUNT),
  ]);
  const listedItemIds = new Set(getItemIds(...Object.values(sections)));
  return { ...sections, popularItems: popularItems.filter((item) => !listedItemIds.has(item.id)) };
}
