import type { StoredCatalogChange } from '../../../database/models/catalog-sync.js';
import type { DatePrecision } from '../../../lib/catalog-enums.js';
import { hasService, isReleaseIncluded } from '../../../lib/release-preferences.js';
import { addDays, getLocalDateTime } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';

export type DetectedChange = Pick<StoredCatalogChange, 'kind'> &
  Partial<Omit<StoredCatalogChange, 'id' | 'itemId' | 'createdAt'>>;

export type DateValue = Pick<StoredCatalogChange, 'date' | 'datePrecision'> &
  Partial<Pick<StoredCatalogChange, 'airsAt'>>;

export const NO_DATE: DateValue = { date: null, datePrecision: null };

/** A provider can report a delay this long after the old date. Any older date is being corrected. */
const LATE_REPORT_DAY_COUNT = 30;
const MONTH_COUNTS: Record<Exclude<DatePrecision, 'day'>, number> = {
  month: 1,
  quarter: 3,
  year: 12,
};

/** Returns the date in the last time zone on Earth, before which a date is past for every user. */
export function getEarliestToday(now: number): string {
  return getLocalDateTime(now, 'Etc/GMT+12').date;
}

export function isAhead({ date }: Pick<DateValue, 'date'>, today: string): boolean {
  return date !== null && date >= today;
}

function getPeriodStart(endDate: string, precision: DatePrecision | null): string {
  if (precision === null || precision === 'day') return endDate;
  const month = Number(endDate.slice(5, 7)) - MONTH_COUNTS[precision] + 1;
  return `${endDate.slice(0, 4)}-${String(month).padStart(2, '0')}-01`;
}

/** Describes how one release's date changed; null if it did not, or if only the past was corrected. */
export function detectDateChange(
  previous: DateValue,
  next: DateValue,
  today: string,
): DetectedChange | null {
  const { date, datePrecision, airsAt } = next;
  if (previous.date === date && previous.datePrecision === datePrecision) return null;
  if (!isAhead(previous, today) && !isAhead(next, today)) return null;

  const dateSet: DetectedChange = { kind: 'date_set', date, datePrecision, airsAt };
  if (previous.date === null) return dateSet;
  const correctionDate = addDays(today, -LATE_REPORT_DAY_COUNT);
  if (previous.date < correctionDate || (date !== null && date < correctionDate)) return null;

  const dateMoved: DetectedChange = {
    ...dateSet,
    kind: 'date_moved',
    previousDate: previous.date,
    previousDatePrecision: previous.datePrecision,
    previousAirsAt: previous.airsAt,
  };
  if (date === null) return { ...dateMoved, isDelay: true };

  const startDate = getPeriodStart(date, datePrecision);
  const isNarrowed =
    startDate >= getPeriodStart(previous.date, previous.datePrecision) && date <= previous.date;
  return isNarrowed ? dateSet : { ...dateMoved, isDelay: startDate > previous.date };
}

/** Describes a release that keeps its date. The caller adds the two times. */
export function createTimeChange({ date, datePrecision }: DateValue): DetectedChange {
  return {
    kind: 'time_changed',
    date,
    datePrecision,
    previousDate: date,
    previousDatePrecision: datePrecision,
  };
}

/** Whether a change concerns the dates that users in `region` see. */
export function isChangeInRegion(
  { regions, excludedRegions }: Pick<StoredCatalogChange, 'regions' | 'excludedRegions'>,
  region: string,
): boolean {
  return (regions?.includes(region) ?? true) && !excludedRegions?.includes(region);
}

/** Whether a change concerns the item as a whole, or one of the releases that count for a user. */
export function isChangeRelevant(
  change: StoredCatalogChange,
  { region, releasePreferences }: Pick<Viewer, 'region' | 'releasePreferences'>,
): boolean {
  const { kind, releaseType, platformIds, createdAt } = change;
  if (!isChangeInRegion(change, region)) return false;
  if (releaseType === null) return true;
  if (kind === 'new_offer') {
    return platformIds.some((serviceId) => hasService(releasePreferences, serviceId, createdAt));
  }
  return (platformIds.length > 0 ? platformIds : [null]).some((platformId) =>
    isReleaseIncluded(releasePreferences, releaseType, platformId),
  );
}
