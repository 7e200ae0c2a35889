import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listServiceItems, listServices } from '../../catalog/streaming/queries.js';

/** Returns, by item id, the name of the first of `serviceIds` that has the item. */
export async function getServiceNamesByItemId(
  database: Database,
  viewer: Viewer,
  serviceIds: number[],
  itemIds: string[],
): Promise<Map<string, string>> {
  const namesByItemId = new Map<string, string>();
  if (serviceIds.length === 0) return namesByItemId;

  const [services, serviceItems] = await Promise.all([
    listServices(database, serviceIds),
    listServiceItems(database, viewer, itemIds, serviceIds),
  ]);
  for (const { id, name } of services) {
    for (const { itemId, serviceId, isAvailable } of serviceItems) {
      if (serviceId === id && isAvailable && !namesByItemId.has(itemId)) {
        namesByItemId.set(itemId, name);
      }
    }
  }
  return namesByItemId;
}

export async function filterByServices<Row extends { itemId: string }>(
  database: Database,
  viewer: Viewer,
  serviceIds: number[],
  rows: Row[],
): Promise<Row[]> {
  const itemIds = rows.map(({ itemId }) => itemId);
  const namesByItemId = await getServiceNamesByItemId(database, viewer, serviceIds, itemIds);
  return rows.filter(({ itemId }) => namesByItemId.has(itemId));
}
