import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { findRows } from '../../../database/find-rows.js';
import type { StoredImport } from '../../../database/models/imports.js';
import { HttpError } from '../../../http/errors.js';
import { CATEGORIES } from '../../../lib/catalog-enums.js';
import type { ImportSource } from '../../../lib/import-types.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { summarizeFollows } from './follow-queries.js';
import { getUndoDeadline, PRUNED_EXPIRES_AT } from './policy.js';
import type { ImportOmission, ImportSummary } from './schemas.js';

const MAX_LISTED_IMPORT_COUNT = 10;
const RECENT_ITEM_COUNT = 10;
const MIN_ESTIMATE_SAMPLE_COUNT = 5;
const UNPRUNED = { expiresAt: { [Op.ne]: PRUNED_EXPIRES_AT } };

const OMISSIONS_BY_SOURCE: Record<ImportSource, ImportOmission[]> = {
  tvtime: ['ratings', 'list_names', 'repeat_viewings'],
  trakt: ['ratings', 'reviews', 'list_names', 'repeat_viewings'],
  imdb: ['ratings', 'list_names'],
  letterboxd: ['ratings', 'reviews', 'list_names', 'repeat_viewings'],
  goodreads: ['ratings', 'reviews', 'list_names', 'repeat_viewings'],
  storygraph: ['ratings', 'reviews', 'list_names', 'repeat_viewings'],
  morrow: [],
  text: [],
};

export async function getStoredImport(
  database: Database,
  userId: string,
  id: string,
): Promise<StoredImport> {
  const [stored] = await findRows(database.models.Import, { where: { id, userId, ...UNPRUNED } });
  if (!stored) throw new HttpError('not_found', `The user has no import with id ${id}`);
  return stored;
}

async function countEntries(
  { models }: Database,
  importId: string,
): Promise<Pick<ImportSummary, 'statusCounts' | 'retryableCount'>> {
  const groups = await models.ImportEntry.count({
    where: { importId },
    group: ['status', 'reason'],
  });
  const countBy = (attribute: 'status' | 'reason', value: string): number =>
    groups.reduce((sum, group) => sum + (group[attribute] === value ? group.count : 0), 0);
  return {
    statusCounts: {
      pending: countBy('status', 'pending'),
      matched: countBy('status', 'matched'),
      ambiguous: countBy('status', 'ambiguous'),
      unmatched: countBy('status', 'unmatched'),
      skipped: countBy('status', 'skipped'),
    },
    retryableCount: countBy('reason', 'provider_unavailable'),
  };
}

async function getTotals({ models }: Database, importId: string): Promise<ImportSummary['totals']> {
  const where = { importId, status: 'matched' };
  const countTargets = (condition = {}): Promise<number> =>
    models.ImportEntry.count({
      where: { ...where, ...condition },
      col: 'targetId',
      distinct: true,
    });
  return {
    titleCount: await countTargets(),
    episodeCount: (await models.ImportEntry.sum('matchedEpisodeCount', { where })) || 0,
    finishedCount: await countTargets({ isFinished: true }),
    lovedCount: await countTargets({ isLoved: true }),
  };
}

async function listRecentItems(
  database: Database,
  importId: string,
): Promise<ImportSummary['recentItems']> {
  const entries = await database.models.ImportEntry.findAll({
    attributes: ['targetId'],
    where: { importId, status: 'matched' },
    order: [['id', 'DESC']],
    limit: RECENT_ITEM_COUNT,
    raw: true,
  });
  return listItemLabels(database, [...new Set(entries.flatMap(({ targetId }) => targetId ?? []))]);
}

function estimateRemainingSeconds(
  stored: StoredImport,
  pendingCount: number,
  now: number,
): number | null {
  const processedCount = stored.contents.entryCount - pendingCount;
  if (stored.status !== 'matching' || processedCount < MIN_ESTIMATE_SAMPLE_COUNT) return null;
  return Math.ceil((((now - stored.createdAt) / processedCount) * pendingCount) / 1000);
}

async function summarizeImport(
  database: Database,
  { now }: Viewer,
  stored: StoredImport,
): Promise<ImportSummary> {
  const { id, status, contents, result } = stored;
  const counts = await countEntries(database, id);
  const undoDeadline = getUndoDeadline(stored, now);
  return {
    id,
    status: status === 'storing' ? 'matching' : status,
    createdAt: formatInstant(stored.createdAt),
    ...contents,
    categoryCounts: CATEGORIES.flatMap((category) => {
      const count = contents.categoryCounts[category];
      return count ? { category, count } : [];
    }),
    ...counts,
    remainingSeconds: estimateRemainingSeconds(stored, counts.statusCounts.pending, now),
    recentItems: await listRecentItems(database, id),
    totals: await getTotals(database, id),
    follows: await summarizeFollows(database, stored),
    problemCount: await database.models.ImportProblem.count({ where: { importId: id } }),
    omissions: [...new Set(contents.sources.flatMap((source) => OMISSIONS_BY_SOURCE[source]))],
    result,
    undoableUntil: undoDeadline === null ? null : formatInstant(undoDeadline),
  };
}

export async function getImport(
  database: Database,
  viewer: Viewer,
  id: string,
): Promise<ImportSummary> {
  return summarizeImport(database, viewer, await getStoredImport(database, viewer.userId, id));
}

/** Newest first. */
export async function listImports(database: Database, viewer: Viewer): Promise<ImportSummary[]> {
  const storedImports = await findRows(database.models.Import, {
    where: { userId: viewer.userId, status: { [Op.notIn]: ['storing', 'canceled'] }, ...UNPRUNED },
    order: [['createdAt', 'DESC']],
    limit: MAX_LISTED_IMPORT_COUNT,
  });
  return Promise.all(storedImports.map((stored) => summarizeImport(database, viewer, stored)));
}
