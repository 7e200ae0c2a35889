import { DataTypes, type ModelAttributeColumnOptions, type Sequelize } from 'sequelize';

import { ACCOUNT_TABLES } from './models/accounts.js';
import { CATALOG_SYNC_TABLES } from './models/catalog-sync.js';
import { IMPORT_TABLES } from './models/imports.js';
import { REFRESH_TABLES } from './models/refresh.js';

/** Undo must not revert credentials, plans or the state of imports and catalog synchronization. */
export const UNLOGGED_MODEL_NAMES = [
  'AppliedMutation',
  'RowChange',
  ...Object.keys({
    ...ACCOUNT_TABLES,
    ...CATALOG_SYNC_TABLES,
    ...IMPORT_TABLES,
    ...REFRESH_TABLES,
  }),
];

type Attributes = Record<string, ModelAttributeColumnOptions>;

/** Returns a JSON object expression with the values that a model would return for `rowAlias`. */
function formatRow(attributes: Attributes, rowAlias: 'OLD' | 'NEW'): string {
  const members = Object.entries(attributes).map(([name, { type, field = name }]) => {
    const column = `${rowAlias}."${field}"`;
    if (type instanceof DataTypes.BOOLEAN) {
      return `'${name}', json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
    }
    return `'${name}', ${type instanceof DataTypes.JSON ? `json(${column})` : column}`;
  });
  return `json_object(${members.join(', ')})`;
}

/**
 * Makes `writer` add a `RowChange` for each row that it changes while an `AppliedMutation` is open.
 * Only a trigger also sees cascades and bulk statements; see https://sqlite.org/undoredo.html. These
 * are temporary and generated from the models, so a new table or column is logged with no migration.
 */
export async function enableChangeLog(writer: Sequelize): Promise<void> {
  for (const [modelName, model] of Object.entries(writer.models)) {
    if (UNLOGGED_MODEL_NAMES.includes(modelName)) continue;
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      const oldRow = event === 'INSERT' ? 'NULL' : formatRow(model.getAttributes(), 'OLD');
      const newRow = event === 'DELETE' ? 'NULL' : formatRow(model.getAttributes(), 'NEW');
      await writer.query(
        `CREATE TEMP TRIGGER log_${model.tableName}_${event} AFTER ${event} ON main.${model.tableName}
         BEGIN
           INSERT INTO row_changes (user_id, mutation_id, model_name, old_row, new_row, expires_at)
           SELECT user_id, mutation_id, '${modelName}', ${oldRow}, ${newRow},
             applied_at + undo_period_ms
           FROM applied_mutations WHERE state = 'open';
         END`,
      );
    }
  }
}
