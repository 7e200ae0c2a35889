import { Semaphore } from 'async-mutex';
import { LRUCache } from 'lru-cache';

import type { AppContext } from '../../../context.js';
import { splitIntoChunks } from '../../../lib/collections.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { selectDailyEntries } from '../../catalog/releases/calendar-entries.js';
import {
  getCalendarEntriesByItemId,
  getRangeParameters,
  type DateRange,
} from '../../catalog/releases/calendar-queries.js';
import { createEvent } from './events.js';
import { compareEntries, DATED_ITEMS_SQL, type SortKey } from './queries.js';
import type { CalendarEvent } from './schemas.js';

type ItemRevision = [itemId: string, revision: number];

interface EventRow extends SortKey {
  event: CalendarEvent;
}

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 730;
const ITEMS_PER_CHUNK = 60;
const CHUNK_CONCURRENCY = 2;
const MAX_CACHED_EVENT_COUNT = 15_000;

/** Shared by all requests, so that simultaneous calendars occupy memory one after another. */
const chunkSemaphore = new Semaphore(CHUNK_CONCURRENCY);

/** The rows of one item, without user data. A phone syncs its calendar after each of its writes. */
const rowCache = new LRUCache<string, EventRow[]>({
  maxSize: MAX_CACHED_EVENT_COUNT,
  sizeCalculation: (rows) => Math.max(rows.length, 1),
});

const ITEM_REVISIONS_SQL = `
  SELECT json_group_array(json_array(id, revision)) AS json
  FROM items WHERE id IN (SELECT item_id FROM (${DATED_ITEMS_SQL}))`;

function getCacheKey([itemId, revision]: ItemRevision, viewer: Viewer): string {
  return [itemId, revision, viewer.region, viewer.timeZone, viewer.today].join();
}

function getEventRange({ today }: Viewer): DateRange {
  return { startDate: addDays(today, -PAST_DAY_COUNT), endDate: addDays(today, FUTURE_DAY_COUNT) };
}

/** Returns the rows of `items`, and caches them. */
async function loadEventRows(
  { database, config }: AppContext,
  viewer: Viewer,
  items: ItemRevision[],
): Promise<EventRow[]> {
  const itemIds = items.map(([itemId]) => itemId);
  const entriesByItemId = await chunkSemaphore.runExclusive(() =>
    getCalendarEntriesByItemId(database, itemIds, viewer, getEventRange(viewer)),
  );
  return items.flatMap(([itemId, revision]) => {
    const url = `${config.publicUrl}/titles/${itemId}`;
    const rows = selectDailyEntries(entriesByItemId.get(itemId) ?? []).map((entry) => ({
      date: entry.date,
      item: entry.item,
      event: createEvent(entry, viewer.region, url),
    }));
    rowCache.set(getCacheKey([itemId, revision], viewer), rows);
    return rows;
  });
}

/** Reads uncached items in chunks, because an entry takes several times the memory of its event. */
export async function listCalendarEvents(
  context: AppContext,
  viewer: Viewer,
): Promise<CalendarEvent[]> {
  const items = await context.database.selectJson<ItemRevision[]>(ITEM_REVISIONS_SQL, {
    userIds: [viewer.userId],
    ...getRangeParameters(getEventRange(viewer)),
  });
  const cachedRows: EventRow[] = [];
  const uncachedItems: ItemRevision[] = [];
  for (const item of items) {
    const rows = rowCache.get(getCacheKey(item, viewer));
    if (rows) cachedRows.push(...rows);
    else uncachedItems.push(item);
  }

  const loadedChunks = await Promise.all(
    splitIntoChunks(uncachedItems, ITEMS_PER_CHUNK).map((chunk) =>
      loadEventRows(context, viewer, chunk),
    ),
  );
  return [...cachedRows, ...loadedChunks.flat()].sort(compareEntries).map((row) => row.event);
}
