import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getPresalesByItemId } from '../../catalog/events/queries.js';
import { isSaleClosed, presentSales } from '../../catalog/events/sales.js';
import { isAnnounced } from '../../catalog/releases/schedule.js';
import { listCreatorWorks } from '../../tracking/follows/tracked-items.js';
import type {
  CreatorSummary,
  ItemDetails,
  ItemSummary,
  Link,
} from '../../tracking/items/schemas.js';
import { addSearchLinks } from '../../tracking/items/search-links.js';

/** Returns where and from when `item` can be had. A past or canceled event offers no tickets. */
export async function getAvailability(
  database: Database,
  viewer: Viewer,
  item: Item & ItemSummary,
  links: Link[],
): Promise<Pick<ItemDetails, 'links' | 'onSaleAt' | 'presales'>> {
  const { id, category, title, subtitle } = item;
  const noSales = { onSaleAt: null, presales: [] };
  if (category !== 'event') {
    return { ...noSales, links: addSearchLinks(links, category, [title, subtitle], viewer.region) };
  }
  if (isSaleClosed(item, viewer)) {
    return { ...noSales, links: links.filter(({ kind }) => kind !== 'tickets') };
  }
  const presalesByItemId = await getPresalesByItemId(database, [id]);
  return { ...presentSales(item, presalesByItemId.get(id) ?? [], viewer.now), links };
}

/** Returns those of `creators` whose follow gives `item` an upcoming row in the viewer's brief. */
export async function listBriefCreatorIds(
  database: Database,
  { userId, today }: Viewer,
  { id, nextRelease, datePendingSince }: Item & ItemSummary,
  creators: CreatorSummary[],
): Promise<string[]> {
  if (!isAnnounced({ nextRelease, isDatePending: datePendingSince !== null })) return [];
  const creatorIds = creators.map((creator) => creator.id);
  const works = await listCreatorWorks(database, userId, creatorIds, today);
  return works.filter(({ itemId }) => itemId === id).map(({ creatorId }) => creatorId);
}
