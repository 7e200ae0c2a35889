import type { Database } from '../../../database/database.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createBriefEntry } from '../brief/queries.js';
import { listViewerEntries } from '../calendar/queries.js';
import type { CalendarEntry } from '../../catalog/releases/calendar-queries.js';
import type { WidgetSchedule } from './schemas.js';

const ITEM_COUNT = 3;
const SCHEDULE_DAY_COUNT = 30;
/** A long list fills the schedule within this many days, which spares reading `FUTURE_DAY_COUNT`. */
const NEAR_DAY_COUNT = SCHEDULE_DAY_COUNT + 7;
const FUTURE_DAY_COUNT = 730;

/** Returns the first entry on or after `date` of each of the next `ITEM_COUNT` items. */
function selectNextEntries(entries: CalendarEntry[], date: string): CalendarEntry[] {
  const entriesByItemId = new Map<string, CalendarEntry>();
  for (const entry of entries) {
    if (entry.date < date || entriesByItemId.has(entry.item.id)) continue;
    entriesByItemId.set(entry.item.id, entry);
    if (entriesByItemId.size === ITEM_COUNT) break;
  }
  return [...entriesByItemId.values()];
}

async function listScheduleEntries(
  database: Database,
  viewer: Viewer,
  dayCount: number,
): Promise<CalendarEntry[]> {
  const { today } = viewer;
  const entries = await listViewerEntries(database, viewer, {
    startDate: today,
    endDate: addDays(today, dayCount),
  });
  const dates = Array.from({ length: SCHEDULE_DAY_COUNT }, (_, index) => addDays(today, index));
  const selectedEntries = new Set(dates.flatMap((date) => selectNextEntries(entries, date)));
  return entries.filter((entry) => selectedEntries.has(entry));
}

/** Whether no later release can change `entries`. A later episode can supersede a season's date. */
function isScheduleComplete(entries: CalendarEntry[], endDate: string): boolean {
  return (
    selectNextEntries(entries, endDate).length === ITEM_COUNT &&
    entries.every(({ release }) => release.type !== 'season')
  );
}

export async function getWidgetSchedule(
  database: Database,
  viewer: Viewer,
): Promise<WidgetSchedule> {
  const endDate = addDays(viewer.today, SCHEDULE_DAY_COUNT - 1);
  const nearEntries = await listScheduleEntries(database, viewer, NEAR_DAY_COUNT);
  const entries = isScheduleComplete(nearEntries, endDate)
    ? nearEntries
    : await listScheduleEntries(database, viewer, FUTURE_DAY_COUNT);
  return { releases: entries.map(({ item, release }) => createBriefEntry(item, release)), endDate };
}
