import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

import { getOrInsertComputed } from './collections.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

interface LocalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

const MAX_CACHE_SIZE = 10_000;

// A Temporal conversion takes about 12 µs, which dominates a list of thousands of episodes.
const dayStartOffsetsByZone = new Map<string, Map<number, number>>();
const zonedInstants = new LRUCache<string, number>({ max: MAX_CACHE_SIZE });
// Episodes share their air times, and `toISOString` is the largest cost of a schedule.
const instantTexts = new LRUCache<number, string>({ max: MAX_CACHE_SIZE });

function getOffsetMs(instant: number, timeZone: string): number {
  const dateTime = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone);
  return dateTime.offsetNanoseconds / 1e6;
}

function getDayStartOffsetMs(epochDay: number, timeZone: string): number {
  const offsets = getOrInsertComputed(
    dayStartOffsetsByZone,
    timeZone,
    () => new Map<number, number>(),
  );
  return getOrInsertComputed(offsets, epochDay, () => getOffsetMs(epochDay * DAY_MS, timeZone));
}

export function formatInstant(instant: number): string {
  return getOrInsertComputed(instantTexts, instant, () => new Date(instant).toISOString());
}

export function getLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  const epochDay = Math.floor(instant / DAY_MS);
  const dayStartOffsetMs = getDayStartOffsetMs(epochDay, timeZone);
  const hasTransition = dayStartOffsetMs !== getDayStartOffsetMs(epochDay + 1, timeZone);
  const offsetMs = hasTransition ? getOffsetMs(instant, timeZone) : dayStartOffsetMs;
  const text = formatInstant(instant + offsetMs);
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/**
 * Returns the instant at which `hour` occurs on `date` in `timeZone`. A skipped hour becomes the
 * next one, and a repeated hour is its first occurrence.
 */
export function getZonedInstant(date: string, hour: number, timeZone: string): number {
  return getOrInsertComputed(zonedInstants, `${timeZone} ${date} ${hour}`, () => {
    const plainDate = Temporal.PlainDate.from(date);
    return plainDate.toZonedDateTime({ timeZone, plainTime: { hour } }).epochMilliseconds;
  });
}

export function addDays(date: string, dayCount: number): string {
  return formatInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}
