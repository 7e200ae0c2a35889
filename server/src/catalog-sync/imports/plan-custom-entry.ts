import { randomUUID } from 'node:crypto';

import type { ImportedCustomItem } from '../../lib/import-types.js';
import { findEqualCustomItem } from '../../modules/imports/matching/custom-items.js';
import { planNewCustomEntry, type EntryPlan } from '../../modules/imports/matching/plan.js';
import { findStoredTarget } from '../../modules/imports/matching/queries.js';
import type { ParsedEntry } from '../../modules/imports/parsing/entry-collector.js';
import type { ImportLookup } from './import-lookup.js';
import { planEntry } from './plan-entry.js';

/** Plans `entry` as a custom item: one that the user has, or else one that applying it creates. */
export async function planCustomEntry(
  lookup: ImportLookup,
  entry: ParsedEntry,
  customItem: ImportedCustomItem,
): Promise<EntryPlan> {
  const { database } = lookup.context;
  const { userId } = lookup.viewer;
  const target =
    (await findStoredTarget(database, { morrowId: entry.fields.morrowId }, userId)) ??
    (await findEqualCustomItem(database, userId, customItem));
  return target ? planEntry(lookup, entry, target) : planNewCustomEntry(entry, randomUUID());
}
