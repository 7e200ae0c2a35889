import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { pickByIds } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getRecentStartDate, isReleased } from '../releases/release.js';
import type { StreamingService } from './schemas.js';

const SERVICE_ATTRIBUTES = ['id', 'name', 'logoUrl'];

export interface ServiceItem {
  itemId: string;
  serviceId: number;
  /** False if the item is only announced for the service. */
  isAvailable: boolean;
}

/** Returns null if the services of `region` have never been fetched. */
export function findServicesFetchedAt(
  { models }: Database,
  region: string,
): Promise<number | null> {
  return models.StreamingService.max('fetchedAt', { where: { region } });
}

/** Returns the latest stored list of `region`, the most prominent service first. */
export async function listRegionServices(
  database: Database,
  region: string,
): Promise<StreamingService[]> {
  const fetchedAt = await findServicesFetchedAt(database, region);
  if (fetchedAt === null) return [];
  return database.models.StreamingService.findAll({
    attributes: SERVICE_ATTRIBUTES,
    where: { region, fetchedAt },
    order: ['position'],
    raw: true,
  });
}

/** Returns the services in the order of `serviceIds`, from any region, skipping unknown ids. */
export async function listServices(
  { models }: Database,
  serviceIds: number[],
): Promise<StreamingService[]> {
  if (serviceIds.length === 0) return [];
  const services = await models.StreamingService.findAll({
    attributes: SERVICE_ATTRIBUTES,
    where: { id: serviceIds },
    order: ['fetchedAt'],
    raw: true,
  });
  return pickByIds(services, serviceIds);
}

/**
 * Returns which of `itemIds` are on, or announced for, which of `serviceIds` in the viewer's region.
 * A recent streaming date counts as available, because its offer can be listed days later.
 */
export async function listServiceItems(
  { models }: Database,
  { region, today }: Viewer,
  itemIds: string[],
  serviceIds: number[],
): Promise<ServiceItem[]> {
  const where = { itemId: itemIds, [Op.or]: [{ region }, { region: null }] };
  const [offers, releases] = await Promise.all([
    models.Offer.findAll({
      attributes: ['itemId', 'serviceId'],
      where: { ...where, serviceId: serviceIds, removedAt: null },
      raw: true,
    }),
    models.Release.findAll({
      attributes: ['itemId', 'platformId', 'date', 'datePrecision'],
      where: {
        ...where,
        type: 'streaming',
        platformId: serviceIds,
        date: { [Op.gte]: getRecentStartDate(today) },
      },
      raw: true,
    }),
  ]);
  return [
    ...offers.map(({ itemId, serviceId }) => ({ itemId, serviceId, isAvailable: true })),
    ...releases.flatMap(({ itemId, platformId: serviceId, date, datePrecision }) =>
      serviceId === null
        ? []
        : { itemId, serviceId, isAvailable: isReleased({ date, datePrecision }, today) },
    ),
  ];
}
