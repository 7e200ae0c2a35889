import { isDeepStrictEqual } from 'node:util';
import type { Model, ModelStatic } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { Models } from '../../../database/models/index.js';
import type { LoggedRow } from '../../../database/models/tracking.js';
import { getOrInsertComputed, groupBy } from '../../../lib/collections.js';
import { CATALOG_REFERENCES } from '../../catalog/storage/references.js';
import type { MutationKey } from './mutations-sql.js';
import { getRestoredRow, type RowDiff } from './restored-row.js';

export interface UndoPlan {
  /** The writes that restore the rows, in the reverse of the order in which they were changed. */
  writes: RowDiff[];
  /** The mutation's changes that stay, because a later write has replaced or repeated them. */
  supersededDiffs: RowDiff[];
}

const CATALOG_ATTRIBUTES = [...new Set(CATALOG_REFERENCES.map(({ attribute }) => attribute))];

export function getLoggedModel({ models }: Database, name: keyof Models): ModelStatic<Model> {
  return models[name];
}

function getPrimaryKey(model: ModelStatic<Model>, row: LoggedRow): LoggedRow {
  return Object.fromEntries(model.primaryKeyAttributes.map((name) => [name, row[name]]));
}

function getDefaultValues(model: ModelStatic<Model>): LoggedRow {
  return Object.fromEntries(
    Object.entries(model.getAttributes())
      .filter(([, { primaryKey, defaultValue }]) => !primaryKey && defaultValue !== undefined)
      .map(([name, { defaultValue }]) => [name, defaultValue]),
  );
}

/** Gives `rows` the catalog ids that merges have since given the stored rows. */
async function replaceMergedIds({ models }: Database, rows: LoggedRow[]): Promise<void> {
  const values = new Set(rows.flatMap((row) => CATALOG_ATTRIBUTES.map((name) => row[name])));
  const ids = [...values].filter((value) => typeof value === 'string');
  const merges = await models.MergedTarget.findAll({ where: { mergedId: ids }, raw: true });
  const survivorIds = new Map<unknown, string>(merges.map((row) => [row.mergedId, row.targetId]));
  for (const row of rows) {
    for (const name of CATALOG_ATTRIBUTES) {
      if (survivorIds.has(row[name])) row[name] = survivorIds.get(row[name]);
    }
  }
}

/** Returns one diff for each row that the mutation changed, in the order of their first changes. */
async function listDiffs(database: Database, key: MutationKey): Promise<RowDiff[]> {
  const changes = await database.models.RowChange.findAll({ where: key, order: ['id'] });
  const rows = changes.flatMap(({ oldRow, newRow }) => [oldRow, newRow]);
  await replaceMergedIds(
    database,
    rows.filter((row) => row !== null),
  );

  const diffsByRow = new Map<string, RowDiff>();
  function getDiff(modelName: keyof Models, row: LoggedRow, oldRow: LoggedRow | null): RowDiff {
    const primaryKey = getPrimaryKey(getLoggedModel(database, modelName), row);
    const createDiff = (): RowDiff => ({ modelName, primaryKey, oldRow, newRow: null });
    return getOrInsertComputed(diffsByRow, JSON.stringify([modelName, primaryKey]), createDiff);
  }
  // An update counts as a deletion and an insertion, because it may have changed the primary key.
  for (const { modelName, oldRow, newRow } of changes) {
    if (oldRow) getDiff(modelName as keyof Models, oldRow, oldRow).newRow = null;
    if (newRow) getDiff(modelName as keyof Models, newRow, null).newRow = newRow;
  }
  return [...diffsByRow.values()].filter((diff) => !isDeepStrictEqual(diff.oldRow, diff.newRow));
}

/** Returns a lookup of the stored row of each of `diffs`, which are all of `model`. */
async function loadCurrentRows(
  model: ModelStatic<Model>,
  diffs: RowDiff[],
): Promise<(diff: RowDiff) => LoggedRow | null> {
  const conditions = model.primaryKeyAttributes.map(
    (name) => [name, [...new Set(diffs.map(({ primaryKey }) => primaryKey[name]))]] as const,
  );
  const instances = await model.findAll({ where: Object.fromEntries(conditions) });
  const rows = instances.map((instance) => instance.get() as LoggedRow);
  const rowsByKey = new Map(rows.map((row) => [JSON.stringify(getPrimaryKey(model, row)), row]));
  return ({ primaryKey }) => rowsByKey.get(JSON.stringify(primaryKey)) ?? null;
}

export async function planUndo(database: Database, key: MutationKey): Promise<UndoPlan> {
  const diffs = (await listDiffs(database, key)).reverse();
  const writesByDiff = new Map<RowDiff, RowDiff>();
  for (const [modelName, modelDiffs] of groupBy(diffs, (diff) => diff.modelName)) {
    const model = getLoggedModel(database, modelName);
    const defaultValues = getDefaultValues(model);
    const getCurrentRow = await loadCurrentRows(model, modelDiffs);
    for (const diff of modelDiffs) {
      const oldRow = getCurrentRow(diff);
      const newRow = getRestoredRow(diff, oldRow, defaultValues);
      if (!isDeepStrictEqual(oldRow, newRow)) writesByDiff.set(diff, { ...diff, oldRow, newRow });
    }
  }
  return {
    writes: diffs.flatMap((diff) => writesByDiff.get(diff) ?? []),
    supersededDiffs: diffs.filter((diff) => !writesByDiff.has(diff)),
  };
}
