import type { Category, ItemLifecycle, ReleaseType } from '../../../lib/catalog-enums.js';
import { RECENT_DAY_COUNT } from '../../../lib/shared-limits.js';
import { compareText } from '../../../lib/text.js';
import { addDays, formatInstant, getLocalDateTime } from '../../../lib/time.js';
import type { Release } from './schemas.js';

const UNDATED_SORT_KEY = '9999';
/** An episode's local day is within this many days of the broadcaster's `airDate`. */
export const MAX_AIR_DATE_SHIFT_DAYS = 2;

/** Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

interface AirTime {
  airDate: string | null;
  airsAt: number | null;
}

interface EpisodePosition {
  season: number;
  number: number;
}

/** The `count` episodes that air on one day, starting with `number`. */
export interface EpisodeBatch extends AirTime, EpisodePosition {
  count: number;
}

export interface StorySpecial extends AirTime {
  id: string;
  airDate: string;
}

/** The first day whose releases still count as recent on `today`. */
export function getRecentStartDate(today: string): string {
  return addDays(today, 1 - RECENT_DAY_COUNT);
}

/** Bounds the `airDate` of the episodes whose local day is within `range` in any time zone. */
export function getAirDateRange(range: DateRange): { minAirDate: string; maxAirDate: string } {
  return {
    minAirDate: addDays(range.startDate, -MAX_AIR_DATE_SHIFT_DAYS),
    maxAirDate: addDays(range.endDate, MAX_AIR_DATE_SHIFT_DAYS),
  };
}

/** A range from `startDate` whose end is later than any release. */
export function createOpenRange(startDate: string): DateRange {
  return { startDate, endDate: '9999-01-01' };
}

export function createUndatedRelease(type: ReleaseType): Release {
  return {
    type,
    date: null,
    datePrecision: null,
    time: null,
    startsAt: null,
    foreignRegion: null,
    platforms: [],
    season: null,
    episodeNumber: null,
    episodeCount: 0,
  };
}

/** An air instant falls on its local day in `timeZone`; a bare air date never shifts. */
export function localizeAirTime(
  { airDate, airsAt }: AirTime,
  timeZone: string,
): Pick<Release, 'date' | 'time' | 'startsAt'> {
  if (airsAt === null) return { date: airDate, time: null, startsAt: null };
  const { date, time } = getLocalDateTime(airsAt, timeZone);
  return { date, time, startsAt: formatInstant(airsAt) };
}

export function createEpisodeRelease(batch: EpisodeBatch, timeZone: string): Release {
  const { date, time, startsAt } = localizeAirTime(batch, timeZone);
  return {
    ...createUndatedRelease('episode'),
    date,
    datePrecision: date === null ? null : 'day',
    time,
    startsAt,
    season: batch.season,
    episodeNumber: batch.number,
    episodeCount: batch.count,
  };
}

export function createSpecialRelease(special: StorySpecial, timeZone: string): Release {
  return {
    ...createUndatedRelease('special'),
    ...localizeAirTime(special, timeZone),
    datePrecision: 'day',
  };
}

/** A new offer is a release only for a user who has not finished the item. */
export function isNewOffer({ availability }: Pick<Release, 'availability'>): boolean {
  return availability === 'new_offer';
}

/** An exact date is out on that day; a month, quarter or year only once it is over. */
export function isReleased(
  { date, datePrecision }: Pick<Release, 'date' | 'datePrecision'>,
  today: string,
): boolean {
  if (date === null) return false;
  return datePrecision === 'day' ? date <= today : date < today;
}

/** Returns the date in the last time zone on Earth, before which a date is past for every user. */
export function getEarliestToday(now: number): string {
  return getLocalDateTime(now, 'Etc/GMT+12').date;
}

export function isUpcoming({ date }: Pick<Release, 'date'>, today: string): boolean {
  return date !== null && date >= today;
}

/** Orders by date or period end, with undated values last. */
export function compareByDate(left: Pick<Release, 'date'>, right: Pick<Release, 'date'>): number {
  return compareText(left.date ?? UNDATED_SORT_KEY, right.date ?? UNDATED_SORT_KEY);
}

export function compareEpisodes(left: EpisodePosition, right: EpisodePosition): number {
  return left.season - right.season || left.number - right.number;
}

/** Whether the item's dates no longer hold. A canceled show still airs its dated episodes. */
export function isWithdrawn(item: { category: Category; lifecycle: ItemLifecycle }): boolean {
  return item.lifecycle === 'unlisted' || (item.lifecycle === 'canceled' && item.category !== 'tv');
}
