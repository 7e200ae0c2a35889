import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import type { ItemSummary, Release } from '@/lib/api/generated';
import type { DateContext } from '@/lib/format/dates';
import { formatReleaseDate, getExactDate } from '@/lib/format/releases';
import { getMidnight } from '@/lib/time-zone';

type RemainingTime = Record<'day' | 'hour' | 'minute' | 'second', number>;

/**
 * Returns the instant of `release`, which is local midnight if it has no time. Returns null unless
 * its date is exact and the instant is after `now`.
 */
export function getCountdownEnd(release: Release | null, now: number): number | null {
  const date = getExactDate(release);
  if (date === null) return null;
  const endsAt = release?.startsAt ? Date.parse(release.startsAt) : getMidnight(date);
  return endsAt > now ? endsAt : null;
}

export function getRemainingTime(endsAt: number, now: number): RemainingTime {
  const secondCount = Math.max(0, Math.ceil((endsAt - now) / 1000));
  return {
    day: Math.floor(secondCount / secondsInDay),
    hour: Math.floor((secondCount % secondsInDay) / secondsInHour),
    minute: Math.floor((secondCount % secondsInHour) / secondsInMinute),
    second: secondCount % secondsInMinute,
  };
}

type ItemSchedule = Pick<ItemSummary, 'status' | 'latestRelease' | 'nextRelease'>;

function hasCountdownEnd({ latestRelease, nextRelease }: ItemSchedule, now: number): boolean {
  // `latestRelease` includes an episode that airs later today.
  return (getCountdownEnd(latestRelease, now) ?? getCountdownEnd(nextRelease, now)) !== null;
}

/** Whether `item` has an exact date ahead, or is not out and waits for one. */
export function isAwaited(item: ItemSchedule, now: number): boolean {
  const { status, nextRelease } = item;
  const isUnscheduled =
    status === 'coming_soon' && nextRelease !== null && !getExactDate(nextRelease);
  return isUnscheduled || hasCountdownEnd(item, now);
}

/** Returns the sentence that says why an awaited `item` cannot have a countdown, or null if it can. */
export function getUnavailableReason(
  item: ItemSchedule,
  now: number,
  context: DateContext,
): string | null {
  if (hasCountdownEnd(item, now)) return null;
  return item.nextRelease?.date
    ? `A countdown needs an exact day, and all we know so far is ${formatReleaseDate(item.nextRelease, context)}.`
    : 'A countdown needs an exact day, and none is announced yet.';
}
