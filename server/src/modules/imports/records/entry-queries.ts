import type { Database } from '../../../database/database.js';
import { findRows } from '../../../database/find-rows.js';
import type { StoredImport, StoredImportEntry } from '../../../database/models/imports.js';
import { HttpError } from '../../../http/errors.js';
import { getNextOffset, type PageQuery } from '../../../http/schemas.js';
import { pickByIds } from '../../../lib/collections.js';
import { ENTRY_STATUSES, type EntryStatus } from '../../../lib/import-types.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listSearchResults } from '../../lists/search/queries.js';
import { presentPlannedCustomItem } from '../matching/custom-items.js';
import { getEntryTitle } from '../parsing/entry-title.js';
import type { EntryPage, EntryQuery, ImportEntry, ProblemPage } from './schemas.js';

const STATUSES_BY_FILTER: Record<EntryQuery['filter'], readonly EntryStatus[]> = {
  all: ENTRY_STATUSES,
  unresolved: ['ambiguous', 'unmatched'],
  skipped: ['skipped'],
};

export async function getStoredEntry(
  database: Database,
  { id: importId }: StoredImport,
  entryId: number,
): Promise<StoredImportEntry> {
  const [entry] = await findRows(database.models.ImportEntry, { where: { id: entryId, importId } });
  if (!entry) throw new HttpError('not_found', `Import ${importId} has no entry ${entryId}`);
  return entry;
}

export async function presentEntries(
  database: Database,
  viewer: Viewer,
  entries: Omit<StoredImportEntry, 'episodes' | 'episodeMarks'>[],
): Promise<ImportEntry[]> {
  const targets = entries.flatMap(({ targetType, targetId, candidates }) =>
    targetType && targetId ? [{ targetType, id: targetId }, ...candidates] : candidates,
  );
  const results = await listSearchResults(database, viewer, targets);
  return entries.map(({ id, fields, episodeCount, status, reason, targetId, candidates }) => ({
    id,
    title: getEntryTitle(fields),
    category: fields.category ?? null,
    year: fields.year ?? null,
    authors: fields.authors ?? [],
    isFinished: fields.isFinished ?? false,
    isLoved: fields.isLoved ?? false,
    completedAt: fields.completedAt === undefined ? null : formatInstant(fields.completedAt),
    episodeCount,
    status,
    reason,
    match:
      results.find((result) => result.id === targetId) ??
      presentPlannedCustomItem({ targetId, fields }),
    candidates: pickByIds(
      results,
      candidates.map((candidate) => candidate.id),
    ),
  }));
}

/** In the order of the files. */
export async function listImportEntries(
  database: Database,
  viewer: Viewer,
  { id: importId }: StoredImport,
  query: EntryQuery,
): Promise<EntryPage> {
  const { rows, count } = await database.models.ImportEntry.findAndCountAll({
    attributes: { exclude: ['episodes', 'episodeMarks'] },
    where: { importId, status: STATUSES_BY_FILTER[query.filter] },
    order: ['id'],
    offset: query.offset,
    limit: query.limit,
  });
  return {
    entries: await presentEntries(database, viewer, rows),
    nextOffset: getNextOffset(query, count),
  };
}

export async function listImportProblems(
  { models }: Database,
  { id: importId }: StoredImport,
  query: PageQuery,
): Promise<ProblemPage> {
  const { rows, count } = await models.ImportProblem.findAndCountAll({
    attributes: { exclude: ['importId', 'entryId'] },
    where: { importId },
    order: ['id'],
    offset: query.offset,
    limit: query.limit,
    raw: true,
  });
  return { problems: rows, nextOffset: getNextOffset(query, count) };
}
