import type { Database } from '../../../database/database.js';
import { findRows } from '../../../database/find-rows.js';
import type { User } from '../../../database/models/accounts.js';
import type { Device } from '../../../database/models/alerts.js';
import type { Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import { DAY_MS, formatInstant } from '../../../lib/time.js';
import type { PushTarget } from '../../../push/push-gateway.js';
import { listUserAlerts } from '../delivery/queries.js';
import { getItemIds } from '../rules/rule.js';
import { getRepeatKey } from '../rules/watch-prompt.js';
import { loadMergedKeyResolver } from './merged-keys.js';
import type { DeviceAlert } from './schemas.js';

const UPCOMING_PERIOD_MS = 30 * DAY_MS;
/** iOS keeps 64 pending notifications and drops any others without an error. */
const MAX_ALERT_COUNT = 60;

/** Returns the devices of `userIds` that may show notifications. */
export async function getDevicesByUserId(
  { models }: Database,
  userIds: string[],
): Promise<Map<string, Device[]>> {
  const devices = (await findRows(models.Device, {
    where: { hasNotificationPermission: true },
    include: { association: 'session', attributes: ['userId'], where: { userId: userIds } },
  })) as (Device & { 'session.userId': string })[];
  return groupBy(devices, (device) => device['session.userId']);
}

/**
 * Like `getDevicesByUserId`, but a device that holds the alert of an item that was merged into one
 * of `itemIds` also has that alert's new key.
 */
export async function getPushTargetsByUserId(
  database: Database,
  userIds: string[],
  itemIds: string[],
): Promise<Map<string, PushTarget[]>> {
  const devicesByUserId = await getDevicesByUserId(database, userIds);
  const resolveMergedKeys = await loadMergedKeyResolver(database, itemIds);
  for (const { scheduledAlertKeys } of [...devicesByUserId.values()].flat()) {
    scheduledAlertKeys.push(...resolveMergedKeys(scheduledAlertKeys));
  }
  return devicesByUserId;
}

/** Returns the unmuted follows of `userId` whose target is one of `itemIds` or a creator of one. */
async function listItemFollows(
  { models }: Database,
  userId: string,
  itemIds: string[],
): Promise<{ itemId: string; targetId: string }[]> {
  const credits = await models.CreatorItem.findAll({ where: { itemId: itemIds }, raw: true });
  const targets = [
    ...itemIds.map((itemId) => ({ itemId, targetId: itemId })),
    ...credits.map(({ itemId, creatorId }) => ({ itemId, targetId: creatorId })),
  ];
  const targetIds = targets.map((target) => target.targetId);
  const follows = await models.Follow.findAll({
    attributes: ['targetId'],
    where: { userId, targetId: targetIds, isFollowed: true, isMuted: false },
    raw: true,
  });
  const followedIds = new Set(follows.map((follow) => follow.targetId));
  return targets.filter((target) => followedIds.has(target.targetId));
}

export async function createDeviceAlerts(
  database: Database,
  { id: userId, timeZone }: User,
  alerts: Alert[],
): Promise<DeviceAlert[]> {
  const follows = await listItemFollows(database, userId, getItemIds(alerts));
  return alerts.map(({ details: { prompt = null, alertModes }, ...alert }) => ({
    dedupeKey: alert.dedupeKey,
    userId,
    kind: alert.kind,
    itemId: alert.itemId,
    title: alert.title,
    body: alert.body,
    sendAt: formatInstant(alert.sendAt),
    expiresAt: formatInstant(alert.expiresAt),
    localDate: alert.localDate,
    localHour: alert.localHour,
    timeZone,
    followedTargetIds: follows
      .filter((follow) => follow.itemId === alert.itemId)
      .map((follow) => follow.targetId),
    alertModes,
    prompt,
    repeatKey: prompt && !prompt.isRepeat ? getRepeatKey(alert.dedupeKey) : null,
  }));
}

/** Removes those of `dueAlerts` that the session's device has shown under a merged item's key. */
async function removeShownAlerts(
  database: Database,
  sessionTokenHash: string,
  dueAlerts: Alert[],
): Promise<Alert[]> {
  if (dueAlerts.length === 0) return dueAlerts;

  const resolveMergedKeys = await loadMergedKeyResolver(database, getItemIds(dueAlerts));
  const devices = await findRows(database.models.Device, { where: { sessionTokenHash } });
  const shownKeys = resolveMergedKeys(devices.flatMap((device) => device.scheduledAlertKeys));
  return dueAlerts.filter(({ dedupeKey }) => !shownKeys.includes(dedupeKey));
}

/** Returns the latest due and the soonest future alerts. */
export async function listDeviceAlerts(
  database: Database,
  user: User,
  sessionTokenHash: string,
  now: number,
): Promise<DeviceAlert[]> {
  const window = { startsAt: now, endsAt: now + UPCOMING_PERIOD_MS };
  const alerts = await listUserAlerts(database, user, window);
  const dueAlerts = alerts.filter((alert) => alert.sendAt <= now).slice(-MAX_ALERT_COUNT);
  return createDeviceAlerts(database, user, [
    ...(await removeShownAlerts(database, sessionTokenHash, dueAlerts)),
    ...alerts.filter((alert) => alert.sendAt > now).slice(0, MAX_ALERT_COUNT),
  ]);
}
