import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { addDays, getZonedInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createAlertedItemsSql } from '../../alerts/delivery/sql.js';
import { createBriefEntry } from '../../lists/brief/queries.js';
import { listViewerEntries } from '../../lists/calendar/queries.js';
import { DAYS_PER_WEEK, getWeekRange } from '../../lists/calendar/ranges.js';
import { listLatestDateMoves } from '../../lists/catalog-changes/queries.js';
import { listLovedItems } from '../../social/friends/love-queries.js';
import { FROM_VISIBLE_LOVES_SQL } from '../../social/friends/sql.js';
import { ITEM_LABEL_JSON_SQL } from '../../tracking/items/sql.js';
import {
  createIsEpisodeDoneSql,
  HAS_AIRED_SQL,
  PROGRESS_JSON_SQL,
} from '../../tracking/progress/sql.js';
import type { DateRange } from '../../catalog/releases/calendar-queries.js';
import { FROM_REGULAR_EPISODES_SQL, getViewerParameters } from '../../catalog/releases/sql.js';
import type { WeeklyBrief } from './schemas.js';

const MAX_DAY_SIZE = 30;
const MAX_SECTION_SIZE = 10;

const UNMUTED_ITEMS_SQL = createAlertedItemsSql({
  followConditionSql: `follows.user_id = $userId AND follows.target_id IN (
    SELECT value FROM json_each($itemIds)
    UNION ALL
    SELECT creator_id FROM creator_items WHERE item_id IN (SELECT value FROM json_each($itemIds)))`,
  createItemConditionSql: (itemIdSql) => `${itemIdSql} IN (SELECT value FROM json_each($itemIds))`,
});

const UNWATCHED_SHOWS_SQL = `
  SELECT json_group_array(
    json_object('item', ${ITEM_LABEL_JSON_SQL}, 'progress', ${PROGRESS_JSON_SQL})) AS json
  FROM (
    SELECT items.id AS item_id, (
      SELECT air_date ${FROM_REGULAR_EPISODES_SQL}
        AND ${HAS_AIRED_SQL} AND NOT ${createIsEpisodeDoneSql('$userId')}
      ORDER BY air_date DESC LIMIT 1) AS unwatched_air_date
    FROM follows CROSS JOIN items ON items.id = follows.target_id
    WHERE follows.user_id = $userId AND follows.target_type = 'item' AND follows.is_followed
      AND follows.item_category = 'tv'
    ORDER BY unwatched_air_date DESC LIMIT ${MAX_SECTION_SIZE}) AS ranked
  CROSS JOIN items ON items.id = ranked.item_id
  WHERE ranked.unwatched_air_date IS NOT NULL`;

const FRIEND_LOVE_IDS_SQL = `
  SELECT json_group_array(item_id) AS json
  FROM (
    SELECT item_loves.item_id ${FROM_VISIBLE_LOVES_SQL} AND item_loves.updated_at >= $since
    GROUP BY item_loves.item_id
    ORDER BY count(*) DESC, max(item_loves.updated_at) DESC LIMIT ${MAX_SECTION_SIZE})`;

async function getUnmutedItemIds(
  database: Database,
  userId: string,
  itemIds: string[],
): Promise<Set<string>> {
  const sql = `SELECT json_group_array(item_id) AS json FROM (${UNMUTED_ITEMS_SQL})`;
  return new Set(await database.selectJson<string[]>(sql, { userId, itemIds }));
}

async function listDays(
  database: Database,
  viewer: Viewer,
  week: DateRange,
): Promise<WeeklyBrief['days']> {
  const weekEntries = await listViewerEntries(database, viewer, week);
  const entriesByDate = groupBy(weekEntries, ({ date }) => date);
  const listedItemIds = [...entriesByDate.values()]
    .flatMap((entries) => entries.slice(0, MAX_DAY_SIZE))
    .map(({ item }) => item.id);
  const unmutedItemIds = await getUnmutedItemIds(database, viewer.userId, listedItemIds);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(week.startDate, dayIndex);
    const entries = entriesByDate.get(date) ?? [];
    const releases = entries.slice(0, MAX_DAY_SIZE).map(({ item, release }) => ({
      ...createBriefEntry(item, release),
      isMuted: !unmutedItemIds.has(item.id),
    }));
    return { date, releaseCount: entries.length, releases };
  });
}

async function listFriendLoves(
  database: Database,
  viewer: Viewer,
  since: number,
): Promise<WeeklyBrief['friendLoves']> {
  const itemIds = await database.selectJson<string[]>(FRIEND_LOVE_IDS_SQL, { ...viewer, since });
  return listLovedItems(database, viewer, itemIds);
}

export async function getWeeklyBrief(database: Database, viewer: Viewer): Promise<WeeklyBrief> {
  const week = getWeekRange(viewer.today);
  const since = getZonedInstant(addDays(week.startDate, -DAYS_PER_WEEK), 0, viewer.timeZone);
  // There are more queries than reader connections, so the slowest one starts first.
  const [friendLoves, days, dateChanges, unwatchedShows] = await Promise.all([
    listFriendLoves(database, viewer, since),
    listDays(database, viewer, week),
    listLatestDateMoves(database, viewer, since, MAX_SECTION_SIZE),
    database.selectJson<WeeklyBrief['unwatchedShows']>(
      UNWATCHED_SHOWS_SQL,
      getViewerParameters(viewer),
    ),
  ]);
  return { ...week, days, dateChanges, unwatchedShows, friendLoves };
}
