import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import { pickByIds, splitIntoChunks } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import {
  createCalendarEntries,
  type CalendarEntry,
  type CalendarLocale,
} from './calendar-entries.js';
import { getRegionalReleases } from './regional-releases.js';
import { compareByDate, isWithdrawn, type DateRange } from './release.js';
import { selectCalendarSources, selectScheduleSources } from './releases-sql.js';
import { createScheduledItem, type ScheduledItem } from './schedule.js';
import type { Release } from './schemas.js';

/** Lets the reader connections share a long list. */
const ITEMS_PER_QUERY = 150;

/** Returns the items in the order of `itemIds`, skipping unknown ids. */
export async function listScheduledItems(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<ScheduledItem[]> {
  const chunks = await Promise.all(
    splitIntoChunks(itemIds, ITEMS_PER_QUERY).map(async (chunkIds) => {
      const sources = await selectScheduleSources(database, viewer, chunkIds);
      return pickByIds(sources, chunkIds).map((source) => createScheduledItem(source, viewer));
    }),
  );
  return chunks.flat();
}

/** Returns the releases of `item` for `region`, in date order. */
export async function listRegionalReleases(
  database: Database,
  { id, localTime, startsAt }: Item,
  region: string,
): Promise<Release[]> {
  const releases = await database.models.Release.findAll({
    where: { itemId: id, [Op.or]: [{ region }, { region: null }, { isEarliest: true }] },
    order: ['region', 'isEarliest', 'type', 'platform'],
  });
  return getRegionalReleases({ localTime, startsAt, releases }, region);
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
