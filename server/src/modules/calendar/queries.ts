import { Semaphore } from 'async-mutex';

import type { AppContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { splitIntoChunks } from '../../lib/collections.js';
import { compareText } from '../../lib/text.js';
import { addDays } from '../../lib/time.js';
import type { Viewer } from '../../lib/viewer.js';
import { createTrackedItemsSql } from '../follows/sql.js';
import { describeRelease, selectDailyEntries } from '../releases/calendar-entries.js';
import {
  createHasDateInRangeSql,
  getCalendarEntriesByItemId,
  getRangeParameters,
  type CalendarEntry,
  type DateRange,
} from '../releases/calendar-queries.js';
import { formatReleaseName } from '../releases/labels.js';
import type { CalendarEvent } from './schemas.js';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 730;
const ITEMS_PER_CHUNK = 60;
const CHUNK_CONCURRENCY = 2;

/** Shared by all requests, so that simultaneous calendars occupy memory one after another. */
const chunkSemaphore = new Semaphore(CHUNK_CONCURRENCY);

const DATED_ITEMS_SQL = createTrackedItemsSql({
  followConditionSql: 'follows.user_id IN (SELECT value FROM json_each($userIds))',
  workConditionSql: 'max_release_date >= $startDate',
  createItemConditionSql: createHasDateInRangeSql,
});

type SortKey = Pick<CalendarEntry, 'date' | 'item'>;

interface EventRow extends SortKey {
  event: CalendarEvent;
}

function compareEntries(left: SortKey, right: SortKey): number {
  return compareText(left.date, right.date) || compareText(left.item.title, right.item.title);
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

/** Identifies the release without its date. */
function createUid({ item, release, episodes }: CalendarEntry): string {
  if (episodes[0]) return `${item.id}.${release.type}.${episodes[0].id}`;

  const [platform = ''] = release.platforms.toSorted();
  return [item.id, release.type, release.season, encodeURIComponent(platform)]
    .filter(Boolean)
    .join('.');
}

function formatEventTitle({ item, release }: CalendarEntry): string {
  const hasSeveralReleaseTypes = ['tv', 'movie', 'game'].includes(item.category);
  return hasSeveralReleaseTypes ? `${item.title} (${formatReleaseName(release)})` : item.title;
}

function createEventRow(entry: CalendarEntry, region: string, url: string): EventRow {
  const { date, item } = entry;
  const event = {
    uid: createUid(entry),
    date,
    title: formatEventTitle(entry),
    description: describeRelease(entry, region),
    url,
  };
  return { date, item, event };
}

/** Reads the items in chunks, because an entry takes several times the memory of its event. */
export async function listCalendarEvents(
  { database, config }: AppContext,
  viewer: Viewer,
): Promise<CalendarEvent[]> {
  const range = {
    startDate: addDays(viewer.today, -PAST_DAY_COUNT),
    endDate: addDays(viewer.today, FUTURE_DAY_COUNT),
  };
  const itemIdsByUserId = await listDatedItemIds(database, [viewer.userId], range);
  const itemIdChunks = splitIntoChunks(itemIdsByUserId[viewer.userId] ?? [], ITEMS_PER_CHUNK);
  const rowChunks = await Promise.all(
    itemIdChunks.map(async (itemIds) => {
      const entriesByItemId = await chunkSemaphore.runExclusive(() =>
        getCalendarEntriesByItemId(database, itemIds, viewer, range),
      );
      return [...entriesByItemId].flatMap(([itemId, entries]) => {
        const url = `${config.publicUrl}/titles/${itemId}`;
        return selectDailyEntries(entries).map((entry) =>
          createEventRow(entry, viewer.region, url),
        );
      });
    }),
  );
  return rowChunks
    .flat()
    .sort(compareEntries)
    .map((row) => row.event);
}
