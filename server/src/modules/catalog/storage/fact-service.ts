import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { normalizeTitle } from '../../../lib/text.js';
import type { ExternalId, ProviderCreator } from '../../../providers/entries.js';
import { storeCreators } from './creator-service.js';
import { createCreditCreator, createSeriesCreator, isLeadCredit } from './credited-creators.js';
import type { IdentifiedItem } from './item-row.js';

function getExternalIdColumns({
  source,
  type,
  id,
}: ExternalId): Record<'source' | 'type' | 'externalId', string> {
  return { source, type, externalId: id };
}

/** Stores the `creator` of each of `rows` that has one, and gives the row its `creatorId`. */
async function addCreatorIds<Row extends { creator: ProviderCreator | null }>(
  context: AppContext,
  provider: string,
  rows: Row[],
): Promise<{ rows: (Row & { creatorId?: string })[]; survivorIds: string[] }> {
  const creators = rows.flatMap(({ creator }) => creator ?? []);
  const { creatorIds, survivorIds } = await storeCreators(
    context,
    { provider, depth: 'summary' },
    creators,
  );
  return {
    rows: rows.map((row) => ({ ...row, creatorId: row.creator ? creatorIds.shift() : undefined })),
    survivorIds,
  };
}

function getCreditKey(itemId: string, name: string): string {
  return `${itemId} ${normalizeTitle(name)}`;
}

/** Replaces the credits that `provider` supplied for each entry that has any. */
async function storeCredits(
  context: AppContext,
  provider: string,
  entries: IdentifiedItem[],
): Promise<string[]> {
  const { ItemCredit } = context.database.models;
  const itemIds = entries.filter(({ credits }) => credits?.length).map(({ id }) => id);
  if (itemIds.length === 0) return [];

  const otherRows = await ItemCredit.findAll({
    where: { itemId: itemIds, provider: { [Op.ne]: provider } },
    raw: true,
  });
  const otherRowsByKey = new Map(otherRows.map((row) => [getCreditKey(row.itemId, row.name), row]));
  const creditRows = entries.flatMap(({ id: itemId, category, credits = [] }) =>
    credits.map((credit) => {
      const creator = createCreditCreator(category, credit);
      // Two providers that credit one name on one item mean the same person.
      const other = otherRowsByKey.get(getCreditKey(itemId, credit.name));
      if (other) {
        creator?.externalIds.push({ source: other.source, type: other.type, id: other.externalId });
      }
      const columns = { ...credit, ...getExternalIdColumns(credit.externalId), itemId, provider };
      return { ...columns, creator, isLead: isLeadCredit(credit, credits) };
    }),
  );
  const { rows, survivorIds } = await addCreatorIds(context, provider, creditRows);
  await ItemCredit.destroy({ where: { provider, itemId: itemIds } });
  await ItemCredit.bulkCreate(rows);
  return survivorIds;
}

async function storeSeries(
  context: AppContext,
  provider: string,
  entries: IdentifiedItem[],
): Promise<string[]> {
  const seriesRows = entries.flatMap((entry) => {
    const { id: itemId, series } = entry;
    if (!series) return [];
    const idColumns = series.externalId && getExternalIdColumns(series.externalId);
    return { ...series, ...idColumns, itemId, creator: createSeriesCreator(entry) };
  });
  const { rows, survivorIds } = await addCreatorIds(context, provider, seriesRows);
  await upsertRows(context.database.models.ItemSeries, rows);
  return survivorIds;
}

/**
 * Stores the credits, age ratings and series of `entries`. An absent value clears nothing. Returns
 * the ids of the creators into which a duplicate was merged.
 */
export async function storeItemFacts(
  context: AppContext,
  provider: string,
  entries: IdentifiedItem[],
): Promise<string[]> {
  const ratingRows = entries.flatMap(({ id, ageRatings = [] }) =>
    ageRatings.map((ageRating) => ({ ...ageRating, itemId: id })),
  );
  await upsertRows(context.database.models.AgeRating, ratingRows);
  return [
    ...(await storeCredits(context, provider, entries)),
    ...(await storeSeries(context, provider, entries)),
  ];
}
