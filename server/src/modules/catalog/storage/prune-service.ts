import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { processBatches } from '../../../lib/batches.js';
import { getModel, TARGET_REFERENCES } from './references.js';

const BATCH_SIZE = 200;

/** Returns those of `ids` that a row keeps stored, or that were found or fetched after `cutoff`. */
async function filterUsedIds(
  database: Database,
  ids: string[],
  cutoff: number,
): Promise<Set<string>> {
  const { Item, Creator, SearchDocument } = database.models;
  const afterCutoff = { [Op.gt]: cutoff };
  const recent = {
    attributes: ['id'],
    where: { id: ids, [Op.or]: [{ createdAt: afterCutoff }, { detailsFetchedAt: afterCutoff }] },
  };
  const targets = [...(await Item.findAll(recent)), ...(await Creator.findAll(recent))];
  const documents = await SearchDocument.findAll({
    attributes: ['targetId'],
    where: { targetId: ids, searchedAt: afterCutoff },
  });
  const usedIds = new Set([
    ...targets.map((row) => row.id),
    ...documents.map((row) => row.targetId),
  ]);

  for (const reference of TARGET_REFERENCES.filter(({ isPrunable }) => !isPrunable)) {
    const { attribute } = reference;
    const rows = await getModel(database, reference).findAll({
      attributes: [attribute],
      where: { [attribute]: ids.filter((id) => !usedIds.has(id)) },
      group: attribute,
    });
    for (const row of rows) usedIds.add(row.get(attribute) as string);
  }
  return usedIds;
}

/** Returns those of `ids` that a used item names in its credits or as its series. */
async function filterCreditedIds(
  database: Database,
  ids: string[],
  cutoff: number,
): Promise<string[]> {
  const { ItemCredit, ItemSeries } = database.models;
  const options = { attributes: ['itemId', 'creatorId'], where: { creatorId: ids }, raw: true };
  const rows = [...(await ItemCredit.findAll(options)), ...(await ItemSeries.findAll(options))];
  if (rows.length === 0) return [];
  const usedIds = await filterUsedIds(
    database,
    [...new Set(rows.map((row) => row.itemId))],
    cutoff,
  );
  return rows.filter(({ itemId }) => usedIds.has(itemId)).flatMap((row) => row.creatorId ?? []);
}

/** A used item or creator keeps its works, and each such work keeps all of its creators. */
async function filterPrunableIds(
  database: Database,
  ids: string[],
  cutoff: number,
): Promise<string[]> {
  const { CreatorItem } = database.models;
  const works = await CreatorItem.findAll({
    attributes: ['itemId'],
    where: { creatorId: ids },
    raw: true,
  });
  const credits = await CreatorItem.findAll({
    where: { itemId: [...ids, ...works.map(({ itemId }) => itemId)] },
    include: { association: 'creator', attributes: ['detailsFetchedAt'] },
  });
  const creditIds = credits.flatMap(({ itemId, creatorId }) => [itemId, creatorId]);
  const usedIds = await filterUsedIds(database, [...new Set([...ids, ...creditIds])], cutoff);

  const usedWorkIds = new Set(
    credits
      .filter(({ itemId, creatorId }) => usedIds.has(itemId) || usedIds.has(creatorId))
      .map(({ itemId }) => itemId),
  );
  const creditedIds = await filterCreditedIds(database, ids, cutoff);
  const keptIds = new Set([...usedIds, ...usedWorkIds, ...creditedIds]);
  for (const { itemId, creatorId, creator } of credits) {
    if (usedWorkIds.has(itemId)) keptIds.add(creatorId);
    // A work outlives a creator whose works were fetched, or the next refresh would announce it as new.
    if (creator.detailsFetchedAt !== null) keptIds.add(itemId);
  }
  return ids.filter((id) => !keptIds.has(id));
}

async function deleteTargets(database: Database, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  for (const reference of TARGET_REFERENCES.filter(({ isPrunable }) => isPrunable)) {
    await getModel(database, reference).destroy({ where: { [reference.attribute]: ids } });
  }
  await database.models.Item.destroy({ where: { id: ids } });
  await database.models.Creator.destroy({ where: { id: ids } });
}

/** Deletes the unreferenced items and creators that were last found or fetched by `cutoff`. */
export async function pruneUnusedTargets(
  database: Database,
  cutoff: number,
  signal: AbortSignal,
): Promise<void> {
  let lastTargetId = '';
  await processBatches(signal, async () => {
    const documents = await database.models.SearchDocument.findAll({
      attributes: ['targetId'],
      where: { targetId: { [Op.gt]: lastTargetId } },
      order: ['targetId'],
      limit: BATCH_SIZE,
    });
    if (documents.length === 0) return 0;
    const ids = documents.map(({ targetId }) => targetId);
    await database.runWriteTransaction(async () =>
      deleteTargets(database, await filterPrunableIds(database, ids, cutoff)),
    );
    lastTargetId = ids.at(-1) ?? lastTargetId;
    return ids.length;
  });
}
