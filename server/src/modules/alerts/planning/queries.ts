import { col, fn, Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { Alert } from '../../../lib/alert.js';
import { getOrInsertComputed, groupBy } from '../../../lib/collections.js';
import { addDays, getLocalDateTime, getZonedInstant } from '../../../lib/time.js';
import { ALERT_MODES, type AlertMode } from '../../../lib/user-enums.js';
import { getSaleStartsByItemId } from '../../catalog/events/queries.js';
import { getUnconfirmedItemIds } from '../../catalog/refresh/queries.js';
import { getAirDateRange, type DateRange } from '../../catalog/releases/release.js';
import { filterFollowedForOthers } from '../../social/viewing-groups/managed-group-queries.js';
import { listTrackedEntries } from '../../tracking/follows/tracked-entries.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { getWatchedIdsByUserId } from '../delivery/delivery-sql.js';
import { planAlerts } from '../rules/plan-alerts.js';
import { getItemIds, type TimeWindow } from '../rules/rule.js';
import { removeRepeatedAlerts, restorePromptIdentities } from './repeats.js';

/** A release alerts up to one day later, and the next day's episodes can supersede a season's date. */
export function getCalendarRange({ startsAt, endsAt }: TimeWindow, timeZone: string): DateRange {
  return {
    startDate: addDays(getLocalDateTime(startsAt, timeZone).date, -1),
    endDate: addDays(getLocalDateTime(endsAt, timeZone).date, 1),
  };
}

/**
 * Returns the last episode of each season that does not end before `range`. With `max`, SQLite takes
 * the other attributes from the row that holds the maximum.
 */
async function getFinaleIds(
  database: Database,
  itemIds: string[],
  range: DateRange,
): Promise<Set<string>> {
  const episodes = await database.models.Episode.findAll({
    attributes: ['id', 'itemId', 'laterEpisodeCount', [fn('max', col('number')), 'maxNumber']],
    where: {
      itemId: itemIds,
      deletedAt: null,
      number: { [Op.ne]: null },
      [Op.or]: [{ airDate: null }, { airDate: { [Op.gte]: getAirDateRange(range).minAirDate } }],
    },
    group: ['itemId', 'season'],
    raw: true,
  });
  return new Set(episodes.filter((episode) => episode.laterEpisodeCount === 0).map(({ id }) => id));
}

/** A conversion is slow, and the users of one batch need the same few instants. */
function memoizeZonedInstant(): typeof getZonedInstant {
  const instants = new Map<string, number>();
  return (date, hour, timeZone) =>
    getOrInsertComputed(instants, `${date} ${hour} ${timeZone}`, () =>
      getZonedInstant(date, hour, timeZone),
    );
}

/** The users of a group share a time zone and region, and therefore the dates of each item. */
export function groupByLocale(users: User[]): [User, ...User[]][] {
  return [...groupBy(users, (user) => `${user.timeZone} ${user.region}`).values()];
}

async function listLocaleAlerts(
  database: Database,
  users: [User, ...User[]],
  window: TimeWindow,
  finaleModes: readonly AlertMode[],
): Promise<Alert[]> {
  const userIds = users.map((user) => user.id);
  const { region, timeZone } = users[0];
  const range = getCalendarRange(window, timeZone);
  const trackedItems = await listTrackedItems(database, userIds, { range });
  const unmutedItems = trackedItems.filter(({ isMuted }) => !isMuted);
  const rows = await listTrackedEntries(database, unmutedItems, { region, timeZone, users }, range);
  const possibleEventIds = getItemIds(
    rows
      .filter(({ entries }) => entries.every(({ item }) => item.category === 'event'))
      .map(({ trackedItem }) => trackedItem),
  );
  const salesByItemId = await getSaleStartsByItemId(database, possibleEventIds, window.startsAt);
  const datedIds = getItemIds(
    rows.filter(({ entries }) => entries.length > 0).map(({ trackedItem }) => trackedItem),
  );
  const unconfirmedIds = await getUnconfirmedItemIds(database, datedIds, window.startsAt);
  const userEpisodes = rows.flatMap(({ trackedItem: { userId, itemId }, entries }) =>
    entries.flatMap(({ episodes }) =>
      episodes.map(({ id }) => ({ userId, itemId, episodeId: id })),
    ),
  );
  const watchedIdsByUserId = await getWatchedIdsByUserId(database, userEpisodes);
  const airingShows = rows
    .filter(({ entries }) => entries.some(({ episodes }) => episodes.length > 0))
    .map(({ trackedItem }) => trackedItem);
  const showsForOthers = new Set(await filterFollowedForOthers(database, airingShows));
  const finaleItems = unmutedItems.filter(({ alertMode }) => finaleModes.includes(alertMode));
  const finaleIds = await getFinaleIds(database, getItemIds(finaleItems), range);

  const getInstant = memoizeZonedInstant();
  const rowsByUserId = groupBy(rows, ({ trackedItem }) => trackedItem.userId);
  return users.flatMap((user) => {
    const watchedEpisodeIds = new Set(watchedIdsByUserId[user.id]);
    const items = (rowsByUserId.get(user.id) ?? []).map(({ trackedItem, entries }) => ({
      followedAt: trackedItem.unmutedFollowedAt,
      alertMode: trackedItem.alertMode,
      isFollowedForOthers: showsForOthers.has(trackedItem),
      calendarEntries: entries,
      isUnconfirmed: unconfirmedIds.has(trackedItem.itemId),
      finaleIds,
      watchedEpisodeIds,
      ticketSales: salesByItemId.get(trackedItem.itemId) ?? [],
    }));
    return planAlerts({ user, items, window, getInstant });
  });
}

/**
 * Loads the input of `planAlerts` for `users` and returns its alerts, soonest first for each user.
 * It recognizes the finales of shows in `finaleModes`. A device needs all, to change a mode offline.
 */
export async function listPlannedAlerts(
  database: Database,
  users: User[],
  window: TimeWindow,
  finaleModes: readonly AlertMode[] = ALERT_MODES,
): Promise<Alert[]> {
  const alertLists = await Promise.all(
    groupByLocale(users).map((group) => listLocaleAlerts(database, group, window, finaleModes)),
  );
  const alerts = await removeRepeatedAlerts(database, alertLists.flat());
  return restorePromptIdentities(database, alerts);
}
