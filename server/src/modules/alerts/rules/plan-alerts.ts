import type { Alert } from '../../../lib/alert.js';
import { removeDuplicates } from '../../../lib/collections.js';
import { planReleaseAlerts } from './release.js';
import { isInWindow, type AlertPlanner, type PlanInput } from './rule.js';
import { planTicketsAlerts } from './tickets.js';
import { planWatchPrompts } from './watch-prompt.js';
import { planWeeklyBriefAlerts } from './weekly-brief.js';

/** The kinds that follow from dates. */
const ALERT_PLANNERS: AlertPlanner[] = [
  planReleaseAlerts,
  planWatchPrompts,
  planTicketsAlerts,
  planWeeklyBriefAlerts,
];

export function compareBySendAt(left: Alert, right: Alert): number {
  return left.sendAt - right.sendAt;
}

/** Returns the dated alerts in `input.window`, soonest first, with unique keys. */
export function planAlerts(input: PlanInput): Alert[] {
  const alerts = ALERT_PLANNERS.flatMap((planKind) => planKind(input))
    .filter((alert) => isInWindow(alert, input.window))
    .sort(compareBySendAt);
  return removeDuplicates(alerts, (alert) => alert.dedupeKey);
}
