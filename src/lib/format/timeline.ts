import type { ItemDetails, ItemRelease, Release, ReleaseType } from '@/lib/api/generated';
import { getLocalTime } from '@/lib/progress/episodes';

import type { DateContext } from './dates';
import { formatSaleDateTime, isBeforeSale } from './events';
import {
  formatPlatforms,
  formatReleaseDate,
  formatReleaseDateTime,
  formatReleaseName,
  formatWithdrawal,
  getExactDate,
} from './releases';
import { joinDetails } from './text';

/** Replaces the release names that would only repeat the item's category. */
const RELEASE_LABELS: Partial<Record<ReleaseType, string>> = {
  publication: 'Publication',
  album: 'Release',
  game: 'Release',
  event: 'Event',
};

export interface TimelineEntry {
  type: ReleaseType | 'sale';
  label: string;
  detail: string;
  state: 'past' | 'awaited' | 'withdrawn';
  /** Null unless the day is known. */
  date: string | null;
}

/** A show's episodes have their own list, so only an announced season's date is shown here. */
function listReleases({ category, releases, nextRelease }: ItemDetails): Release[] {
  const awaitedReleases = nextRelease ? [nextRelease] : [];
  if (category === 'tv')
    return awaitedReleases.filter(({ type, date }) => type === 'season' && date !== null);
  return releases.length > 0 ? releases : awaitedReleases;
}

function formatDateMove(release: Release | ItemRelease, context: DateContext): string | null {
  if (!('previousDate' in release) || release.previousDate === null) return null;
  const previousRelease = {
    date: release.previousDate,
    datePrecision: release.previousDatePrecision,
  };
  return `moved from ${formatReleaseDate(previousRelease, context)}`;
}

function isSubscribed({ availability }: Release): boolean {
  return availability === 'subscribed' || availability === 'new_offer';
}

function formatReleaseLabel(release: Release): string {
  if (isSubscribed(release)) return `On ${release.platforms.join(', ')}`;
  return joinDetails(
    RELEASE_LABELS[release.type] ?? formatReleaseName(release),
    formatPlatforms(release),
  );
}

function createReleaseEntry(
  release: Release,
  withdrawal: string | null,
  context: DateContext,
): TimelineEntry {
  const isPast = release.date !== null && release.date < context.today;
  const state = isPast ? 'past' : 'awaited';
  return {
    type: release.type,
    label: formatReleaseLabel(release),
    detail: joinDetails(
      formatReleaseDateTime(release, context, 'weekdayShort'),
      isSubscribed(release) && 'You have it',
      withdrawal ?? formatDateMove(release, context),
    ),
    state: withdrawal ? 'withdrawn' : state,
    date: getExactDate(release),
  };
}

function createSaleEntry(
  label: string,
  startsAt: string,
  now: number,
  context: DateContext,
): TimelineEntry {
  return {
    type: 'sale',
    label,
    detail: formatSaleDateTime(startsAt, context),
    state: isBeforeSale(startsAt, now) ? 'awaited' : 'past',
    date: getLocalTime(Date.parse(startsAt)).today,
  };
}

/** Returns the ticket sales and releases of `item`, earliest first. */
export function listTimelineEntries(
  item: ItemDetails,
  now: number,
  context: DateContext,
): TimelineEntry[] {
  if (!item.hasSchedule) return [];
  const withdrawal = formatWithdrawal(item);
  const publicSales = item.onSaleAt ? [{ name: 'Tickets on sale', startsAt: item.onSaleAt }] : [];
  const sales = withdrawal ? [] : [...item.presales, ...publicSales];
  return [
    ...sales.map(({ name, startsAt }) =>
      createSaleEntry(name ?? 'Presale', startsAt, now, context),
    ),
    ...listReleases(item).map((release) => createReleaseEntry(release, withdrawal, context)),
  ];
}
