import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import type { Category, TargetType } from '../../../lib/catalog-enums.js';
import { getExternalIdKey, type ExternalId } from '../../../providers/entries.js';
import { isItemVisible } from './policy.js';

/** An item or a creator. */
export interface CatalogTarget {
  targetType: TargetType;
  id: string;
}

export interface ExternalIdOwner extends CatalogTarget {
  externalId: ExternalId;
  /** Null for a creator. */
  category: Category | null;
  provider: string;
  hasDetails: boolean;
  createdAt: number;
}

/** Finds a catalog item, or a custom item of `userId`. */
export async function findItem(
  { models }: Database,
  itemId: string,
  userId?: string,
): Promise<Item | null> {
  const item = await models.Item.findByPk(itemId, { raw: true });
  return item && isItemVisible(item, userId) ? item : null;
}

/** Like `findItem`, for an item or a creator. */
export function findTarget(
  database: Database,
  { targetType, id }: CatalogTarget,
  userId?: string,
): Promise<{ detailsFetchedAt: number | null } | null> {
  return targetType === 'item'
    ? findItem(database, id, userId)
    : database.models.Creator.findByPk(id, { attributes: ['detailsFetchedAt'], raw: true });
}

/** Returns the stored targets that have one of `externalIds`: those with details first, then the oldest. */
export async function listExternalIdOwners(
  { models }: Database,
  externalIds: ExternalId[],
): Promise<ExternalIdOwner[]> {
  const attributes = ['provider', 'detailsFetchedAt', 'createdAt'];
  const rows = await models.ExternalId.findAll({
    where: {
      source: [...new Set(externalIds.map(({ source }) => source))],
      type: [...new Set(externalIds.map(({ type }) => type))],
      externalId: externalIds.map(({ id }) => id),
    },
    include: [
      { association: 'item', attributes: [...attributes, 'category'] },
      { association: 'creator', attributes },
    ],
    order: ['id'],
  });
  const requestedKeys = new Set(externalIds.map(getExternalIdKey));
  return rows
    .flatMap((row) => {
      const externalId = { source: row.source, type: row.type, id: row.externalId };
      const target = row.item ?? row.creator;
      if (!target || !requestedKeys.has(getExternalIdKey(externalId))) return [];
      return {
        targetType: row.targetType,
        id: row.targetId,
        externalId,
        category: row.item?.category ?? null,
        provider: target.provider,
        hasDetails: target.detailsFetchedAt !== null,
        createdAt: target.createdAt,
      };
    })
    .sort(
      (left, right) =>
        Number(right.hasDetails) - Number(left.hasDetails) || left.createdAt - right.createdAt,
    );
}

/** Replaces each id of a merged item, creator or episode with that of the row it was merged into. */
export async function resolveMergedIds({ models }: Database, ids: string[]): Promise<string[]> {
  const rows = await models.MergedTarget.findAll({ where: { mergedId: ids } });
  const survivorIds = new Map(rows.map(({ mergedId, targetId }) => [mergedId, targetId]));
  return ids.map((id) => survivorIds.get(id) ?? id);
}

export async function resolveMergedId(database: Database, id: string): Promise<string> {
  const [resolvedId = id] = await resolveMergedIds(database, [id]);
  return resolvedId;
}

/** Returns a creator whose listing has named `itemId`, if that item is an event. */
export async function findEventPerformerId(
  { models }: Database,
  itemId: string,
): Promise<string | undefined> {
  const credit = await models.CreatorItem.findOne({
    where: { itemId, isListed: true },
    include: { association: 'item', attributes: [], where: { category: 'event' } },
  });
  return credit?.creatorId;
}

/** Returns the users who follow one of `targetIds` or a creator of one. */
export async function listFollowerIds(
  { models }: Database,
  targetIds: string[],
): Promise<string[]> {
  const credits = await models.CreatorItem.findAll({ where: { itemId: targetIds } });
  const follows = await models.Follow.findAll({
    attributes: ['userId'],
    where: { isFollowed: true, targetId: [...targetIds, ...credits.map((row) => row.creatorId)] },
    raw: true,
  });
  return [...new Set(follows.map(({ userId }) => userId))];
}
