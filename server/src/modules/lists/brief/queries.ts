import type { Database } from '../../../database/database.js';
import { getNextOffset, type PageQuery } from '../../../http/schemas.js';
import { listRestrictedCategories } from '../../../lib/release-preferences.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getEventSummariesByItemId } from '../../catalog/events/queries.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import { createOpenRange, getRecentStartDate } from '../../catalog/releases/release.js';
import type { ScheduledItem } from '../../catalog/releases/schedule.js';
import type { Release } from '../../catalog/releases/schemas.js';
import { getCoViewersByItemId } from '../../social/viewing-groups/queries.js';
import { listReceivedInvitations } from '../../social/viewing-groups/reading-queries.js';
import { listCustomItemMatches } from '../../tracking/custom-items/queries.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import type { ItemLabel } from '../../tracking/items/schemas.js';
import { getFinishedItemIds } from '../../tracking/progress/queries.js';
import { selectFollowSummary, selectReleaseMarks } from './brief-sql.js';
import type { Brief, BriefEntry, BriefRelease } from './schemas.js';
import { createBriefSections, type SectionRow } from './sections.js';

export function createBriefEntry(item: ItemLabel, release: Release): BriefEntry {
  const { id, category, title, subtitle, coverUrl, backdropUrl } = item;
  return { itemId: id, category, title, subtitle, coverUrl, backdropUrl, ...release };
}

function isAvailabilityNotice(release: Release | null | undefined): boolean {
  return release?.availability === 'new_offer' || release?.availability === 'unavailable';
}

/** A user who has finished an item neither awaits it on their services nor is told that it arrived. */
async function removeFinishedAvailability(
  database: Database,
  { userId }: Viewer,
  items: ScheduledItem[],
): Promise<ScheduledItem[]> {
  const itemIds = items
    .filter((item) =>
      [item.latestOffer, item.latestRelease, item.nextRelease].some(isAvailabilityNotice),
    )
    .map(({ id }) => id);
  const finishedIds = await getFinishedItemIds(database, userId, itemIds);
  return items.map((item) => {
    if (!finishedIds.has(item.id)) return item;
    return {
      ...item,
      latestOffer: undefined,
      latestRelease: isAvailabilityNotice(item.latestRelease) ? null : item.latestRelease,
      nextRelease: isAvailabilityNotice(item.nextRelease) ? null : item.nextRelease,
    };
  });
}

/** Providers leave much of a back catalog undated, so a creator's work needs a date, or a lost one. */
async function listBriefItems(database: Database, viewer: Viewer): Promise<ScheduledItem[]> {
  const trackedItems = await listTrackedItems(database, [viewer.userId], {
    range: createOpenRange(getRecentStartDate(viewer.today)),
    isUndatedIncluded: true,
    includedCategories: listRestrictedCategories(viewer.releasePreferences),
  });
  const isDirectById = new Map(trackedItems.map(({ itemId, isDirect }) => [itemId, isDirect]));
  const items = await listScheduledItems(database, viewer, [...isDirectById.keys()]);
  const listedItems = items.filter(
    ({ id, isDatePending, isDated }) => isDatePending || isDated || isDirectById.get(id),
  );
  return removeFinishedAvailability(database, viewer, listedItems);
}

async function getReleasesByRow(
  database: Database,
  viewer: Viewer,
  rows: SectionRow[],
): Promise<Map<SectionRow, BriefRelease>> {
  const itemIds = [...new Set(rows.map(({ item }) => item.id))];
  const eventIds = rows.flatMap(({ item }) => (item.category === 'event' ? item.id : []));
  const [marksByIndex, coViewersByItemId, eventsByItemId] = await Promise.all([
    selectReleaseMarks(database, viewer, rows),
    getCoViewersByItemId(database, viewer.userId, itemIds),
    getEventSummariesByItemId(database, eventIds, viewer.now),
  ]);
  const releasesByRow = new Map<SectionRow, BriefRelease>();
  for (const [index, row] of rows.entries()) {
    const marks = marksByIndex[index];
    if (!marks) continue;
    releasesByRow.set(row, {
      ...createBriefEntry(row.item, row.release),
      ...marks,
      event: eventsByItemId.get(row.item.id) ?? null,
      coViewers: coViewersByItemId[row.item.id] ?? [],
    });
  }
  return releasesByRow;
}

export async function getBrief(
  database: Database,
  viewer: Viewer,
  page: PageQuery,
): Promise<Brief> {
  const [items, followSummary, invitations, customItemMatches] = await Promise.all([
    listBriefItems(database, viewer),
    selectFollowSummary(database, viewer),
    listReceivedInvitations(database, { inviteeId: viewer.userId }),
    listCustomItemMatches(database, viewer),
  ]);
  const sections = createBriefSections(items, viewer.today);
  const getPageRows = (rows: SectionRow[]): SectionRow[] =>
    rows.slice(page.offset, page.offset + page.limit);
  const pageRows = Object.values(sections).flatMap(getPageRows);
  const releasesByRow = await getReleasesByRow(database, viewer, pageRows);
  const createPageEntries = (rows: SectionRow[]): BriefRelease[] =>
    getPageRows(rows).flatMap((row) => releasesByRow.get(row) ?? []);

  const totalCounts = {
    recentReleases: sections.recentReleases.length,
    upcomingReleases: sections.upcomingReleases.length,
    laterReleases: sections.laterReleases.length,
  };
  return {
    today: viewer.today,
    ...followSummary,
    readingInviters: invitations.map(({ inviter }) => inviter),
    customItemMatches,
    recentReleases: createPageEntries(sections.recentReleases),
    upcomingReleases: createPageEntries(sections.upcomingReleases),
    laterReleases: createPageEntries(sections.laterReleases),
    totalCounts,
    nextOffset: getNextOffset(page, Math.max(...Object.values(totalCounts))),
  };
}
