import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getNearbyDistanceKm } from '../event-locations/policy.js';
import { listEventLocations } from '../event-locations/queries.js';

interface EventCredit {
  creatorId: string;
  itemId: string;
  item: Pick<Item, 'latitude' | 'longitude'>;
}

/** Returns the listed events of `creatorIds` from `today` on, wherever they are. */
async function listEventCredits(
  { models }: Database,
  creatorIds: string[],
  today: string,
): Promise<EventCredit[]> {
  if (creatorIds.length === 0) return [];
  return models.CreatorItem.findAll({
    attributes: ['creatorId', 'itemId'],
    where: {
      creatorId: creatorIds,
      isListed: true,
      [Op.or]: [{ maxReleaseDate: null }, { maxReleaseDate: { [Op.gte]: today } }],
    },
    include: {
      association: 'item',
      attributes: ['latitude', 'longitude'],
      where: { category: 'event', lifecycle: 'active' },
    },
    raw: true,
    nest: true,
  });
}

/** Returns the upcoming events of `creatorIds` near one of the viewer's event locations. */
export async function listNearbyEventCredits(
  database: Database,
  { userId, today }: Viewer,
  creatorIds: string[],
): Promise<EventCredit[]> {
  const credits = await listEventCredits(database, creatorIds, today);
  if (credits.length === 0) return [];
  const locations = await listEventLocations(database, userId);
  return credits.filter(({ item }) => getNearbyDistanceKm(item, locations) !== null);
}
