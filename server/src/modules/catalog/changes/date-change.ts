import type { StoredCatalogChange } from '../../../database/models/catalog-sync.js';
import { getPeriodStart } from '../../../lib/partial-date.js';
import { addDays } from '../../../lib/time.js';
import { isUpcoming } from '../releases/release.js';

export type DetectedChange = Pick<StoredCatalogChange, 'kind'> &
  Partial<Omit<StoredCatalogChange, 'id' | 'itemId' | 'createdAt'>>;

export type DateValue = Pick<StoredCatalogChange, 'date' | 'datePrecision'> &
  Partial<Pick<StoredCatalogChange, 'airsAt'>>;

export const NO_DATE: DateValue = { date: null, datePrecision: null };

/** A provider can report a delay this long after the old date. Any older date is being corrected. */
const LATE_REPORT_DAY_COUNT = 30;

/** Describes how one release's date changed; null if it did not, or if only the past was corrected. */
export function detectDateChange(
  previous: DateValue,
  next: DateValue,
  today: string,
): DetectedChange | null {
  const { date, datePrecision, airsAt } = next;
  if (previous.date === date && previous.datePrecision === datePrecision) return null;
  if (!isUpcoming(previous, today) && !isUpcoming(next, today)) return null;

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

  const startDate = getPeriodStart(date, datePrecision ?? 'day');
  const isNarrowed =
    startDate >= getPeriodStart(previous.date, previous.datePrecision ?? 'day') &&
    date <= previous.date;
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
