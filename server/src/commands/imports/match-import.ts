import { Op } from 'sequelize';

import {
  findEntryTarget,
  type UnresolvedEntry,
} from '../../catalog-sync/imports/find-entry-target.js';
import type { ImportLookup } from '../../catalog-sync/imports/import-lookup.js';
import { planEntry } from '../../catalog-sync/imports/plan-entry.js';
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
  savePlan,
  saveUnresolved,
} from '../../modules/imports/records/entry-service.js';
import { selectRecommendedFollows } from '../../modules/imports/records/follow-service.js';

const ENTRIES_PER_BATCH = 24;

async function isMatching({ models }: Database, id: string): Promise<boolean> {
  return (await models.Import.count({ where: { id, status: 'matching' } })) > 0;
}

/** Returns null if the attempt failed, so that one entry never stops the others. */
async function lookUpEntry(
  lookup: ImportLookup,
  entry: StoredImportEntry,
): Promise<EntryPlan | UnresolvedEntry | null> {
  try {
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

async function matchEntry(lookup: ImportLookup, entry: StoredImportEntry): Promise<void> {
  const { database, clock } = lookup.context;
  const { signal } = lookup.options;
  const outcome = signal.aborted ? null : await lookUpEntry(lookup, entry);
  if (signal.aborted) return;

  await database.runWriteTransaction(async () => {
    if (!(await isMatching(database, entry.importId))) return;
    if (!outcome) await saveFailure(database, entry, clock.getNow());
    else if ('reason' in outcome) await saveUnresolved(database, entry, outcome);
    else await savePlan(database, entry, outcome);
  });
}

function finishMatching(database: Database, stored: StoredImport): Promise<void> {
  const { id } = stored;
  return database.runWriteTransaction(async () => {
    const { Import, ImportEntry } = database.models;
    const pendingCount = await ImportEntry.count({ where: { importId: id, status: 'pending' } });
    if (pendingCount > 0 || !(await isMatching(database, id))) return;
    await Import.update({ status: 'ready' }, { where: { id } });
    await selectRecommendedFollows(database, { ...stored, status: 'ready' });
  });
}

/**
 * Matches the next entries that are due and returns their number. Each is saved by itself, so a
 * restart repeats only those in progress. The import becomes `ready` when none is pending.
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
  await mapConcurrently(entries, (entry) => matchEntry(lookup, entry));
  if (entries.length === 0) await finishMatching(database, stored);
  return entries.length;
}
