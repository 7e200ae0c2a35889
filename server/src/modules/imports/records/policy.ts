import type { StoredImport } from '../../../database/models/imports.js';
import { HttpError } from '../../../http/errors.js';
import type { ImportStatus } from '../../../lib/import-types.js';
import { IMPORT_UNDO_DAY_COUNT } from '../../../lib/shared-limits.js';
import { DAY_MS } from '../../../lib/time.js';

export const IMPORT_UNDO_PERIOD_MS = IMPORT_UNDO_DAY_COUNT * DAY_MS;
/** How long an import is kept after its upload, and again after its confirmation. */
export const IMPORT_RETENTION_MS = 30 * DAY_MS;
/** The `expiresAt` of an applied import whose entries have been deleted. It is no longer shown. */
export const PRUNED_EXPIRES_AT = Number.MAX_SAFE_INTEGER;

/** A user has at most one import with one of these. */
export const RUNNING_STATUSES: ImportStatus[] = ['matching', 'ready', 'applying', 'undoing'];

export function assertStatus(
  { id, status }: StoredImport,
  ...expectedStatuses: ImportStatus[]
): void {
  if (!expectedStatuses.some((expectedStatus) => expectedStatus === status)) {
    throw new HttpError(
      'stale_value',
      `Import ${id} has status "${status}", expected ${expectedStatuses.join(' or ')}`,
    );
  }
}

/** Returns null unless the import can be undone at `now`. */
export function getUndoDeadline({ status, confirmedAt }: StoredImport, now: number): number | null {
  if (status !== 'applied' || confirmedAt === null) return null;
  const deadline = confirmedAt + IMPORT_UNDO_PERIOD_MS;
  return now < deadline ? deadline : null;
}
