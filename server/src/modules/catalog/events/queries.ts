import type { Database } from '../../../database/database.js';
import type { Item, Presale } from '../../../database/models/catalog.js';
import { groupBy } from '../../../lib/collections.js';
import { listComingSales, presentSales } from './sales.js';
import type { EventSummary } from './schemas.js';

/** The start of an event's public sale or of one of its presales. */
export interface SaleStart extends Pick<Item, 'title' | 'subtitle'> {
  itemId: string;
  presaleName: string | null;
  onSaleAt: number;
}

/** Returns the presales of each of `itemIds`, soonest first. */
export async function getPresalesByItemId(
  { models }: Database,
  itemIds: string[],
): Promise<Map<string, Presale[]>> {
  const presales = await models.Presale.findAll({
    where: { itemId: itemIds },
    order: ['startsAt'],
    raw: true,
  });
  return groupBy(presales, (presale) => presale.itemId);
}

/** Returns the sales of each of `itemIds` that start from `minOnSaleAt` on. */
export async function getSaleStartsByItemId(
  { models }: Database,
  itemIds: string[],
  minOnSaleAt: number,
): Promise<Map<string, SaleStart[]>> {
  const events = await models.Item.findAll({
    attributes: ['id', 'title', 'subtitle', 'onSaleAt'],
    where: { id: itemIds, category: 'event', lifecycle: 'active' },
    include: 'presales',
  });
  const sales = events.flatMap(({ id: itemId, title, subtitle, onSaleAt, presales }) =>
    [...presales, { name: null, startsAt: onSaleAt }].flatMap(({ name, startsAt }) =>
      startsAt !== null && startsAt >= minOnSaleAt
        ? { itemId, title, subtitle, presaleName: name, onSaleAt: startsAt }
        : [],
    ),
  );
  return groupBy(sales, (sale) => sale.itemId);
}

/** Of several performers, one whom the title names is the headliner. */
export async function getEventSummariesByItemId(
  database: Database,
  eventIds: string[],
  now: number,
): Promise<Map<string, EventSummary>> {
  if (eventIds.length === 0) return new Map();
  const [events, credits, presalesByItemId] = await Promise.all([
    database.models.Item.findAll({
      attributes: ['id', 'title', 'venueName', 'city', 'onSaleAt'],
      where: { id: eventIds, category: 'event' },
      raw: true,
    }),
    database.models.CreatorItem.findAll({
      attributes: ['itemId'],
      where: { itemId: eventIds },
      include: { association: 'creator', attributes: ['name'] },
      order: [['isListed', 'DESC']],
      raw: true,
      nest: true,
    }),
    getPresalesByItemId(database, eventIds),
  ]);
  const creditsByItemId = groupBy(credits, (credit) => credit.itemId);
  return new Map(
    events.map((event) => {
      const { id, title, venueName, city } = event;
      const names = creditsByItemId.get(id)?.map(({ creator }) => creator.name) ?? [];
      const performerName = names.find((name) => title.includes(name)) ?? names[0] ?? null;
      const sales = presentSales(event, presalesByItemId.get(id) ?? [], now);
      const [nextSale = null] = listComingSales(sales, now);
      return [id, { performerName, venueName, city, nextSale }];
    }),
  );
}
