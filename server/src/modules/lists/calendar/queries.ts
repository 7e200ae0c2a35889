import type { Database } from '../../../database/database.js';
import { compareText } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createTrackedItemsSql } from '../../tracking/follows/sql.js';
import { selectDailyEntries } from '../../catalog/releases/calendar-entries.js';
import {
  createHasDateInRangeSql,
  getCalendarEntriesByItemId,
  getRangeParameters,
  type CalendarEntry,
  type DateRange,
} from '../../catalog/releases/calendar-queries.js';

/** Selects the items of `$userIds` that can have a release in a range; bind `getRangeParameters`. */
export const DATED_ITEMS_SQL = createTrackedItemsSql({
  followConditionSql: 'follows.user_id IN (SELECT value FROM json_each($userIds))',
  workConditionSql: 'max_release_date >= $startDate',
  createItemConditionSql: createHasDateInRangeSql,
});

export type SortKey = Pick<CalendarEntry, 'date' | 'item'>;

export function compareEntries(left: SortKey, right: SortKey): number {
  return (
    compareText(left.date, right.date) ||
    compareText(left.item.title, right.item.title) ||
    compareText(left.item.id, right.item.id)
  );
}

/** Returns the tracked items that can have a release in `range`, by user id. */
function listDatedItemIds(
  database: Database,
  userIds: string[],
  range: DateRange,
): Promise<Record<string, string[]>> {
  return database.selectJson(
    `SELECT json_group_object(user_id, json(item_ids)) AS json FROM (
       SELECT user_id, json_group_array(DISTINCT item_id) AS item_ids
       FROM (${DATED_ITEMS_SQL}) GROUP BY user_id)`,
    { userIds, ...getRangeParameters(range) },
  );
}

/** Returns the releases in `range` that each user's follows lead to, by user id, in date order. */
export async function listEntriesByUser(
  database: Database,
  userIds: string[],
  locale: Pick<Viewer, 'region' | 'timeZone'>,
  range: DateRange,
): Promise<Map<string, CalendarEntry[]>> {
  const itemIdsByUserId = await listDatedItemIds(database, userIds, range);
  const allItemIds = [...new Set(Object.values(itemIdsByUserId).flat())];
  const entriesByItemId = await getCalendarEntriesByItemId(database, allItemIds, locale, range);
  return new Map(
    Object.entries(itemIdsByUserId).map(([userId, itemIds]) => [
      userId,
      itemIds
        .flatMap((itemId) => selectDailyEntries(entriesByItemId.get(itemId) ?? []))
        .sort(compareEntries),
    ]),
  );
}

export async function listViewerEntries(
  database: Database,
  viewer: Viewer,
  range: DateRange,
): Promise<CalendarEntry[]> {
  const entriesByUserId = await listEntriesByUser(database, [viewer.userId], viewer, range);
  return entriesByUserId.get(viewer.userId) ?? [];
}
