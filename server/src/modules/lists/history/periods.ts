import { getLocalDateTime, getZonedInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { Period } from './history-sql.js';
import type { HistorySummary } from './schemas.js';

const MONTH_COUNT = 12;

/** Returns null, which is all time, without a `year`. */
export function getYearPeriod(year: number | undefined, timeZone: string): Period | null {
  if (year === undefined) return null;
  return {
    startsAt: getZonedInstant(`${year}-01-01`, 0, timeZone),
    endsAt: getZonedInstant(`${year + 1}-01-01`, 0, timeZone),
  };
}

/** An unknown `instant` is only in all time. */
export function isInPeriod(instant: number | null, period: Period | null): boolean {
  return !period || (instant !== null && instant >= period.startsAt && instant < period.endsAt);
}

export function listMonthStartDates(year: number): string[] {
  return Array.from(
    { length: MONTH_COUNT },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}-01`,
  );
}

/** Covers the years from the earliest of `instants` to the current one. */
export function listYearStartDates(instants: number[], { now, today, timeZone }: Viewer): string[] {
  const firstInstant = instants.reduce((left, right) => Math.min(left, right), now);
  const firstYear = Number.parseInt(getLocalDateTime(firstInstant, timeZone).date);
  const yearCount = Number.parseInt(today) - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => `${firstYear + index}-01-01`);
}

/** Counts each of `instants` for the last of the ascending `startDates` that is not after it. */
export function countByPeriod(
  instants: number[],
  startDates: string[],
  timeZone: string,
): HistorySummary['periods'] {
  const startInstants = startDates.map((date) => getZonedInstant(date, 0, timeZone));
  const periods = startDates.map((startDate) => ({ startDate, markCount: 0 }));
  for (const instant of instants) {
    const period = periods[startInstants.findLastIndex((startsAt) => startsAt <= instant)];
    if (period) period.markCount += 1;
  }
  return periods;
}
