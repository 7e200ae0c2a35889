import { millisecondsInDay } from 'date-fns/constants';

import type { Alert } from '@/lib/api/generated';
import { getOffsetMs, getZonedInstant } from '@/lib/time-zone';

type LocalSchedule = Pick<Alert, 'localDate' | 'localHour' | 'timeZone'>;

/** Returns the date `dayCount` days after that of `instant` in `timeZone`. */
export function addLocalDays(instant: number, dayCount: number, timeZone: string): string {
  const wallClockTime = instant + getOffsetMs(instant, timeZone) + dayCount * millisecondsInDay;
  return new Date(wallClockTime).toISOString().slice(0, 10);
}

/** Moves `alert` to another local date, hour or zone. An alert without a local time stays as it is. */
export function rescheduleAlert(alert: Alert, changes: Partial<LocalSchedule>): Alert {
  const { localDate, localHour, timeZone } = { ...alert, ...changes };
  const isUnchanged =
    localDate === alert.localDate && localHour === alert.localHour && timeZone === alert.timeZone;
  if (isUnchanged || localDate === null || localHour === null) return alert;

  const sendAt = getZonedInstant(localDate, localHour, timeZone);
  const lifetimeMs = Date.parse(alert.expiresAt) - Date.parse(alert.sendAt);
  return {
    ...alert,
    ...changes,
    sendAt: new Date(sendAt).toISOString(),
    expiresAt: new Date(sendAt + lifetimeMs).toISOString(),
  };
}

export function isDue({ sendAt }: Pick<Alert, 'sendAt'>, now: number): boolean {
  return Date.parse(sendAt) <= now;
}

export function isExpired({ expiresAt }: Pick<Alert, 'expiresAt'>, now: number): boolean {
  return Date.parse(expiresAt) <= now;
}
