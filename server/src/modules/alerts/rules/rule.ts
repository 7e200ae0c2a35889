import type { User } from '../../../database/models/accounts.js';
import type { StoredAlertJob } from '../../../database/models/alerts.js';
import type { Alert, AlertKind, AlertTiming } from '../../../lib/alert.js';
import { ALERT_CUTOFF_HOUR } from '../../../lib/shared-limits.js';
import { addDays, getLocalDateTime, getZonedInstant, HOUR_MS } from '../../../lib/time.js';
import type { AlertMode } from '../../../lib/user-enums.js';
import { getAlertHoursByKind, getEnabledAlertKinds } from '../../accounts/users/policy.js';
import type { SaleStart } from '../../catalog/events/queries.js';
import type { CalendarEntry } from '../../catalog/releases/calendar-entries.js';

/** Selects the alerts that have not expired at `startsAt` and are due by `endsAt`. */
export interface TimeWindow {
  startsAt: number;
  endsAt: number;
}

/** A tracked item that is not muted, with its dates around the window. */
export interface AlertedItem {
  /** The earliest unmuted follow that leads to it. */
  followedAt: number;
  alertMode: AlertMode;
  /** See `filterFollowedForOthers`. */
  isFollowedForOthers: boolean;
  calendarEntries: CalendarEntry[];
  /** See `getUnconfirmedItemIds`. */
  isUnconfirmed: boolean;
  /** The last episode of each season. */
  finaleIds: Set<string>;
  watchedEpisodeIds: Set<string>;
  ticketSales: SaleStart[];
}

export interface PlanInput {
  user: User;
  items: AlertedItem[];
  window: TimeWindow;
  /** `getZonedInstant`, computed once for all the users that are planned together. */
  getInstant: typeof getZonedInstant;
}

/** A pure rule for one dated kind. Of the alerts that share a key, the first in the window counts. */
export type AlertPlanner = (input: PlanInput) => Alert[];

export interface AlertJob extends StoredAlertJob {
  user: User;
}

export function isAlertKindEnabled(user: User, kind: AlertKind): boolean {
  return getEnabledAlertKinds(user).some((enabledKind) => enabledKind === kind);
}

export function getUserIds(rows: Pick<Alert, 'userId'>[]): string[] {
  return [...new Set(rows.map((row) => row.userId))];
}

export function getItemIds(rows: Pick<Alert, 'itemId'>[]): string[] {
  return [...new Set(rows.flatMap((row) => row.itemId ?? []))];
}

/** Returns the period from the user's hour for `kind` on `localDate` until 21:00, at least 1 hour. */
export function getAlertTiming(
  user: User,
  kind: AlertKind,
  localDate: string,
  getInstant = getZonedInstant,
): AlertTiming {
  const hoursByKind: Partial<Record<AlertKind, number>> = getAlertHoursByKind(user);
  const localHour = hoursByKind[kind] ?? user.alertHour;
  const sendAt = getInstant(localDate, localHour, user.timeZone);
  const cutoffAt = getInstant(localDate, ALERT_CUTOFF_HOUR, user.timeZone);
  return { localDate, localHour, sendAt, expiresAt: Math.max(cutoffAt, sendAt + HOUR_MS) };
}

/** Returns the timing of the first occurrence of the user's hour for `kind` from `instant` on. */
export function getNextAlertTiming(user: User, kind: AlertKind, instant: number): AlertTiming {
  const { date } = getLocalDateTime(instant, user.timeZone);
  const timing = getAlertTiming(user, kind, date);
  // An event during the chosen hour is sent at once instead of a day later.
  return instant < timing.sendAt + HOUR_MS ? timing : getAlertTiming(user, kind, addDays(date, 1));
}

/** Returns the timing of `job`, moved to its user's current time zone and hour while it is queued. */
export function getJobTiming(job: AlertJob): AlertTiming {
  const { sendAt, expiresAt, localDate, localHour } = job;
  if (job.state !== 'queued' || localDate === null) {
    return { sendAt, expiresAt, localDate, localHour };
  }

  const timing = getAlertTiming(job.user, job.kind, localDate);
  return { ...timing, expiresAt: Math.max(expiresAt, timing.expiresAt) };
}

export function isInWindow({ sendAt, expiresAt }: AlertTiming, window: TimeWindow): boolean {
  return expiresAt > window.startsAt && sendAt <= window.endsAt;
}
