import { minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './text';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'CN', 'TW', 'JP', 'KR', 'HU', 'LT', 'MN'];

const DATE_PATTERNS = {
  short: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
  long: { dayFirst: 'd MMMM', monthFirst: 'MMMM d' },
  weekdayShort: { dayFirst: 'EEE d MMM', monthFirst: 'EEE, MMM d' },
  weekdayLong: { dayFirst: 'EEEE d MMMM', monthFirst: 'EEEE, MMMM d' },
};

const ADJACENT_DAY_LABELS: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface DateContext {
  /** The user's local day as YYYY-MM-DD. */
  today: string;
  isDayFirst: boolean;
  is24Hour: boolean;
}

/** `regionCode` and `is24Hour` are the device's settings, or null where it reports none. */
export function createDateContext(
  today: string,
  regionCode: string | null,
  is24Hour: boolean | null,
): DateContext {
  const isDayFirst = regionCode === null || !MONTH_FIRST_REGIONS.includes(regionCode);
  return { today, isDayFirst, is24Hour: is24Hour ?? isDayFirst };
}

/** Returns the calendar days from `today` to `date`, negative for a past date. */
export function countDaysUntil(date: string, today: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** Formats a YYYY-MM-DD `date`. The year is included unless it is the current one. */
export function formatDate(date: string, context: DateContext, style: DateStyle = 'short'): string {
  const { dayFirst, monthFirst } = DATE_PATTERNS[style];
  const [dayPattern, yearPattern] = context.isDayFirst
    ? [dayFirst, ' yyyy']
    : [monthFirst, ', yyyy'];
  const isCurrentYear = date.slice(0, 4) === context.today.slice(0, 4);
  return format(parseISO(date), isCurrentYear ? dayPattern : dayPattern + yearPattern);
}

/** Formats an HH:mm `time` as "21:00" or "9:00 PM". */
export function formatTime(time: string, context: DateContext): string {
  return context.is24Hour ? time : format(parseISO(`2000-01-01T${time}`), 'h:mm a');
}

/** Formats an `hour` from 0 to 23 as "08:00" or "8:00 AM". */
export function formatHour(hour: number, context: DateContext): string {
  return formatTime(`${String(hour).padStart(2, '0')}:00`, context);
}

/** Returns "Today" or "Tomorrow", the only days that are shown in amber, and otherwise null. */
export function formatImminentDay(date: string, today: string): string | null {
  return date < today ? null : (ADJACENT_DAY_LABELS[countDaysUntil(date, today)] ?? null);
}

/** Returns "Yesterday", "Today", "Tomorrow", "In 7 days" or "3 days ago". */
export function formatDayDistance(date: string, today: string): string {
  const dayCount = countDaysUntil(date, today);
  const distance = formatCount(Math.abs(dayCount), 'day');
  return ADJACENT_DAY_LABELS[dayCount] ?? (dayCount > 0 ? `In ${distance}` : `${distance} ago`);
}

/** Returns "45 min", "2 h" or "2 h 18 min". */
export function formatRuntime(runtimeMinutes: number): string {
  const hours = Math.floor(runtimeMinutes / minutesInHour);
  const minutes = runtimeMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
