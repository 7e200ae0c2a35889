import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { Device } from '../../../database/models/alerts.js';
import type { Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import { DEFAULT_RELEASE_PREFERENCES } from '../../../lib/release-preferences.js';
import { addDays } from '../../../lib/time.js';
import { createViewer } from '../../../lib/viewer.js';
import { listScheduledItems, loadCalendarEntryLookup } from '../../catalog/releases/queries.js';
import { resolveMergedIds } from '../../catalog/storage/queries.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { getDevicesByUserId } from '../devices/queries.js';
import {
  createCorrection,
  hasMoved,
  listScheduledReleases,
  type ScheduledRelease,
} from '../rules/correction.js';
import { getItemIds, isAlertKindEnabled, isInWindow, type TimeWindow } from '../rules/rule.js';
import { getCalendarRange, groupByLocale } from './queries.js';
import { removeRepeatedAlerts } from './repeats.js';

/** A release that is still planned for its day has not moved, and needs no further query. */
function isPlanned(release: ScheduledRelease, plannedAlerts: Alert[]): boolean {
  return plannedAlerts.some(
    ({ itemId, details }) =>
      itemId === release.itemId && details.release?.date === release.localDate,
  );
}

/** Users of one locale with the same key see the same announced dates. */
function getPreferenceKey({ releasePreferences }: User): string {
  const services = releasePreferences.services.map(({ id }) => id);
  return JSON.stringify({ ...releasePreferences, services });
}

/** Corrects those of `releases` that have moved. Their users share a locale and a preference key. */
async function createCorrections(
  database: Database,
  releases: [ScheduledRelease, ...ScheduledRelease[]],
  window: TimeWindow,
): Promise<Alert[]> {
  const viewer = createViewer(releases[0].user, window.startsAt);
  const itemIds = getItemIds(releases);
  const userIds = releases.map(({ user }) => user.id);
  const trackedItems = await listTrackedItems(database, userIds, { itemIds });
  const range = getCalendarRange(window, viewer.timeZone);
  const getEntries = await loadCalendarEntryLookup(database, itemIds, viewer, range);
  const dateMoves = await database.models.CatalogChange.findAll({
    where: { itemId: itemIds, kind: 'date_moved' },
  });
  const items = await listScheduledItems(database, viewer, itemIds);
  return releases.flatMap((release) => {
    const item = items.find(({ id }) => id === release.itemId);
    const isAlerting = trackedItems.some(
      ({ userId, itemId, isMuted }) =>
        userId === release.user.id && itemId === release.itemId && !isMuted,
    );
    if (!item || !isAlerting) return [];

    // A date that the user has excluded since the device synchronized has not moved.
    const isDateMoved = dateMoves.some(
      ({ itemId, previousDate }) => itemId === item.id && previousDate === release.providerDate,
    );
    const preferences = isDateMoved ? viewer.releasePreferences : DEFAULT_RELEASE_PREFERENCES;
    return hasMoved(release, getEntries(item.id, preferences))
      ? createCorrection(release, item)
      : [];
  });
}

/** A device keeps the id of a merged item until it syncs. */
async function resolveMergedItems(
  database: Database,
  releases: ScheduledRelease[],
): Promise<ScheduledRelease[]> {
  if (releases.length === 0) return releases;
  const itemIds = await resolveMergedIds(
    database,
    releases.map(({ itemId }) => itemId),
  );
  return releases.map((release, index) => ({
    ...release,
    itemId: itemIds[index] ?? release.itemId,
  }));
}

/** All of `users` share a time zone and region. */
async function listLocaleCorrections(
  database: Database,
  users: [User, ...User[]],
  devicesByUserId: Map<string, Device[]>,
  alertsByUserId: Map<string, Alert[]>,
  window: TimeWindow,
): Promise<Alert[]> {
  const viewer = createViewer(users[0], window.startsAt);
  const localDates = [viewer.today, addDays(viewer.today, 1)];
  const unplannedReleases = users.flatMap((user) =>
    (devicesByUserId.get(user.id) ?? [])
      .flatMap((device) => listScheduledReleases(user, device, localDates))
      .filter((release) => !isPlanned(release, alertsByUserId.get(user.id) ?? [])),
  );
  const releases = await resolveMergedItems(database, unplannedReleases);
  const correctionLists = await Promise.all(
    [...groupBy(releases, ({ user }) => getPreferenceKey(user)).values()].map((group) =>
      createCorrections(database, group, window),
    ),
  );
  return correctionLists.flat();
}

/**
 * Returns a correction for each release alert that a device will show within `window`, of at most a
 * day, although its date has moved. `plannedAlerts` are those of `users` in that window.
 */
export async function listCorrections(
  database: Database,
  users: User[],
  plannedAlerts: Alert[],
  window: TimeWindow,
): Promise<Alert[]> {
  const alertedUsers = users.filter((user) => isAlertKindEnabled(user, 'release'));
  const devicesByUserId = await getDevicesByUserId(
    database,
    alertedUsers.map(({ id }) => id),
  );
  const alertsByUserId = groupBy(plannedAlerts, (alert) => alert.userId);
  const correctionLists = await Promise.all(
    groupByLocale(alertedUsers).map((group) =>
      listLocaleCorrections(database, group, devicesByUserId, alertsByUserId, window),
    ),
  );
  const corrections = correctionLists.flat().filter((alert) => isInWindow(alert, window));
  return removeRepeatedAlerts(database, corrections);
}
