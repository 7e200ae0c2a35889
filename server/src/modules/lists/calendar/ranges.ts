import { Temporal } from 'temporal-polyfill';

import { addDays } from '../../../lib/time.js';
import type { DateRange } from '../../catalog/releases/release.js';

export const DAYS_PER_WEEK = 7;

/** Returns the week from Monday to Sunday that contains `date`. */
export function getWeekRange(date: string): DateRange {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const startDate = addDays(date, -daysSinceMonday);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: string): DateRange {
  const month = Temporal.PlainYearMonth.from(date);
  return {
    startDate: `${month.toString()}-01`,
    endDate: `${month.toString()}-${month.daysInMonth}`,
  };
}
