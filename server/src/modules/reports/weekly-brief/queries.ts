import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { listFirstMatches } from '../../../lib/first-matches.js';
import { addDays, getZonedInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { DateRange } from '../../catalog/releases/release.js';
import { createBriefEntry } from '../../lists/brief/queries.js';
import { listViewerEntries } from '../../lists/calendar/queries.js';
import { DAYS_PER_WEEK, getWeekRange } from '../../lists/calendar/ranges.js';
import { listLatestDateMoves } from '../../lists/catalog-changes/queries.js';
import { listFriendLoves } from '../../social/friends/love-queries.js';
import { filterFollowedForOthers } from '../../social/viewing-groups/managed-group-queries.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { getProgressByItemId, listUnwatchedShowIds } from '../../tracking/progress/queries.js';
import type { WeeklyBrief } from './schemas.js';

const MAX_DAY_SIZE = 30;
const MAX_SECTION_SIZE = 10;

async function listDays(
  database: Database,
  viewer: Viewer,
  week: DateRange,
): Promise<WeeklyBrief['days']> {
  const weekEntries = await listViewerEntries(database, viewer, week);
  const entriesByDate = groupBy(weekEntries, ({ date }) => date);
  const itemIds = [...entriesByDate.values()]
    .flatMap((entries) => entries.slice(0, MAX_DAY_SIZE))
    .map(({ item }) => item.id);
  const trackedItems = await listTrackedItems(database, [viewer.userId], { itemIds });
  const mutedItemIds = trackedItems.filter(({ isMuted }) => isMuted).map(({ itemId }) => itemId);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(week.startDate, dayIndex);
    const entries = entriesByDate.get(date) ?? [];
    const releases = entries.slice(0, MAX_DAY_SIZE).map(({ item, release }) => ({
      ...createBriefEntry(item, release),
      isMuted: mutedItemIds.includes(item.id),
    }));
    return { date, releaseCount: entries.length, releases };
  });
}

async function removeShowsForOthers(
  database: Database,
  { userId }: Viewer,
  showIds: string[],
): Promise<string[]> {
  const shows = showIds.map((itemId) => ({ userId, itemId }));
  const showsForOthers = await filterFollowedForOthers(database, shows);
  return showIds.filter((id) => !showsForOthers.some(({ itemId }) => itemId === id));
}

async function listUnwatchedShows(
  database: Database,
  viewer: Viewer,
): Promise<WeeklyBrief['unwatchedShows']> {
  const itemIds = await listFirstMatches(
    MAX_SECTION_SIZE,
    (limit) => listUnwatchedShowIds(database, viewer, limit),
    (showIds) => removeShowsForOthers(database, viewer, showIds),
  );
  const [items, progressByItemId] = await Promise.all([
    listItemLabels(database, itemIds),
    getProgressByItemId(database, viewer, itemIds),
  ]);
  return items.flatMap((item) => {
    const progress = progressByItemId.get(item.id);
    return progress ? { item, progress } : [];
  });
}

export async function getWeeklyBrief(database: Database, viewer: Viewer): Promise<WeeklyBrief> {
  const week = getWeekRange(viewer.today);
  const since = getZonedInstant(addDays(week.startDate, -DAYS_PER_WEEK), 0, viewer.timeZone);
  const [days, dateChanges, unwatchedShows, friendLoves] = await Promise.all([
    listDays(database, viewer, week),
    listLatestDateMoves(database, viewer, since, MAX_SECTION_SIZE),
    listUnwatchedShows(database, viewer),
    listFriendLoves(database, viewer, { since, limit: MAX_SECTION_SIZE }),
  ]);
  return { ...week, days, dateChanges, unwatchedShows, friendLoves };
}
