import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { normalizeText } from '../../../lib/text.js';
import type { ItemCredit, ItemDetails } from '../../tracking/items/schemas.js';

/** Returns one credit per name and kind, with every role that its first provider gave it. */
async function listCredits({ models }: Database, itemId: string): Promise<ItemCredit[]> {
  const rows = await models.ItemCredit.findAll({ where: { itemId }, order: ['id'], raw: true });
  const rowsByName = groupBy(rows, ({ kind, name }) => `${kind} ${normalizeText(name)}`);
  return [...rowsByName.values()].map((sameNameRows) => {
    const [{ kind, name, provider }] = sameNameRows;
    const roles = sameNameRows.flatMap((row) => (row.provider === provider && row.role) || []);
    const imageUrl = sameNameRows.find((row) => row.imageUrl)?.imageUrl ?? null;
    return { kind, name, roles: [...new Set(roles)], imageUrl };
  });
}

export async function getItemFacts(
  database: Database,
  itemId: string,
  region: string,
): Promise<Pick<ItemDetails, 'ageRating' | 'credits' | 'series'>> {
  const { AgeRating, ItemSeries } = database.models;
  const [ageRating, credits, series] = await Promise.all([
    AgeRating.findOne({ where: { itemId, region }, raw: true }),
    listCredits(database, itemId),
    ItemSeries.findByPk(itemId, {
      attributes: ['name', 'position', 'itemCount', 'imageUrl'],
      raw: true,
    }),
  ]);
  return { ageRating: ageRating?.rating ?? null, credits, series };
}
