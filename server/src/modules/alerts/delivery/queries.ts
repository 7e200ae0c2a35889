import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import { DAY_MS, formatInstant } from '../../../lib/time.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { getCoViewersByItemId } from '../../social/viewing-groups/queries.js';
import { listAlertJobs } from './job-queries.js';
import { listPlannedAlerts } from './plan-queries.js';
import { compareBySendAt } from './plan.js';
import type { TimeWindow } from './rule.js';
import { getRepeatKey } from './rules/watch-prompt.js';
import type { DeviceAlert, WatchPrompt } from './schemas.js';
import { getJobTiming } from './timing.js';
import { selectValidJobs } from './validation.js';

const UPCOMING_PERIOD_MS = 30 * DAY_MS;
/** iOS keeps 64 pending notifications and drops any others without an error. */
const MAX_ALERT_COUNT = 60;
const OPEN_PROMPT_PERIOD_MS = 7 * DAY_MS;
/** Hundreds of follows reach the limit within this period, which spares planning the full one. */
const SHORT_PERIOD_MS = 7 * DAY_MS;
/** Fewer followed items rarely fill `SHORT_PERIOD_MS`, so planning it first would be wasted. */
export const MIN_LONG_LIST_SIZE = 150;

async function getAnsweredKeys(database: Database, userId: string): Promise<Set<string>> {
  return new Set(
    await database.selectJson<string[]>(
      'SELECT json_group_array(dedupe_key) AS json FROM watch_prompt_answers WHERE user_id = $userId',
      { userId },
    ),
  );
}

/** Returns the unanswered alerts in `window`, soonest first. A job replaces its planned alert. */
async function listUserAlerts(
  database: Database,
  user: User,
  window: TimeWindow,
  now: number,
): Promise<Alert[]> {
  const [plannedAlerts, answeredKeys] = await Promise.all([
    listPlannedAlerts(database, [user], window),
    getAnsweredKeys(database, user.id),
  ]);
  const plannedKeys = new Set(plannedAlerts.map((alert) => alert.dedupeKey));
  const jobs = await listAlertJobs(
    database,
    '$userId',
    `(origin = 'event' OR dedupe_key IN (SELECT value FROM json_each($plannedKeys)))`,
    { userId: user.id, plannedKeys: [...plannedKeys] },
  );

  const jobKeys = new Set(jobs.map((job) => job.dedupeKey));
  const unexpiredJobs = jobs
    .map((job) => ({ ...job, ...getJobTiming(job) }))
    .filter((job) => job.expiresAt > window.startsAt && job.sendAt <= window.endsAt);
  return [
    ...(await selectValidJobs(database, unexpiredJobs, now)),
    ...plannedAlerts.filter((alert) => !jobKeys.has(alert.dedupeKey)),
  ]
    .filter((alert) => !answeredKeys.has(alert.dedupeKey))
    .sort(compareBySendAt);
}

/** Keeps the latest due and the soonest future of the sorted `alerts`. */
function limitAlerts(alerts: Alert[], now: number): Alert[] {
  return [
    ...alerts.filter((alert) => alert.sendAt <= now).slice(-MAX_ALERT_COUNT),
    ...alerts.filter((alert) => alert.sendAt > now).slice(0, MAX_ALERT_COUNT),
  ];
}

function getItemIds(alerts: Pick<Alert, 'itemId'>[]): string[] {
  return [...new Set(alerts.flatMap((alert) => alert.itemId ?? []))];
}

