import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { normalizeText } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listScheduledItems } from '../../catalog/releases/queries.js';
import { compareByDate, isNewOffer, localizeAirTime } from '../../catalog/releases/release.js';
import {
  listServiceItems,
  listServices,
  type ServiceItem,
} from '../../catalog/streaming/queries.js';
import type { StreamingService } from '../../catalog/streaming/schemas.js';
import { findMembership } from '../../social/households/queries.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { getUnwatchedMinutesByItemId } from '../../tracking/progress/queries.js';
import { createBriefEntry } from '../brief/queries.js';
import type { BriefEntry } from '../brief/schemas.js';
import { getViewerIdsByItemId } from './follow-queries.js';
import type { ServicePlanner, ServicePlannerEntry } from './schemas.js';

const PREVIEW_ITEM_COUNT = 8;

type MinutesByItemId = Partial<Record<string, number>>;

/** A show has no offer before its premiere, so the name of its network ties it to a service. */
async function listNetworkItems(
  database: Database,
  itemIds: string[],
  services: StreamingService[],
): Promise<ServiceItem[]> {
  const shows = await database.models.Item.findAll({
    attributes: ['id', 'subtitle'],
    where: { id: itemIds, category: 'tv', lifecycle: 'active' },
    raw: true,
  });
  const serviceIdsByName = new Map(services.map(({ id, name }) => [normalizeText(name), id]));
  return shows.flatMap(({ id, subtitle }) => {
    const serviceId = serviceIdsByName.get(normalizeText(subtitle ?? ''));
    return serviceId ? { itemId: id, serviceId, isAvailable: false } : [];
  });
}

/** Returns the first release of `itemIds` on `serviceId` from today on, ignoring a watched movie. */
async function findNextRelease(
  database: Database,
  viewer: Viewer,
  serviceId: number,
  itemIds: string[],
  minutesByItemId: MinutesByItemId,
): Promise<BriefEntry | null> {
  const releasePreferences = {
    services: [{ id: serviceId, pickedAt: 0 }],
    platformIds: [],
    isTheatricalIncluded: false,
    isDigitalIncluded: false,
  };
  const items = await listScheduledItems(database, { ...viewer, releasePreferences }, itemIds);
  const entries = items
    .filter(({ id, category }) => category === 'tv' || minutesByItemId[id])
    .flatMap((item) => {
      const releases = minutesByItemId[item.id]
        ? [item.latestRelease, item.nextRelease]
        : [item.nextRelease];
      return releases.flatMap((release) =>
        release?.date && release.date >= viewer.today && !isNewOffer(release)
          ? createBriefEntry(item, release)
          : [],
      );
    });
  return entries.sort(compareByDate)[0] ?? null;
}

async function findSeasonEndDate(
  database: Database,
  { timeZone }: Viewer,
  { itemId, season }: BriefEntry,
): Promise<string | null> {
  if (season === null) return null;
  const lastEpisode = await database.models.Episode.findOne({
    where: { itemId, season, deletedAt: null, number: { [Op.ne]: null } },
    order: [['number', 'DESC']],
    raw: true,
  });
  return lastEpisode?.laterEpisodeCount === 0 ? localizeAirTime(lastEpisode, timeZone).date : null;
}

async function createPlannerEntry(
  database: Database,
  viewer: Viewer,
  service: StreamingService,
  serviceItems: ServiceItem[],
  minutesByItemId: MinutesByItemId,
): Promise<ServicePlannerEntry> {
  const getMinutes = (itemId: string): number => minutesByItemId[itemId] ?? 0;
  const getItemIds = (rows: ServiceItem[]): string[] => [
    ...new Set(rows.map(({ itemId }) => itemId)),
  ];
  const unwatchedIds = getItemIds(serviceItems.filter(({ isAvailable }) => isAvailable))
    .filter((itemId) => getMinutes(itemId) > 0)
    .sort((left, right) => getMinutes(right) - getMinutes(left));
  const [previewItems, nextRelease] = await Promise.all([
    listItemLabels(database, unwatchedIds.slice(0, PREVIEW_ITEM_COUNT)),
    findNextRelease(database, viewer, service.id, getItemIds(serviceItems), minutesByItemId),
  ]);
  return {
    service,
    unwatchedMinutes: unwatchedIds.reduce((sum, itemId) => sum + getMinutes(itemId), 0),
    unwatchedItemCount: unwatchedIds.length,
    previewItems,
    nextRelease,
    seasonEndDate: nextRelease && (await findSeasonEndDate(database, viewer, nextRelease)),
  };
}

/** Returns what the viewer's household has left to watch on each of the viewer's services. */
export async function getServicePlanner(
  database: Database,
  viewer: Viewer,
): Promise<ServicePlanner> {
  const serviceIds = viewer.releasePreferences.services.map(({ id }) => id);
  const [services, membership] = await Promise.all([
    listServices(database, serviceIds),
    findMembership(database, viewer.userId),
  ]);
  const householdName = membership?.household.name ?? null;
  if (services.length === 0) return { householdName, entries: [] };

  const viewerIdsByItemId = await getViewerIdsByItemId(database, viewer.userId, membership);
  const itemIds = [...viewerIdsByItemId.keys()];
  const [offeredItems, networkItems] = await Promise.all([
    listServiceItems(database, viewer, itemIds, serviceIds),
    listNetworkItems(database, itemIds, services),
  ]);
  const serviceItems = [...offeredItems, ...networkItems];
  const minutesByItemId = await getUnwatchedMinutesByItemId(
    database,
    viewer,
    new Map(serviceItems.map(({ itemId }) => [itemId, viewerIdsByItemId.get(itemId) ?? []])),
  );
  const entries = await Promise.all(
    services.map((service) => {
      const items = serviceItems.filter(({ serviceId }) => serviceId === service.id);
      return createPlannerEntry(database, viewer, service, items, minutesByItemId);
    }),
  );
  entries.sort((left, right) => right.unwatchedMinutes - left.unwatchedMinutes);
  return { householdName, entries };
}
