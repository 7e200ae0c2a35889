import type { ImportLookup } from '../../catalog-sync/imports/import-lookup.js';
import { planCustomEntry, planEntry } from '../../catalog-sync/imports/plan-entry.js';
import type { AppContext } from '../../context.js';
import type { StoredImport, StoredImportEntry } from '../../database/models/imports.js';
import { HttpError } from '../../http/errors.js';
import type { Category } from '../../lib/catalog-enums.js';
import type { Viewer } from '../../lib/viewer.js';
import { createCustomItemFields } from '../../modules/imports/matching/custom-items.js';
import type { EntryPlan } from '../../modules/imports/matching/plan.js';
import { findStoredTarget } from '../../modules/imports/matching/queries.js';
import { getStoredEntry } from '../../modules/imports/records/entry-queries.js';
import {
  deletePlan,
  resetFailedEntries,
  savePlans,
  saveSkip,
} from '../../modules/imports/records/entry-service.js';
import {
  refuseExcessFollows,
  saveFollowSelection,
  setRecommendedFollows,
} from '../../modules/imports/records/follow-service.js';
import {
  assertStatus,
  getUndoDeadline,
  IMPORT_RETENTION_MS,
} from '../../modules/imports/records/policy.js';
import { getStoredImport } from '../../modules/imports/records/queries.js';
import type {
  EntryMatchInput,
  EntryParams,
  FollowSelection,
} from '../../modules/imports/records/schemas.js';

/** Runs `edit` on an import of the viewer in one transaction, and stores the fields that it returns. */
function editImport(
  { database }: AppContext,
  { userId }: Viewer,
  id: string,
  edit: (stored: StoredImport) => Partial<StoredImport> | Promise<Partial<StoredImport>>,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const changes = await edit(await getStoredImport(database, userId, id));
    await database.models.Import.update(changes, { where: { id } });
  });
}

function editPreview(
  { database }: AppContext,
  { userId }: Viewer,
  id: string,
  edit: (stored: StoredImport) => Promise<void>,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const stored = await getStoredImport(database, userId, id);
    assertStatus(stored, 'ready');
    await edit(stored);
  });
}

/** Replaces the plan of an entry. `createPlan` can call providers, so it runs before the transaction. */
async function replanEntry(
  context: AppContext,
  viewer: Viewer,
  { id, entryId }: EntryParams,
  createPlan: (
    lookup: ImportLookup,
    entry: StoredImportEntry,
  ) => Promise<{ entry: StoredImportEntry; plan: EntryPlan }>,
): Promise<void> {
  const { database } = context;
  const preview = await getStoredImport(database, viewer.userId, id);
  assertStatus(preview, 'ready');
  // The plan is saved even if the client stops waiting, so its requests are never aborted.
  const { signal } = new AbortController();
  const options = { priority: 'interactive', userId: viewer.userId, signal } as const;
  const { entry, plan } = await createPlan(
    { context, viewer, options },
    await getStoredEntry(database, preview, entryId),
  );
  await editPreview(context, viewer, id, async (stored) => {
    await deletePlan(database, entry);
    await savePlans(database, [{ entry, plan }]);
    await setRecommendedFollows(database, stored, plan.target.id);
  });
}

export function matchImportEntry(
  context: AppContext,
  viewer: Viewer,
  params: EntryParams,
  { targetType, targetId }: EntryMatchInput,
): Promise<void> {
  return replanEntry(context, viewer, params, async (lookup, entry) => {
    const target = await findStoredTarget(context.database, { morrowId: targetId }, viewer.userId);
    if (target?.targetType !== targetType) {
      throw new HttpError('not_found', `No ${targetType} has id ${targetId}`);
    }
    return { entry, plan: await planEntry(lookup, entry, target) };
  });
}

export function keepImportEntry(
  context: AppContext,
  viewer: Viewer,
  params: EntryParams,
  category: Category,
): Promise<void> {
  return replanEntry(context, viewer, params, async (lookup, storedEntry) => {
    const customItem = createCustomItemFields(storedEntry.fields, category);
    const entry = { ...storedEntry, fields: { ...storedEntry.fields, customItem } };
    return { entry, plan: await planCustomEntry(lookup, entry, customItem) };
  });
}

export function skipImportEntry(
  context: AppContext,
  viewer: Viewer,
  { id, entryId }: EntryParams,
): Promise<void> {
  const { database } = context;
  return editPreview(context, viewer, id, async (stored) =>
    saveSkip(database, await getStoredEntry(database, stored, entryId)),
  );
}

export function updateFollowSelection(
  context: AppContext,
  viewer: Viewer,
  id: string,
  selection: FollowSelection,
): Promise<void> {
  return editPreview(context, viewer, id, (stored) =>
    saveFollowSelection(context.database, stored, selection),
  );
}

export function retryImport(context: AppContext, viewer: Viewer, id: string): Promise<void> {
  return editImport(context, viewer, id, async (stored) => {
    assertStatus(stored, 'ready', 'matching');
    return (await resetFailedEntries(context.database, id)) > 0 ? { status: 'matching' } : {};
  });
}

export function cancelImport(context: AppContext, viewer: Viewer, id: string): Promise<void> {
  return editImport(context, viewer, id, (stored) => {
    assertStatus(stored, 'matching', 'ready', 'canceled');
    return { status: 'canceled', expiresAt: viewer.now };
  });
}

export function confirmImport(context: AppContext, viewer: Viewer, id: string): Promise<void> {
  return editImport(context, viewer, id, async (stored) => {
    assertStatus(stored, 'ready', 'applying', 'applied');
    if (stored.status !== 'ready') return {};
    await refuseExcessFollows(context.database, stored);
    return {
      status: 'applying',
      result: { followCount: 0, episodeCount: 0, finishedCount: 0, lovedCount: 0 },
      confirmedAt: viewer.now,
      expiresAt: viewer.now + IMPORT_RETENTION_MS,
    };
  });
}

export function undoImport(context: AppContext, viewer: Viewer, id: string): Promise<void> {
  return editImport(context, viewer, id, (stored) => {
    assertStatus(stored, 'applied', 'undoing', 'undone');
    if (stored.status !== 'applied') return {};
    if (getUndoDeadline(stored, viewer.now) === null) {
      throw new HttpError('undo_expired', `The undo period of import ${id} has ended`);
    }
    return { status: 'undoing' };
  });
}
