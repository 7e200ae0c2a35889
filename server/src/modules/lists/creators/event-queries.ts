import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getNearbyDistanceKm } from '../../tracking/event-locations/policy.js';
import { listEventLocations } from '../../tracking/event-locations/queries.js';
import { getItemSummariesById } from '../../tracking/items/queries.js';
import type { CreatorDetails } from './schemas.js';

const MAX_NEARBY_EVENT_COUNT = 100;

/** Returns the creator's events from `today` on, soonest first and undated ones last. */
async function listUpcomingEvents(
  { models }: Database,
  creatorId: string,
  today: string,
): Promise<Item[]> {
  const credits = await models.CreatorItem.findAll({
    attributes: ['itemId'],
    where: { creatorId },
    raw: true,
  });
  const events = await models.Item.findAll({
    where: { id: credits.map(({ itemId }) => itemId), category: 'event', lifecycle: 'active' },
    include: { association: 'releases', attributes: ['date'] },
    order: [['releases', 'date', 'ASC NULLS LAST'], 'localTime'],
  });
  return events.filter(({ releases }) => (releases[0]?.date ?? today) >= today);
}

export async function getCreatorEvents(
  database: Database,
  viewer: Viewer,
  creatorId: string,
): Promise<Pick<CreatorDetails, 'nearbyEvents' | 'otherEventCount' | 'locationNames'>> {
  const [events, locations] = await Promise.all([
    listUpcomingEvents(database, creatorId, viewer.today),
    listEventLocations(database, viewer.userId),
  ]);
  const nearbyEvents = events.flatMap((event) => {
    const distanceKm = getNearbyDistanceKm(event, locations);
    return distanceKm === null ? [] : { event, distanceKm };
  });
  const listedEvents = nearbyEvents.slice(0, MAX_NEARBY_EVENT_COUNT);
  const itemIds = listedEvents.map(({ event }) => event.id);
  const [summariesById, ticketLinks] = await Promise.all([
    getItemSummariesById(database, viewer, itemIds),
    database.models.CatalogLink.findAll({
      where: { targetId: itemIds, kind: 'tickets' },
      raw: true,
    }),
  ]);

  return {
    nearbyEvents: listedEvents.flatMap(({ event, distanceKm }) => {
      const summary = summariesById.get(event.id);
      if (!summary) return [];
      return {
        ...summary,
        venueName: event.venueName,
        city: event.city,
        ticketUrl: ticketLinks.find(({ targetId }) => targetId === event.id)?.url ?? null,
        distanceKm: Math.round(distanceKm),
        onSaleAt: event.onSaleAt === null ? null : formatInstant(event.onSaleAt),
      };
    }),
    otherEventCount: events.length - nearbyEvents.length,
    locationNames: locations.filter(({ isActive }) => isActive).map(({ name }) => name),
  };
}
