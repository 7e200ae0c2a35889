import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CreatorEvent, TicketSale } from '@/lib/api/generated';
import { getDeviceDateTime } from '@/lib/time-zone';

import {
  countDaysUntil,
  formatDate,
  formatImminentDay,
  formatTime,
  type DateContext,
} from './dates';
import { formatReleaseDate, formatWithdrawal, getExactDate } from './releases';
import { joinDetails } from './text';

const MAX_WEEKDAY_DAY_COUNT = 6;

export function isBeforeSale(onSaleAt: string | null, now: number): boolean {
  return onSaleAt !== null && Date.parse(onSaleAt) > now;
}

/** Whether a presale or the public sale has started. Without any sale date, tickets count as on sale. */
export function isOnSale({ onSaleAt, presales }: CreatorEvent, now: number): boolean {
  return !isBeforeSale(presales[0]?.startsAt ?? onSaleAt, now);
}

function findNextSale({ onSaleAt, presales }: CreatorEvent, now: number): TicketSale | undefined {
  const sales = onSaleAt === null ? presales : [...presales, { name: null, startsAt: onSaleAt }];
  return sales.find(({ startsAt }) => isBeforeSale(startsAt, now));
}

function getLocalDateAndTime(
  instant: string,
  context: DateContext,
): { date: string; time: string } {
  const { date, time } = getDeviceDateTime(Date.parse(instant));
  return { date, time: formatTime(time, context) };
}

/** Returns "Friday 15 January, 10:00", in device time. */
export function formatSaleDateTime(onSaleAt: string, context: DateContext): string {
  const { date, time } = getLocalDateAndTime(onSaleAt, context);
  return `${formatDate(date, context, 'weekdayLong')}, ${time}`;
}

/** Returns "on sale today 10:00", "presale Fri 10:00" or "on sale 5 Feb, 10:00", in device time. */
export function formatSaleStart({ name, startsAt }: TicketSale, context: DateContext): string {
  const label = name === null ? 'on sale' : 'presale';
  const { date, time } = getLocalDateAndTime(startsAt, context);
  if (countDaysUntil(date, context.today) > MAX_WEEKDAY_DAY_COUNT) {
    return `${label} ${formatDate(date, context)}, ${time}`;
  }
  const day =
    formatImminentDay(date, context.today)?.toLowerCase() ?? format(parseISO(date), 'EEE');
  return `${label} ${day} ${time}`;
}

/** Returns "Manchester · 2 km", led by the date unless that is an exact day of the current year. */
export function formatEventDetails(event: CreatorEvent, now: number, context: DateContext): string {
  const { city, distanceKm } = event;
  const release = event.nextRelease ?? event.latestRelease;
  const isInCurrentYear = getExactDate(release)?.slice(0, 4) === context.today.slice(0, 4);
  const nextSale = findNextSale(event, now);
  const distance = distanceKm !== null && `${Math.max(1, distanceKm)} km`;

  return joinDetails(
    release && !isInCurrentYear && formatReleaseDate(release, context),
    city,
    formatWithdrawal(event) ?? (nextSale ? formatSaleStart(nextSale, context) : distance),
  );
}
