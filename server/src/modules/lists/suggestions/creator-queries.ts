import { col, fn, Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { CREDITED_CATEGORIES, type CreatorKind } from '../../../lib/catalog-enums.js';
import { groupBy } from '../../../lib/collections.js';
import { compareText } from '../../../lib/text.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listCreatorWorks } from '../../tracking/follows/tracked-items.js';

/** A work is new until this many days after its first release. */
const NEW_WORK_DAY_COUNT = 180;

interface StaleCreatorQuery {
  kind: CreatorKind;
  /** Epoch milliseconds. */
  fetchedBefore: number;
  limit: number;
}

async function getNewWorkIds(
  database: Database,
  itemIds: string[],
  minReleaseDate: string,
): Promise<Set<string>> {
  const releases = await database.models.Release.findAll({
    attributes: ['itemId', [fn('min', col('date')), 'date']],
    where: { itemId: itemIds },
    include: {
      association: 'item',
      attributes: [],
      where: { lifecycle: 'active', category: { [Op.ne]: 'event' } },
    },
    group: 'itemId',
    raw: true,
  });
  return new Set(
    releases
      .filter(({ date }) => date === null || date >= minReleaseDate)
      .map(({ itemId }) => itemId),
  );
}

/**
 * Maps the id of each new work by an author or artist of the viewer's loved items to the id of the
 * latest such item, in the order of those loves, newest first.
 */
export async function getLovedItemIdsByWorkId(
  database: Database,
  { userId, today }: Viewer,
): Promise<Map<string, string>> {
  const credits = await database.models.CreatorItem.findAll({
    attributes: ['creatorId', 'itemId'],
    include: [
      { association: 'loves', attributes: [], where: { userId, isLoved: true } },
      {
        association: 'item',
        attributes: [],
        where: { category: { [Op.notIn]: CREDITED_CATEGORIES } },
      },
    ],
    order: [['loves', 'updatedAt', 'DESC']],
    raw: true,
  });
  const creditsByCreatorId = groupBy(credits, ({ creatorId }) => creatorId);
  const creatorIds = [...creditsByCreatorId.keys()];
  const minReleaseDate = addDays(today, -NEW_WORK_DAY_COUNT);
  const works = await listCreatorWorks(database, userId, creatorIds, minReleaseDate);
  const workIds = works.map(({ itemId }) => itemId);
  const newWorkIds = await getNewWorkIds(database, workIds, minReleaseDate);
  const newWorks = works
    .filter(({ itemId }) => newWorkIds.has(itemId))
    .sort((left, right) => compareText(left.itemId, right.itemId));
  const worksByCreatorId = groupBy(newWorks, ({ creatorId }) => creatorId);

  const lovedItemIdsByWorkId = new Map<string, string>();
  for (const [creatorId, [latestCredit]] of creditsByCreatorId) {
    for (const { itemId } of worksByCreatorId.get(creatorId) ?? []) {
      if (!lovedItemIdsByWorkId.has(itemId)) lovedItemIdsByWorkId.set(itemId, latestCredit.itemId);
    }
  }
  return lovedItemIdsByWorkId;
}

/**
 * Returns creators of loved items whose works were never fetched, or last before `fetchedBefore`.
 * The order is random, so that creators whose fetch keeps failing cannot fill `limit` every time.
 */
export async function listStaleLovedCreatorIds(
  database: Database,
  { kind, fetchedBefore, limit }: StaleCreatorQuery,
): Promise<string[]> {
  const detailsFetchedAt = { [Op.or]: [null, { [Op.lt]: fetchedBefore }] };
  const credits = await database.models.CreatorItem.findAll({
    attributes: ['creatorId'],
    include: [
      { association: 'creator', attributes: [], where: { kind, detailsFetchedAt } },
      { association: 'loves', attributes: [], where: { isLoved: true } },
    ],
    group: 'creatorId',
    order: fn('random'),
    limit,
    subQuery: false,
    raw: true,
  });
  return credits.map(({ creatorId }) => creatorId);
}
