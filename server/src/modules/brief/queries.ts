import type { Database } from '../../database/database.js';
import { getNextOffset, type PageQuery } from '../../http/schemas.js';
import type { Viewer } from '../../lib/viewer.js';
import { countFollows } from '../follows/queries.js';
import { listItemLabels } from '../items/queries.js';
import type { ItemLabel } from '../items/schemas.js';
import { listItemSchedules } from '../releases/queries.js';
import type { Release } from '../releases/schemas.js';
import { NON_EPISODIC_SOURCE_FIELDS_SQL } from '../releases/sql.js';
import type { Brief, BriefEntry } from './schemas.js';
import { createBriefSections, getRecentStartDate, type SectionRow } from './sections.js';
import { NON_EPISODIC_ITEM_IDS_SQL, SHOW_IDS_SQL } from './sql.js';

export function createBriefEntry(item: ItemLabel, release: Release): BriefEntry {
  const { id, category, title, subtitle, coverUrl } = item;
  return { itemId: id, category, title, subtitle, coverUrl, ...release };
}

export async function getBrief(
  database: Database,
  viewer: Viewer,
  page: PageQuery,
): Promise<Brief> {
  const parameters = { recentStartDate: getRecentStartDate(viewer.today) };
  // As separate queries, the two parts of a long list are read in parallel.
  const [shows, nonEpisodicItems, followCount] = await Promise.all([
    listItemSchedules(database, viewer, SHOW_IDS_SQL, parameters),
    listItemSchedules(
      database,
      viewer,
      NON_EPISODIC_ITEM_IDS_SQL,
      parameters,
      NON_EPISODIC_SOURCE_FIELDS_SQL,
    ),
    countFollows(database, viewer.userId),
  ]);
  const sections = createBriefSections([...shows, ...nonEpisodicItems], viewer.today);

  const slicePage = (rows: SectionRow[]): SectionRow[] =>
    rows.slice(page.offset, page.offset + page.limit);
  const pageItemIds = Object.values(sections)
    .flatMap(slicePage)
    .map((row) => row.item.id);
  const labels = await listItemLabels(database, pageItemIds);
  const labelsById = new Map(labels.map((label) => [label.id, label]));
  const createPageEntries = (rows: SectionRow[]): BriefEntry[] =>
    slicePage(rows).flatMap(({ item, release }) => {
      const label = labelsById.get(item.id);
      return label ? createBriefEntry(label, release) : [];
    });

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
