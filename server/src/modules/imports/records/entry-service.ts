import type { Database } from '../../../database/database.js';
import type { StoredImportEntry } from '../../../database/models/imports.js';
import type { EntryReason } from '../../../lib/import-types.js';
import { MINUTE_MS } from '../../../lib/time.js';
import type { EntryPlan } from '../matching/plan.js';
import { getEntryTitle } from '../parsing/entry-title.js';

/** The wait after each failed attempt. After the last one, the user can ask for another round. */
const RETRY_DELAYS_MS = [MINUTE_MS / 4, MINUTE_MS];
const AMBIGUOUS_REASONS: (EntryReason | null)[] = ['several_matches', 'uncertain_match'];

/** Deletes what depends on the entry's current match. */
async function deletePlan({ models }: Database, { id: entryId }: StoredImportEntry): Promise<void> {
  await models.ImportFollow.destroy({ where: { entryId } });
  await models.ImportProblem.destroy({ where: { entryId } });
}

export async function savePlan(
  database: Database,
  entry: StoredImportEntry,
  plan: EntryPlan,
): Promise<void> {
  const { ImportEntry, ImportFollow, ImportProblem } = database.models;
  const { target, follows, problems, ...marks } = plan;
  const key = { importId: entry.importId, entryId: entry.id };
  const title = getEntryTitle(entry.fields);
  await deletePlan(database, entry);
  await ImportEntry.update(
    {
      ...marks,
      status: 'matched',
      reason: null,
      targetType: target.targetType,
      targetId: target.id,
      matchedEpisodeCount: marks.episodeMarks.length,
    },
    { where: { id: entry.id } },
  );
  await ImportFollow.bulkCreate(follows.map((follow) => ({ ...follow, ...key })));
  await ImportProblem.bulkCreate(problems.map((problem) => ({ ...problem, ...key, title })));
}

export async function saveUnresolved(
  { models }: Database,
  { id }: StoredImportEntry,
  outcome: Pick<StoredImportEntry, 'reason' | 'candidates'>,
): Promise<void> {
  const status = AMBIGUOUS_REASONS.includes(outcome.reason) ? 'ambiguous' : 'unmatched';
  await models.ImportEntry.update({ ...outcome, status }, { where: { id } });
}

export async function saveFailure(
  database: Database,
  entry: StoredImportEntry,
  now: number,
): Promise<void> {
  const delayMs = RETRY_DELAYS_MS[entry.failureCount];
  if (delayMs === undefined) {
    await saveUnresolved(database, entry, { reason: 'provider_unavailable', candidates: [] });
    return;
  }
  const values = { failureCount: entry.failureCount + 1, retryAt: now + delayMs };
  await database.models.ImportEntry.update(values, { where: { id: entry.id } });
}

/** The entry's match stays among its candidates, so that the user can choose it again. */
export async function saveSkip(database: Database, entry: StoredImportEntry): Promise<void> {
  const { id, targetType, targetId } = entry;
  const otherCandidates = entry.candidates.filter((candidate) => candidate.id !== targetId);
  const candidates =
    targetType && targetId ? [{ targetType, id: targetId }, ...otherCandidates] : otherCandidates;
  await deletePlan(database, entry);
  await database.models.ImportEntry.update(
    { status: 'skipped', reason: null, targetType: null, targetId: null, candidates },
    { where: { id } },
  );
}

/** Queues the entries that a provider failed to answer again, and returns their number. */
export async function resetFailedEntries({ models }: Database, importId: string): Promise<number> {
  const [entryCount] = await models.ImportEntry.update(
    { status: 'pending', reason: null, failureCount: 0, retryAt: 0 },
    { where: { importId, status: 'unmatched', reason: 'provider_unavailable' } },
  );
  return entryCount;
}
