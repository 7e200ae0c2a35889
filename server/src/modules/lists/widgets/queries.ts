import type { Database } from '../../../database/database.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createBriefEntry } from '../brief/queries.js';
import { listViewerEntries } from '../calendar/queries.js';
import type { CalendarEntry } from '../../catalog/releases/calendar-entries.js';
import type { WidgetSchedule } from './schemas.js';

const ITEM_COUNT = 3;
const SCHEDULE_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 730;

/** Returns the first entry on or after `date` of each of the next `ITEM_COUNT` items. */
function pickNextEntries(entries: CalendarEntry[], date: string): CalendarEntry[] {
  const entriesByItemId = new Map<string, CalendarEntry>();
  for (const entry of entries) {
    if (entry.date < date || entriesByItemId.has(entry.item.id)) continue;
    entriesByItemId.set(entry.item.id, entry);
    if (entriesByItemId.size === ITEM_COUNT) break;
  }
  return [...entriesByItemId.values()];
}

export async function getWidgetSchedule(
  database: Database,
  viewer: Viewer,
): Promise<WidgetSchedule> {
  const { today } = viewer;
  const entries = await listViewerEntries(database, viewer, {
    startDate: today,
    endDate: addDays(today, FUTURE_DAY_COUNT),
  });
  const dates = Array.from({ length: SCHEDULE_DAY_COUNT }, (_, index) => addDays(today, index));
  const pickedEntries = new Set(dates.flatMap((date) => pickNextEntries(entries, date)));
  return {
    releases: entries
      .filter((entry) => pickedEntries.has(entry))
      .map(({ item, release }) => createBriefEntry(item, release)),
    endDate: addDays(today, SCHEDULE_DAY_COUNT - 1),
  };
}
