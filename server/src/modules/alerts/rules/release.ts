import type { User } from '../../../database/models/accounts.js';
import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import type { Category } from '../../../lib/catalog-enums.js';
import { addDays, getLocalDateTime } from '../../../lib/time.js';
import {
  describeRelease,
  pickDailyEntries,
  type CalendarEntry,
} from '../../catalog/releases/calendar-entries.js';
import { getAlertTiming, isAlertKindEnabled, type AlertedItem } from './rule.js';

function isFollowedInAdvance(user: User, followedAt: number, entry: CalendarEntry): boolean {
  if (getLocalDateTime(followedAt, user.timeZone).date < entry.date) return true;

  const { startsAt } = entry.release;
  const { sendAt } = getAlertTiming(user, 'release', entry.date);
  return startsAt !== null && followedAt < Math.min(Date.parse(startsAt), sendAt);
}

/** Whether a missed alert is sent on the next day. An event is over by then. */
export function hasNextDayAlert({ category }: { category: Category }): boolean {
  return category !== 'event';
}

/** Returns the alert for the release day, then a fallback unless the next day has its own alert. */
function createReleaseAlerts(
  user: User,
  entry: CalendarEntry,
  itemEntries: CalendarEntry[],
): Alert[] {
  const { item, date, providerDate } = entry;
  const description = describeRelease(entry, user.region);
  const createAlert = (localDate: string, prefix: string): Alert => ({
    title: item.title,
    body: `${prefix}: ${description}`,
    details: { release: { date, description } },
    ...createAlertIdentity(user.id, 'release', item.id, providerDate),
    ...getAlertTiming(user, 'release', localDate),
  });

  if (!hasNextDayAlert(item)) return [createAlert(date, 'Today')];

  const nextDate = addDays(date, 1);
  const hasNextDayRelease = itemEntries.some((other) => other.date === nextDate);
  const alert = createAlert(date, 'Out today');
  return hasNextDayRelease ? [alert] : [alert, createAlert(nextDate, 'Out yesterday')];
}

export function planReleaseAlerts(user: User, items: AlertedItem[]): Alert[] {
  if (!isAlertKindEnabled(user, 'release')) return [];

  return items.flatMap(({ calendarEntries, followedAt }) =>
    pickDailyEntries(calendarEntries)
      .filter((entry) => isFollowedInAdvance(user, followedAt, entry))
      .flatMap((entry) => createReleaseAlerts(user, entry, calendarEntries)),
  );
}

/**
 * Whether `sentAlert` told the same user of the same item, on the same day or the release day. The
 * unique key cannot detect that, because a corrected date or a merge of two items changes it.
 */
export function isRepeatOf(
  { dedupeKey, userId, itemId, localDate, details: { release } }: Alert,
  sentAlert: Pick<Alert, 'dedupeKey' | 'userId' | 'itemId' | 'localDate'>,
): boolean {
  if (!release || sentAlert.dedupeKey === dedupeKey) return false;
  const isSameDay = sentAlert.localDate === localDate || sentAlert.localDate === release.date;
  return isSameDay && sentAlert.userId === userId && sentAlert.itemId === itemId;
}
