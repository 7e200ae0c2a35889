import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { Alert } from '../../../lib/alert.js';
import { getOrInsertComputed, groupBy } from '../../../lib/collections.js';
import { addDays, getLocalDateTime } from '../../../lib/time.js';
import {
  createHasDateInRangeSql,
  getCalendarEntriesByItemId,
  getRangeParameters,
  type DateRange,
} from '../../catalog/releases/calendar-queries.js';
import { planAlerts } from './plan.js';
import { removeRepeatedReleaseAlerts } from './repeat-queries.js';
import type { AlertedItem, TicketSale, TimeWindow } from './rule.js';
import { createAlertedItemsSql } from './sql.js';

const MAX_CACHED_ITEM_COUNT = 50_000;

interface AlertedFollow {
  userId: string;
  itemId: string;
  followedAt: number;
}

/** The dates of items by id, for one time zone, region and date range. Null means none in range. */
type Calendar = Map<string, Pick<AlertedItem, 'calendarEntries' | 'ticketSale'> | null>;

/** Lets the batches of one scheduler run share their calendars. */
export type CalendarCache = Map<string, Calendar>;

// Only a show has watch prompts, and only an event has a ticket sale.
const DATED_ITEMS_SQL = createAlertedItemsSql({
  followConditionSql: `follows.user_id IN (SELECT value FROM json_each($userIds))
    AND (NOT $hasPromptsOnly OR follows.item_category IS 'tv')`,
  createItemConditionSql: (itemIdSql) => `(${createHasDateInRangeSql(itemIdSql)}
    OR (coalesce(follows.item_category, 'event') = 'event' AND EXISTS (
      SELECT 1 FROM items AS events INDEXED BY items_id_on_sale_at
      WHERE events.id = ${itemIdSql} AND events.on_sale_at >= $minOnSaleAt)))`,
  workConditionSql: 'max_release_date >= $startDate',
});

/** Omits the follows of items that have neither a date in `range` nor a current ticket sale. */
function listAlertedFollows(
  database: Database,
  users: User[],
  range: DateRange,
): Promise<AlertedFollow[]> {
  return database.selectJson(
    `SELECT json_group_array(
       json_object('userId', user_id, 'itemId', item_id, 'followedAt', followed_at)) AS json
     FROM (${DATED_ITEMS_SQL})`,
    {
      userIds: users.map((user) => user.id),
      hasPromptsOnly: users.every((user) =>
        user.alertKinds.every((kind) => kind === 'did_you_watch'),
      ),
      minOnSaleAt: Date.parse(range.startDate),
      ...getRangeParameters(range),
    },
  );
}

/** A release alerts up to one day later, and the next day's episodes can supersede a season's date. */
function getCalendarRange({ startsAt, endsAt }: TimeWindow, timeZone: string): DateRange {
  return {
    startDate: addDays(getLocalDateTime(startsAt, timeZone).date, -1),
    endDate: addDays(getLocalDateTime(endsAt, timeZone).date, 1),
  };
}

async function addCalendarItems(
  database: Database,
  calendar: Calendar,
  itemIds: string[],
  user: User,
  range: DateRange,
): Promise<void> {
  const [entriesByItemId, sales] = await Promise.all([
    getCalendarEntriesByItemId(database, itemIds, user, range),
    database.selectRows<TicketSale>(
      `SELECT id AS itemId, title, subtitle, on_sale_at AS onSaleAt FROM items
       WHERE id IN (SELECT value FROM json_each($itemIds))
         AND lifecycle = 'active' AND on_sale_at >= $minOnSaleAt`,
      { itemIds, minOnSaleAt: Date.parse(range.startDate) },
    ),
  ]);
  const salesByItemId = new Map(sales.map((sale) => [sale.itemId, sale]));
  for (const itemId of itemIds) {
    const calendarEntries = entriesByItemId.get(itemId) ?? [];
    const ticketSale = salesByItemId.get(itemId);
    const hasDates = calendarEntries.length > 0 || ticketSale !== undefined;
    calendar.set(itemId, hasDates ? { calendarEntries, ticketSale } : null);
  }
}

/** Returns the calendar of the zone and region of `user`, after loading the `itemIds` that it lacks. */
async function loadCalendar(
  database: Database,
  cache: CalendarCache,
  user: User,
  range: DateRange,
  itemIds: string[],
): Promise<Calendar> {
  const cacheKey = [user.timeZone, user.region, range.startDate, range.endDate].join();
  const calendar = getOrInsertComputed(cache, cacheKey, (): Calendar => new Map());
  const missingIds = [...new Set(itemIds.filter((itemId) => !calendar.has(itemId)))];
  if (missingIds.length > 0) {
    await addCalendarItems(database, calendar, missingIds, user, range);
  }
  return calendar;
}

/** Returns the ids of the marked episodes among those in `calendar`, by user id. */
function listWatchedEpisodeIds(
  database: Database,
  follows: AlertedFollow[],
  calendar: Calendar,
): Promise<Record<string, string[]>> {
  const markKeys = follows.flatMap(({ userId, itemId }) =>
    (calendar.get(itemId)?.calendarEntries ?? []).flatMap(({ episodes }) =>
      episodes.map((episode) => [userId, itemId, episode.id]),
    ),
  );
  return database.selectJson(
    `SELECT json_group_object(user_id, json(episode_ids)) AS json FROM (
       SELECT user_id, json_group_array(episode_id) AS episode_ids
       FROM jsonb_each($markKeys) CROSS JOIN episode_marks
         ON user_id = value ->> 0 AND item_id = value ->> 1 AND episode_id = value ->> 2
       WHERE is_done GROUP BY user_id)`,
    { markKeys },
  );
}

/** All of `users` share a time zone and region, and therefore one calendar. */
async function listLocaleAlerts(
  database: Database,
  users: [User, ...User[]],
  window: TimeWindow,
  cache: CalendarCache,
): Promise<Alert[]> {
  const range = getCalendarRange(window, users[0].timeZone);
  const follows = await listAlertedFollows(database, users, range);
  const itemIds = follows.map((follow) => follow.itemId);
  const calendar = await loadCalendar(database, cache, users[0], range, itemIds);
  const datedFollows = follows.filter((follow) => calendar.get(follow.itemId));
  const watchedIdsByUserId = await listWatchedEpisodeIds(database, datedFollows, calendar);

  const followsByUserId = groupBy(datedFollows, (follow) => follow.userId);
  return users.flatMap((user) => {
    const watchedEpisodeIds = new Set(watchedIdsByUserId[user.id]);
    const items = (followsByUserId.get(user.id) ?? []).flatMap(({ itemId, followedAt }) => {
      const dates = calendar.get(itemId);
      return dates ? { followedAt, watchedEpisodeIds, ...dates } : [];
    });
    return planAlerts(user, items, window);
  });
}

/** Loads the input of `planAlerts` for `users` and returns its alerts, soonest first for each user. */
export async function listPlannedAlerts(
  database: Database,
  users: User[],
  window: TimeWindow,
  cache: CalendarCache = new Map(),
): Promise<Alert[]> {
  const cachedItemCount = [...cache.values()].reduce((sum, calendar) => sum + calendar.size, 0);
  if (cachedItemCount > MAX_CACHED_ITEM_COUNT) cache.clear();

  const usersByLocale = groupBy(users, (user) => `${user.timeZone} ${user.region}`);
  const alertLists = await Promise.all(
    [...usersByLocale.values()].map((group) => listLocaleAlerts(database, group, window, cache)),
  );
  return removeRepeatedReleaseAlerts(database, alertLists.flat());
}
