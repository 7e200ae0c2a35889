import { DAY_MS } from '../../lib/time.js';
import type { ItemSummary } from '../../modules/items/schemas.js';
import {
  formatDate,
  formatDay,
  formatReleaseDate,
  formatReleaseName,
  formatTime,
  type LabelViewer,
} from '../../modules/releases/labels.js';
import { isWithdrawn } from '../../modules/releases/release.js';
import type { Release } from '../../modules/releases/schemas.js';

export function joinFacts(facts: (string | number | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Returns the days until an exact date; null for a past, imprecise or missing one. */
export function getDaysUntil(
  release: Pick<Release, 'date' | 'datePrecision'> | null,
  today: string,
): number | null {
  if (!release?.date || release.datePrecision !== 'day' || release.date < today) return null;
  return (Date.parse(release.date) - Date.parse(today)) / DAY_MS;
}

/** "Sat 9 Jan, 21:00". It spells out today and tomorrow, because a chip beside it names them. */
export function formatReleaseDateTime(release: Release, viewer: LabelViewer): string {
  const { date, time, foreignRegion } = release;
  const daysUntil = getDaysUntil(release, viewer.today);
  const hasChip = date !== null && daysUntil !== null && daysUntil <= 1 && !foreignRegion;
  const day = hasChip
    ? formatDate(date, 'weekday', viewer.region)
    : formatReleaseDate(release, viewer);
  return time && date ? `${day}, ${formatTime(time, viewer.region)}` : day;
}

/** Shows and movies have several kinds of release, so their rows name the release. */
export function hasNamedReleases({ category }: Pick<ItemSummary, 'category'>): boolean {
  return category === 'tv' || category === 'movie';
}

/** Returns today's release if there is one, otherwise the next. */
export function getCurrentRelease(item: ItemSummary, today: string): Release | null {
  return item.latestRelease?.date === today ? item.latestRelease : item.nextRelease;
}

/** One line on where `item` stands: "S2 E7 · Fri 15 Jan", "Ended 2026" or "Out Tue 5 Jan". */
export function describeSchedule(item: ItemSummary, viewer: LabelViewer): string {
  if (isWithdrawn(item)) return item.lifecycle === 'unlisted' ? 'No longer listed' : 'Cancelled';

  const release = getCurrentRelease(item, viewer.today);
  const latestDate = item.latestRelease?.date;
  if (latestDate && item.status === 'awaiting_season' && release?.season === null) {
    return joinFacts(['Last aired', formatDay(latestDate, viewer)]);
  }
  if (release) {
    return joinFacts([
      hasNamedReleases(item) && formatReleaseName(release),
      formatReleaseDateTime(release, viewer),
    ]);
  }
  if (item.category === 'tv') return latestDate ? `Ended ${latestDate.slice(0, 4)}` : 'Ended';
  return joinFacts([
    item.category === 'event' ? 'Took place' : 'Released',
    item.latestRelease && formatReleaseDate(item.latestRelease, viewer),
  ]);
}
