import type { User } from '../../../database/models/accounts.js';
import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import { addDays, getLocalDateTime } from '../../../lib/time.js';
import { DAYS_PER_WEEK, getWeekRange } from '../../lists/calendar/ranges.js';
import { getAlertTiming, isAlertKindEnabled, type AlertedItem, type TimeWindow } from './rule.js';

/** Announces the Weekly Brief each Monday. The text has no counts, as a phone stores it weeks ahead. */
export function planWeeklyBriefAlerts(
  user: User,
  _items: AlertedItem[],
  window: TimeWindow,
): Alert[] {
  if (!isAlertKindEnabled(user, 'weekly_brief')) return [];

  const { startDate } = getWeekRange(getLocalDateTime(window.startsAt, user.timeZone).date);
  const endDate = getLocalDateTime(window.endsAt, user.timeZone).date;
  const alerts: Alert[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, DAYS_PER_WEEK)) {
    alerts.push({
      title: 'Your Weekly Brief',
      body: 'What’s out this week, what moved and what friends loved.',
      details: {},
      ...createAlertIdentity(user.id, 'weekly_brief', null, date),
      ...getAlertTiming(user, 'weekly_brief', date),
    });
  }
  return alerts;
}
