import type { CalendarEntry } from './calendar-queries.js';
import { formatReleaseName, formatTime } from './labels.js';

/** "S2 E6 at 21:00", "In cinemas", "Streaming on Lumen" or "New book by Ada Vale". */
export function describeRelease({ item, release }: CalendarEntry, region: string): string {
  const parts = [formatReleaseName(release)];
  const hasCreatorSubtitle = item.category === 'book' || item.category === 'music';
  if (release.time) parts.push(`at ${formatTime(release.time, region)}`);
  if (release.platforms.length > 0) parts.push(`on ${release.platforms.join(', ')}`);
  if (item.subtitle && hasCreatorSubtitle) parts.push(`by ${item.subtitle}`);
  if (item.subtitle && item.category === 'event') parts.push(`· ${item.subtitle}`);
  if (release.foreignRegion) parts.push(`(${release.foreignRegion})`);
  return parts.join(' ');
}

/** Keeps one a day of an item's sorted `entries`. A season's date is redundant once its episodes are dated. */
export function selectDailyEntries(entries: CalendarEntry[]): CalendarEntry[] {
  const hasEpisodes = (season: number | null): boolean =>
    entries.some(({ release }) => release.type === 'episode' && release.season === season);
  const distinctEntries = entries.filter(
    ({ release }) => release.type !== 'season' || !hasEpisodes(release.season),
  );
  return distinctEntries.filter(({ date }, index) => date !== distinctEntries[index - 1]?.date);
}
