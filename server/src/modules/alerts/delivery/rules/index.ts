import type { AlertKind } from '../../../../lib/alert.js';
import { selectValidFamilyAlerts } from '../../family-alerts/validation.js';
import type { AlertPlanner, AlertValidator } from '../rule.js';
import { selectValidDelayAlerts, selectValidTrailerAlerts } from './catalog-change.js';
import { planReleaseAlerts } from './release.js';
import { planTicketsAlerts } from './tickets.js';
import { planWatchPrompts, selectValidWatchPrompts } from './watch-prompt.js';
import { planWeeklyBriefAlerts } from './weekly-brief.js';

/** The kinds that follow from dates. */
export const ALERT_PLANNERS: AlertPlanner[] = [
  planReleaseAlerts,
  planWatchPrompts,
  planTicketsAlerts,
  planWeeklyBriefAlerts,
];

/** The kinds that an event causes through `enqueueAlerts`. */
export const ALERT_VALIDATORS: Partial<Record<AlertKind, AlertValidator>> = {
  did_you_watch: selectValidWatchPrompts,
  delay: selectValidDelayAlerts,
  trailer: selectValidTrailerAlerts,
  family: selectValidFamilyAlerts,
};
