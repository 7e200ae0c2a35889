import type { User } from '../../../database/models/accounts.js';
import type { AlertKind, AlertTiming } from '../../../lib/alert.js';
import { addDays, getLocalDateTime, getZonedInstant, HOUR_MS } from '../../../lib/time.js';
import { getAlertHoursByKind } from '../../accounts/users/policy.js';
import type { AlertJob, TimeWindow } from './rule.js';

const CUTOFF_HOUR = 21;

/** Returns the period from the user's hour for `kind` on `localDate` until 21:00, at least 1 hour. */
export function getAlertTiming(user: User, kind: AlertKind, localDate: string): AlertTiming {
  const hoursByKind: Partial<Record<AlertKind, number>> = getAlertHoursByKind(user);
  const localHour = hoursByKind[kind] ?? user.alertHour;
  const sendAt = getZonedInstant(localDate, localHour, user.timeZone);
  const cutoffAt = getZonedInstant(localDate, CUTOFF_HOUR, user.timeZone);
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
