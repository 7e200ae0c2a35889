import type { Models } from '../../../database/models/index.js';
import { CATEGORY_BY_CREATOR_KIND } from '../../../lib/catalog-enums.js';
import { groupBy, splitIntoChunks } from '../../../lib/collections.js';
import type { ExportSection } from './define-section.js';

const TARGETS_PER_BATCH = 500;

async function listTrackedIds(models: Models, userId: string): Promise<string[]> {
  const where = { userId };
  const options = { attributes: ['itemId'], where, group: 'itemId', raw: true };
  const follows = await models.Follow.findAll({ attributes: ['targetId'], where, raw: true });
  const itemRows = [
    ...(await models.EpisodeMark.findAll(options)),
    ...(await models.ItemMark.findAll(options)),
    ...(await models.ItemLove.findAll(options)),
  ];
  return [
    ...new Set([...follows.map((row) => row.targetId), ...itemRows.map((row) => row.itemId)]),
  ];
}

/** What the user follows, marks or loves, with the ids by which another server can find it. */
export const catalogSection: ExportSection = {
  modelName: 'Item',
  async *generateBatches(models, userId) {
    for (const ids of splitIntoChunks(await listTrackedIds(models, userId), TARGETS_PER_BATCH)) {
      const items = await models.Item.findAll({ where: { id: ids }, raw: true });
      const creators = await models.Creator.findAll({ where: { id: ids }, raw: true });
      const idRows = await models.ExternalId.findAll({
        where: { targetId: ids },
        order: ['id'],
        raw: true,
      });
      const idRowsByTarget = groupBy(idRows, (row) => row.targetId);
      const getIdFields = (targetId: string): object => ({
        targetId,
        externalIds: (idRowsByTarget.get(targetId) ?? []).map(({ source, type, externalId }) => ({
          source,
          type,
          id: externalId,
        })),
      });
      yield [
        ...items.map(({ id, title, category, year }) => ({
          targetType: 'item',
          title,
          category,
          year,
          ...getIdFields(id),
        })),
        ...creators.map(({ id, name, kind }) => ({
          targetType: 'creator',
          title: name,
          category: CATEGORY_BY_CREATOR_KIND[kind],
          ...getIdFields(id),
        })),
      ];
    }
  },
};
