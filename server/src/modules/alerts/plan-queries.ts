import type { Database } from '../../database/database.js';
import type { User } from '../../database/models/accounts.js';
import type { Alert } from '../../lib/alert.js';
import { groupBy } from '../../lib/collections.js';
import { addDays, DAY_MS, getLocalDateTime } from '../../lib/time.js';
import { listCalendarEntries, type DateRange } from '../releases/calendar-queries.js';
import { MAX_AIR_DATE_SHIFT_DAYS } from '../releases/sql.js';
import { createIsEpisodeDoneSql } from '../progress/sql.js';
import { planAlerts } from './plan.js';
import type { AlertedItem, TicketSale, TimeWindow } from './rule.js';
import { createAlertedItemsSql } from './sql.js';

interface AlertedItemRow extends Pick<AlertedItem, 'followedAt' | 'watchedEpisodeIds'> {
  userId: string;
  itemId: string;
}

function createEpisodesInRangeSql(itemIdSql: string): string {
  return `FROM episodes WHERE episodes.item_id = ${itemIdSql} AND episodes.deleted_at IS NULL
    AND episodes.air_date BETWEEN $minDate AND $maxDate`;
}

/** A cheap superset of the items with a date in the range, which spares loading the others. */
const HAS_DATE_IN_RANGE_SQL = `(
  EXISTS (SELECT 1 ${createEpisodesInRangeSql('tracked.item_id')})
  OR EXISTS (
    SELECT 1 FROM releases WHERE releases.item_id = tracked.item_id
      AND (releases.date BETWEEN $minDate AND $maxDate OR releases.type = 'event')))`;

function listAlertedItemRows(
  database: Database,
  users: User[],
  { startDate, endDate }: DateRange,
): Promise<AlertedItemRow[]> {
  const followsSql = 'follows.user_id IN (SELECT value FROM json_each($userIds))';
  return database.selectJson(
    `SELECT json_group_array(json_object('userId', user_id, 'itemId', item_id,
       'followedAt', followed_at,
       'watchedEpisodeIds', (
         SELECT json_group_array(episodes.id) ${createEpisodesInRangeSql('alerted.item_id')}
           AND ${createIsEpisodeDoneSql('alerted.user_id')})
     )) AS json
     FROM (${createAlertedItemsSql(followsSql, HAS_DATE_IN_RANGE_SQL)}) AS alerted`,
    {
      userIds: users.map((user) => user.id),
      minDate: addDays(startDate, -MAX_AIR_DATE_SHIFT_DAYS),
      maxDate: addDays(endDate, MAX_AIR_DATE_SHIFT_DAYS),
    },
  );
}

function listTicketSales(
  database: Database,
  itemIds: string[],
  window: TimeWindow,
): Promise<TicketSale[]> {
  return database.selectRows(
    `SELECT id AS itemId, title, subtitle, on_sale_at AS onSaleAt
     FROM items WHERE id IN (SELECT value FROM json_each($itemIds)) AND lifecycle = 'active'
       AND on_sale_at BETWEEN $startsAt AND $endsAt + ${DAY_MS}`,
    { itemIds, ...window },
  );
}

/** All of `users` share a time zone and region, and therefore one calendar. */
async function listLocaleAlerts(
  database: Database,
  users: [User, ...User[]],
  window: TimeWindow,
): Promise<Alert[]> {
  const [locale] = users;
  // A release alerts up to one day later, and the next day's episodes can supersede a season's date.
  const range = {
    startDate: addDays(getLocalDateTime(window.startsAt, locale.timeZone).date, -1),
    endDate: addDays(getLocalDateTime(window.endsAt, locale.timeZone).date, 1),
  };
  const rows = await listAlertedItemRows(database, users, range);
  const itemIds = [...new Set(rows.map((row) => row.itemId))];
  const entries = await listCalendarEntries(database, itemIds, locale, range);
  const sales = await listTicketSales(database, itemIds, window);

  const rowsByUserId = groupBy(rows, (row) => row.userId);
  const entriesByItemId = groupBy(entries, (entry) => entry.item.id);
  const salesByItemId = new Map(sales.map((sale) => [sale.itemId, sale]));
  return users.flatMap((user) => {
    const items = (rowsByUserId.get(user.id) ?? []).map((row) => ({
      followedAt: row.followedAt,
      watchedEpisodeIds: row.watchedEpisodeIds,
      calendarEntries: entriesByItemId.get(row.itemId) ?? [],
      ticketSale: salesByItemId.get(row.itemId),
    }));
    return planAlerts(user, items, window);
  });
}

/** Loads the input of `planAlerts` for `users` and returns its alerts, soonest first for each user. */
export async function listPlannedAlerts(
  database: Database,
  users: User[],
  window: TimeWindow,
): Promise<Alert[]> {
  const usersByLocale = groupBy(users, (user) => `${user.timeZone} ${user.region}`);
  const alertLists = await Promise.all(
    [...usersByLocale.values()].map((localeUsers) =>
      listLocaleAlerts(database, localeUsers, window),
    ),
  );
  return alertLists.flat();
}
