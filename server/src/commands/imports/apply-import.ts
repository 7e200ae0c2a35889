import type { AppContext } from '../../context.js';
import { findRows } from '../../database/find-rows.js';
import type { StoredImport, StoredImportEntry } from '../../database/models/imports.js';
import type { ImportResult } from '../../lib/import-types.js';
import { DAY_MS, formatInstant } from '../../lib/time.js';
import { resolveMergedId } from '../../modules/catalog/storage/queries.js';
import { addToRefreshSchedule } from '../../modules/catalog/storage/refresh-service.js';
import {
  writeImportedEpisodeMarks,
  writeImportedItemMark,
  writeImportedLove,
  writeImportedOptions,
  type ImportWrite,
} from '../../modules/imports/applying/service.js';
import { getEntryTitle } from '../../modules/imports/parsing/entry-title.js';
import { IMPORT_UNDO_PERIOD_MS } from '../../modules/imports/records/policy.js';
import { getFollowedIds } from '../../modules/tracking/follows/queries.js';
import { isFollowLimitReached, writeFollow } from '../../modules/tracking/follows/service.js';
import { applyMutation } from '../run-user-write.js';
import { revertMutation } from '../tracking/undo-mutation.js';

// These keep a batch and its Undo short, because other users' writes wait for them.
const ENTRIES_PER_BATCH = 5;
const EPISODES_PER_BATCH = 300;
/** An Undo that starts at the end of its period needs time to finish. */
const BATCH_UNDO_PERIOD_MS = IMPORT_UNDO_PERIOD_MS + DAY_MS;

type MatchedEntry = Omit<StoredImportEntry, 'episodes'>;

function getBatchMutationId(importId: string, batchIndex: number): string {
  return `import:${importId}:${batchIndex}`;
}

async function isFollowed(
  { database }: AppContext,
  { userId, target }: ImportWrite,
): Promise<boolean> {
  return (await getFollowedIds(database, userId, target.targetType, [target.id])).size > 0;
}

/** Returns the number of new follows. The user can have reached the limit since the preview. */
async function applyFollows(
  context: AppContext,
  entry: MatchedEntry,
  entryWrite: ImportWrite,
): Promise<number> {
  const { database } = context;
  const key = { importId: entry.importId, entryId: entry.id };
  const offers = await database.models.ImportFollow.findAll({
    attributes: ['targetType', 'targetId'],
    where: { entryId: entry.id, isSelected: true },
    raw: true,
  });
  let followCount = 0;
  for (const { targetType, targetId } of offers) {
    const target = { targetType, id: await resolveMergedId(database, targetId) };
    if (await isFollowed(context, { ...entryWrite, target })) continue;
    if (await isFollowLimitReached(database, entryWrite.userId)) {
      const title = getEntryTitle(entry.fields);
      await database.models.ImportProblem.create({ ...key, reason: 'follow_limit_reached', title });
    } else if (await writeFollow(context, { ...entryWrite, target, isFollowed: true })) {
      await addToRefreshSchedule(database, target);
      followCount += 1;
    }
  }
  return followCount;
}

/** Writes everything of `entry` but its episodes, and adds what changed to `result`. */
async function applyTitle(
  context: AppContext,
  entry: MatchedEntry,
  userWrite: Omit<ImportWrite, 'target'>,
  result: ImportResult,
): Promise<void> {
  const { database } = context;
  const { targetType, targetId, fields } = entry;
  if (!targetType || !targetId) return;
  const target = { targetType, id: await resolveMergedId(database, targetId) };
  const write = { ...userWrite, target };

  const newOptions =
    fields.followOptions && !(await isFollowed(context, write)) && fields.followOptions;
  result.followCount += await applyFollows(context, entry, write);
  if (newOptions) await writeImportedOptions(database, write, newOptions);
  if (
    entry.isFinished &&
    (await writeImportedItemMark(database, write, fields.completedAt ?? null))
  ) {
    result.finishedCount += 1;
  }
  if (entry.isLoved && (await writeImportedLove(database, write))) result.lovedCount += 1;
}

/** Applies `entries` in order until the batch is full. A long show continues in the next batch. */
async function applyEntries(
  context: AppContext,
  entries: MatchedEntry[],
  userWrite: Omit<ImportWrite, 'target'>,
  result: ImportResult,
): Promise<void> {
  const { database } = context;
  let remainingCount = EPISODES_PER_BATCH;
  for (const entry of entries) {
    const { id, episodeMarks, appliedEpisodeCount: startIndex } = entry;
    const marks = episodeMarks.slice(startIndex, startIndex + remainingCount);
    if (startIndex === 0) await applyTitle(context, entry, userWrite, result);
    result.episodeCount += await writeImportedEpisodeMarks(database, userWrite, marks);

    const appliedEpisodeCount = startIndex + marks.length;
    const isApplied = appliedEpisodeCount === episodeMarks.length;
    await database.models.ImportEntry.update({ appliedEpisodeCount, isApplied }, { where: { id } });
    remainingCount -= marks.length;
    if (remainingCount === 0) return;
  }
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
