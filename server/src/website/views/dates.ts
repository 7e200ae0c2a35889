import { DAY_MS } from '../../lib/time.js';
import { isMarkedByEpisode } from '../../modules/tracking/custom-items/policy.js';
import type { ItemSummary } from '../../modules/tracking/items/schemas.js';
import {
  formatDate,
  formatReleaseDate,
  formatReleaseName,
  formatTime,
  type LabelViewer,
} from '../../modules/catalog/releases/labels.js';
import { isWithdrawn } from '../../modules/catalog/releases/release.js';
import type { Release } from '../../modules/catalog/releases/schemas.js';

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

function describeLatestRelease(item: ItemSummary, viewer: LabelViewer): string {
  const { category, status, latestRelease } = item;
  if (!latestRelease) return 'Ended';
  if (!latestRelease.date) return formatReleaseName(latestRelease);
  if (isMarkedByEpisode(item) && status !== 'awaiting_season') {
    return `Ended ${latestRelease.date.slice(0, 4)}`;
  }

  const date = formatReleaseDate(latestRelease, viewer).replace('Yesterday', 'yesterday');
  if (isMarkedByEpisode(item)) return `Last aired ${date}`;
  if (category === 'event') return `Took place ${date}`;
  if (latestRelease.type === 'streaming' || latestRelease.type === 'digital') {
    return `${formatReleaseName(latestRelease)} since ${date}`;
  }
  if (latestRelease.type === 'television') return `Aired on TV ${date}`;
  return joinFacts([`Released ${date}`, latestRelease.platforms.join(', ')]);
}

function describeDatedRelease(item: ItemSummary, release: Release, viewer: LabelViewer): string {
  const { season, episodeNumber } = release;
  const date = formatReleaseDateTime({ ...release, time: null }, viewer);
  const isSeasonStart = season !== null && (episodeNumber ?? 1) === 1;
  if (isSeasonStart) return season === 1 ? `Premieres ${date}` : `Season ${season} starts ${date}`;
  return joinFacts([hasNamedReleases(item) && formatReleaseName(release), date]);
}

/** One line on where `item` stands: "S2 E7 · Fri 15 Jan", "Season 3: Date TBA" or "Ended 2026". */
export function describeSchedule(item: ItemSummary, viewer: LabelViewer): string {
  if (!item.hasSchedule) return '';
  if (isWithdrawn(item)) return item.lifecycle === 'unlisted' ? 'No longer listed' : 'Cancelled';

  const release = getCurrentRelease(item, viewer.today);
  const isNextSeasonUnknown = item.status === 'awaiting_season' && release?.season === null;
  if (!release || isNextSeasonUnknown) return describeLatestRelease(item, viewer);

  if (release.date) return describeDatedRelease(item, release, viewer);
  return release.season === null
    ? formatReleaseDate(release, viewer)
    : `Season ${release.season}: Date TBA`;
}
