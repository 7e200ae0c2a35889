import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { DAY_MS, formatInstant } from '../../../lib/time.js';
import { getCoViewersByItemId } from '../../social/viewing-groups/queries.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { listUserAlerts } from '../delivery/queries.js';
import { createDeviceAlerts } from '../devices/queries.js';
import { getItemIds } from '../rules/rule.js';
import type { WatchPrompt } from './schemas.js';

const OPEN_PROMPT_PERIOD_MS = 7 * DAY_MS;
/** My Brief shows one prompt at a time. The others let an offline device show the next. */
const MAX_PROMPT_COUNT = 5;

/** Returns the oldest open prompts, then the soonest of those that are due by `endsAt`. */
export async function listWatchPrompts(
  database: Database,
  user: User,
  now: number,
  endsAt = now + OPEN_PROMPT_PERIOD_MS,
): Promise<WatchPrompt[]> {
  const startsAt = now - OPEN_PROMPT_PERIOD_MS;
  const alertKinds = user.alertKinds.filter((kind) => kind === 'did_you_watch');
  const userAlerts = await listUserAlerts(database, { ...user, alertKinds }, { startsAt, endsAt });
  const prompts = userAlerts.filter(
    ({ kind, sendAt }) => kind === 'did_you_watch' && sendAt > startsAt,
  );
  const openPrompts = prompts.filter(({ sendAt }) => sendAt <= now);
  const futurePrompts = prompts.filter(({ sendAt }) => sendAt > now);

  const alerts = await createDeviceAlerts(database, user, [
    ...openPrompts.slice(0, MAX_PROMPT_COUNT),
    ...futurePrompts.slice(0, MAX_PROMPT_COUNT),
  ]);
  const items = await listItemLabels(database, getItemIds(alerts));
  const coViewersByItemId = await getCoViewersByItemId(database, user.id, getItemIds(alerts));
  return alerts.flatMap((alert) => {
    const item = items.find(({ id }) => id === alert.itemId);
    const closesAt = formatInstant(Date.parse(alert.sendAt) + OPEN_PROMPT_PERIOD_MS);
    return item ? { alert, item, coViewers: coViewersByItemId[item.id] ?? [], closesAt } : [];
  });
}

export async function findDueWatchPrompt(
  database: Database,
  user: User,
  now: number,
): Promise<WatchPrompt | undefined> {
  const [prompt] = await listWatchPrompts(database, user, now, now);
  return prompt;
}
