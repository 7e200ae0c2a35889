import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import type { IdentifiedItem } from './item-row.js';

/** Replaces the presales of each entry that lists them. Returns the ids of the items that changed. */
export async function storePresales(
  { models }: Database,
  entries: IdentifiedItem[],
): Promise<string[]> {
  const events = entries.flatMap(({ id, presales }) =>
    presales ? { id, rows: presales.map((presale) => ({ ...presale, itemId: id })) } : [],
  );
  if (events.length === 0) return [];

  const storedRows = await models.Presale.findAll({
    where: { itemId: events.map(({ id }) => id) },
    order: ['startsAt'],
    raw: true,
  });
  const storedRowsByItemId = groupBy(storedRows, (row) => row.itemId);
  const changedEvents = events.filter(
    ({ id, rows }) => !isDeepStrictEqual(rows, storedRowsByItemId.get(id) ?? []),
  );
  const changedIds = changedEvents.map(({ id }) => id);
  await models.Presale.destroy({ where: { itemId: changedIds } });
  await models.Presale.bulkCreate(changedEvents.flatMap(({ rows }) => rows));
  return changedIds;
}
