import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Alert } from '@/lib/api/generated';

type LocalSchedule = Pick<Alert, 'localDate' | 'localHour' | 'timeZone'>;

// Hermes has neither Temporal nor the `longOffset` format that the time zone libraries rely on.
function getOffsetMs(instant: number, timeZone: string): number {
  const parts = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  const wallClockTime = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:00Z`);
  return wallClockTime - (instant - (instant % millisecondsInMinute));
}

/** As on the server, a skipped hour becomes the next one and a repeated hour is its first occurrence. */
function getZonedInstant(date: string, hour: number, timeZone: string): number {
  const wallClockTime = Date.parse(date) + hour * millisecondsInHour;
  const earlierOffsetMs = getOffsetMs(wallClockTime - millisecondsInDay, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockTime + millisecondsInDay, timeZone);
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (candidate) => getOffsetMs(wallClockTime - candidate, timeZone) === candidate,
  );
  return wallClockTime - (offsetMs ?? earlierOffsetMs);
}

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
