import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import type { Category } from '../../../lib/catalog-enums.js';
import { addDays } from '../../../lib/time.js';
import {
  describeRelease,
  pickDailyEntries,
  type CalendarEntry,
} from '../../catalog/releases/calendar-entries.js';
import { isNewOffer } from '../../catalog/releases/release.js';
import { getEntryAlertModes, isSentInMode } from './alert-mode.js';
import { getAlertTiming, isAlertKindEnabled, type AlertedItem, type PlanInput } from './rule.js';

function isFollowedInAdvance(
  { user, getInstant }: PlanInput,
  followedAt: number,
  entry: CalendarEntry,
): boolean {
  if (followedAt < getInstant(entry.date, 0, user.timeZone)) return true;

  const { startsAt } = entry.release;
  if (startsAt === null) return false;
  if (isNewOffer(entry.release)) return followedAt <= Date.parse(startsAt);
  const { sendAt } = getAlertTiming(user, 'release', entry.date, getInstant);
  return followedAt < Math.min(Date.parse(startsAt), sendAt);
}

/** Whether a missed alert is sent on the next day. An event is over by then. */
export function hasNextDayAlert({ category }: { category: Category }): boolean {
  return category !== 'event';
}

/** Returns the release day, then the next day as a fallback unless that has its own release. */
function listAlertDates(date: string, calendarEntries: CalendarEntry[]): string[] {
  const nextDate = addDays(date, 1);
  return calendarEntries.some((other) => other.date === nextDate) ? [date] : [date, nextDate];
}

function createReleaseAlerts(
  { user, getInstant }: PlanInput,
  { alertMode, calendarEntries, finaleIds, isUnconfirmed }: AlertedItem,
  entry: CalendarEntry,
): Alert[] {
  const { item, date, providerDate } = entry;
  const alertModes = getEntryAlertModes(entry, finaleIds);
  if (!isSentInMode({ alertModes }, alertMode)) return [];

  const suffix = alertModes && alertMode === 'season_complete' ? ' · Season complete' : '';
  const description = describeRelease(entry, user.region) + suffix;
  const createAlert = (localDate: string, prefix: string): Alert => ({
    title: item.title,
    body: `${prefix}: ${description}`,
    details: { release: { date, description, isUnconfirmed }, alertModes },
    ...createAlertIdentity(user.id, 'release', item.id, providerDate),
    ...getAlertTiming(user, 'release', localDate, getInstant),
  });

  if (!hasNextDayAlert(item)) {
    return [createAlert(date, isUnconfirmed ? 'Expected today' : 'Today')];
  }

  const status = isUnconfirmed ? 'Expected' : 'Out';
  return listAlertDates(date, calendarEntries).map((localDate) =>
    createAlert(localDate, `${status} ${localDate === date ? 'today' : 'yesterday'}`),
  );
}

/** An offer can appear at any hour, and "Now on Lumen" is as true on the next morning. */
function createOfferAlerts(
  { user, getInstant }: PlanInput,
  { calendarEntries }: AlertedItem,
  entry: CalendarEntry,
): Alert[] {
  const { item, date, release } = entry;
  const description = describeRelease(entry, user.region);
  return listAlertDates(date, calendarEntries).map((localDate) => ({
    title: item.title,
    body: description,
    details: { release: { date, description }, isOffer: true },
    ...createAlertIdentity(user.id, 'release', item.id, `offer:${String(release.startsAt)}`),
    ...getAlertTiming(user, 'release', localDate, getInstant),
  }));
}

export function planReleaseAlerts(input: PlanInput): Alert[] {
  const { user, window, getInstant } = input;
  if (!isAlertKindEnabled(user, 'release')) return [];

  return input.items.flatMap((item) =>
    pickDailyEntries(item.calendarEntries)
      .filter(({ date }) => getInstant(date, 0, user.timeZone) <= window.endsAt)
      .filter((entry) => isFollowedInAdvance(input, item.followedAt, entry))
      .flatMap((entry) =>
        isNewOffer(entry.release)
          ? createOfferAlerts(input, item, entry)
          : createReleaseAlerts(input, item, entry),
      ),
  );
}
