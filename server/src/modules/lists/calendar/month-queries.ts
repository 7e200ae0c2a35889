import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getEventSummariesByItemId } from '../../catalog/events/queries.js';
import { getCoViewersByItemId } from '../../social/viewing-groups/queries.js';
import { createBriefEntry } from '../brief/queries.js';
import { listViewerEntries } from './queries.js';
import { getMonthRange } from './ranges.js';
import type { CalendarMonth } from './schemas.js';

/** Returns the exactly dated releases that `viewer` tracks in the YYYY-MM `month`, in date order. */
export async function getCalendarMonth(
  database: Database,
  viewer: Viewer,
  month: string,
): Promise<CalendarMonth> {
  const entries = await listViewerEntries(database, viewer, getMonthRange(month));
  const itemIds = [...new Set(entries.map(({ item }) => item.id))];
  const eventIds = entries.flatMap(({ item }) => (item.category === 'event' ? item.id : []));
  const [coViewersByItemId, eventsByItemId] = await Promise.all([
    getCoViewersByItemId(database, viewer.userId, itemIds),
    getEventSummariesByItemId(database, eventIds, viewer.now),
  ]);
  const releases = entries.map(({ item, release, date }) => ({
    ...createBriefEntry(item, release),
    date,
    coViewers: coViewersByItemId[item.id] ?? [],
    event: eventsByItemId.get(item.id) ?? null,
  }));
  return { month, releases };
}
