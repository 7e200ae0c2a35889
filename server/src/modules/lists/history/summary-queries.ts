import type { Database } from '../../../database/database.js';
import type { Category } from '../../../lib/catalog-enums.js';
import type { Viewer } from '../../../lib/viewer.js';
import { filterManagedUserIds } from '../../accounts/users/queries.js';
import { listPeople } from '../../social/friends/queries.js';
import { listVisibleMemberIds } from '../../social/households/queries.js';
import { loadBlockPredicate } from '../../social/moderation/queries.js';
import {
  selectCoViewerRows,
  selectMarkedItemRows,
  type MarkedItemRow,
  type Period,
} from './history-sql.js';
import {
  countByPeriod,
  getYearPeriod,
  isInPeriod,
  listMonthStartDates,
  listYearStartDates,
} from './periods.js';
import type { HistorySummary } from './schemas.js';

const WATCHED_CATEGORIES: Category[] = ['tv', 'movie'];

/** Returns those of `otherIds` that are managed users outside the household of `userId`. */
async function filterForeignManagedUserIds(
  database: Database,
  userId: string,
  otherIds: string[],
): Promise<string[]> {
  const managedUserIds = await filterManagedUserIds(database, otherIds);
  if (managedUserIds.length === 0) return [];
  const memberIds = await listVisibleMemberIds(database, userId);
  return managedUserIds.filter((id) => !memberIds.includes(id));
}

async function findTopCoViewer(
  database: Database,
  userId: string,
  period: Period | null,
): Promise<HistorySummary['topCoViewer']> {
  const [rows, hasBlock] = await Promise.all([
    selectCoViewerRows(database, userId, period),
    loadBlockPredicate(database, [userId]),
  ]);
  const coViewerIds = rows.map((coViewer) => coViewer.userId);
  const foreignIds = await filterForeignManagedUserIds(database, userId, coViewerIds);
  const row = rows.find(({ userId: id }) => !hasBlock(userId, id) && !foreignIds.includes(id));
  if (!row) return null;
  const [person] = await listPeople(database, [row.userId]);
  return person ? { person, episodeCount: row.episodeCount, movieCount: row.movieCount } : null;
}

function sumTotals(
  rows: MarkedItemRow[],
  period: Period | null,
): Pick<HistorySummary, 'markCounts' | 'watchedMinutes'> {
  const markCounts = { tv: 0, movie: 0, book: 0, music: 0, game: 0, event: 0 };
  let watchedMinutes = 0;
  for (const { category, isCustom, runtimeMinutes, instants } of rows) {
    // `markCounts.tv` counts episodes, and a custom show has an unknown number of them.
    if (category === 'tv' && isCustom) continue;
    const markCount = instants.filter((instant) => isInPeriod(instant, period)).length;
    markCounts[category] += markCount;
    if (WATCHED_CATEGORIES.includes(category)) watchedMinutes += markCount * (runtimeMinutes ?? 0);
  }
  return { markCounts, watchedMinutes: Math.round(watchedMinutes) };
}

export async function getHistorySummary(
  database: Database,
  viewer: Viewer,
  year?: number,
): Promise<HistorySummary> {
  const { userId, timeZone } = viewer;
  const period = getYearPeriod(year, timeZone);
  const [rows, topCoViewer] = await Promise.all([
    selectMarkedItemRows(database, userId),
    findTopCoViewer(database, userId, period),
  ]);
  const instants = rows.flatMap((row) => row.instants).filter((instant) => instant !== null);
  const yearPeriods = countByPeriod(instants, listYearStartDates(instants, viewer), timeZone);
  const years = yearPeriods
    .filter(({ markCount }) => markCount > 0)
    .map(({ startDate }) => Number.parseInt(startDate))
    .reverse();
  const summary = { years, ...sumTotals(rows, period), topCoViewer };
  if (year === undefined) return { ...summary, periods: yearPeriods };

  const yearInstants = instants.filter((instant) => isInPeriod(instant, period));
  return { ...summary, periods: countByPeriod(yearInstants, listMonthStartDates(year), timeZone) };
}
