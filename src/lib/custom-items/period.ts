import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DatePrecision } from '@/lib/api/generated';
import type { Period } from '@/lib/forms/custom-item-schema';

export const UNKNOWN_PERIOD: Period = { date: null, datePrecision: null };

const END_FUNCTIONS = { month: endOfMonth, quarter: endOfQuarter, year: endOfYear };

/** Returns the period that contains `date`. Like the server, it names a period by its last day. */
export function createPeriod(date: string, datePrecision: DatePrecision): Period {
  if (datePrecision === 'day') return { date, datePrecision };
  const lastDay = END_FUNCTIONS[datePrecision](parseISO(date));
  return { date: format(lastDay, 'yyyy-MM-dd'), datePrecision };
}
