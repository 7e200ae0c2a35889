import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import type { CreatorReference, ExternalId, ItemReference } from '../../../providers/entries.js';
import { resolveMergedIds } from '../storage/queries.js';

export interface StoredReference<Reference> {
  targetId: string;
  reference: Reference;
}

/** Gives each of `rows` its external ids, in the order in which they were stored. */
async function addExternalIds<Fields>(
  { models }: Database,
  rows: (Fields & { id: string })[],
): Promise<StoredReference<Omit<Fields & { id: string }, 'id'> & { externalIds: ExternalId[] }>[]> {
  const idRows = await models.ExternalId.findAll({
    where: { targetId: rows.map(({ id }) => id) },
    order: ['id'],
    raw: true,
  });
  const idRowsByTargetId = groupBy(idRows, (row) => row.targetId);
  return rows.map(({ id: targetId, ...fields }) => {
    const externalIds = (idRowsByTargetId.get(targetId) ?? []).map(
      ({ source, type, externalId }) => ({ source, type, id: externalId }),
    );
    return { targetId, reference: { ...fields, externalIds } };
  });
}

/** Returns what a provider needs to find each item. A merged id gives the surviving item. */
export async function listItemReferences(
  database: Database,
  itemIds: string[],
): Promise<StoredReference<ItemReference>[]> {
  const items = await database.models.Item.findAll({
    attributes: ['id', 'category', 'title'],
    where: { id: await resolveMergedIds(database, itemIds) },
    raw: true,
  });
  return addExternalIds(database, items);
}

/** Returns what a provider needs to find each creator. A merged id gives the surviving creator. */
export async function listCreatorReferences(
  database: Database,
  creatorIds: string[],
): Promise<StoredReference<CreatorReference>[]> {
  const creators = await database.models.Creator.findAll({
    attributes: ['id', 'kind', 'name'],
    where: { id: await resolveMergedIds(database, creatorIds) },
    raw: true,
  });
  return addExternalIds(database, creators);
}
