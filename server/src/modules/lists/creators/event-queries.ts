import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getPresalesByItemId } from '../../catalog/events/queries.js';
import { isSaleClosed, presentSales } from '../../catalog/events/sales.js';
import { getNearbyDistanceKm } from '../../tracking/event-locations/policy.js';
import { listEventLocations } from '../../tracking/event-locations/queries.js';
import { getItemSummariesById } from '../../tracking/items/queries.js';
import type { CreatorDetails, CreatorEvent } from './schemas.js';

/** Applies to the nearby events and to the others. Only a residency has more. */
const MAX_EVENT_COUNT = 200;

interface LocatedEvent {
  event: Item;
  distanceKm: number | null;
}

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
  return events
    .filter(({ releases }) => (releases[0]?.date ?? today) >= today)
    .map((event) => event.get());
}

async function presentEvents(
  database: Database,
  viewer: Viewer,
  events: LocatedEvent[],
): Promise<CreatorEvent[]> {
  if (events.length === 0) return [];
  const itemIds = events.map(({ event }) => event.id);
  const [summariesById, presalesByItemId, ticketLinks] = await Promise.all([
    getItemSummariesById(database, viewer, itemIds),
    getPresalesByItemId(database, itemIds),
    database.models.CatalogLink.findAll({
      where: { targetId: itemIds, kind: 'tickets' },
      raw: true,
    }),
  ]);
  return events.flatMap(({ event, distanceKm }) => {
    const summary = summariesById.get(event.id);
    if (!summary) return [];
    const ticketUrl = ticketLinks.find(({ targetId }) => targetId === event.id)?.url ?? null;
    return {
      ...summary,
      ...presentSales(event, presalesByItemId.get(event.id) ?? [], viewer.now),
      venueName: event.venueName,
      city: event.city,
      distanceKm: distanceKm === null ? null : Math.round(distanceKm),
      ticketUrl: isSaleClosed({ ...event, ...summary }, viewer) ? null : ticketUrl,
    };
  });
}

export async function getCreatorEvents(
  database: Database,
  viewer: Viewer,
  creatorId: string,
): Promise<
  Pick<CreatorDetails, 'nearbyEvents' | 'otherEvents' | 'otherEventCount' | 'locationNames'>
> {
  const [events, locations] = await Promise.all([
    listUpcomingEvents(database, creatorId, viewer.today),
    listEventLocations(database, viewer.userId),
  ]);
  const locatedEvents = events.map((event) => ({
    event,
    distanceKm: getNearbyDistanceKm(event, locations),
  }));
  const nearbyEvents = locatedEvents.filter(({ distanceKm }) => distanceKm !== null);
  const otherEvents = locatedEvents.filter(({ distanceKm }) => distanceKm === null);
  return {
    nearbyEvents: await presentEvents(database, viewer, nearbyEvents.slice(0, MAX_EVENT_COUNT)),
    otherEvents: await presentEvents(database, viewer, otherEvents.slice(0, MAX_EVENT_COUNT)),
    otherEventCount: otherEvents.length,
    locationNames: locations.filter(({ isActive }) => isActive).map(({ name }) => name),
  };
}
