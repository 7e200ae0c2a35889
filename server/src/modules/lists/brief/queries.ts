import type { Database } from '../../../database/database.js';
import { getNextOffset, type PageQuery } from '../../../http/schemas.js';
import type { Viewer } from '../../../lib/viewer.js';
import { FOLLOW_COUNT_SQL } from '../../tracking/follows/sql.js';
import type { ItemLabel } from '../../tracking/items/schemas.js';
import type { Release } from '../../catalog/releases/schemas.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import type { Brief, BriefEntry } from './schemas.js';
import {
  createBriefSections,
  getRecentStartDate,
  type BriefItem,
  type SectionRow,
} from './sections.js';
import { NON_EPISODIC_ITEMS_JSON_SQL, SHOWS_JSON_SQL } from './sql.js';

export function createBriefEntry(item: ItemLabel, release: Release): BriefEntry {
  const { id, category, title, subtitle, coverUrl } = item;
  return { itemId: id, category, title, subtitle, coverUrl, ...release };
}

export async function getBrief(
  database: Database,
  viewer: Viewer,
  page: PageQuery,
): Promise<Brief> {
  const parameters = {
    ...getViewerParameters(viewer),
    recentStartDate: getRecentStartDate(viewer.today),
  };
  // As separate queries, the two parts of a long list are read in parallel.
  const [shows, { nonEpisodicItems, followCount }] = await Promise.all([
    database.selectJson<BriefItem[]>(`SELECT ${SHOWS_JSON_SQL} AS json`, parameters),
    database.selectJson<{ nonEpisodicItems: BriefItem[]; followCount: number }>(
      `SELECT json_object('nonEpisodicItems', ${NON_EPISODIC_ITEMS_JSON_SQL},
         'followCount', ${FOLLOW_COUNT_SQL}) AS json`,
      parameters,
    ),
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
