import type { AppContext } from '../../context.js';
import { findRows } from '../../database/find-rows.js';
import type { StoredImport, StoredImportEntry } from '../../database/models/imports.js';
import type { ImportResult, MatchedEpisode } from '../../lib/import-types.js';
import { DAY_MS, formatInstant } from '../../lib/time.js';
import { findTarget } from '../../modules/catalog/storage/queries.js';
import { upsertRefreshTargets } from '../../modules/catalog/storage/refresh-service.js';
import {
  writeImportedEpisodeMarks,
  writeImportedItemMark,
  writeImportedLove,
  writeImportedOptions,
  type ImportWrite,
} from '../../modules/imports/applying/service.js';
import { listCandidates } from '../../modules/imports/matching/queries.js';
import { saveRefusedOffers } from '../../modules/imports/records/follow-service.js';
import { IMPORT_UNDO_PERIOD_MS } from '../../modules/imports/records/policy.js';
import { insertCustomItem } from '../../modules/tracking/custom-items/service.js';
import { followTargets } from '../../modules/tracking/follows/service.js';
import { applyMutation } from '../run-user-write.js';
import { revertMutation } from '../tracking/undo-mutation.js';

// These keep a batch and its Undo short, because other users' writes wait for them.
const ENTRIES_PER_BATCH = 8;
const EPISODES_PER_BATCH = 500;
/** An Undo that starts at the end of its period needs time to finish. */
const BATCH_UNDO_PERIOD_MS = IMPORT_UNDO_PERIOD_MS + DAY_MS;

type MatchedEntry = Omit<StoredImportEntry, 'episodes'>;
type UserWrite = Omit<ImportWrite, 'target'>;

function getBatchMutationId(importId: string, batchIndex: number): string {
  return `import:${importId}:${batchIndex}`;
}

async function createCustomItems(
  context: AppContext,
  entries: MatchedEntry[],
  { userId, updatedAt }: UserWrite,
): Promise<void> {
  for (const { targetType, targetId: id, fields } of entries) {
    if (!fields.customItem || !targetType || !id) continue;
    if (await findTarget(context.database, { targetType, id }, userId)) continue;
    await insertCustomItem(context, { id, userId }, fields.customItem, updatedAt);
  }
}

/** Returns the number of new follows. The user can have reached the limit since confirming. */
async function applyFollows(
  { database }: AppContext,
  entries: MatchedEntry[],
  write: UserWrite,
): Promise<number> {
  const offers = await database.models.ImportFollow.findAll({
    where: { entryId: entries.map(({ id }) => id), isSelected: true },
    raw: true,
  });
  if (offers.length === 0) return 0;

  const targets = offers.map(({ targetType, targetId }) => ({ targetType, id: targetId }));
  const { followedIds, refusedIds } = await followTargets(database, write, targets);
  // Without a user, the list omits custom items, which are never refreshed.
  const catalogTargets = await listCandidates(database, followedIds);
  await upsertRefreshTargets(
    database,
    catalogTargets.map(({ id }) => id),
  );

  const refusedOffers = offers.filter(({ targetId }) => refusedIds.includes(targetId));
  await saveRefusedOffers(
    database,
    write.userId,
    refusedOffers.map(({ id }) => id),
  );
  return followedIds.length;
}

/** Writes everything of `entries` but their episodes, and adds what changed to `result`. */
async function applyTitles(
  context: AppContext,
  entries: MatchedEntry[],
  userWrite: UserWrite,
  result: ImportResult,
): Promise<void> {
  const { database } = context;
  await createCustomItems(context, entries, userWrite);
  result.followCount += await applyFollows(context, entries, userWrite);
  for (const { targetType, targetId, fields, isFinished, isLoved } of entries) {
    if (!targetType || !targetId) continue;
    const write = { ...userWrite, target: { targetType, id: targetId } };
    if (fields.followOptions) await writeImportedOptions(database, write, fields.followOptions);
    const completedAt = fields.completedAt ?? null;
    if (isFinished && (await writeImportedItemMark(database, write, completedAt))) {
      result.finishedCount += 1;
    }
    if (isLoved && (await writeImportedLove(database, write, completedAt))) {
      result.lovedCount += 1;
    }
  }
}

