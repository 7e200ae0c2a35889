import type { Database } from '../../../database/database.js';
import { replaceKeyItemId } from '../../../lib/alert.js';

/** Returns the new key of each of `dedupeKeys` that names a merged item. */
type MergedKeyResolver = (dedupeKeys: string[]) => string[];

/** Loads the merges into `itemIds`. A device holds an alert under its earlier key until it syncs. */
export async function loadMergedKeyResolver(
  { models }: Database,
  itemIds: string[],
): Promise<MergedKeyResolver> {
  const merges = await models.MergedTarget.findAll({ where: { targetId: itemIds }, raw: true });
  return (dedupeKeys) =>
    merges.flatMap(({ mergedId, targetId }) =>
      dedupeKeys
        .filter((key) => key.includes(mergedId))
        .map((key) => replaceKeyItemId(key, targetId)),
    );
}
