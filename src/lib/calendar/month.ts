import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarRelease } from '@/lib/api/generated';

/** Days without a release are absent. */
export type ReleasesByDate = Map<string, CalendarRelease[]>;

/** Returns the YYYY-MM month of a YYYY-MM-DD `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns the seven dates of each week that overlaps `month`. */
export function listWeeks(month: string, weekStartsOn: Day): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn }).map((weekStart) =>
    Array.from({ length: daysInWeek }, (_, index) =>
      format(addDays(weekStart, index), 'yyyy-MM-dd'),
    ),
  );
}

function isRoutineEpisode({ episodeNumber }: CalendarRelease): boolean {
  return episodeNumber !== null && episodeNumber > 1;
}

/** Dates are in order. Routine episodes come last in a day, so its cover is of the rarer release. */
export function groupReleasesByDate(releases: CalendarRelease[]): ReleasesByDate {
  const sortedReleases = [...releases].sort(
    (left, right) =>
      Date.parse(left.date) - Date.parse(right.date) ||
      Number(isRoutineEpisode(left)) - Number(isRoutineEpisode(right)),
  );
  const releasesByDate: ReleasesByDate = new Map();
  for (const release of sortedReleases) {
    releasesByDate.set(release.date, [...(releasesByDate.get(release.date) ?? []), release]);
  }
  return releasesByDate;
}

/** Returns today in the current month, and otherwise the first day that has a release. */
export function getDefaultDate(
  month: string,
  releasesByDate: ReleasesByDate,
  today: string,
): string {
  const [firstDate = `${month}-01`] = releasesByDate.keys();
  return month === getMonth(today) ? today : firstDate;
}
