import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { compareText } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import { pickDailyEntries, type CalendarEntry } from '../../catalog/releases/calendar-entries.js';
import { getCalendarEntriesByItemId } from '../../catalog/releases/queries.js';
import type { DateRange } from '../../catalog/releases/release.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';

function compareEntries(left: CalendarEntry, right: CalendarEntry): number {
  return (
    compareText(left.date, right.date) ||
    compareText(left.item.title, right.item.title) ||
    compareText(left.item.id, right.item.id)
  );
}

/** Returns the releases in `range` of each user's tracked items, by user id, in date order. */
export async function listEntriesByUser(
  database: Database,
  userIds: string[],
  locale: Pick<Viewer, 'region' | 'timeZone'>,
  range: DateRange,
): Promise<Map<string, CalendarEntry[]>> {
  const trackedItems = await listTrackedItems(database, userIds, { range });
  const itemIds = [...new Set(trackedItems.map(({ itemId }) => itemId))];
  const entriesByItemId = await getCalendarEntriesByItemId(database, itemIds, locale, range);
  return new Map(
    [...groupBy(trackedItems, ({ userId }) => userId)].map(([userId, items]) => [
      userId,
      items
        .flatMap(({ itemId }) => pickDailyEntries(entriesByItemId.get(itemId) ?? []))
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
