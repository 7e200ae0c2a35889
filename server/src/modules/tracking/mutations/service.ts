import { ForeignKeyConstraintError, Op, UniqueConstraintError } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { groupBy, splitIntoChunks } from '../../../lib/collections.js';
import { getLoggedModel } from './queries.js';
import type { RowDiff } from './restored-row.js';

/** A deletion has one `OR` term per row, and SQLite allows 1,000. */
const BATCH_SIZE = 500;

/** A row stays as it is if its parent has since been deleted, or another row needs it or its key. */
function ignoreConflict(error: unknown): void {
  const isDuplicate = error instanceof UniqueConstraintError && error.errors.length > 0;
  if (!isDuplicate && !(error instanceof ForeignKeyConstraintError)) throw error;
}

/** Applies the `writes` of an `UndoPlan`. Call it in a transaction. */
export async function restoreRows(database: Database, writes: RowDiff[]): Promise<void> {
  const storedRowWrites = writes.filter(({ oldRow }) => oldRow);
  for (const [modelName, modelWrites] of groupBy(storedRowWrites, (write) => write.modelName)) {
    const model = getLoggedModel(database, modelName);
    for (const batch of splitIntoChunks(modelWrites, BATCH_SIZE)) {
      const deletedKeys = batch.filter(({ newRow }) => !newRow).map((write) => write.primaryKey);
      const updatedRows = batch.map(({ newRow }) => newRow).filter((row) => row !== null);
      await model.destroy({ where: { [Op.or]: deletedKeys } }).catch(ignoreConflict);
      await upsertRows(model, updatedRows);
    }
  }
  // The order of `writes` puts a row before those that were deleted with it by a cascade.
  for (const { modelName, oldRow, newRow } of writes) {
    if (oldRow || !newRow) continue;
    await getLoggedModel(database, modelName).create(newRow).catch(ignoreConflict);
  }
}
