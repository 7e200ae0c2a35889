import type { Database } from '../../../database/database.js';
import { getNextOffset, type PageQuery } from '../../../http/schemas.js';
import type { Viewer } from '../../../lib/viewer.js';
import { countFollows } from '../../accounts/users/queries.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import { createOpenRange, getRecentStartDate } from '../../catalog/releases/release.js';
import type { ScheduledItem } from '../../catalog/releases/schedule.js';
import type { Release } from '../../catalog/releases/schemas.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import type { ItemLabel } from '../../tracking/items/schemas.js';
import type { Brief, BriefEntry } from './schemas.js';
import { createBriefSections, type SectionRow } from './sections.js';

export function createBriefEntry(item: ItemLabel, release: Release): BriefEntry {
  const { id, category, title, subtitle, coverUrl, backdropUrl } = item;
  return { itemId: id, category, title, subtitle, coverUrl, backdropUrl, ...release };
}

/** Providers leave much of a back catalog undated, so a creator's work needs a date, or a lost one. */
async function listBriefItems(database: Database, viewer: Viewer): Promise<ScheduledItem[]> {
  const trackedItems = await listTrackedItems(database, [viewer.userId], {
    range: createOpenRange(getRecentStartDate(viewer.today)),
    isUndatedIncluded: true,
  });
  const isDirectById = new Map(trackedItems.map(({ itemId, isDirect }) => [itemId, isDirect]));
  const items = await listScheduledItems(database, viewer, [...isDirectById.keys()]);
  return items.filter(
    ({ id, isPostponed, latestRelease, nextRelease }) =>
      isPostponed || isDirectById.get(id) || (latestRelease ?? nextRelease)?.date,
  );
}

export async function getBrief(
  database: Database,
  viewer: Viewer,
  page: PageQuery,
): Promise<Brief> {
  const [items, followCount] = await Promise.all([
    listBriefItems(database, viewer),
    countFollows(database, viewer.userId),
  ]);
  const sections = createBriefSections(items, viewer.today);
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
