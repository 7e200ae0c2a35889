import type { AppContext } from '../../../context.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { groupBy } from '../../../lib/collections.js';
import type { ItemUpdate } from './item-update.js';
import { createOfferUpdate, type OfferRow } from './offer-rows.js';

/** Stores the offers of `updates` and returns the new ones. Absent `offers` leave the rows unchanged. */
export async function storeOffers(
  { database, clock }: AppContext,
  provider: string,
  updates: ItemUpdate[],
): Promise<OfferRow[]> {
  const itemIds = updates.flatMap(({ entry }) => (entry.offers ? entry.id : []));
  if (itemIds.length === 0) return [];

  const { Offer } = database.models;
  const storedRows = await Offer.findAll({ where: { itemId: itemIds }, raw: true });
  const storedRowsByItemId = groupBy(storedRows, (row) => row.itemId);
  const offerUpdates = updates.flatMap(({ entry: { id, offers }, before, after }) => {
    if (!offers) return [];
    const isFirstFetch = !before?.fetchedProviders.includes(provider);
    const options = { isFirstFetch, now: clock.getNow() };
    return createOfferUpdate({ before, after }, storedRowsByItemId.get(id) ?? [], offers, options);
  });
  await upsertRows(
    Offer,
    offerUpdates.flatMap(({ changedRows }) => changedRows),
  );
  return offerUpdates.flatMap(({ newRows }) => newRows);
}
