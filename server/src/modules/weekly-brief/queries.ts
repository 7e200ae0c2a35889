import type { Database } from '../../database/database.js';
import { groupBy } from '../../lib/collections.js';
import { addDays, getZonedInstant } from '../../lib/time.js';
import type { Viewer } from '../../lib/viewer.js';
import { createBriefEntry } from '../brief/queries.js';
import { listViewerEntries } from '../calendar/queries.js';
import { DAYS_PER_WEEK, getWeekRange } from '../calendar/ranges.js';
import { listCatalogChanges } from '../catalog-changes/queries.js';
import { createIsTargetVisibleSql, FRIENDSHIP_GRANT } from '../friends/policy.js';
import { createLovedByJsonSql, IS_SHARING_FRIENDSHIP_SQL } from '../friends/sql.js';
import { createItemSummary, type ItemSummarySource } from '../items/queries.js';
import { ITEM_LABEL_JSON_SQL, ITEM_SUMMARY_SOURCE_JSON_SQL } from '../items/sql.js';
import { createIsEpisodeDoneSql, HAS_AIRED_SQL, PROGRESS_JSON_SQL } from '../progress/sql.js';
import type { DateRange } from '../releases/calendar-queries.js';
import { FROM_REGULAR_EPISODES_SQL, getViewerParameters } from '../releases/sql.js';
import type { Person } from '../users/schemas.js';
import type { WeeklyBrief } from './schemas.js';

const MAX_DAY_SIZE = 30;
const MAX_SECTION_SIZE = 10;
/** How many of the newest date changes the moves are selected from. */
const RECENT_CHANGE_COUNT = 200;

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
      AND items.category = 'tv'
    ORDER BY unwatched_air_date DESC LIMIT ${MAX_SECTION_SIZE}) AS ranked
  CROSS JOIN items ON items.id = ranked.item_id
  WHERE ranked.unwatched_air_date IS NOT NULL`;

const FRIEND_LOVES_SQL = `
  SELECT json_group_array(json_object('item', ${ITEM_SUMMARY_SOURCE_JSON_SQL},
    'lovedBy', ${createLovedByJsonSql('ranked.item_id')})) AS json
  FROM (
    SELECT item_loves.item_id
    FROM friendships CROSS JOIN item_loves ON item_loves.user_id = friendships.owner_id
    WHERE ${IS_SHARING_FRIENDSHIP_SQL} AND item_loves.is_loved AND item_loves.updated_at >= $since
      AND ${createIsTargetVisibleSql(FRIENDSHIP_GRANT, 'item_loves.item_id')}
    GROUP BY item_loves.item_id
    ORDER BY count(*) DESC, max(item_loves.updated_at) DESC LIMIT ${MAX_SECTION_SIZE}) AS ranked
  CROSS JOIN items ON items.id = ranked.item_id`;

async function listDays(
  database: Database,
  viewer: Viewer,
  week: DateRange,
): Promise<WeeklyBrief['days']> {
  const entriesByDate = groupBy(
    await listViewerEntries(database, viewer, week),
    ({ date }) => date,
  );
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(week.startDate, dayIndex);
    const entries = entriesByDate.get(date) ?? [];
    const releases = entries
      .slice(0, MAX_DAY_SIZE)
      .map(({ item, release }) => createBriefEntry(item, release));
    return { date, releaseCount: entries.length, releases };
  });
}

/** Returns the latest move of each item since the instant `since`, newest first. */
async function listDateChanges(
  database: Database,
  viewer: Viewer,
  since: number,
): Promise<WeeklyBrief['dateChanges']> {
  const { changes } = await listCatalogChanges(database, viewer, {
    filter: 'dates',
    offset: 0,
    limit: RECENT_CHANGE_COUNT,
  });
  const moves = changes.filter(
    ({ kind, createdAt }) => kind === 'date_moved' && Date.parse(createdAt) >= since,
  );
  return [...groupBy(moves, (move) => move.item.id).values()]
    .map(([latestMove]) => latestMove)
    .slice(0, MAX_SECTION_SIZE);
}

async function listFriendLoves(
  database: Database,
  viewer: Viewer,
  since: number,
): Promise<WeeklyBrief['friendLoves']> {
  const rows = await database.selectJson<{ item: ItemSummarySource; lovedBy: Person[] }[]>(
    FRIEND_LOVES_SQL,
    { ...getViewerParameters(viewer), since },
  );
  return rows.map(({ item, lovedBy }) => ({ item: createItemSummary(item, viewer), lovedBy }));
}

export async function getWeeklyBrief(database: Database, viewer: Viewer): Promise<WeeklyBrief> {
  const week = getWeekRange(viewer.today);
  const since = getZonedInstant(addDays(week.startDate, -DAYS_PER_WEEK), 0, viewer.timeZone);
  return {
    ...week,
    days: await listDays(database, viewer, week),
    dateChanges: await listDateChanges(database, viewer, since),
    unwatchedShows: await database.selectJson(UNWATCHED_SHOWS_SQL, getViewerParameters(viewer)),
    friendLoves: await listFriendLoves(database, viewer, since),
  };
}
