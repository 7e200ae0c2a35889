import { parseISO } from 'date-fns';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import type { ItemSummary, Release } from '@/lib/api/generated';
import type { DateContext } from '@/lib/format/dates';
import { formatReleaseDate, formatWithdrawal, getExactDate } from '@/lib/format/releases';

type RemainingTime = Record<'day' | 'hour' | 'minute' | 'second', number>;

/**
 * Returns the instant of `release`, which is local midnight if it has no time. Returns null unless
 * its date is exact and the instant is after `now`.
 */
export function getCountdownEnd(release: Release | null, now: number): number | null {
  const date = getExactDate(release);
  if (date === null) return null;
  const endsAt = parseISO(release?.startsAt ?? date).getTime();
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

/** Returns the sentence that says why `item` cannot have a countdown, or null if it can. */
export function getUnavailableReason(
  item: Pick<ItemSummary, 'hasSchedule' | 'lifecycle' | 'latestRelease' | 'nextRelease'>,
  now: number,
  context: DateContext,
): string | null {
  const { hasSchedule, latestRelease, nextRelease } = item;
  // `latestRelease` includes an episode that airs later today.
  if (getCountdownEnd(latestRelease, now) ?? getCountdownEnd(nextRelease, now)) return null;

  if (!hasSchedule) return 'The dates of this title haven’t loaded yet.';
  const withdrawal = formatWithdrawal(item);
  if (withdrawal) return `This title is ${withdrawal.toLowerCase()}, so it has no date ahead.`;
  if (!nextRelease || getExactDate(nextRelease)) {
    return 'This title is already out, and nothing more is announced.';
  }
  return nextRelease.date
    ? `A countdown needs an exact day, and all we know so far is ${formatReleaseDate(nextRelease, context)}.`
    : 'A countdown needs an exact day, and none is announced yet.';
}
