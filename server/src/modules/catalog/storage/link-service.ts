import type { Database } from '../../../database/database.js';
import type { ProviderItem } from '../../../providers/entries.js';

type EntryWith<Key extends keyof ProviderItem> = Pick<ProviderItem, Key> & { id: string };

/** Replaces the links that `provider` supplied for each entry. Absent `links` leave them unchanged. */
export async function storeLinks(
  { models }: Database,
  provider: string,
  entries: EntryWith<'links'>[],
): Promise<void> {
  const rows = entries.flatMap(({ id, links = [] }) =>
    links.map((link) => ({ ...link, targetId: id, provider })),
  );
  const targetIds = entries.filter(({ links }) => links).map(({ id }) => id);
  if (targetIds.length === 0) return;

  await models.CatalogLink.destroy({ where: { provider, targetId: targetIds } });
  await models.CatalogLink.bulkCreate(rows);
}

/** Adds unknown trailers. Returns, by item id, the URL of a newest trailer that was unknown. */
export async function storeTrailers(
  { models }: Database,
  entries: EntryWith<'trailers'>[],
): Promise<Map<string, string>> {
  const rows = entries.flatMap(({ id, trailers = [] }) =>
    trailers.toReversed().map((trailer) => ({ ...trailer, itemId: id })),
  );
  const newestUrlsByItemId = new Map(rows.map((row) => [row.itemId, row.url]));
  if (rows.length === 0) return newestUrlsByItemId;

  const where = { itemId: [...newestUrlsByItemId.keys()] };
  for (const { itemId, url } of await models.Trailer.findAll({ where, raw: true })) {
    if (newestUrlsByItemId.get(itemId) === url) newestUrlsByItemId.delete(itemId);
  }
  const newRows = rows.filter((row) => newestUrlsByItemId.has(row.itemId));
  await models.Trailer.bulkCreate(newRows, { ignoreDuplicates: true });
  return newestUrlsByItemId;
}
