import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

// Creating a formatter is a slow native call on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Every row reads today's date as it renders, and formatting is a native call too.
const offsetsByZoneAndMinute = new Map<string, number>();

// The local methods of Hermes's `Date` keep the zone in which the process started.
let deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Call it whenever the process resumes, since the phone may have traveled. */
export function refreshDeviceTimeZone(): void {
  deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  offsetsByZoneAndMinute.clear();
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Hermes has neither Temporal nor the `longOffset` format that the time zone libraries rely on. */
function computeOffsetMs(instant: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute, dayPeriod } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  // The 12-hour setting of iOS can override `hourCycle`.
  const hourOfDay = dayPeriod
    ? (Number(hour) % 12) + (/p/i.test(dayPeriod) ? 12 : 0)
    : Number(hour);
  const wallClockTime = Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    hourOfDay,
    Number(minute),
  );
  return wallClockTime - Math.floor(instant / millisecondsInMinute) * millisecondsInMinute;
}

export function getOffsetMs(instant: number, timeZone: string): number {
  const key = `${timeZone} ${Math.floor(instant / millisecondsInMinute)}`;
  const offsetMs = offsetsByZoneAndMinute.get(key) ?? computeOffsetMs(instant, timeZone);
  offsetsByZoneAndMinute.set(key, offsetMs);
  return offsetMs;
}

/** As on the server, a skipped hour becomes the next one and a repeated hour is its first occurrence. */
export function getZonedInstant(date: string, hour: number, timeZone: string): number {
  const wallClockTime = Date.parse(date) + hour * millisecondsInHour;
  const earlierOffsetMs = getOffsetMs(wallClockTime - millisecondsInDay, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockTime + millisecondsInDay, timeZone);
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (candidate) => getOffsetMs(wallClockTime - candidate, timeZone) === candidate,
  );
  return wallClockTime - (offsetMs ?? earlierOffsetMs);
}

/** Returns `instant` in the device's time zone, as `YYYY-MM-DD` and `HH:mm`. */
export function getDeviceDateTime(instant: number): { date: string; time: string } {
  const text = new Date(instant + getOffsetMs(instant, deviceTimeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Returns the instant at which `date` begins in the device's time zone. */
export function getMidnight(date: string): number {
  return getZonedInstant(date, 0, deviceTimeZone);
}

/** Returns the first midnight after `instant` in the device's time zone. */
export function getNextMidnight(instant: number): number {
  const nextDay = new Date(Date.parse(getDeviceDateTime(instant).date) + millisecondsInDay);
  return getMidnight(nextDay.toISOString().slice(0, 10));
}
