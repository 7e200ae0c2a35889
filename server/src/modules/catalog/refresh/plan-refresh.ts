import { CREATOR_KINDS, type Category, type CreatorKind } from '../../../lib/catalog-enums.js';
import { DAY_MS, HOUR_MS } from '../../../lib/time.js';
import type { RefreshPolicy } from '../../../providers/catalog-provider.js';

/**
 * Relative to 00:00 UTC on the date. The first precedes the start of that day in every time zone,
 * and the second precedes the morning in Europe and the Americas.
 */
const CONFIRMATION_OFFSETS_MS = [-18 * HOUR_MS, 2 * HOUR_MS];

const WEEK_MS = 7 * DAY_MS;
const MONTH_MS = 30 * DAY_MS;
const YEAR_MS = 365 * DAY_MS;

/** How long after its date an item can still change. Shows, movies and games can always gain a date. */
const FINAL_AFTER_MS: Partial<Record<Category | CreatorKind, number>> = {
  event: DAY_MS,
  book: DAY_MS,
  // Listening links are added in the days after the release.
  music: WEEK_MS,
};

/** What decides the schedule of one target at one provider. */
export interface RefreshSubject {
  kind: Category | CreatorKind;
  /** Of any precision and from any provider; null for a release that is announced without a date. */
  dates: (string | null)[];
  /** The days on which a date from this provider causes an alert. */
  alertDates: string[];
}

/** Null means never. */
interface RefreshPlan {
  refreshAt: number | null;
  confirmAt: number | null;
}

/** Returns null for a target that is over. */
function getIntervalMs({ kind, dates }: RefreshSubject, now: number): number | null {
  // A creator can announce a work on any day.
  if (CREATOR_KINDS.some((creatorKind) => creatorKind === kind)) return DAY_MS;

  const agesMs = dates.filter((date) => date !== null).map((date) => now - Date.parse(date));
  const isUndated = dates.length === 0 || dates.includes(null);
  const minAgeMs = Math.min(...agesMs);
  if (agesMs.length > 0 && minAgeMs > (FINAL_AFTER_MS[kind] ?? Infinity)) return null;
  if (agesMs.some((ageMs) => ageMs > -YEAR_MS && ageMs < MONTH_MS)) return DAY_MS;
  return isUndated || minAgeMs < YEAR_MS ? WEEK_MS : MONTH_MS;
}

/** Returns when a target that a provider has described at `now` is next refreshed and confirmed. */
export function planRefresh(
  subject: RefreshSubject,
  { minIntervalMs = 0, maxIntervalMs = Infinity }: Omit<RefreshPolicy, 'kinds'>,
  now: number,
): RefreshPlan {
  const intervalMs = getIntervalMs(subject, now);
  const confirmationInstants = subject.alertDates
    .flatMap((date) => CONFIRMATION_OFFSETS_MS.map((offsetMs) => Date.parse(date) + offsetMs))
    .filter((instant) => instant > now);
  return {
    refreshAt:
      intervalMs === null
        ? null
        : now + Math.min(Math.max(intervalMs, minIntervalMs), maxIntervalMs),
    confirmAt: confirmationInstants.length > 0 ? Math.min(...confirmationInstants) : null,
  };
}
