import { Temporal } from 'temporal-polyfill';

import type { DatePrecision } from './catalog-enums.js';

/** `date` is the last day of the period, which is both its sort key and the day it is over. */
export interface PartialDate {
  date: string;
  precision: DatePrecision;
}

const PARTIAL_DATE_PATTERN =
  /^(?<year>\d{4})(?:-Q(?<quarter>[1-4])|-(?<month>0[1-9]|1[0-2])(?:-(?<day>0[1-9]|[12]\d|3[01]))?)?$/;

// Providers use years such as 0001 and 9999 to mean "unknown".
const MIN_YEAR = 1000;
const MAX_YEAR = 2200;
const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

function getMonthEnd(year: number, month: number): string {
  return Temporal.PlainDate.from({ year, month, day: 31 }, { overflow: 'constrain' }).toString();
}

/** Parses `2027`, `2027-Q3`, `2027-04` or `2027-04-20`. Returns null for any other `text`. */
export function parsePartialDate(text: string | null | undefined): PartialDate | null {
  const parts = text?.match(PARTIAL_DATE_PATTERN)?.groups;
  const year = Number(parts?.year);
  if (!text || !parts || year < MIN_YEAR || year > MAX_YEAR) return null;

  if (parts.quarter) {
    return { date: getMonthEnd(year, Number(parts.quarter) * 3), precision: 'quarter' };
  }
  if (!parts.month) return { date: getMonthEnd(year, 12), precision: 'year' };

  const monthEnd = getMonthEnd(year, Number(parts.month));
  if (!parts.day) return { date: monthEnd, precision: 'month' };
  return text <= monthEnd ? { date: text, precision: 'day' } : null;
}

/** Returns the last day of the period of `precision` that contains `date`. */
export function getPeriodEnd(date: string, precision: DatePrecision): string {
  if (precision === 'day') return date;
  const { year, month } = Temporal.PlainDate.from(date);
  const monthCount = MONTH_COUNTS[precision];
  return getMonthEnd(year, Math.ceil(month / monthCount) * monthCount);
}

/** Returns the first day of the period of `precision` that ends on `endDate`. */
export function getPeriodStart(endDate: string, precision: DatePrecision): string {
  if (precision === 'day') return endDate;
  const month = Number(endDate.slice(5, 7)) - MONTH_COUNTS[precision] + 1;
  return `${endDate.slice(0, 4)}-${String(month).padStart(2, '0')}-01`;
}
