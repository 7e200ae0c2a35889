import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import { addDays, getLocalDateTime } from '../../../lib/time.js';
import { getCalendarEntriesByItemId } from '../../catalog/releases/queries.js';
import type { DateRange } from '../../catalog/releases/release.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { planAlerts } from '../rules/plan-alerts.js';
import { isRepeatOf } from '../rules/release.js';
import { getItemIds, getUserIds, type TicketSale, type TimeWindow } from '../rules/rule.js';

/** A release alerts up to one day later, and the next day's episodes can supersede a season's date. */
function getCalendarRange({ startsAt, endsAt }: TimeWindow, timeZone: string): DateRange {
  return {
    startDate: addDays(getLocalDateTime(startsAt, timeZone).date, -1),
    endDate: addDays(getLocalDateTime(endsAt, timeZone).date, 1),
  };
}

async function getTicketSalesByItemId(
  database: Database,
  itemIds: string[],
  minOnSaleAt: number,
): Promise<Map<string, TicketSale>> {
  const items = await database.models.Item.findAll({
    attributes: ['id', 'title', 'subtitle', 'onSaleAt'],
    where: { id: itemIds, lifecycle: 'active', onSaleAt: { [Op.gte]: minOnSaleAt } },
    raw: true,
  });
  return new Map(
    items.flatMap(({ id, title, subtitle, onSaleAt }) =>
      onSaleAt === null ? [] : [[id, { itemId: id, title, subtitle, onSaleAt }]],
    ),
  );
}

/** Returns those of `episodeIds` that each of `userIds` has marked. */
export async function getWatchedIdsByUserId(
  database: Database,
  userIds: string[],
  episodeIds: string[],
): Promise<Map<string, Set<string>>> {
  const marks = await database.models.EpisodeMark.findAll({
    attributes: ['userId', 'episodeId'],
    where: { userId: userIds, episodeId: episodeIds, isDone: true },
    raw: true,
  });
  const watchedIdsByUserId = new Map(userIds.map((userId) => [userId, new Set<string>()]));
  for (const { userId, episodeId } of marks) watchedIdsByUserId.get(userId)?.add(episodeId);
  return watchedIdsByUserId;
}

/** All of `users` share a time zone and region, and therefore the dates of each item. */
async function listLocaleAlerts(
  database: Database,
  users: [User, ...User[]],
  window: TimeWindow,
): Promise<Alert[]> {
  const userIds = users.map((user) => user.id);
  const range = getCalendarRange(window, users[0].timeZone);
  const trackedItems = await listTrackedItems(database, userIds, { range });
  const itemIds = getItemIds(trackedItems);
  const entriesByItemId = await getCalendarEntriesByItemId(database, itemIds, users[0], range);
  const salesByItemId = await getTicketSalesByItemId(database, itemIds, window.startsAt);
  const episodes = [...entriesByItemId.values()].flat().flatMap((entry) => entry.episodes);
  const episodeIds = episodes.map((episode) => episode.id);
  const watchedIdsByUserId = await getWatchedIdsByUserId(database, userIds, episodeIds);

  const trackedItemsByUserId = groupBy(trackedItems, ({ userId }) => userId);
  return users.flatMap((user) => {
    const items = (trackedItemsByUserId.get(user.id) ?? [])
      .filter(({ isMuted }) => !isMuted)
      .map(({ itemId, unmutedFollowedAt }) => ({
        followedAt: unmutedFollowedAt,
        calendarEntries: entriesByItemId.get(itemId) ?? [],
        watchedEpisodeIds: watchedIdsByUserId.get(user.id) ?? new Set<string>(),
        ticketSale: salesByItemId.get(itemId),
      }));
    return planAlerts(user, items, window);
  });
}

async function removeRepeatedReleases(database: Database, alerts: Alert[]): Promise<Alert[]> {
  const [startDate] = alerts.flatMap(({ details }) => details.release?.date ?? []).sort();
  if (!startDate) return alerts;

  const sentJobs = await database.models.AlertJob.findAll({
    attributes: ['dedupeKey', 'userId', 'itemId', 'localDate'],
    where: {
      userId: getUserIds(alerts),
      kind: 'release',
      state: { [Op.ne]: 'queued' },
      localDate: { [Op.gte]: startDate },
    },
    raw: true,
  });
  const sentJobsByItemId = groupBy(sentJobs, (job) => job.itemId);
  return alerts.filter(
    (alert) => !sentJobsByItemId.get(alert.itemId)?.some((job) => isRepeatOf(alert, job)),
  );
}

/** Loads the input of `planAlerts` for `users` and returns its alerts, soonest first for each user. */
export async function listPlannedAlerts(
  database: Database,
  users: User[],
  window: TimeWindow,
): Promise<Alert[]> {
  const usersByLocale = groupBy(users, (user) => `${user.timeZone} ${user.region}`);
  const alertLists = await Promise.all(
    [...usersByLocale.values()].map((group) => listLocaleAlerts(database, group, window)),
  );
  return removeRepeatedReleases(database, alertLists.flat());
}
