import type { Brief, BriefEntry, BriefRelease } from '@/lib/api/generated';
import { RECENT_DAY_COUNT, UPCOMING_DAY_COUNT } from '@/lib/api/generated/constants.gen';
import { countDaysUntil } from '@/lib/format/dates';
import type { ReleaseDate } from '@/lib/format/releases';

export const BRIEF_SECTION_NAMES = ['recentReleases', 'upcomingReleases', 'laterReleases'] as const;

export type BriefSectionName = (typeof BRIEF_SECTION_NAMES)[number];
export type BriefSections = Record<BriefSectionName, BriefRelease[]>;

/** Returns the section that lists a release on `today`, or null once it is too old for any. */
export function getSectionName(
  { date, datePrecision }: ReleaseDate,
  today: string,
): BriefSectionName | null {
  if (date === null) return 'laterReleases';
  if (datePrecision !== 'day') return date >= today ? 'laterReleases' : null;

  const dayCount = countDaysUntil(date, today);
  if (dayCount > UPCOMING_DAY_COUNT) return 'laterReleases';
  if (dayCount > 0) return 'upcomingReleases';
  return dayCount > -RECENT_DAY_COUNT ? 'recentReleases' : null;
}

export function keepFirstPerItem<Entry extends BriefEntry>(entries: Entry[]): Entry[] {
  const entriesByItemId = new Map<string, Entry>();
  for (const entry of entries) {
    if (!entriesByItemId.has(entry.itemId)) entriesByItemId.set(entry.itemId, entry);
  }
  return [...entriesByItemId.values()];
}

function compareDates(left: BriefEntry, right: BriefEntry): number {
  if (left.date === right.date) return 0;
  return (left.date ?? '') < (right.date ?? '') ? -1 : 1;
}

/** Joins `pages`. The entries of a page that was fetched before `today` move to today's sections. */
export function createBriefSections(pages: readonly Brief[], today: string): BriefSections {
  const sections: BriefSections = { recentReleases: [], upcomingReleases: [], laterReleases: [] };

  for (const fetchedName of BRIEF_SECTION_NAMES) {
    for (const page of pages) {
      for (const entry of page[fetchedName]) {
        const currentName = page.today < today ? getSectionName(entry, today) : fetchedName;
        if (currentName) sections[currentName].push(entry);
      }
    }
  }
  return {
    recentReleases: keepFirstPerItem(
      sections.recentReleases.sort((left, right) => compareDates(right, left)),
    ),
    upcomingReleases: keepFirstPerItem(sections.upcomingReleases.sort(compareDates)),
    laterReleases: keepFirstPerItem(sections.laterReleases),
  };
}

/** Returns the number of entries of `sectionName` on the pages after `pages`. */
export function countUnloadedEntries(
  pages: readonly Brief[],
  sectionName: BriefSectionName,
): number {
  const lastPage = pages.at(-1);
  if (!lastPage || lastPage.nextOffset === null) return 0;
  return Math.max(0, lastPage.totalCounts[sectionName] - lastPage.nextOffset);
}
