import { Temporal } from 'temporal-polyfill';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

interface LocalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

export function formatInstant(instant: number): string {
  return new Date(instant).toISOString();
}

export function getUtcDate(instant: number): string {
  return formatInstant(instant).slice(0, 10);
}

export function getLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  const text = Temporal.Instant.fromEpochMilliseconds(instant).toString({ timeZone });
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/**
 * Returns the instant at which `hour` occurs on `date` in `timeZone`. A skipped hour becomes the
 * next one, and a repeated hour is its first occurrence.
 */
export function getZonedInstant(date: string, hour: number, timeZone: string): number {
  const plainDate = Temporal.PlainDate.from(date);
  return plainDate.toZonedDateTime({ timeZone, plainTime: { hour } }).epochMilliseconds;
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}
