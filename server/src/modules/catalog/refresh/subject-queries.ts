import { col, fn, Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { Episode } from '../../../database/models/catalog.js';
import type { TargetType } from '../../../lib/catalog-enums.js';
import { groupBy } from '../../../lib/collections.js';
import { getUtcDate } from '../../../lib/time.js';
import type { RefreshSubject } from './plan-refresh.js';

export interface StoredSubject extends RefreshSubject {
  targetId: string;
  targetType: TargetType;
  detailsFetchedAt: number | null;
}

/** Returns the coming air dates of each show, and its latest past one. */
async function listAirDates(
  { models }: Database,
  itemIds: string[],
  today: string,
): Promise<Pick<Episode, 'itemId' | 'airDate'>[]> {
  const where = { itemId: itemIds, deletedAt: null };
  const comingRows = await models.Episode.findAll({
    attributes: ['itemId', 'airDate'],
    where: { ...where, airDate: { [Op.gte]: today } },
    raw: true,
  });
  const pastRows = await models.Episode.findAll({
    attributes: ['itemId', [fn('max', col('air_date')), 'airDate']],
    where: { ...where, airDate: { [Op.lt]: today } },
    group: 'itemId',
    raw: true,
  });
  return [...comingRows, ...pastRows];
}

async function listItemSubjects(
  database: Database,
  provider: string,
  itemIds: string[],
  today: string,
): Promise<StoredSubject[]> {
  const { Item, Release } = database.models;
  const items = await Item.findAll({
    attributes: ['id', 'category', 'provider', 'onSaleAt', 'detailsFetchedAt'],
    where: { id: itemIds },
    include: 'presales',
  });
  if (items.length === 0) return [];
  const releaseRows = await Release.findAll({ where: { itemId: itemIds }, raw: true });
  const releasesByItemId = groupBy(releaseRows, (row) => row.itemId);
  const airDateRows = await listAirDates(database, itemIds, today);
  const airDatesByItemId = groupBy(airDateRows, (row) => row.itemId);

  return items.map((item) => {
    const releases = releasesByItemId.get(item.id) ?? [];
    const airDates = airDatesByItemId.get(item.id)?.map((row) => row.airDate) ?? [];
    const saleDates = [item.onSaleAt, ...item.presales.map(({ startsAt }) => startsAt)]
      .filter((instant) => instant !== null)
      .map(getUtcDate);
    const alertDates = [
      ...releases
        .filter((row) => row.provider === provider && row.datePrecision === 'day')
        .map((row) => row.date),
      ...(item.provider === provider ? [...airDates, ...saleDates] : []),
    ];
    return {
      targetId: item.id,
      targetType: 'item',
      detailsFetchedAt: item.detailsFetchedAt,
      kind: item.category,
      dates: [...releases.map((row) => row.date), ...airDates],
      alertDates: alertDates.filter((date) => date !== null),
    };
  });
}

async function listCreatorSubjects(
  database: Database,
  provider: string,
  creatorIds: string[],
  today: string,
): Promise<StoredSubject[]> {
  const { Creator, CreatorItem } = database.models;
  const creators = await Creator.findAll({ where: { id: creatorIds }, raw: true });
  if (creators.length === 0) return [];
  const credits = await CreatorItem.findAll({
    where: { creatorId: creatorIds, maxReleaseDate: { [Op.gte]: today } },
    raw: true,
  });
  const workIds = credits.map(({ itemId }) => itemId);
  const works = await listItemSubjects(database, provider, workIds, today);
  const alertDatesByItemId = new Map(works.map((work) => [work.targetId, work.alertDates]));
  const creditsByCreatorId = groupBy(credits, (credit) => credit.creatorId);

  return creators.map(({ id, kind, detailsFetchedAt }) => ({
    targetId: id,
    targetType: 'creator',
    detailsFetchedAt,
    kind,
    dates: [],
    alertDates: (creditsByCreatorId.get(id) ?? []).flatMap(
      ({ itemId }) => alertDatesByItemId.get(itemId) ?? [],
    ),
  }));
}

/** Loads the input of `planRefresh` for the stored items and creators among `targetIds`. */
export async function listRefreshSubjects(
  database: Database,
  provider: string,
  targetIds: string[],
  now: number,
): Promise<StoredSubject[]> {
  const today = getUtcDate(now);
  return [
    ...(await listItemSubjects(database, provider, targetIds, today)),
    ...(await listCreatorSubjects(database, provider, targetIds, today)),
  ];
}
