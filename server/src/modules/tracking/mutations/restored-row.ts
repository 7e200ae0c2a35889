import { isDeepStrictEqual } from 'node:util';

import type { Models } from '../../../database/models/index.js';
import type { LoggedRow } from '../../../database/models/tracking.js';
import { revertSurvivingChanges } from './surviving-changes.js';

/** A row before and after a write. Null means that it does not exist. */
export interface RowDiff {
  modelName: keyof Models;
  primaryKey: LoggedRow;
  oldRow: LoggedRow | null;
  newRow: LoggedRow | null;
}

/**
 * A field is a set of attributes that are written together, and Undo decides on each separately.
 * The attributes of a row that are not listed here are one field.
 */
const SEPARATE_FIELDS: Partial<Record<keyof Models, string[][]>> = {
  Follow: [
    ['isMuted', 'alertMode', 'muteUpdatedAt'],
    ['isPrivate', 'privacyUpdatedAt'],
  ],
};

function listFields(modelName: keyof Models, row: LoggedRow): string[][] {
  const separateFields = SEPARATE_FIELDS[modelName] ?? [];
  const separateNames = separateFields.flat();
  return [...separateFields, Object.keys(row).filter((name) => !separateNames.includes(name))];
}

function isFieldEqual(field: string[], left: LoggedRow, right: LoggedRow): boolean {
  return field.every((name) => isDeepStrictEqual(left[name], right[name]));
}

/**
 * Returns what `currentRow` becomes when `diff` is undone. A field that has changed since is kept.
 * An inserted row with such a field cannot be deleted, so its other fields take `defaultValues`.
 */
export function getRestoredRow(
  { modelName, oldRow, newRow }: RowDiff,
  currentRow: LoggedRow | null,
  defaultValues: LoggedRow,
): LoggedRow | null {
  if (!newRow) return currentRow ?? oldRow;
  if (!currentRow) return null;

  const fields = listFields(modelName, newRow);
  const unchangedFields = fields.filter((field) => isFieldEqual(field, newRow, currentRow));
  if (!oldRow && unchangedFields.length === fields.length) return null;

  const restoredNames = unchangedFields.flat();
  const restoredEntries = Object.entries(oldRow ?? defaultValues).filter(([name]) =>
    restoredNames.includes(name),
  );
  return {
    ...currentRow,
    ...Object.fromEntries(restoredEntries),
    ...(oldRow && revertSurvivingChanges(modelName, { oldRow, newRow, currentRow })),
  };
}
