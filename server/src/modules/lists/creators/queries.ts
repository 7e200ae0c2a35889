import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import { HttpError } from '../../../http/errors.js';
import { getNextOffset, type PageQuery } from '../../../http/schemas.js';
import { compareText } from '../../../lib/text.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import type { ScheduledItem } from '../../catalog/releases/schedule.js';
import { getNearbyDistanceKm } from '../../tracking/event-locations/policy.js';
import { listEventLocations } from '../../tracking/event-locations/queries.js';
import { getFollowOptions } from '../../tracking/follows/queries.js';
import { listCreatorWorks } from '../../tracking/follows/tracked-items.js';
import {
  getItemSummariesById,
  listCreatorSummaries,
  listItemSummaries,
  listLinks,
} from '../../tracking/items/queries.js';
import { addSearchLinks } from '../../tracking/items/search-links.js';
import type { CreatorDetails } from './schemas.js';

const MAX_UPCOMING_WORK_COUNT = 50;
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

async function getCreatorEvents(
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

/** Providers leave much of a back catalog undated, so an undated work counts as released. */
function isUpcoming({ latestRelease, nextRelease }: ScheduledItem): boolean {
  return latestRelease === null && Boolean(nextRelease?.date);
}

function getSortKey({ latestRelease, nextRelease, id }: ScheduledItem): string {
  return `${(latestRelease ?? nextRelease)?.date ?? ''} ${id}`;
}

async function getCreatorWorks(
  database: Database,
  viewer: Viewer,
  creatorId: string,
  page: PageQuery,
): Promise<
  Pick<CreatorDetails, 'upcomingWorks' | 'releasedWorks' | 'releasedWorkCount' | 'nextOffset'>
> {
  const credits = await listCreatorWorks(database, viewer.userId, [creatorId]);
  const workIds = credits.map(({ itemId }) => itemId);
  const works = (await listScheduledItems(database, viewer, workIds))
    .filter(({ category, lifecycle }) => category !== 'event' && lifecycle === 'active')
    .sort((left, right) => compareText(getSortKey(left), getSortKey(right)));
  const upcomingIds = works.filter(isUpcoming).map(({ id }) => id);
  const releasedIds = works.flatMap((work) => (isUpcoming(work) ? [] : work.id)).reverse();

  const [upcomingWorks, releasedWorks] = await Promise.all([
    listItemSummaries(database, viewer, upcomingIds.slice(0, MAX_UPCOMING_WORK_COUNT)),
    listItemSummaries(database, viewer, releasedIds.slice(page.offset, page.offset + page.limit)),
  ]);
  return {
    upcomingWorks,
    releasedWorks,
    releasedWorkCount: releasedIds.length,
    nextOffset: getNextOffset(page, releasedIds.length),
  };
}

/** `page` selects the released works. */
export async function getCreatorDetails(
  database: Database,
  viewer: Viewer,
  creatorId: string,
  page: PageQuery,
): Promise<CreatorDetails> {
  const [creator, [summary], followOptions, links, works, events] = await Promise.all([
    database.models.Creator.findByPk(creatorId, { raw: true }),
    listCreatorSummaries(database, viewer, [creatorId]),
    getFollowOptions(database, viewer.userId, { targetType: 'creator', id: creatorId }),
    listLinks(database, viewer, creatorId),
    getCreatorWorks(database, viewer, creatorId, page),
    getCreatorEvents(database, viewer, creatorId),
  ]);
  if (!creator || !summary) throw new HttpError('not_found', `No creator has id ${creatorId}`);

  return {
    ...summary,
    ...followOptions,
    ...works,
    ...events,
    links: addSearchLinks(links, creator.kind, [creator.name], viewer.region),
    hasDetails: creator.detailsFetchedAt !== null,
    provider: creator.provider,
    sourceUrl: creator.sourceUrl,
  };
}
