import type { Database, SqlParameters } from '../../../database/database.js';
import { addDays } from '../../../lib/time.js';
import {
  createCalendarEntries,
  type CalendarEntry,
  type CalendarLocale,
} from './calendar-entries.js';
import { compareByDate, isWithdrawn, MAX_AIR_DATE_SHIFT_DAYS, type DateRange } from './release.js';
import { selectCalendarSources } from './releases-sql.js';

export type { CalendarEntry, CalendarEpisode } from './calendar-entries.js';
export type { DateRange } from './release.js';

/** Binds the placeholders of `createHasDateInRangeSql`. */
export function getRangeParameters({ startDate, endDate }: DateRange): SqlParameters {
  return {
    startDate,
    endDate,
    minAirDate: addDays(startDate, -MAX_AIR_DATE_SHIFT_DAYS),
    maxAirDate: addDays(endDate, MAX_AIR_DATE_SHIFT_DAYS),
  };
}

/**
 * Holds for every item that has a calendar entry in the range, and reads only indexes. The outer
 * `follows` row is the one that leads to the item.
 */
export function createHasDateInRangeSql(itemIdSql: string): string {
  return `(
    (follows.item_category IS 'tv' AND EXISTS (
      SELECT 1 FROM episodes WHERE episodes.item_id = ${itemIdSql}
        AND deleted_at IS NULL AND air_date BETWEEN $minAirDate AND $maxAirDate))
    OR EXISTS (SELECT 1 FROM releases
      WHERE releases.item_id = ${itemIdSql} AND date BETWEEN $startDate AND $endDate))`;
}

/** Returns the exactly dated releases of each of `itemIds` within `range`, in date order. */
export async function getCalendarEntriesByItemId(
  database: Database,
  itemIds: string[],
  locale: CalendarLocale,
  range: DateRange,
): Promise<Map<string, CalendarEntry[]>> {
  const sources = await selectCalendarSources(database, itemIds, locale.region, range);
  return new Map(
    sources
      .filter((source) => !isWithdrawn(source))
      .map((source) => [
        source.id,
        createCalendarEntries(source, locale)
          .filter(({ date }) => date >= range.startDate && date <= range.endDate)
          .sort(compareByDate),
      ]),
  );
}
