import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { updateMaxReleaseDates } from '../releases/releases-sql.js';
import {
  EPISODE_REFERENCES,
  getModel,
  TARGET_REFERENCES,
  type CatalogReference,
} from './references.js';

type MergeIds = Record<'duplicateId' | 'survivorId', string>;

/** Deletes one of each two rows that would have the same unique key after the merge. */
async function deleteConflictingRows(
  database: Database,
  reference: CatalogReference,
  { duplicateId, survivorId }: MergeIds,
): Promise<void> {
  const { attribute, uniqueWith, flag } = reference;
  if (!uniqueWith) return;
  const model = getModel(database, reference);
  const duplicateRows = await model.findAll({ where: { [attribute]: duplicateId } });
  for (const duplicateRow of duplicateRows) {
    const key = Object.fromEntries(uniqueWith.map((name) => [name, duplicateRow.get(name)]));
    const survivorRow = await model.findOne({ where: { ...key, [attribute]: survivorId } });
    if (!survivorRow) continue;
    const discardedRow = flag && !survivorRow.get(flag) ? survivorRow : duplicateRow;
    await discardedRow.destroy();
  }
}

/** Merges the episodes that both shows have under one season and number. */
async function mergeEpisodes(database: Database, itemIds: MergeIds): Promise<void> {
  const { Episode, MergedTarget } = database.models;
  const duplicates = await Episode.findAll({
    where: { itemId: itemIds.duplicateId, number: { [Op.not]: null } },
  });
  for (const duplicate of duplicates) {
    const { id: duplicateId, season, number } = duplicate;
    const survivor = await Episode.findOne({
      where: { itemId: itemIds.survivorId, season, number, deletedAt: null },
    });
    if (!survivor) continue;

    for (const reference of EPISODE_REFERENCES) {
      await deleteConflictingRows(database, reference, { duplicateId, survivorId: survivor.id });
      const where = { episodeId: duplicateId };
      await getModel(database, reference).update({ episodeId: survivor.id }, { where });
    }
    await MergedTarget.update({ targetId: survivor.id }, { where: { targetId: duplicateId } });
    await MergedTarget.upsert({ mergedId: duplicateId, targetId: survivor.id });
    await duplicate.destroy();
  }
}

/** Gives the rows that refer to an episode of `itemId` that item id. */
async function updateEpisodeItemIds(database: Database, itemId: string): Promise<void> {
  const episodes = await database.models.Episode.findAll({ attributes: ['id'], where: { itemId } });
  const where = { episodeId: episodes.map(({ id }) => id), itemId: { [Op.ne]: itemId } };
  for (const reference of EPISODE_REFERENCES) {
    await getModel(database, reference).update({ itemId }, { where });
  }
}

/** A follow stays private if it was private on either of `targetIds`. */
async function mergeFollowPrivacy({ models }: Database, targetIds: string[]): Promise<void> {
  const follows = await models.Follow.findAll({ where: { targetId: targetIds, isPrivate: true } });
  const where = { targetId: targetIds, userId: follows.map(({ userId }) => userId) };
  await models.Follow.update({ isPrivate: true }, { where });
}

/** Moves everything that refers to the item or creator `duplicateId` to `survivorId` and deletes it. */
export async function mergeTargets(
  database: Database,
  duplicateId: string,
  survivorId: string,
): Promise<void> {
  const ids = { duplicateId, survivorId };
  await mergeFollowPrivacy(database, [duplicateId, survivorId]);
  await mergeEpisodes(database, ids);
  for (const reference of TARGET_REFERENCES) {
    await deleteConflictingRows(database, reference, ids);
    const where = { [reference.attribute]: duplicateId };
    await getModel(database, reference).update({ [reference.attribute]: survivorId }, { where });
  }
  await updateEpisodeItemIds(database, survivorId);
  await updateMaxReleaseDates(database, [survivorId]);

  const { Item, Creator, MergedTarget } = database.models;
  await Item.destroy({ where: { id: duplicateId } });
  await Creator.destroy({ where: { id: duplicateId } });
  await MergedTarget.upsert({ mergedId: duplicateId, targetId: survivorId });
}
