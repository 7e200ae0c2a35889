import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import { addDays, DAY_MS, getUtcDate } from '../../../lib/time.js';
import { DAYS_PER_WEEK, getWeekRange } from '../../lists/calendar/ranges.js';
import { getAlertTiming, isAlertKindEnabled, type PlanInput } from './rule.js';

/** Announces the Weekly Brief each Monday. The text has no counts, as a phone stores it weeks ahead. */
export function planWeeklyBriefAlerts({ user, window, getInstant }: PlanInput): Alert[] {
  if (!isAlertKindEnabled(user, 'weekly_brief')) return [];

  // These UTC dates enclose the window in every time zone.
  const { startDate } = getWeekRange(getUtcDate(window.startsAt - DAY_MS));
  const endDate = getUtcDate(window.endsAt + DAY_MS);
  const alerts: Alert[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, DAYS_PER_WEEK)) {
    alerts.push({
      title: 'Your Weekly Brief',
      body: 'What’s out this week, what moved and what friends loved.',
      details: {},
      ...createAlertIdentity(user.id, 'weekly_brief', null, date),
      ...getAlertTiming(user, 'weekly_brief', date, getInstant),
    });
  }
  return alerts;
}
