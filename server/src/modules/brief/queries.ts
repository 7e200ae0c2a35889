import type { Database } from '../../database/database.js';
import { getNextOffset, type PageQuery } from '../../http/schemas.js';
import type { Viewer } from '../../lib/viewer.js';
import { countFollows } from '../follows/queries.js';
import { createTrackedItemsSql } from '../follows/sql.js';
import { listItemLabels } from '../items/queries.js';
import type { ItemLabel } from '../items/schemas.js';
import { HAS_SCHEDULE_SQL } from '../items/sql.js';
import { listItemSchedules } from '../releases/queries.js';
import type { Release } from '../releases/schemas.js';
import type { Brief, BriefEntry } from './schemas.js';
import { createBriefSections, getRecentStartDate, type SectionRow } from './sections.js';

/** Without a current release date, only a show or an item with a date to be announced can appear. */
const IS_SHOW_OR_UNDATED_SQL = `(items.category = 'tv'
  OR (SELECT coalesce(max(date IS NULL), true) FROM releases WHERE item_id = items.id))`;

// Providers leave much of a back catalog undated, so a creator's work needs a current date to appear.
// An item whose dates are not fetched is left out, because no section is known to be right for it.
const BRIEF_ITEM_IDS_SQL = `
  SELECT item_id FROM (${createTrackedItemsSql()}) AS tracked
  WHERE EXISTS (
      SELECT 1 FROM releases WHERE releases.item_id = tracked.item_id AND date >= $recentStartDate)
    OR (is_direct AND (
      SELECT (${HAS_SCHEDULE_SQL}) AND ${IS_SHOW_OR_UNDATED_SQL}
      FROM items WHERE items.id = tracked.item_id))`;

export function createBriefEntry(item: ItemLabel, release: Release): BriefEntry {
  const { id, category, title, subtitle, coverUrl } = item;
  return { itemId: id, category, title, subtitle, coverUrl, ...release };
}

export async function getBrief(
  database: Database,
  viewer: Viewer,
  page: PageQuery,
): Promise<Brief> {
  const [schedules, followCount] = await Promise.all([
    listItemSchedules(database, viewer, BRIEF_ITEM_IDS_SQL, {
      recentStartDate: getRecentStartDate(viewer.today),
    }),
    countFollows(database, viewer.userId),
  ]);
  const sections = createBriefSections(schedules, viewer.today);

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
