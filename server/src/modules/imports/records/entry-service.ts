import type { Database } from '../../../database/database.js';
import type { StoredImportEntry } from '../../../database/models/imports.js';
import type { EntryReason } from '../../../lib/import-types.js';
import { MINUTE_MS } from '../../../lib/time.js';
import { resolveMergedIds } from '../../catalog/storage/queries.js';
import type { EntryPlan } from '../matching/plan.js';
import { getEntryTitle } from '../parsing/entry-title.js';

/** The wait after each failed attempt. After the last one, the user can ask for another round. */
const RETRY_DELAYS_MS = [MINUTE_MS / 4, MINUTE_MS];
const AMBIGUOUS_REASONS: (EntryReason | null)[] = ['several_matches', 'uncertain_match'];

/** Deletes what depends on the entry's current match. */
export async function deletePlan(
  { models }: Database,
  { id: entryId }: StoredImportEntry,
): Promise<void> {
  await models.ImportFollow.destroy({ where: { entryId } });
  await models.ImportProblem.destroy({ where: { entryId } });
}

/** Saves the plans of entries that have none. A target can have been merged since it was planned. */
export async function savePlans(
  database: Database,
  plans: { entry: StoredImportEntry; plan: EntryPlan }[],
): Promise<void> {
  const { ImportEntry, ImportFollow, ImportProblem } = database.models;
  const targetIds = await resolveMergedIds(
    database,
    plans.map(({ plan }) => plan.target.id),
  );
  for (const [index, { entry, plan }] of plans.entries()) {
    const { target, isFinished, isLoved, episodeMarks } = plan;
    await ImportEntry.update(
      {
        status: 'matched',
        reason: null,
        fields: entry.fields,
        targetType: target.targetType,
        targetId: targetIds[index],
        isFinished,
        isLoved,
        episodeMarks,
        matchedEpisodeCount: episodeMarks.length,
      },
      { where: { id: entry.id } },
    );
  }

  const follows = plans.flatMap(({ entry: { id: entryId, importId }, plan }) =>
    plan.follows.map((follow) => ({ ...follow, importId, entryId })),
  );
  const followedIds = await resolveMergedIds(
    database,
    follows.map(({ targetId }) => targetId),
  );
  await ImportFollow.bulkCreate(
    follows.map((follow, index) => ({
      ...follow,
      targetId: followedIds[index] ?? follow.targetId,
    })),
  );
  await ImportProblem.bulkCreate(
    plans.flatMap(({ entry: { id: entryId, importId, fields }, plan }) =>
      plan.problems.map((problem) => ({
        ...problem,
        importId,
        entryId,
        title: getEntryTitle(fields),
      })),
    ),
  );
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
