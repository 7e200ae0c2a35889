import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { normalizeText } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listCreatorSummaries } from '../../tracking/items/queries.js';
import type { ItemCredit, ItemDetails } from '../../tracking/items/schemas.js';

/** Returns one credit per name and kind, with every role that its first provider gave it. */
async function listCredits({ models }: Database, itemId: string): Promise<ItemCredit[]> {
  const rows = await models.ItemCredit.findAll({ where: { itemId }, order: ['id'], raw: true });
  const rowsByName = groupBy(rows, ({ kind, name }) => `${kind} ${normalizeText(name)}`);
  return [...rowsByName.values()].map((sameNameRows) => {
    const [{ kind, name, provider }] = sameNameRows;
    const roles = sameNameRows.flatMap((row) => (row.provider === provider && row.role) || []);
    const imageUrl = sameNameRows.find((row) => row.imageUrl)?.imageUrl ?? null;
    const creatorId = sameNameRows.find((row) => row.creatorId)?.creatorId ?? null;
    return { kind, name, roles: [...new Set(roles)], imageUrl, creatorId };
  });
}

async function findSeries(
  database: Database,
  viewer: Viewer,
  itemId: string,
): Promise<ItemDetails['series']> {
  const series = await database.models.ItemSeries.findByPk(itemId, { raw: true });
  if (!series) return null;
  const { name, position, itemCount, imageUrl, creatorId } = series;
  const [creator = null] = await listCreatorSummaries(
    database,
    viewer,
    creatorId ? [creatorId] : [],
  );
  return { name, position, itemCount, imageUrl, creator };
}

export async function getItemFacts(
  database: Database,
  viewer: Viewer,
  itemId: string,
): Promise<Pick<ItemDetails, 'ageRating' | 'credits' | 'series'>> {
  const [ageRating, credits, series] = await Promise.all([
    database.models.AgeRating.findOne({ where: { itemId, region: viewer.region }, raw: true }),
    listCredits(database, itemId),
    findSeries(database, viewer, itemId),
  ]);
  return { ageRating: ageRating?.rating ?? null, credits, series };
}
