import { minutesInHour } from 'date-fns/constants';

import type { BriefEntry, ServicePlannerEntry } from '@/lib/api/generated';

import { formatDate, formatImminentDay, type DateContext } from './dates';
import { formatReleaseDate, getExactDate } from './releases';

/** Returns "11 h waiting", "45 min waiting" or "Nothing waiting". */
export function formatUnwatchedTime(minutes: number): string {
  if (minutes === 0) return 'Nothing waiting';
  return minutes < minutesInHour
    ? `${minutes} min waiting`
    : `${Math.round(minutes / minutesInHour)} h waiting`;
}

/** Returns "today" or "tomorrow" for a release on one of those days. */
function findImminentDay(release: BriefEntry, { today }: DateContext): string | undefined {
  const date = getExactDate(release);
  return date ? formatImminentDay(date, today)?.toLowerCase() : undefined;
}

/** Returns "Next: The Salt Line, today", "Nothing until 3 April" or "Nothing announced". */
export function formatServiceStatus(
  { unwatchedMinutes, nextRelease }: ServicePlannerEntry,
  context: DateContext,
): string {
  if (!nextRelease) return unwatchedMinutes > 0 ? 'Nothing new announced' : 'Nothing announced';
  const day =
    findImminentDay(nextRelease, context) ?? formatReleaseDate(nextRelease, context, 'long');
  return unwatchedMinutes > 0 ? `Next: ${nextRelease.title}, ${day}` : `Nothing until ${day}`;
}

function getReleaseVerb({ category, season, episodeNumber }: BriefEntry): string {
  if (category !== 'tv') return 'arrives';
  if (episodeNumber !== null && episodeNumber > 1) return 'continues';
  return season === 1 ? 'starts' : 'returns';
}

/** Continues a sentence that begins with the title: "starts on 3 April and is complete on 22 May." */
export function formatReleaseOutlook(
  release: BriefEntry,
  seasonEndDate: string | null,
  context: DateContext,
): string {
  const preposition = getExactDate(release) ? 'on' : 'in';
  const day =
    findImminentDay(release, context) ??
    `${preposition} ${formatReleaseDate(release, context, 'long')}`;
  const start = `${getReleaseVerb(release)} ${day}`;
  return seasonEndDate && seasonEndDate !== release.date
    ? `${start} and is complete on ${formatDate(seasonEndDate, context, 'long')}.`
    : `${start}.`;
}
