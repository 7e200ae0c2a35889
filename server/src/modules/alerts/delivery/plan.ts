import type { User } from '../../../database/models/accounts.js';
import type { Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import type { AlertedItem, TimeWindow } from './rule.js';
import { ALERT_PLANNERS } from './rules/index.js';

export function compareBySendAt(left: Alert, right: Alert): number {
  return left.sendAt - right.sendAt;
}

/** Returns the dated alerts of `user` in `window`, soonest first, with unique keys. */
export function planAlerts(user: User, items: AlertedItem[], window: TimeWindow): Alert[] {
  const alerts = ALERT_PLANNERS.flatMap((planKind) => planKind(user, items, window))
    .filter(({ sendAt, expiresAt }) => expiresAt > window.startsAt && sendAt <= window.endsAt)
    .sort(compareBySendAt);
  return [...groupBy(alerts, (alert) => alert.dedupeKey).values()].map(([alert]) => alert);
}
