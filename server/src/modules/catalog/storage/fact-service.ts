import type { Database } from '../../../database/database.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import type { ExternalId } from '../../../providers/catalog-provider.js';
import type { IdentifiedItem } from './item-row.js';

function getExternalIdColumns({
  source,
  type,
  id,
}: ExternalId): Record<'source' | 'type' | 'externalId', string> {
  return { source, type, externalId: id };
}

/** Replaces the credits that `provider` supplied for each entry that has any. */
async function storeCredits(
  { models }: Database,
  provider: string,
  entries: IdentifiedItem[],
): Promise<void> {
  const rows = entries.flatMap(({ id, credits = [] }) =>
    credits.map((credit) => ({
      ...credit,
      ...getExternalIdColumns(credit.externalId),
      itemId: id,
      provider,
    })),
  );
  if (rows.length === 0) return;

  const itemIds = [...new Set(rows.map((row) => row.itemId))];
  await models.ItemCredit.destroy({ where: { provider, itemId: itemIds } });
  await models.ItemCredit.bulkCreate(rows);
}

/** Stores the credits, age ratings and series of `entries`. An absent value clears nothing. */
export async function storeItemFacts(
  database: Database,
  provider: string,
  entries: IdentifiedItem[],
): Promise<void> {
  const ratingRows = entries.flatMap(({ id, ageRatings = [] }) =>
    ageRatings.map((ageRating) => ({ ...ageRating, itemId: id })),
  );
  const seriesRows = entries.flatMap(({ id, series }) =>
    series
      ? { ...series, ...(series.externalId && getExternalIdColumns(series.externalId)), itemId: id }
      : [],
  );
  await storeCredits(database, provider, entries);
  await upsertRows(database.models.AgeRating, ratingRows);
  await upsertRows(database.models.ItemSeries, seriesRows);
}
