import type { Database } from '../../database/database.js';
import { getNextOffset, type PageQuery } from '../../http/schemas.js';
import type { Viewer } from '../../lib/viewer.js';
import { countFollows } from '../follows/queries.js';
import type { ItemLabel } from '../items/schemas.js';
import { ITEM_TEXT_FIELDS_SQL } from '../items/sql.js';
import type { Release } from '../releases/schemas.js';
import {
  getViewerParameters,
  NON_EPISODIC_SOURCE_FIELDS_SQL,
  SCHEDULE_SOURCE_FIELDS_SQL,
} from '../releases/sql.js';
import type { Brief, BriefEntry } from './schemas.js';
import {
  createBriefSections,
  getRecentStartDate,
  type BriefItem,
  type SectionRow,
} from './sections.js';
import { NON_EPISODIC_ITEM_IDS_SQL, SHOW_IDS_SQL } from './sql.js';

export function createBriefEntry(item: ItemLabel, release: Release): BriefEntry {
  const { id, category, title, subtitle, coverUrl } = item;
  return { itemId: id, category, title, subtitle, coverUrl, ...release };
}

function listBriefItems(
  database: Database,
  viewer: Viewer,
  itemIdsSql: string,
  sourceFieldsSql: string,
): Promise<BriefItem[]> {
  return database.selectJson(
    `SELECT json_group_array(json_object(${sourceFieldsSql}, ${ITEM_TEXT_FIELDS_SQL})) AS json
     FROM items WHERE items.id IN (${itemIdsSql})`,
    { ...getViewerParameters(viewer), recentStartDate: getRecentStartDate(viewer.today) },
  );
}

export async function getBrief(
  database: Database,
  viewer: Viewer,
  page: PageQuery,
): Promise<Brief> {
  // As separate queries, the two parts of a long list are read in parallel.
  const [shows, nonEpisodicItems, followCount] = await Promise.all([
    listBriefItems(database, viewer, SHOW_IDS_SQL, SCHEDULE_SOURCE_FIELDS_SQL),
    listBriefItems(database, viewer, NON_EPISODIC_ITEM_IDS_SQL, NON_EPISODIC_SOURCE_FIELDS_SQL),
    countFollows(database, viewer.userId),
  ]);
  const sections = createBriefSections([...shows, ...nonEpisodicItems], viewer);
  const createPageEntries = (rows: SectionRow[]): BriefEntry[] =>
    rows
      .slice(page.offset, page.offset + page.limit)
      .map(({ item, release }) => createBriefEntry(item, release));

  const totalCounts = {
    recentReleases: sections.recentReleases.length,
    upcomingReleases: sections.upcomingReleases.length,
    laterReleases: sections.laterReleases.length,
  };
  return {
    today: viewer.today,
    followCount,
    recentReleases: createPageEntries(sections.recentReleases),
    upcomingReleases: createPageEntries(sections.upcomingReleases),
    laterReleases: createPageEntries(sections.laterReleases),
    totalCounts,
    nextOffset: getNextOffset(page, Math.max(...Object.values(totalCounts))),
  };
}