/** Applies `entries` in order until the batch is full. A long show continues in the next batch. */
async function applyEntries(
  context: AppContext,
  entries: MatchedEntry[],
  write: UserWrite,
  result: ImportResult,
): Promise<void> {
  const { database } = context;
  const startedEntries: MatchedEntry[] = [];
  const completedIds: number[] = [];
  const marks: MatchedEpisode[] = [];
  for (const entry of entries) {
    const { id, episodeMarks, appliedEpisodeCount: startIndex } = entry;
    const endIndex = startIndex + EPISODES_PER_BATCH - marks.length;
    marks.push(...episodeMarks.slice(startIndex, endIndex));
    if (startIndex === 0) startedEntries.push(entry);
    if (endIndex >= episodeMarks.length) completedIds.push(id);
    else {
      await database.models.ImportEntry.update(
        { appliedEpisodeCount: endIndex },
        { where: { id } },
      );
    }
    if (marks.length === EPISODES_PER_BATCH) break;
  }
  await applyTitles(context, startedEntries, write, result);
  result.episodeCount += await writeImportedEpisodeMarks(database, write, marks);
  await database.models.ImportEntry.update({ isApplied: true }, { where: { id: completedIds } });
}

/**
 * Applies one batch as one mutation. It calls only the services that write the user's own rows, so
 * it causes no feed event, family alert or co-viewer's mark.
 */
async function applyBatch(
  context: AppContext,
  stored: StoredImport,
): Promise<Partial<StoredImport>> {
  const { id, userId, result, confirmedAt, appliedBatchCount } = stored;
  const entries = await context.database.models.ImportEntry.findAll({
    attributes: { exclude: ['episodes'] },
    where: { importId: id, status: 'matched', isApplied: false },
    order: ['id'],
    limit: ENTRIES_PER_BATCH,
  });
  if (entries.length === 0) {
    await context.database.models.User.update({ hasImported: true }, { where: { id: userId } });
    return { status: 'applied' };
  }
  if (!result || confirmedAt === null) throw new Error(`Import ${id} has not been confirmed`);

  await applyMutation(
    context,
    userId,
    {
      mutationId: getBatchMutationId(id, appliedBatchCount),
      updatedAt: formatInstant(confirmedAt),
    },
    (updatedAt) => applyEntries(context, entries, { userId, updatedAt }, result),
    BATCH_UNDO_PERIOD_MS,
  );
  return { result, appliedBatchCount: appliedBatchCount + 1 };
}

/** Reverts the last batch that is still applied. */
async function undoBatch(
  context: AppContext,
  stored: StoredImport,
): Promise<Partial<StoredImport>> {
  const { id, userId, confirmedAt } = stored;
  const batchIndex = stored.appliedBatchCount - 1;
  if (batchIndex < 0 || confirmedAt === null) return { status: 'undone' };
  const mutationId = getBatchMutationId(id, batchIndex);
  await revertMutation(context, { userId, mutationId, appliedAt: confirmedAt });
  return { appliedBatchCount: batchIndex };
}

/**
 * Advances each import that is being applied or undone by one batch, and returns their number. A
 * batch and the import's progress are one transaction, so a restart neither skips nor repeats one.
 */
export async function writeNextBatches(context: AppContext): Promise<number> {
  const { database, logger } = context;
  const storedImports = await findRows(database.models.Import, {
    where: { status: ['applying', 'undoing'] },
  });
  let advancedCount = 0;
  for (const stored of storedImports) {
    const writeBatch = stored.status === 'applying' ? applyBatch : undoBatch;
    try {
      await database.runWriteTransaction(async () => {
        const changes = await writeBatch(context, stored);
        await database.models.Import.update(changes, { where: { id: stored.id } });
      });
      advancedCount += 1;
    } catch (error) {
      logger.error({ err: error, importId: stored.id }, 'Import batch failed');
    }
  }
  return advancedCount;
}
