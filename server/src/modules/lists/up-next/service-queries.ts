import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listUsers } from '../../accounts/users/queries.js';
import { listServiceItems, listServices } from '../../catalog/streaming/queries.js';
import { listVisibleMemberIds } from '../../social/households/queries.js';

/** Returns the viewer's services, then those of the household members whom no block hides. */
async function listHouseholdServiceIds(database: Database, viewer: Viewer): Promise<number[]> {
  const memberIds = await listVisibleMemberIds(database, viewer.userId);
  const members = await listUsers(database, { where: { id: memberIds } });
  const services = [viewer, ...members].flatMap((user) => user.releasePreferences.services);
  return [...new Set(services.map(({ id }) => id))];
}

/** Returns, by item id, the name of the first of the household's services that has the item. */
export async function getHouseholdServiceNames(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<Map<string, string>> {
  const namesByItemId = new Map<string, string>();
  const serviceIds = await listHouseholdServiceIds(database, viewer);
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

export async function filterByHouseholdServices<Row extends { itemId: string }>(
  database: Database,
  viewer: Viewer,
  rows: Row[],
): Promise<Row[]> {
  const itemIds = rows.map(({ itemId }) => itemId);
  const namesByItemId = await getHouseholdServiceNames(database, viewer, itemIds);
  return rows.filter(({ itemId }) => namesByItemId.has(itemId));
}
