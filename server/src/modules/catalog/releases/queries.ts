import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import { selectInChunks } from '../../../database/select-in-chunks.js';
import { pickByIds } from '../../../lib/collections.js';
import type { ReleasePreferences } from '../../../lib/release-preferences.js';
import type { Viewer } from '../../../lib/viewer.js';
import {
  createEpisodeEntries,
  createReleaseEntries,
  type CalendarEntry,
  type CalendarLocale,
} from './calendar-entries.js';
import { getAllRegionalReleases, type ReleaseViewer } from './regional-releases.js';
import { compareByDate, isWithdrawn, type DateRange } from './release.js';
import { selectCalendarSources, selectScheduleSources } from './releases-sql.js';
import { createScheduledItem, type ScheduledItem } from './schedule.js';
import type { Release } from './schemas.js';

/** Returns the items in the order of `itemIds`, skipping unknown ids. */
export function listScheduledItems(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<ScheduledItem[]> {
  return selectInChunks(itemIds, async (chunkIds) => {
    const sources = await selectScheduleSources(database, viewer, chunkIds);
    return pickByIds(sources, chunkIds).map((source) => createScheduledItem(source, viewer));
  });
}

/** Returns every release of `item` in the viewer's region, in date order. */
export async function listRegionalReleases(
  { models }: Database,
  { id: itemId, localTime, startsAt }: Item,
  viewer: ReleaseViewer,
): Promise<Release[]> {
  const regionConditions = [{ region: viewer.region }, { region: null }];
  const [releases, offers] = await Promise.all([
    models.Release.findAll({
      where: { itemId, [Op.or]: [...regionConditions, { isEarliest: true }] },
      order: ['region', 'isEarliest', 'type', 'platform'],
      raw: true,
    }),
    models.Offer.findAll({
      where: { itemId, removedAt: null, [Op.or]: regionConditions },
      raw: true,
    }),
  ]);
  return getAllRegionalReleases({ localTime, startsAt, releases, offers }, viewer);
}

/** Returns the exactly dated releases of `itemId` that count with `releasePreferences`, in date order. */
type CalendarEntryLookup = (
  itemId: string,
  releasePreferences: ReleasePreferences,
) => CalendarEntry[];

/** Loads the dates of `itemIds` within `range` once, for all users of `locale`. */
export async function loadCalendarEntryLookup(
  database: Database,
  itemIds: string[],
  { region, timeZone }: CalendarLocale,
  range: DateRange,
): Promise<CalendarEntryLookup> {
  const sources = await selectCalendarSources(database, itemIds, region, range);
  const datesByItemId = new Map(
    sources
      .filter((source) => !isWithdrawn(source))
      .map((source) => [
        source.id,
        { source, episodeEntries: createEpisodeEntries(source, timeZone) },
      ]),
  );
  return (itemId, releasePreferences) => {
    const dates = datesByItemId.get(itemId);
    if (!dates) return [];
    const releaseEntries = createReleaseEntries(dates.source, {
      region,
      timeZone,
      releasePreferences,
    });
    return [...dates.episodeEntries, ...releaseEntries]
      .filter(({ date }) => date >= range.startDate && date <= range.endDate)
      .sort(compareByDate);
  };
}

/** Returns the exactly dated releases of each of `itemIds` within `range`, in date order. */
export async function getCalendarEntriesByItemId(
  database: Database,
  itemIds: string[],
  viewer: ReleaseViewer,
  range: DateRange,
): Promise<Map<string, CalendarEntry[]>> {
  const getEntries = await loadCalendarEntryLookup(database, itemIds, viewer, range);
  return new Map(itemIds.map((itemId) => [itemId, getEntries(itemId, viewer.releasePreferences)]));
}
