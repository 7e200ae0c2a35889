import { UPCOMING_DAY_COUNT } from '../../../lib/shared-limits.js';
import { compareText } from '../../../lib/text.js';
import { addDays } from '../../../lib/time.js';
import { compareByDate, getRecentStartDate, isWithdrawn } from '../../catalog/releases/release.js';
import type { ScheduledItem } from '../../catalog/releases/schedule.js';
import type { Release } from '../../catalog/releases/schemas.js';
import type { Brief } from './schemas.js';

export interface SectionRow {
  item: ScheduledItem;
  release: Release;
}

type BriefSections = Record<keyof Brief['totalCounts'], SectionRow[]>;

function isOnDayBetween(
  { date, datePrecision }: Release,
  startDate: string,
  endDate: string,
): boolean {
  return date !== null && datePrecision === 'day' && date >= startDate && date <= endDate;
}

function compareByTitle({ item: left }: SectionRow, { item: right }: SectionRow): number {
  return compareText(left.normalizedTitle, right.normalizedTitle) || compareText(left.id, right.id);
}

function compareSoonestFirst(left: SectionRow, right: SectionRow): number {
  return compareByDate(left.release, right.release) || compareByTitle(left, right);
}

function compareNewestFirst(left: SectionRow, right: SectionRow): number {
  return compareByDate(right.release, left.release) || compareByTitle(left, right);
}

/** On a day with both, a show's episode counts instead of its new offer. */
function getLatestRelease({ latestRelease, latestOffer }: ScheduledItem): Release | null {
  if (!latestOffer) return latestRelease;
  return latestRelease && compareByDate(latestRelease, latestOffer) >= 0
    ? latestRelease
    : latestOffer;
}

/** Gives each item at most one recent row (its latest release) and one other row (its next). */
export function createBriefSections(items: ScheduledItem[], today: string): BriefSections {
  const recentStartDate = getRecentStartDate(today);
  const upcomingEndDate = addDays(today, UPCOMING_DAY_COUNT);
  const recentRows: SectionRow[] = [];
  const upcomingRows: SectionRow[] = [];
  const laterRows: SectionRow[] = [];

  for (const item of items) {
    if (!item.hasSchedule || isWithdrawn(item)) continue;
    const { nextRelease } = item;
    const latestRelease = getLatestRelease(item);
    if (latestRelease && isOnDayBetween(latestRelease, recentStartDate, today)) {
      recentRows.push({ item, release: latestRelease });
    }
    if (nextRelease) {
      const rows = isOnDayBetween(nextRelease, today, upcomingEndDate) ? upcomingRows : laterRows;
      rows.push({ item, release: nextRelease });
    }
  }
  return {
    recentReleases: recentRows.sort(compareNewestFirst),
    upcomingReleases: upcomingRows.sort(compareSoonestFirst),
    laterReleases: laterRows.sort(compareSoonestFirst),
  };
}
