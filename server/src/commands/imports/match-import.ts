import { setTimeout } from 'node:timers/promises';
import { Op } from 'sequelize';

import {
  findEntryTarget,
  type UnresolvedEntry,
} from '../../catalog-sync/imports/find-entry-target.js';
import type { ImportLookup } from '../../catalog-sync/imports/import-lookup.js';
import { planCustomEntry, planEntry } from '../../catalog-sync/imports/plan-entry.js';
import { mapConcurrently } from '../../catalog-sync/provider-calls.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { findRows } from '../../database/find-rows.js';
import type { StoredImport, StoredImportEntry } from '../../database/models/imports.js';
import { HttpError } from '../../http/errors.js';
import { createViewer } from '../../lib/viewer.js';
import type { EntryPlan } from '../../modules/imports/matching/plan.js';
import {
  saveFailure,
  savePlans,
  saveUnresolved,
} from '../../modules/imports/records/entry-service.js';
import { setRecommendedFollows } from '../../modules/imports/records/follow-service.js';

const ENTRIES_PER_BATCH = 20;
/** While providers are slow, progress is saved this often. */
const SAVE_INTERVAL_MS = 1000;

interface EntryOutcome {
  entry: StoredImportEntry;
  /** Null if the attempt failed. */
  result: EntryPlan | UnresolvedEntry | null;
}

async function isMatching({ models }: Database, id: string): Promise<boolean> {
  return (await models.Import.count({ where: { id, status: 'matching' } })) > 0;
}

/** Never rejects, so that one entry cannot stop the others. */
async function lookUpEntry(
  lookup: ImportLookup,
  entry: StoredImportEntry,
): Promise<EntryOutcome['result']> {
  try {
    const { customItem } = entry.fields;
    if (customItem) return await planCustomEntry(lookup, entry, customItem);
    const target = await findEntryTarget(lookup, entry.fields);
    return 'reason' in target ? target : await planEntry(lookup, entry, target);
  } catch (error) {
    // A provider's failure is an `HttpError`, and has been logged.
    if (!(error instanceof HttpError)) {
      lookup.context.logger.error({ err: error, entryId: entry.id }, 'Import matching failed');
    }
    return null;
  }
}

async function saveOutcomes(
  { database, clock }: AppContext,
  importId: string,
  outcomes: EntryOutcome[],
): Promise<void> {
  if (outcomes.length === 0) return;
  await database.runWriteTransaction(async () => {
    if (!(await isMatching(database, importId))) return;
    const plans = [];
    for (const { entry, result } of outcomes) {
      if (!result) await saveFailure(database, entry, clock.getNow());
      else if ('reason' in result) await saveUnresolved(database, entry, result);
      else plans.push({ entry, plan: result });
    }
    await savePlans(database, plans);
  });
}

function finishMatching(database: Database, stored: StoredImport): Promise<void> {
  const { id } = stored;
  return database.runWriteTransaction(async () => {
    const { Import, ImportEntry } = database.models;
    const pendingCount = await ImportEntry.count({ where: { importId: id, status: 'pending' } });
    if (pendingCount > 0 || !(await isMatching(database, id))) return;
    await Import.update({ status: 'ready' }, { where: { id } });
    await setRecommendedFollows(database, { ...stored, status: 'ready' });
  });
}

/**
 * Matches the next entries that are due and returns their number. A restart repeats only those
 * of the last second. The import becomes `ready` when none is pending.
 */
export async function matchNextEntries(
  context: AppContext,
  stored: StoredImport,
  signal: AbortSignal,
): Promise<number> {
  const { database, clock } = context;
  const user = await database.models.User.findByPk(stored.userId);
  if (!user) return 0;

  const viewer = createViewer(user, clock.getNow());
  const entries = await findRows(database.models.ImportEntry, {
    where: {
      importId: stored.id,
      status: 'pending',
      isApplied: false,
      retryAt: { [Op.lte]: viewer.now },
    },
    order: ['id'],
    limit: ENTRIES_PER_BATCH,
  });
  const lookup: ImportLookup = { context, viewer, options: { priority: 'import', signal } };
  const outcomes: EntryOutcome[] = [];
  const completion = mapConcurrently(entries, async (entry) => {
    if (!signal.aborted) outcomes.push({ entry, result: await lookUpEntry(lookup, entry) });
  }).then(() => true);
  for (let isComplete = false; !isComplete;) {
    isComplete = await Promise.race([
      completion,
      setTimeout(SAVE_INTERVAL_MS, false, { ref: false }),
    ]);
    // An aborted request has not failed, so its outcome is dropped.
    if (!signal.aborted) await saveOutcomes(context, stored.id, outcomes.splice(0));
  }
  if (entries.length === 0) await finishMatching(database, stored);
  return entries.length;
}