async function createDeviceAlerts(
  database: Database,
  { id: userId, timeZone }: User,
  alerts: Alert[],
): Promise<DeviceAlert[]> {
  const follows = await database.selectRows<{ itemId: string; targetId: string }>(
    `SELECT item_id AS itemId, target_id AS targetId
     FROM (
       SELECT value AS item_id, 'item' AS target_type, value AS target_id FROM json_each($itemIds)
       UNION ALL
       SELECT item_id, 'creator', creator_id FROM creator_items
       WHERE item_id IN (SELECT value FROM json_each($itemIds)))
     CROSS JOIN follows USING (target_type, target_id)
     WHERE user_id = $userId AND is_followed AND NOT is_muted`,
    { userId, itemIds: getItemIds(alerts) },
  );
  const followsByItemId = groupBy(follows, (follow): string | null => follow.itemId);
  return alerts.map(({ details: { prompt = null }, ...alert }) => ({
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
    followedTargetIds: followsByItemId.get(alert.itemId)?.map((follow) => follow.targetId) ?? [],
    prompt,
    repeatKey: prompt && !prompt.isRepeat ? getRepeatKey(alert.dedupeKey) : null,
  }));
}

/** Returns the alerts of `UPCOMING_PERIOD_MS`, or at least as many of them as a device holds. */
async function listUpcomingAlerts(database: Database, user: User, now: number): Promise<Alert[]> {
  const listAlertsWithin = (periodMs: number): Promise<Alert[]> =>
    listUserAlerts(database, user, { startsAt: now, endsAt: now + periodMs }, now);

  const itemCount = await database.selectJson<number>(
    `SELECT count(*) AS json FROM follows
     WHERE user_id = $userId AND target_type = 'item' AND is_followed`,
    { userId: user.id },
  );
  if (itemCount >= MIN_LONG_LIST_SIZE) {
    const alerts = await listAlertsWithin(SHORT_PERIOD_MS);
    if (alerts.filter(({ sendAt }) => sendAt > now).length >= MAX_ALERT_COUNT) return alerts;
  }
  return listAlertsWithin(UPCOMING_PERIOD_MS);
}

export async function listDeviceAlerts(
  database: Database,
  user: User,
  now: number,
): Promise<DeviceAlert[]> {
  const alerts = await listUpcomingAlerts(database, user, now);
  return createDeviceAlerts(database, user, limitAlerts(alerts, now));
}

async function listPromptAlerts(
  database: Database,
  user: User,
  now: number,
  endsAt: number,
): Promise<Alert[]> {
  const window = { startsAt: now - OPEN_PROMPT_PERIOD_MS, endsAt };
  const alertKinds = user.alertKinds.filter((kind) => kind === 'did_you_watch');
  const alerts = await listUserAlerts(database, { ...user, alertKinds }, window, now);
  return limitAlerts(
    alerts.filter(({ kind, sendAt }) => kind === 'did_you_watch' && sendAt > window.startsAt),
    now,
  );
}

async function createWatchPrompts(
  database: Database,
  user: User,
  prompts: Alert[],
): Promise<WatchPrompt[]> {
  const [alerts, items, coViewersByItemId] = await Promise.all([
    createDeviceAlerts(database, user, prompts),
    listItemLabels(database, getItemIds(prompts)),
    getCoViewersByItemId(database, user.id, getItemIds(prompts)),
  ]);
  return alerts.flatMap((alert) => {
    const item = items.find(({ id }) => id === alert.itemId);
    const closesAt = formatInstant(Date.parse(alert.sendAt) + OPEN_PROMPT_PERIOD_MS);
    return item ? { alert, item, coViewers: coViewersByItemId[item.id] ?? [], closesAt } : [];
  });
}

/** Includes the prompts of the next 7 days, so that an offline device opens them on time. */
export async function listWatchPrompts(
  database: Database,
  user: User,
  now: number,
): Promise<WatchPrompt[]> {
  const prompts = await listPromptAlerts(database, user, now, now + OPEN_PROMPT_PERIOD_MS);
  return createWatchPrompts(database, user, prompts);
}

/** Returns the first of the prompts in `listWatchPrompts` that are due at `now`. */
export async function findDueWatchPrompt(
  database: Database,
  user: User,
  now: number,
): Promise<WatchPrompt | undefined> {
  const [prompt] = await listPromptAlerts(database, user, now, now);
  return prompt && (await createWatchPrompts(database, user, [prompt]))[0];
}
