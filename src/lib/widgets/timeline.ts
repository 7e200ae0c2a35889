import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { BriefEntry, WidgetSchedule } from '@/lib/api/generated';
import { keepFirstPerItem } from '@/lib/brief/sections';
import { getCountdownEnd } from '@/lib/countdown/countdown';
import {
  countDaysUntil,
  createDateContext,
  formatImminentDay,
  type DateContext,
} from '@/lib/format/dates';
import {
  formatReleaseDate,
  formatReleaseDateTime,
  formatReleaseDetail,
} from '@/lib/format/releases';
import { APP_URL_PREFIX } from '@/lib/runtime/app-link';
import { getDeviceDateTime, getMidnight, getNextMidnight } from '@/lib/time-zone';
import type { WidgetContent, WidgetEntry, WidgetRelease } from '@/services/widgets';

export const WIDGET_ROW_COUNT = 3;
/** The longest that iOS runs a Live Activity. */
const TIMER_DURATION_MS = hoursToMilliseconds(8);

const NOTICES = {
  empty: { title: 'Nothing coming up', body: 'Follow a title to see its date here.' },
  outdated: { title: 'Open Morrow', body: 'Tap to load your latest dates.' },
  signedOut: { title: 'Sign in to Morrow', body: 'See what’s coming up next.' },
};

interface TimelineSource {
  schedule: WidgetSchedule;
  pinnedRelease: BriefEntry | null;
  regionCode: string | null;
  is24Hour: boolean | null;
}

type DatedEntry = BriefEntry & { date: string };

/** Dates an episode in the device's time zone, which may have changed since `entry` was fetched. */
function localizeEntry(entry: BriefEntry): BriefEntry {
  if (entry.type !== 'episode' || entry.startsAt === null) return entry;
  return { ...entry, ...getDeviceDateTime(Date.parse(entry.startsAt)) };
}

function isDated(entry: BriefEntry): entry is DatedEntry {
  return entry.date !== null;
}

function createWidgetRelease(entry: DatedEntry, context: DateContext): WidgetRelease {
  const dayCount = countDaysUntil(entry.date, context.today);
  const imminentDay = formatImminentDay(entry.date, context.today);
  return {
    title: entry.title,
    category: entry.category,
    ...(entry.coverUrl && { coverUrl: entry.coverUrl }),
    url: `${APP_URL_PREFIX}titles/${entry.itemId}`,
    detail: formatReleaseDetail(entry, entry.subtitle),
    dayLabel: imminentDay ?? formatReleaseDate(entry, context),
    dateLabel: formatReleaseDateTime(entry, context),
    count:
      dayCount > 0
        ? { value: String(dayCount), unit: dayCount === 1 ? 'day' : 'days' }
        : { value: 'Today', unit: '' },
    isImminent: imminentDay !== null,
  };
}

function createPinnedRelease(
  pinnedRelease: BriefEntry,
  instant: number,
  context: DateContext,
): WidgetRelease | null {
  const entry = localizeEntry(pinnedRelease);
  const endsAt = getCountdownEnd(entry, instant);
  if (endsAt === null || !isDated(entry)) return null;

  const release = createWidgetRelease(entry, context);
  const startsAt = endsAt - TIMER_DURATION_MS;
  return instant < startsAt ? release : { ...release, timer: { startsAt, endsAt } };
}

function createContent(
  { pinnedRelease, regionCode, is24Hour }: TimelineSource,
  localEntries: DatedEntry[],
  instant: number,
): WidgetContent {
  const context = createDateContext(getDeviceDateTime(instant).date, regionCode, is24Hour);
  const remainingEntries = localEntries.filter((entry) => entry.date >= context.today);
  const releases = keepFirstPerItem(remainingEntries)
    .slice(0, WIDGET_ROW_COUNT)
    .map((entry) => createWidgetRelease(entry, context));
  const countdown =
    (pinnedRelease && createPinnedRelease(pinnedRelease, instant, context)) ?? releases[0];
  return { releases, ...(countdown && { countdown }), notice: NOTICES.empty };
}

function listMidnights(startsAt: number, endsAt: number): number[] {
  const midnight = getNextMidnight(startsAt);
  return midnight < endsAt ? [midnight, ...listMidnights(midnight, endsAt)] : [];
}

export function createNoticeEntry(name: keyof typeof NOTICES, startsAt: number): WidgetEntry {
  return { startsAt, content: { releases: [], notice: NOTICES[name] } };
}

/**
 * Returns an entry for `now` and for each later instant at which a widget changes: every midnight
 * in the device's time zone, and the start and end of the pinned release's timer. The last entry
 * replaces labels that could no longer advance with a notice.
 */
export function buildTimeline(source: TimelineSource, now: number): WidgetEntry[] {
  const expiresAt = Math.max(now, getNextMidnight(getMidnight(source.schedule.endDate)));
  const midnights = listMidnights(now, expiresAt);
  const endsAt = getCountdownEnd(source.pinnedRelease, now);
  const timerInstants = endsAt === null ? [] : [endsAt - TIMER_DURATION_MS, endsAt];
  const localEntries = source.schedule.releases
    .map(localizeEntry)
    .filter(isDated)
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));

  const entries = [...new Set([now, ...midnights, ...timerInstants])]
    .filter((instant) => instant >= now && instant < expiresAt)
    .sort((left, right) => left - right)
    .map((instant) => ({
      startsAt: instant,
      content: createContent(source, localEntries, instant),
    }));
  return [...entries, createNoticeEntry('outdated', expiresAt)];
}

/** Returns what `entries` show at `now`. */
export function getCurrentContent(entries: WidgetEntry[], now: number): WidgetContent {
  const entry = entries.findLast(({ startsAt }) => startsAt <= now) ?? entries[0];
  return (entry ?? createNoticeEntry('signedOut', now)).content;
}
