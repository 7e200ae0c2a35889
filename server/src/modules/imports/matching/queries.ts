import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { CATEGORY_BY_CREATOR_KIND } from '../../../lib/catalog-enums.js';
import { pickByIds } from '../../../lib/collections.js';
import type { EntryFields } from '../../../lib/import-types.js';
import { normalizeTitle } from '../../../lib/text.js';
import { cleanBookTitle } from '../../../providers/books/identity.js';
import { isItemVisible } from '../../catalog/storage/policy.js';
import { resolveMergedId, type CatalogTarget } from '../../catalog/storage/queries.js';
import { getShortTitle, type Candidate, type TitleReading } from './titles.js';

export { listCatalogEpisodes } from './episodes-sql.js';

const MAX_NAMESAKE_COUNT = 200;

/** Returns the items and creators with `targetIds`, in that order. A custom item needs its `userId`. */
export async function listCandidates(
  { models }: Database,
  targetIds: string[],
  userId?: string,
): Promise<Candidate[]> {
  const ids = [...new Set(targetIds)];
  if (ids.length === 0) return [];
  const [items, creators] = await Promise.all([
    models.Item.findAll({
      attributes: ['id', 'title', 'category', 'year', 'subtitle', 'ownerId'],
      where: { id: ids },
      raw: true,
    }),
    models.Creator.findAll({ attributes: ['id', 'name', 'kind'], where: { id: ids }, raw: true }),
  ]);
  const candidates = [
    ...items
      .filter((item) => isItemVisible(item, userId))
      .map(({ id, title, category, year, subtitle }): Candidate => ({
        targetType: 'item',
        id,
        title,
        category,
        year,
        subtitle,
      })),
    ...creators.map(({ id, name, kind }): Candidate => ({
      targetType: 'creator',
      id,
      title: name,
      category: CATEGORY_BY_CREATOR_KIND[kind],
      year: null,
      subtitle: null,
    })),
  ];
  return pickByIds(candidates, ids);
}

export async function listNamesakeIds(
  { models }: Database,
  reading: TitleReading,
): Promise<string[]> {
  const titles = [reading.title, cleanBookTitle(reading.title), getShortTitle(reading)];
  const documents = await models.SearchDocument.findAll({
    attributes: ['targetId'],
    where: { title: titles.map(normalizeTitle) },
    limit: MAX_NAMESAKE_COUNT,
    raw: true,
  });
  return documents.map(({ targetId }) => targetId);
}

/** Returns the stored target that has the entry's Morrow id, or else the first of its other ids. */
export async function findStoredTarget(
  database: Database,
  { morrowId, externalIds = [] }: EntryFields,
  userId?: string,
): Promise<CatalogTarget | undefined> {
  const ownIds = morrowId ? [await resolveMergedId(database, morrowId)] : [];
  const [ownTarget] = await listCandidates(database, ownIds, userId);
  if (ownTarget || externalIds.length === 0) return ownTarget;

  const rows = await database.models.ExternalId.findAll({
    where: {
      [Op.or]: externalIds.map(({ source, type, id }) => ({ source, type, externalId: id })),
    },
    raw: true,
  });
  const [owner] = externalIds.flatMap(({ id }) => rows.filter((row) => row.externalId === id));
  return owner && { targetType: owner.targetType, id: owner.targetId };
}

export async function listAuthors(
  { models }: Database,
  itemId: string,
): Promise<{ id: string; name: string }[]> {
  const credits = await models.CreatorItem.findAll({
    where: { itemId },
    include: { association: 'creator', attributes: ['name'], where: { kind: 'author' } },
  });
  return credits.map(({ creatorId, creator }) => ({ id: creatorId, name: creator.name }));
}
