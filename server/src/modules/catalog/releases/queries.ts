import { Op } from 'sequelize';

import type { Database, SqlParameters } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import type { Viewer } from '../../../lib/viewer.js';
import { pickByIds, splitIntoChunks } from '../../../lib/collections.js';
import { getRegionalReleases } from './regional-releases.js';
import { selectScheduleSources } from './releases-sql.js';
import {
  createScheduledItem,
  getSchedule,
  type ScheduledItem,
  type ScheduleSource,
} from './schedule.js';
import type { Release, Schedule } from './schemas.js';
import { createItemsJsonSql, getViewerParameters, SCHEDULE_SOURCE_FIELDS_SQL } from './sql.js';

export type ItemSchedule = Schedule &
  Pick<Item, 'id' | 'category' | 'lifecycle' | 'normalizedTitle'>;

export function createItemSchedule(source: ScheduleSource, viewer: Viewer): ItemSchedule {
  const { id, category, lifecycle, normalizedTitle } = source;
  const { status, latestRelease, nextRelease } = getSchedule(source, viewer);
  return { id, category, lifecycle, normalizedTitle, status, latestRelease, nextRelease };
}

/**
 * Returns the schedule of each item that the subquery `itemIdsSql` selects, in no order. It holds
 * what sorting and grouping need; a list loads the other columns for one page afterwards.
 */
export async function listItemSchedules(
  database: Database,
  viewer: Viewer,
  itemIdsSql: string,
  parameters: SqlParameters = {},
): Promise<ItemSchedule[]> {
  const sources = await database.selectJson<ScheduleSource[]>(
    `SELECT ${createItemsJsonSql(SCHEDULE_SOURCE_FIELDS_SQL, itemIdsSql)} AS json`,
    { ...getViewerParameters(viewer), ...parameters },
  );
  return sources.map((source) => createItemSchedule(source, viewer));
}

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
